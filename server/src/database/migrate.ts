import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import { connectToDatabase } from './connection';
import { createOperatorTables } from './migrations/0001-operators';
import { createAccountTables } from './migrations/0002-accounts';
import { createNotificationTables } from './migrations/0003-notifications';
import { createPaymentTables } from './migrations/0004-payments';
import { createStationTables } from './migrations/0005-stations';
import { createPlaceTables } from './migrations/0006-places';
import { createCarWashTables } from './migrations/0007-car-wash';
import { createCardTables } from './migrations/0008-cards';
import { createBenefitTables } from './migrations/0009-benefits';
import { createEventTables } from './migrations/0010-events';
import { createOrderTables } from './migrations/0011-orders';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Applied in the order of their names. A released migration is never edited: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-operators': createMigration(createOperatorTables),
  '0002-accounts': createMigration(createAccountTables),
  '0003-notifications': createMigration(createNotificationTables),
  '0004-payments': createMigration(createPaymentTables),
  '0005-stations': createMigration(createStationTables),
  '0006-places': createMigration(createPlaceTables),
  '0007-car-wash': createMigration(createCarWashTables),
  '0008-cards': createMigration(createCardTables),
  '0009-benefits': createMigration(createBenefitTables),
  '0010-events': createMigration(createEventTables),
  '0011-orders': createMigration(createOrderTables),
};

/** Brings the application's tables and the job queue's tables up to date. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = connectToDatabase({ databaseUrl });
  try {
    await database.transaction().execute(async (lockTransaction) => {
      // Replicas that start together migrate one at a time.
      await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(lockTransaction);
      await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
      const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
      const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
      if (error) throw error;
    });
  } catch (error) {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
  } finally {
    await database.destroy();
  }
}
