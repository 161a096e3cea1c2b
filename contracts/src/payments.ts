import { z } from 'zod';
import { uuidSchema } from './primitives';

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
