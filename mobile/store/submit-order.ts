import type { FuelOrder, OrderRequest } from '@gadeuk/contracts/orders';
import { randomUUID } from 'expo-crypto';
import { shallowEqual } from 'react-redux';
import { cacheOrder } from './active-order';
import { api } from './api';
import { type ApiError, getApiError } from './api-error';
import { ordersApi } from './endpoints/orders';
import { settingsApi } from './endpoints/settings';
import { offlineCacheChanged } from './offline-cache';
import {
  attemptEnded,
  attemptStarted,
  type OrderRefusal,
  type PendingOrder,
  responseLost,
} from './order-attempt';
import { storeOrder } from './order-updates';
import { saveState } from './persistence/persisted-state';
import type { AppThunk, RootState } from './root-reducer';

/** After these errors an order may exist. */
const UNKNOWN_OUTCOME_CODES: ApiError['code'][] = [
  'network_error',
  'internal_error',
  'service_unavailable',
  'request_in_progress',
];
/** The server replays these for the same key, so another attempt needs a new one. */
const REPLAYED_CODES: ApiError['code'][] = ['payment_declined', 'payment_timeout'];

/** True from the tap until the refusal or the reservation is on screen. */
export function selectIsSubmittingOrder({ orderAttempt, offlineCache }: RootState): boolean {
  return Boolean(orderAttempt.isSending || offlineCache.pendingOrder || orderAttempt.orderId);
}

function acceptOrder(order: FuelOrder): AppThunk {
  return (dispatch, getState) => {
    dispatch(cacheOrder(order));
    dispatch(storeOrder(order));
    dispatch(attemptEnded({ orderId: order.id }));
    dispatch(offlineCacheChanged({ pendingOrder: undefined }));
    dispatch(api.util.invalidateTags(['Orders', 'Discounts']));
    // The server makes a first order's fuel type the default.
    if (!getState().offlineCache.settings?.defaultFuelType)
      dispatch(settingsApi.util.prefetch('getSettings', undefined, { force: true }));
  };
}

function refuseOrder(refusal: OrderRefusal, retryableOrder?: PendingOrder): AppThunk {
  return (dispatch) => {
    dispatch(attemptEnded({ refusal, retryableOrder }));
    dispatch(offlineCacheChanged({ pendingOrder: undefined }));
  };
}

function confirmPayment(promptMessage: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { services: { biometrics } }) => {
    const isRequired = getState().deviceValues.confirmsPayments && (await biometrics.isEnrolled());
    return !isRequired || biometrics.authenticateUser(promptMessage);
  };
}

function sendOrder(pendingOrder: PendingOrder): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(offlineCacheChanged({ pendingOrder }));
    await dispatch(saveState());
    const result = await dispatch(
      ordersApi.endpoints.createOrder.initiate(pendingOrder, { track: false }),
    );
    if (result.data) return dispatch(acceptOrder(result.data));

    const error = getApiError(result.error);
    // The session has ended, which has reset the attempt.
    if (error.code === 'unauthenticated') return;
    if (UNKNOWN_OUTCOME_CODES.includes(error.code)) dispatch(responseLost());
    else if (REPLAYED_CODES.includes(error.code)) dispatch(refuseOrder(error));
    else {
      dispatch(refuseOrder(error, pendingOrder));
      // Any other refusal means that the form was built from outdated responses.
      dispatch(api.util.invalidateTags(['Orders', 'Discounts', 'PaymentMethods']));
    }
  };
}

/** The outcome goes to `orderAttempt`, so it is shown even when the user has left the form. */
export function submitOrder(request: OrderRequest, promptMessage: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsSubmittingOrder(getState())) return;
    const { retryableOrder } = getState().orderAttempt;
    dispatch(attemptStarted());

    const isConfirmed = await dispatch(confirmPayment(promptMessage)).catch(() => false);
    if (!isConfirmed) {
      dispatch(attemptEnded({ refusal: { code: 'not_confirmed' }, retryableOrder }));
      return;
    }
    const isRetry = retryableOrder && shallowEqual(retryableOrder.request, request);
    await dispatch(sendOrder(isRetry ? retryableOrder : { idempotencyKey: randomUUID(), request }));
  };
}

/** Asks once for the outcome of a request whose response never arrived. */
export function checkPendingOrder(
  pendingOrder: PendingOrder,
): AppThunk<Promise<{ isError: boolean }>> {
  return async (dispatch, getState) => {
    const result = await dispatch(
      ordersApi.endpoints.getOrderAttempt.initiate(pendingOrder.idempotencyKey, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    // A concurrent check has already reported the outcome.
    if (getState().offlineCache.pendingOrder !== pendingOrder) return result;

    if (result.data?.order) dispatch(acceptOrder(result.data.order));
    else if (result.data?.status === 'failed') dispatch(refuseOrder({ code: 'network_error' }));
    else if (getApiError(result.error).code === 'not_found')
      dispatch(refuseOrder({ code: 'network_error' }, pendingOrder));
    return result;
  };
}
