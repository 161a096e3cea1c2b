import type { KoreanTranslation } from '../korean-translation';

export const auth: KoreanTranslation['auth'] = {};
