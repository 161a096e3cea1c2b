import { milliseconds, subMilliseconds } from 'date-fns';
import { acquireAdvisoryLock } from '../../database/advisory-lock';
import type { Transaction } from '../../database/connection';
import { ProblemError } from '../../http/problem-error';
import type { ScheduledJob } from '../../jobs/queue';

const MAX_FAILURE_COUNT = 5;
const FAILURE_WINDOW_MS = milliseconds({ hours: 1 });

interface RegistrationAttempt {
  userId: string;
  /** Unknown numbers are counted too, so that a 429 does not reveal that a card exists. */
  numberHash: string;
}

/** Zero or less when fewer than `MAX_FAILURE_COUNT` failures are in the window. */
async function getRemainingLockoutMs(
  transaction: Transaction,
  filter: Partial<RegistrationAttempt>,
  now: Date,
): Promise<number> {
  const limitingFailure = await transaction
    .selectFrom('cardRegistrationFailures')
    .select('failedAt')
    .where((builder) => builder.and(filter))
    .orderBy('failedAt', 'desc')
    .offset(MAX_FAILURE_COUNT - 1)
    .limit(1)
    .executeTakeFirst();
  if (!limitingFailure) return 0;
  return limitingFailure.failedAt.getTime() + FAILURE_WINDOW_MS - now.getTime();
}

/** The caller holds the user's lock. This locks the number, so that attempts count one at a time. */
export async function enforceRegistrationLimit(
  transaction: Transaction,
  { userId, numberHash }: RegistrationAttempt,
  now: Date,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `card-number:${numberHash}`);
  const lockoutMs = Math.max(
    await getRemainingLockoutMs(transaction, { userId }, now),
    await getRemainingLockoutMs(transaction, { numberHash }, now),
  );
  if (lockoutMs > 0) {
    throw new ProblemError(
      'rate_limited',
      `The user or the card number has ${MAX_FAILURE_COUNT} failed registrations in the last hour`,
      { retryAfterSeconds: Math.ceil(lockoutMs / 1000) },
    );
  }
}

export async function recordRegistrationFailure(
  transaction: Transaction,
  attempt: RegistrationAttempt,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('cardRegistrationFailures')
    .values({ ...attempt, failedAt: now })
    .execute();
}

export const deleteOldRegistrationFailuresJob: ScheduledJob = {
  name: 'deleteOldRegistrationFailures',
  schedule: '20 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('cardRegistrationFailures')
      .where('failedAt', '<=', subMilliseconds(clock.getTime(), FAILURE_WINDOW_MS))
      .execute();
  },
};
