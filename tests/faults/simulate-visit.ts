import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { FuelOrder } from '@gadeuk/contracts/orders';
import { sendConcurrently } from '../support/concurrent-requests';
import { buildOrderRequest } from '../support/order-fixtures';
import type { Population } from './create-population';
import type { SimulationClient } from './simulation-client';

interface Visit {
  user: Population['users'][number];
  station: Population['stations'][number];
}

async function generateOrderRequest(client: SimulationClient, { user, station }: Visit) {
  const { random } = client;
  const request = buildOrderRequest(
    station,
    random.pickItem([
      { requestedAmount: random.generateInteger(5, 120) * 1_000 },
      { requestedLitres: random.generateInteger(5_000, 70_000) / 1_000 },
      { fullTank: true },
    ]),
  );
  if (random.generateBoolean(0.03)) return { ...request, paymentMethodId: user.declinedCardId };
  if (random.generateBoolean(0.5)) return request;

  const { body: quote } = await client.post(user.token, '/orders/quote', request);
  const pointsToRedeem = Math.min(quote.maxApplicablePoints, random.pickItem([0, 3_000, 20_000]));
  return { ...request, pointsToRedeem, expectedCharge: quote.estimatedCharge - pointsToRedeem };
}

async function sendOrder(client: SimulationClient, { user }: Visit, request: object, key: string) {
  const { status, body } = await client.post(user.token, '/orders', request, {
    'idempotency-key': key,
  });
  if (![201, 402, 504].includes(status)) return undefined;

  const order: FuelOrder | undefined = status === 201 ? body : undefined;
  const orderId = order?.id ?? null;
  if (client.orderIdsByKey.has(key) && client.orderIdsByKey.get(key) !== orderId) {
    client.violations.push(`Key ${key} was answered with two outcomes`);
  }
  client.orderIdsByKey.set(key, orderId);
  return order;
}

/** Sends the order once, twice with one key (a double tap) or with two keys (two phones). */
async function placeOrders(client: SimulationClient, visit: Visit) {
  const request = await generateOrderRequest(client, visit);
  const key = randomUUID();
  const keys = client.random.generateBoolean(0.25)
    ? [key, client.random.pickItem([key, randomUUID()])]
    : [key];
  const results = await Promise.all(
    keys.map((eachKey) => sendOrder(client, visit, request, eachKey)),
  );
  const orders = results.filter((order) => order !== undefined);
  return [...new Map(orders.map((order) => [order.id, order])).values()];
}

/** A pump competes with another pump, a cancellation or the expiry. Returns whether one started. */
async function competeForOrder(
  client: SimulationClient,
  { user, station }: Visit,
  { id }: FuelOrder,
) {
  const startPump = (pumpId: string) =>
    client.post(station.posKey, `/orders/${id}/fueling`, { pumpId });
  const { random } = client;
  const [responses] = await Promise.all([
    Promise.all([
      startPump('1'),
      random.generateBoolean(0.1) ? startPump('2') : undefined,
      random.generateBoolean(0.1) ? client.post(user.token, `/orders/${id}/cancel`) : undefined,
    ]),
    random.generateBoolean(0.01) && client.advanceClocks(30 * 60),
  ]);

  const successes = responses.filter((response) => response?.status === 200);
  if (successes.length > 1) client.violations.push(`Order ${id} left the status reserved twice`);
  return successes.some((response) => response?.body.status === 'fueling');
}

async function dispenseFuel(client: SimulationClient, { station }: Visit, order: FuelOrder) {
  const { random } = client;
  // Gives the user's next order time to overlap with this one.
  await setTimeout(random.generateInteger(0, 40));
  const unitPrice = station.prices.gasoline! + random.pickItem([0, 0, 0, -13, 250]);
  const dispensedShare = random.pickItem([1, 1, 1, 1, 1, 0, 1.2, random.generateFraction()]);
  const litres = Math.floor((order.requestedAmount * dispensedShare * 1_000) / unitPrice) / 1_000;

  const responses = await sendConcurrently(random.generateBoolean(0.15) ? 2 : 1, () =>
    client.post(station.posKey, `/orders/${order.id}/complete`, { litres, unitPrice }),
  );
  for (const { status, body } of responses) {
    if (status === 200) client.receipts.push({ orderId: order.id, charged: body.charged });
    else client.violations.push(`The completion of order ${order.id} was answered with ${status}`);
  }
}

/** One random visit to a station. Returns the number of orders that it created. */
export async function simulateVisit(client: SimulationClient, visit: Visit) {
  const orders = await placeOrders(client, visit);
  for (const order of orders) {
    if (client.random.generateBoolean(0.1)) {
      await client.post(visit.user.token, `/orders/${order.id}/cancel`);
    } else if (await competeForOrder(client, visit, order)) {
      await dispenseFuel(client, visit, order);
    }
  }
  return orders.length;
}
