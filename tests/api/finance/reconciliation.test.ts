import { refuseRequest } from '@gadeuk/dev-server/fakes/fake-payment-gateway-faults';
import { expect, it } from 'vitest';
import {
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
  startTestFueling,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const TWO_HOURS_SECONDS = 2 * 60 * 60;

async function createReservedOrder() {
  const { user, station } = await createUserAndStation(server);
  return { user, station, order: await createTestOrder(user, station) };
}

async function listExceptions(query = '') {
  return (await server.operator.get(`/operator/reconciliation${query}`)).body.items;
}

it('lists nothing for a captured order', async () => {
  const { station, order } = await createReservedOrder();
  await completeTestOrder(station, order);
  await server.runJobs();
  server.clock.advanceSeconds(TWO_HOURS_SECONDS);

  expect(await listExceptions()).toEqual([]);
});

it('lists an order once it has been fueling for 2 hours', async () => {
  const { station, order } = await createReservedOrder();
  await startTestFueling(station, order);
  server.clock.advanceSeconds(TWO_HOURS_SECONDS - 1);
  expect(await listExceptions()).toEqual([]);

  server.clock.advanceSeconds(1);

  expect(await listExceptions()).toMatchObject([
    { type: 'fuelingOverdue', orderId: order.id, stationId: station.id, amount: 50_000 },
  ]);
});

it('lists a failed capture', async () => {
  const { station, order } = await createReservedOrder();
  await completeTestOrder(station, order);
  server.paymentGateway.faults.failNextCall('capturePayment', refuseRequest);
  await server.runJobs();

  expect(await listExceptions()).toMatchObject([{ type: 'captureFailed', amount: 48_600 }]);
});

it('lists a capture that is unconfirmed after 2 hours', async () => {
  const { station, order } = await createReservedOrder();
  await completeTestOrder(station, order);
  server.clock.advanceSeconds(TWO_HOURS_SECONDS);

  expect(await listExceptions()).toMatchObject([{ type: 'captureOverdue', amount: 48_600 }]);
});

it('lists a void that is unconfirmed after 2 hours', async () => {
  const { user, order } = await createReservedOrder();
  await user.api.post(`/orders/${order.id}/cancel`);
  server.clock.advanceSeconds(TWO_HOURS_SECONDS);

  expect(await listExceptions()).toMatchObject([{ type: 'voidOverdue', amount: 50_000 }]);
});

it('lists a refund that is unconfirmed after 2 hours', async () => {
  const { station, order } = await createReservedOrder();
  await completeTestOrder(station, order);
  await server.runJobs();
  await server.operator.post(`/operator/orders/${order.id}/refund`, { reason: '혼유' });
  server.clock.advanceSeconds(TWO_HOURS_SECONDS);

  expect(await listExceptions()).toMatchObject([{ type: 'refundOverdue', amount: 48_600 }]);
});

it('lists a shortfall', async () => {
  const { station, order } = await createReservedOrder();
  await completeTestOrder(station, order, { litres: 40 });

  expect(await listExceptions()).toMatchObject([{ type: 'shortfall', amount: 14_800 }]);
});

it('lists a shortfall older than 7 days only with from', async () => {
  const { station, order } = await createReservedOrder();
  await completeTestOrder(station, order, { litres: 40 });
  await server.runJobs();
  server.clock.setTime('2027-01-16T00:00:00+09:00');

  expect(await listExceptions()).toEqual([]);
  expect(await listExceptions('?from=2027-01-08')).toMatchObject([{ type: 'shortfall' }]);
});

it.each([
  [1815, []],
  [1816, [{ type: 'priceDeviation', amount: 166 }]],
  [1484, [{ type: 'priceDeviation', amount: -166 }]],
])('for a quote of 1,650 won and a posted price of %i lists %j', async (unitPrice, expected) => {
  const { station, order } = await createReservedOrder();
  await completeTestOrder(station, order, { litres: 10, unitPrice });

  expect(await listExceptions()).toMatchObject(expected);
});
