import {
  dropDatabase,
  exitUnlessPostgresIsReachable,
  getDatabaseName,
  getDevDatabaseUrl,
} from './dev-database';

await exitUnlessPostgresIsReachable();
const databaseName = getDatabaseName(getDevDatabaseUrl());
await dropDatabase(databaseName);
console.log(`Dropped ${databaseName}. The dev server recreates it at its next start.`);
