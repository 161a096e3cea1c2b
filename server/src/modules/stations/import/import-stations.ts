import type { ImportReport, RejectedRow } from '@gadeuk/contracts/imports';
import type { Transaction } from '../../../database/connection';
import { ProblemError } from '../../../http/problem-error';
import { readSpreadsheet } from '../../../spreadsheet/read-spreadsheet';
import { iterateBatches } from '../../../utils/iterate-batches';
import { recordPriceChanges } from '../station-prices';
import { lockStations } from '../station-updates';
import { matchRows } from './match-rows';
import { type ImportRow, parseStationRow } from './parse-station-row';
import { resolveMatch, type StationChange } from './resolve-match';
import { STATION_LAYOUT } from './station-layout';
import { readStoredStations, upsertStations } from './stored-stations';

interface StationFile {
  rows: ImportRow[];
  invalidRows: RejectedRow[];
  ignoredColumns: string[];
}

export async function parseStationFile(file: Buffer): Promise<StationFile> {
  const { rows, usedColumns, ignoredColumns } = await readSpreadsheet(file, STATION_LAYOUT);
  if (usedColumns.length === 1) {
    const foundColumns = [...usedColumns, ...ignoredColumns].join(', ');
    throw new ProblemError(
      'import_file_invalid',
      `No column has station data. Found: ${foundColumns}. Required: name, address, lat and lng to create stations, or a column such as gasoline to update them`,
    );
  }

  const stationFile: StationFile = { rows: [], invalidRows: [], ignoredColumns };
  for await (const row of rows) {
    const result = parseStationRow(row);
    if ('reason' in result) stationFile.invalidRows.push(result);
    else stationFile.rows.push(result);
  }
  return stationFile;
}

async function saveChanges(
  transaction: Transaction,
  changes: StationChange[],
  now: Date,
): Promise<void> {
  const stations = changes.map(({ station }) => station);
  await upsertStations(transaction, stations);
  const priceUpdates = changes.map(({ station, previousStation }) => ({
    stationId: station.id,
    prices: station.prices,
    previousPrices: previousStation?.prices,
  }));
  await recordPriceChanges(transaction, priceUpdates, now);
}

export async function importStations(
  transaction: Transaction,
  { rows, invalidRows, ignoredColumns }: StationFile,
  now: Date,
): Promise<ImportReport> {
  await lockStations(transaction);
  const matches = await matchRows(rows, readStoredStations(transaction));

  const counts = { created: 0, updated: 0, unchanged: 0 };
  const rejectedRows = [...invalidRows];
  for await (const batch of iterateBatches(matches)) {
    const changes: StationChange[] = [];
    for (const match of batch) {
      const result = resolveMatch(match, now);
      if ('reason' in result) {
        rejectedRows.push(result);
        continue;
      }
      counts[result.outcome] += 1;
      if (result.needsWrite) changes.push(result);
    }
    await saveChanges(transaction, changes, now);
  }

  return {
    createdCount: counts.created,
    updatedCount: counts.updated,
    unchangedCount: counts.unchanged,
    ignoredColumns,
    rejectedRows: rejectedRows.sort((first, second) => first.rowNumber - second.rowNumber),
  };
}
