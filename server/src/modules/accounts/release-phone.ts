import type { Transaction } from '../../database/connection';
import { ProblemError } from '../../http/problem-error';
import type { UserRow } from './users';

/**
 * Releases a number that the carrier has reassigned, so that its new subscriber can verify it. The
 * old account keeps its benefits, and is a basic member until it verifies another number.
 */
export function releasePhone(transaction: Transaction, phone: string): Promise<UserRow> {
  return transaction
    .updateTable('users')
    .set({ phone: null, memberLevel: 'basic' })
    .where('phone', '=', phone)
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ProblemError('not_found', 'No account has verified this phone'),
    );
}
