import type { KoreanTranslation } from '../korean-translation';

export const map: KoreanTranslation['map'] = {};
