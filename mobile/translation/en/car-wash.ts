export const carWash = {
  title: 'Car wash',
  issue: 'Issue voucher',
  asOf: 'As of {{age}}.',
  offline: {
    voucherTitle: "You're offline. Your voucher still works.",
    disabledActions: 'Issuing a voucher needs a connection.',
    coupons: 'Your coupons appear when you reconnect.',
  },
  empty: {
    title: 'No wash coupons',
    message:
      'Wash coupons come with membership cards and events. They appear here as soon as you get one.',
    shortMessage: 'Events and cards bring more',
    action: 'See events',
  },
  intro: {
    title_one: '{{count, number}} wash waiting',
    title_other: '{{count, number}} washes waiting',
    message: 'Issue a voucher on the day, and show its barcode at the wash.',
  },
  voucher: {
    statuses: { issued: 'Ready to use', used: 'Used', expired: 'Lapsed' },
    useBy: 'Use by {{time, time}} today',
    issuedAt: 'Issued {{time, monthDay}}, {{time, time}}',
    usedTitle: 'Enjoy your clean car',
    usedMessage: 'Used at {{time, time}} · {{stationName}}',
    expiredTitle: 'This voucher lapsed at midnight',
    expiredMessage: "If its coupon is still valid, it's yours to use again.",
  },
  nearestWashAtDistance: 'Nearest wash · {{meters, distance}}',
  nearestWashInArea: 'Nearest wash · {{areaName}}',
  coupons: {
    title: 'Your coupons',
    order: 'Soonest expiry first',
    next: 'Next up · until {{date}}',
    until: 'Until {{date}}',
    lastDay: 'Last day',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
  },
  past: {
    title: 'Recent vouchers',
    used: '{{time, monthDay}} · {{stationName}}',
    expired: '{{time, monthDay}} · not used',
  },
  secondVoucher: {
    title: 'Issue another voucher?',
    message:
      'You already have a voucher for today. Another one uses your “{{title}}” coupon and also lasts until midnight.',
    confirm: 'Issue another',
    cancel: 'Not now',
  },
  issueFailed: "We couldn't issue a voucher",
  noCouponLeft: 'You have no coupon left to use.',
};
