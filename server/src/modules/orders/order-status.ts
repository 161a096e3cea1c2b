import type { OrderStatus } from '@gadeuk/contracts/orders';
import {
  type RawBuilder,
  sql,
  type Updateable,
  type UpdateQueryBuilder,
  type UpdateResult,
} from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, Orders } from '../../database/tables.generated';
import { ProblemError } from '../../http/problem-error';

const ORDER_TRANSITIONS = {
  startFueling: { from: 'reserved', to: 'fueling' },
  complete: { from: 'fueling', to: 'completed' },
  cancel: { from: 'reserved', to: 'cancelled' },
  expire: { from: 'reserved', to: 'expired' },
} satisfies Record<string, { from: OrderStatus; to: OrderStatus }>;

type OrderTransition = keyof typeof ORDER_TRANSITIONS;
export type OrderUpdateQuery = UpdateQueryBuilder<DB, 'orders', 'orders', UpdateResult>;

/** An order is expired from `expires_at` on, whether or not the job has stored that yet. */
export function buildCurrentStatusExpression(now: Date): RawBuilder<OrderStatus> {
  return sql<OrderStatus>`case
    when orders.status = 'reserved' and orders.expires_at <= ${now} then 'expired'
    else orders.status
  end`;
}

/**
 * Every change of an order's status: an update that matches only orders that may take
 * `transition` at `now`. The caller adds the condition that selects its orders.
 */
export function buildOrderTransition(
  database: Database,
  transition: OrderTransition,
  now: Date,
  columns: Updateable<Orders> = {},
): OrderUpdateQuery {
  const { from, to } = ORDER_TRANSITIONS[transition];
  // As expressions, the conditions leave the primary key as the only index for the planner.
  return database
    .updateTable('orders')
    .set({ ...columns, status: to })
    .where(sql`status::text`, '=', from)
    .where(buildCurrentStatusExpression(now), '=', to === 'expired' ? to : from);
}

export function createOrderStatusError(expected: OrderStatus, actual: OrderStatus): ProblemError {
  return new ProblemError('invalid_order_status', `status must be ${expected}, found ${actual}`);
}
