import type { FuelOrder, OrderStatus } from '@gadeuk/contracts/orders';
import type { StationSummary } from '@gadeuk/contracts/stations';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, Orders } from '../../database/tables.generated';
import { buildCurrentStatusExpression } from './order-status';

export type OrderRow = Selectable<Orders>;

export type OrderDetailRow = OrderRow &
  Pick<
    FuelOrder,
    'station' | 'paymentMethodId' | 'paymentMethod' | 'paymentStatus' | 'approvalNumber'
  > & {
    /** Unlike `status`, this is `expired` as soon as `expiresAt` has passed. */
    currentStatus: OrderStatus;
    settledAt: Date | null;
  };

export const stationSummaryExpression = sql<StationSummary>`json_build_object(
  'id', stations.id, 'name', stations.name, 'brand', brand, 'lat', lat, 'lng', lng,
  'address', address, 'isSelf', is_self, 'hasCarWash', has_car_wash,
  'businessNumber', business_number
)`;

const paymentMethodExpression = sql<FuelOrder['paymentMethod']>`json_build_object(
  'kind', kind, 'label', label, 'last4', last4
)`;

/** Orders with everything that their responses show, in one statement. */
export function selectOrderDetails(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'orders' | 'stations' | 'payments' | 'paymentMethods', OrderDetailRow> {
  return database
    .selectFrom('orders')
    .innerJoin('stations', 'stations.id', 'orders.stationId')
    .innerJoin('payments', 'payments.id', 'orders.paymentId')
    .innerJoin('paymentMethods', 'paymentMethods.id', 'payments.paymentMethodId')
    .selectAll('orders')
    .select([
      buildCurrentStatusExpression(now).as('currentStatus'),
      stationSummaryExpression.as('station'),
      paymentMethodExpression.as('paymentMethod'),
      'payments.status as paymentStatus',
      'paymentMethodId',
      'approvalNumber',
      'settledAt',
    ]);
}
