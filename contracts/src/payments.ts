import { z } from 'zod';
import { createTextSchema, uuidSchema } from './primitives';

export const paymentMethodKindSchema = z.enum(['card', 'wallet']);
export type PaymentMethodKind = z.infer<typeof paymentMethodKindSchema>;

export const paymentMethodSchema = z.object({
  id: uuidSchema,
  userId: uuidSchema,
  kind: paymentMethodKindSchema,
  label: z.string(),
  last4: z.string(),
  isDefault: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentStatusSchema = z.enum([
  'pending',
  'declined',
  'authorized',
  'capturePending',
  'captureFailed',
  'voidPending',
  'captured',
  'voided',
  'refunded',
  'writtenOff',
]);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

/** The `reason` of a `payment_declined` problem. */
export const declineReasonSchema = z.enum([
  'insufficient_funds',
  'limit_exceeded',
  'card_expired',
  'card_suspended',
  'card_declined',
]);
export type DeclineReason = z.infer<typeof declineReasonSchema>;

/** `POST /payment-methods/setups` */
export const paymentSetupRequestSchema = z.object({
  kind: paymentMethodKindSchema,
  /** Where a wallet's page returns to, with `?status=completed` or `?status=cancelled`. */
  redirectUri: createTextSchema(500).optional(),
});
export type PaymentSetupRequest = z.infer<typeof paymentSetupRequestSchema>;

export const paymentSetupSchema = z.object({
  /** The `setupId` of `POST /payment-methods`. */
  id: uuidSchema,
  kind: paymentMethodKindSchema,
  /** At the gateway. The card form posts `CardDetails` to it; a wallet opens it in the browser. */
  url: z.string(),
});
export type PaymentSetup = z.infer<typeof paymentSetupSchema>;

/** `POST /payment-methods`. A user's first method is always the default. */
export const paymentMethodRequestSchema = z.object({
  setupId: uuidSchema,
  isDefault: z.boolean().optional(),
});
export type PaymentMethodRequest = z.infer<typeof paymentMethodRequestSchema>;

/** `PATCH /payment-methods/:id` */
export const paymentMethodUpdateSchema = z.object({ isDefault: z.literal(true) });

/** The JSON that the phone posts to a card setup's `url`, without a bearer token. */
export const cardDetailsSchema = z.object({
  number: z.string().regex(/^\d{14,19}$/),
  expiry: z.string().regex(/^(0[1-9]|1[0-2])\/\d{2}$/, 'must be MM/YY'),
  /** The first two digits of the card's password. */
  passwordPrefix: z.string().regex(/^\d{2}$/),
  /** `YYMMDD`, or the 10-digit business number of a corporate card. */
  birthDateOrBusinessNumber: z.string().regex(/^(\d{6}|\d{10})$/),
});
export type CardDetails = z.infer<typeof cardDetailsSchema>;

/** The gateway answers `CardDetails` with 200, or with 422 and this body. */
export const cardRefusalSchema = z.object({
  reason: z.enum([
    'invalid_number',
    'card_expired',
    'invalid_credentials',
    'card_declined',
    'setup_expired',
  ]),
  /** The gateway's own text for the user. */
  message: z.string(),
});
export type CardRefusal = z.infer<typeof cardRefusalSchema>;
export type CardRefusalReason = CardRefusal['reason'];
