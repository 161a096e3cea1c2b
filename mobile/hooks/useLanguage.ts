import { useTranslation } from 'react-i18next';
import type { Language } from '@/translation/languages';

/** The language in use, for the functions of `utils/format`. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
