// npm run simulate -- --orders 10000 --seed 1
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { dropDatabase } from '@gadeuk/dev-server/dev-database';
import type { Database } from '@gadeuk/server/database/connection';
import { createLogger } from '@gadeuk/server/logger';
import { startTestServer } from '../support/start-test-server';
import { createMigratedDatabase } from '../support/test-database';
import { createMemoryGateway } from '../support/memory-gateway';
import { runSimulation } from './run-simulation';

const MAX_OPTION_VALUE = 1_000_000_000;
const MAX_PRINTED_VIOLATION_COUNT = 10;

function parseIntegerOption(name: string, text: string) {
  const value = Number(text);
  if (Number.isInteger(value) && value >= 1 && value <= MAX_OPTION_VALUE) return value;
  console.error(`--${name} must be an integer from 1 to ${MAX_OPTION_VALUE}, received ${text}`);
  process.exit(2);
}

function countOutcomes(database: Database) {
  return database
    .selectFrom('payments')
    .leftJoin('orders', 'orders.paymentId', 'payments.id')
    .select(({ fn }) => [
      'orders.status as orderStatus',
      'payments.status as paymentStatus',
      fn.countAll().as('count'),
      fn.sum('capturedAmount').as('capturedWon'),
    ])
    .groupBy(['orderStatus', 'paymentStatus'])
    .orderBy('count', 'desc')
    .execute();
}

const { values } = parseArgs({
  options: {
    orders: { type: 'string', default: '10000' },
    seed: { type: 'string', default: String(randomInt(1, MAX_OPTION_VALUE)) },
  },
});
const orderCount = parseIntegerOption('orders', values.orders);
const seed = parseIntegerOption('seed', values.seed);
console.log(`Simulating ${orderCount} orders with seed ${seed}`);

// Injected faults fail thousands of jobs on purpose, so only the cause of a 500 is printed.
const logger = createLogger('error', {
  write: (line) => line.includes('Request failed') && process.stderr.write(line),
});
const databaseName = await createMigratedDatabase();
const server = await startTestServer(databaseName, {
  dependencies: { paymentGateway: createMemoryGateway(), logger },
});
try {
  const { createdCount, differenceWon, violations } = await runSimulation(server, {
    serverUrls: [server.url],
    orderCount,
    seed,
    onProgress: (count) => count % 500 === 0 && console.log(`${count} orders`),
  });
  console.table(await countOutcomes(server.database));
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATION_COUNT))
    console.error(violation);
  console.log(
    `Seed ${seed}: ${createdCount} orders, ${differenceWon} won of difference, ${violations.length} violations`,
  );
  process.exitCode = violations.length > 0 ? 1 : 0;
} catch (error) {
  console.error(`Seed ${seed}: the simulation did not finish`, error);
  process.exitCode = 1;
} finally {
  await server.stopServer();
  await dropDatabase(databaseName);
}
