import { useEffect } from 'react';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/root-reducer';
import { startPolling } from '@/utils/polling';
import { useIsInForeground } from './useIsInForeground';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Polls while there is an `argument` and the app is online and in the foreground. */
export function usePolling<Argument>(
  createPoll: (argument: Argument) => AppThunk<Promise<{ isError: boolean }>>,
  argument: Argument | undefined,
): void {
  const dispatch = useAppDispatch();
  const { pollIntervalMs } = useServices();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (argument === undefined || !isOnline || !isInForeground) return;
    return startPolling(() => dispatch(createPoll(argument)), pollIntervalMs);
  }, [createPoll, argument, isOnline, isInForeground, pollIntervalMs, dispatch]);
}
