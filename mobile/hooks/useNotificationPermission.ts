import { Linking } from 'react-native';
import type { NotificationPermission } from '@/services/notifications';
import { notificationsApi } from '@/store/endpoints/notifications';
import { useServices } from './useServices';

interface NotificationPermissionState {
  /** Undefined while loading. */
  permission: NotificationPermission | undefined;
  /** Shows the system's dialog, or opens Settings when the system no longer shows it. */
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const { data: permission, refetch } = notificationsApi.useGetNotificationPermissionQuery();

  async function requestPermission(): Promise<void> {
    if (permission === 'blocked') return Linking.openSettings();
    await notifications.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
