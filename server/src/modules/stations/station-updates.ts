import type {
  OperatorStation,
  StationInput,
  StationUpdate,
} from '@gadeuk/contracts/operator-stations';
import type { Transaction } from '../../database/connection';
import { createValidationError } from '../../http/problem-error';
import { completePriceList, mergePrices, recordPriceChanges } from './station-prices';
import { getOperatorStation } from './station-queries';

/** Takes the lock of every write to a station or POS key, so that later reads cannot be stale. */
export async function lockStations(transaction: Transaction): Promise<void> {
  await transaction
    .selectFrom('catalogRevisions')
    .select('name')
    .where('name', '=', 'stations')
    .forUpdate()
    .execute();
}

async function assertExternalIdIsUnused(
  transaction: Transaction,
  stationId: string,
  externalId: string,
): Promise<void> {
  const otherStation = await transaction
    .selectFrom('stations')
    .select('id')
    .where('externalId', '=', externalId)
    .where('id', '<>', stationId)
    .executeTakeFirst();
  if (otherStation)
    throw createValidationError('externalId', `belongs to station ${otherStation.id}`);
}

/** Changes the given fields and fuel types. Only `prices` refreshes `updatedAt`. */
export async function updateStation(
  transaction: Transaction,
  stationId: string,
  { prices: priceInput, ...columns }: StationUpdate,
  now: Date,
): Promise<OperatorStation> {
  await lockStations(transaction);
  const { prices: previousPrices } = await getOperatorStation(transaction, stationId);
  if (columns.externalId)
    await assertExternalIdIsUnused(transaction, stationId, columns.externalId);

  const updateQuery = transaction.updateTable('stations').where('id', '=', stationId);
  if (Object.keys(columns).length > 0) await updateQuery.set(columns).execute();
  if (priceInput) {
    const prices = mergePrices(previousPrices, priceInput);
    await updateQuery.set({ prices, updatedAt: now }).execute();
    await recordPriceChanges(transaction, [{ stationId, previousPrices, prices }], now);
  }
  return getOperatorStation(transaction, stationId);
}

/** Creates the station or overwrites it. */
export async function saveStation(
  transaction: Transaction,
  stationId: string,
  input: StationInput,
  now: Date,
): Promise<OperatorStation> {
  const { name, brand, lat, lng, address } = input;
  await transaction
    .insertInto('stations')
    .values({ id: stationId, name, brand, lat, lng, address, updatedAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const prices = input.prices && completePriceList(input.prices);
  return updateStation(transaction, stationId, { ...input, prices }, now);
}
