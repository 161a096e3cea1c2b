import type { Transaction } from '../../database/connection';

export async function eraseCarWashData(transaction: Transaction, userId: string): Promise<void> {
  // The deletion cascades to the coupons' vouchers.
  await transaction.deleteFrom('washCoupons').where('userId', '=', userId).execute();
}
