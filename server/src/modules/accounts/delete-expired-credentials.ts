import { milliseconds, subMilliseconds } from 'date-fns';
import type { Dependencies } from '../../dependencies';
import type { ScheduledJob } from '../../jobs/queue';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';
import { SEND_WINDOW_MS } from './verification-limits';

/** A late callback needs the redirectUri of its expired state to return the user to the app. */
const EXPIRED_STATE_RETENTION_MS = milliseconds({ days: 1 });

async function deleteExpiredCredentials({ database, clock }: Dependencies): Promise<void> {
  const now = clock.getTime();
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('verificationCodes').where('expiresAt', '<=', now).execute();
  await database
    .deleteFrom('oauthStates')
    .where('expiresAt', '<=', subMilliseconds(now, EXPIRED_STATE_RETENTION_MS))
    .execute();
  await database
    .deleteFrom('verificationSends')
    .where('createdAt', '<=', subMilliseconds(now, SEND_WINDOW_MS))
    .execute();
  await database
    .deleteFrom('sessions')
    .where('lastActiveAt', '<=', subMilliseconds(now, SESSION_IDLE_TIMEOUT_MS))
    .execute();
}

export const deleteExpiredCredentialsJob: ScheduledJob = {
  name: 'deleteExpiredCredentials',
  schedule: '20 * * * *',
  run: deleteExpiredCredentials,
};
