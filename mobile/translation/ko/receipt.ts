import type { KoreanTranslation } from '../korean-translation';

export const receipt: KoreanTranslation['receipt'] = {};
