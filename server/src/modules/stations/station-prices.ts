import { FUEL_TYPES, type FuelPrices, type FuelType } from '@gadeuk/contracts/fuel';
import type { PriceInput } from '@gadeuk/contracts/operator-stations';
import { addDaysToDate, getSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { DailyPrice } from '@gadeuk/contracts/stations';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import { assertStationExists } from './station-queries';

const HISTORY_DAY_COUNT = 30;
const NOT_SOLD = 0;

interface PriceUpdate {
  stationId: string;
  /** Absent for a new station. */
  previousPrices?: FuelPrices;
  prices: FuelPrices;
}

/** Applies `priceInput` over `storedPrices`, and leaves out the fuel types that are not sold. */
export function mergePrices(storedPrices: FuelPrices, priceInput: PriceInput = {}): FuelPrices {
  const mergedPrices = { ...storedPrices, ...priceInput };
  const prices: FuelPrices = {};
  for (const fuelType of FUEL_TYPES) {
    const price = mergedPrices[fuelType];
    if (price) prices[fuelType] = price;
  }
  return prices;
}

/** Marks every missing fuel type as not sold, so that a merge replaces all stored prices. */
export function completePriceList(priceInput: PriceInput): PriceInput {
  return Object.fromEntries(
    FUEL_TYPES.map((fuelType) => [fuelType, priceInput[fuelType] ?? NOT_SOLD]),
  );
}

/** Adds the prices that differ to the history. The last change of a Seoul date wins. */
export async function recordPriceChanges(
  transaction: Transaction,
  updates: PriceUpdate[],
  now: Date,
): Promise<void> {
  const changes = updates.flatMap(({ stationId, previousPrices, prices }) =>
    FUEL_TYPES.filter((fuelType) => prices[fuelType] !== previousPrices?.[fuelType]).map(
      (fuelType) => ({ stationId, fuelType, price: prices[fuelType] ?? NOT_SOLD }),
    ),
  );
  if (changes.length === 0) return;
  await sql`
    insert into station_price_changes (station_id, fuel_type, price, date)
    select *, ${getSeoulDate(now)}::date
    from json_to_recordset(${JSON.stringify(changes)})
      as changes ("stationId" text, "fuelType" fuel_type, price integer)
    on conflict (station_id, fuel_type, date) do update set price = excluded.price
  `.execute(transaction);
}

/** The closing price of each of the last 30 Seoul dates on which the fuel was sold, oldest first. */
export async function getPriceHistory(
  database: Database,
  { stationId, fuelType, now }: { stationId: string; fuelType: FuelType; now: Date },
): Promise<DailyPrice[]> {
  await assertStationExists(database, stationId);
  const today = getSeoulDate(now);
  const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addDaysToDate(today, -index),
  );
  const { rows } = await sql<DailyPrice>`
    select dates.date, last_change.price
    from unnest(${dates}::date[]) as dates (date)
    cross join lateral (
      select price from station_price_changes
      where station_id = ${stationId} and fuel_type = ${fuelType} and date <= dates.date
      order by date desc limit 1
    ) as last_change
    where last_change.price <> ${NOT_SOLD}
    order by dates.date
  `.execute(database);
  return rows;
}
