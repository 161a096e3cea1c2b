import { DEV_OPERATOR_KEY } from '@gadeuk/dev-server/dev-operator-key';
import { expect, it } from 'vitest';
import { createTestStation } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { IMPORT_PATH, importLines, listStoredStations } from './import-support';

const server = setUpTestServer();

const GEOCODED_LINES = [
  ',이름,주소,브랜드,휘발유 가격,경유 가격,셀프,세차장,편의점,위도,경도',
  '0,가득주유소,서울 강남구  언주로 1 (도곡동),현대오일뱅크,"1,769","1,664원",Y,N,N,37.48,127.05',
];

it('creates a station from a row with Korean column names', async () => {
  await importLines(server, GEOCODED_LINES);

  expect(await listStoredStations(server)).toMatchObject([
    {
      name: '가득주유소',
      address: '서울 강남구 언주로 1 (도곡동)',
      brand: 'hyundai',
      prices: { gasoline: 1769, diesel: 1664 },
      isSelf: true,
      hasCarWash: false,
      lat: 37.48,
      lng: 127.05,
    },
  ]);
});

it("reads the API's field names", async () => {
  await importLines(server, [
    'id,name,address,lat,lng,hasCarWash,prices.lpg,memberDiscountPerLitre,businessNumber,isSuspended',
    'dogok,가득,서울 강남구 언주로 1,37.48,127.05,true,990,40,123-45-67890,true',
  ]);

  expect(await listStoredStations(server)).toMatchObject([
    {
      id: 'dogok',
      hasCarWash: true,
      prices: { lpg: 990 },
      memberDiscountPerLitre: 40,
      businessNumber: '123-45-67890',
      isSuspended: true,
    },
  ]);
});

it('counts every row once', async () => {
  await createTestStation(server, { id: 'changed', prices: { gasoline: 1650 } });
  await createTestStation(server, { id: 'same', prices: { gasoline: 1650 } });

  const report = await importLines(server, [
    'id,gasoline,name,address,lat,lng,phone',
    'new,1650,가득,서울 강남구 언주로 1,37.48,127.05',
    'changed,1700',
    'same,1650',
    'unknown,1650',
  ]);

  expect(report).toEqual({
    createdCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    ignoredColumns: ['phone'],
    rejectedRows: [
      { rowNumber: 5, reason: expect.stringContaining('Missing: name, address, lat, lng') },
    ],
  });
});

it('changes nothing when a file is imported again', async () => {
  await importLines(server, GEOCODED_LINES);

  const report = await importLines(server, GEOCODED_LINES);

  expect(report).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
});

it('creates a station once when two imports race', async () => {
  await Promise.all([importLines(server, GEOCODED_LINES), importLines(server, GEOCODED_LINES)]);

  expect(await listStoredStations(server)).toHaveLength(1);
});

it('reports a dry run and stores nothing', async () => {
  const response = await server.operator.post(
    `${IMPORT_PATH}?dryRun=true`,
    Buffer.from(GEOCODED_LINES.join('\n')),
  );

  expect(response.body.createdCount).toBe(1);
  expect(await listStoredStations(server)).toEqual([]);
});

it('keeps the values of absent columns', async () => {
  await createTestStation(server, {
    externalId: 'A1',
    hasCarWash: true,
    prices: { gasoline: 1650 },
  });

  await importLines(server, ['고유번호,셀프여부,LPG', 'A1,일반,990']);

  expect(await listStoredStations(server)).toMatchObject([
    { isSelf: false, hasCarWash: true, prices: { gasoline: 1650, lpg: 990 } },
  ]);
});

it.each(['0', '-', ''])('treats the price %j as not sold', async (price) => {
  await createTestStation(server, { externalId: 'A1', prices: { gasoline: 1650, premium: 1900 } });

  await importLines(server, ['고유번호,고급휘발유,휘발유', `A1,${price},1650`]);

  const [station] = await listStoredStations(server);
  expect(station?.prices).toEqual({ gasoline: 1650 });
});

