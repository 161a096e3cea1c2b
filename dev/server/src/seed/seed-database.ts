import type { DevDependencies } from '../dev-dependencies';
import { insertEvents, updateArtworkUrls } from './events';
import { YEOKSAM_STATION } from './featured-stations';
import { insertStations } from './insert-stations';
import { insertTestUsers } from './insert-test-users';
import { insertCardProducts, insertUnlinkedCards } from './membership-cards';
import type { SeedContext } from './seed-context';

async function isSeeded({ transaction }: SeedContext): Promise<boolean> {
  const station = await transaction
    .selectFrom('stations')
    .select('id')
    .where('id', '=', YEOKSAM_STATION.id)
    .executeTakeFirst();
  return station !== undefined;
}

/** The gateway refunds only the payments in its own ledger. */
async function recordPaymentsInGateway({
  transaction,
  paymentGateway,
}: SeedContext): Promise<void> {
  const payments = await transaction
    .selectFrom('payments')
    .select(['id as reference', 'userId as customerId', 'authorizedAmount', 'capturedAmount'])
    .where('status', '=', 'captured')
    .$narrowType<{ capturedAmount: number }>()
    .execute();
  await paymentGateway.recordCapturedPayments(payments);
}

/** Inserts the sample data once. One transaction, so an interrupted run inserts nothing. */
export function seedDatabase({
  database,
  clock,
  config,
  paymentGateway,
}: DevDependencies): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const context = { transaction, now: clock.getTime(), config, paymentGateway };
    if (await isSeeded(context)) return updateArtworkUrls(context);

    await insertStations(context);
    await insertCardProducts(context);
    await insertUnlinkedCards(context);
    await insertEvents(context);
    await insertTestUsers(context);
    await recordPaymentsInGateway(context);
  });
}
