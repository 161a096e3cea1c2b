import type { User } from '@gadeuk/contracts/accounts';
import {
  VERIFICATION_CODE_LENGTH,
  type VerificationSendRequest,
  type VerificationSendResponse,
} from '@gadeuk/contracts/verification';
import { addMinutes } from 'date-fns';
import type { Selectable } from 'kysely';
import type { ServerConfig } from '../../config';
import type { Transaction } from '../../database/connection';
import type { VerificationCodes } from '../../database/tables.generated';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../http/problem-error';
import { generateDigits, hashWithSecret } from '../../utils/secrets';
import { lockPhone } from './lock-phone';
import { assertRequiredConsents, lockUser, serializeUser } from './users';
import { cancelSend, reserveSend } from './verification-limits';

const CODE_LIFETIME_MINUTES = 5;
const MAX_ATTEMPT_COUNT = 5;

function hashCode(config: ServerConfig, userId: string, code: string): string {
  return hashWithSecret(config.hashSecret, `${userId}:${code}`);
}

export async function sendVerificationCode(
  dependencies: Dependencies,
  userId: string,
  { name, phone }: VerificationSendRequest,
): Promise<VerificationSendResponse> {
  const { database, clock, config, smsGateway, logger } = dependencies;
  const { sendId, resendAvailableAt } = await reserveSend(dependencies, userId, phone);

  const code = generateDigits(VERIFICATION_CODE_LENGTH);
  const text = `[가득] 인증번호 ${code}\n${CODE_LIFETIME_MINUTES}분 안에 입력해 주세요. 다른 사람에게 알려주지 마세요.`;
  try {
    await smsGateway.sendMessage({ phone, text });
  } catch (error) {
    logger.warn({ err: error }, 'Verification SMS failed');
    await cancelSend(dependencies, sendId);
    throw new ProblemError('sms_unavailable', 'The SMS gateway did not accept the message');
  }

  // Stored only after the send, so that a failed send grants no attempts and keeps the old code.
  const expiresAt = addMinutes(clock.getTime(), CODE_LIFETIME_MINUTES);
  const codeHash = hashCode(config, userId, code);
  const row = { userId, name, phone, codeHash, failedAttemptCount: 0, expiresAt };
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .insertInto('verificationCodes')
      .values(row)
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
      .execute();
  });
  return { expiresAt: expiresAt.toISOString(), resendAvailableAt: resendAvailableAt.toISOString() };
}

async function getActiveCode(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<Selectable<VerificationCodes>> {
  const row = await transaction
    .selectFrom('verificationCodes')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!row) throw new ProblemError('code_expired', 'The user has no unexpired verification code');
  if (row.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
    throw new ProblemError('code_locked', `The code had ${MAX_ATTEMPT_COUNT} failed attempts`);
  }
  return row;
}

async function grantFullMembership(
  transaction: Transaction,
  { userId, name, phone }: Selectable<VerificationCodes>,
): Promise<User> {
  await lockPhone(transaction, phone);
  const otherUser = await transaction
    .selectFrom('users')
    .select('provider')
    .where('phone', '=', phone)
    .where('id', '!=', userId)
    .executeTakeFirst();
  if (otherUser) {
    throw new ProblemError('phone_in_use', 'phone is verified for another account', {
      provider: otherUser.provider,
    });
  }

  await transaction.deleteFrom('verificationCodes').where('userId', '=', userId).execute();
  const user = await transaction
    .updateTable('users')
    .set({ memberLevel: 'full', name, phone })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return serializeUser(user);
}

export async function confirmVerificationCode(
  { database, clock, config }: Dependencies,
  userId: string,
  code: string,
): Promise<User> {
  const result = await database.transaction().execute(async (transaction) => {
    assertRequiredConsents(await lockUser(transaction, userId));
    const activeCode = await getActiveCode(transaction, userId, clock.getTime());
    if (activeCode.codeHash === hashCode(config, userId, code)) {
      return grantFullMembership(transaction, activeCode);
    }

    const failedAttemptCount = activeCode.failedAttemptCount + 1;
    await transaction
      .updateTable('verificationCodes')
      .set({ failedAttemptCount })
      .where('userId', '=', userId)
      .execute();
    // Returned, because throwing would roll back failedAttemptCount.
    return new ProblemError('code_invalid', 'code does not match the code that was sent', {
      remainingAttemptCount: MAX_ATTEMPT_COUNT - failedAttemptCount,
    });
  });
  if (result instanceof ProblemError) throw result;
  return result;
}
