import { useServerTime } from './useServerTime';

/** Whole seconds until `deadline` (ISO 8601) in server time, never below 0. */
export function useCountdown(deadline: string): number {
  const now = useServerTime(1_000);
  return Math.max(0, Math.floor((Date.parse(deadline) - now.getTime()) / 1_000));
}
