import { z } from 'zod';
import { paymentStatusSchema } from './payments';
import {
  createOptionalSchema,
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  slugSchema,
  uuidSchema,
  wonSchema,
} from './primitives';
import { phoneSchema } from './verification';

const reportDateSchema = dateSchema.regex(/^2/, 'must be in the years 2000 to 2999');

/** `GET /operator/payments`, newest first. */
export const paymentSearchQuerySchema = z.object({
  phone: createOptionalSchema(phoneSchema),
  last4: createOptionalSchema(z.string().regex(/^\d{4}$/, 'must be 4 digits')),
  date: createOptionalSchema(reportDateSchema),
  cursor: createOptionalSchema(uuidSchema),
});
export type PaymentSearchQuery = z.infer<typeof paymentSearchQuerySchema>;

export const operatorPaymentSchema = z.object({
  /** Also the payment's reference at the gateway. */
  id: uuidSchema,
  userId: uuidSchema,
  status: paymentStatusSchema,
  authorizedAmount: wonSchema,
  capturedAmount: wonSchema.nullable(),
  approvalNumber: z.string().nullable(),
  /** Why the attempt created no order, or why the gateway refused the last request. */
  failureReason: z.string().nullable(),
  /** The operator's reason for a refund or a write-off. */
  operatorNote: z.string().nullable(),
  label: z.string(),
  last4: z.string(),
  /** `null` for an attempt that was declined or timed out. */
  orderId: uuidSchema.nullable(),
  stationName: z.string().nullable(),
  createdAt: dateTimeSchema,
  settledAt: dateTimeSchema.nullable(),
});
export type OperatorPayment = z.infer<typeof operatorPaymentSchema>;

/** A payment as the gateway's ledger has it. A refunded one stays `captured`. */
export const gatewayPaymentSchema = z.object({
  reference: z.string(),
  status: z.enum(['authorized', 'captured', 'voided', 'declined']),
  authorizedAmount: wonSchema,
  capturedAmount: wonSchema,
  refundedAmount: wonSchema,
});
export type GatewayPayment = z.infer<typeof gatewayPaymentSchema>;

/** `GET /operator/payments/:id`. `gatewayPayment` is `null` when the gateway has no record. */
export const operatorPaymentDetailSchema = operatorPaymentSchema.extend({
  gatewayPayment: gatewayPaymentSchema.nullable(),
});
export type OperatorPaymentDetail = z.infer<typeof operatorPaymentDetailSchema>;

/** `:id` of `/operator/orders`: an order's ID, or its `orderNumber` with or without the hyphen. */
export const operatorOrderParamsSchema = z.object({
  id: z.union([uuidSchema, z.string().regex(/^\d{6}-?\d{4,15}$/)], {
    error: 'must be an order ID or an order number such as 270108-0042',
  }),
});

/** `POST /operator/orders/:id/refund` and `POST /operator/orders/:id/write-off` */
export const operatorReasonSchema = z.object({ reason: createTextSchema(200) });

/** `GET /operator/reconciliation`. `from` limits `shortfall` and `priceDeviation` items only. */
export const reconciliationQuerySchema = z.object({ from: createOptionalSchema(reportDateSchema) });
export type ReconciliationQuery = z.infer<typeof reconciliationQuerySchema>;

const reconciliationItemSchema = z.object({
  type: z.enum([
    'fuelingOverdue',
    'captureFailed',
    'captureOverdue',
    'voidOverdue',
    'refundOverdue',
    'shortfall',
    'priceDeviation',
  ]),
  paymentId: uuidSchema,
  orderId: uuidSchema.nullable(),
  stationId: z.string().nullable(),
  /** The won at stake. For `priceDeviation`, the posted minus the quoted price per litre. */
  amount: z.int(),
  since: dateTimeSchema,
});
export type ReconciliationItem = z.infer<typeof reconciliationItemSchema>;

export const reconciliationSchema = z.object({
  items: z.array(reconciliationItemSchema),
  /** True when there are more exceptions than one report lists. */
  isTruncated: z.boolean(),
});
export type Reconciliation = z.infer<typeof reconciliationSchema>;

/** `GET /operator/settlements`: orders completed from `from` to `to` in Seoul, both inclusive. */
export const settlementQuerySchema = z
  .object({
    from: reportDateSchema,
    to: reportDateSchema,
    stationId: createOptionalSchema(slugSchema),
    format: z.enum(['json', 'csv']).default('json'),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before from' });
export type SettlementQuery = z.infer<typeof settlementQuerySchema>;

export const settlementSchema = z.object({
  stationId: z.string(),
  stationName: z.string(),
  businessNumber: z.string().nullable(),
  orderCount: z.int(),
  grossAmount: wonSchema,
  discountAmount: wonSchema,
  chargedAmount: wonSchema,
  shortfallAmount: wonSchema,
  /** `grossAmount` − `shortfallAmount` */
  owedAmount: wonSchema,
});
export type Settlement = z.infer<typeof settlementSchema>;
