import { expect, it } from 'vitest';
import { createTestStation, createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function getPlacesRevision() {
  return server.database
    .selectFrom('catalogRevisions')
    .select('revision')
    .where('name', '=', 'places')
    .executeTakeFirstOrThrow();
}

it('returns the name, region, kind and point of a place', async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/places?q=강남역');

  expect(response.body.items[0]).toEqual({
    name: '강남역',
    region: '서울 강남구',
    kind: 'railStation',
    lat: 37.4981,
    lng: 127.028,
  });
});

it('returns at most 10 places', async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/places?q=ㅅ');

  expect(response.body.items).toHaveLength(10);
});

it.each([
  ['missing', '/places'],
  ['blank', '/places?q=%20'],
  ['longer than 100 characters', `/places?q=${'가'.repeat(101)}`],
])('returns 400 when q is %s', async (_description, path) => {
  const user = await createTestUser(server);

  const response = await user.api.get(path);

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'q' }] });
});

it('returns 401 without a session', async () => {
  const response = await server.anonymous.get('/places?q=강남역');

  expect(response.status).toBe(401);
});

it('finds a station that was created after the previous search', async () => {
  const user = await createTestUser(server);
  await user.api.get('/places?q=솔뫼주유소');
  const station = await createTestStation(server, { name: '솔뫼주유소' });

  const response = await user.api.get('/places?q=솔뫼주유소');

  expect(response.body.items).toMatchObject([{ kind: 'station', stationId: station.id }]);
});

it('finds a renamed station by its new name', async () => {
  const user = await createTestUser(server);
  const station = await createTestStation(server);
  await user.api.get('/places?q=솔뫼주유소');
  await server.operator.patch(`/operator/stations/${station.id}`, { name: '솔뫼주유소' });

  const response = await user.api.get('/places?q=솔뫼주유소');

  expect(response.body.items).toMatchObject([{ stationId: station.id }]);
});

it('keeps the index revision when a station is saved with only new prices', async () => {
  const { id, name, brand, lat, lng, address } = await createTestStation(server);
  const expectedRevision = await getPlacesRevision();

  const response = await server.operator.put(`/operator/stations/${id}`, {
    name,
    brand,
    lat,
    lng,
    address,
    prices: { gasoline: 1700 },
  });

  expect(response.status).toBe(200);
  expect(await getPlacesRevision()).toEqual(expectedRevision);
});

it('keeps the index revision when a POS key is issued', async () => {
  const station = await createTestStation(server);
  const expectedRevision = await getPlacesRevision();

  const response = await server.operator.post(`/operator/stations/${station.id}/pos-keys`);

  expect(response.status).toBe(201);
  expect(await getPlacesRevision()).toEqual(expectedRevision);
});
