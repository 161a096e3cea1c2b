import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import { PreparedStatementPool } from './prepared-statements';
import type { DB } from './tables.generated';

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;
/** A function that takes this type is only correct inside its caller's transaction. */
export type Transaction = KyselyTransaction<DB>;

interface ConnectionOptions {
  databaseUrl: string;
  poolSize?: number;
  statementTimeoutMs?: number;
}

const CONNECTION_TIMEOUT_MS = 5_000;

/** Kysely does not expose its pool. */
const poolsByDatabase = new WeakMap<Database, pg.Pool>();

const typeParsers = new pg.TypeOverrides();
// A date has no time zone, so it stays a `YYYY-MM-DD` string.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
// Counts and sums of won are far below 2^53.
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * An `error` event without a listener would end the process. A dropped connection needs no more
 * handling: its running query rejects, and the pool replaces it.
 */
function ignoreConnectionError(): void {}

export function createConnectionPool({
  databaseUrl,
  poolSize,
  statementTimeoutMs,
}: ConnectionOptions): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    keepAlive: true,
    types: typeParsers,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

export function connectToDatabase(options: ConnectionOptions): Database {
  const pool = createConnectionPool(options);
  const database = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: new PreparedStatementPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  poolsByDatabase.set(database, pool);
  return database;
}

/** The number of queries that wait for a connection. A transaction already has its connection. */
export function countWaitingQueries(database: Database): number {
  return poolsByDatabase.get(database)?.waitingCount ?? 0;
}
