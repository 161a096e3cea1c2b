import type { Transaction } from '../../../database/connection';
import { appendToGroup } from '../../../utils/append-to-group';
import { collectBatches } from '../../../utils/iterate-batches';
import {
  type AddressGroup,
  createAddressTable,
  fetchAddressGroups,
  insertAddressEntries,
} from './address-groups';
import { buildNameKey } from './match-keys';
import type { ImportRow } from './parse-station-row';
import { findStoredStations, type StoredStation } from './stored-stations';

const MAX_LISTED_STATION_COUNT = 3;

/** A row with neither `station` nor `rejectionReason` describes a new station. */
export interface RowMatch {
  row: ImportRow;
  station?: StoredStation;
  rejectionReason?: string;
}

function rejectAsAmbiguous(row: ImportRow, stations: StoredStation[]): RowMatch {
  const stationList = stations
    .slice(0, MAX_LISTED_STATION_COUNT)
    .map(({ id, name }) => `${id} (${name})`)
    .join(', ');
  return {
    row,
    rejectionReason: `The match is ambiguous: more than one row or station fits ${stationList}. Identify the station by its id or externalId`,
  };
}

/** Returns `undefined` when no station has any of the row's IDs. */
function matchById(
  row: ImportRow,
  stationsById: Map<string, StoredStation[]>,
): RowMatch | undefined {
  const stations = [...new Set(row.ids.flatMap((id) => stationsById.get(id) ?? []))];
  if (stations.length === 0) return undefined;
  return stations.length === 1 ? { row, station: stations[0] } : rejectAsAmbiguous(row, stations);
}

/** Matches the rows of one address together, so that their order never decides a tie. */
function matchAtAddress(
  rows: ImportRow[],
  stations: StoredStation[],
  isClaimed: (station: StoredStation) => boolean,
): RowMatch[] {
  const candidates = stations.filter((station) => !isClaimed(station));
  const candidatesByName = new Map<string | undefined, StoredStation[]>();
  for (const station of candidates)
    appendToGroup(candidatesByName, buildNameKey(station.name), station);
  const rowsByName = new Map<string | undefined, ImportRow[]>();
  for (const row of rows) appendToGroup(rowsByName, row.nameKey, row);

  const remainingStations = candidates.filter(({ name }) => !rowsByName.has(buildNameKey(name)));
  const remainingStationsWithoutId = remainingStations.filter(({ externalId }) => !externalId);
  const hasTie = rows.length > 1 || stations.length > 1;

  return rows.map((row) => {
    const sameNameStations = candidatesByName.get(row.nameKey);
    if (sameNameStations) {
      const isUnique = sameNameStations.length === 1 && rowsByName.get(row.nameKey)?.length === 1;
      return isUnique
        ? { row, station: sameNameStations[0] }
        : rejectAsAmbiguous(row, sameNameStations);
    }
    // A station with another ID and another name is a different business at the same address.
    const possibleStations = row.ids.length > 0 ? remainingStationsWithoutId : remainingStations;
    if (possibleStations.length === 0) return { row };
    return hasTie
      ? rejectAsAmbiguous(row, possibleStations)
      : { row, station: possibleStations[0] };
  });
}

/** Two rows that share one of these keys describe the same station. */
function listIdentityKeys(row: ImportRow, station?: StoredStation): string[] {
  if (station) return [station.id, ...row.ids];
  if (row.ids.length > 0 || !row.addressKey) return row.ids;
  return [`${row.addressKey} ${row.nameKey}`];
}

/** Adds the rows that only their address can match to the address table, and matches the others. */
async function matchBatchById(
  transaction: Transaction,
  rows: ImportRow[],
  rowNumbersByIdentity: Map<string, number>,
): Promise<RowMatch[]> {
  const stationsById = new Map<string, StoredStation[]>();
  const ids = rows.flatMap((row) => row.ids);
  for (const station of await findStoredStations(transaction, ids)) {
    appendToGroup(stationsById, station.id, station);
    if (station.externalId) appendToGroup(stationsById, station.externalId, station);
  }

  const matches: RowMatch[] = [];
  const addressEntries = [];
  for (const row of rows) {
    const idMatch = matchById(row, stationsById);
    const identityKeys = listIdentityKeys(row, idMatch?.station);
    const firstRowNumber = identityKeys.map((key) => rowNumbersByIdentity.get(key)).find(Boolean);
    if (firstRowNumber) {
      matches.push({ row, rejectionReason: `The row is a duplicate of row ${firstRowNumber}` });
      continue;
    }
    for (const key of identityKeys) rowNumbersByIdentity.set(key, row.rowNumber);
    if (!idMatch && row.addressKey) addressEntries.push({ addressKey: row.addressKey, row });
    else matches.push(idMatch ?? { row });
  }
  await insertAddressEntries(transaction, addressEntries);
  return matches;
}

async function matchBatchByAddress(
  transaction: Transaction,
  groups: AddressGroup[],
  isClaimed: (station: StoredStation) => boolean,
): Promise<RowMatch[]> {
  const ids = groups.flatMap((group) => group.stationIds);
  const stations = await findStoredStations(transaction, ids);
  const stationsById = new Map(stations.map((station) => [station.id, station]));
  return groups.flatMap(({ rows, stationIds }) => {
    const addressStations = stationIds.map((id) => stationsById.get(id)!);
    return matchAtAddress(rows, addressStations, isClaimed);
  });
}

/**
 * Matches by ID, else by address with the name to break a tie. No station gets two rows, so the
 * caller can save each batch before it takes the next.
 */
export async function* matchRows(
  transaction: Transaction,
  rows: AsyncIterable<ImportRow>,
): AsyncGenerator<RowMatch[]> {
  await createAddressTable(transaction);
  const rowNumbersByIdentity = new Map<string, number>();
  for await (const batch of collectBatches(rows)) {
    yield matchBatchById(transaction, batch, rowNumbersByIdentity);
  }
  for await (const groups of fetchAddressGroups(transaction)) {
    yield matchBatchByAddress(transaction, groups, ({ id }) => rowNumbersByIdentity.has(id));
  }
}
