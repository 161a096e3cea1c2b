import { sql } from 'kysely';
import type { Transaction } from '../database/connection';
import type { Dependencies } from '../dependencies';

/** A time-based rule. It reads `dependencies.clock` and is safe to run twice or concurrently. */
export interface ScheduledJob {
  name: string;
  /** A cron expression, in UTC. */
  schedule: string;
  run(dependencies: Dependencies): Promise<void>;
}

/** An outside call that no request waits for. It is retried with backoff while `run` throws. */
export interface QueuedJob<Payload> {
  name: string;
  /** 25 by default, which spans about 4 days. */
  maxAttemptCount?: number;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

/** The job exists only if `transaction` commits. */
export async function enqueueJob<Payload>(
  transaction: Transaction,
  job: QueuedJob<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`
    select 1 from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${job.maxAttemptCount ?? null}
    )`.execute(transaction);
}
