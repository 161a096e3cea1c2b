import { z } from 'zod';
import { createDigitsSchema } from './digits';
import { createTextSchema, dateTimeSchema } from './primitives';

export const VERIFICATION_CODE_LENGTH = 6;
const MAX_NAME_LENGTH = 50;
const MAX_TYPED_PHONE_LENGTH = 40;

/** Also converts full-width digits, and removes the invisible marks that contacts apps copy. */
function removeSeparators(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s().\u00ad\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212-]/g, '');
}

function normalizePhone(text: string): string {
  return removeSeparators(text).replace(/^(\+|00)?820?/, '0');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).refine(
  (name) => /\p{L}/u.test(name) && !/\p{Cc}/u.test(name),
  'must contain a letter and no control character',
);

/** A Korean mobile number in any usual spelling. It parses to digits, such as `01012345678`. */
export const phoneSchema = z
  .string()
  .max(MAX_TYPED_PHONE_LENGTH, { abort: true })
  .overwrite(normalizePhone)
  .refine(
    (phone) => /^(010\d{8}|01[16789]\d{7,8})$/.test(phone),
    'must be a Korean mobile number, such as 010-1234-5678',
  );

export const verificationSendRequestSchema = z.object({ name: nameSchema, phone: phoneSchema });
export type VerificationSendRequest = z.infer<typeof verificationSendRequestSchema>;

export const verificationSendResponseSchema = z.object({
  expiresAt: dateTimeSchema,
  /** 30 seconds from now, or later when this send reached an hourly limit. */
  resendAvailableAt: dateTimeSchema,
});
export type VerificationSendResponse = z.infer<typeof verificationSendResponseSchema>;

export const verificationConfirmRequestSchema = z.object({
  code: createDigitsSchema(VERIFICATION_CODE_LENGTH),
});
