import { z } from 'zod';

export const placeSchema = z.object({
  name: z.string(),
  /** Distinguishes places with one name, such as `서울 강남구`. */
  region: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof placeSchema>;
