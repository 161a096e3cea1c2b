import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { calculateDistanceMeters } from '@gadeuk/contracts/coordinates';
import type { ImportReport, RejectedRow } from '@gadeuk/contracts/imports';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import { runTransaction } from '../../database/dry-run';
import { readSpreadsheet } from '../../spreadsheet/read-spreadsheet';
import { iterateBatches } from '../../utils/iterate-batches';
import { appendToGroup } from './append-to-group';
import { SAME_PLACE_DISTANCE_METERS } from './merge-sources';
import { parsePlaceRow, PLACE_FILE_LAYOUT, type PlaceRow } from './parse-place-row';
import { visitInBatches } from './visit-in-batches';

type StoredPlace = PlaceRow & { id: string };

interface PlaceFile {
  validRows: { rowNumber: number; place: PlaceRow }[];
  rejectedRows: RejectedRow[];
  ignoredColumns: string[];
}

async function readPlaceFile(file: Buffer): Promise<PlaceFile> {
  const { ignoredColumns, rows } = await readSpreadsheet(file, PLACE_FILE_LAYOUT);
  const placeFile: PlaceFile = { validRows: [], rejectedRows: [], ignoredColumns };
  for await (const { rowNumber, cells, error } of rows) {
    const result = parsePlaceRow(cells);
    if (error) {
      placeFile.rejectedRows.push({ rowNumber, reason: error });
    } else if (result.success) {
      placeFile.validRows.push({ rowNumber, place: result.data });
    } else {
      const reasons = result.error.issues.map(
        ({ path, message }) => `${path.join('.')}: ${message}`,
      );
      placeFile.rejectedRows.push({ rowNumber, reason: reasons.join('; ') });
    }
  }
  return placeFile;
}

function formatFullName({ region, name }: PlaceRow): string {
  return `${region} ${name}`;
}

function isNearby(first: PlaceRow, second: PlaceRow): boolean {
  return calculateDistanceMeters(first, second) < SAME_PLACE_DISTANCE_METERS;
}

/** Name and region identify a place. Without a region, name and location do. */
async function planImport(
  { validRows, rejectedRows, ignoredColumns }: PlaceFile,
  storedPlaces: StoredPlace[],
): Promise<{ report: ImportReport; changedPlaces: StoredPlace[] }> {
  const report = {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    ignoredColumns,
    rejectedRows: [...rejectedRows],
  };
  const changedPlaces: StoredPlace[] = [];
  const placesByFullName = new Map<string, StoredPlace[]>();
  const firstRowsById = new Map<string, PlaceFile['validRows'][number]>();

  function addPlace(place: StoredPlace): void {
    appendToGroup(placesByFullName, formatFullName(place), place);
  }

  await visitInBatches(storedPlaces, addPlace);
  await visitInBatches(validRows, ({ rowNumber, place }) => {
    const homonyms = placesByFullName.get(formatFullName(place));
    const knownPlace = homonyms?.find((homonym) => place.region !== '' || isNearby(homonym, place));
    const newPlace = { ...place, id: knownPlace?.id ?? randomUUID() };
    const firstRow = firstRowsById.get(newPlace.id);
    if (firstRow) {
      // A list of rail stations repeats an interchange for each of its lines.
      if (isNearby(firstRow.place, place)) report.unchangedCount += 1;
      else
        report.rejectedRows.push({
          rowNumber,
          reason: `Row ${firstRow.rowNumber} has the same name and region at another location`,
        });
      return;
    }
    firstRowsById.set(newPlace.id, { rowNumber, place });
    if (isDeepStrictEqual(knownPlace, newPlace)) {
      report.unchangedCount += 1;
    } else if (knownPlace) {
      report.updatedCount += 1;
      changedPlaces.push(newPlace);
    } else {
      report.createdCount += 1;
      changedPlaces.push(newPlace);
      addPlace(newPlace);
    }
  });
  report.rejectedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return { report, changedPlaces };
}

async function savePlaces(transaction: Transaction, places: StoredPlace[]): Promise<void> {
  for await (const batch of iterateBatches(places)) {
    // One JSON parameter allocates far less than one parameter per value.
    await sql`
      insert into imported_places
      select * from json_populate_recordset(null::imported_places, ${JSON.stringify(batch)})
      on conflict (id) do update set
        kind = excluded.kind, lat = excluded.lat, lng = excluded.lng, aliases = excluded.aliases
    `.execute(transaction);
  }
}

/** Adds and updates the places of `file`. A place that the file omits stays. */
export async function importPlaces(
  database: Database,
  file: Buffer,
  options: { dryRun: boolean },
): Promise<ImportReport> {
  const placeFile = await readPlaceFile(file);
  return runTransaction(database, options, async (transaction) => {
    // Without the lock, concurrent imports would each create a place that both files have.
    await sql`lock table imported_places in share row exclusive mode`.execute(transaction);
    const storedPlaces = await transaction.selectFrom('importedPlaces').selectAll().execute();
    const { report, changedPlaces } = await planImport(placeFile, storedPlaces);
    await savePlaces(transaction, changedPlaces);
    return report;
  });
}
