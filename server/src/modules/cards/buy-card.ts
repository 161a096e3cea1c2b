import type { CardProduct, MembershipCard } from '@gadeuk/contracts/cards';
import type { Database, Transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ProblemError } from '../../http/problem-error';
import { hashToken } from '../../utils/secrets';
import { assertRequiredConsents, getUser, lockUser } from '../accounts/users';
import { getCardProduct } from './card-products';
import { linkCard, serializeCard } from './cards';
import { buildCardRow } from './issue-cards';
import type { Purchase, PurchaseVerifier } from './purchase-verifier';

interface PurchaseClaim {
  userId: string;
  product: CardProduct;
  purchaseTokenHash: string;
}

async function assertValidPurchase(verifier: PurchaseVerifier, purchase: Purchase): Promise<void> {
  const verdict = await verifier.verifyPurchase(purchase);
  if (verdict === 'storeUnavailable') {
    throw new ProblemError('billing_unavailable', 'The store cannot verify purchaseToken now');
  }
  if (verdict === 'invalid') {
    throw new ProblemError(
      'purchase_invalid',
      `purchaseToken is not a paid purchase of ${purchase.productId}`,
    );
  }
}

/** The card that the token has yielded already. Throws unless it matches the claim. */
async function findPurchasedCard(
  database: Database,
  { userId, product, purchaseTokenHash }: PurchaseClaim,
): Promise<MembershipCard | undefined> {
  const card = await database
    .selectFrom('membershipCards')
    .selectAll()
    .where('purchaseTokenHash', '=', purchaseTokenHash)
    .executeTakeFirst();
  if (!card) return undefined;
  if (card.userId !== userId || card.productId !== product.id) {
    throw new ProblemError(
      'purchase_invalid',
      'purchaseToken was used by another account or with another productId',
    );
  }
  return serializeCard(card, userId);
}

async function insertPurchasedCard(
  transaction: Transaction,
  claim: PurchaseClaim,
  now: Date,
): Promise<MembershipCard> {
  const { userId, product, purchaseTokenHash } = claim;
  const card = await transaction
    .insertInto('membershipCards')
    .values({ ...buildCardRow(product, 'purchased', now), purchaseTokenHash })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (card) return linkCard(transaction, card, userId, now);

  // Either a concurrent request used the token, or the generated number is taken.
  const concurrentCard = await findPurchasedCard(transaction, claim);
  return concurrentCard ?? insertPurchasedCard(transaction, claim, now);
}

/** A repeated token returns its card again, without a call to the store. */
export async function buyCard(
  { database, clock, purchaseVerifier }: Dependencies,
  userId: string,
  purchase: Purchase,
): Promise<MembershipCard> {
  assertRequiredConsents(await getUser(database, userId));
  const product = await getCardProduct(database, purchase.productId);
  const claim = { userId, product, purchaseTokenHash: hashToken(purchase.purchaseToken) };
  const existingCard = await findPurchasedCard(database, claim);
  if (existingCard) return existingCard;

  await assertValidPurchase(purchaseVerifier, purchase);
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    return insertPurchasedCard(transaction, claim, clock.getTime());
  });
}
