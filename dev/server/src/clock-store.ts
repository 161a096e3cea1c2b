// Keeps the dev clock's offset across restarts, so that stored rows never lie in the future.
import type { Database } from '@gadeuk/server/database/connection';
import { sql } from 'kysely';

async function createTableIfAbsent(database: Database): Promise<void> {
  await sql`
    create schema if not exists dev;
    create table if not exists dev.clock_advances (seconds double precision not null)`.execute(
    database,
  );
}

export async function recordClockAdvance(database: Database, seconds: number): Promise<void> {
  await createTableIfAbsent(database);
  await sql`insert into dev.clock_advances values (${seconds})`.execute(database);
}

export async function readClockOffsetSeconds(database: Database): Promise<number> {
  await createTableIfAbsent(database);
  const { rows } = await sql<{ seconds: number }>`
    select coalesce(sum(seconds), 0) as seconds from dev.clock_advances`.execute(database);
  return rows[0]!.seconds;
}
