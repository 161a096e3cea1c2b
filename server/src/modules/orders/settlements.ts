import { type Settlement, type SettlementQuery, settlementSchema } from '@gadeuk/contracts/finance';
import { getEndOfSeoulDate, getStartOfSeoulDate } from '@gadeuk/contracts/seoul-time';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { formatCsv } from '../../utils/csv';

export async function listSettlements(
  database: Database,
  { from, to, stationId }: SettlementQuery,
): Promise<Settlement[]> {
  const { rows } = await sql<Settlement>`
    select totals.*, name as station_name, business_number
    from (
      select
        station_id,
        count(*) as order_count,
        sum(gross_amount) as gross_amount,
        sum(gross_amount - shortfall_amount - charged) as discount_amount,
        sum(charged) as charged_amount,
        sum(shortfall_amount) as shortfall_amount,
        sum(gross_amount - shortfall_amount) as owed_amount
      from orders
      where status = 'completed' and refunded_at is null
        and ended_at between ${getStartOfSeoulDate(from)} and ${getEndOfSeoulDate(to)}
        and ${stationId ? sql`station_id = ${stationId}` : sql`true`}
      group by station_id
    ) as totals
    join stations on stations.id = station_id
    order by station_id`.execute(database);
  return rows;
}

export function formatSettlementCsv(settlements: Settlement[]): string {
  const fieldNames = settlementSchema.keyof().options;
  const rows = settlements.map((settlement) => fieldNames.map((name) => settlement[name]));
  return formatCsv([fieldNames, ...rows]);
}
