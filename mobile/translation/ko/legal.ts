import type { KoreanTranslation } from '../korean-translation';

export const legal: KoreanTranslation['legal'] = {};
