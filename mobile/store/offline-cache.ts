import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { type OfflineCache, offlineCacheSchema } from './offline-cache-schema';
import { isSessionChange } from './session';

const initialState = offlineCacheSchema.parse({});

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    // Equal values keep their identity, so an unchanged response causes no render and no write.
    offlineCacheChanged: (state, action: PayloadAction<Partial<OfflineCache>>): OfflineCache =>
      copyWithStructuralSharing(original(state), { ...original(state)!, ...action.payload }),
  },
  extraReducers: (builder) => builder.addMatcher(isSessionChange, () => initialState),
});

export const { offlineCacheChanged } = offlineCacheSlice.actions;
