// Each test adds a constraint to a different table, because constraints outlive a test.
import { DEV_OPERATOR_KEY } from '@gadeuk/dev-server/dev-operator-key';
import { createServer } from '@gadeuk/server/create-server';
import { connectToDatabase } from '@gadeuk/server/database/connection';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('grants to an audience without the statement timeout of the connection', async () => {
  await createTestUser(server);
  await sql`
    alter table wash_coupons add check (current_setting('statement_timeout') = '0')`.execute(
    server.database,
  );
  const database = connectToDatabase({ ...server.config, statementTimeoutMs: 10_000 });
  const api = await createServer({ ...server, database });
  onTestFinished(async () => {
    await api.close();
    await database.destroy();
  });

  const response = await api.inject({
    method: 'POST',
    url: '/operator/wash-coupons',
    headers: { authorization: `Bearer ${DEV_OPERATOR_KEY}` },
    body: { audience: 'all', title: '기본 세차', validTo: '2027-01-31' },
  });

  expect(response.json()).toEqual({ recipientCount: 1, dryRun: false });
});

it('grants points to nobody when the insert fails for one recipient', async () => {
  await createTestUser(server);
  const failingUser = await createTestUser(server);
  await sql`
    alter table pending_point_credits add check (recipient_id <> ${sql.lit(failingUser.id)})`.execute(
    server.database,
  );
  server.fastify.log.level = 'silent';

  const response = await server.operator.post('/operator/points', {
    audience: 'all',
    amount: 500,
    reason: '설날 선물',
  });
  await server.runJobs();

  expect(response.status).toBe(500);
  expect(await server.database.selectFrom('pointBalances').selectAll().execute()).toEqual([]);
});
