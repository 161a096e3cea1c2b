import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '@/store/hooks';

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, 1_000);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** By the server's clock. Unlike `useCountdown`, it renders its caller only when the result changes. */
export function useIsPastDeadline(deadlineMs: number): boolean {
  const serverTimeOffsetMs = useAppSelector((state) => state.deviceValues.serverTimeOffsetMs);
  return useSyncExternalStore(
    subscribeToClock,
    () => Date.now() + serverTimeOffsetMs >= deadlineMs,
  );
}
