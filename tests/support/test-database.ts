import { randomUUID } from 'node:crypto';
import {
  buildDatabaseUrl,
  createDatabaseIfAbsent,
  exitUnlessPostgresIsReachable,
} from '@gadeuk/dev-server/dev-database';
import type { Database } from '@gadeuk/server/database/connection';
import { migrateDatabase } from '@gadeuk/server/database/migrate';
import { sql } from 'kysely';

function generateDatabaseName(): string {
  return `gadeuk_test_${randomUUID().replaceAll('-', '')}`;
}

/** Returns the name of a new, migrated database. */
export async function createMigratedDatabase(): Promise<string> {
  await exitUnlessPostgresIsReachable();
  const databaseName = generateDatabaseName();
  await createDatabaseIfAbsent(databaseName);
  await migrateDatabase(buildDatabaseUrl(databaseName));
  return databaseName;
}

/** Returns the name of a new copy of `templateName`. */
export async function cloneDatabase(templateName: string): Promise<string> {
  const databaseName = generateDatabaseName();
  await createDatabaseIfAbsent(databaseName, templateName);
  return databaseName;
}

/** One statement, because foreign keys are checked at its end. TRUNCATE is far slower. */
export async function deleteAllRows(database: Database): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname in ('public', 'dev')
      and tablename not like 'kysely%' and tablename <> 'catalog_revisions'`.execute(database);
  const deletions = rows.map(({ name }, index) => `deletion_${index} as (delete from ${name})`);
  await sql`
    with ${sql.raw(deletions.join(', '))}
    select 1 from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
    database,
  );
}
