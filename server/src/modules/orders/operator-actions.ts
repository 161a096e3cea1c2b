import type { FuelOrder } from '@gadeuk/contracts/orders';
import type { PaymentStatus } from '@gadeuk/contracts/payments';
import type { Transaction } from '../../database/connection';
import { runTransaction } from '../../database/dry-run';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../http/problem-error';
import { lockUserIncludingDeleted, type UserRow } from '../accounts/users';
import { restoreDiscounts } from '../benefits/discount-usage';
import { requestCapture, requestRefund, writeOffPayment } from '../payments/gateway-requests';
import { getOrder, getOrderByIdOrNumber } from './get-order';
import type { OrderDetailRow } from './order-rows';
import { createOrderStatusError } from './order-status';
import { serializeOrder } from './serialize-order';

/** An order that was read while `transaction` held the lock of its user. */
interface LockedOrder {
  transaction: Transaction;
  order: OrderDetailRow;
  user: UserRow;
  now: Date;
}

/** Runs `action` on the order with this ID or order number, and returns the changed order. */
export function runOrderAction(
  { database, clock }: Dependencies,
  { params, query }: { params: { id: string }; query: { dryRun: boolean } },
  action: (lockedOrder: LockedOrder) => Promise<unknown>,
): Promise<FuelOrder> {
  const now = clock.getTime();
  return runTransaction(database, query, async (transaction) => {
    const { id, userId } = await getOrderByIdOrNumber(transaction, params.id, now);
    const user = await lockUserIncludingDeleted(transaction, userId);
    await action({ transaction, order: await getOrder(transaction, { id }, now), user, now });
    return serializeOrder(await getOrder(transaction, { id }, now));
  });
}

function assertCompletedWithPayment(order: OrderDetailRow, expected: PaymentStatus): void {
  if (order.status !== 'completed') throw createOrderStatusError('completed', order.currentStatus);
  if (order.paymentStatus !== expected) {
    const detail = `paymentStatus must be ${expected}, found ${order.paymentStatus}`;
    throw new ProblemError('invalid_payment_status', detail);
  }
}

export async function refundOrder(
  { transaction, order, user, now }: LockedOrder,
  reason: string,
): Promise<void> {
  const { id, paymentId, userId, station, discountLines, pointsEarned, refundedAt } = order;
  if (refundedAt) {
    const detail = `The order was refunded at ${refundedAt.toISOString()}`;
    throw new ProblemError('invalid_payment_status', detail);
  }
  assertCompletedWithPayment(order, 'captured');

  await transaction.updateTable('orders').set({ refundedAt: now }).where('id', '=', id).execute();
  await requestRefund(transaction, { paymentId, reason }, now);
  if (user.status === 'deleted') return;
  const usage = { userId, stationName: station.name, discountLines, pointsEarned: pointsEarned! };
  await restoreDiscounts(transaction, usage, now);
}

export function retryCapture({ transaction, order, now }: LockedOrder): Promise<void> {
  assertCompletedWithPayment(order, 'captureFailed');
  return requestCapture(transaction, { paymentId: order.paymentId, amount: order.charged! }, now);
}

export function writeOffOrder(
  { transaction, order, now }: LockedOrder,
  reason: string,
): Promise<void> {
  assertCompletedWithPayment(order, 'captureFailed');
  return writeOffPayment(transaction, { paymentId: order.paymentId, reason }, now);
}
