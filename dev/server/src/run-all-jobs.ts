import { setTimeout } from 'node:timers/promises';
import { createConnectionPool, type Database } from '@gadeuk/server/database/connection';
import type { Dependencies } from '@gadeuk/server/dependencies';
import { buildWorkerOptions, SCHEDULED_JOBS } from '@gadeuk/server/jobs/worker';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';

const POLL_INTERVAL_MS = 20;

/** An older lock belongs to a process that was killed, and is not waited for. */
async function hasRunningJob(database: Database): Promise<boolean> {
  const { rows } = await sql`
    select 1 from graphile_worker.jobs where locked_at > now() - interval '30 seconds'`.execute(
    database,
  );
  return rows.length > 0;
}

async function waitForRunningJobs(database: Database): Promise<void> {
  while (await hasRunningJob(database)) await setTimeout(POLL_INTERVAL_MS);
}

/** Runs the scheduled jobs, then each queued job once, ignoring its backoff. */
export async function runAllJobs(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  for (const job of SCHEDULED_JOBS) await job.run(dependencies);

  // The background worker may have taken some of the queued jobs.
  await waitForRunningJobs(database);
  const { rows: queuedJobs } = await sql`
    select id from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs), run_at => now()
    )`.execute(database);
  const pool = createConnectionPool({ databaseUrl: dependencies.config.databaseUrl });
  try {
    if (queuedJobs.length > 0) await runOnce(buildWorkerOptions(dependencies, pool));
    await waitForRunningJobs(database);
  } finally {
    await pool.end();
  }
}
