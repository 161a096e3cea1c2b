import type { PosLookupRequest, PumpPreset } from '@gadeuk/contracts/pos';
import { differenceInSeconds, subMinutes } from 'date-fns';
import { sql } from 'kysely';
import { acquireAdvisoryLock } from '../../database/advisory-lock';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../http/problem-error';
import { buildCurrentStatusExpression } from './order-status';
import { serializePumpPreset } from './serialize-order';

const MAX_MISSES_PER_MINUTE = 10;

interface Pump {
  stationId: string;
  pumpId: string;
}

/** The lock lasts until the transaction ends, so concurrent lookups are counted one by one. */
async function assertBelowMissLimit(
  transaction: Transaction,
  { stationId, pumpId }: Pump,
  now: Date,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `pos-lookup:${stationId}`);
  const windowStart = subMinutes(now, 1);
  const misses = await transaction
    .selectFrom('posLookupMisses')
    .select('createdAt')
    .where('stationId', '=', stationId)
    .where('pumpId', '=', pumpId)
    .where('createdAt', '>', windowStart)
    .orderBy('createdAt')
    .execute();
  if (misses.length < MAX_MISSES_PER_MINUTE) return;

  throw new ProblemError('rate_limited', `${misses.length} lookups missed in the last minute`, {
    retryAfterSeconds: differenceInSeconds(misses[0]!.createdAt, windowStart, {
      roundingMethod: 'ceil',
    }),
  });
}

async function recordMiss(transaction: Transaction, pump: Pump, now: Date): Promise<void> {
  await transaction
    .with('expiredMisses', (query) =>
      query
        .deleteFrom('posLookupMisses')
        .where('stationId', '=', pump.stationId)
        .where('createdAt', '<=', subMinutes(now, 1)),
    )
    .insertInto('posLookupMisses')
    .values({ ...pump, createdAt: now })
    .execute();
}

export async function lookUpReservation(
  { database, clock }: Dependencies,
  stationId: string,
  { reservationCode, pumpId = '' }: PosLookupRequest,
): Promise<PumpPreset> {
  const now = clock.getTime();
  const order = await database.transaction().execute(async (transaction) => {
    await assertBelowMissLimit(transaction, { stationId, pumpId }, now);
    const row = await transaction
      .selectFrom('orders')
      .selectAll()
      .where('stationId', '=', stationId)
      .where('reservationCode', '=', reservationCode)
      // A literal, so that the prepared statement's plan can use the partial index of active codes.
      .where('status', '=', sql.lit('reserved' as const))
      .where(buildCurrentStatusExpression(now), '!=', 'expired')
      .executeTakeFirst();
    if (!row) await recordMiss(transaction, { stationId, pumpId }, now);
    return row;
  });
  if (!order) {
    throw new ProblemError(
      'not_found',
      'No reserved order of this station has this reservationCode',
    );
  }
  return serializePumpPreset(order);
}
