import type { PointEntry } from '@gadeuk/contracts/benefits';
import type { List } from '@gadeuk/contracts/primitives';
import type { Database } from '../../database/connection';

const PAGE_SIZE = 30;

/** Newest first. `cursor` is the ID of the previous page's last entry. */
export async function listPointEntries(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<List<PointEntry>> {
  const rows = await database
    .selectFrom('pointEntries')
    .select(['id', 'type', 'amount', 'description', 'createdAt'])
    .where('userId', '=', userId)
    .$if(cursor !== undefined, (query) => query.where('id', '<', Number(cursor)))
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows
    .slice(0, PAGE_SIZE)
    .map((row) => ({ ...row, id: String(row.id), createdAt: row.createdAt.toISOString() }));
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1)?.id : undefined };
}
