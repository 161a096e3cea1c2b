import type { PointEntry } from '@gadeuk/contracts/benefits';
import type { List } from '@gadeuk/contracts/primitives';
import type { Database } from '../../database/connection';
import { buildPage } from '../../utils/build-page';

const PAGE_SIZE = 30;

/** Newest first. `cursor` is the ID of the previous page's last entry. */
export async function listPointEntries(
  database: Database,
  userId: string,
  cursor: number | undefined,
): Promise<List<PointEntry>> {
  const rows = await database
    .selectFrom('pointEntries')
    .select(['id', 'type', 'amount', 'description', 'createdAt'])
    .where('userId', '=', userId)
    .$if(cursor !== undefined, (query) => query.where('id', '<', cursor!))
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return buildPage(rows, {
    pageSize: PAGE_SIZE,
    getCursor: (row) => row.id,
    serializeRow: (row) => ({ ...row, id: String(row.id), createdAt: row.createdAt.toISOString() }),
  });
}
