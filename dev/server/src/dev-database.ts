import { config as loadEnvironmentFile } from 'dotenv';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/gadeuk_dev';
const CONNECTION_TIMEOUT_MS = 5_000;

export function getDevDatabaseUrl(): string {
  loadEnvironmentFile({ quiet: true });
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The URL of another database on the server of `DATABASE_URL`. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runMaintenanceQuery(
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function exitUnlessPostgresIsReachable(): Promise<void> {
  try {
    await runMaintenanceQuery('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot connect to PostgreSQL: ${message || code}\n` +
        'Start PostgreSQL, or set DATABASE_URL (in the environment or .env) to a login that can create databases.\n' +
        `The default is ${DEFAULT_DATABASE_URL}`,
    );
    process.exit(1);
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rows } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  return rows.length > 0;
}

export async function createDatabaseIfAbsent(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  if (await hasDatabase(databaseName)) return;
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(databaseName)}
     template ${pg.escapeIdentifier(templateName)} encoding 'UTF8' locale 'C'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}
