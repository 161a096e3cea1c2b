import { setTimeout } from 'node:timers/promises';
import type { ReconciliationItem } from '@gadeuk/contracts/finance';
import type { DevDependencies } from '@gadeuk/dev-server/dev-dependencies';
import { DEV_OPERATOR_KEY } from '@gadeuk/dev-server/dev-operator-key';
import { SeededRandom } from '@gadeuk/dev-server/seed/seeded-random';
import { sendConcurrently } from '../support/concurrent-requests';
import { auditMoney } from './audit-money';
import { createPopulation } from './create-population';
import { createFaultSelector } from './random-gateway-faults';
import { simulateVisit } from './simulate-visit';
import { SimulationClient } from './simulation-client';

const CONCURRENT_VISIT_COUNT = 8;
/** Visits choose among this many users at a time, so that one user's requests often overlap. */
const ACTIVE_USER_COUNT = 12;
const ORDERS_PER_USER = 20;
const JOB_INTERVAL_MS = 100;
/** A job run ends only when the queue is empty, so visits wait for it after this many orders. */
const MAX_ORDERS_PER_JOB_RUN = 200;

interface SimulationOptions {
  serverUrls: string[];
  orderCount: number;
  /** Fixes the sequence of random numbers. The interleaving of requests still varies. */
  seed: number;
  onProgress?(createdCount: number): unknown;
}

async function refundRecentOrder(client: SimulationClient) {
  if (client.receipts.length === 0) return;
  const { orderId } = client.random.pickItem(client.receipts.slice(-100));
  await sendConcurrently(2, () =>
    client.post(DEV_OPERATOR_KEY, `/operator/orders/${orderId}/refund`, { reason: 'simulation' }),
  );
}

async function resolveFailedCaptures(client: SimulationClient) {
  const { body } = await client.sendRequest(DEV_OPERATOR_KEY, (api) =>
    api.get('/operator/reconciliation?from=2999-01-01'),
  );
  for (const { type, orderId } of body.items as ReconciliationItem[]) {
    if (type !== 'captureFailed') continue;
    const action = client.random.pickItem(['retry-capture', 'write-off']);
    await client.post(DEV_OPERATOR_KEY, `/operator/orders/${orderId}/${action}`, {
      reason: 'simulation',
    });
  }
}

async function runBackgroundWork(client: SimulationClient, advanceSeconds: number) {
  await client.advanceClocks(advanceSeconds);
  await client.post(DEV_OPERATOR_KEY, '/dev/jobs/run');
  await resolveFailedCaptures(client);
}

/** What users and pumps were told must be what the tables say. */
async function auditResponses({ database }: DevDependencies, client: SimulationClient) {
  const orders = await database
    .selectFrom('orders')
    .innerJoin('payments', 'payments.id', 'orders.paymentId')
    .select(['orders.id', 'charged', 'idempotencyKey'])
    .execute();
  const orderIdsByKey = new Map(orders.map((order) => [order.idempotencyKey, order.id]));
  const chargesById = new Map(orders.map((order) => [order.id, order.charged]));
  return [
    ...[...client.orderIdsByKey]
      .filter(([key, orderId]) => orderId !== (orderIdsByKey.get(key) ?? null))
      .map(([key, orderId]) => `Key ${key} was answered with order ${orderId}, unlike the tables`),
    ...client.receipts
      .filter(({ orderId, charged }) => charged !== chargesById.get(orderId))
      .map(({ orderId }) => `The receipt of order ${orderId} differs from the tables`),
  ];
}

/** Drives random concurrent orders through a faulty gateway. Stops early at the first violation. */
export async function runSimulation(
  server: DevDependencies,
  { serverUrls, orderCount, seed, onProgress }: SimulationOptions,
) {
  const random = new SeededRandom(seed);
  const client = new SimulationClient(serverUrls, random);
  const { users, stations } = await createPopulation(
    server,
    Math.ceil(orderCount / ORDERS_PER_USER) + ACTIVE_USER_COUNT,
  );
  let createdCount = 0;
  let jobRun = { startCount: 0, completion: Promise.resolve() };
  const isRunning = () => createdCount < orderCount && client.violations.length === 0;

  async function repeatVisits() {
    while (isRunning()) {
      if (createdCount - jobRun.startCount > MAX_ORDERS_PER_JOB_RUN) await jobRun.completion;
      const firstIndex = Math.floor(createdCount / ORDERS_PER_USER);
      const user = random.pickItem(users.slice(firstIndex, firstIndex + ACTIVE_USER_COUNT));
      const newOrderCount = await simulateVisit(client, {
        user,
        station: random.pickItem(stations),
      });
      if (newOrderCount === 0) continue;
      createdCount += newOrderCount;
      await onProgress?.(createdCount);
      if (random.generateBoolean(0.05)) await refundRecentOrder(client);
    }
  }

  async function repeatBackgroundWork() {
    while (isRunning()) {
      jobRun = { startCount: createdCount, completion: runBackgroundWork(client, 61) };
      await jobRun.completion;
      await setTimeout(JOB_INTERVAL_MS);
    }
  }

  server.paymentGateway.faults.selectFault = createFaultSelector(client);
  await Promise.all([
    repeatBackgroundWork(),
    ...Array.from({ length: CONCURRENT_VISIT_COUNT }, repeatVisits),
  ]);

  // The gateway recovers. The second run settles what the operator resolved in the first.
  server.paymentGateway.faults.selectFault = undefined;
  await runBackgroundWork(client, 3_600);
  await runBackgroundWork(client, 3_600);

  const { violations, differenceWon } = await auditMoney(server);
  return {
    createdCount,
    differenceWon,
    violations: [...client.violations, ...violations, ...(await auditResponses(server, client))],
  };
}
