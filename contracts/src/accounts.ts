import { z } from 'zod';
import { dateTimeSchema, uuidSchema } from './primitives';

export const PROVIDERS = ['kakao', 'naver', 'payco', 'facebook'] as const;
export const providerSchema = z.enum(PROVIDERS);
export type Provider = z.infer<typeof providerSchema>;

export const consentsSchema = z.object({
  terms: z.boolean(),
  privacy: z.boolean(),
  isAge14OrOver: z.boolean(),
  location: z.boolean(),
  marketing: z.boolean(),
});
export type Consents = z.infer<typeof consentsSchema>;

/** `PUT /me/consents`. An optional consent that is left out is not granted. */
export const consentsRequestSchema = consentsSchema.extend({
  location: z.boolean().default(false),
  marketing: z.boolean().default(false),
});

/** The effective date of the text behind each consent. It is stored with the user's answer. */
export const CONSENT_VERSIONS: Record<keyof Consents, string> = {
  terms: '2027-01-01',
  privacy: '2027-01-01',
  isAge14OrOver: '2027-01-01',
  location: '2027-01-01',
  marketing: '2027-01-01',
};

export function hasRequiredConsents(consents: Consents): boolean {
  return consents.terms && consents.privacy && consents.isAge14OrOver;
}

export const userSchema = z.object({
  id: uuidSchema,
  provider: providerSchema,
  providerId: z.string(),
  memberLevel: z.enum(['basic', 'full']),
  name: z.string().nullable(),
  phoneVerified: z.boolean(),
  /** The verified number without its middle digits, such as `010-****-5678`. */
  maskedPhone: z.string().nullable(),
  consents: consentsSchema,
  status: z.enum(['active', 'dormant', 'deleted']),
  createdAt: dateTimeSchema,
  lastActiveAt: dateTimeSchema,
});
export type User = z.infer<typeof userSchema>;

/** An OAuth `state` or `code`: printable ASCII, as in RFC 6749 appendix A. */
export const oauthValueSchema = z
  .string()
  .regex(/^[ -~]{1,2048}$/, 'must be 1 to 2048 printable ASCII characters');

export const authorizeQuerySchema = z.object({
  redirectUri: z.string(),
  state: oauthValueSchema,
  codeChallenge: z.string().regex(/^[\w-]{43}$/, 'must be a SHA-256 hash in unpadded base64url'),
});
export type AuthorizeQuery = z.infer<typeof authorizeQuerySchema>;

/** The `error` of a sign-in that returns to `redirectUri` without a code. */
export type SignInErrorCode =
  'access_denied' | 'provider_error' | 'provider_unavailable' | 'state_expired';

export const signInRequestSchema = z.object({
  code: oauthValueSchema,
  codeVerifier: z
    .string()
    .regex(/^[\w.~-]{43,128}$/, 'must be 43 to 128 letters, digits or the characters _ . ~ -'),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
  isNewUser: z.boolean(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;
