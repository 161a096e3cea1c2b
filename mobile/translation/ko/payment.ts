import type { KoreanTranslation } from '../korean-translation';

export const payment: KoreanTranslation['payment'] = {};
