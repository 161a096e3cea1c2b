import { sql } from 'kysely';
import type { Database } from './connection';
import type { DB } from './tables.generated';

/**
 * Follows a bulk insert. Until the table is analyzed, prepared statements keep the plans that they
 * chose for its old size, such as a sequential scan.
 */
export async function analyzeTable(database: Database, tableName: keyof DB): Promise<void> {
  await sql`analyze (skip_locked) ${sql.table(tableName)}`.execute(database);
}
