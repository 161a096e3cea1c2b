import type { List } from '@gadeuk/contracts/primitives';

interface PageOptions<Row, Item> {
  pageSize: number;
  /** The value after which the next page starts. */
  getCursor(row: Row): string | number;
  serializeRow(row: Row): Item;
}

/** `rows` is the result of a query for `pageSize` + 1 rows. The extra row means that a page follows. */
export function buildPage<Row, Item>(
  rows: Row[],
  { pageSize, getCursor, serializeRow }: PageOptions<Row, Item>,
): List<Item> {
  return {
    items: rows.slice(0, pageSize).map(serializeRow),
    nextCursor: rows.length > pageSize ? String(getCursor(rows[pageSize - 1]!)) : undefined,
  };
}
