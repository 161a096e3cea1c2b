import { z } from 'zod';

/** Exactly `digitCount` digits, as typed or pasted: grouped by spaces or hyphens, or full-width. */
export function createDigitsSchema(digitCount: number): z.ZodString {
  return z
    .string()
    .normalize('NFKC')
    .overwrite((text) => text.replace(/[\s\u200b-\u2015-]/g, ''))
    .regex(new RegExp(`^\\d{${digitCount}}$`), `must have ${digitCount} digits`);
}
