import type { Provider } from '@gadeuk/contracts/accounts';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

export type SignInFailure =
  | 'cancelled'
  | 'timedOut'
  | 'providerError'
  | 'providerUnavailable'
  | 'browserUnavailable'
  | 'serverUnreachable';

export interface SignInAttempt {
  provider: Provider;
  /** `authorizing` lasts until the redirect arrives, and `exchanging` until the session starts. */
  status: 'authorizing' | 'exchanging' | SignInFailure;
}

interface SessionState {
  token?: string;
  /** True from a new user's sign-in until Terms opens. */
  isOnboardingPending?: boolean;
  /** Why the previous session ended, for the message on Welcome. */
  endReason?: SessionEndReason;
  signInAttempt?: SignInAttempt;
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signInAttemptChanged(state, action: PayloadAction<SignInAttempt>) {
      state.signInAttempt = action.payload;
      state.endReason = undefined;
    },
    sessionStarted: (_state, action: PayloadAction<{ token: string; isNewUser?: boolean }>) => ({
      token: action.payload.token,
      isOnboardingPending: action.payload.isNewUser,
    }),
    onboardingOpened(state) {
      state.isOnboardingPending = false;
    },
    sessionEnded: (_state, action: PayloadAction<SessionEndReason>) => ({
      endReason: action.payload,
    }),
  },
  selectors: {
    selectIsSignedIn: (session) => session.token !== undefined,
    /** The router ignores a navigation to `/` while the user is signed out. */
    selectStartPath: (session) => (session.token === undefined ? '/welcome' : '/'),
    /** The provider of the sign-in that is in progress. */
    selectActiveProvider: ({ signInAttempt }) =>
      signInAttempt?.status === 'authorizing' || signInAttempt?.status === 'exchanging'
        ? signInAttempt.provider
        : undefined,
  },
});

export const { signInAttemptChanged, sessionStarted, onboardingOpened, sessionEnded } =
  sessionSlice.actions;
export const { selectIsSignedIn, selectStartPath, selectActiveProvider } = sessionSlice.selectors;

/** Every slice that stores an account's data resets on these actions. */
export const isSessionChange = isAnyOf(sessionStarted, sessionEnded);
