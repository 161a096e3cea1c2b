import { expect, it } from 'vitest';
import { getSortedStatuses } from '../../support/concurrent-requests';
import { createTestStation } from '../../support/fixtures';
import { createTestOrder, createUserAndStation, getTestOrder } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it.each([undefined, { pumpId: null, fuelType: null }])(
  'starts fueling with the body %j',
  async (body) => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);

    const response = await station.pos.post(`/orders/${order.id}/fueling`, body);

    expect(response).toMatchObject({ status: 200, body: { status: 'fueling' } });
  },
);

it.each([
  [{ pumpId: '3' }, { pumpId: '3' }, 200],
  [{ pumpId: '3' }, { pumpId: '4' }, 409],
  [{ pumpId: '3' }, {}, 409],
  [{}, {}, 409],
  [{ pumpId: null }, { pumpId: null }, 409],
])('after %o, a second request %o gets status %i', async (firstBody, secondBody, status) => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await station.pos.post(`/orders/${order.id}/fueling`, firstBody);

  const response = await station.pos.post(`/orders/${order.id}/fueling`, secondBody);

  expect(response.status).toBe(status);
});

it('starts one of four pumps that send one order concurrently', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);

  const responses = await Promise.all(
    ['1', '2', '3', '4'].map((pumpId) =>
      station.pos.post(`/orders/${order.id}/fueling`, { pumpId }),
    ),
  );

  expect(getSortedStatuses(responses)).toEqual([200, 409, 409, 409]);
});

it('returns 422 for another fuel type and leaves the order reserved', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);

  const response = await station.pos.post(`/orders/${order.id}/fueling`, { fuelType: 'diesel' });

  expect(response.body).toMatchObject({ status: 422, code: 'fuel_type_mismatch' });
  expect((await getTestOrder(user, order)).status).toBe('reserved');
});

it('returns 404 for the order of another station', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  const otherStation = await createTestStation(server);

  const response = await otherStation.pos.post(`/orders/${order.id}/fueling`);

  expect(response.status).toBe(404);
});
