import { useEffect } from 'react';
import { useNotificationSync } from '@/hooks/useNotificationSync';
import { useServices } from '@/hooks/useServices';
import { useWidgetSync } from '@/hooks/useWidgetSync';
import { openNotification } from '@/store/device-sync/open-notification';
import { useAppDispatch } from '@/store/hooks';

/** Connects the signed-in account to the phone's notifications and home-screen widget. */
export function DeviceSync(): null {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  useNotificationSync();
  useWidgetSync();

  useEffect(
    () => notifications.addTapListener((target) => dispatch(openNotification(target))),
    [notifications, dispatch],
  );

  return null;
}
