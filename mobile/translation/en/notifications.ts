export const notifications = {
  title: 'Notifications',
  bellLabel: 'Notifications, {{unreadCount, number}} unread',
  inbox: {
    unread: 'Unread',
    unreadCount: '{{unreadCount, number}} unread',
    markAllRead: 'Mark all as read',
    markFailed: "We couldn't mark them as read",
    today: 'Today {{time, time}}',
    earlier: '{{time, monthDay}} {{time, time}}',
    listLabel: 'Inbox',
    seeEvents: 'See events',
    emptyTitle: 'No notifications yet',
    emptyMessage: "We'll remind you here before a coupon expires, so you don't miss it.",
  },
  event: {
    title: '(광고) {{title}}',
    body: 'Runs until {{lastDate, monthDay}}.',
    footer: 'Ad from Gadeuk, {{supportPhone}}. Opt out for free: More > Notifications',
  },
  couponExpiry: {
    fuel: 'A fuel coupon expires soon',
    wash: 'A wash coupon expires soon',
    body: '{{title}} is valid until {{validTo, monthDay}}.',
  },
  dormancy: {
    title: 'Your account was dormant',
    body: 'It became dormant on {{dormantAt, date}}. Signing in restored it with everything you had.',
  },
  codeReminder: {
    title: 'Your reservation expires at {{expiresAt, time}}',
    body: 'Use it soon at {{stationName}}. If it expires, nothing is charged.',
  },
  dormancyReminder: {
    title: 'Your Gadeuk account is now dormant',
    body: 'Sign in before {{deletionAt, date}} to keep your points, coupons and cards. After that, the account is deleted.',
  },
  channels: {
    reservation: 'Reservations',
    coupons: 'Coupons',
    events: 'Events and offers (ads)',
    account: 'Account',
  },
  permission: {
    requestable: {
      title: 'Allow notifications',
      message: 'Until then, they appear only in the inbox.',
      action: 'Allow',
    },
    blocked: {
      title: 'Off on this phone',
      message: 'Allow notifications for Gadeuk.',
      action: 'Settings',
    },
    reminderTitle: 'Get a reminder',
    reminderMessage: "We'll notify you 5 minutes before this number expires.",
    reminderAction: 'Remind me',
  },
  settings: {
    title: 'Notification settings',
    on: 'On',
    off: 'Off',
    notAllowed: 'Not allowed',
    switchTitle: 'Show notifications',
    switchSubtitle: 'The inbox keeps them either way',
    topicsTitle: 'What we remind you of',
    topics: {
      code: { title: 'Reservation number', subtitle: '5 minutes before it expires' },
      coupon: { title: 'Coupons', subtitle: '3 days before they expire' },
      dormancy: { title: 'Dormant account', subtitle: '30 days before it is deleted' },
    },
    marketingDocument: 'Read the marketing consent',
  },
};
