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
  consents: consentsSchema,
  status: z.enum(['active', 'dormant', 'deleted']),
  createdAt: dateTimeSchema,
  lastActiveAt: dateTimeSchema,
});
export type User = z.infer<typeof userSchema>;

export const signInResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
  isNewUser: z.boolean(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;
