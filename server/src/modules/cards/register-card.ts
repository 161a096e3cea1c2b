import type { CardCredentials, MembershipCard } from '@gadeuk/contracts/cards';
import { hasValidLuhnChecksum } from '@gadeuk/contracts/luhn';
import type { Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../http/problem-error';
import { hashWithSecret } from '../../utils/secrets';
import { assertFullMember, assertRequiredConsents, lockUser } from '../accounts/users';
import { hashCardPin } from './card-pins';
import { isCardExpired, linkCard, serializeCard } from './cards';
import { enforceRegistrationLimit, recordRegistrationFailure } from './registration-limit';

/** Returns `undefined` for invalid credentials: throwing would roll back the recorded failure. */
async function attemptRegistration(
  { clock, config }: Dependencies,
  transaction: Transaction,
  userId: string,
  credentials: CardCredentials,
): Promise<MembershipCard | undefined> {
  const user = await lockUser(transaction, userId);
  assertRequiredConsents(user);
  assertFullMember(user);
  if (!hasValidLuhnChecksum(credentials.number)) {
    throw new ProblemError('card_checksum_invalid', 'number fails the Luhn check');
  }

  const now = clock.getTime();
  const numberHash = hashWithSecret(config.hashSecret, `card-number:${credentials.number}`);
  await enforceRegistrationLimit(transaction, { userId, numberHash }, now);
  const card = await transaction
    .selectFrom('membershipCards')
    .selectAll()
    .where('number', '=', credentials.number)
    .where('pinHash', '=', hashCardPin(config.hashSecret, credentials))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!card) {
    await recordRegistrationFailure(transaction, { userId, numberHash }, now);
    return undefined;
  }

  if (card.userId === userId) return serializeCard(card, userId);
  if (card.userId !== null) {
    throw new ProblemError('card_already_linked', 'The card is linked to another user');
  }
  if (isCardExpired(card, now)) throw new ProblemError('card_expired', `expiry was ${card.expiry}`);
  return linkCard(transaction, card, userId, now);
}

/** Registering one's own card again returns it, so that the app can retry after a lost response. */
export async function registerCard(
  dependencies: Dependencies,
  userId: string,
  credentials: CardCredentials,
): Promise<MembershipCard> {
  const card = await dependencies.database
    .transaction()
    .execute((transaction) => attemptRegistration(dependencies, transaction, userId, credentials));
  if (!card) throw new ProblemError('card_credentials_invalid', 'No card has this number and pin');
  return card;
}
