import type { AuditEntry, AuditFields, AuditQuery } from '@gadeuk/contracts/operators';
import type { List } from '@gadeuk/contracts/primitives';
import { getEndOfSeoulDate, getStartOfSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { Database } from '../../database/connection';
import { buildPage } from '../../utils/build-page';
import { selectAuditParameters, selectAuditResult } from './audit-fields';

const PAGE_SIZE = 100;

interface AuditedRequest {
  operatorKeyId: string | null;
  action: string;
  body?: unknown;
  createdAt: Date;
}

/** Returns the ID of the entry. */
export async function startAuditEntry(
  database: Database,
  { body, ...columns }: AuditedRequest,
): Promise<number> {
  const { id } = await database
    .insertInto('auditEntries')
    .values({ ...columns, parameters: JSON.stringify(selectAuditParameters(body)) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function finishAuditEntry(
  database: Database,
  entryId: number,
  { statusCode, body }: { statusCode: number; body: AuditFields },
): Promise<void> {
  await database
    .updateTable('auditEntries')
    .set({ statusCode, result: JSON.stringify(selectAuditResult(statusCode, body)) })
    .where('id', '=', entryId)
    .execute();
}

/** Newest first. */
export async function listAuditEntries(
  database: Database,
  { operatorKeyId, date, cursor }: AuditQuery,
): Promise<List<AuditEntry>> {
  let query = database
    .selectFrom('auditEntries as entry')
    .leftJoin('operatorKeys', 'operatorKeys.id', 'entry.operatorKeyId')
    .selectAll('entry')
    .select('operatorKeys.name as operatorKeyName')
    .orderBy('entry.id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (operatorKeyId) query = query.where('entry.operatorKeyId', '=', operatorKeyId);
  if (cursor) query = query.where('entry.id', '<', cursor);
  if (date) {
    query = query
      .where('entry.createdAt', '>=', getStartOfSeoulDate(date))
      .where('entry.createdAt', '<=', getEndOfSeoulDate(date));
  }

  return buildPage(await query.execute(), {
    pageSize: PAGE_SIZE,
    getCursor: (row) => row.id,
    serializeRow: (row) => ({
      ...row,
      parameters: row.parameters as AuditFields,
      result: row.result as AuditFields,
      createdAt: row.createdAt.toISOString(),
    }),
  });
}
