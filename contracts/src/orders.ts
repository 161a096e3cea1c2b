import { z } from 'zod';
import { discountTypeSchema } from './benefits';
import { fuelTypeSchema, litresSchema } from './fuel';
import { paymentMethodKindSchema, paymentStatusSchema } from './payments';
import {
  createOptionalSchema,
  createQueryNumberSchema,
  dateTimeSchema,
  serialCursorSchema,
  slugSchema,
  uuidSchema,
  wonSchema,
} from './primitives';
import { stationSummarySchema } from './stations';

export const MIN_ORDER_AMOUNT = 5_000;
export const MAX_ORDER_AMOUNT = 300_000;
export const ORDER_AMOUNT_STEP = 1_000;
export const FULL_TANK_AMOUNT = 150_000;
export const RESERVATION_CODE_LENGTH = 6;
export const RESERVATION_DURATION_MS = 30 * 60 * 1000;

export const requestedAmountSchema = z
  .int()
  .min(MIN_ORDER_AMOUNT)
  .max(MAX_ORDER_AMOUNT)
  .multipleOf(ORDER_AMOUNT_STEP);

const orderStatusSchema = z.enum(['reserved', 'fueling', 'completed', 'cancelled', 'expired']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export function isActiveOrderStatus(status: OrderStatus): boolean {
  return status === 'reserved' || status === 'fueling';
}

export const discountLineSchema = z.object({
  /** The card's or coupon's ID; for the other sources, the source's name. */
  discountId: z.string(),
  source: z.enum(['membership', 'coupon', 'points', 'memberOnly']),
  /** The card's tier or the coupon's title. The app labels the other sources itself. */
  title: z.string(),
  type: discountTypeSchema,
  value: z.int(),
  amount: wonSchema,
});
export type DiscountLine = z.infer<typeof discountLineSchema>;

export function sumDiscountLines(discountLines: DiscountLine[]): number {
  return discountLines.reduce((total, line) => total + line.amount, 0);
}

/** Points are the user's own money, so a "saved" figure excludes them. */
export function calculateSavedAmount(discountLines: DiscountLine[]): number {
  return sumDiscountLines(discountLines.filter((line) => line.source !== 'points'));
}

const unusedCouponSchema = z.object({
  couponId: uuidSchema,
  title: z.string(),
  minSpend: wonSchema,
  reason: z.enum(['belowMinSpend', 'otherCouponApplied', 'nothingPayable']),
});
export type UnusedCoupon = z.infer<typeof unusedCouponSchema>;

export const quoteRequestSchema = z
  .object({
    stationId: slugSchema,
    fuelType: fuelTypeSchema,
    requestedAmount: requestedAmountSchema.optional(),
    requestedLitres: litresSchema.optional(),
    fullTank: z.boolean().optional(),
    pointsToRedeem: wonSchema.optional(),
  })
  .refine(
    ({ requestedAmount, requestedLitres, fullTank }) =>
      [requestedAmount !== undefined, requestedLitres !== undefined, fullTank].filter(Boolean)
        .length === 1,
    {
      path: ['requestedAmount'],
      error: 'exactly one of requestedAmount, requestedLitres and fullTank is required',
    },
  );
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

export const quoteSchema = z.object({
  /** The amount that an order pre-authorizes. */
  requestedAmount: wonSchema,
  unitPrice: wonSchema,
  estimatedLitres: z.number(),
  grossAmount: wonSchema,
  discountLines: z.array(discountLineSchema),
  estimatedCharge: wonSchema,
  pointBalance: wonSchema,
  maxApplicablePoints: wonSchema,
  unusedCoupons: z.array(unusedCouponSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const orderRequestSchema = quoteRequestSchema.safeExtend({
  paymentMethodId: uuidSchema.optional(),
  expectedUnitPrice: wonSchema.optional(),
  expectedCharge: wonSchema.optional(),
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export const fuelOrderSchema = z.object({
  id: uuidSchema,
  /** A short number that the user can read to support. */
  orderNumber: z.string(),
  userId: uuidSchema,
  stationId: z.string(),
  station: stationSummarySchema,
  fuelType: fuelTypeSchema,
  requestedAmount: wonSchema,
  requestedLitres: z.number().nullable(),
  fullTank: z.boolean(),
  /** `null` once the order is not active. */
  reservationCode: z.string().nullable(),
  status: orderStatusSchema,
  pumpId: z.string().nullable(),
  /** The quoted lines until completion, then the final ones. */
  discountLines: z.array(discountLineSchema),
  estimatedCharge: wonSchema,
  litres: z.number().nullable(),
  unitPrice: wonSchema.nullable(),
  grossAmount: wonSchema.nullable(),
  charged: wonSchema.nullable(),
  shortfallAmount: wonSchema.nullable(),
  pointsEarned: wonSchema.nullable(),
  paymentMethodId: uuidSchema,
  paymentMethod: z.object({ kind: paymentMethodKindSchema, label: z.string(), last4: z.string() }),
  paymentStatus: paymentStatusSchema,
  approvalNumber: z.string().nullable(),
  createdAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
  /** When the order was completed, cancelled or expired. */
  endedAt: dateTimeSchema.nullable(),
  /** When the gateway confirmed the capture or the void. */
  settledAt: dateTimeSchema.nullable(),
  refundedAt: dateTimeSchema.nullable(),
});
export type FuelOrder = z.infer<typeof fuelOrderSchema>;

/** `GET /orders/summary`: what Home and the history chart need, in one request. */
export const orderSummarySchema = z.object({
  /** The newest order that is reserved or fueling. */
  activeOrder: fuelOrderSchema.nullable(),
  lastCompletedOrder: fuelOrderSchema.nullable(),
  /** The last six months (`YYYY-MM`) in Seoul, oldest first, without refunds or write-offs. */
  monthlyTotals: z.array(
    z.object({
      month: z.string(),
      orderCount: z.int(),
      chargedAmount: wonSchema,
      savedAmount: wonSchema,
    }),
  ),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

/** `GET /orders`, newest first. */
export const orderListQuerySchema = z.object({
  /** One status, or a comma-separated list. */
  status: createOptionalSchema(
    z
      .string()
      .max(100)
      .transform((list) => list.split(',').map((status) => status.trim()))
      .pipe(z.array(orderStatusSchema)),
  ),
  cursor: serialCursorSchema,
  limit: createQueryNumberSchema(z.int().min(1).max(100)).optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

/**
 * `GET /order-attempts/:idempotencyKey`: the outcome of a `POST /orders` whose response was lost.
 * 404 means that the key has no order and no authorization, and can be sent again.
 */
export const orderAttemptSchema = z.object({
  status: z.enum(['pending', 'created', 'failed']),
  order: fuelOrderSchema.nullable(),
});
export type OrderAttempt = z.infer<typeof orderAttemptSchema>;

/** `GET /orders/export`: the receipts of one month in Seoul, as CSV. */
export const orderExportQuerySchema = z.object({
  month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'must be YYYY-MM'),
  language: z.enum(['ko', 'en']).default('ko'),
});
export type OrderExportQuery = z.infer<typeof orderExportQuerySchema>;

/** Fuel prices include 10% VAT. A receipt states the two parts. */
export function splitVat(totalAmount: number): { supplyAmount: number; vatAmount: number } {
  const supplyAmount = Math.round((totalAmount * 10) / 11);
  return { supplyAmount, vatAmount: totalAmount - supplyAmount };
}
