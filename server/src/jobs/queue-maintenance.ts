// The queue runs on database time, so these jobs use now() and not the Clock.
import { sql } from 'kysely';
import type { ScheduledJob } from './queue';

/**
 * graphile-worker keeps the locks of a killed worker for 4 hours. A queued job is one outside call
 * with a timeout of seconds, so a worker that has held one for 2 minutes is no longer running.
 */
export function createUnlockAbandonedJobsJob(queuedJobNames: string[]): ScheduledJob {
  return {
    name: 'unlockAbandonedJobs',
    schedule: '* * * * *',
    async run({ database }) {
      await sql`
        select graphile_worker.force_unlock_workers(array(
          select distinct locked_by from graphile_worker.jobs
          where locked_at < now() - interval '2 minutes' and task_identifier = any(${queuedJobNames})
        ))`.execute(database);
    },
  };
}

/** A job that has used all its attempts stays for 30 days, with its last error. */
export const deleteFailedJobsJob: ScheduledJob = {
  name: 'deleteFailedJobs',
  schedule: '40 18 * * *',
  async run({ database }) {
    await sql`
      select 1 from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and run_at < now() - interval '30 days'
      ))`.execute(database);
  },
};
