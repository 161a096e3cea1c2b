import { z } from 'zod';
import { koreanLatitudeSchema, koreanLongitudeSchema } from './coordinates';
import { fuelTypeSchema, MAX_UNIT_PRICE, MIN_UNIT_PRICE } from './fuel';
import {
  createOptionalSchema,
  createTextSchema,
  dateTimeSchema,
  slugSchema,
  uuidSchema,
} from './primitives';
import { type Brand, BRANDS, stationSchema } from './stations';

const MAX_MEMBER_DISCOUNT_PER_LITRE = 1_000;

/** In lower case, without spaces or punctuation. */
const BRAND_SPELLINGS: Record<Brand, RegExp> = {
  sk: /^(sk|에스케이)(에너지|엔크린|energy|enclean)?$/,
  gs: /^(gs|지에스)(칼텍스|caltex)?$/,
  hyundai: /^(hd|에이치디)?(현대|hyundai)(오일뱅크|오일|oilbank)?$/,
  soil: /^(s|에쓰|에스)(oil|오일)$/,
  nh: /^(nh|농협|nh농협|알뜰농협)(oil|오일|알뜰)?$/,
  altteul: /^(altteul|exoil|(자영|ex|고속도로)?알뜰(주유소|ex|자영)?)$/,
  e1: /^(e1|이원)$/,
  skgas: /^(sk|에스케이)(가스|gas)$/,
  other: /^(other|기타|자가상표|자가|무폴|무상표|pb)$/,
};

/** Returns the brand of a code or a usual spelling, such as `S-OIL` or `HD현대오일뱅크`. */
export function findBrand(spelling: string): Brand | undefined {
  const normalizedSpelling = spelling
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return BRANDS.find((brand) => BRAND_SPELLINGS[brand].test(normalizedSpelling));
}

const brandSpellingSchema = createTextSchema(50)
  .transform(findBrand)
  .pipe(z.enum(BRANDS, `must be a brand's name or one of ${BRANDS.join(', ')}`));

const PRICE_MESSAGE = `must be a whole number from ${MIN_UNIT_PRICE} to ${MAX_UNIT_PRICE}, or 0 for a fuel that is not sold`;

/** Won per litre. 0, `null` and a missing fuel type all mean "not sold". */
const priceInputSchema = z.partialRecord(
  fuelTypeSchema,
  z
    .int(PRICE_MESSAGE)
    .refine(
      (price) => price === 0 || (price >= MIN_UNIT_PRICE && price <= MAX_UNIT_PRICE),
      PRICE_MESSAGE,
    )
    .nullable(),
);
export type PriceInput = z.infer<typeof priceInputSchema>;

/** An optional field that is left out keeps its stored value. */
export const stationInputSchema = z.object({
  name: createTextSchema(100),
  brand: brandSpellingSchema,
  lat: koreanLatitudeSchema,
  lng: koreanLongitudeSchema,
  address: createTextSchema(200),
  isSelf: z.boolean().optional(),
  hasCarWash: z.boolean().optional(),
  /** The station's whole price list. */
  prices: priceInputSchema.optional(),
  memberDiscountPerLitre: z.int().min(0).max(MAX_MEMBER_DISCOUNT_PER_LITRE).optional(),
  businessNumber: createTextSchema(20).nullable().optional(),
  isSuspended: z.boolean().optional(),
  /** The station's ID in imported files, such as Opinet's 고유번호. */
  externalId: slugSchema.nullable().optional(),
});
export type StationInput = z.infer<typeof stationInputSchema>;

/** `prices` changes only the fuel types that it names. */
export const stationUpdateSchema = z.strictObject(stationInputSchema.shape).partial();
export type StationUpdate = z.infer<typeof stationUpdateSchema>;

export const operatorStationSchema = stationSchema
  .omit({ effectivePrices: true })
  .extend({ isSuspended: z.boolean(), externalId: z.string().nullable() });
export type OperatorStation = z.infer<typeof operatorStationSchema>;

export const operatorStationsQuerySchema = z.object({
  q: createOptionalSchema(createTextSchema(100)),
  cursor: createOptionalSchema(slugSchema),
});
export type OperatorStationsQuery = z.infer<typeof operatorStationsQuerySchema>;

export const posPricesInputSchema = z.object({ prices: priceInputSchema });

export const posPricesSchema = stationSchema.pick({ id: true, prices: true, updatedAt: true });

export const posKeyParamsSchema = z.object({ id: slugSchema, keyId: uuidSchema });

export const posKeySchema = z.object({
  id: uuidSchema,
  stationId: z.string(),
  createdAt: dateTimeSchema,
  revokedAt: dateTimeSchema.nullable(),
});
export type PosKey = z.infer<typeof posKeySchema>;

export const issuedPosKeySchema = z.object({
  id: uuidSchema,
  stationId: z.string(),
  stationName: z.string(),
  /** Shown once. The key of a dry run is not stored and never works. */
  key: z.string(),
});
export type IssuedPosKey = z.infer<typeof issuedPosKeySchema>;
