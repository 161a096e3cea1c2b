import { fork } from 'node:child_process';
import { once } from 'node:events';
import { sql } from 'kysely';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { BRIDGE_API_KEY, startGatewayBridge } from '../support/gateway-bridge';
import { createApiClient } from '../support/api-client';
import { createMemoryGateway } from '../support/memory-gateway';
import {
  buildOrderRequest,
  completeTestOrder,
  createTestOrder,
  getTestOrder,
} from '../support/order-fixtures';
import { TEST_START_TIME } from '../support/start-test-server';
import { setUpTestServer } from '../support/test-server';
import { auditMoney } from './audit-money';
import { createPopulation, type Population } from './create-population';
import { runSimulation } from './run-simulation';
import type { ServerProcessOptions } from './server-process';

const APPLICATION_NAME = 'fault-test-server';
const NO_DIFFERENCE = { violations: [], differenceWon: 0 };

// This server only provides the database, the fixtures and the ledger. It receives no request.
const server = setUpTestServer();

beforeEach(() => {
  server.paymentGateway = createMemoryGateway();
});

async function startServerProcess({ hasWorker }: { hasWorker: boolean }) {
  const databaseUrl = new URL(server.config.databaseUrl);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const baseUrl = await startGatewayBridge(server.paymentGateway);
  const options: ServerProcessOptions = {
    databaseUrl: databaseUrl.href,
    gateway: { baseUrl, apiKey: BRIDGE_API_KEY, timeoutMs: 30_000 },
    startTime: TEST_START_TIME,
    hasWorker,
  };
  const child = fork(new URL('server-process.ts', import.meta.url), [JSON.stringify(options)], {
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);

  const [url] = (await once(child, 'message')) as [string];
  return { url, anonymous: createApiClient(url), killProcess };
}

function connectClients(
  { users: [user], stations: [station] }: Population,
  { url }: { url: string },
) {
  return {
    user: { api: createApiClient(url, user!.token) },
    station: { id: station!.id, pos: createApiClient(url, station!.posKey) },
  };
}

/** The queue runs on database time, which a test cannot advance, so the locks are moved back. */
async function backdateJobLocks(minimumAgeSeconds: number) {
  await sql`
    update graphile_worker._private_jobs set locked_at = now() - interval '3 minutes'
    where locked_at <= now() - ${minimumAgeSeconds} * interval '1 second'`.execute(server.database);
}

async function dropServerConnections() {
  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}`.execute(
    server.database,
  );
  return rows.length;
}

it('voids the authorization of a process that is killed before it commits the order', async () => {
  const [killed, survivor] = await Promise.all([
    startServerProcess({ hasWorker: false }),
    startServerProcess({ hasWorker: false }),
  ]);
  const population = await createPopulation(server, 1);
  function sendOrder(serverProcess: { url: string }) {
    const { user, station } = connectClients(population, serverProcess);
    return user.api.post('/orders', buildOrderRequest(station), { 'idempotency-key': 'key-1' });
  }
  const pause = server.paymentGateway.faults.pauseNextCall('authorizePayment', 'after');
  await Promise.all([
    expect(sendOrder(killed)).rejects.toThrow('fetch failed'),
    pause.then(killed.killProcess),
  ]);

  await survivor.anonymous.post('/dev/clock', { advanceSeconds: 120 });
  await survivor.anonymous.post('/dev/jobs/run');

  expect(await server.paymentGateway.listPayments()).toMatchObject([{ status: 'voided' }]);
  expect((await sendOrder(survivor)).status).toBe(504);
  expect(await auditMoney(server)).toEqual(NO_DIFFERENCE);
});

it('captures once when a process is killed during the capture', async () => {
  const [killed, survivor] = await Promise.all([
    startServerProcess({ hasWorker: true }),
    startServerProcess({ hasWorker: false }),
  ]);
  const { user, station } = connectClients(await createPopulation(server, 1), survivor);
  const pause = server.paymentGateway.faults.pauseNextCall('capturePayment', 'after');
  const order = await createTestOrder(user, station);
  await completeTestOrder(station, order);
  await pause;
  await killed.killProcess();

  await backdateJobLocks(0);
  await survivor.anonymous.post('/dev/jobs/run');

  expect((await getTestOrder(user, order)).paymentStatus).toBe('captured');
  expect(await auditMoney(server)).toEqual(NO_DIFFERENCE);
});

it('loses no won and recovers when database connections drop under load', async () => {
  const [first, second] = await Promise.all([
    startServerProcess({ hasWorker: true }),
    startServerProcess({ hasWorker: true }),
  ]);
  // A job stays locked if its connection drops just after the worker has taken it.
  const timer = setInterval(() => backdateJobLocks(2), 1_000);
  let droppedCount = 0;

  const result = await runSimulation(server, {
    serverUrls: [first.url, second.url],
    orderCount: 50,
    seed: 1,
    async onProgress(createdCount) {
      if (createdCount % 12 === 0) droppedCount += await dropServerConnections();
    },
  }).finally(() => clearInterval(timer));

  expect(droppedCount).toBeGreaterThan(0);
  expect(result, 'seed 1').toMatchObject(NO_DIFFERENCE);
  // Only a worker that has reconnected by itself can capture this order.
  const { user, station } = connectClients(await createPopulation(server, 1), first);
  const order = await createTestOrder(user, station);
  await completeTestOrder(station, order);
  await expect
    .poll(() => getTestOrder(user, order), { timeout: 30_000 })
    .toMatchObject({ paymentStatus: 'captured' });
});
