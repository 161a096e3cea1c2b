import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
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

export function buildWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const taskList: TaskList = {};
  for (const job of SCHEDULED_JOBS) taskList[job.name] = () => job.run(dependencies);
  for (const job of QUEUED_JOBS) taskList[job.name] = (payload) => job.run(dependencies, payload);

  return {
    connectionString: dependencies.config.databaseUrl,
    taskList,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') dependencies.logger.error(message);
      else dependencies.logger.debug(message);
    }),
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = SCHEDULED_JOBS.map((job) => ({
    task: job.name,
    match: job.schedule,
    // The next scheduled run is the retry.
    options: { maxAttempts: 1, backfillPeriod: 0 },
  }));
  return run({
    ...buildWorkerOptions(dependencies),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
