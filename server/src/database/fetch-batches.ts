import { type Expression, sql } from 'kysely';
import { BATCH_SIZE } from '../utils/iterate-batches';
import type { Transaction } from './connection';

/** Reads `query` through a cursor, which sees no later write. A transaction has one at a time. */
export async function* fetchBatches<Row>(
  transaction: Transaction,
  query: Expression<Row>,
): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for ${query}`.execute(transaction);
  const fetchQuery = sql<Row>`fetch ${sql.lit(BATCH_SIZE)} from batches`;
  let { rows } = await fetchQuery.execute(transaction);
  while (rows.length > 0) {
    yield rows;
    ({ rows } = await fetchQuery.execute(transaction));
  }
  await sql`close batches`.execute(transaction);
}
