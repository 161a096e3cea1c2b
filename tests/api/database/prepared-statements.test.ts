import { connectToDatabase, type Database } from '@gadeuk/server/database/connection';
import { isDatabaseUnavailable } from '@gadeuk/server/database/is-database-unavailable';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

function openSingleConnection() {
  const database = connectToDatabase({ ...server.config, poolSize: 1 });
  onTestFinished(() => database.destroy());
  return database;
}

async function listPreparedStatements(database: Database) {
  return (await sql`select statement from pg_prepared_statements`.execute(database)).rows;
}

/** Returns a function that repeats a query whose table has gained a column since it was prepared. */
async function prepareOutdatedQuery() {
  const database = openSingleConnection();
  const runQuery = () => sql`select * from samples where id = ${1}`.execute(database);
  await sql`create temporary table samples as select 1 as id`.execute(database);
  await runQuery();
  await sql`alter table samples add column note text`.execute(database);
  return runQuery;
}

it('prepares a repeated query once', async () => {
  const database = openSingleConnection();

  await sql`select ${1}::integer`.execute(database);
  await sql`select ${2}::integer`.execute(database);

  expect(await listPreparedStatements(database)).toEqual([{ statement: 'select $1::integer' }]);
});

it('does not prepare a query with 33 parameters', async () => {
  const database = openSingleConnection();

  await sql`select ${sql.join(Array(33).fill('value'))}`.execute(database);

  expect(await listPreparedStatements(database)).toEqual([]);
});

it('classifies a statement that a migration outdated as an unavailable database', async () => {
  const runQuery = await prepareOutdatedQuery();

  await expect(runQuery()).rejects.toSatisfy(isDatabaseUnavailable);
});

it('prepares an outdated statement again at the retry', async () => {
  const runQuery = await prepareOutdatedQuery();

  const { rows } = await runQuery().catch(runQuery);

  expect(rows).toEqual([{ id: 1, note: null }]);
});

it('analyzes the coupons table after a grant to an audience', async () => {
  await createTestUser(server);
  await createTestUser(server);

  await server.operator.post('/operator/coupons', {
    audience: 'all',
    title: '설날 쿠폰',
    type: 'fixed',
    value: 1000,
    minSpend: 0,
    validFrom: '2027-01-08',
    validTo: '2027-02-08',
  });

  const statistics = sql`select reltuples from pg_class where relname = 'coupons'`;
  expect((await statistics.execute(server.database)).rows).toEqual([{ reltuples: 2 }]);
});
