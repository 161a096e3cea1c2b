import { userSchema } from '@gadeuk/contracts/accounts';
import { benefitsSchema } from '@gadeuk/contracts/benefits';
import { washVoucherSchema } from '@gadeuk/contracts/car-wash';
import { membershipCardSchema } from '@gadeuk/contracts/cards';
import { orderRequestSchema, orderSummarySchema } from '@gadeuk/contracts/orders';
import { paymentMethodSchema } from '@gadeuk/contracts/payments';
import { placeSchema } from '@gadeuk/contracts/places';
import { settingsSchema } from '@gadeuk/contracts/settings';
import { nearbyStationSchema } from '@gadeuk/contracts/stations';
import { supportInfoSchema } from '@gadeuk/contracts/support';
import { z } from 'zod';

const cachedResponsesSchema = z.object({
  user: userSchema,
  settings: settingsSchema,
  orderSummary: orderSummarySchema,
  benefits: benefitsSchema,
  paymentMethods: z.array(paymentMethodSchema),
  cards: z.array(membershipCardSchema),
  washVouchers: z.array(washVoucherSchema),
  nearestStation: nearbyStationSchema,
  supportInfo: supportInfoSchema,
});
export type CachedResponses = z.infer<typeof cachedResponsesSchema>;

/** Stored values of the signed-in account. A sign-out clears them all. */
export const offlineCacheSchema = cachedResponsesSchema.partial().extend({
  /** When each response was last received, in server time (ISO 8601). */
  receivedAt: z.partialRecord(cachedResponsesSchema.keyof(), z.string()).default({}),
  /** A `POST /orders` whose outcome the app does not know yet. */
  pendingOrder: z.object({ idempotencyKey: z.string(), request: orderRequestSchema }).optional(),
  /** Newest first. */
  recentPlaces: z.array(placeSchema).default([]),
  /** The later of the last device position and the last searched place, which has a name. */
  lastKnownArea: z
    .object({ lat: z.number(), lng: z.number(), name: z.string().optional() })
    .optional(),
  presentedNotificationIds: z.array(z.string()).default([]),
});
export type OfflineCache = z.infer<typeof offlineCacheSchema>;
