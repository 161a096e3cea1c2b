import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '@/store/hooks';

/** Timers stop in the background, so a return to the foreground also ticks. */
function subscribeToClock(onTick: () => void, intervalMs = 1_000): () => void {
  const interval = setInterval(onTick, intervalMs);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/**
 * The server's current time, read again every `intervalMs` and on return to the foreground.
 * Call it in the smallest component that shows the time, because each reading renders the caller.
 */
export function useServerTime(intervalMs = 60_000): Date {
  const serverTimeOffsetMs = useAppSelector((state) => state.deviceValues.serverTimeOffsetMs);
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => subscribeToClock(() => setPhoneTimeMs(Date.now()), intervalMs), [intervalMs]);

  return new Date(phoneTimeMs + serverTimeOffsetMs);
}

/** Derives a value from the server's time each second, and renders the caller only when it changes. */
export function useServerTimeSelector<Value extends string | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  const serverTimeOffsetMs = useAppSelector((state) => state.deviceValues.serverTimeOffsetMs);
  return useSyncExternalStore(subscribeToClock, () =>
    selectValue(new Date(Date.now() + serverTimeOffsetMs)),
  );
}
