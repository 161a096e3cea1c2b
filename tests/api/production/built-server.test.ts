import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import {
  buildDatabaseUrl,
  createDatabaseIfAbsent,
  dropDatabase,
} from '@gadeuk/dev-server/dev-database';
import { DEV_OPERATOR_KEY } from '@gadeuk/dev-server/dev-operator-key';
import { connectToDatabase } from '@gadeuk/server/database/connection';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { findFreePort } from '../../support/find-free-port';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');
const WAIT_OPTIONS = { timeout: 45_000 };

const databaseName = `gadeuk_test_${randomUUID().replaceAll('-', '')}`;
const processes: ReturnType<typeof spawn>[] = [];
let replicas: Awaited<ReturnType<typeof startServer>>[];

async function spawnServer(variables = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [join(PROJECT_DIRECTORY, 'server/dist/main.js')], {
    // This directory has no .env file.
    cwd: import.meta.dirname,
    env: {
      PORT: String(port),
      PUBLIC_URL: url,
      DATABASE_URL: buildDatabaseUrl(databaseName),
      HASH_SECRET: randomUUID(),
      PAYMENT_GATEWAY_URL: url,
      PAYMENT_GATEWAY_API_KEY: 'gateway-key',
      KANNEL_URL: url,
      KANNEL_USERNAME: 'gadeuk',
      KANNEL_PASSWORD: 'kannel-password',
      KANNEL_SENDER: '15880000',
      SUPPORT_PHONE: '1588-0000',
      SUPPORT_EMAIL: 'help@gadeuk.example',
      ...variables,
    },
  });
  processes.push(child);
  const exitCode = once(child, 'close').then(([code]) => code);
  const server = { url, api: createApiClient(url), child, exitCode, output: '' };
  child.stdout.on('data', (chunk) => (server.output += chunk));
  child.stderr.on('data', (chunk) => (server.output += chunk));
  return server;
}

function waitForOutput(server: { output: string }, text: string) {
  return vi.waitFor(() => expect(server.output).toContain(text), WAIT_OPTIONS);
}

async function startServer(variables = {}) {
  const server = await spawnServer(variables);
  await waitForOutput(server, '"msg":"Started"');
  return server;
}

beforeAll(async () => {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: PROJECT_DIRECTORY });
  await createDatabaseIfAbsent(databaseName);
  replicas = await Promise.all([startServer(), startServer({ SERVER_ROLE: 'api' })]);
}, 120_000);

afterAll(async () => {
  for (const child of processes) child.kill('SIGKILL');
  await dropDatabase(databaseName);
});

it('is ready on both replicas that started together on an empty database', async () => {
  const responses = await Promise.all(replicas.map(({ api }) => api.get('/health/ready')));

  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

it.each([
  ['GET', '/dev'],
  ['POST', '/dev/sessions'],
  ['GET', '/dev/sms'],
  ['POST', '/dev/payment-methods'],
  ['GET', '/dev/payments'],
  ['POST', '/dev/purchases'],
  ['POST', '/dev/clock'],
  ['POST', '/dev/jobs/run'],
])('has no route %s %s', async (method, path) => {
  const response = await fetch(replicas[0].url + path, { method });

  expect(response.status).toBe(404);
});

it('refuses the dev operator key', async () => {
  const response = await createApiClient(replicas[0].url, DEV_OPERATOR_KEY).get('/operator/keys');

  expect(response.status).toBe(401);
});

it('refuses a sign-in with a provider that has no credentials', async () => {
  const query = `redirectUri=gadeuk://oauth&state=state-1&codeChallenge=${'a'.repeat(43)}`;

  const response = await replicas[0].api.get(`/auth/kakao/authorize?${query}`);

  expect(response.headers.location).toBe('gadeuk://oauth?error=provider_unavailable&state=state-1');
});

it('exits with 1 and names the missing variables', async () => {
  const server = await spawnServer({ HASH_SECRET: '', KANNEL_URL: '' });

  expect(await server.exitCode).toBe(1);
  expect(server.output).toContain('HASH_SECRET is required\n  KANNEL_URL is required');
});

it('opens no port in the worker role', async () => {
  const worker = await startServer({ SERVER_ROLE: 'worker' });

  await expect(fetch(worker.url)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

it('finishes a running request after SIGTERM, and then exits with 0', async () => {
  const server = await startServer();
  const database = connectToDatabase({ databaseUrl: buildDatabaseUrl(databaseName) });
  onTestFinished(() => database.destroy());
  const lock = await database.startTransaction().execute();
  await sql`lock table operator_keys`.execute(lock);
  const response = createApiClient(server.url, 'unknown-key').get('/operator/keys');
  const blockedQueries = sql`select from pg_locks where relation = 'operator_keys'::regclass and not granted`;
  await vi.waitUntil(
    async () => (await blockedQueries.execute(database)).rows.length,
    WAIT_OPTIONS,
  );

  server.child.kill('SIGTERM');
  await waitForOutput(server, 'Finishing the running requests');
  await lock.rollback().execute();

  expect((await response).status).toBe(401);
  expect(await server.exitCode).toBe(0);
});
