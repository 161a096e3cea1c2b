import { addMilliseconds, differenceInSeconds, max, milliseconds } from 'date-fns';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../http/problem-error';
import { hashWithSecret } from '../../utils/secrets';
import { lockPhone } from './lock-phone';
import { assertRequiredConsents, lockUser } from './users';

const RESEND_INTERVAL_MS = milliseconds({ seconds: 30 });
export const SEND_WINDOW_MS = milliseconds({ hours: 1 });
const MAX_SEND_COUNT_PER_WINDOW = 5;

interface ReservedSend {
  sendId: number;
  resendAvailableAt: Date;
}

/** Newest first. */
async function listLatestSendTimes(
  transaction: Transaction,
  column: 'userId' | 'phoneHash',
  value: string,
): Promise<Date[]> {
  const rows = await transaction
    .selectFrom('verificationSends')
    .select('createdAt')
    .where(column, '=', value)
    .orderBy('createdAt', 'desc')
    .limit(MAX_SEND_COUNT_PER_WINDOW)
    .execute();
  return rows.map((row) => row.createdAt);
}

/** The earliest time at which every limit allows a send. It is in the past when none applies. */
async function getNextSendTime(
  transaction: Transaction,
  userId: string,
  phoneHash: string,
): Promise<Date> {
  const userSendTimes = await listLatestSendTimes(transaction, 'userId', userId);
  const phoneSendTimes = await listLatestSendTimes(transaction, 'phoneHash', phoneHash);
  const oldestIndex = MAX_SEND_COUNT_PER_WINDOW - 1;
  return max([
    addMilliseconds(userSendTimes[0] ?? 0, RESEND_INTERVAL_MS),
    addMilliseconds(userSendTimes[oldestIndex] ?? 0, SEND_WINDOW_MS),
    addMilliseconds(phoneSendTimes[oldestIndex] ?? 0, SEND_WINDOW_MS),
  ]);
}

/** Counts a message against the limits before it is sent, so that concurrent requests see it. */
export function reserveSend(
  { database, clock, config }: Dependencies,
  userId: string,
  phone: string,
): Promise<ReservedSend> {
  const phoneHash = hashWithSecret(config.hashSecret, phone);
  return database.transaction().execute(async (transaction) => {
    assertRequiredConsents(await lockUser(transaction, userId));
    await lockPhone(transaction, phone);

    const now = clock.getTime();
    const nextSendTime = await getNextSendTime(transaction, userId, phoneHash);
    if (now < nextSendTime) {
      const retryAfterSeconds = differenceInSeconds(nextSendTime, now, { roundingMethod: 'ceil' });
      throw new ProblemError(
        'rate_limited',
        `The next verification code can be sent in ${retryAfterSeconds} seconds`,
        { retryAfterSeconds },
      );
    }

    const send = await transaction
      .insertInto('verificationSends')
      .values({ userId, phoneHash, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    const resendAvailableAt = await getNextSendTime(transaction, userId, phoneHash);
    return { sendId: send.id, resendAvailableAt };
  });
}

export async function cancelSend({ database }: Dependencies, sendId: number): Promise<void> {
  await database.deleteFrom('verificationSends').where('id', '=', sendId).execute();
}
