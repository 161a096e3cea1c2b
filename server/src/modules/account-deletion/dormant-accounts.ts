import {
  DELETION_DELAY_DAY_COUNT,
  getDeletionTime,
  getDormancyTime,
} from '@gadeuk/contracts/dormancy';
import { milliseconds, subMilliseconds } from 'date-fns';
import type { Database, Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { enqueueJob, type ScheduledJob } from '../../jobs/queue';
import { lockUserIncludingDeleted, markUserDormant } from '../accounts/users';
import { createDormancyNotification } from '../notifications/dormancy-notifications';
import { deleteAccount } from './delete-account';
import { sendDormancySmsJob } from './dormancy-sms';

const BATCH_SIZE = 100;
/** Lower bounds for the candidate query: 12 calendar months have at least 365 days. */
const MIN_DORMANCY_DELAY_MS = milliseconds({ days: 365 });
const MIN_DELETION_DELAY_MS =
  MIN_DORMANCY_DELAY_MS + milliseconds({ days: DELETION_DELAY_DAY_COUNT });

async function listCandidateUserIds(
  database: Database,
  now: Date,
  afterUserId?: string,
): Promise<string[]> {
  const dormancyCutoff = subMilliseconds(now, MIN_DORMANCY_DELAY_MS);
  const deletionCutoff = subMilliseconds(now, MIN_DELETION_DELAY_MS);
  let query = database
    .selectFrom('users')
    .select('id')
    .where((builder) =>
      builder.or([
        builder('status', '=', 'active').and('lastActiveAt', '<=', dormancyCutoff),
        builder('status', '=', 'dormant').and('lastActiveAt', '<=', deletionCutoff),
      ]),
    )
    .orderBy('id')
    .limit(BATCH_SIZE);
  if (afterUserId) query = query.where('id', '>', afterUserId);
  const users = await query.execute();
  return users.map((user) => user.id);
}

async function processAccount(transaction: Transaction, userId: string, now: Date): Promise<void> {
  // Read under the lock, because the user may have signed in since the candidate query.
  const user = await lockUserIncludingDeleted(transaction, userId);
  if (user.status === 'deleted') return;

  if (getDeletionTime(user.lastActiveAt) <= now) {
    await deleteAccount(transaction, userId, now);
  } else if (user.status === 'active' && getDormancyTime(user.lastActiveAt) <= now) {
    await markUserDormant(transaction, userId);
    await createDormancyNotification(transaction, user, now);
    if (user.phone) await enqueueJob(transaction, sendDormancySmsJob, { userId });
  }
}

async function processDormantAccounts({ database, clock, logger }: Dependencies): Promise<void> {
  const now = clock.getTime();
  let userIds = await listCandidateUserIds(database, now);
  while (userIds.length > 0) {
    for (const userId of userIds) {
      try {
        await database
          .transaction()
          .execute((transaction) => processAccount(transaction, userId, now));
      } catch (error) {
        logger.warn({ err: error, userId }, 'Dormant account is skipped until the next run');
      }
    }
    userIds = await listCandidateUserIds(database, now, userIds.at(-1));
  }
}

export const processDormantAccountsJob: ScheduledJob = {
  name: 'processDormantAccounts',
  // Hourly from 09:10 to 20:10 in Seoul, so that the SMS is not enqueued at night.
  schedule: '10 0-11 * * *',
  run: processDormantAccounts,
};
