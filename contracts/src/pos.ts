import { z } from 'zod';
import { createDigitsSchema } from './digits';
import { fuelTypeSchema, litresSchema, unitPriceSchema } from './fuel';
import { discountLineSchema, fuelOrderSchema, RESERVATION_CODE_LENGTH } from './orders';
import { createOptionalSchema, createTextSchema, uuidSchema } from './primitives';

const pumpIdSchema = createOptionalSchema(createTextSchema(40));

export const posLookupRequestSchema = z.object({
  reservationCode: createDigitsSchema(RESERVATION_CODE_LENGTH),
  pumpId: pumpIdSchema,
});
export type PosLookupRequest = z.infer<typeof posLookupRequestSchema>;

export const fuelingRequestSchema = z.object({
  pumpId: pumpIdSchema,
  fuelType: createOptionalSchema(fuelTypeSchema),
});
export type FuelingRequest = z.infer<typeof fuelingRequestSchema>;

export const completionRequestSchema = z.object({
  litres: litresSchema,
  unitPrice: unitPriceSchema,
});
export type CompletionRequest = z.infer<typeof completionRequestSchema>;

/** The pump stops at `requestedAmount` or `requestedLitres`, whichever comes first. */
export const pumpPresetSchema = fuelOrderSchema
  .pick({
    status: true,
    fuelType: true,
    requestedAmount: true,
    requestedLitres: true,
    fullTank: true,
    pumpId: true,
  })
  .extend({ orderId: uuidSchema });
export type PumpPreset = z.infer<typeof pumpPresetSchema>;

/** The lines have no `discountId`, because a card's ID would identify the user across orders. */
export const posReceiptSchema = fuelOrderSchema
  .pick({
    orderNumber: true,
    litres: true,
    unitPrice: true,
    grossAmount: true,
    charged: true,
    shortfallAmount: true,
    pointsEarned: true,
    endedAt: true,
  })
  .extend({
    ...pumpPresetSchema.shape,
    discountLines: z.array(discountLineSchema.pick({ source: true, title: true, amount: true })),
  });
export type PosReceipt = z.infer<typeof posReceiptSchema>;
