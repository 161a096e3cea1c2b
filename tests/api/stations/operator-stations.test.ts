import { expect, it } from 'vitest';
import { createTestStation } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const PATH = '/operator/stations/yeoksam';
const STATION_INPUT = {
  name: '역삼주유소',
  brand: 'sk',
  lat: 37.5,
  lng: 127.03,
  address: '서울 강남구 테헤란로 212',
  isSelf: true,
  hasCarWash: false,
  prices: { gasoline: 1650, diesel: 1540 },
  memberDiscountPerLitre: 30,
};

it('creates a station that accepts no orders until it has a POS key', async () => {
  await server.operator.put(PATH, STATION_INPUT);

  const response = await server.operator.get(PATH);

  expect(response.body).toMatchObject({ ...STATION_INPUT, id: 'yeoksam', acceptsOrders: false });
});

it("accepts a brand's usual spelling", async () => {
  const response = await server.operator.put(PATH, { ...STATION_INPUT, brand: 'HD현대오일뱅크' });

  expect(response.body.brand).toBe('hyundai');
});

it('treats a missing or zero price in a PUT as not sold', async () => {
  await server.operator.put(PATH, STATION_INPUT);

  const response = await server.operator.put(PATH, {
    ...STATION_INPUT,
    prices: { gasoline: 1700, lpg: 0 },
  });

  expect(response.body.prices).toEqual({ gasoline: 1700 });
});

it('keeps a suspension when a PUT omits isSuspended', async () => {
  await server.operator.put(PATH, { ...STATION_INPUT, isSuspended: true });

  const response = await server.operator.put(PATH, STATION_INPUT);

  expect(response.body.isSuspended).toBe(true);
});

it.each([
  ['brand', { brand: 'Shell' }],
  ['lat', { lat: 127.03 }],
  ['name', { name: ' ' }],
  ['prices.gasoline', { prices: { gasoline: 16_500 } }],
  ['memberDiscountPerLitre', { memberDiscountPerLitre: -1 }],
])('returns 400 for an invalid %s', async (field, fields) => {
  const response = await server.operator.put(PATH, { ...STATION_INPUT, ...fields });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
});

it("returns 400 for another station's externalId", async () => {
  await createTestStation(server, { externalId: 'A1' });

  const response = await server.operator.put(PATH, { ...STATION_INPUT, externalId: 'A1' });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'externalId' }] });
});

it('changes only the fuel types in a PATCH', async () => {
  await server.operator.put(PATH, STATION_INPUT);

  const response = await server.operator.patch(PATH, { prices: { diesel: 0, lpg: 990 } });

  expect(response.body.prices).toEqual({ gasoline: 1650, lpg: 990 });
});

it('keeps updatedAt when a PATCH has no prices', async () => {
  await server.operator.put(PATH, STATION_INPUT);
  server.clock.advanceSeconds(60);

  const response = await server.operator.patch(PATH, { memberDiscountPerLitre: 50 });

  expect(response.body).toMatchObject({
    memberDiscountPerLitre: 50,
    updatedAt: '2027-01-08T00:00:00.000Z',
  });
});

it('returns 400 for a misspelled PATCH field', async () => {
  await server.operator.put(PATH, STATION_INPUT);

  const response = await server.operator.patch(PATH, { suspended: true });

  expect(response.body).toMatchObject({
    status: 400,
    detail: expect.stringContaining('suspended'),
  });
});

it('returns 404 for a PATCH of an unknown station', async () => {
  const response = await server.operator.patch(PATH, { isSuspended: true });

  expect(response.status).toBe(404);
});

it.each(['put', 'patch'] as const)('reports a dry run of %s and stores nothing', async (method) => {
  await server.operator.put(PATH, STATION_INPUT);

  const response = await server.operator[method](`${PATH}?dryRun=true`, {
    ...STATION_INPUT,
    name: '새이름',
  });

  expect(response.body.name).toBe('새이름');
  expect((await server.operator.get(PATH)).body.name).toBe('역삼주유소');
});

it.each([
  ['sk역삼', 1],
  ['선릉', 0],
  ['%', 0],
  ['', 1],
])('finds "SK 역삼 주유소" by the query %j %i times', async (query, expectedCount) => {
  await createTestStation(server, { name: 'SK 역삼 주유소' });

  const response = await server.operator.get(`/operator/stations?q=${encodeURIComponent(query)}`);

  expect(response.body.items).toHaveLength(expectedCount);
});

it('continues a list of more than 100 stations at nextCursor', async () => {
  const stations = Array.from({ length: 101 }, (_, index) => ({
    ...STATION_INPUT,
    id: `station-${100 + index}`,
    brand: 'sk' as const,
    updatedAt: server.clock.getTime(),
  }));
  await server.database.insertInto('stations').values(stations).execute();
  const { nextCursor } = (await server.operator.get('/operator/stations')).body;

  const response = await server.operator.get(`/operator/stations?cursor=${nextCursor}`);

  expect(response.body).toEqual({ items: [expect.objectContaining({ id: 'station-200' })] });
});
