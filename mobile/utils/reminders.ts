import { getDeletionTime, getDormancyTime } from '@gadeuk/contracts/dormancy';
import type { FuelOrder } from '@gadeuk/contracts/orders';
import type { TFunction } from 'i18next';
import type { LocalNotification } from '@/services/notifications';

const CODE_REMINDER_LEAD_MS = 5 * 60 * 1000;

export interface Reminder extends Omit<LocalNotification, 'id'> {
  /** By the server's clock. */
  time: Date;
}

/** It omits the code, because a lock screen shows it to anyone. */
export function buildCodeReminder({ id, station, expiresAt }: FuelOrder, t: TFunction): Reminder {
  return {
    time: new Date(Date.parse(expiresAt) - CODE_REMINDER_LEAD_MS),
    channel: 'reservation',
    title: t('notifications.codeReminder.title', { expiresAt }),
    body: t('notifications.codeReminder.body', { stationName: station.name }),
    target: { path: `/reservation/${id}` },
  };
}

export function buildDormancyReminder(lastActiveAt: Date, t: TFunction): Reminder {
  const deletionAt = getDeletionTime(lastActiveAt).toISOString();
  return {
    time: getDormancyTime(lastActiveAt),
    channel: 'account',
    title: t('notifications.dormancyReminder.title'),
    body: t('notifications.dormancyReminder.body', { deletionAt }),
    target: { path: '/' },
  };
}
