import { config as loadEnvironmentFile } from 'dotenv';
import type { Runner } from 'graphile-worker';
import { collectDefaultMetrics } from 'prom-client';
import { createProductionDependencies } from './create-production-dependencies';
import { createServer } from './create-server';
import { migrateDatabase } from './database/migrate';
import { type Environment, parseEnvironment } from './environment';
import { startWorker } from './jobs/worker';
import { formatErrorChain } from './utils/format-error-chain';

/** Longer than the gateway timeout, and shorter than the 30 s after which supervisors send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

function waitForShutdownSignal(): Promise<void> {
  // The listeners stay, because npm forwards a Ctrl+C that the terminal has already delivered.
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** A replica without its worker would capture no payment, so it exits and is restarted. */
async function failWhenStopped(worker: Runner): Promise<never> {
  await worker.promise;
  throw new Error('The job worker stopped before a shutdown signal');
}

async function runServer(environment: Environment): Promise<void> {
  const { SERVER_ROLE: role, HOST: host, PORT: port } = environment;
  await migrateDatabase(environment.DATABASE_URL);
  const dependencies = createProductionDependencies(environment);
  const { database, logger, oauthProviders } = dependencies;
  const shutdownSignal = waitForShutdownSignal();
  collectDefaultMetrics();

  const api = role === 'worker' ? undefined : await createServer(dependencies);
  await api?.listen({ host, port });
  const worker = role === 'api' ? undefined : await startWorker(dependencies);
  logger.info({ role, signInProviders: Object.keys(oauthProviders) }, 'Started');

  await (worker ? Promise.race([shutdownSignal, failWhenStopped(worker)]) : shutdownSignal);
  logger.info('Finishing the running requests and jobs');
  setTimeout(
    exitWithError,
    SHUTDOWN_TIMEOUT_MS,
    new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`),
  ).unref();
  await Promise.all([api?.close(), worker?.stop()]);
  await database.destroy();
}

function exitWithError(error: unknown): never {
  console.error(formatErrorChain(error));
  process.exit(1);
}

try {
  loadEnvironmentFile({ quiet: true });
  await runServer(parseEnvironment(process.env));
} catch (error) {
  exitWithError(error);
}
