import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '@/store/hooks';

/**
 * The server's current time, read again every `intervalMs` and on return to the foreground.
 * Call it in the smallest component that shows the time, because each reading renders the caller.
 */
export function useServerTime(intervalMs = 60_000): Date {
  const serverTimeOffsetMs = useAppSelector((state) => state.deviceValues.serverTimeOffsetMs);
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => {
    const readPhoneTime = (): void => setPhoneTimeMs(Date.now());
    const interval = setInterval(readPhoneTime, intervalMs);
    const subscription = AppState.addEventListener('change', readPhoneTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);

  return new Date(phoneTimeMs + serverTimeOffsetMs);
}
