import { uuidSchema } from '@gadeuk/contracts/primitives';
import { createBatchedLookup } from '../../database/batched-lookup';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/problem-error';
import { type OrderDetailRow, selectOrderDetails } from './order-rows';
import { formatOrderNumber } from './serialize-order';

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

const findOrder = createBatchedLookup(({ database, clock }: Dependencies, ids) =>
  selectOrderDetails(database, clock.getTime())
    .select('orders.id as key')
    .where('orders.id', 'in', ids)
    .execute(),
);

/** Every open reservation asks for its order every 3 seconds, so concurrent calls share a query. */
export async function pollOrder(
  dependencies: Dependencies,
  userId: string,
  id: string,
): Promise<OrderDetailRow> {
  const order = await findOrder(dependencies, id.toLowerCase());
  if (order?.userId !== userId) throw createNotFoundError('Order', id);
  return order;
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
