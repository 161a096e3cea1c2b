import type { Notification } from '@gadeuk/contracts/notifications';
import {
  appendAdvertisementFooter,
  buildInboxNotification,
  canPresentInboxItem,
} from '@/utils/inbox-notifications';
import { notificationsApi } from '../endpoints/notifications';
import { supportApi } from '../endpoints/support';
import { offlineCacheChanged } from '../offline-cache';
import { saveState } from '../persistence/persisted-state';
import type { AppThunk } from '../root-reducer';
import { getServerTime } from '../server-time';
import { getTranslator } from './phone-context';

const selectInbox = notificationsApi.endpoints.getInbox.select(undefined);

function removeReadItems(unreadItems: Notification[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const presentedIds = getState().offlineCache.presentedNotificationIds;
    const unreadIds = presentedIds.filter((id) => unreadItems.some((item) => item.id === id));
    dispatch(offlineCacheChanged({ presentedNotificationIds: unreadIds }));
    for (const id of presentedIds)
      if (!unreadIds.includes(id)) await services.notifications.removeNotification(id);
  };
}

function presentItem(item: Notification): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const t = getTranslator(getState());
    let notification = buildInboxNotification(item, t);
    if (item.type === 'event') {
      const { data: support } = await dispatch(
        supportApi.endpoints.getSupportInfo.initiate(undefined, { subscribe: false }),
      );
      // An advertisement without the sender's contact waits for the next sync.
      if (!support) return;
      notification = appendAdvertisementFooter(notification, support.phone, t);
    }
    await services.notifications.presentNotification(notification);
    const presentedNotificationIds = [...getState().offlineCache.presentedNotificationIds, item.id];
    dispatch(offlineCacheChanged({ presentedNotificationIds }));
    await dispatch(saveState());
  };
}

/** Presents each unread item of the inbox's first page once, and removes it once it is read. */
export function presentInboxItems(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const firstPage = selectInbox(getState()).data?.pages[0];
    if (!firstPage) return;
    const unreadItems = firstPage.items.filter(({ readAt }) => readAt === null);
    await dispatch(removeReadItems(unreadItems));

    const { user, presentedNotificationIds } = getState().offlineCache;
    const conditions = {
      now: getServerTime(getState()),
      hasMarketingConsent: user?.consents.marketing ?? false,
    };
    const newItems = unreadItems.filter(
      (item) =>
        !presentedNotificationIds.includes(item.id) && canPresentInboxItem(item, conditions),
    );
    // Oldest first, so that the newest is on top.
    for (const item of newItems.reverse()) await dispatch(presentItem(item));
  };
}
