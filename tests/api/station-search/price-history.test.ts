import { expect, it } from 'vitest';
import { createTestStation, createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Publishes each diesel price at its time, and returns the history on 8 January 2027. */
async function getHistoryAfter(pricesByTime: Record<string, number>) {
  const user = await createTestUser(server);
  const station = await createTestStation(server, { prices: {} });
  for (const [time, diesel] of Object.entries(pricesByTime)) {
    server.clock.setTime(time);
    await station.pos.put('/pos/prices', { prices: { gasoline: 1650, diesel } });
  }
  server.clock.setTime('2027-01-08T12:00+09:00');
  return (await user.api.get(`/stations/${station.id}/price-history?fuel=diesel`)).body.items;
}

it('carries a price forward to each Seoul date, oldest first', async () => {
  const history = await getHistoryAfter({
    '2027-01-06T00:30+09:00': 1500,
    '2027-01-08T00:30+09:00': 1520,
  });

  expect(history).toEqual([
    { date: '2027-01-06', price: 1500 },
    { date: '2027-01-07', price: 1500 },
    { date: '2027-01-08', price: 1520 },
  ]);
});

it('keeps the last price of a date', async () => {
  const history = await getHistoryAfter({
    '2027-01-08T06:00+09:00': 1500,
    '2027-01-08T11:00+09:00': 1490,
  });

  expect(history).toEqual([{ date: '2027-01-08', price: 1490 }]);
});

it('covers 30 dates when the last change is older', async () => {
  const history = await getHistoryAfter({ '2026-11-01T09:00+09:00': 1500 });

  expect(history).toHaveLength(30);
  expect(history[0]).toEqual({ date: '2026-12-10', price: 1500 });
});

it('omits the dates on which the fuel was not sold', async () => {
  const history = await getHistoryAfter({
    '2027-01-06T09:00+09:00': 1500,
    '2027-01-07T09:00+09:00': 0,
  });

  expect(history).toEqual([{ date: '2027-01-06', price: 1500 }]);
});

it('returns 404 for an unknown station', async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/stations/unknown/price-history?fuel=diesel');

  expect(response.status).toBe(404);
});