it('refreshes updatedAt for an unchanged price row', async () => {
  await createTestStation(server, { externalId: 'A1', prices: { gasoline: 1650 } });
  server.clock.advanceSeconds(60);

  await importLines(server, ['고유번호,휘발유', 'A1,1650']);

  expect(await listStoredStations(server)).toMatchObject([
    { updatedAt: new Date('2027-01-08T00:01:00Z') },
  ]);
});

it('keeps updatedAt for a row without prices', async () => {
  await createTestStation(server, { externalId: 'A1' });
  server.clock.advanceSeconds(60);

  await importLines(server, ['고유번호,상호', 'A1,새이름']);

  expect(await listStoredStations(server)).toMatchObject([
    { name: '새이름', updatedAt: new Date('2027-01-08T00:00:00Z') },
  ]);
});

it('adds only changed prices to the history', async () => {
  await createTestStation(server, { externalId: 'A1', prices: { gasoline: 1650, diesel: 1540 } });

  await importLines(server, ['고유번호,휘발유,경유', 'A1,1650,1500']);

  const changes = await server.database.selectFrom('stationPriceChanges').selectAll().execute();
  expect(changes).toMatchObject([{ fuelType: 'diesel', date: '2027-01-08', price: 1500 }]);
});

it('uses the lot address when the road address is empty', async () => {
  await importLines(server, [
    '주유소명,소재지도로명주소,소재지지번주소,위도,경도',
    '가득,,충북 음성군 대소면 오류리 1-2,36.9,127.4',
  ]);

  expect(await listStoredStations(server)).toMatchObject([
    { address: '충북 음성군 대소면 오류리 1-2' },
  ]);
});

it.each([
  ['127.05,37.48,1650,Y', 'lat "127.05": must be decimal degrees in Korea'],
  ['37.48,,1650,Y', 'lat and lng must both have a value'],
  ['37.48,127.05,1.650,Y', 'gasoline "1.650": must be a whole number'],
  ['37.48,127.05,문의,Y', 'gasoline "문의": must be a whole number'],
  ['37.48,127.05,1650,maybe', 'isSelf "maybe"'],
  ['37.48,127.05,1,650,Y', 'The row has 7 cells'],
])('rejects the values %s', async (values, expectedReason) => {
  const report = await importLines(server, [
    'name,address,lat,lng,gasoline,self',
    `가득,서울 강남구 언주로 1,${values}`,
  ]);

  expect(report.rejectedRows).toEqual([
    { rowNumber: 2, reason: expect.stringContaining(expectedReason) },
  ]);
});

it('stores nothing when a later row is not valid CSV', async () => {
  const problem = await importLines(server, [...GEOCODED_LINES, '1,"한빛주유소']);

  expect(problem.code).toBe('import_file_invalid');
  expect(await listStoredStations(server)).toEqual([]);
});

it.each(['상호, 전화번호', '고유번호, 전화번호'])(
  'returns 422 for the columns %s',
  async (header) => {
    const problem = await importLines(server, [header, 'A1,02-000-0000']);

    expect(problem).toMatchObject({
      status: 422,
      code: 'import_file_invalid',
      detail: expect.stringContaining(`Found: ${header}. Required:`),
    });
  },
);

it('returns 400 for a JSON body', async () => {
  const response = await server.operator.post(IMPORT_PATH, { name: '가득' });

  expect(response.status).toBe(400);
});

it('returns 413 for a file over 20 MB', async () => {
  // Injected, because the server closes the socket before a client finishes the upload.
  const response = await server.fastify.inject({
    method: 'POST',
    url: IMPORT_PATH,
    headers: {
      authorization: `Bearer ${DEV_OPERATOR_KEY}`,
      'content-type': 'application/octet-stream',
    },
    payload: Buffer.alloc(20 * 1024 * 1024 + 1),
  });

  expect(response.json()).toMatchObject({ status: 413, code: 'payload_too_large' });
});
