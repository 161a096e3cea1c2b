/** `blocked` is a denial that only the system's Settings can change. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** Android's channels, which the user can silence one by one. */
export const NOTIFICATION_CHANNELS = ['reservation', 'coupons', 'events', 'account'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** What a tap on a notification opens. */
export type NotificationTarget = {
  path: string;
  /** The inbox item that the tap marks as read. */
  inboxId?: string;
};

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Creates the Android channel, or renames it. */
  saveChannel(channel: NotificationChannel, name: string): Promise<void>;
  presentNotification(notification: LocalNotification): Promise<void>;
  /** `deliveryTime` is by the phone's clock. */
  scheduleNotification(notification: LocalNotification, deliveryTime: Date): Promise<void>;
  /** Removes a notification, whether it is scheduled or already presented. */
  removeNotification(id: string): Promise<void>;
  removeAllNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns an unsubscriber. */
  addTapListener(listener: (target: NotificationTarget) => void): () => void;
}
