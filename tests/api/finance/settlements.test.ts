import { expect, it } from 'vitest';
import { createTestStation } from '../../support/fixtures';
import {
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const ONE_DAY_PATH = '/operator/settlements?from=2027-01-08&to=2027-01-08';

it('owes a station its gross amount less shortfalls', async () => {
  const { user, station } = await createUserAndStation(server);
  await completeTestOrder(station, await createTestOrder(user, station), { litres: 30 });
  await completeTestOrder(station, await createTestOrder(user, station), { litres: 40 });
  await createTestOrder(user, station);

  const response = await server.operator.get(ONE_DAY_PATH);

  expect(response.body.items).toEqual([
    {
      stationId: station.id,
      stationName: '역삼셀프주유소',
      businessNumber: '123-45-67890',
      orderCount: 2,
      grossAmount: 115_500,
      discountAmount: 2_100,
      chargedAmount: 98_600,
      shortfallAmount: 14_800,
      owedAmount: 100_700,
    },
  ]);
});

it('owes nothing for a refunded order', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await completeTestOrder(station, order);
  await server.runJobs();
  await server.operator.post(`/operator/orders/${order.id}/refund`, { reason: '혼유' });

  expect((await server.operator.get(ONE_DAY_PATH)).body.items).toEqual([]);
});

it('settles an order on the date of its completion in Seoul', async () => {
  const { user, station } = await createUserAndStation(server);
  server.clock.setTime('2027-01-08T23:59:00+09:00');
  const order = await createTestOrder(user, station);
  server.clock.advanceSeconds(60);
  await completeTestOrder(station, order);

  const nextDay = await server.operator.get('/operator/settlements?from=2027-01-09&to=2027-01-09');

  expect((await server.operator.get(ONE_DAY_PATH)).body.items).toEqual([]);
  expect(nextDay.body.items).toMatchObject([{ owedAmount: 49_500 }]);
});

it('covers a period of several years', async () => {
  const { user, station } = await createUserAndStation(server);
  await completeTestOrder(station, await createTestOrder(user, station));

  const response = await server.operator.get('/operator/settlements?from=2020-01-01&to=2029-12-31');

  expect(response.body.items).toMatchObject([{ owedAmount: 49_500 }]);
});

it('filters by stationId', async () => {
  const { user, station } = await createUserAndStation(server);
  const otherStation = await createTestStation(server);
  await completeTestOrder(station, await createTestOrder(user, station));
  await completeTestOrder(otherStation, await createTestOrder(user, otherStation));

  const response = await server.operator.get(`${ONE_DAY_PATH}&stationId=${station.id}`);

  expect(response.body.items).toMatchObject([{ stationId: station.id }]);
});

it('exports CSV in which a station name cannot become a formula', async () => {
  const { user } = await createUserAndStation(server);
  const station = await createTestStation(server, { id: 's1', name: '=SUM(A1:A9)' });
  await completeTestOrder(station, await createTestOrder(user, station));

  const response = await server.operator.get(`${ONE_DAY_PATH}&format=csv`);

  expect(response.body.split('\r\n')[1]).toBe(
    `"s1","'=SUM(A1:A9)","123-45-67890",1,49500,900,48600,0,49500`,
  );
});

it.each([
  ['to=2027-01-08', 'from'],
  ['from=2027-01-09&to=2027-01-08', 'to'],
])('returns 400 for %s and names %s', async (query, field) => {
  const response = await server.operator.get(`/operator/settlements?${query}`);

  expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
});
