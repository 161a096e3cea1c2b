import { z } from 'zod';
import { fuelPricesSchema, fuelTypeSchema } from './fuel';
import { dateSchema, dateTimeSchema, wonSchema } from './primitives';

export const BRANDS = [
  'sk',
  'gs',
  'hyundai',
  'soil',
  'nh',
  'altteul',
  'e1',
  'skgas',
  'other',
] as const;
export const brandSchema = z.enum(BRANDS);
export type Brand = z.infer<typeof brandSchema>;

/** The fields of a station that do not depend on the user or on today's prices. */
export const stationSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  brand: brandSchema,
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  isSelf: z.boolean(),
  hasCarWash: z.boolean(),
  businessNumber: z.string().nullable(),
});
export type StationSummary = z.infer<typeof stationSummarySchema>;

export const stationSchema = stationSummarySchema.extend({
  prices: fuelPricesSchema,
  /** What this user pays per litre. Empty when the station does not accept orders. */
  effectivePrices: fuelPricesSchema,
  memberDiscountPerLitre: wonSchema,
  acceptsOrders: z.boolean(),
  updatedAt: dateTimeSchema,
});
export type Station = z.infer<typeof stationSchema>;

export const nearbyStationSchema = stationSchema.extend({ distanceMeters: z.int() });
export type NearbyStation = z.infer<typeof nearbyStationSchema>;

/** An item of `GET /stations/:id/price-history?fuel`: the pump price at the end of `date`. */
export const dailyPriceSchema = z.object({ date: dateSchema, price: wonSchema });
export type DailyPrice = z.infer<typeof dailyPriceSchema>;

const recommendationReasonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('visited'), visitCount: z.int(), orderCount: z.int() }),
  z.object({ type: z.literal('lowestPrice') }),
  z.object({ type: z.literal('belowAverage'), savingPerLitre: wonSchema }),
  z.object({ type: z.literal('nearest') }),
  z.object({ type: z.literal('nearby') }),
]);
export type RecommendationReason = z.infer<typeof recommendationReasonSchema>;

export const recommendationsSchema = z.object({
  mode: z.enum(['nearest', 'personalized']),
  /** The fuel type that the items were selected and ranked by. */
  fuelType: fuelTypeSchema,
  items: z.array(
    nearbyStationSchema.extend({
      score: z.number().optional(),
      reason: recommendationReasonSchema.optional(),
    }),
  ),
});
export type Recommendations = z.infer<typeof recommendationsSchema>;
