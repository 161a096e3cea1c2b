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
  /** Kysely recognizes a connection by the identity of its client. */
  private readonly wrappersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  private readonly namesByText = new Map<string, string>();
  private nameCount = 0;

  constructor(private readonly pool: pg.Pool) {}

  async connect(): Promise<PostgresPoolClient> {
    const client = await this.pool.connect();
    return this.wrappersByClient.get(client) ?? this.wrapClient(client);
  }

  end(): Promise<void> {
    return this.pool.end();
  }

  private wrapClient(client: pg.PoolClient): PostgresPoolClient {
    const query: unknown = (text: string, values: unknown[]) => this.runQuery(client, text, values);
    const wrapper: PostgresPoolClient = {
      // The cast skips the overload for cursors, which the dialect is not configured to use.
      query: query as PostgresPoolClient['query'],
      release: (shouldDestroy) => client.release(shouldDestroy),
    };
    this.wrappersByClient.set(client, wrapper);
    return wrapper;
  }

  private runQuery(
    client: pg.PoolClient,
    text: string,
    values: unknown[],
  ): Promise<pg.QueryResult> {
    const name = this.getName(text, values.length);
    // With pg's own promise, V8 keeps every result's rows until a full garbage collection.
    return new Promise((resolve, reject) => {
      client.query({ name, text, values }, (error, result) => {
        if (!error) return resolve(result);
        // New names make every connection prepare its statements again.
        if (isOutdatedStatementError(error)) this.namesByText.clear();
        reject(error);
      });
    });
  }

  private getName(text: string, parameterCount: number): string | undefined {
    // Text without parameters can contain several statements, which cannot be prepared.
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
