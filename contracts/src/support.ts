import { z } from 'zod';
import { dateTimeSchema } from './primitives';

export const supportInfoSchema = z.object({
  /** `HH:mm` in Seoul, on weekdays except Korean public holidays. */
  hours: z.object({ openingTime: z.string(), closingTime: z.string() }),
  isOpen: z.boolean(),
  /** When support closes if `isOpen`, otherwise when it next opens. */
  nextChangeAt: dateTimeSchema,
  phone: z.string(),
  email: z.string(),
});
export type SupportInfo = z.infer<typeof supportInfoSchema>;
