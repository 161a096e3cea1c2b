import { createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { accountsApi } from './endpoints/accounts';
import { benefitsApi } from './endpoints/benefits';
import { carWashApi } from './endpoints/car-wash';
import { cardsApi } from './endpoints/cards';
import { locationApi } from './endpoints/location';
import { ordersApi } from './endpoints/orders';
import { paymentsApi } from './endpoints/payments';
import { settingsApi } from './endpoints/settings';
import { stationsApi } from './endpoints/stations';
import { supportApi } from './endpoints/support';
import { offlineCacheChanged } from './offline-cache';
import type { CachedResponses } from './offline-cache-schema';
import type { RootState } from './root-reducer';
import { getServerTime } from './server-time';
import { sessionEnded } from './session';

export const listeners = createListenerMiddleware<RootState>();

/** Copies each response that `isResponse` matches into the offline cache, under `name`. */
function cacheResponses<Name extends keyof CachedResponses>(
  name: Name,
  isResponse: (
    action: unknown,
  ) => action is UnknownAction & { payload: CachedResponses[Name] | undefined },
): void {
  listeners.startListening({
    predicate: isResponse,
    effect({ payload }, { dispatch, getState }) {
      const state = getState();
      const receivedAt = {
        ...state.offlineCache.receivedAt,
        [name]: getServerTime(state).toISOString(),
      };
      dispatch(offlineCacheChanged({ [name]: payload, receivedAt }));
    },
  });
}

cacheResponses('user', accountsApi.endpoints.getUser.matchFulfilled);
cacheResponses('settings', settingsApi.endpoints.getSettings.matchFulfilled);
cacheResponses('settings', settingsApi.endpoints.updateSettings.matchFulfilled);
cacheResponses('orderSummary', ordersApi.endpoints.getOrderSummary.matchFulfilled);
cacheResponses('benefits', benefitsApi.endpoints.getBenefits.matchFulfilled);
cacheResponses('paymentMethods', paymentsApi.endpoints.getPaymentMethods.matchFulfilled);
cacheResponses('cards', cardsApi.endpoints.getCards.matchFulfilled);
cacheResponses('washVouchers', carWashApi.endpoints.getWashVouchers.matchFulfilled);
cacheResponses('nearestStation', stationsApi.endpoints.getNearestStation.matchFulfilled);
cacheResponses('supportInfo', supportApi.endpoints.getSupportInfo.matchFulfilled);

listeners.startListening({
  actionCreator: sessionEnded,
  effect(_action, { dispatch }) {
    dispatch(api.util.resetApiState());
    dispatch(locationApi.util.resetApiState());
  },
});
