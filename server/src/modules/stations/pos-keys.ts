import type { Database } from '../../database/connection';
import { ProblemError } from '../../http/problem-error';
import { hashToken } from '../../utils/secrets';

/** Returns the ID of the key's station. */
export async function authenticatePosKey(database: Database, key: string): Promise<string> {
  const row = await database
    .selectFrom('posKeys')
    .select('stationId')
    .where('keyHash', '=', hashToken(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (!row) throw new ProblemError('unauthenticated', 'The POS key is unknown or revoked');
  return row.stationId;
}
