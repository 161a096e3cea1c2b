import type { List } from '@gadeuk/contracts/primitives';

/** `null` requests the first page. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of every paged list. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: List<unknown>) => lastPage.nextCursor,
};
