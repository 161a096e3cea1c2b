import type { KoreanTranslation } from '../korean-translation';

export const station: KoreanTranslation['station'] = {};
