import type { KoreanTranslation } from '../korean-translation';

export const more: KoreanTranslation['more'] = {};
