export const more = {
  account: 'My account',
  noPaymentMethod: 'None yet',
  events: 'Events',
  activeEventCount: '{{eventCount}} on now',
  fuel: {
    title: 'My fuel',
    unset: 'Not chosen',
    note: 'Prices and new orders start with this fuel.',
  },
  language: 'Language',
  theme: { title: 'Theme', light: 'Light', dark: 'Dark' },
  systemPreference: 'Same as phone',
  settingNotSaved: "Your change wasn't saved",
  version: 'Gadeuk version {{version}}',
  comingSoon: 'Coming soon',
  plannedServices: {
    roadside: 'Roadside assistance',
    maintenance: 'Maintenance',
    rental: 'Car rental',
  },
  deleteAccount: 'Delete account',
  coupons: {
    title: 'Coupons',
    autoTitle: 'Applied for you',
    autoMessage: 'Each fill-up uses your best coupon.',
    units: { perLitre: 'off per litre', percent: 'off', fixed: 'off' },
    minSpend: 'On {{minSpend, won}} or more',
    noMinSpend: 'No minimum spend',
    validTo: 'Until {{validTo, date}}',
    remainingUses: '{{useCount, number}} uses left',
    unlimitedUses: 'Unlimited uses',
    washCoupons: 'Wash coupons',
    reservedNote: "A coupon on a reservation comes back here if you don't fill up.",
    empty: {
      title: 'No coupons right now',
      message: 'Join an event to get one. We apply it for you at your next fill-up.',
      action: 'See events',
    },
  },
  points: {
    title: 'Points',
    balance: 'Points you can use',
    amount: '{{amount, number}} P',
    rule: '1 point is ₩1. You earn 0.5% of every charge.',
    autoRedeem: 'Use points at every fill-up',
    types: {
      earned: 'Earned',
      redeemed: 'Used',
      granted: 'Gift',
      restored: 'Returned after a refund',
      reversed: 'Taken back after a refund',
    },
    empty: {
      title: 'No points yet',
      message: 'Every fill-up you pay for here earns points.',
    },
  },
  support: {
    title: 'Support',
    heading: "We're here to help",
    openUntil: 'Open until {{time, time}}',
    closed: 'Closed now',
    hours: 'Weekdays {{openingTime}}–{{closingTime}}, Korea time',
    holidays: 'Closed on weekends and public holidays',
    reopening: "We're back on {{time, monthDay}} at {{time, time}}. You can email us at any time.",
    call: 'Call us',
    email: 'Email us',
    linkFailed: "This phone couldn't open that. You can reach us at {{contact}}.",
    questionsTitle: 'Common questions',
    questions: {
      authorization: {
        question: 'Why is money held before I fill up?',
        answer:
          'The hold reserves the amount you ordered, or {{fullTankAmount, won}} for a full tank. We charge only for what you pump, less your discounts, and release the rest.',
      },
      void: {
        question: 'When do I get a hold back?',
        answer:
          'We release it as soon as you finish or cancel, or your number expires. Your card company can take a few business days to show it. Your receipt shows when we released it.',
      },
      expiry: {
        question: 'My number expired. Was I charged?',
        answer:
          'No. A number works for {{minuteCount}} minutes. After that the hold is released, and you keep your coupons and points. Just reserve again.',
      },
      discounts: {
        question: 'How are my discounts chosen?',
        answer:
          'We apply them for you, in this order: your membership card, the coupon that saves most, your points, then the member-only discount for full members.',
      },
      finalDiscount: {
        question: 'Why did my discount change?',
        answer:
          "Discounts follow the litres you actually pump. If you stop early, per-litre discounts are smaller and you may miss a coupon's minimum spend. A coupon that wasn't used stays yours.",
      },
    },
  },
};
