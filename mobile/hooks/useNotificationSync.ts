import { useEffect } from 'react';
import { selectActiveOrder } from '@/store/active-order';
import {
  saveNotificationChannels,
  updateNotifications,
} from '@/store/device-sync/update-notifications';
import { notificationsApi } from '@/store/endpoints/notifications';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useCachedQuery } from './useCachedQuery';
import { useLanguage } from './useLanguage';
import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';

/** 5 minutes on a phone. */
const POLL_INTERVALS_PER_INBOX_SYNC = 100;

/** Syncs the inbox in the foreground, and updates the phone's notifications when an input changes. */
export function useNotificationSync(): void {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { pollIntervalMs } = useServices();
  const { permission } = useNotificationPermission();
  const { data: user } = useCachedQuery('user');
  const { data: settings } = useCachedQuery('settings');
  const activeOrder = useAppSelector(selectActiveOrder);
  const serverTimeOffsetMs = useAppSelector((state) => state.deviceValues.serverTimeOffsetMs);
  const { inboxSyncTime } = notificationsApi.useGetInboxInfiniteQuery(undefined, {
    pollingInterval: pollIntervalMs * POLL_INTERVALS_PER_INBOX_SYNC,
    skipPollingIfUnfocused: true,
    selectFromResult: ({ fulfilledTimeStamp }) => ({ inboxSyncTime: fulfilledTimeStamp }),
  });

  useEffect(() => {
    void dispatch(saveNotificationChannels());
  }, [dispatch, language]);

  useEffect(() => {
    void dispatch(updateNotifications());
  }, [
    dispatch,
    language,
    permission,
    user,
    settings,
    activeOrder,
    serverTimeOffsetMs,
    inboxSyncTime,
  ]);

  // The end of the session unmounts the caller.
  useEffect(() => () => void dispatch(updateNotifications()), [dispatch]);
}
