// Orders made through the API, so that the payment and the gateway's ledger agree with them.
import type { FuelOrder } from '@gadeuk/contracts/orders';
import type { Dependencies } from '@gadeuk/server/dependencies';
import type { ApiClient } from './api-client';
import { createTestPaymentMethod, createTestStation, createTestUser } from './fixtures';

type OrderUser = { api: ApiClient };
type OrderStation = { id: string; pos: ApiClient };

function getSuccessfulBody({ status, body }: Awaited<ReturnType<ApiClient['get']>>) {
  if (status >= 300) throw new Error(`Expected 2xx, received ${status} ${JSON.stringify(body)}`);
  return body;
}

/** A full member whose default card has `token`, and a station that accepts orders. */
export async function createUserAndStation(server: Dependencies, token = 'tok_approve') {
  const user = await createTestUser(server);
  const paymentMethod = await createTestPaymentMethod(server, user.id, { token });
  return { user, paymentMethod, station: await createTestStation(server) };
}

/** 50,000 won of gasoline, unless `fields` has `requestedLitres` or `fullTank`. */
export function buildOrderRequest(station: { id: string }, fields: Record<string, unknown> = {}) {
  const isByAmount = !('requestedLitres' in fields || 'fullTank' in fields);
  return {
    stationId: station.id,
    fuelType: 'gasoline',
    ...(isByAmount && { requestedAmount: 50_000 }),
    ...fields,
  };
}

/** A reserved order. The user needs a payment method. */
export async function createTestOrder(
  user: OrderUser,
  station: OrderStation,
  fields = {},
): Promise<FuelOrder> {
  return getSuccessfulBody(await user.api.post('/orders', buildOrderRequest(station, fields)));
}

export async function startTestFueling(station: OrderStation, order: { id: string }) {
  return getSuccessfulBody(await station.pos.post(`/orders/${order.id}/fueling`, { pumpId: '3' }));
}

/** Dispenses 30 litres at 1,650 won for a reserved or fueling order. Returns the POS receipt. */
export async function completeTestOrder(station: OrderStation, order: { id: string }, fields = {}) {
  await startTestFueling(station, order);
  const completion = { litres: 30, unitPrice: 1650, ...fields };
  return getSuccessfulBody(await station.pos.post(`/orders/${order.id}/complete`, completion));
}

export async function getTestOrder(user: OrderUser, order: { id: string }): Promise<FuelOrder> {
  return getSuccessfulBody(await user.api.get(`/orders/${order.id}`));
}
