import type { KoreanTranslation } from '../korean-translation';

export const membership: KoreanTranslation['membership'] = {};
