import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { connectionSlice } from './connection';
import { deviceValuesSlice } from './device-values';
import { offlineCacheSlice } from './offline-cache';
import { sessionSlice } from './session';
import type { ThunkDependencies } from './thunk-dependencies';

export const rootReducer = combineSlices(
  api,
  sessionSlice,
  connectionSlice,
  deviceValuesSlice,
  offlineCacheSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
