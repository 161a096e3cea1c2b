import type { CreatedOperatorKey, OperatorKey } from '@gadeuk/contracts/operators';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { OperatorKeys } from '../../database/tables.generated';
import { createNotFoundError, ProblemError } from '../../http/problem-error';
import { generateToken, hashToken } from '../../utils/secrets';

function serializeOperatorKey(row: Selectable<OperatorKeys>): OperatorKey {
  return {
    id: row.id,
    name: row.name,
    createdAt: row.createdAt.toISOString(),
    revokedAt: row.revokedAt?.toISOString() ?? null,
  };
}

export async function createOperatorKey(
  database: Database,
  name: string,
  now: Date,
): Promise<CreatedOperatorKey> {
  const key = `op_${generateToken()}`;
  const row = await database
    .insertInto('operatorKeys')
    .values({ name, keyHash: hashToken(key), createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...serializeOperatorKey(row), key };
}

export async function listOperatorKeys(database: Database): Promise<OperatorKey[]> {
  const rows = await database
    .selectFrom('operatorKeys')
    .selectAll()
    .orderBy('createdAt')
    .orderBy('name')
    .execute();
  return rows.map(serializeOperatorKey);
}

/** A repeated call keeps the first `revokedAt`. */
export async function revokeOperatorKey(
  database: Database,
  keyId: string,
  now: Date,
): Promise<OperatorKey> {
  const row = await database
    .updateTable('operatorKeys')
    .set((builder) => ({ revokedAt: builder.fn.coalesce('revokedAt', builder.val(now)) }))
    .where('id', '=', keyId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('Operator key', keyId));
  return serializeOperatorKey(row);
}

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
