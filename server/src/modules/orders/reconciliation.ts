import type {
  Reconciliation,
  ReconciliationItem,
  ReconciliationQuery,
} from '@gadeuk/contracts/finance';
import { addDaysToDate, getSeoulDate, getStartOfSeoulDate } from '@gadeuk/contracts/seoul-time';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';

const OVERDUE_HOUR_COUNT = 2;
/** No action clears a shortfall or a price deviation, so the report lists the recent ones. */
const DEFAULT_HISTORY_DAY_COUNT = 7;
const MAX_ITEM_COUNT = 1_000;

/** Exceptions that need action: the open ones first, each group oldest first. */
export async function getReconciliation(
  { database, clock }: Dependencies,
  { from }: ReconciliationQuery,
): Promise<Reconciliation> {
  const now = clock.getTime();
  const overdueCutoff = subHours(now, OVERDUE_HOUR_COUNT);
  const historyStart = getStartOfSeoulDate(
    from ?? addDaysToDate(getSeoulDate(now), -DEFAULT_HISTORY_DAY_COUNT),
  );

  // Each condition matches a partial index.
  const { rows } = await sql<Omit<ReconciliationItem, 'since'> & { since: Date }>`
    select * from (
      select 'fuelingOverdue', payment_id, id, station_id, requested_amount, fueling_started_at
      from orders
      where status = 'fueling' and fueling_started_at <= ${overdueCutoff}
      union all
      select 'captureFailed', payment_id, orders.id, station_id, charged, ended_at
      from payments join orders on payment_id = payments.id
      where payments.status = 'captureFailed'
      union all
      select
        case payments.status
          when 'capturePending' then 'captureOverdue'
          when 'captured' then 'refundOverdue'
          else 'voidOverdue'
        end,
        payments.id, orders.id, station_id,
        case when payments.status in ('capturePending', 'captured') then charged else authorized_amount end,
        enqueued_at
      from payments left join orders on payment_id = payments.id
      where enqueued_at <= ${overdueCutoff}
      union all
      select 'shortfall', payment_id, id, station_id, shortfall_amount, ended_at
      from orders
      where shortfall_amount > 0 and ended_at >= ${historyStart} and refunded_at is null
      union all
      select 'priceDeviation', payment_id, id, station_id, unit_price - quoted_unit_price, ended_at
      from orders
      where abs(unit_price - quoted_unit_price) * 10 > quoted_unit_price
        and ended_at >= ${historyStart} and refunded_at is null
    ) as exceptions (type, payment_id, order_id, station_id, amount, since)
    order by type in ('shortfall', 'priceDeviation'), since, type
    limit ${MAX_ITEM_COUNT + 1}`.execute(database);

  return {
    items: rows.slice(0, MAX_ITEM_COUNT).map((row) => ({ ...row, since: row.since.toISOString() })),
    isTruncated: rows.length > MAX_ITEM_COUNT,
  };
}
