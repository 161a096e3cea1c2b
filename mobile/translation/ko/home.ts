import type { KoreanTranslation } from '../korean-translation';

export const home: KoreanTranslation['home'] = {
  savedThisMonth: '이번 달 아낀 금액',
  offlineMessage: '예약번호와 카드는 그대로 쓸 수 있어요. 결제는 연결된 뒤에 할 수 있어요.',
  memberPrompt: {
    title: '정회원 할인 받기',
    message: '본인 인증 한 번이면 돼요.',
    action: '인증하기',
  },
  stations: {
    pending: '주유소',
    nearest: '가까운 주유소',
    personalized: '추천 주유소',
    fuelPrices: '{{fuel}} 리터당 가격',
    map: '지도',
    mapLabel: '지도에서 주유소 보기',
    emptyTitle: '아직 보여 드릴 주유소가 없어요',
    emptyMessage: '{{fuel}} 앱 결제가 되는 곳이 아직 없어요. 다른 주유소는 지도에서 볼 수 있어요.',
  },
  reasons: {
    visited: '최근 {{orderCount}}번 중 {{visitCount}}번 주유한 곳',
    visitedLast: '지난번에 주유한 곳',
    lowestPrice: '주변에서 가장 저렴한 곳',
    belowAverage: '주변 평균보다 리터당 {{savingPerLitre, won}} 저렴한 곳',
    nearest: '가장 가까운 곳',
    nearby: '금방 갈 수 있는 곳',
  },
};
