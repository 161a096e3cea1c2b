import { useAppSelector } from '@/store/hooks';

/** `useRefetchTriggers` copies the app state into RTK Query's `focused`. */
export function useIsInForeground(): boolean {
  return useAppSelector((state) => state.api.config.focused);
}
