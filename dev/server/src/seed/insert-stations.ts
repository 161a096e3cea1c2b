import { FUEL_TYPES } from '@gadeuk/contracts/fuel';
import type { StationPriceChanges } from '@gadeuk/server/database/tables.generated';
import { generateToken, hashToken } from '@gadeuk/server/utils/secrets';
import { subMinutes } from 'date-fns';
import type { Insertable } from 'kysely';
import { generateStations } from './generate-stations';
import { getRelativeDate, type SeedContext } from './seed-context';
import type { SeedStation } from './seed-station';

/** Keeps each statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 250;

function buildPriceChangeRows(
  context: SeedContext,
  station: SeedStation,
): Insertable<StationPriceChanges>[] {
  return FUEL_TYPES.flatMap((fuelType) => {
    const price = station.prices[fuelType];
    if (!price) return [];
    return station.priceChanges.map(({ daysAgo, priceOffset }) => ({
      stationId: station.id,
      fuelType,
      date: getRelativeDate(context, -daysAgo),
      price: price + priceOffset,
    }));
  });
}

async function insertStationBatch(context: SeedContext, stations: SeedStation[]): Promise<void> {
  const { transaction, now } = context;
  const stationRows = stations.map(({ priceChanges, priceAgeMinutes, hasPosKey, ...columns }) => ({
    ...columns,
    updatedAt: subMinutes(now, priceAgeMinutes),
  }));
  // The keys only make the stations accept orders. The pump simulator issues its own.
  const posKeyRows = stations
    .filter((station) => station.hasPosKey)
    .map(({ id }) => ({ stationId: id, keyHash: hashToken(generateToken()), createdAt: now }));
  const priceChangeRows = stations.flatMap((station) => buildPriceChangeRows(context, station));

  await transaction.insertInto('stations').values(stationRows).execute();
  await transaction.insertInto('posKeys').values(posKeyRows).execute();
  await transaction.insertInto('stationPriceChanges').values(priceChangeRows).execute();
}

export async function insertStations(context: SeedContext): Promise<void> {
  const stations = generateStations();
  for (let offset = 0; offset < stations.length; offset += BATCH_SIZE) {
    await insertStationBatch(context, stations.slice(offset, offset + BATCH_SIZE));
  }
}
