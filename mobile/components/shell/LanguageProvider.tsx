import { useLocales } from 'expo-localization';
import { type ReactNode, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useAppSelector } from '@/store/hooks';
import { i18n } from '@/translation/i18n';
import { resolveLanguage } from '@/translation/languages';

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useAppSelector((state) => state.deviceValues.language);
  const language = resolveLanguage(preference, useLocales());

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
