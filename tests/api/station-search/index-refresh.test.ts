import { expect, it } from 'vitest';
import { createTestStation, createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function createIndexedStation() {
  const user = await createTestUser(server);
  const station = await createTestStation(server);
  await user.api.get('/stations?fuel=gasoline');
  return { user, station };
}

it('shows a new station at the next read', async () => {
  const { user } = await createIndexedStation();

  await createTestStation(server);

  expect((await user.api.get('/stations?fuel=gasoline')).body.items).toHaveLength(2);
});

it('shows a price that another replica wrote at the next read', async () => {
  const { user, station } = await createIndexedStation();

  await server.database
    .updateTable('stations')
    .set({ prices: { gasoline: 1700 } })
    .execute();

  expect((await user.api.get(`/stations/${station.id}`)).body.prices).toEqual({ gasoline: 1700 });
});

it('drops a station from a fuel filter when it stops selling that fuel', async () => {
  const { user, station } = await createIndexedStation();

  await station.pos.put('/pos/prices', { prices: { gasoline: 0, diesel: 1500 } });

  expect((await user.api.get('/stations?fuel=gasoline')).body.items).toEqual([]);
});

it('shows a moved station at its new distance', async () => {
  const { user, station } = await createIndexedStation();

  await server.operator.patch(`/operator/stations/${station.id}`, { lat: 35, lng: 129 });

  expect((await user.api.get('/stations?lat=35&lng=129')).body.items).toMatchObject([
    { distanceMeters: 0 },
  ]);
});

it('drops a deleted station at the next read', async () => {
  const { user } = await createIndexedStation();
  await server.database.deleteFrom('posKeys').execute();
  await user.api.get('/stations');

  await server.database.deleteFrom('stations').execute();

  expect((await user.api.get('/stations')).body.items).toEqual([]);
});

it('shows a revoked POS key at the next read', async () => {
  const { user, station } = await createIndexedStation();

  await server.database.updateTable('posKeys').set({ revokedAt: server.clock.getTime() }).execute();

  expect((await user.api.get(`/stations/${station.id}`)).body.acceptsOrders).toBe(false);
});

it('shows each of several concurrent writers its own price', async () => {
  const { user } = await createIndexedStation();
  const prices = [1601, 1602, 1603, 1604, 1605, 1606];
  const stations = await Promise.all(prices.map(() => createTestStation(server)));

  const readPrices = await Promise.all(
    stations.map(async (station, index) => {
      await station.pos.put('/pos/prices', { prices: { gasoline: prices[index] } });
      return (await user.api.get(`/stations/${station.id}`)).body.prices.gasoline;
    }),
  );

  expect(readPrices).toEqual(prices);
});

it('shows a new price in a list whose filter was already used', async () => {
  const { user, station } = await createIndexedStation();

  await station.pos.put('/pos/prices', { prices: { gasoline: 1700 } });

  expect((await user.api.get('/stations?fuel=gasoline')).body.items).toMatchObject([
    { prices: { gasoline: 1700 } },
  ]);
});

it('recommends a station at the next read after its first POS key', async () => {
  const { user, station } = await createIndexedStation();
  await server.database.deleteFrom('posKeys').execute();
  await user.api.get('/recommendations');

  await server.operator.post(`/operator/stations/${station.id}/pos-keys`);

  expect((await user.api.get('/recommendations')).body.items).toMatchObject([{ id: station.id }]);
});
