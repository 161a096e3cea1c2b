import type { Transaction } from '../../database/connection';

/** Unlinks the rows, so that a card keeps its used benefit and its failed registration count. */
export async function eraseCardData(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable('membershipCards')
    .set({ userId: null, linkedAt: null })
    .where('userId', '=', userId)
    .execute();
  await transaction
    .updateTable('cardRegistrationFailures')
    .set({ userId: null })
    .where('userId', '=', userId)
    .execute();
}
