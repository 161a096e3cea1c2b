import type { Database } from '../../database/connection';
import { ProblemError } from '../../http/problem-error';
import { hashToken } from '../../utils/secrets';

/** Returns the ID of the operator key. */
export async function authenticateOperatorKey(database: Database, key: string): Promise<string> {
  const row = await database
    .selectFrom('operatorKeys')
    .select('id')
    .where('keyHash', '=', hashToken(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (!row) throw new ProblemError('unauthenticated', 'The operator key is unknown or revoked');
  return row.id;
}
