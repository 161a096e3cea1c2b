import { uuidSchema } from '@gadeuk/contracts/primitives';
import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../http/problem-error';
import { formatOrderNumber, type OrderDetailRow, selectOrderDetails } from './order-rows';

/** With `userId` or `stationId`, the order of another user or station is not found. */
export async function getOrder(
  database: Database,
  { id, userId, stationId }: { id: string; userId?: string; stationId?: string },
  now: Date,
): Promise<OrderDetailRow> {
  let query = selectOrderDetails(database, now).where('orders.id', '=', id);
  if (userId !== undefined) query = query.where('orders.userId', '=', userId);
  if (stationId !== undefined) query = query.where('orders.stationId', '=', stationId);
  return query.executeTakeFirstOrThrow(() => createNotFoundError('Order', id));
}

export async function getOrderByIdOrNumber(
  database: Database,
  idOrNumber: string,
  now: Date,
): Promise<OrderDetailRow> {
  if (uuidSchema.safeParse(idOrNumber).success) return getOrder(database, { id: idOrNumber }, now);

  const digits = idOrNumber.replace('-', '');
  const order = await selectOrderDetails(database, now)
    .where('orders.sequenceNumber', '=', Number(digits.slice('YYMMDD'.length)))
    .executeTakeFirst();
  // The date must match too, so that most mistyped numbers find no order.
  if (!order || formatOrderNumber(order).replace('-', '') !== digits) {
    throw createNotFoundError('Order', idOrNumber);
  }
  return order;
}
