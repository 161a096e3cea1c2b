import { type RawBuilder, sql } from 'kysely';
import type { Database } from './connection';

/**
 * A row of `catalog_revisions`, which triggers replace. `stations` follows every write to a station
 * or a POS key. `station-reloads` follows only deleted stations.
 */
type CatalogName = 'stations' | 'station-reloads' | 'places';

export interface CatalogCache<Value> {
  /**
   * The result reflects every write committed before the call. A caller that selected
   * `buildRevisionExpression` in its own query passes `revision`, which saves a round trip.
   */
  getValue(revision?: string): Promise<Value>;
}

export function buildRevisionExpression(catalogNames: CatalogName[]): RawBuilder<string> {
  const subqueries = catalogNames.map(
    (name) => sql`(select revision from catalog_revisions where name = ${sql.lit(name)})`,
  );
  return sql<string>`concat(${sql.join(subqueries)})`;
}

/** Keeps the result of `buildValue` in memory until the revision of one of `catalogNames` differs. */
export function createCatalogCache<Value>(
  database: Database,
  catalogNames: CatalogName[],
  buildValue: () => Promise<Value>,
): CatalogCache<Value> {
  const revisionQuery = database.selectNoFrom(buildRevisionExpression(catalogNames).as('revision'));
  let entry: { revision: string; value: Value } | undefined;
  let runningRefresh: Promise<Value> | undefined;

  async function readRevision(): Promise<string> {
    return (await revisionQuery.executeTakeFirstOrThrow()).revision;
  }

  async function refreshEntry(): Promise<Value> {
    try {
      // The revision is read first, so the value is never older than the revision stored with it.
      const revision = await readRevision();
      if (entry?.revision === revision) return entry.value;
      // Releases the old value, so that two are never in memory.
      entry = undefined;
      entry = { revision, value: await buildValue() };
      return entry.value;
    } finally {
      runningRefresh = undefined;
    }
  }

  async function getValue(knownRevision?: string): Promise<Value> {
    const revision = knownRevision ?? (await readRevision());
    // A running refresh can predate `revision`, so its entry is compared again.
    if (entry?.revision !== revision) await runningRefresh;
    if (entry?.revision === revision) return entry.value;
    runningRefresh ??= refreshEntry();
    return runningRefresh;
  }

  return { getValue };
}
