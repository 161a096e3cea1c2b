import type { KoreanTranslation } from '../korean-translation';

export const order: KoreanTranslation['order'] = {};
