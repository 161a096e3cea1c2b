// Regenerates the Kysely table types from the migrations, through a temporary database.
import { migrateDatabase } from '@gadeuk/server/database/migrate';
import { Cli } from 'kysely-codegen';
import { buildDatabaseUrl, createDatabaseIfAbsent, dropDatabase } from './dev-database';

const databaseName = `gadeuk_codegen_${process.pid}`;
await createDatabaseIfAbsent(databaseName);
try {
  await migrateDatabase(buildDatabaseUrl(databaseName));
  await new Cli().generate({
    url: buildDatabaseUrl(databaseName),
    dialect: 'postgres',
    outFile: 'server/src/database/tables.generated.ts',
    includePattern: 'public.*',
    camelCase: true,
    dateParser: 'string',
    typeMapping: { int8: 'number' },
    customImports: {
      Consents: '@gadeuk/contracts/accounts',
      DiscountLine: '@gadeuk/contracts/orders',
      EventReward: '@gadeuk/contracts/events',
      FuelPrices: '@gadeuk/contracts/fuel',
    },
    overrides: {
      columns: {
        'users.consents': 'Generated<Consents>',
        'events.reward': 'EventReward | null',
        'stations.prices': 'Generated<FuelPrices>',
        // pg would send a JavaScript array as a PostgreSQL array, so it is written as JSON text.
        'orders.discount_lines': 'ColumnType<DiscountLine[], string, string>',
      },
    },
  });
} finally {
  await dropDatabase(databaseName);
}
