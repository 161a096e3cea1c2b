import type { KoreanTranslation } from '../korean-translation';

export const events: KoreanTranslation['events'] = {};
