import type { KoreanTranslation } from '../korean-translation';

export const notifications: KoreanTranslation['notifications'] = {
  title: '알림',
  bellLabel: '알림, 안 읽은 알림 {{unreadCount, number}}개',
  inbox: {
    unread: '안 읽음',
    unreadCount: '안 읽은 알림 {{unreadCount, number}}개',
    markAllRead: '모두 읽음',
    markFailed: '읽음으로 표시하지 못했어요',
    today: '오늘 {{time, time}}',
    earlier: '{{time, monthDay}} {{time, time}}',
    listLabel: '알림함',
    seeEvents: '이벤트 보기',
    emptyTitle: '아직 받은 알림이 없어요',
    emptyMessage: '할인을 놓치지 않도록\n쿠폰이 만료되기 전에 알려 드릴게요.',
  },
  event: {
    title: '(광고) {{title}}',
    body: '{{lastDate, monthDay}}까지 진행해요.',
    footer: '가득 {{supportPhone}} · 무료 수신거부: 더보기 > 알림',
  },
  couponExpiry: {
    fuel: '주유 쿠폰이 곧 만료돼요',
    wash: '세차 쿠폰이 곧 만료돼요',
    body: '{{title}}, {{validTo, monthDay}}까지 쓸 수 있어요.',
  },
  dormancy: {
    title: '휴면 상태가 해제됐어요',
    body: '{{dormantAt, date}}부터 휴면 상태였어요. 혜택은 모두 그대로 남아 있어요.',
  },
  codeReminder: {
    title: '예약번호가 {{expiresAt, time}}에 만료돼요',
    body: '그 전에 {{stationName}}에서 사용해 주세요. 만료되면 결제되지 않아요.',
  },
  dormancyReminder: {
    title: '가득 계정이 휴면 상태가 됐어요',
    body: '{{deletionAt, date}} 전에 로그인하면 포인트, 쿠폰, 카드가 그대로 유지돼요. 그 뒤에는 계정이 삭제돼요.',
  },
  channels: {
    reservation: '주유 예약',
    coupons: '쿠폰',
    events: '혜택·이벤트 (광고)',
    account: '계정',
  },
  permission: {
    requestable: {
      title: '알림을 허용해 주세요',
      message: '지금은 알림함에만 쌓여요.',
      action: '허용하기',
    },
    blocked: {
      title: '알림이 꺼져 있어요',
      message: '휴대폰 설정에서 켜 주세요.',
      action: '설정 열기',
    },
    reminderTitle: '만료 전에 알려 드릴까요?',
    reminderMessage: '예약번호가 만료되기 5분 전에 알림을 보내요.',
    reminderAction: '알림 받기',
  },
  settings: {
    title: '알림 설정',
    on: '켜짐',
    off: '꺼짐',
    notAllowed: '권한 필요',
    switchTitle: '알림 받기',
    switchSubtitle: '꺼도 알림함에서는 볼 수 있어요',
    topicsTitle: '이럴 때 알려 드려요',
    topics: {
      code: { title: '예약번호', subtitle: '만료 5분 전' },
      coupon: { title: '쿠폰', subtitle: '만료 3일 전' },
      dormancy: { title: '휴면 계정', subtitle: '삭제 30일 전' },
    },
    marketingDocument: '혜택·이벤트 알림 수신 동의 보기',
  },
};
