import { accountsApi } from '../endpoints/accounts';
import { benefitsApi } from '../endpoints/benefits';
import { cardsApi } from '../endpoints/cards';
import { notificationsApi } from '../endpoints/notifications';
import { ordersApi } from '../endpoints/orders';
import { settingsApi } from '../endpoints/settings';
import { stationsApi } from '../endpoints/stations';
import { offlineCacheChanged } from '../offline-cache';
import { saveState } from '../persistence/persisted-state';
import type { AppThunk } from '../root-reducer';
import { getServerTime } from '../server-time';
import { selectIsSignedIn } from '../session';
import { updateNotifications } from './update-notifications';
import { updateWidget } from './update-widget';

const FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Refreshes the price by the station's ID, so that no position is read or sent in the background. */
function refreshNearestStation(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { nearestStation } = getState().offlineCache;
    if (!nearestStation) return;
    const result = await dispatch(
      stationsApi.endpoints.getStation.initiate(nearestStation.id, FETCH_OPTIONS),
    );
    if (!result.isSuccess) return;
    const now = getServerTime(getState()).toISOString();
    dispatch(
      offlineCacheChanged({
        nearestStation: { ...nearestStation, ...result.data },
        receivedAt: { ...getState().offlineCache.receivedAt, nearestStation: now },
      }),
    );
  };
}

/** A request that fails leaves its cached response in use. */
function refreshCache(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all([
      dispatch(accountsApi.endpoints.getUser.initiate(undefined, FETCH_OPTIONS)),
      dispatch(settingsApi.endpoints.getSettings.initiate(undefined, FETCH_OPTIONS)),
      dispatch(ordersApi.endpoints.getOrderSummary.initiate(undefined, FETCH_OPTIONS)),
      dispatch(notificationsApi.endpoints.getInbox.initiate(undefined, FETCH_OPTIONS)),
    ]);
    const widgetContent = getState().offlineCache.settings?.widgetContent;
    if (widgetContent === 'nearest') await dispatch(refreshNearestStation());
    if (widgetContent === 'benefits') {
      await Promise.all([
        dispatch(benefitsApi.endpoints.getBenefits.initiate(undefined, FETCH_OPTIONS)),
        dispatch(cardsApi.endpoints.getCards.initiate(undefined, FETCH_OPTIONS)),
      ]);
    }
  };
}

export function syncInBackground(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsSignedIn(getState())) await dispatch(refreshCache());
    await Promise.all([dispatch(updateWidget()), dispatch(updateNotifications())]);
    // The operating system can suspend the process as soon as the task returns.
    await dispatch(saveState());
  };
}
