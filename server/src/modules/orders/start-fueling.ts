import type { FuelingRequest, PumpPreset } from '@gadeuk/contracts/pos';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../http/problem-error';
import { getOrder } from './get-order';
import { buildOrderTransition, createOrderStatusError } from './order-status';
import { serializePumpPreset } from './serialize-order';

/** One conditional update, so that of two pumps with one code exactly one starts. */
export async function startFueling(
  { database, clock }: Dependencies,
  { id, stationId }: { id: string; stationId: string },
  { pumpId, fuelType }: FuelingRequest,
): Promise<PumpPreset> {
  const now = clock.getTime();
  let update = buildOrderTransition(database, 'startFueling', now, {
    pumpId,
    fuelingStartedAt: now,
  })
    .where('id', '=', id)
    .where('stationId', '=', stationId);
  if (fuelType) update = update.where('fuelType', '=', fuelType);
  const startedOrder = await update.returningAll().executeTakeFirst();
  if (startedOrder) return serializePumpPreset(startedOrder);

  const order = await getOrder(database, { id, stationId }, now);
  if (fuelType && fuelType !== order.fuelType) {
    const detail = `fuelType must be ${order.fuelType}, received ${fuelType}`;
    throw new ProblemError('fuel_type_mismatch', detail);
  }
  // Without a pumpId, a repeated request cannot be told from a second pump.
  const isRepeated = order.status === 'fueling' && order.pumpId === pumpId;
  if (!isRepeated) throw createOrderStatusError('reserved', order.currentStatus);
  return serializePumpPreset(order);
}
