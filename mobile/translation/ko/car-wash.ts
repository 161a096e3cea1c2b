import type { KoreanTranslation } from '../korean-translation';

export const carWash: KoreanTranslation['carWash'] = {
  title: '세차',
  issue: '세차권 발급하기',
  asOf: '{{age}} 기준이에요.',
  offline: {
    voucherTitle: '세차권은 인터넷 없이도 쓸 수\u00a0있어요',
    disabledActions: '세차권 발급은 연결된 뒤에 할 수 있어요.',
    coupons: '쿠폰은 다시 연결되면 보여 드릴게요.',
  },
  empty: {
    title: '세차 쿠폰이 없어요',
    message: '멤버십 카드를 구매하거나\n이벤트에 참여하면 받을 수 있어요.',
    shortMessage: '이벤트와 카드로 더 받을 수 있어요',
    action: '이벤트 보기',
  },
  intro: {
    title_other: '세차 {{count, number}}번 남았어요',
    message: '세차하는 날 세차권을 발급하고 바코드를 보여 주세요.',
  },
  voucher: {
    statuses: { issued: '사용 가능', used: '사용 완료', expired: '기간 만료' },
    useBy: '오늘 {{time, time}}까지',
    issuedAt: '{{time, monthDay}} {{time, time}} 발급',
    usedTitle: '깨끗해진 차로 달려 보세요',
    usedMessage: '{{time, time}} 사용 · {{stationName}}',
    expiredTitle: '자정이 지나 만료됐어요',
    expiredMessage: '기간이 남은 쿠폰은 다시 쓸 수 있어요.',
  },
  nearestWashAtDistance: '가까운 세차장 · {{meters, distance}}',
  nearestWashInArea: '가까운 세차장 · {{areaName}} 기준',
  coupons: {
    title: '내 쿠폰',
    order: '만료 임박순',
    next: '먼저 사용 · {{date}}까지',
    until: '{{date}}까지',
    lastDay: '오늘까지',
    daysLeft_other: '{{count}}일 남음',
  },
  past: {
    title: '지난 세차권',
    used: '{{time, monthDay}} · {{stationName}}',
    expired: '{{time, monthDay}} · 미사용',
  },
  secondVoucher: {
    title: '한 장 더 발급할까요?',
    message:
      '오늘 쓸 수 있는 세차권이 이미 있어요. ‘{{title}}’ 쿠폰으로 발급하는 새 세차권도 오늘 자정까지만 쓸 수 있어요.',
    confirm: '한 장 더 발급하기',
    cancel: '다음에 할게요',
  },
  issueFailed: '세차권을 발급하지 못했어요',
  noCouponLeft: '사용할 수 있는 쿠폰이 없어요.',
};
