import {
  calculateSavedAmount,
  type FuelOrder,
  type OrderListQuery,
  type OrderSummary,
} from '@gadeuk/contracts/orders';
import type { List } from '@gadeuk/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import { buildPage } from '../../utils/build-page';
import { selectOrderDetails } from './order-rows';
import { buildCurrentStatusExpression } from './order-status';
import { getSeoulMonth, getStartOfSeoulMonth, shiftMonth } from './seoul-months';
import { serializeOrder } from './serialize-order';

const DEFAULT_PAGE_SIZE = 20;
const SUMMARY_MONTH_COUNT = 6;

export async function listOrders(
  { database, clock }: Dependencies,
  userId: string,
  { status, cursor, limit = DEFAULT_PAGE_SIZE }: OrderListQuery,
): Promise<List<FuelOrder>> {
  const now = clock.getTime();
  let query = selectOrderDetails(database, now).where('orders.userId', '=', userId);
  if (status) query = query.where(buildCurrentStatusExpression(now), 'in', status);
  if (cursor) query = query.where('orders.sequenceNumber', '<', cursor);
  const rows = await query
    .orderBy('orders.sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();

  return buildPage(rows, {
    pageSize: limit,
    getCursor: (row) => row.sequenceNumber,
    serializeRow: serializeOrder,
  });
}

async function getMonthlyTotals(
  { database, clock }: Dependencies,
  userId: string,
): Promise<OrderSummary['monthlyTotals']> {
  const firstMonth = shiftMonth(getSeoulMonth(clock.getTime()), 1 - SUMMARY_MONTH_COUNT);
  const orders = await database
    .selectFrom('orders')
    .innerJoin('payments', 'payments.id', 'orders.paymentId')
    .select(['endedAt', 'charged', 'discountLines'])
    .where('orders.userId', '=', userId)
    .where('orders.status', '=', 'completed')
    .where('payments.status', '!=', 'writtenOff')
    .where('refundedAt', 'is', null)
    .where('endedAt', '>=', getStartOfSeoulMonth(firstMonth))
    .$narrowType<{ endedAt: Date; charged: number }>()
    .execute();

  return Array.from({ length: SUMMARY_MONTH_COUNT }, (_, index) => {
    const month = shiftMonth(firstMonth, index);
    const monthOrders = orders.filter((order) => getSeoulMonth(order.endedAt) === month);
    return {
      month,
      orderCount: monthOrders.length,
      chargedAmount: monthOrders.reduce((total, order) => total + order.charged, 0),
      savedAmount: calculateSavedAmount(monthOrders.flatMap((order) => order.discountLines)),
    };
  });
}

export async function getOrderSummary(
  dependencies: Dependencies,
  userId: string,
): Promise<OrderSummary> {
  const [activeOrders, completedOrders, monthlyTotals] = await Promise.all([
    listOrders(dependencies, userId, { status: ['reserved', 'fueling'], limit: 1 }),
    listOrders(dependencies, userId, { status: ['completed'], limit: 1 }),
    getMonthlyTotals(dependencies, userId),
  ]);
  return {
    activeOrder: activeOrders.items[0] ?? null,
    lastCompletedOrder: completedOrders.items[0] ?? null,
    monthlyTotals,
  };
}
