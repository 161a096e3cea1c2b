import { sql } from 'kysely';
import type { TestServer } from '../../support/test-server';

/** Searches every row of the server's tables and of the job queue. */
export async function findTablesContaining({ database }: TestServer, text: string) {
  const { rows: tables } = await sql<{ schemaname: string; tablename: string }>`
    select schemaname, tablename from pg_tables
    where schemaname in ('public', 'graphile_worker')
    order by tablename`.execute(database);

  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select 1 from ${sql.id(schemaname, tablename)} as record
      where strpos(to_jsonb(record)::text, ${text}) > 0`.execute(database);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}
