import { hash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Transaction } from '../database/connection';
import { runTransaction } from '../database/dry-run';
import type { Dependencies } from '../dependencies';
import { getMethodAndPath } from './method-and-path';
import { createValidationError, ProblemError } from './problem-error';

const MAX_KEY_LENGTH = 300;

export interface IdempotencyKey {
  key: string;
  /** The hash of the validated body, whose property order is the schema's. */
  requestHash: string;
}

export function readIdempotencyKey(request: FastifyRequest): IdempotencyKey | undefined {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return undefined;
  if (typeof key !== 'string' || key.length === 0 || key.length > MAX_KEY_LENGTH) {
    throw createValidationError('Idempotency-Key', `must have 1 to ${MAX_KEY_LENGTH} characters`);
  }
  return { key, requestHash: hash('sha256', JSON.stringify(request.body ?? {}), 'base64url') };
}

export function assertSameRequest(
  { requestHash }: IdempotencyKey,
  storedRequestHash: string | null,
): void {
  if (requestHash !== storedRequestHash) {
    throw new ProblemError(
      'idempotency_key_reused',
      'The Idempotency-Key was used with another body',
    );
  }
}

/**
 * Runs `operation` in a transaction, once per `Idempotency-Key`, and replays its JSON result.
 * The key commits with the operation: a concurrent duplicate waits on the key's row, and an
 * operation that throws leaves the key unused. A dry run ignores the key.
 */
export function runIdempotentTransaction<Result>(
  { database, clock }: Dependencies,
  request: FastifyRequest,
  operation: (transaction: Transaction) => Promise<Result>,
  { dryRun } = { dryRun: false },
): Promise<Result> {
  const idempotencyKey = readIdempotencyKey(request);
  if (dryRun || !idempotencyKey) return runTransaction(database, { dryRun }, operation);

  const scope = {
    callerId: request.userId || request.operatorKeyId,
    route: getMethodAndPath(request),
    key: idempotencyKey.key,
  };
  return database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('idempotencyKeys')
      .values({ ...scope, requestHash: idempotencyKey.requestHash, createdAt: clock.getTime() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('key')
      .executeTakeFirst();

    if (!insertedRow) {
      const storedRow = await transaction
        .selectFrom('idempotencyKeys')
        .select(['requestHash', 'responseBody'])
        .where((builder) => builder.and(scope))
        .executeTakeFirstOrThrow();
      assertSameRequest(idempotencyKey, storedRow.requestHash);
      return storedRow.responseBody as Result;
    }

    const result = await operation(transaction);
    await transaction
      .updateTable('idempotencyKeys')
      .set({ responseBody: JSON.stringify(result) })
      .where((builder) => builder.and(scope))
      .execute();
    return result;
  });
}
