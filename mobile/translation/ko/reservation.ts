import type { KoreanTranslation } from '../korean-translation';

export const reservation: KoreanTranslation['reservation'] = {
  title: '주유 예약',
  help: '도움말',
  steps: { reserved: '예약 완료', fueling: '주유 중', completed: '결제 완료' },
  announcements: {
    reserved: '예약이 완료됐어요.',
    fueling: '주유를 시작했어요.',
    completed: '주유가 끝났어요.',
    cancelled: '예약이 취소됐어요.',
    expired: '예약 시간이 지났어요.',
  },
  codeLabel: '예약번호 {{digits}}',
  prompts: {
    self: '주유기에 이 번호를 입력해 주세요',
    attended: '직원에게 이 번호를 보여 주세요',
  },
  instructions: {
    self: {
      first: '주유기에서 ‘앱 결제’를 눌러요',
      second: '예약번호를 입력해요',
      third: '주유가 끝나면 영수증이 나와요',
    },
    attended: {
      first: '앱으로 결제한다고 말해요',
      second: '직원에게 예약번호를 알려 줘요',
      third: '차에서 기다리면 영수증이 나와요',
    },
  },
  timeLeft: '{{countdown}} 남음',
  expiresSoon: '{{countdown}} 뒤 만료돼요',
  validUntil: '{{expiresAt, time}}까지',
  directions: '길안내',
  authorizationNote:
    '{{name}}에 {{amount, won}}이 가승인됐어요. 주유하지 않으면 자동으로 취소되고 혜택도 그대로 남아요.',
  offlineMessage: '예약번호는 그대로 쓸 수 있어요.',
  fueling: {
    title: '주유 중이에요',
    titleAtPump: '{{pumpId}}번 주유기에서 주유\u00a0중이에요',
    message: '끝나면 영수증을 바로 보여 드릴게요',
    note: '앱을 닫아도 괜찮아요. 넣은 만큼만 결제돼요.',
  },
  details: {
    station: '주유소',
    order: '주문',
    code: '예약번호',
    discount: '예상 할인',
    maxDiscount: '최대 할인',
    authorization: '가승인 {{amount, won}}',
    voided: '취소 완료',
    voidPending: '취소 중',
  },
  unconfirmed: {
    title: '예약을 확인하고 있어요',
    offlineTitle: '인터넷 연결이 필요해요',
    message: '예약한 지 30분이 지났어요. 주유하지 않았다면 가승인은 자동으로 취소돼요.',
  },
  ended: {
    cancelled: '예약을 취소했어요',
    expired: '예약 시간이 지났어요',
    message: '결제된 금액은 없고, 쿠폰과 포인트도 그대로예요.',
    note: '{{name}}에 취소가 반영되기까지 며칠 걸릴 수 있어요.',
    reserveAgain: '다시 예약하기',
    goHome: '홈으로',
  },
  cancel: {
    action: '예약 취소',
    keep: '예약 유지하기',
    lostTitle: '취소할 수 없어요',
    lostMessage: '이미 주유가 시작됐어요. 넣은 만큼만 결제돼요.',
    failedTitle: '취소됐는지 확인하지 못했어요',
  },
  confirmations: {
    cancel: {
      title: '예약을 취소할까요?',
      message:
        '예약번호는 쓸 수 없게 되고 {{amount, won}} 가승인은 취소돼요. 쿠폰과 포인트는 그대로예요.',
      action: '네, 취소할게요',
    },
    changeStation: {
      title: '다른 주유소에서 넣을까요?',
      message: '이 예약과 {{amount, won}} 가승인을 취소해요. 유종과 금액은 그대로 유지돼요.',
      action: '취소하고 주유소 선택하기',
    },
  },
};
