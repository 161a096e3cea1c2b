import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ConnectionStatus = 'connected' | 'offline' | 'unreachable';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isServerReachable: true },
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      // Requests that failed while offline say nothing about the server.
      if (action.payload && !state.isOnline) state.isServerReachable = true;
      state.isOnline = action.payload;
    },
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectConnectionStatus({ isOnline, isServerReachable }): ConnectionStatus {
      if (!isOnline) return 'offline';
      return isServerReachable ? 'connected' : 'unreachable';
    },
  },
});

export const { connectivityChanged, reachabilityChanged } = connectionSlice.actions;
export const { selectConnectionStatus } = connectionSlice.selectors;
