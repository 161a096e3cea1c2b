import type { KoreanTranslation } from '../korean-translation';

export const widget: KoreanTranslation['widget'] = {
  title: '홈 화면 위젯',
  rowTitle: '위젯',
  previewLabel: '위젯 미리보기: {{description}}',
  choiceTitle: '표시할 내용',
  choices: {
    code: { title: '예약번호', subtitle: '예약이 없으면 바로 결제 버튼' },
    benefits: { title: '내 혜택', subtitle: '남은 카드 혜택, 쿠폰, 포인트' },
    nearest: { title: '가까운 주유소', subtitle: '마지막 위치 기준 내 가격' },
  },
  privacyNote: '홈 화면의 예약번호는 다른 사람도 볼 수 있어요. 만료되거나 주유가 끝나면 사라져요.',
  stepsTitle: '홈 화면에 추가하는 방법',
  steps: {
    longPress: '홈 화면의 빈 곳을 길게 누르세요.',
    openIos: '‘편집’을 누르고 ‘위젯 추가’를 선택하세요.',
    openAndroid: '‘위젯’을 누르세요.',
    choose: '‘가득’을 찾아 위젯을 추가하세요.',
  },
  won: '{{amount, won}}',
  code: { until: '{{expiresAt, time}}까지' },
  fueling: { headline: '주유 중', pump: '{{pumpId}}번 주유기' },
  noReservation: {
    title: '예약 없음',
    lastOrderLabel: '늘 넣던 대로',
    firstLabel: '카드 없이 주유하고',
    firstHeadline: '할인은 자동으로',
    action: '주유 결제하기',
  },
  benefits: {
    cardLabel: '남은 혜택',
    pointsLabel: '내 포인트',
    coupons_other: '쿠폰 {{count, number}}장',
    points: '{{pointBalance, number}}P',
  },
  nearest: {
    label: '가까운 곳 · {{meters, distance}}',
    asOf: '{{receivedAt, monthDay}} {{receivedAt, time}} 기준',
  },
  noData: { label: '아직 정보가 없어요', headline: '앱을 열면 표시돼요', action: '가득 열기' },
  signedOut: { label: '카드 없이 주유하고', headline: '기름값은 가볍게', action: '로그인' },
};
