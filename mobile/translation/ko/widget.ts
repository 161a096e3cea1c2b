import type { KoreanTranslation } from '../korean-translation';

export const widget: KoreanTranslation['widget'] = {};
