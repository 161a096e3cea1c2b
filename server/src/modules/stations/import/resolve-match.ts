import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { RejectedRow } from '@gadeuk/contracts/imports';
import { mergePrices } from '../station-prices';
import type { RowMatch } from './match-rows';
import type { ImportRow } from './parse-station-row';
import type { StoredStation } from './stored-stations';

const NEW_STATION_FIELDS = ['name', 'address', 'lat', 'lng'] as const;

export interface StationChange {
  outcome: 'created' | 'updated' | 'unchanged';
  station: StoredStation;
  previousStation?: StoredStation;
  /** Also true for an unchanged price row, which refreshes `updatedAt`. */
  needsWrite: boolean;
}

function buildCreation(
  { rowNumber, ids, update }: ImportRow,
  now: Date,
): StationChange | RejectedRow {
  const { name, address, lat, lng, prices, ...optionalColumns } = update;
  if (!name || !address || !lat || !lng) {
    const missingFields = NEW_STATION_FIELDS.filter((field) => !update[field]).join(', ');
    return {
      rowNumber,
      reason: `No station matches, and a new one needs a name, an address and coordinates. Missing: ${missingFields}`,
    };
  }
  const station: StoredStation = {
    id: ids.at(-1) ?? randomUUID(),
    externalId: ids[0] ?? null,
    name,
    address,
    lat,
    lng,
    prices: mergePrices({}, prices),
    brand: 'other',
    isSelf: false,
    hasCarWash: false,
    memberDiscountPerLitre: 0,
    businessNumber: null,
    isSuspended: false,
    updatedAt: now,
    ...optionalColumns,
  };
  return { outcome: 'created', station, needsWrite: true };
}

function buildUpdate(
  { ids, update }: ImportRow,
  previousStation: StoredStation,
  now: Date,
): StationChange {
  const station: StoredStation = {
    ...previousStation,
    ...update,
    // The next import matches by this ID, whatever happens to the address.
    externalId: previousStation.externalId ?? ids.find((id) => id !== previousStation.id) ?? null,
    prices: mergePrices(previousStation.prices, update.prices),
  };
  const isChanged = !isDeepStrictEqual(station, previousStation);
  if (update.prices) station.updatedAt = now;
  return {
    outcome: isChanged ? 'updated' : 'unchanged',
    station,
    previousStation,
    needsWrite: isChanged || update.prices !== undefined,
  };
}

export function resolveMatch(
  { row, station, rejectionReason }: RowMatch,
  now: Date,
): StationChange | RejectedRow {
  if (rejectionReason) return { rowNumber: row.rowNumber, reason: rejectionReason };
  return station ? buildUpdate(row, station, now) : buildCreation(row, now);
}
