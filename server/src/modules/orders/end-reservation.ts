// A reservation ends unused by cancellation or expiry. Both void it and consume no discount.
import type { FuelOrder } from '@gadeuk/contracts/orders';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { ScheduledJob } from '../../jobs/queue';
import { lockUser } from '../accounts/users';
import { requestVoids } from '../payments/gateway-requests';
import { getOrder } from './get-order';
import {
  buildOrderTransition,
  createOrderStatusError,
  type OrderUpdateQuery,
} from './order-status';
import { serializeOrder } from './serialize-order';

const EXPIRY_BATCH_SIZE = 500;

async function updateAndVoid(
  transaction: Transaction,
  update: OrderUpdateQuery,
  now: Date,
): Promise<void> {
  const orders = await update.returning('paymentId').execute();
  const paymentIds = orders.map((order) => order.paymentId);
  await requestVoids(transaction, paymentIds, now);
}

/** Does nothing for an order that is not reserved or not yet past `expiresAt`. */
export async function expireOrders(
  transaction: Transaction,
  orderIds: string[],
  now: Date,
): Promise<void> {
  if (orderIds.length === 0) return;
  const update = buildOrderTransition(transaction, 'expire', now)
    .set((builder) => ({ endedAt: builder.ref('expiresAt') }))
    .where('id', 'in', orderIds);
  await updateAndVoid(transaction, update, now);
}

/** Does nothing for an order that is not reserved. */
export function cancelOrderIfReserved(
  transaction: Transaction,
  { id, userId }: { id: string; userId: string },
  now: Date,
): Promise<void> {
  const update = buildOrderTransition(transaction, 'cancel', now, { endedAt: now })
    .where('id', '=', id)
    .where('userId', '=', userId);
  return updateAndVoid(transaction, update, now);
}

export function cancelOrder(
  { database, clock }: Dependencies,
  userId: string,
  id: string,
): Promise<FuelOrder> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const now = clock.getTime();
    await cancelOrderIfReserved(transaction, { id, userId }, now);
    const order = serializeOrder(await getOrder(transaction, { id, userId }, now));
    if (order.status !== 'cancelled') throw createOrderStatusError('reserved', order.status);
    return order;
  });
}

/**
 * Returns the batch's size. It takes no user lock: every reader already treats these orders as
 * expired, so no balance changes.
 */
async function expireOrderBatch(transaction: Transaction, now: Date): Promise<number> {
  const orders = await transaction
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'reserved')
    .where('expiresAt', '<=', now)
    .orderBy('expiresAt')
    .limit(EXPIRY_BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  const orderIds = orders.map(({ id }) => id);
  await expireOrders(transaction, orderIds, now);
  return orderIds.length;
}

export const expireOrdersJob: ScheduledJob = {
  name: 'expireOrders',
  schedule: '* * * * *',
  async run({ database, clock }) {
    let orderCount: number;
    do {
      orderCount = await database
        .transaction()
        .execute((transaction) => expireOrderBatch(transaction, clock.getTime()));
    } while (orderCount === EXPIRY_BATCH_SIZE);
  },
};
