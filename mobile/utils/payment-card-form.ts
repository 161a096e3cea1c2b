import { hasValidLuhnChecksum } from '@gadeuk/contracts/luhn';
import { type CardDetails, cardDetailsSchema } from '@gadeuk/contracts/payments';
import { z } from 'zod';
import { extractDigits } from './digits';
import { groupDigits } from './format';

const MAX_CARD_NUMBER_LENGTH = 19;
const STANDARD_CARD_NUMBER_LENGTH = 16;

const cardNumberSchema = z
  .string()
  .overwrite((text) => extractDigits(text, MAX_CARD_NUMBER_LENGTH))
  .pipe(cardDetailsSchema.shape.number.refine(hasValidLuhnChecksum));

export function isCardNumberValid(text: string): boolean {
  return cardNumberSchema.safeParse(text).success;
}

export function formatCardNumber(text: string): string {
  return groupDigits(extractDigits(text, MAX_CARD_NUMBER_LENGTH), 4);
}

/** `9410 12•• •••• 4821`: Korean card slips hide the 7th to the 12th digit. */
export function maskCardNumber(text: string): string {
  const digits = extractDigits(text, MAX_CARD_NUMBER_LENGTH);
  const hiddenDigits = digits.slice(6, 12).replace(/\d/g, '•');
  return groupDigits(digits.slice(0, 6) + hiddenDigits + digits.slice(12), 4);
}

/** Turns `929`, `9/29` and `09 / 2029` into `09/29`. The slash goes with the digit after it. */
export function formatCardExpiry(text: string): string {
  const paddedText = text
    .normalize('NFKC')
    .trim()
    .replace(/^([2-9]|1(?=\D))/, '0$1');
  const allDigits = extractDigits(paddedText, 6);
  const month = allDigits.slice(0, 2);
  const year = allDigits.length === 6 ? allDigits.slice(4) : allDigits.slice(2, 4);
  return year === '' ? month : `${month}/${year}`;
}

/** A card is valid to the end of its month. False for an `expiry` that is not `MM/YY`. */
export function isCardExpired(expiry: string, today: string): boolean {
  if (!cardDetailsSchema.shape.expiry.safeParse(expiry).success) return false;
  const [month, year] = expiry.split('/');
  return `20${year}-${month}` < today.slice(0, 7);
}

export function createCardFormSchema(today: string): z.ZodType<CardDetails, CardDetails> {
  return cardDetailsSchema.extend({
    number: cardNumberSchema,
    expiry: cardDetailsSchema.shape.expiry.refine((expiry) => !isCardExpired(expiry, today)),
  });
}

/** The field that takes the focus once the user has completed `editedField`. */
export function getNextCardField(
  editedField: string | undefined,
  { number, expiry, passwordPrefix }: CardDetails,
): keyof CardDetails | undefined {
  // One in ten shorter prefixes passes the checksum too, so the checksum alone is not enough.
  const isNumberComplete =
    extractDigits(number, MAX_CARD_NUMBER_LENGTH).length === STANDARD_CARD_NUMBER_LENGTH &&
    isCardNumberValid(number);
  if (editedField === 'number' && isNumberComplete) return 'expiry';
  if (editedField === 'expiry' && expiry.length === 'MM/YY'.length) return 'passwordPrefix';
  if (editedField === 'passwordPrefix' && passwordPrefix.length === 2)
    return 'birthDateOrBusinessNumber';
  return undefined;
}
