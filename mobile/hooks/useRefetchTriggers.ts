import { useEffect } from 'react';
import { AppState } from 'react-native';
import { api } from '@/store/api';
import { connectivityChanged, selectConnectionStatus } from '@/store/connection';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useServices } from './useServices';

const POLL_INTERVALS_PER_RETRY = 5;
const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;

/** Refetches the queries in use on return to the foreground and when the connection returns. */
export function useRefetchTriggers(): void {
  const dispatch = useAppDispatch();
  const { connectivity, pollIntervalMs } = useServices();
  const isRetrying = useAppSelector(
    (state) => selectConnectionStatus(state) === 'unreachable' && state.api.config.focused,
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      dispatch(status === 'active' ? onFocus() : onFocusLost()),
    );
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    let wasOnline = true;
    return connectivity.addListener((isOnline) => {
      dispatch(connectivityChanged(isOnline));
      if (isOnline !== wasOnline) dispatch(isOnline ? onOnline() : onOffline());
      wasOnline = isOnline;
    });
  }, [connectivity, dispatch]);

  useEffect(() => {
    if (!isRetrying) return;
    const interval = setInterval(
      () => dispatch(onOnline()),
      pollIntervalMs * POLL_INTERVALS_PER_RETRY,
    );
    return () => clearInterval(interval);
  }, [isRetrying, pollIntervalMs, dispatch]);
}
