import { describe, expect, it } from 'vitest';
import { createTestStation, createTestUser, grantTestPoints } from '../../support/fixtures';
import {
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
  startTestFueling,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function createThreeOrders() {
  const { user, station } = await createUserAndStation(server);
  const completed = await createTestOrder(user, station);
  await completeTestOrder(station, completed);
  const fueling = await createTestOrder(user, station);
  await startTestFueling(station, fueling);
  return { user, completed, fueling, reserved: await createTestOrder(user, station) };
}

async function createRefundedOrder() {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await completeTestOrder(station, order);
  await server.runJobs();
  await server.operator.post(`/operator/orders/${order.id}/refund`, { reason: '혼유' });
  return { user };
}

describe('GET /orders', () => {
  it('pages through the orders, newest first', async () => {
    const { user, completed, fueling, reserved } = await createThreeOrders();

    const firstPage = await user.api.get('/orders?limit=2');
    const lastPage = await user.api.get(`/orders?limit=2&cursor=${firstPage.body.nextCursor}`);

    expect(firstPage.body.items).toMatchObject([{ id: reserved.id }, { id: fueling.id }]);
    expect(lastPage.body).toEqual({ items: [expect.objectContaining({ id: completed.id })] });
  });

  it('filters by a list of statuses', async () => {
    const { user } = await createThreeOrders();

    const response = await user.api.get('/orders?status=completed,reserved');

    expect(response.body.items).toMatchObject([{ status: 'reserved' }, { status: 'completed' }]);
  });

  it('filters an order as expired before the job has run', async () => {
    const { user, reserved } = await createThreeOrders();

    server.clock.advanceSeconds(30 * 60);

    expect((await user.api.get('/orders?status=reserved')).body.items).toEqual([]);
    expect((await user.api.get('/orders?status=expired')).body.items).toMatchObject([
      { id: reserved.id },
    ]);
  });

  it('lists no order of another user', async () => {
    await createThreeOrders();
    const otherUser = await createTestUser(server);

    expect((await otherUser.api.get('/orders')).body).toEqual({ items: [] });
  });

  it.each(['status=paid', 'cursor=abc', 'cursor=1e30', 'limit=0'])(
    'returns 400 for %s',
    async (query) => {
      const user = await createTestUser(server);

      expect((await user.api.get(`/orders?${query}`)).status).toBe(400);
    },
  );
});

describe('GET /orders/summary', () => {
  it('returns the newest active order and the last completed one', async () => {
    const { user, completed, reserved } = await createThreeOrders();

    const response = await user.api.get('/orders/summary');

    expect(response.body).toMatchObject({
      activeOrder: { id: reserved.id },
      lastCompletedOrder: { id: completed.id },
    });
  });

  it('totals six months in Seoul and does not count points as saved', async () => {
    const { user, station } = await createUserAndStation(server);
    await grantTestPoints(server, user.id, 1_000);
    server.clock.setTime('2027-01-31T23:59:59+09:00');
    await completeTestOrder(station, await createTestOrder(user, station));
    server.clock.advanceSeconds(1);
    await completeTestOrder(
      station,
      await createTestOrder(user, station, { pointsToRedeem: 1_000 }),
    );

    const response = await user.api.get('/orders/summary');

    expect(response.body.monthlyTotals).toMatchObject([
      { month: '2026-09', orderCount: 0, chargedAmount: 0, savedAmount: 0 },
      { month: '2026-10' },
      { month: '2026-11' },
      { month: '2026-12' },
      { month: '2027-01', orderCount: 1, chargedAmount: 48_600, savedAmount: 900 },
      { month: '2027-02', orderCount: 1, chargedAmount: 47_600, savedAmount: 900 },
    ]);
  });

  it('leaves a refunded order out of the totals', async () => {
    const { user } = await createRefundedOrder();

    const response = await user.api.get('/orders/summary');

    expect(response.body.monthlyTotals.at(-1)).toMatchObject({ month: '2027-01', orderCount: 0 });
  });
});

describe('GET /orders/export', () => {
  const getDataLines = (csv: string) => csv.split('\r\n').slice(1, -1);

  it('has one row for each completed order, with its VAT', async () => {
    const { user, completed } = await createThreeOrders();

    const response = await user.api.get('/orders/export?month=2027-01&language=ko');

    expect(getDataLines(response.body)).toEqual([
      `"2027-01-08","09:00","${completed.orderNumber}","역삼셀프주유소","123-45-67890",` +
        '"서울 강남구 테헤란로 212 (역삼동)","휘발유",30,1650,49500,900,48600,44182,4418,' +
        `"신한카드 4821","${completed.approvalNumber}"`,
    ]);
  });

  it.each([
    ['ko', /^"주유일","시각"/],
    ['en', /^"Date","Time"/],
  ])('is a CSV file with column titles in %s', async (language, expected) => {
    const user = await createTestUser(server);

    const response = await user.api.get(`/orders/export?month=2027-01&language=${language}`);

    expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(response.body).toMatch(expected);
  });

  it.each(['2026-12', '2027-02'])('has no order of January in %s', async (month) => {
    const { user } = await createThreeOrders();

    const response = await user.api.get(`/orders/export?month=${month}`);

    expect(getDataLines(response.body)).toEqual([]);
  });

  it('leaves a refunded order out', async () => {
    const { user } = await createRefundedOrder();

    const response = await user.api.get('/orders/export?month=2027-01');

    expect(getDataLines(response.body)).toEqual([]);
  });

  it('escapes a station name that looks like a formula', async () => {
    const { user } = await createUserAndStation(server);
    const station = await createTestStation(server, { name: '=1+1' });
    await completeTestOrder(station, await createTestOrder(user, station));

    const response = await user.api.get('/orders/export?month=2027-01');

    expect(response.body).toContain(`,"'=1+1",`);
  });

  it('returns 400 for an invalid month', async () => {
    const user = await createTestUser(server);

    const response = await user.api.get('/orders/export?month=2027-13');

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'month' }] });
  });
});
