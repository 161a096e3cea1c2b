// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import {
  formatDate,
  formatDistance,
  formatMonthDay,
  formatNumber,
  formatTime,
  formatWon,
} from '@/utils/format';
import { en } from './en';
import { ko } from './ko';
import { appendAccusativeParticle, appendInstrumentalParticle } from './korean-particles';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ko',
  resources: { en: { translation: en }, ko: { translation: ko } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

// Formats for placeholders, such as `{{amount, won}}`.
const formatter = i18n.services.formatter!;
formatter.add('number', (value: number) => formatNumber(value));
formatter.add('won', (amount: number, language) => formatWon(amount, language as Language));
formatter.add('distance', (meters: number, language) =>
  formatDistance(meters, language as Language),
);
formatter.add('date', (date: string, language) => formatDate(date, language as Language));
formatter.add('monthDay', (date: string, language) => formatMonthDay(date, language as Language));
formatter.add('time', (time: string) => formatTime(time));
formatter.add('accusative', appendAccusativeParticle);
formatter.add('instrumental', appendInstrumentalParticle);
