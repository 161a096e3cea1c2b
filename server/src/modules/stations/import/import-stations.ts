import type { ImportReport, RejectedRow } from '@gadeuk/contracts/imports';
import { analyzeTable } from '../../../database/analyze-table';
import type { Transaction } from '../../../database/connection';
import { ProblemError } from '../../../http/problem-error';
import { readSpreadsheet, type Spreadsheet } from '../../../spreadsheet/read-spreadsheet';
import { recordPriceChanges } from '../station-prices';
import { lockStations } from '../station-updates';
import { matchRows } from './match-rows';
import { type ImportRow, parseStationRow } from './parse-station-row';
import { resolveMatch, type StationChange } from './resolve-match';
import { STATION_LAYOUT, type StationField } from './station-layout';
import { upsertStations } from './stored-stations';

type StationFile = Spreadsheet<StationField>;

/** Checks the header. The rows are parsed as they are imported. */
export async function openStationFile(file: Buffer): Promise<StationFile> {
  const stationFile = await readSpreadsheet(file, STATION_LAYOUT);
  const { usedColumns, ignoredColumns } = stationFile;
  if (usedColumns.length === 1) {
    const foundColumns = [...usedColumns, ...ignoredColumns].join(', ');
    throw new ProblemError(
      'import_file_invalid',
      `No column has station data. Found: ${foundColumns}. Required: name, address, lat and lng to create stations, or a column such as gasoline to update them`,
    );
  }
  return stationFile;
}

/** Appends the invalid rows to `rejectedRows`. */
async function* parseValidRows(
  { rows }: StationFile,
  rejectedRows: RejectedRow[],
): AsyncGenerator<ImportRow> {
  for await (const row of rows) {
    const result = parseStationRow(row);
    if ('reason' in result) rejectedRows.push(result);
    else yield result;
  }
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
  stationFile: StationFile,
  now: Date,
): Promise<ImportReport> {
  await lockStations(transaction);
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const rejectedRows: RejectedRow[] = [];
  for await (const batch of matchRows(transaction, parseValidRows(stationFile, rejectedRows))) {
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
  await analyzeTable(transaction, 'stations');
  await analyzeTable(transaction, 'stationPriceChanges');

  return {
    createdCount: counts.created,
    updatedCount: counts.updated,
    unchangedCount: counts.unchanged,
    ignoredColumns: stationFile.ignoredColumns,
    rejectedRows: rejectedRows.sort((first, second) => first.rowNumber - second.rowNumber),
  };
}
