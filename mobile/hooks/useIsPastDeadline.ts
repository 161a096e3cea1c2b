import { useServerTimeSelector } from './useServerTime';

/** By the server's clock. Unlike `useCountdown`, it renders its caller only when the result changes. */
export function useIsPastDeadline(deadlineMs: number): boolean {
  return useServerTimeSelector((now) => now.getTime() >= deadlineMs);
}
