import type { KoreanTranslation } from '../korean-translation';

export const membership: KoreanTranslation['membership'] = {
  title: '멤버십',
  buyCard: '카드 구매',
  registerCard: '카드 등록',
  cardName: '{{tier}} 카드',
  discountPerLitre: '리터당 {{amount, won}} 할인',
  barcode: '바코드 {{digits}}',
  cacheAge: { today: '오늘 {{time, time}}', earlier: '{{time, monthDay}} {{time, time}}' },
  asOf: '{{age}} 기준 혜택이에요.',
  offline: {
    listTitle: '인터넷이 끊겨도 바코드는 쓸 수 있어요',
    detailTitle: '인터넷이 끊겨도 바코드는 쓸 수 있어요',
    disabledActions: '구매와 등록은 연결된 뒤에 할 수 있어요.',
  },
  empty: {
    title: '아직 카드가 없어요',
    awaitingMessage: '구매 내역이 확인되면 여기에 카드를 넣어 드릴게요.',
    message:
      '멤버십 카드가 있으면 주유할 때마다 자동으로 할인돼요. 새로 구매하거나 가진 카드를 등록해 보세요.',
  },
  face: {
    captions: { active: '남은 혜택', usedUp: '혜택 모두 사용', expired: '사용할 수 없는 카드' },
    expired: '기간 만료',
    until: '{{date, date}}까지',
    ended: '{{date, date}} 종료',
    label: '{{tier}} 카드, 끝자리 {{lastDigits}}, 남은 혜택 {{amount, won}}, {{date, date}}까지',
    expiredLabel: '{{tier}} 카드, 끝자리 {{lastDigits}}, 기간 만료',
  },
  savings: {
    title: '카드로 {{amount, won}} 아꼈어요',
    message_other: '지금까지 {{count, number}}번 할인받았어요',
  },
  detail: {
    benefits: '혜택',
    total: '전체',
    used: '사용',
    remaining: '남은 혜택',
    unused: '소멸된 혜택',
    number: '카드 번호',
    hint: '앱에서 결제하면 자동으로 적용돼요. 계산대에서는 바코드를 보여 주세요.',
    usedUp: { title: '혜택을 모두 사용했어요', message: '새 카드로 할인을 이어 가세요.' },
    expired: { title: '유효기간이 지난 카드예요', message: '새 카드로 다시 할인받아 보세요.' },
  },
  added: {
    title: '{{tier}} 카드가 준비됐어요',
    message: '다음 주유부터 리터당 {{amount, won}}씩 자동으로 할인돼요.',
    viewCard: '카드 보기',
  },
  buy: {
    benefitLimit: '주유 할인 최대',
    validity_other: '{{count}}개월',
    included: '{{tier}} 카드 혜택',
    discountTitle: '리터당 {{amount, won}} 할인',
    discountMessage: '총 {{amount, won}}까지 자동으로 적용돼요',
    washTitle_other: '무료 세차 {{count}}회',
    washMessage: '구매하면 쿠폰을 바로 드려요',
    validityTitle_other: '{{count}}개월 동안 이용',
    validityMessage: '한 번만 결제하고 자동 갱신은 없어요',
    submit: '{{price, won}} 결제하기',
    purchasing: '스토어에서 결제 중',
    offline: '인터넷에 연결되어야 카드를 구매할 수 있어요.',
    storeUnavailable: {
      title: '스토어를 이용할 수 없어요',
      message: '지금은 이 휴대폰에서 카드를 구매할 수 없어요. 이미 가진 카드는 등록할 수 있어요.',
    },
    failures: {
      cancelled: { title: '구매를 취소했어요', message: '결제된 금액은 없어요.' },
      failed: {
        title: '결제하지 못했어요',
        message: '결제된 금액은 없어요. 스토어의 결제 수단을 확인하고 다시 시도해 주세요.',
      },
      unavailable: {
        title: '스토어가 응답하지 않아요',
        message: '결제된 금액은 없어요. 잠시 후 다시 시도해 주세요.',
      },
      unreachable: {
        title: '구매를 시작하지 못했어요',
        message: '결제된 금액은 없어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
      },
    },
  },
  pending: {
    title: '결제 완료, 카드 발급 중이에요',
    confirming: '스토어에서 구매 내역을 확인하고 있어요.',
    delayed:
      '확인이 평소보다 늦어지고 있어요. 앱을 닫아도 확인되는 대로 카드를 넣어 드리고, 다시 결제되지 않아요.',
    bannerMessage: '다시 결제되지 않으니 안심하세요.',
    details: '자세히',
    checking: '확인 중',
    checkAgain: '다시 확인하기',
    consentRequired: '필수 약관에 동의하면 카드를 바로 넣어 드릴게요.',
    reviewTerms: '약관 확인하기',
    rejectedTitle: '구매 내역이 확인되지 않아요',
    rejectedMessage:
      '카드는 발급되지 않았어요. 결제가 됐다면 스토어 영수증과 함께 고객센터로 문의해 주세요.',
    contactSupport: '고객센터 문의',
    dismiss: '안내 지우기',
  },
  register: {
    verification: {
      title: '먼저 본인 인증이 필요해요',
      message: '카드 혜택은 본인만 쓸 수 있어서 휴대폰 번호를 한 번 확인해요. 1분이면 끝나요.',
      action: '본인 인증하기',
    },
    steps: { verify: '본인 인증', details: '카드 정보 입력' },
    number: '카드 번호',
    numberPlaceholder: '숫자 16자리',
    numberIncomplete: '16자리를 모두 입력해 주세요.',
    numberInvalid: '올바른 카드 번호가 아니에요. 잘못 누른 숫자가 없는지 확인해 주세요.',
    pin: 'PIN 번호',
    pinPlaceholder: '숫자 6자리',
    pinIncomplete: 'PIN 번호 6자리를 입력해 주세요.',
    showPin: 'PIN 번호 보기',
    hidePin: 'PIN 번호 숨기기',
    hint: 'PIN 번호는 카드와 함께 받은 번호예요. 카드 한 장은 한 계정에만 등록돼요.',
    submit: '등록하기',
    offline: '인터넷에 연결되어야 카드를 등록할 수 있어요.',
    failed: '카드를 등록하지 못했어요',
    lockedTitle: '입력 가능 횟수를 넘었어요',
    lockedMessage_other:
      '카드 보호를 위해 등록을 잠시 막았어요. {{count}}분 후에 다시 시도해 주세요.',
    refusals: {
      card_credentials_invalid: {
        title: '카드 번호나 PIN 번호가 달라요',
        message: '다시 확인해 주세요. 5번 틀리면 최대 1시간 동안 등록할 수 없어요.',
      },
      card_already_linked: {
        title: '다른 계정에 등록된 카드예요',
        message: '그 계정으로 로그인하거나, 본인 계정이 아니라면 고객센터로 문의해 주세요.',
      },
      card_expired: {
        title: '유효기간이 지난 카드예요',
        message: '이 카드는 등록할 수 없어요. 새 카드를 구매해 주세요.',
      },
    },
  },
};
