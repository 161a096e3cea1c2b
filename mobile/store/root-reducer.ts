import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { cartSlice } from './cart';
import { connectionSlice } from './connection';
import { deviceValuesSlice } from './device-values';
import { locationApi } from './endpoints/location';
import { offlineCacheSlice } from './offline-cache';
import { orderAttemptSlice } from './order-attempt';
import { sessionSlice } from './session';
import type { ThunkDependencies } from './thunk-dependencies';

export const rootReducer = combineSlices(
  api,
  locationApi,
  sessionSlice,
  connectionSlice,
  deviceValuesSlice,
  offlineCacheSlice,
  cartSlice,
  orderAttemptSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
