import type { KoreanTranslation } from '../korean-translation';

export const more: KoreanTranslation['more'] = {
  account: '내 계정',
  noPaymentMethod: '등록 전',
  events: '이벤트',
  activeEventCount: '{{eventCount}}개 진행 중',
  fuel: {
    title: '내 유종',
    unset: '선택 전',
    note: '가격과 주문에 기본으로 쓰는 유종이에요.',
  },
  language: '언어',
  theme: { title: '화면 테마', light: '라이트', dark: '다크' },
  systemPreference: '휴대폰 설정대로',
  settingNotSaved: '변경한 설정을 저장하지 못했어요',
  version: '가득 버전 {{version}}',
  comingSoon: '준비 중',
  plannedServices: { roadside: '긴급 출동', maintenance: '차량 정비', rental: '렌터카' },
  deleteAccount: '회원 탈퇴',
  coupons: {
    title: '쿠폰',
    autoTitle: '고르지 않아도 돼요',
    autoMessage: '가장 유리한 쿠폰이 자동으로 적용돼요.',
    units: { perLitre: '할인 (리터당)', percent: '할인', fixed: '할인' },
    minSpend: '{{minSpend, won}} 이상 주유 시',
    noMinSpend: '최소 금액 없음',
    validTo: '{{validTo, date}}까지',
    remainingUses: '{{useCount, number}}회 남음',
    unlimitedUses: '횟수 제한 없음',
    washCoupons: '세차 쿠폰',
    reservedNote: '예약에 적용된 쿠폰은 주유하지 않으면 다시 돌아와요.',
    empty: {
      title: '쓸 수 있는 쿠폰이 없어요',
      message: '이벤트에 참여해 쿠폰을 받아 보세요.\n다음 주유 때 자동으로 적용돼요.',
      action: '이벤트 보기',
    },
  },
  points: {
    title: '포인트',
    balance: '사용 가능 포인트',
    amount: '{{amount, number}}P',
    rule: '1P는 1원이에요. 결제 금액의 0.5%가 적립돼요.',
    autoRedeem: '주유할 때 포인트 자동 사용',
    types: {
      earned: '적립',
      redeemed: '사용',
      granted: '지급',
      restored: '환불로 사용 취소',
      reversed: '환불로 적립 취소',
    },
    empty: {
      title: '아직 포인트 내역이 없어요',
      message: '앱으로 결제할 때마다 포인트가 쌓여요.',
    },
  },
  support: {
    title: '고객센터',
    heading: '무엇을 도와드릴까요?',
    openUntil: '{{time, time}}까지 상담',
    closed: '상담 종료',
    hours: '평일 {{openingTime}}~{{closingTime}}',
    holidays: '주말과 공휴일은 쉬어요',
    reopening:
      '{{time, monthDay}} {{time, time}}에 상담을 다시 시작해요. 이메일은 언제든 보낼 수 있어요.',
    call: '전화 상담',
    email: '이메일 문의',
    linkFailed: '이 휴대폰에서는 열 수 없어요. 직접 연락해 주세요: {{contact}}',
    questionsTitle: '자주 묻는 질문',
    questions: {
      authorization: {
        question: '주유하기 전에 왜 가승인이 되나요?',
        answer:
          '주문한 금액(가득 주유는 {{fullTankAmount, won}})을 미리 확보해 두는 절차예요. 실제로 넣은 만큼만 할인해서 결제하고, 나머지는 바로 취소해요.',
      },
      void: {
        question: '가승인 금액은 언제 돌려받나요?',
        answer:
          '주유가 끝나거나 예약이 취소·만료되면 바로 취소해요. 카드사에 반영되기까지 영업일 기준으로 며칠 걸릴 수 있어요. 취소된 시각은 영수증에서 볼 수 있어요.',
      },
      expiry: {
        question: '예약번호가 만료됐는데 결제되나요?',
        answer:
          '결제되지 않아요. 예약번호는 {{minuteCount}}분 동안 쓸 수 있고, 시간이 지나면 가승인이 취소돼요. 쿠폰과 포인트는 그대로이니 다시 예약해 주세요.',
      },
      discounts: {
        question: '할인은 어떻게 적용되나요?',
        answer: '멤버십 카드, 가장 유리한 쿠폰 1장, 포인트, 정회원 할인 순서로 자동 적용돼요.',
      },
      finalDiscount: {
        question: '영수증의 할인 금액이 예상과 달라요',
        answer:
          '할인은 실제 주유량으로 다시 계산해요. 예약보다 적게 넣으면 리터당 할인이 줄고, 쿠폰의 최소 금액에 못 미칠 수 있어요. 쓰지 않은 쿠폰은 그대로 남아요.',
      },
    },
  },
};
