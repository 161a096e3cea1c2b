import { migrateDatabase } from '@gadeuk/server/database/migrate';
import { startWorker } from '@gadeuk/server/jobs/worker';
import { readClockOffsetSeconds } from './clock-store';
import { createDevServer } from './create-dev-server';
import { DEFAULT_HOST } from './dev-addresses';
import { buildDevConfig } from './dev-config';
import { createDatabaseIfAbsent, getDatabaseName } from './dev-database';
import { createDevDependencies, type DevDependencies } from './dev-dependencies';
import { insertDevOperatorKey } from './dev-operator-key';
import { registerAssetRoutes } from './routes/asset-routes';
import { registerConsoleRoutes } from './routes/console-routes';
import { registerMapDataRoute } from './routes/map-routes';
import { registerAuthReturnRoute } from './routes/sign-in-page-routes';
import { seedDatabase } from './seed/seed-database';

interface DevServerOptions {
  /** A database on the server of `DATABASE_URL`. It need not exist. */
  databaseUrl: string;
  host?: string;
  port: number;
  /** The browser preview: the console embeds it, and a sign-in popup reports to its origin. */
  previewUrl: string;
}

export interface RunningDevServer extends DevDependencies {
  url: string;
  stopServer(): Promise<void>;
}

/** Creates, migrates and seeds the database as needed, then starts the API and the worker. */
export async function startDevServer({
  databaseUrl,
  host = DEFAULT_HOST,
  port,
  previewUrl,
}: DevServerOptions): Promise<RunningDevServer> {
  await createDatabaseIfAbsent(getDatabaseName(databaseUrl));
  await migrateDatabase(databaseUrl);

  const url = `http://${host}:${port}`;
  const config = buildDevConfig({ databaseUrl, publicUrl: url, preloadsSearchIndexes: true });
  const dependencies = createDevDependencies(config);
  dependencies.clock.advanceSeconds(await readClockOffsetSeconds(dependencies.database));
  await insertDevOperatorKey(dependencies);
  await seedDatabase(dependencies);

  const server = await createDevServer(dependencies);
  await registerAssetRoutes(server);
  registerConsoleRoutes(server, dependencies, previewUrl);
  registerAuthReturnRoute(server, previewUrl);
  registerMapDataRoute(server);
  await server.listen({ host, port });
  const worker = await startWorker(dependencies);

  async function stopServer(): Promise<void> {
    server.server.closeAllConnections();
    await server.close();
    await worker.stop();
    await dependencies.database.destroy();
  }
  return { ...dependencies, url, stopServer };
}
