import { z } from 'zod';
import { couponSchema, discountTypeSchema } from './benefits';
import { washCouponSchema } from './car-wash';
import { createTextSchema, dateSchema, uuidSchema, wonSchema } from './primitives';

const MAX_GRANT_AMOUNT = 10_000_000;

const titleSchema = createTextSchema(100);
const validityDateSchema = dateSchema.refine(
  (date) => date >= '1970-01-01',
  'must be 1970-01-01 or later',
);

export const pointAmountSchema = z.int().min(1).max(MAX_GRANT_AMOUNT);

// The schemas are strict, so that a misspelled `dryRun` or `minSpend` cannot reach every user.
export const couponTermsSchema = z
  .strictObject({
    title: titleSchema,
    type: discountTypeSchema,
    value: z.int().min(1).max(MAX_GRANT_AMOUNT),
    minSpend: wonSchema.max(MAX_GRANT_AMOUNT).default(0),
    validFrom: validityDateSchema,
    validTo: validityDateSchema,
    /** The number of uses; `null` is unlimited. */
    remaining: z.int().min(1).max(1_000_000).nullable().default(1),
  })
  .refine(({ type, value }) => type !== 'percent' || value <= 100, {
    path: ['value'],
    error: 'must be at most 100 when type is percent',
  })
  .refine(({ validFrom, validTo }) => validFrom <= validTo, {
    path: ['validTo'],
    error: 'must not be before validFrom',
  });
export type CouponTerms = z.infer<typeof couponTermsSchema>;

export const washCouponTermsSchema = z.strictObject({
  title: titleSchema,
  validTo: validityDateSchema,
});
export type WashCouponTerms = z.infer<typeof washCouponTermsSchema>;

const grantTargetSchema = z.object({
  userId: uuidSchema.optional(),
  /** `all` is every account that is not deleted; `full` is the full members among them. */
  audience: z.enum(['all', 'full']).optional(),
  dryRun: z.boolean().optional(),
});
export type GrantTarget = z.infer<typeof grantTargetSchema>;
export type GrantAudience = NonNullable<GrantTarget['audience']>;

const singleTargetCheck = z.refine<GrantTarget>(
  ({ userId, audience }) => (userId === undefined) !== (audience === undefined),
  { path: ['userId'], error: 'exactly one of userId and audience is required' },
);

export const couponGrantSchema = couponTermsSchema
  .safeExtend(grantTargetSchema.shape)
  .check(singleTargetCheck);

export const washCouponGrantSchema = washCouponTermsSchema
  .extend(grantTargetSchema.shape)
  .check(singleTargetCheck);

export const pointGrantSchema = z
  .strictObject({ amount: pointAmountSchema, reason: createTextSchema(200) })
  .extend(grantTargetSchema.shape)
  .check(singleTargetCheck);

/** Every grant returns these fields. A coupon granted to a `userId` is returned with them. */
export const grantResultSchema = z.object({ recipientCount: z.int(), dryRun: z.boolean() });
export type GrantResult = z.infer<typeof grantResultSchema>;

export const couponGrantResultSchema = grantResultSchema.extend(couponSchema.partial().shape);
export const washCouponGrantResultSchema = grantResultSchema.extend(
  washCouponSchema.partial().shape,
);
