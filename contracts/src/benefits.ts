import { z } from 'zod';
import { dateSchema, dateTimeSchema, uuidSchema, wonSchema } from './primitives';

export const discountTypeSchema = z.enum(['perLitre', 'percent', 'fixed']);
export type DiscountType = z.infer<typeof discountTypeSchema>;

export const couponSchema = z.object({
  id: uuidSchema,
  userId: uuidSchema,
  source: z.literal('coupon'),
  title: z.string(),
  type: discountTypeSchema,
  value: z.int(),
  minSpend: wonSchema,
  validFrom: dateSchema,
  validTo: dateSchema,
  /** The number of uses left; `null` is unlimited. */
  remaining: z.int().nullable(),
});
export type Coupon = z.infer<typeof couponSchema>;

export const benefitsSchema = z.object({
  pointBalance: wonSchema,
  coupons: z.array(couponSchema),
  remainingCardBenefit: wonSchema,
  washCouponCount: z.int(),
});
export type Benefits = z.infer<typeof benefitsSchema>;

export const pointEntrySchema = z.object({
  id: z.string(),
  type: z.enum(['earned', 'redeemed', 'granted', 'restored', 'reversed']),
  /** Negative for `redeemed` and `reversed`. */
  amount: z.int(),
  /** The station's name, the event's title or the operator's reason. */
  description: z.string(),
  createdAt: dateTimeSchema,
});
export type PointEntry = z.infer<typeof pointEntrySchema>;
