import { createServer } from '@gadeuk/server/create-server';
import { createLogger } from '@gadeuk/server/logger';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('counts requests by route pattern and status', async () => {
  await server.operator.delete('/operator/keys/unknown');

  const response = await server.operator.get('/metrics');

  expect(response.body).toContain(
    'http_request_duration_seconds_count{method="DELETE",route="/operator/keys/:id",status="404"} 1',
  );
});

it('counts queued jobs by name and state', async () => {
  await sql`select graphile_worker.add_job('exampleJob')`.execute(server.database);

  const response = await server.operator.get('/metrics');

  expect(response.body).toContain('gadeuk_jobs{name="exampleJob",state="waiting"} 1');
});

it('logs one line per request, without its query string or token', async () => {
  const logEntries: { req: object }[] = [];
  const logger = createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) });
  const api = await createServer({ ...server, logger });

  await api.inject({
    url: '/operator/users?phone=01012345678',
    headers: { authorization: 'Bearer dev-operator-key' },
  });

  expect(logEntries.map((entry) => entry.req)).toEqual([
    { method: 'GET', route: '/operator/users' },
  ]);
});
