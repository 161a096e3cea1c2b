import type { FuelType } from '@gadeuk/contracts/fuel';
import { milliseconds, subMilliseconds } from 'date-fns';
import type { Database } from '../../database/connection';

const MIN_PERSONALIZED_ORDER_COUNT = 3;
const VISIT_WINDOW_MS = milliseconds({ days: 90 });

interface OrderHistory {
  /** Whether the user has completed at least 3 orders, at any time. */
  isPersonalizable: boolean;
  lastFuelType?: FuelType;
  /** Completed orders of the last 90 days, by station ID and in total. */
  visitCounts: Map<string, number>;
  recentOrderCount: number;
}

export async function getOrderHistory(
  database: Database,
  userId: string,
  now: Date,
): Promise<OrderHistory> {
  const completedOrders = database
    .selectFrom('orders')
    .where('userId', '=', userId)
    .where('status', '=', 'completed');
  const [lastOrders, visits] = await Promise.all([
    completedOrders
      .select('fuelType')
      .orderBy('sequenceNumber', 'desc')
      .limit(MIN_PERSONALIZED_ORDER_COUNT)
      .execute(),
    completedOrders
      .select(({ fn }) => ['stationId', fn.countAll<number>().as('visitCount')])
      .where('createdAt', '>=', subMilliseconds(now, VISIT_WINDOW_MS))
      .groupBy('stationId')
      .execute(),
  ]);
  return {
    isPersonalizable: lastOrders.length === MIN_PERSONALIZED_ORDER_COUNT,
    lastFuelType: lastOrders[0]?.fuelType,
    visitCounts: new Map(visits.map(({ stationId, visitCount }) => [stationId, visitCount])),
    recentOrderCount: visits.reduce((sum, { visitCount }) => sum + visitCount, 0),
  };
}
