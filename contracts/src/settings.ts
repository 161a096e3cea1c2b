import { z } from 'zod';
import { fuelTypeSchema } from './fuel';
import { uuidSchema } from './primitives';

export const WIDGET_CONTENTS = ['code', 'benefits', 'nearest'] as const;

export const settingsSchema = z.object({
  userId: uuidSchema,
  widgetContent: z.enum(WIDGET_CONTENTS),
  notifications: z.boolean(),
  /** `null` until the user chooses a fuel type. */
  defaultFuelType: fuelTypeSchema.nullable(),
  /** Whether the app redeems points on every order. `null` until the user has been asked. */
  redeemsPoints: z.boolean().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsUpdateSchema = settingsSchema.omit({ userId: true }).partial();
export type SettingsUpdate = z.infer<typeof settingsUpdateSchema>;
