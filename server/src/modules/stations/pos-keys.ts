import { randomUUID } from 'node:crypto';
import type { IssuedPosKey, PosKey } from '@gadeuk/contracts/operator-stations';
import { type Selectable, sql } from 'kysely';
import { analyzeTable } from '../../database/analyze-table';
import type { Database, Transaction } from '../../database/connection';
import type { PosKeys } from '../../database/tables.generated';
import { createNotFoundError, ProblemError } from '../../http/problem-error';
import { iterateBatches } from '../../utils/iterate-batches';
import { generateToken, hashToken } from '../../utils/secrets';
import { hasActivePosKeyExpression } from './accepts-orders';
import { assertStationExists, getOperatorStation } from './station-queries';
import { lockStations } from './station-updates';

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

function serializePosKey({ id, stationId, createdAt, revokedAt }: Selectable<PosKeys>): PosKey {
  return {
    id,
    stationId,
    createdAt: createdAt.toISOString(),
    revokedAt: revokedAt?.toISOString() ?? null,
  };
}

function generatePosKey(station: { id: string; name: string }): IssuedPosKey {
  return {
    id: randomUUID(),
    stationId: station.id,
    stationName: station.name,
    // The prefix keeps a key from starting with `-`, which a spreadsheet reads as a formula.
    key: `pos_${generateToken()}`,
  };
}

async function insertPosKeys(
  database: Database,
  posKeys: IssuedPosKey[],
  createdAt: Date,
): Promise<void> {
  const rows = posKeys.map(({ id, stationId, key }) => ({
    id,
    stationId,
    keyHash: hashToken(key),
    createdAt,
  }));
  await database.insertInto('posKeys').values(rows).execute();
}

/** The station's other keys stay active, so a key can be rotated without downtime. */
export async function issuePosKey(
  database: Database,
  stationId: string,
  now: Date,
): Promise<IssuedPosKey> {
  const posKey = generatePosKey(await getOperatorStation(database, stationId));
  await insertPosKeys(database, [posKey], now);
  return posKey;
}

/** Issues one key to every station that has no active key. */
export async function issueMissingPosKeys(
  transaction: Transaction,
  now: Date,
): Promise<IssuedPosKey[]> {
  await lockStations(transaction);
  const stations = await transaction
    .selectFrom('stations')
    .select(['id', 'name'])
    .where((builder) => builder.not(hasActivePosKeyExpression))
    .orderBy('id')
    .execute();

  const issuedKeys: IssuedPosKey[] = [];
  for await (const batch of iterateBatches(stations)) {
    const posKeys = batch.map(generatePosKey);
    await insertPosKeys(transaction, posKeys, now);
    issuedKeys.push(...posKeys);
  }
  await analyzeTable(transaction, 'posKeys');
  return issuedKeys;
}

export async function listPosKeys(database: Database, stationId: string): Promise<PosKey[]> {
  await assertStationExists(database, stationId);
  const rows = await database
    .selectFrom('posKeys')
    .selectAll()
    .where('stationId', '=', stationId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(serializePosKey);
}

/** A repeated call keeps the first `revokedAt`. */
export async function revokePosKey(
  database: Database,
  { stationId, keyId, now }: { stationId: string; keyId: string; now: Date },
): Promise<PosKey> {
  const row = await database
    .updateTable('posKeys')
    .set({ revokedAt: sql`coalesce(revoked_at, ${now})` })
    .where('id', '=', keyId)
    .where('stationId', '=', stationId)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw createNotFoundError('POS key', keyId);
  return serializePosKey(row);
}
