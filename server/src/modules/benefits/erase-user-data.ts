import type { Transaction } from '../../database/connection';

export async function eraseBenefitData(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('coupons').where('userId', '=', userId).execute();
  await transaction.deleteFrom('pointEntries').where('userId', '=', userId).execute();
  await transaction.deleteFrom('pointBalances').where('userId', '=', userId).execute();
}
