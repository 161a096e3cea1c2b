import type { Transaction } from '../../database/connection';

/** Reward claims stay until their event ends, so that a new account cannot repeat one. */
export async function eraseEventData(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('eventJoins').where('userId', '=', userId).execute();
}
