import type { List } from '@gadeuk/contracts/primitives';
import { useEffect, useState } from 'react';
import type { QueryResult } from '@/store/query-result';

/** The part of an infinite query hook's result that a list renders from. */
export interface PagedQueryResult<Item> extends QueryResult<{ pages: List<Item>[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

/**
 * Returns a list's `onEndReached`. A list reports its end only once, so a request that arrives
 * during a refresh, or after an error, waits until the query can serve it.
 */
export function useNextPageLoader({
  data,
  error,
  hasNextPage,
  isFetching,
  fetchNextPage,
}: PagedQueryResult<unknown>): () => void {
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const pageCount = data?.pages.length ?? 0;
  const shouldFetch = pageCount < requestedPageCount && hasNextPage && !isFetching && !error;

  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return () => setRequestedPageCount(pageCount + 1);
}
