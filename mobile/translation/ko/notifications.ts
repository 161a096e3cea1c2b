import type { KoreanTranslation } from '../korean-translation';

export const notifications: KoreanTranslation['notifications'] = {};
