import type { GrantAudience } from '@gadeuk/contracts/grants';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';

/** A `from` item named `recipients`, with the `id` of each user in `audience`. */
export function buildRecipientTable(audience: GrantAudience): RawBuilder<{ id: string }> {
  return sql`(
    select id from users
    where status <> 'deleted' and (${audience === 'all'} or member_level = 'full')
  ) as recipients`;
}

export async function countRecipients(
  database: Database,
  audience: GrantAudience,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from ${buildRecipientTable(audience)}`.execute(database);
  return rows[0]!.count;
}
