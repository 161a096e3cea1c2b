import { migrateDatabase } from '@gadeuk/server/database/migrate';
import { startWorker } from '@gadeuk/server/jobs/worker';
import { createDevServer } from './create-dev-server';
import { buildDevConfig } from './dev-config';
import {
  createDatabaseIfAbsent,
  exitUnlessPostgresIsReachable,
  getDatabaseName,
  getDevDatabaseUrl,
} from './dev-database';
import { createDevDependencies } from './dev-dependencies';
import { DEV_OPERATOR_KEY, insertDevOperatorKey } from './dev-operator-key';

await exitUnlessPostgresIsReachable();
const databaseUrl = getDevDatabaseUrl();
await createDatabaseIfAbsent(getDatabaseName(databaseUrl));
await migrateDatabase(databaseUrl);

const host = process.env.HOST || '127.0.0.1';
const port = Number(process.env.PORT || 4000);
const publicUrl = `http://${host}:${port}`;

const dependencies = createDevDependencies(buildDevConfig({ databaseUrl, publicUrl }));
await insertDevOperatorKey(dependencies);
const server = await createDevServer(dependencies);
await startWorker(dependencies);
await server.listen({ host, port });

console.log(`Operator CLI: API_URL=${publicUrl} OPERATOR_KEY=${DEV_OPERATOR_KEY}`);
