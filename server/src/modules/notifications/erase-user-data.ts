import type { Transaction } from '../../database/connection';

export async function eraseNotificationData(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.deleteFrom('notifications').where('userId', '=', userId).execute();
}
