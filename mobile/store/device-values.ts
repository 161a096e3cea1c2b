import { providerSchema } from '@gadeuk/contracts/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { LANGUAGES } from '@/translation/languages';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** Stored values that belong to the phone, and so outlive a sign-out. */
export const deviceValuesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]).default('system'),
  theme: z.enum(THEME_PREFERENCES).default('system'),
  /** Whether an order needs Face ID, a fingerprint or the passcode, where the phone has one. */
  confirmsPayments: z.boolean().default(true),
  /** Server time minus phone time. */
  serverTimeOffsetMs: z.number().default(0),
  /** A sign-in whose redirect may arrive after the app was restarted. */
  pendingSignIn: z
    .object({ provider: providerSchema, state: z.string(), codeVerifier: z.string() })
    .optional(),
  /** Paid purchases that the server has not confirmed. A sign-out must not lose them. */
  pendingPurchases: z
    .array(z.object({ userId: z.string(), productId: z.string(), purchaseToken: z.string() }))
    .default([]),
});
export type DeviceValues = z.infer<typeof deviceValuesSchema>;

export const deviceValuesSlice = createSlice({
  name: 'deviceValues',
  initialState: deviceValuesSchema.parse({}),
  reducers: {
    deviceValuesChanged(state, action: PayloadAction<Partial<DeviceValues>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceValuesChanged } = deviceValuesSlice.actions;
