import { problemSchema } from '@gadeuk/contracts/problems';
import {
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
} from '@reduxjs/toolkit/query/react';
import type { ApiError } from './api-error';
import { reachabilityChanged } from './connection';
import { type DeviceValues, deviceValuesChanged } from './device-values';
import { sessionEnded } from './session';
import type { ThunkDependencies } from './thunk-dependencies';

/** Longer than the server's 8 s gateway timeout, so that its answer arrives first. */
const REQUEST_TIMEOUT_MS = 15_000;
/** A smaller change is network latency, and would only make countdowns jump. */
const MIN_OFFSET_CHANGE_MS = 2_000;

interface RequestState {
  session: { token?: string };
  deviceValues: DeviceValues;
}

function getRequestState(queryApi: BaseQueryApi): RequestState {
  return queryApi.getState() as RequestState;
}

function updateServerTimeOffset(queryApi: BaseQueryApi, response: Response | undefined): void {
  const serverTime = response?.headers.get('x-server-time');
  if (!serverTime) return;
  const serverTimeOffsetMs = Date.parse(serverTime) - Date.now();
  const changeMs = serverTimeOffsetMs - getRequestState(queryApi).deviceValues.serverTimeOffsetMs;
  if (Math.abs(changeMs) >= MIN_OFFSET_CHANGE_MS)
    queryApi.dispatch(deviceValuesChanged({ serverTimeOffsetMs }));
}

/** Sends a request with the session token, and reports every failure as an `ApiError`. */
export const sendApiRequest: BaseQueryFn<string | FetchArgs, unknown, ApiError> = async (
  request,
  queryApi,
) => {
  const { services } = queryApi.extra as ThunkDependencies;
  const { token } = getRequestState(queryApi).session;
  const { data, error, meta } = await fetchBaseQuery({
    baseUrl: services.apiBaseUrl,
    fetchFn: services.fetch,
    timeout: REQUEST_TIMEOUT_MS,
    responseHandler: 'content-type',
    isJsonContentType: (headers) => headers.get('content-type')?.includes('json') ?? false,
    prepareHeaders(headers) {
      if (token) headers.set('authorization', `Bearer ${token}`);
      // The server does not count such a request as activity, which would postpone dormancy.
      if (services.isInBackground()) headers.set('x-background-sync', '1');
    },
  })(request, queryApi, {});

  // A late response to one account must not reach the next.
  if (getRequestState(queryApi).session.token !== token)
    return { error: { code: 'unauthenticated' } };

  // An error without a problem body came from the network or from a proxy.
  const problem = problemSchema.safeParse(error?.data).data;
  queryApi.dispatch(reachabilityChanged(!error || problem !== undefined));
  updateServerTimeOffset(queryApi, meta?.response);
  if (!error) return { data };

  if (token && problem?.code === 'unauthenticated') queryApi.dispatch(sessionEnded('expired'));
  return { error: problem ?? { code: 'network_error' } };
};
