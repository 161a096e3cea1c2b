import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { calculateDistanceMeters } from '@gadeuk/contracts/coordinates';
import type { ImportReport, RejectedRow } from '@gadeuk/contracts/imports';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import { runTransaction } from '../../database/dry-run';
import { readSpreadsheet, type SpreadsheetRow } from '../../spreadsheet/read-spreadsheet';
import { appendToGroup } from '../../utils/append-to-group';
import { collectBatches } from '../../utils/iterate-batches';
import { SAME_PLACE_DISTANCE_METERS } from './merge-sources';
import { parsePlaceRow, PLACE_FILE_LAYOUT, type PlaceRow } from './parse-place-row';

type StoredPlace = PlaceRow & { id: string };

interface ValidRow {
  rowNumber: number;
  place: PlaceRow;
}

/** What the batches of one import share. */
interface ImportProgress {
  report: ImportReport;
  firstRowNumbersById: Map<string, number>;
}

/** Appends the invalid rows to `rejectedRows`. */
async function* parseValidRows(
  rows: AsyncIterable<SpreadsheetRow<string>>,
  rejectedRows: RejectedRow[],
): AsyncGenerator<ValidRow> {
  for await (const { rowNumber, cells, error } of rows) {
    const result = parsePlaceRow(cells);
    if (error) {
      rejectedRows.push({ rowNumber, reason: error });
    } else if (result.success) {
      yield { rowNumber, place: result.data };
    } else {
      const reasons = result.error.issues.map(
        ({ path, message }) => `${path.join('.')}: ${message}`,
      );
      rejectedRows.push({ rowNumber, reason: reasons.join('; ') });
    }
  }
}

function formatFullName({ region, name }: PlaceRow): string {
  return `${region} ${name}`;
}

function isNearby(first: PlaceRow, second: PlaceRow): boolean {
  return calculateDistanceMeters(first, second) < SAME_PLACE_DISTANCE_METERS;
}

/** Name and region identify a place. Without a region, name and location do. */
function listChangedPlaces(
  rows: ValidRow[],
  storedPlaces: StoredPlace[],
  { report, firstRowNumbersById }: ImportProgress,
): StoredPlace[] {
  const placesByFullName = new Map<string, StoredPlace[]>();
  for (const place of storedPlaces) appendToGroup(placesByFullName, formatFullName(place), place);

  const changedPlaces: StoredPlace[] = [];
  for (const { rowNumber, place } of rows) {
    const homonyms = placesByFullName.get(formatFullName(place));
    const knownPlace = homonyms?.find((homonym) => place.region !== '' || isNearby(homonym, place));
    const firstRowNumber = knownPlace && firstRowNumbersById.get(knownPlace.id);
    if (firstRowNumber) {
      const reason = `Row ${firstRowNumber} has the same name and region at another location`;
      // A list of rail stations repeats an interchange for each of its lines.
      if (isNearby(knownPlace, place)) report.unchangedCount += 1;
      else report.rejectedRows.push({ rowNumber, reason });
      continue;
    }

    const newPlace = { id: knownPlace?.id ?? randomUUID(), ...place };
    firstRowNumbersById.set(newPlace.id, rowNumber);
    if (isDeepStrictEqual(knownPlace, newPlace)) {
      report.unchangedCount += 1;
    } else if (knownPlace) {
      report.updatedCount += 1;
      changedPlaces.push(Object.assign(knownPlace, newPlace));
    } else {
      report.createdCount += 1;
      changedPlaces.push(newPlace);
      appendToGroup(placesByFullName, formatFullName(place), newPlace);
    }
  }
  return changedPlaces;
}

async function importBatch(
  transaction: Transaction,
  rows: ValidRow[],
  progress: ImportProgress,
): Promise<void> {
  const storedPlaces = await transaction
    .selectFrom('importedPlaces')
    .selectAll()
    .where(sql<boolean>`name = any(${rows.map(({ place }) => place.name)})`)
    .execute();
  const changedPlaces = listChangedPlaces(rows, storedPlaces, progress);
  if (changedPlaces.length === 0) return;
  // One JSON parameter allocates far less than one parameter per value.
  await sql`
    insert into imported_places
    select * from json_populate_recordset(null::imported_places, ${JSON.stringify(changedPlaces)})
    on conflict (id) do update set
      kind = excluded.kind, lat = excluded.lat, lng = excluded.lng, aliases = excluded.aliases
  `.execute(transaction);
}

/** Adds and updates the places of `file`. A place that the file omits stays. */
export async function importPlaces(
  database: Database,
  file: Buffer,
  options: { dryRun: boolean },
): Promise<ImportReport> {
  const { ignoredColumns, rows } = await readSpreadsheet(file, PLACE_FILE_LAYOUT);
  const report: ImportReport = {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    ignoredColumns,
    rejectedRows: [],
  };
  await runTransaction(database, options, async (transaction) => {
    // Without the lock, concurrent imports would each create a place that both files have.
    await sql`lock table imported_places in share row exclusive mode`.execute(transaction);
    const progress: ImportProgress = { report, firstRowNumbersById: new Map() };
    for await (const batch of collectBatches(parseValidRows(rows, report.rejectedRows))) {
      await importBatch(transaction, batch, progress);
    }
  });
  report.rejectedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return report;
}
