import { z } from 'zod';

export const FUEL_TYPES = ['gasoline', 'premium', 'diesel', 'lpg'] as const;
export const fuelTypeSchema = z.enum(FUEL_TYPES);
export type FuelType = z.infer<typeof fuelTypeSchema>;

export const MIN_UNIT_PRICE = 100;
export const MAX_UNIT_PRICE = 10_000;
export const unitPriceSchema = z.int().min(MIN_UNIT_PRICE).max(MAX_UNIT_PRICE);

/** Won per litre. A missing fuel type is not sold. */
export const fuelPricesSchema = z.partialRecord(fuelTypeSchema, z.int().min(0));
export type FuelPrices = z.infer<typeof fuelPricesSchema>;

const MAX_LITRES = 1_000;

export function convertToMillilitres(litres: number): number {
  return Math.round(litres * 1000);
}

export function convertToLitres(volumeMillilitres: number): number {
  return volumeMillilitres / 1000;
}

export const litresSchema = z
  .number()
  .min(0)
  .max(MAX_LITRES)
  .refine(
    (litres) => convertToLitres(convertToMillilitres(litres)) === litres,
    'must have at most 3 decimals',
  );
