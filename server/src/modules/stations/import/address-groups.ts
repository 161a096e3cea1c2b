// The rows and stations of one address are matched together. PostgreSQL groups them, in a temporary
// table, so that the process has only one batch in memory.
import { sql } from 'kysely';
import type { Transaction } from '../../../database/connection';
import { fetchBatches } from '../../../database/fetch-batches';
import { buildAddressKey } from './match-keys';
import type { ImportRow } from './parse-station-row';

export interface AddressGroup {
  rows: ImportRow[];
  stationIds: string[];
}

type AddressEntry = { addressKey: string } & ({ stationId: string } | { row: ImportRow });

export async function insertAddressEntries(
  transaction: Transaction,
  entries: AddressEntry[],
): Promise<void> {
  await sql`
    insert into address_entries
    select * from json_to_recordset(${JSON.stringify(entries)})
      as entries ("addressKey" text, "stationId" text, "row" json)`.execute(transaction);
}

/** Starts with the address that each station has before the import. */
export async function createAddressTable(transaction: Transaction): Promise<void> {
  await sql`
    create temporary table address_entries (address_key text, station_id text, import_row json)
    on commit drop`.execute(transaction);
  const stationQuery = transaction.selectFrom('stations').select(['id', 'address']);
  for await (const stations of fetchBatches(transaction, stationQuery)) {
    await insertAddressEntries(
      transaction,
      stations.map(({ id, address }) => ({ addressKey: buildAddressKey(address), stationId: id })),
    );
  }
}

/** One group for each address that has a row. */
export function fetchAddressGroups(transaction: Transaction): AsyncGenerator<AddressGroup[]> {
  return fetchBatches(
    transaction,
    sql<AddressGroup>`
      select
        json_agg(import_row) filter (where import_row is not null) as rows,
        array_remove(array_agg(station_id order by station_id), null) as station_ids
      from address_entries
      group by address_key having count(import_row) > 0`,
  );
}
