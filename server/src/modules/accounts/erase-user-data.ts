import { sql } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { UserRow } from './users';

/** The user's row stays, without personal data, because orders and payments refer to it. */
export async function eraseAccountData(transaction: Transaction, user: UserRow): Promise<void> {
  await transaction.deleteFrom('sessions').where('userId', '=', user.id).execute();
  await transaction.deleteFrom('userSettings').where('userId', '=', user.id).execute();
  await transaction.deleteFrom('verificationCodes').where('userId', '=', user.id).execute();
  await transaction.deleteFrom('idempotencyKeys').where('callerId', '=', user.id).execute();
  await transaction
    .deleteFrom('signInCodes')
    .where('provider', '=', user.provider)
    .where('providerId', '=', user.providerId)
    .execute();
  await transaction
    .updateTable('users')
    .set({
      status: 'deleted',
      memberLevel: 'basic',
      providerId: null,
      name: null,
      phone: null,
      consents: sql`default`,
    })
    .where('id', '=', user.id)
    .execute();
}
