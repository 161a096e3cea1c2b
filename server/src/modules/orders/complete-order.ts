import { convertToLitres, convertToMillilitres } from '@gadeuk/contracts/fuel';
import type { CompletionRequest } from '@gadeuk/contracts/pos';
import type { Transaction } from '../../database/connection';
import { createNotFoundError, ProblemError } from '../../http/problem-error';
import { lockUserIncludingDeleted } from '../accounts/users';
import { getAvailableDiscounts } from '../benefits/available-discounts';
import { consumeDiscounts } from '../benefits/discount-usage';
import { requestCapture, requestVoids } from '../payments/gateway-requests';
import { calculateOrderPrice, type OrderPrice } from '../pricing/calculate-order-price';
import type { OrderRow } from './order-rows';
import { buildOrderTransition, createOrderStatusError } from './order-status';

function assertSameCompletion(order: OrderRow, { litres, unitPrice }: CompletionRequest): void {
  const completedLitres = convertToLitres(order.volumeMillilitres!);
  if (litres !== completedLitres || unitPrice !== order.unitPrice) {
    throw new ProblemError(
      'completion_mismatch',
      `The order was completed with litres ${completedLitres} and unitPrice ${order.unitPrice}`,
    );
  }
}

async function calculateFinalPrice(
  transaction: Transaction,
  order: OrderRow,
  { litres, unitPrice }: CompletionRequest,
  now: Date,
): Promise<OrderPrice> {
  const { userId, requestedAmount, memberDiscountPerLitre, discountLines } = order;
  const { cards, coupons, pointBalance } = await getAvailableDiscounts(transaction, {
    userId,
    now,
    completingOrder: order,
  });
  return calculateOrderPrice({
    cards,
    coupons,
    pointBalance,
    requestedAmount,
    volumeMillilitres: convertToMillilitres(litres),
    isCompletion: true,
    unitPrice,
    pointsToRedeem: discountLines.find((line) => line.source === 'points')?.amount ?? 0,
    memberDiscountPerLitre,
  });
}

/** Stores the receipt, consumes its discounts and enqueues the capture. It calls no gateway. */
export async function completeOrder(
  transaction: Transaction,
  { id, stationId }: { id: string; stationId: string },
  request: CompletionRequest,
  now: Date,
): Promise<OrderRow> {
  const order = await transaction
    .selectFrom('orders')
    .innerJoin('stations', 'stations.id', 'orders.stationId')
    .selectAll('orders')
    .select('stations.name as stationName')
    .where('orders.id', '=', id)
    .where('stationId', '=', stationId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Order', id));
  if (order.status === 'completed') {
    assertSameCompletion(order, request);
    return order;
  }
  if (order.status !== 'fueling') throw createOrderStatusError('fueling', order.status);

  const { userId, paymentId, stationName } = order;
  await lockUserIncludingDeleted(transaction, userId);
  const price = await calculateFinalPrice(transaction, order, request, now);
  const { discountLines, charged, pointsEarned } = price;
  const completedOrder = await buildOrderTransition(transaction, 'complete', now, {
    volumeMillilitres: price.volumeMillilitres,
    unitPrice: request.unitPrice,
    grossAmount: price.grossAmount,
    discountLines: JSON.stringify(discountLines),
    charged,
    shortfallAmount: price.shortfallAmount,
    pointsEarned,
    endedAt: now,
  })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  // Another request completed the order while this one waited for the lock, so this is a repeat.
  if (!completedOrder) return completeOrder(transaction, { id, stationId }, request, now);

  await consumeDiscounts(transaction, { userId, stationName, discountLines, pointsEarned }, now);
  if (charged === 0) await requestVoids(transaction, [paymentId], now);
  else await requestCapture(transaction, { paymentId, amount: charged }, now);
  return completedOrder;
}
