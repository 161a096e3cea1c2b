import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import { useSyncExternalStore } from 'react';
import { useAppSelector } from '@/store/hooks';
import { getServerTime } from '@/store/server-time';

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, 1_000);
  return () => clearInterval(interval);
}

/** Today in Seoul by the server's clock, as `YYYY-MM-DD`. It renders the caller at midnight. */
export function useSeoulDate(): string {
  const deviceValues = useAppSelector((state) => state.deviceValues);
  return useSyncExternalStore(subscribeToClock, () =>
    getSeoulDate(getServerTime({ deviceValues })),
  );
}
