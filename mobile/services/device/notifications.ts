import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  NotificationTarget,
} from '../notifications';

// Without a handler, a notification that arrives in the foreground is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android can report `granted` while the app's notifications are switched off in Settings.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

async function submitRequest(
  { id, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target, sound: true },
    trigger,
  });
}

export const deviceNotifications: NotificationService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

  async saveChannel(channel, name) {
    if (Platform.OS !== 'android') return;
    const { HIGH, DEFAULT } = Notifications.AndroidImportance;
    const importance = channel === 'reservation' ? HIGH : DEFAULT;
    await Notifications.setNotificationChannelAsync(channel, { name, importance });
  },

  presentNotification: (notification) =>
    submitRequest(notification, { channelId: notification.channel }),

  scheduleNotification: (notification, deliveryTime) =>
    submitRequest(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: deliveryTime,
      channelId: notification.channel,
    }),

  async removeNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async removeAllNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  addTapListener(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data as NotificationTarget);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
