export const reservation = {
  title: 'Reservation',
  help: 'Help',
  steps: { reserved: 'Reserved', fueling: 'Fueling', completed: 'Done' },
  announcements: {
    reserved: 'Your reservation is ready.',
    fueling: 'Fueling has started.',
    completed: 'Fueling is complete.',
    cancelled: 'Your reservation was cancelled.',
    expired: 'Your reservation has expired.',
  },
  codeLabel: 'Reservation number {{digits}}',
  prompts: {
    self: 'Enter this number at the pump',
    attended: 'Show this number to the attendant',
  },
  instructions: {
    self: {
      first: 'Tap “App payment” on the pump',
      second: 'Enter the number',
      third: 'Fill up. Your receipt appears here',
    },
    attended: {
      first: "Say you're paying with Gadeuk",
      second: 'Show or read out the number',
      third: 'Stay seated. Your receipt appears here',
    },
  },
  timeLeft: '{{countdown}} left',
  expiresSoon: 'Only {{countdown}} left',
  validUntil: 'Valid until {{expiresAt, time}}',
  directions: 'Directions',
  authorizationNote:
    "{{amount, won}} is on hold on {{name}}. If you don't fill up, the hold is released and you keep your discounts.",
  offlineMessage: 'Your number still works at the pump.',
  fueling: {
    title: 'Fueling now',
    titleAtPump: 'Fueling at pump\u00a0{{pumpId}}',
    message: 'Your receipt comes right after',
    note: 'You can close the app. You pay for what you pump.',
  },
  details: {
    station: 'Station',
    order: 'Order',
    code: 'Reservation number',
    discount: 'Expected discount',
    maxDiscount: 'Discount, up to',
    authorization: '{{amount, won}} hold',
    voided: 'Released',
    voidPending: 'Release requested',
  },
  unconfirmed: {
    title: 'Checking your reservation',
    offlineTitle: 'Connect to check',
    message: "The 30 minutes are up. If you didn't fill up, the hold is released.",
  },
  ended: {
    cancelled: 'Reservation cancelled',
    expired: 'Reservation expired',
    message: 'Nothing was charged, and you still have your coupons and points.',
    note: '{{name}} can take a few business days to show the release.',
    reserveAgain: 'Reserve again',
    goHome: 'Home',
  },
  cancel: {
    action: 'Cancel reservation',
    keep: 'Keep reservation',
    lostTitle: 'Too late to cancel',
    lostMessage: 'The pump had already started. You pay for what you pump.',
    failedTitle: "We couldn't confirm the cancellation",
  },
  confirmations: {
    cancel: {
      title: 'Cancel this reservation?',
      message:
        'The number stops working and the {{amount, won}} hold is released. You keep your coupons and points.',
      action: 'Yes, cancel it',
    },
    changeStation: {
      title: 'Fill up somewhere else?',
      message:
        'We cancel this number and release the {{amount, won}} hold. Your fuel and amount carry over.',
      action: 'Cancel and choose a station',
    },
  },
};
