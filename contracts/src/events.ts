import { z } from 'zod';
import { couponTermsSchema, pointAmountSchema, washCouponTermsSchema } from './grants';
import { createTextSchema, dateTimeSchema } from './primitives';

const eventRewardSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('points'), amount: pointAmountSchema }),
  z.object({ type: z.literal('coupon'), coupon: couponTermsSchema }),
  z.object({ type: z.literal('washCoupon'), coupon: washCouponTermsSchema }),
]);
export type EventReward = z.infer<typeof eventRewardSchema>;

const publishedEventSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string(),
  startAt: dateTimeSchema,
  /** The event has ended from this instant on. */
  endAt: dateTimeSchema,
  joinable: z.boolean(),
  reward: eventRewardSchema.nullable(),
  status: z.enum(['scheduled', 'active', 'ended']),
});
export type PublishedEvent = z.infer<typeof publishedEventSchema>;

/** An event as a user sees it. Its `status` is never `scheduled`. */
export const memberEventSchema = publishedEventSchema.extend({ joinedByMe: z.boolean() });
export type MemberEvent = z.infer<typeof memberEventSchema>;

export const operatorEventSchema = publishedEventSchema.extend({ joinCount: z.int() });
export type OperatorEvent = z.infer<typeof operatorEventSchema>;

/** The `reason` of an `event_not_joinable` problem. */
export type EventRefusalReason = 'event_ended' | 'joining_disabled' | 'reward_already_claimed';

/** ISO 8601 also allows `09:00+0900` for `09:00:00+09:00`. */
function expandIsoTime(time: string): string {
  return time.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

const eventTimeSchema = z
  .string()
  .overwrite(expandIsoTime)
  .meta({ format: 'date-time' })
  .pipe(dateTimeSchema)
  .refine((time) => {
    const year = new Date(time).getUTCFullYear();
    return year >= 1970 && year <= 9999;
  }, 'must be in the years 1970 to 9999');

export const eventInputSchema = z
  .object({
    title: createTextSchema(100),
    body: createTextSchema(10_000),
    imageUrl: createTextSchema(2_000).pipe(
      z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
    ),
    startAt: eventTimeSchema,
    endAt: eventTimeSchema,
    joinable: z.boolean(),
    reward: eventRewardSchema.nullable().default(null),
  })
  .refine(({ startAt, endAt }) => Date.parse(startAt) < Date.parse(endAt), {
    path: ['endAt'],
    error: 'must be after startAt',
  });
export type EventInput = z.infer<typeof eventInputSchema>;
