import { getDeletionTime, getDormancyTime } from '@gadeuk/contracts/dormancy';
import type { Transaction } from '../../database/connection';
import type { UserRow } from '../accounts/users';

export async function createDormancyNotification(
  transaction: Transaction,
  user: UserRow,
  now: Date,
): Promise<void> {
  const dormantAt = getDormancyTime(user.lastActiveAt).toISOString();
  const deletionAt = getDeletionTime(user.lastActiveAt).toISOString();
  await transaction
    .insertInto('notifications')
    .values({
      userId: user.id,
      type: 'dormancy',
      deduplicationKey: dormantAt,
      params: { dormantAt, deletionAt },
      createdAt: now,
    })
    .execute();
}
