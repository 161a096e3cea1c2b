import {
  CARD_NUMBER_LENGTH,
  CARD_PIN_LENGTH,
  cardCredentialsSchema,
  cardNumberSchema,
} from '@gadeuk/contracts/cards';
import { hasValidLuhnChecksum } from '@gadeuk/contracts/luhn';
import type { TFunction } from 'i18next';
import { getApiError, getErrorMessageKey } from '@/store/api-error';
import { extractDigits } from './digits';
import { groupDigits } from './format';

export const registrationFormSchema = cardCredentialsSchema.extend({
  number: cardNumberSchema.refine(hasValidLuhnChecksum),
});

// The fields have no `maxLength`, which would cut a paste before its separators are removed.
export function formatCardNumberInput(text: string): string {
  return groupDigits(extractDigits(text, CARD_NUMBER_LENGTH), 4);
}

export function formatCardPinInput(text: string): string {
  return extractDigits(text, CARD_PIN_LENGTH);
}

export function getRegistrationErrorText(
  error: unknown,
  t: TFunction,
): { title: string; message: string } {
  const { code, retryAfterSeconds = 60 } = getApiError(error);
  switch (code) {
    case 'card_credentials_invalid':
    case 'card_already_linked':
    case 'card_expired':
      return {
        title: t(`membership.register.refusals.${code}.title`),
        message: t(`membership.register.refusals.${code}.message`),
      };
    case 'rate_limited':
      return {
        title: t('membership.register.lockedTitle'),
        message: t('membership.register.lockedMessage', {
          count: Math.ceil(retryAfterSeconds / 60),
        }),
      };
    default:
      return { title: t('membership.register.failed'), message: t(getErrorMessageKey(error)) };
  }
}
