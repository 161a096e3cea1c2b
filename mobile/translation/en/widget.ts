export const widget = {
  title: 'Home-screen widget',
  rowTitle: 'Widget',
  previewLabel: 'Widget preview: {{description}}',
  choiceTitle: 'What it shows',
  choices: {
    code: { title: 'Reservation number', subtitle: 'Or a shortcut to your usual fill-up' },
    benefits: { title: 'Benefits', subtitle: 'Cards, coupons and points' },
    nearest: { title: 'Nearest station', subtitle: 'Your price, near your last location' },
  },
  privacyNote:
    'Anyone who sees your home screen can read the number until it expires or your fill-up ends.',
  stepsTitle: 'Add it to your home screen',
  steps: {
    longPress: 'Touch and hold an empty spot on the home screen.',
    openIos: 'Tap Edit, then Add Widget.',
    openAndroid: 'Tap Widgets.',
    choose: 'Find Gadeuk and add its widget.',
  },
  won: '{{amount, won}}',
  code: { until: 'Until {{expiresAt, time}}' },
  fueling: { headline: 'Fueling', pump: 'Pump {{pumpId}}' },
  noReservation: {
    title: 'No reservation',
    lastOrderLabel: 'Your usual',
    firstLabel: 'No card at the pump',
    firstHeadline: 'Discounts, applied for you',
    action: 'Pay for fuel',
  },
  benefits: {
    cardLabel: 'Benefit left',
    pointsLabel: 'Your points',
    coupons_one: '{{count, number}} coupon',
    coupons_other: '{{count, number}} coupons',
    points: '{{pointBalance, number}} P',
  },
  nearest: {
    label: 'Nearest · {{meters, distance}}',
    asOf: 'As of {{receivedAt, monthDay}} {{receivedAt, time}}',
  },
  noData: {
    label: 'Nothing to show yet',
    headline: 'Open the app to update',
    action: 'Open Gadeuk',
  },
  signedOut: { label: 'No card at the pump', headline: 'Pay less for fuel', action: 'Sign in' },
};
