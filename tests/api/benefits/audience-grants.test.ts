import { lockUser } from '@gadeuk/server/modules/accounts/users';
import { grantPointsToAudience } from '@gadeuk/server/modules/benefits/point-grants';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { sendConcurrently } from '../../support/concurrent-requests';
import { createTestUser, grantTestPoints } from '../../support/fixtures';
import {
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const POINT_TERMS = { amount: 500, reason: '설날 선물' };
const WASH_COUPON_GRANT = { audience: 'all', title: '기본 세차', validTo: '2027-01-31' };

const server = setUpTestServer();

/** The state after a server stops between the commit of a grant and its first batch. */
function commitInterruptedPointGrant() {
  return server.database
    .transaction()
    .execute((transaction) =>
      grantPointsToAudience(transaction, 'all', POINT_TERMS, server.clock.getTime()),
    );
}

it('credits each of 2,500 users once for each of two concurrent grants', async () => {
  const now = server.clock.getTime();
  await sql`
    insert into users (provider, provider_id, created_at, last_active_at)
    select 'kakao', generate_series(1, 2500), ${now}, ${now}`.execute(server.database);

  await sendConcurrently(2, () =>
    server.operator.post('/operator/points', { ...POINT_TERMS, audience: 'all' }),
  );

  const { rows } = await sql`
    select balance, count(*) as user_count from point_balances group by balance`.execute(
    server.database,
  );
  expect(rows).toEqual([{ balance: 1_000, userCount: 2_500 }]);
});

it("records the reason in each recipient's ledger", async () => {
  const user = await createTestUser(server);

  await server.operator.post('/operator/points', { ...POINT_TERMS, audience: 'all' });

  const ledger = await user.api.get('/points');
  expect(ledger.body.items).toMatchObject([
    { type: 'granted', amount: 500, description: '설날 선물' },
  ]);
});

it('finishes an interrupted point grant once in the scheduled job', async () => {
  const user = await createTestUser(server);
  await commitInterruptedPointGrant();

  await server.runJobs();
  await server.runJobs();

  expect((await user.api.get('/benefits')).body.pointBalance).toBe(500);
});

it('skips the pending credit of a user who was deleted after the commit', async () => {
  const user = await createTestUser(server);
  await commitInterruptedPointGrant();
  await user.api.delete('/me');

  await server.runJobs();

  expect(await server.database.selectFrom('pointBalances').selectAll().execute()).toEqual([]);
});

it("completes an order while a point grant's transaction is open", async () => {
  const { user, station } = await createUserAndStation(server);
  await grantTestPoints(server, user.id, 1_000);

  await server.database.transaction().execute(async (transaction) => {
    await grantPointsToAudience(transaction, 'all', POINT_TERMS, server.clock.getTime());
    const order = await createTestOrder(user, station, { pointsToRedeem: 1_000 });
    await completeTestOrder(station, order, { litres: 30, unitPrice: 1_650 });
  });
  await server.runJobs();

  // 500 granted, and 238 earned on a charge of 47,600 won.
  expect((await user.api.get('/benefits')).body.pointBalance).toBe(738);
});

it("grants coupons to an audience while another transaction holds a recipient's lock", async () => {
  const user = await createTestUser(server);

  const response = await server.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    return server.operator.post('/operator/wash-coupons', WASH_COUPON_GRANT);
  });

  expect(response.body).toEqual({ recipientCount: 1, dryRun: false });
});
