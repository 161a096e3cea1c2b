import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type pg from 'pg';
import { createConnectionPool } from '../database/connection';
import { isDatabaseUnavailable } from '../database/is-database-unavailable';
import type { Dependencies } from '../dependencies';
import { SERVER_MODULES } from '../module-list';
import { createUnlockAbandonedJobsJob, deleteFailedJobsJob } from './queue-maintenance';

const WORKER_CONCURRENCY = 8;

const QUEUED_JOBS = SERVER_MODULES.flatMap((module) => module.queuedJobs ?? []);
export const SCHEDULED_JOBS = [
  createUnlockAbandonedJobsJob(QUEUED_JOBS.map((job) => job.name)),
  deleteFailedJobsJob,
  ...SERVER_MODULES.flatMap((module) => module.scheduledJobs ?? []),
];

/** graphile-worker's own pool would lose its error listeners before its connections have closed. */
export function buildWorkerOptions(dependencies: Dependencies, pgPool: pg.Pool): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of SCHEDULED_JOBS) taskList[job.name] = () => job.run(dependencies);
  for (const job of QUEUED_JOBS) taskList[job.name] = (payload) => job.run(dependencies, payload);

  return {
    pgPool,
    taskList,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') dependencies.logger.error(message);
      else dependencies.logger.debug(message);
    }),
  };
}

/**
 * graphile-worker does not await the query that records a job's outcome, so a dropped connection
 * would end the process. The job stays locked instead, until `unlockAbandonedJobs` frees it.
 */
function handleOutcomeQueryErrors(runner: Runner, { logger }: Dependencies): void {
  function handleRejection(error: unknown): void {
    if (!(error instanceof Error && isDatabaseUnavailable(error))) throw error;
    logger.warn({ err: error }, 'Could not record the outcome of a job');
  }
  process.on('unhandledRejection', handleRejection);
  runner.events.once('pool:release', () => process.off('unhandledRejection', handleRejection));
}

export async function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = SCHEDULED_JOBS.map((job) => ({
    task: job.name,
    match: job.schedule,
    // The next scheduled run is the retry.
    options: { maxAttempts: 1, backfillPeriod: 0 },
  }));
  const pool = createConnectionPool({ databaseUrl: dependencies.config.databaseUrl });
  const runner = await run({
    ...buildWorkerOptions(dependencies, pool),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  handleOutcomeQueryErrors(runner, dependencies);
  void Promise.allSettled([runner.promise]).then(() => pool.end());
  return runner;
}
