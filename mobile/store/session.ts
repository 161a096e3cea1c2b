import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  token?: string;
  /** Why the previous session ended, for the message on Welcome. */
  endReason?: SessionEndReason;
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<{ token: string }>) => ({
      token: action.payload.token,
    }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason>) => ({
      endReason: action.payload,
    }),
  },
  selectors: { selectIsSignedIn: (session) => session.token !== undefined },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectIsSignedIn } = sessionSlice.selectors;

/** Every slice that holds an account's data resets on these actions. */
export const isSessionChange = isAnyOf(sessionStarted, sessionEnded);
