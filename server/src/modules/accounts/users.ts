import { hasRequiredConsents, type User } from '@gadeuk/contracts/accounts';
import type { Selectable } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import type { Users } from '../../database/tables.generated';
import { createNotFoundError, ProblemError } from '../../http/problem-error';

export type UserRow = Selectable<Users>;

function maskPhone(phone: string): string {
  return `${phone.slice(0, 3)}-****-${phone.slice(-4)}`;
}

export function serializeUser(row: UserRow): User {
  return {
    id: row.id,
    provider: row.provider,
    providerId: row.providerId ?? '',
    memberLevel: row.memberLevel,
    name: row.name,
    phoneVerified: row.phone !== null,
    maskedPhone: row.phone === null ? null : maskPhone(row.phone),
    consents: row.consents,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    lastActiveAt: row.lastActiveAt.toISOString(),
  };
}

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('status', '!=', 'deleted')
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
}

/** Like `lockUser`, for work that outlives an account, such as a refund. */
export function lockUserIncludingDeleted(
  transaction: Transaction,
  userId: string,
): Promise<UserRow> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('User', userId));
}

/** Every transaction that changes a user's money or benefits takes this lock first. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const user = await lockUserIncludingDeleted(transaction, userId);
  if (user.status === 'deleted') throw createNotFoundError('User', userId);
  return user;
}

export async function markUserDormant(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ status: 'dormant' })
    .where('id', '=', userId)
    .execute();
}

export function assertRequiredConsents(user: UserRow): void {
  if (!hasRequiredConsents(user.consents)) {
    throw new ProblemError('consent_required', 'terms, privacy and isAge14OrOver must be granted');
  }
}

export function assertFullMember(user: UserRow): void {
  if (user.memberLevel !== 'full') {
    throw new ProblemError('verification_required', 'memberLevel must be full, found basic');
  }
}
