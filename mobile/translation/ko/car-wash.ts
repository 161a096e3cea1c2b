import type { KoreanTranslation } from '../korean-translation';

export const carWash: KoreanTranslation['carWash'] = {};
