import { accountsApi } from './endpoints/accounts';
import type { AppThunk } from './root-reducer';
import { sessionEnded } from './session';

/** Ends the session on the phone first, so that it works offline and on a slow connection. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const { token } = getState().session;
    if (!token) return;
    dispatch(sessionEnded('signedOut'));
    void dispatch(accountsApi.endpoints.revokeSession.initiate(token, { track: false }));
  };
}
