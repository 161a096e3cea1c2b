import type { Insertable } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { PointEntries } from '../../database/tables.generated';

/** Changes the balance by `entry.amount` and records why. The caller holds the user's lock. */
export async function addPointEntry(
  transaction: Transaction,
  entry: Insertable<PointEntries>,
): Promise<void> {
  const { userId, amount } = entry;
  if (amount === 0) return;
  await transaction
    .with('entry', (query) => query.insertInto('pointEntries').values(entry))
    .insertInto('pointBalances')
    // PostgreSQL checks `balance >= 0` on the proposed row before it detects the conflict.
    .values({ userId, balance: Math.max(amount, 0) })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet((builder) => ({ balance: builder('pointBalances.balance', '+', amount) })),
    )
    .execute();
}
