// For account deletion. The caller holds the user's lock.
import type { Transaction } from '../../database/connection';
import { cancelOrderIfReserved, expireOrders } from './end-reservation';

/** Whether the user has a fueling order, or a payment that is pending or awaits capture. */
export async function hasOrderInProgress(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const activeOrders = await transaction
    .selectFrom('orders')
    .select('status')
    .where('userId', '=', userId)
    .where('status', 'in', ['reserved', 'fueling'])
    // A pump starts an order without the user's lock, so this lock keeps the answer true.
    .forNoKeyUpdate()
    .execute();
  if (activeOrders.some((order) => order.status === 'fueling')) return true;

  const unsettledPayment = await transaction
    .selectFrom('payments')
    .select('id')
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', 'capturePending', 'captureFailed'])
    .executeTakeFirst();
  return unsettledPayment !== undefined;
}

export async function cancelReservedOrder(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const order = await transaction
    .selectFrom('orders')
    .select(['id', 'userId', 'expiresAt'])
    .where('userId', '=', userId)
    .where('status', '=', 'reserved')
    .executeTakeFirst();
  if (!order) return;
  if (order.expiresAt <= now) await expireOrders(transaction, [order.id], now);
  else await cancelOrderIfReserved(transaction, order, now);
}
