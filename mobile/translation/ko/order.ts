import type { KoreanTranslation } from '../korean-translation';

export const order: KoreanTranslation['order'] = {
  title: '주유 결제하기',
  won: '{{amount, won}}',
  litres: '{{litres, number}}L',
  fullTank: '가득',
  lines: {
    membership: '{{title}} 카드',
    points: '포인트',
    memberOnly: '정회원 할인',
    perLitre: '리터당 {{value, won}}',
    percent: '{{value}}%',
  },
};
