import { useAppSelector } from '@/store/hooks';

/** False in airplane mode or without signal. Actions that need the server are then disabled. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}
