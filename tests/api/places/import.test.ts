import { expect, it } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const HEADER = 'name,region,lat,lng';
const ARBORETUM_ROW = '솔뫼수목원,경기도 이천시,37.23,127.35';

function importLines(lines: string[], query = '') {
  return server.operator.post(`/operator/places/import${query}`, Buffer.from(lines.join('\r\n')));
}

async function searchPlaces(query: string) {
  const user = await createTestUser(server);
  return (await user.api.get(`/places?q=${query}`)).body.items;
}

it('reports the counts and the ignored columns', async () => {
  const response = await importLines([`${HEADER},전화`, `${ARBORETUM_ROW},031-000-0000`]);

  expect(response.body).toEqual({
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    ignoredColumns: ['전화'],
    rejectedRows: [],
  });
});

it('finds a place that was imported after the previous search', async () => {
  await searchPlaces('솔뫼수목원');

  await importLines([HEADER, ARBORETUM_ROW]);

  expect(await searchPlaces('솔뫼수목원')).toEqual([
    { name: '솔뫼수목원', region: '경기 이천시', kind: 'landmark', lat: 37.23, lng: 127.35 },
  ]);
});

it('splits the region from a full 법정동 name', async () => {
  await importLines([
    '\ufeffdnname,dnlatitude,dnlongitude',
    '경기도 이천시 마장면 솔뫼리,37.23,127.35',
  ]);

  expect(await searchPlaces('솔뫼리')).toMatchObject([
    { name: '솔뫼리', region: '경기 이천시 마장면', kind: 'neighborhood' },
  ]);
});

it('creates one rail station from the rows of its lines', async () => {
  const response = await importLines([
    '역사명,호선,위도,경도',
    '솔뫼,2호선,37.501,127.041',
    '솔뫼,9호선,37.502,127.042',
  ]);

  expect(response.body).toMatchObject({ createdCount: 1, unchangedCount: 1 });
});

it('creates two rail stations from distant rows with one name', async () => {
  const response = await importLines(['역사명,위도,경도', '솔뫼,37.5,127.04', '솔뫼,35.16,129.06']);

  expect(response.body.createdCount).toBe(2);
});

it('finds a rail station by its name in parentheses', async () => {
  await importLines(['역사명,위도,경도', '솔뫼(새터),37.5,127.04']);

  expect(await searchPlaces('새터역')).toMatchObject([{ name: '솔뫼역', kind: 'railStation' }]);
});

it('reports the rows of a repeated import as unchanged', async () => {
  await importLines([HEADER, ARBORETUM_ROW]);

  const response = await importLines([HEADER, ARBORETUM_ROW]);

  expect(response.body).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
});

it('updates the point of a place with the same name and region', async () => {
  await importLines([HEADER, ARBORETUM_ROW]);

  await importLines([HEADER, '솔뫼수목원,경기 이천시,37.3,127.4']);

  expect(await searchPlaces('솔뫼수목원')).toMatchObject([{ lat: 37.3, lng: 127.4 }]);
});

it('creates a place once when two imports run concurrently', async () => {
  const lines = [HEADER, ARBORETUM_ROW];

  const responses = await Promise.all([importLines(lines), importLines(lines)]);

  expect(responses.map((response) => response.body.createdCount).sort()).toEqual([0, 1]);
});

it('saves nothing in a dry run', async () => {
  const response = await importLines([HEADER, ARBORETUM_ROW], '?dryRun=true');

  expect(response.body.createdCount).toBe(1);
  expect(await searchPlaces('솔뫼수목원')).toEqual([]);
});

it.each([
  ['an empty name', ',경기 이천시,37.2,127.3', 'name: '],
  ['an empty longitude', '새터공원,경기 이천시,37.2,', 'lng: '],
  ['swapped coordinates', '새터공원,경기 이천시,127.3,37.2', 'lat: '],
  [
    'a second location of one place',
    '솔뫼수목원,경기 이천시,37.3,127.5',
    'Row 2 has the same name',
  ],
])('rejects only the row with %s', async (_description, row, expectedReason) => {
  const response = await importLines([HEADER, ARBORETUM_ROW, row]);

  expect(response.body).toMatchObject({
    createdCount: 1,
    rejectedRows: [{ rowNumber: 3, reason: expect.stringContaining(expectedReason) }],
  });
});

it('returns 422 when the file has no coordinate columns', async () => {
  const response = await importLines(['name,region', '솔뫼수목원,경기 이천시']);

  expect(response.body).toMatchObject({ status: 422, code: 'import_file_invalid' });
});

it('returns 401 for a user session', async () => {
  const user = await createTestUser(server);

  const response = await user.api.post('/operator/places/import', Buffer.from(HEADER));

  expect(response.status).toBe(401);
});

it('rejects a row that repeats a place of an earlier batch at another location', async () => {
  const fillerLines = Array.from({ length: 1_000 }, (_, index) => `쉼터${index},경기도,37.2,127.3`);

  const response = await importLines([
    HEADER,
    ARBORETUM_ROW,
    ...fillerLines,
    '솔뫼수목원,경기도 이천시,37.3,127.5',
  ]);

  expect(response.body.rejectedRows).toEqual([
    { rowNumber: 1_003, reason: 'Row 2 has the same name and region at another location' },
  ]);
});
