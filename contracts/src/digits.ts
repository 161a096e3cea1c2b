import { z } from 'zod';

/** A number as typed or pasted: grouped by spaces or hyphens, or in full-width digits. */
export const typedNumberSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s\u200b-\u2015-]/g, ''));

export function createDigitsSchema(digitCount: number): z.ZodString {
  return typedNumberSchema.regex(
    new RegExp(`^\\d{${digitCount}}$`),
    `must have ${digitCount} digits`,
  );
}
