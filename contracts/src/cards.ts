import { z } from 'zod';
import { createDigitsSchema, typedNumberSchema } from './digits';
import { createTextSchema, dateSchema, slugSchema, uuidSchema, wonSchema } from './primitives';

export const CARD_NUMBER_LENGTH = 16;
export const CARD_PIN_LENGTH = 6;

export const membershipCardSchema = z.object({
  id: uuidSchema,
  userId: uuidSchema,
  productId: z.string(),
  number: z.string(),
  barcodeValue: z.string(),
  tier: z.string(),
  /** The last date on which the card is valid. */
  expiry: dateSchema,
  discountPerLitre: wonSchema,
  totalBenefit: wonSchema,
  usedBenefit: wonSchema,
  remainingBenefit: wonSchema,
  origin: z.enum(['purchased', 'registered']),
});
export type MembershipCard = z.infer<typeof membershipCardSchema>;

/** The membership lines of the user's completed orders, without refunded orders. */
export const cardSavingsSchema = z.object({ savedAmount: wonSchema, orderCount: z.int() });
export type CardSavings = z.infer<typeof cardSavingsSchema>;

export const cardProductInputSchema = z.object({
  tier: createTextSchema(40),
  price: wonSchema.max(10_000_000),
  discountPerLitre: wonSchema.max(10_000),
  totalBenefit: wonSchema.max(100_000_000),
  validityMonths: z.int().min(1).max(120),
  washCouponCount: z.int().min(0).max(100).default(0),
});
export type CardProductInput = z.infer<typeof cardProductInputSchema>;

export const cardProductSchema = z.object({
  id: z.string(),
  tier: z.string(),
  price: wonSchema,
  discountPerLitre: wonSchema,
  totalBenefit: wonSchema,
  validityMonths: z.int(),
  washCouponCount: z.int(),
});
export type CardProduct = z.infer<typeof cardProductSchema>;

export const cardPurchaseSchema = z.object({
  productId: slugSchema,
  purchaseToken: createTextSchema(16_384),
});
export type CardPurchase = z.infer<typeof cardPurchaseSchema>;

/** The format only. `hasValidLuhnChecksum` is a separate check, with its own error code. */
export const cardNumberSchema = createDigitsSchema(CARD_NUMBER_LENGTH);
const cardPinSchema = createDigitsSchema(CARD_PIN_LENGTH);

export const cardCredentialsSchema = z.object({ number: cardNumberSchema, pin: cardPinSchema });
export type CardCredentials = z.infer<typeof cardCredentialsSchema>;

export const cardIssueRequestSchema = z.object({
  productId: slugSchema,
  cardCount: z.int().min(1).max(10_000),
});
export type CardIssueRequest = z.infer<typeof cardIssueRequestSchema>;

/** `items` is empty in a dry run. */
export const cardIssueResultSchema = z.object({
  cardCount: z.int(),
  items: z.array(z.object({ number: z.string(), pin: z.string() })),
});

export const cardLookupRequestSchema = z.object({
  barcodeValue: typedNumberSchema.pipe(createTextSchema(64)),
});

export const cardLookupResultSchema = membershipCardSchema
  .pick({ tier: true, expiry: true, discountPerLitre: true, remainingBenefit: true })
  .extend({ isExpired: z.boolean() });
export type CardLookupResult = z.infer<typeof cardLookupResultSchema>;
