import type { Transaction } from '../../database/connection';

/** A negative `amount` restores benefit. The caller holds the user's lock. */
export async function addUsedCardBenefit(
  transaction: Transaction,
  cardId: string,
  amount: number,
): Promise<void> {
  await transaction
    .updateTable('membershipCards')
    .set((builder) => ({ usedBenefit: builder('usedBenefit', '+', amount) }))
    .where('id', '=', cardId)
    .execute();
}
