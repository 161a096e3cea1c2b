import type { Provider, SignInResponse } from '@gadeuk/contracts/accounts';
import { milliseconds, subMilliseconds } from 'date-fns';
import { createBatchedLookup } from '../../database/batched-lookup';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../http/problem-error';
import { generateToken, hashToken } from '../../utils/secrets';
import { serializeUser } from './users';

export const SESSION_IDLE_TIMEOUT_MS = milliseconds({ days: 90 });
/** Activity is written at most this often, so that polling stays read-only. */
const ACTIVITY_WRITE_INTERVAL_MS = milliseconds({ minutes: 10 });

/** Starts a session. It creates the account at the first sign-in and restores a dormant one. */
export function signIn(
  { database, clock }: Dependencies,
  identity: { provider: Provider; providerId: string },
): Promise<SignInResponse> {
  const now = clock.getTime();
  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ ...identity, createdAt: now, lastActiveAt: now })
      .onConflict((conflict) =>
        conflict
          .columns(['provider', 'providerId'])
          .doUpdateSet({ status: 'active', lastActiveAt: now }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    const insertedSettings = await transaction
      .insertInto('userSettings')
      .values({ userId: user.id })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst();

    const token = generateToken();
    await transaction
      .insertInto('sessions')
      .values({ tokenHash: hashToken(token), userId: user.id, createdAt: now, lastActiveAt: now })
      .execute();
    return { token, user: serializeUser(user), isNewUser: insertedSettings !== undefined };
  });
}

const findSession = createBatchedLookup((database: Database, tokenHashes) =>
  database
    .selectFrom('sessions')
    .select(['tokenHash as key', 'userId', 'lastActiveAt'])
    .where('tokenHash', 'in', tokenHashes)
    .execute(),
);

/** Returns the ID of the session's user. */
export async function authenticateSession(
  { database, clock }: Dependencies,
  token: string,
  { isActivity }: { isActivity: boolean },
): Promise<string> {
  const now = clock.getTime();
  const tokenHash = hashToken(token);
  const session = await findSession(database, tokenHash);
  if (!session || session.lastActiveAt <= subMilliseconds(now, SESSION_IDLE_TIMEOUT_MS))
    throw new ProblemError('unauthenticated', 'The session token is unknown or expired');

  if (isActivity && session.lastActiveAt < subMilliseconds(now, ACTIVITY_WRITE_INTERVAL_MS)) {
    await database
      .updateTable('users')
      .set({ lastActiveAt: now })
      .where('id', '=', session.userId)
      .execute();
    await database
      .updateTable('sessions')
      .set({ lastActiveAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session.userId;
}

export async function signOut(database: Database, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}
