import type { KoreanTranslation } from '../korean-translation';

export const home: KoreanTranslation['home'] = {};
