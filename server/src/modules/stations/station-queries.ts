import type { OperatorStation, OperatorStationsQuery } from '@gadeuk/contracts/operator-stations';
import type { List } from '@gadeuk/contracts/primitives';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB, Stations } from '../../database/tables.generated';
import { createNotFoundError } from '../../http/problem-error';
import { buildPage } from '../../utils/build-page';
import { acceptsOrdersExpression } from './accepts-orders';

const PAGE_SIZE = 100;

export type StationRow = Selectable<Stations> & { acceptsOrders: boolean };

export function selectStations(database: Database): SelectQueryBuilder<DB, 'stations', StationRow> {
  return database
    .selectFrom('stations')
    .selectAll()
    .select(acceptsOrdersExpression.as('acceptsOrders'));
}

function serializeOperatorStation(row: StationRow): OperatorStation {
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}

export async function getOperatorStation(
  database: Database,
  stationId: string,
): Promise<OperatorStation> {
  const row = await selectStations(database).where('id', '=', stationId).executeTakeFirst();
  if (!row) throw createNotFoundError('Station', stationId);
  return serializeOperatorStation(row);
}

/** Lists the stations whose name contains `q`, whatever its case and spacing, in ID order. */
export async function listOperatorStations(
  database: Database,
  { q = '', cursor = '' }: OperatorStationsQuery,
): Promise<List<OperatorStation>> {
  const rows = await selectStations(database)
    .where(sql`strpos(lower(replace(name, ' ', '')), lower(replace(${q}, ' ', '')))`, '>', 0)
    .where('id', '>', cursor)
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  return buildPage(rows, {
    pageSize: PAGE_SIZE,
    getCursor: (row) => row.id,
    serializeRow: serializeOperatorStation,
  });
}

export async function assertStationExists(database: Database, stationId: string): Promise<void> {
  await database
    .selectFrom('stations')
    .select('id')
    .where('id', '=', stationId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Station', stationId));
}
