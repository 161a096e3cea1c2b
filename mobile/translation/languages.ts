export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { ko: '한국어', en: 'English' };

/** The user's choice, else the phone's first supported language, else English. */
export function resolveLanguage(
  preference: Language | 'system',
  locales: { languageCode: string | null }[],
): Language {
  if (preference !== 'system') return preference;
  const supportedLanguages = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}
