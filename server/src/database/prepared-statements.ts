import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Each connection keeps its statements' plans in PostgreSQL's memory. */
const MAX_STATEMENT_COUNT = 1_000;
/** A longer list of parameters belongs to a batch, whose text seldom repeats. */
const MAX_PARAMETER_COUNT = 32;

/** A migration has changed the columns that a prepared statement returns. */
export function isOutdatedStatementError(error: unknown): boolean {
  return (error as pg.DatabaseError).routine === 'RevalidateCachedQuery';
}

/**
 * Kysely sends unnamed statements, which PostgreSQL parses and plans at every execution. This pool
 * names them, and pg then prepares each one once per connection.
 */
export class PreparedStatementPool implements PostgresPool {
  private readonly namesByText = new Map<string, string>();
  private nameCount = 0;

  constructor(private readonly pool: pg.Pool) {}

  async connect(): Promise<PostgresPoolClient> {
    const client = await this.pool.connect();
    const query: unknown = (text: string, values: unknown[]) => this.runQuery(client, text, values);
    // The cast skips the overload for cursors, which the dialect is not configured to use.
    return { query: query as PostgresPoolClient['query'], release: client.release };
  }

  end(): Promise<void> {
    return this.pool.end();
  }

  private async runQuery(
    client: pg.PoolClient,
    text: string,
    values: unknown[],
  ): Promise<pg.QueryResult> {
    try {
      return await client.query({ name: this.getName(text, values.length), text, values });
    } catch (error) {
      // New names make every connection prepare its statements again.
      if (isOutdatedStatementError(error)) this.namesByText.clear();
      throw error;
    }
  }

  private getName(text: string, parameterCount: number): string | undefined {
    // Text without parameters can hold several statements, which cannot be prepared.
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined;
    let name = this.namesByText.get(text);
    if (!name && this.namesByText.size < MAX_STATEMENT_COUNT) {
      this.nameCount += 1;
      name = `statement_${this.nameCount}`;
      this.namesByText.set(text, name);
    }
    return name;
  }
}
