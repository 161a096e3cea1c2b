import { expect, it } from 'vitest';
import { createTestStation } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { importLines, listStoredStations } from './import-support';

const server = setUpTestServer();

const ADDRESS = '경기 안성시 경부고속도로 372';

async function createPairedRestAreas() {
  await createTestStation(server, {
    name: '가득(부산방향)주유소',
    address: ADDRESS,
    prices: { gasoline: 1650 },
  });
  await createTestStation(server, {
    name: '가득(서울방향)주유소',
    address: ADDRESS,
    prices: { gasoline: 1650 },
  });
}

it('matches by 고유번호 before the address', async () => {
  await createTestStation(server, { name: '가득', externalId: 'A1' });
  await createTestStation(server, { name: '한빛', address: ADDRESS, prices: { gasoline: 1650 } });

  await importLines(server, ['고유번호,주소,휘발유', `A1,${ADDRESS},1700`]);

  expect(await listStoredStations(server)).toMatchObject([
    { name: '가득', prices: { gasoline: 1700 } },
    { name: '한빛', prices: { gasoline: 1650 } },
  ]);
});

it('matches another spelling of the address, and stores the 고유번호', async () => {
  await createTestStation(server, { address: '서울특별시강남구 테헤란로212' });

  await importLines(server, [
    '고유번호,상호,주소,휘발유',
    'A1,새이름,서울 강남구 테헤란로 212 (역삼동),1700',
  ]);

  expect(await listStoredStations(server)).toMatchObject([
    { externalId: 'A1', prices: { gasoline: 1700 } },
  ]);
});

it('breaks a tie at one address by name', async () => {
  await createPairedRestAreas();

  await importLines(server, ['상호,주소,휘발유', `가득(서울방향) 주유소,${ADDRESS},1700`]);

  expect(await listStoredStations(server)).toMatchObject([
    { prices: { gasoline: 1650 } },
    { prices: { gasoline: 1700 } },
  ]);
});

it('rejects a row whose name breaks no tie', async () => {
  await createPairedRestAreas();

  const report = await importLines(server, ['상호,주소,휘발유', `가득주유소,${ADDRESS},1700`]);

  expect(report.rejectedRows).toEqual([
    { rowNumber: 2, reason: expect.stringContaining('ambiguous') },
  ]);
});

it('rejects the same ambiguous row in a second import', async () => {
  await createPairedRestAreas();
  const lines = [
    '고유번호,상호,주소,휘발유',
    `A1,가득(서울방향)주유소,${ADDRESS},1700`,
    `A2,한빛주유소,${ADDRESS},1800`,
  ];
  await importLines(server, lines);

  const report = await importLines(server, lines);

  expect(report).toMatchObject({ unchangedCount: 1, rejectedRows: [{ rowNumber: 3 }] });
});

it('rejects two rows that fit one station equally', async () => {
  await createTestStation(server, { name: '가득', address: ADDRESS });

  const report = await importLines(server, [
    '상호,주소,휘발유',
    `상행,${ADDRESS},1700`,
    `하행,${ADDRESS},1800`,
  ]);

  expect(report.rejectedRows).toMatchObject([{ rowNumber: 2 }, { rowNumber: 3 }]);
});

it('rejects a row whose id and 고유번호 identify two stations', async () => {
  await createTestStation(server, { id: 'first' });
  await createTestStation(server, { externalId: 'A1' });

  const report = await importLines(server, ['id,고유번호,휘발유', 'first,A1,1700']);

  expect(report.rejectedRows).toEqual([
    { rowNumber: 2, reason: expect.stringContaining('ambiguous') },
  ]);
});

it('does not match a station with another 고유번호 and another name', async () => {
  await createTestStation(server, { name: '가득주유소', externalId: 'A1', address: ADDRESS });

  const report = await importLines(server, [
    '고유번호,상호,주소,LPG',
    `A2,한빛충전소,${ADDRESS},990`,
  ]);

  expect(report.rejectedRows).toEqual([
    { rowNumber: 2, reason: expect.stringContaining('No station matches') },
  ]);
});

it('creates two stations with different names at one address', async () => {
  const report = await importLines(server, [
    '상호,주소,위도,경도',
    `상행,${ADDRESS},37.01,127.14`,
    `하행,${ADDRESS},37.01,127.15`,
  ]);

  expect(report.createdCount).toBe(2);
});

it('creates two stations with one name at different addresses', async () => {
  const report = await importLines(server, [
    '상호,주소,위도,경도',
    '우리주유소,대구 중구 중앙대로 1,35.86,128.59',
    '우리주유소,부산 중구 중앙대로 1,35.1,129.03',
  ]);

  expect(report.createdCount).toBe(2);
});

it.each(['A1', ''])('rejects a repeated row with the 고유번호 %j', async (externalId) => {
  const line = `${externalId},가득,${ADDRESS},37.01,127.14`;

  const report = await importLines(server, ['고유번호,상호,주소,위도,경도', line, line]);

  expect(report).toMatchObject({
    createdCount: 1,
    rejectedRows: [{ rowNumber: 3, reason: 'The row is a duplicate of row 2' }],
  });
});

/** With these between them, two rows are in different batches. */
const FILLER_LINES = Array.from({ length: 1_000 }, (_, index) => `,새 주유소,중앙로 ${index},1700`);

it('rejects a repeated row in a later batch', async () => {
  await createTestStation(server, { externalId: 'A1' });

  const report = await importLines(server, [
    '고유번호,상호,주소,휘발유',
    'A1,,,1700',
    ...FILLER_LINES,
    'A1,,,1800',
  ]);

  expect(report.rejectedRows.at(-1)).toEqual({
    rowNumber: 1_003,
    reason: 'The row is a duplicate of row 2',
  });
});

it('matches by 고유번호 in a later batch before the address in an earlier one', async () => {
  await createTestStation(server, { name: '가득', address: ADDRESS, externalId: 'A1' });

  await importLines(server, [
    '고유번호,상호,주소,휘발유',
    `,가득,${ADDRESS},1700`,
    ...FILLER_LINES,
    'A1,,,1800',
  ]);

  expect(await listStoredStations(server)).toMatchObject([{ prices: { gasoline: 1800 } }]);
});

it('creates the stations of more addresses than the batch size', async () => {
  const lines = FILLER_LINES.map((line) => `${line},37.5,127`);

  const report = await importLines(server, [
    '고유번호,상호,주소,휘발유,위도,경도',
    ...lines,
    `,가득,${ADDRESS},1700,37.5,127`,
  ]);

  expect(report.createdCount).toBe(1_001);
});
