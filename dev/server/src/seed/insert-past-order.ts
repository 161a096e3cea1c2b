import { convertToMillilitres } from '@gadeuk/contracts/fuel';
import { FULL_TANK_AMOUNT, RESERVATION_DURATION_MS } from '@gadeuk/contracts/orders';
import { getAvailableDiscounts } from '@gadeuk/server/modules/benefits/available-discounts';
import { consumeDiscounts, restoreDiscounts } from '@gadeuk/server/modules/benefits/discount-usage';
import {
  calculateOrderPrice,
  type OrderPrice,
} from '@gadeuk/server/modules/pricing/calculate-order-price';
import { addHours, addMilliseconds, addMinutes, subHours } from 'date-fns';
import { YEOKSAM_STATION } from './featured-stations';
import type { PastOrder } from './past-orders';
import { getRelativeTime, type SeedContext } from './seed-context';
import type { SeedStation } from './seed-station';

const REQUESTED_AMOUNT_STEP = 5_000;

export interface Payer {
  userId: string;
  paymentMethodId: string;
}

interface PricedOrder {
  station: SeedStation;
  fullTank: boolean;
  paymentStatus: 'captured' | 'voided' | 'refunded';
  requestedAmount: number;
  unitPrice: number;
  quote: OrderPrice;
  finalPrice: OrderPrice;
  createdAt: Date;
  endedAt: Date;
  refundedAt: Date | null;
}

function getCreationTime(context: SeedContext, daysAgo: number): Date {
  if (daysAgo === 0) return subHours(context.now, 1);
  // Spreads the orders between 09:00 and 21:00.
  return addMinutes(getRelativeTime(context, -daysAgo), (daysAgo * 193) % 720);
}

/** Digits that differ between orders, without a random source. */
function deriveDigits({ finalPrice }: PricedOrder, digitCount: number): string {
  return String(finalPrice.charged * finalPrice.grossAmount).slice(0, digitCount);
}

async function priceOrder(
  context: SeedContext,
  userId: string,
  order: PastOrder,
): Promise<PricedOrder> {
  const {
    daysAgo,
    litres,
    station = YEOKSAM_STATION,
    fullTank = false,
    paymentStatus = 'captured',
  } = order;
  const createdAt = getCreationTime(context, daysAgo);
  const { priceOffset } = station.priceChanges.findLast((change) => change.daysAgo >= daysAgo)!;
  const unitPrice = station.prices.gasoline! + priceOffset;
  const requestedAmount = fullTank
    ? FULL_TANK_AMOUNT
    : Math.ceil((litres * unitPrice) / REQUESTED_AMOUNT_STEP) * REQUESTED_AMOUNT_STEP;
  const input = {
    ...(await getAvailableDiscounts(context.transaction, { userId, now: createdAt })),
    requestedAmount,
    unitPrice,
    pointsToRedeem: order.pointsToRedeem ?? 0,
    memberDiscountPerLitre: station.memberDiscountPerLitre,
  };
  const volumeMillilitres = convertToMillilitres(litres);
  return {
    station,
    fullTank,
    paymentStatus,
    requestedAmount,
    unitPrice,
    quote: calculateOrderPrice({ ...input, isCompletion: false }),
    finalPrice: calculateOrderPrice({ ...input, volumeMillilitres, isCompletion: true }),
    createdAt,
    endedAt: addMinutes(createdAt, 8),
    refundedAt: paymentStatus === 'refunded' ? addHours(createdAt, 2) : null,
  };
}

/** Returns the payment's ID. */
async function insertPayment(
  { transaction }: SeedContext,
  payer: Payer,
  order: PricedOrder,
): Promise<string> {
  const { id } = await transaction
    .insertInto('payments')
    .values({
      ...payer,
      status: order.paymentStatus,
      authorizedAmount: order.requestedAmount,
      capturedAmount: order.paymentStatus === 'voided' ? null : order.finalPrice.charged,
      approvalNumber: deriveDigits(order, 8),
      createdAt: order.createdAt,
      settledAt: order.endedAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function insertOrder(context: SeedContext, payer: Payer, order: PricedOrder): Promise<void> {
  const { station, quote, finalPrice, createdAt } = order;
  const completionColumns = {
    status: 'completed',
    discountLines: JSON.stringify(finalPrice.discountLines),
    pumpId: '3',
    volumeMillilitres: finalPrice.volumeMillilitres,
    unitPrice: order.unitPrice,
    grossAmount: finalPrice.grossAmount,
    charged: finalPrice.charged,
    shortfallAmount: finalPrice.shortfallAmount,
    pointsEarned: finalPrice.pointsEarned,
    fuelingStartedAt: addMinutes(createdAt, 5),
    refundedAt: order.refundedAt,
  } as const;

  await context.transaction
    .insertInto('orders')
    .values({
      userId: payer.userId,
      stationId: station.id,
      paymentId: await insertPayment(context, payer, order),
      fuelType: 'gasoline',
      requestedAmount: order.requestedAmount,
      fullTank: order.fullTank,
      reservationCode: deriveDigits(order, 6),
      quotedUnitPrice: order.unitPrice,
      memberDiscountPerLitre: station.memberDiscountPerLitre,
      discountLines: JSON.stringify(quote.discountLines),
      estimatedCharge: quote.charged,
      createdAt,
      expiresAt: addMilliseconds(createdAt, RESERVATION_DURATION_MS),
      endedAt: order.endedAt,
      ...(order.paymentStatus === 'voided' ? { status: 'cancelled' } : completionColumns),
    })
    .execute();
}

/** Prices the order with the discounts that the user holds, then stores it and consumes them. */
export async function insertPastOrder(
  context: SeedContext,
  payer: Payer,
  pastOrder: PastOrder,
): Promise<void> {
  const order = await priceOrder(context, payer.userId, pastOrder);
  await insertOrder(context, payer, order);
  if (order.paymentStatus === 'voided') return;

  const usage = { ...order.finalPrice, userId: payer.userId, stationName: order.station.name };
  await consumeDiscounts(context.transaction, usage, order.endedAt);
  if (order.refundedAt) await restoreDiscounts(context.transaction, usage, order.refundedAt);
}
