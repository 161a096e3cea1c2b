import type { KoreanTranslation } from '../korean-translation';

export const reservation: KoreanTranslation['reservation'] = {};
