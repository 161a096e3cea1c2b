import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  NotificationService,
  NotificationTarget,
} from '@/services/notifications';

export class FakeNotifications implements NotificationService {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system's permission dialog. */
  requestAnswer: NotificationPermission = 'granted';
  readonly channelNames: Partial<Record<NotificationChannel, string>> = {};
  /** The notification centre. A repeated `id` is kept, so that a test can detect it. */
  presented: LocalNotification[] = [];
  readonly scheduled = new Map<string, LocalNotification & { deliveryTime: Date }>();
  private tapListener?: (target: NotificationTarget) => void;
  private launchTarget?: NotificationTarget;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'requestable') this.permission = this.requestAnswer;
    return this.permission;
  }

  async saveChannel(channel: NotificationChannel, name: string): Promise<void> {
    this.channelNames[channel] = name;
  }

  async presentNotification(notification: LocalNotification): Promise<void> {
    this.presented.push(notification);
  }

  async scheduleNotification(notification: LocalNotification, deliveryTime: Date): Promise<void> {
    this.scheduled.set(notification.id, { ...notification, deliveryTime });
  }

  async removeNotification(id: string): Promise<void> {
    this.scheduled.delete(id);
    this.presented = this.presented.filter((notification) => notification.id !== id);
  }

  async removeAllNotifications(): Promise<void> {
    this.scheduled.clear();
    this.presented = [];
  }

  addTapListener(listener: (target: NotificationTarget) => void): () => void {
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = undefined;
    this.tapListener = listener;
    return () => (this.tapListener = undefined);
  }

  /** While the app is closed, the tap is reported at its next launch. */
  tapNotification({ target }: LocalNotification): void {
    if (this.tapListener) this.tapListener(target);
    else this.launchTarget = target;
  }
}
