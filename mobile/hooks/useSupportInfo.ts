import type { SupportInfo } from '@gadeuk/contracts/support';
import { useEffect } from 'react';
import type { QueryResult } from '@/store/query-result';
import { useCachedQuery } from './useCachedQuery';
import { useServerTime } from './useServerTime';

export type SupportStatus = Pick<SupportInfo, 'isOpen' | 'nextChangeAt'>;

/** From `nextChangeAt` on, `status` is `undefined` until the server has answered again. */
export function useSupportInfo(): QueryResult<SupportInfo> & { status?: SupportStatus } {
  const { data, error, refetch } = useCachedQuery('supportInfo');
  const nowMs = useServerTime().getTime();
  const isOutdated = data !== undefined && Date.parse(data.nextChangeAt) <= nowMs;

  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);

  return { data, error, refetch, status: isOutdated ? undefined : data };
}
