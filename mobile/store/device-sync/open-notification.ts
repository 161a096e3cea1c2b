import { router } from 'expo-router';
import type { NotificationTarget } from '@/services/notifications';
import { notificationsApi } from '../endpoints/notifications';
import type { AppThunk } from '../root-reducer';

/** `navigate` from a page would push a second copy of the tabs. */
const TAB_PATHS = ['/', '/car-wash'];

/** Handles a tap on a notification or on an inbox row. */
export function openNotification({ path, inboxId }: NotificationTarget): AppThunk {
  return (dispatch) => {
    if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissTo(path);
    else router.navigate(path);

    if (!inboxId) return;
    const { markNotificationsRead } = notificationsApi.endpoints;
    void dispatch(markNotificationsRead.initiate({ ids: [inboxId] }, { track: false }));
  };
}
