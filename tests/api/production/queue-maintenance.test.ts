import {
  createUnlockAbandonedJobsJob,
  deleteFailedJobsJob,
} from '@gadeuk/server/jobs/queue-maintenance';
import { countJobs } from '@gadeuk/server/jobs/count-jobs';
import { sql } from 'kysely';
import { afterEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** The queue has no public function that backdates a job. */
async function insertJob(assignments: string) {
  await sql`select graphile_worker.add_job('exampleJob')`.execute(server.database);
  await sql`update graphile_worker._private_jobs set ${sql.raw(assignments)}`.execute(
    server.database,
  );
}

afterEach(() => sql`delete from graphile_worker._private_jobs`.execute(server.database));

it.each([
  ['unlocks', '3 minutes', 'waiting'],
  ['does not unlock', '10 seconds', 'running'],
])('%s a job that was locked %s ago', async (_verb, lockAge, expectedState) => {
  await insertJob(`locked_by = 'pool-1', locked_at = now() - interval '${lockAge}'`);

  await createUnlockAbandonedJobsJob(['exampleJob']).run(server);

  expect(await countJobs(server.database)).toMatchObject([{ state: expectedState }]);
});

it.each([
  ['deletes', '31 days', 0],
  ['keeps', '29 days', 1],
])('%s a job that failed %s ago', async (_verb, jobAge, expectedRowCount) => {
  await insertJob(`attempts = max_attempts, run_at = now() - interval '${jobAge}'`);

  await deleteFailedJobsJob.run(server);

  expect(await countJobs(server.database)).toHaveLength(expectedRowCount);
});
