import { z } from 'zod';
import { createDigitsSchema } from './digits';
import { dateSchema, dateTimeSchema, uuidSchema } from './primitives';

export const WASH_VOUCHER_CODE_LENGTH = 12;

export const washCouponSchema = z.object({
  id: uuidSchema,
  userId: uuidSchema,
  title: z.string(),
  validTo: dateSchema,
  status: z.enum(['available', 'issued', 'used', 'expired']),
});
export type WashCoupon = z.infer<typeof washCouponSchema>;

export const washVoucherSchema = z.object({
  id: uuidSchema,
  couponId: uuidSchema,
  /** The coupon's title. */
  title: z.string(),
  /** Also the value of the barcode. */
  code: z.string(),
  status: z.enum(['issued', 'used', 'expired']),
  issuedAt: dateTimeSchema,
  /** The last instant at which the voucher is valid. */
  validTo: dateTimeSchema,
  usedAt: dateTimeSchema.nullable(),
  /** The station that redeemed the voucher. */
  stationName: z.string().nullable(),
});
export type WashVoucher = z.infer<typeof washVoucherSchema>;

export const washRedemptionRequestSchema = z.object({
  code: createDigitsSchema(WASH_VOUCHER_CODE_LENGTH),
});

export const washRedemptionSchema = z.object({ title: z.string(), usedAt: dateTimeSchema });
export type WashRedemption = z.infer<typeof washRedemptionSchema>;
