import type { Notification } from '@gadeuk/contracts/notifications';
import { getSeoulDate, getSeoulTimeOfDay } from '@gadeuk/contracts/seoul-time';
import type { TFunction } from 'i18next';
import type { LocalNotification } from '@/services/notifications';
import { getLastEventDate } from './events';

/** An older item stays in the inbox only, so that a new phone does not present a backlog. */
const MAX_PRESENTED_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** The text and the destination of an inbox item, for its row and for its notification. */
export function buildInboxNotification(
  { id, type, params }: Notification,
  t: TFunction,
): LocalNotification {
  switch (type) {
    case 'event':
      return {
        id,
        channel: 'events',
        title: t('notifications.event.title', params),
        body: t('notifications.event.body', { lastDate: getLastEventDate(params) }),
        target: { path: `/events/${params.eventId}`, inboxId: id },
      };
    case 'couponExpiry':
      return {
        id,
        channel: 'coupons',
        title: t(`notifications.couponExpiry.${params.couponKind}`),
        body: t('notifications.couponExpiry.body', params),
        target: { path: params.couponKind === 'wash' ? '/car-wash' : '/coupons', inboxId: id },
      };
    case 'dormancy':
      return {
        id,
        channel: 'account',
        title: t('notifications.dormancy.title'),
        body: t('notifications.dormancy.body', params),
        target: { path: '/account', inboxId: id },
      };
  }
}

/** Article 50 of Korea's Network Act requires the sender, a contact and a way to opt out. */
export function appendAdvertisementFooter(
  notification: LocalNotification,
  supportPhone: string,
  t: TFunction,
): LocalNotification {
  const footer = t('notifications.event.footer', { supportPhone });
  return { ...notification, body: `${notification.body}\n${footer}` };
}

/** The same article requires a separate consent from 21:00 to 08:00, which the app does not ask for. */
function isAdvertisingTime(time: Date): boolean {
  const timeOfDay = getSeoulTimeOfDay(time);
  return timeOfDay >= '08:00' && timeOfDay < '21:00';
}

export function canPresentInboxItem(
  { type, params, createdAt }: Notification,
  { now, hasMarketingConsent }: { now: Date; hasMarketingConsent: boolean },
): boolean {
  if (now.getTime() - Date.parse(createdAt) > MAX_PRESENTED_AGE_MS) return false;
  switch (type) {
    case 'event':
      return hasMarketingConsent && isAdvertisingTime(now) && now < new Date(params.endAt);
    case 'couponExpiry':
      return getSeoulDate(now) <= params.validTo;
    case 'dormancy':
      return true;
  }
}
