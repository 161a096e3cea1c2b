import { z } from 'zod';
import { fuelPricesSchema, fuelTypeSchema } from './fuel';
import {
  createOptionalSchema,
  createQueryNumberSchema,
  dateSchema,
  dateTimeSchema,
  queryBooleanSchema,
  wonSchema,
} from './primitives';
import { DAY_MS } from './seoul-time';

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
const brandSchema = z.enum(BRANDS);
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

const STALE_PRICE_AGE_MS = 3 * DAY_MS;

/** A price older than 3 days is shown with its age and cannot be labelled lowest. */
export function isPriceStale(updatedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(updatedAt) > STALE_PRICE_AGE_MS;
}

const DEFAULT_STATION_LIMIT = 20;
export const MAX_STATION_LIMIT = 300;

/** Without `lat` and `lng`, the server searches from Seoul City Hall. */
const positionQuerySchema = z
  .object({
    lat: createQueryNumberSchema(z.number().min(-90).max(90)).optional(),
    lng: createQueryNumberSchema(z.number().min(-180).max(180)).optional(),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, {
    path: ['lat'],
    message: 'is required with lng',
  })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, {
    path: ['lng'],
    message: 'is required with lat',
  });

export const stationsQuerySchema = positionQuerySchema.safeExtend({
  /** Comma-separated. */
  brand: z
    .string()
    .transform((brands) => [
      ...new Set(
        brands
          .toLowerCase()
          .split(/[,\s]+/)
          .filter(Boolean),
      ),
    ])
    .pipe(z.array(brandSchema))
    .optional(),
  fuel: createOptionalSchema(fuelTypeSchema),
  /** For `self` and `wash`, `false` is the same as no filter. */
  self: createOptionalSchema(queryBooleanSchema),
  wash: createOptionalSchema(queryBooleanSchema),
  limit: createQueryNumberSchema(z.int().min(1).max(MAX_STATION_LIMIT)).default(
    DEFAULT_STATION_LIMIT,
  ),
});
export type StationsQuery = z.infer<typeof stationsQuerySchema>;

export const recommendationsQuerySchema = positionQuerySchema.safeExtend({
  /** Defaults to `defaultFuelType`, then to the last completed order's fuel, then to gasoline. */
  fuel: createOptionalSchema(fuelTypeSchema),
});
export type RecommendationsQuery = z.infer<typeof recommendationsQuerySchema>;

export const priceHistoryQuerySchema = z.object({ fuel: fuelTypeSchema });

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
