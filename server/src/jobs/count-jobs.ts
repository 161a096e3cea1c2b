import { sql } from 'kysely';
import type { Database } from '../database/connection';

interface JobCount {
  name: string;
  state: 'waiting' | 'running' | 'retrying' | 'failed';
  jobCount: number;
}

export async function countJobs(database: Database): Promise<JobCount[]> {
  const { rows } = await sql<JobCount>`
    select
      task_identifier as name,
      case
        when locked_at is not null then 'running'
        when attempts >= max_attempts then 'failed'
        when attempts > 0 then 'retrying'
        else 'waiting'
      end as state,
      count(*) as job_count
    from graphile_worker.jobs
    group by name, state`.execute(database);
  return rows;
}
