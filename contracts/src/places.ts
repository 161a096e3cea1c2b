import { z } from 'zod';
import { createTextSchema } from './primitives';

export const MAX_PLACE_QUERY_LENGTH = 100;

export const placeKindSchema = z.enum([
  /** 시도 */
  'province',
  /** 시군구 */
  'district',
  /** 읍 and 면 */
  'town',
  /** 동, 리 and informal areas such as 홍대 */
  'neighborhood',
  'road',
  'railStation',
  'airport',
  'landmark',
  /** A fuel station */
  'station',
]);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeSchema = z.object({
  name: z.string(),
  /**
   * Distinguishes places with one name, such as `서울 강남구`. It is the address of a station, and
   * empty for a province.
   */
  region: z.string(),
  kind: placeKindSchema,
  lat: z.number(),
  lng: z.number(),
  /** Present when `kind` is `station`. */
  stationId: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeQuerySchema = z.object({ q: createTextSchema(MAX_PLACE_QUERY_LENGTH) });
