import { NOTIFICATION_CHANNELS } from '@/services/notifications';
import { createTaskQueue } from '@/utils/task-queue';
import type { AppThunk } from '../root-reducer';
import { getTranslator } from './phone-context';
import { presentInboxItems } from './present-inbox-items';
import { updateReminders } from './update-reminders';

// Concurrent updates could present an item twice, or schedule a reminder after its removal.
const enqueueUpdate = createTaskQueue();

/** Android shows its permission dialog only after a channel exists. */
export function saveNotificationChannels(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    enqueueUpdate(async () => {
      const t = getTranslator(getState());
      for (const channel of NOTIFICATION_CHANNELS)
        await services.notifications.saveChannel(channel, t(`notifications.channels.${channel}`));
    });
}

/** Makes the phone's scheduled and presented notifications match the store. Safe to repeat. */
export function updateNotifications(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { notifications } }) =>
    enqueueUpdate(async () => {
      const { endReason } = getState().session;
      if (endReason === 'signedOut' || endReason === 'deleted')
        return notifications.removeAllNotifications();

      const isGranted = (await notifications.getPermission()) === 'granted';
      const isEnabled = isGranted && (getState().offlineCache.settings?.notifications ?? false);
      await dispatch(updateReminders(isEnabled));
      if (isEnabled) await dispatch(presentInboxItems());
    });
}
