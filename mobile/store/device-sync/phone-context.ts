import { getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { i18n } from '@/translation/i18n';
import { resolveLanguage } from '@/translation/languages';
import type { RootState } from '../root-reducer';

/** A background task has no `LanguageProvider` to set the language. */
export function getTranslator(state: RootState): TFunction {
  return i18n.getFixedT(resolveLanguage(state.deviceValues.language, getLocales()));
}

/** The operating system schedules by the phone's clock, which can differ from the server's. */
export function convertToPhoneTime(state: RootState, serverTime: Date): Date {
  return new Date(serverTime.getTime() - state.deviceValues.serverTimeOffsetMs);
}
