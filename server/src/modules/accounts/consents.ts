import {
  CONSENT_VERSIONS,
  type Consents,
  consentsSchema,
  type User,
} from '@gadeuk/contracts/accounts';
import type { Dependencies } from '../../dependencies';
import { lockUser, serializeUser } from './users';

const CONSENT_TYPES = consentsSchema.keyof().options;

/** Replaces the consents, and records each changed one with its version and time. */
export function updateConsents(
  { database, clock }: Dependencies,
  userId: string,
  consents: Consents,
): Promise<User> {
  const createdAt = clock.getTime();
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const changedTypes = CONSENT_TYPES.filter((type) => consents[type] !== user.consents[type]);
    if (changedTypes.length === 0) return serializeUser(user);

    const records = changedTypes.map((type) => ({
      userId,
      type,
      isGranted: consents[type],
      version: CONSENT_VERSIONS[type],
      createdAt,
    }));
    await transaction.insertInto('consentRecords').values(records).execute();
    await transaction.updateTable('users').set({ consents }).where('id', '=', userId).execute();
    return serializeUser({ ...user, consents });
  });
}
