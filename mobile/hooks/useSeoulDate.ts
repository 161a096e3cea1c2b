import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import { useServerTimeSelector } from './useServerTime';

/** Today in Seoul by the server's clock, as `YYYY-MM-DD`. It renders the caller at midnight. */
export function useSeoulDate(): string {
  return useServerTimeSelector(getSeoulDate);
}
