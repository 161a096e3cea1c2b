import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from './api-error';
import { cartOpened } from './cart';
import type { OfflineCache } from './offline-cache-schema';
import { isSessionChange } from './session';

export type PendingOrder = NonNullable<OfflineCache['pendingOrder']>;

/** Why no order exists. `not_confirmed` is a failed or cancelled biometric prompt. */
export type OrderRefusal = Omit<ApiError, 'code'> & { code: ApiError['code'] | 'not_confirmed' };

interface AttemptOutcome {
  orderId?: string;
  refusal?: OrderRefusal;
  /** A request that could still reach the server, so a repeat of it needs the same key. */
  retryableOrder?: PendingOrder;
}

const initialState: AttemptOutcome & { isSending: boolean } = { isSending: false };

/** The latest tap on "Reserve & pay", until its outcome has been shown. */
export const orderAttemptSlice = createSlice({
  name: 'orderAttempt',
  initialState,
  reducers: {
    attemptStarted: ({ retryableOrder }) => ({ retryableOrder, isSending: true }),
    responseLost: () => initialState,
    attemptEnded: (_state, action: PayloadAction<AttemptOutcome>) => ({
      ...action.payload,
      isSending: false,
    }),
    outcomeShown: ({ retryableOrder, isSending }) => ({ retryableOrder, isSending }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(cartOpened, (state) => ({ ...state, retryableOrder: undefined }))
      .addMatcher(isSessionChange, () => initialState),
});

export const { attemptStarted, responseLost, attemptEnded, outcomeShown } =
  orderAttemptSlice.actions;
