import { z } from 'zod';

/** Money is always a whole number of won. */
export const wonSchema = z.int().min(0);
/** A calendar date in Asia/Seoul, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();
export const dateTimeSchema = z.iso.datetime({ offset: true });
/** An ID that the server generates. */
export const uuidSchema = z.guid();
/** An ID that the operator chooses: stations, card products and events. */
export const slugSchema = z
  .string()
  .regex(/^[\w.:-]{1,64}$/, 'must be 1 to 64 letters, digits or the characters _ . : -');

export const uuidParamsSchema = z.object({ id: uuidSchema });
export const slugParamsSchema = z.object({ id: slugSchema });

/** Non-empty text, trimmed and composed (NFC). PostgreSQL cannot store NUL or a lone surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .min(1)
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text),
      'must not contain NUL or an unpaired surrogate',
    );
}

/** A number in a query string. Unlike `z.coerce.number()`, it does not read an empty string as 0. */
export function createQueryNumberSchema(rangeSchema: z.ZodNumber): z.ZodType<number, string> {
  return z.string().trim().min(1, 'must be a number').transform(Number).pipe(rangeSchema);
}

/** An optional value. Many clients write one that is not set as `null` or as an empty string. */
export function createOptionalSchema<Value>(
  schema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z
    .preprocess((value) => (value === null || value === '' ? undefined : value), schema.optional())
    .optional();
}

/** The cursor of a list that is ordered by a serial ID or a sequence number. */
export const serialCursorSchema = createOptionalSchema(
  z
    .string()
    .regex(/^[1-9]\d{0,14}$/, 'must be the nextCursor of an earlier response')
    .transform(Number),
);

export const pageQuerySchema = z.object({ cursor: serialCursorSchema });

export const queryBooleanSchema = z.stringbool({ truthy: ['true'], falsy: ['false'] });

/** Every operator mutation accepts it: a dry run returns the real response and changes nothing. */
export const dryRunQuerySchema = z.object({ dryRun: queryBooleanSchema.default(false) });

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

export function createListSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}
