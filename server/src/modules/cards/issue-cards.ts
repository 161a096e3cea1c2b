import {
  CARD_NUMBER_LENGTH,
  CARD_PIN_LENGTH,
  type CardCredentials,
  type CardIssueRequest,
  type CardProduct,
} from '@gadeuk/contracts/cards';
import { calculateLuhnCheckDigit } from '@gadeuk/contracts/luhn';
import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import type { Insertable } from 'kysely';
import type { Transaction } from '../../database/connection';
import type { MembershipCards } from '../../database/tables.generated';
import type { Dependencies } from '../../dependencies';
import { generateDigits } from '../../utils/secrets';
import { calculateCardExpiry } from './card-expiry';
import { hashCardPin } from './card-pins';
import { getCardProduct } from './card-products';

const CARD_NUMBER_PREFIX = '9410';
/** Keeps an insert below PostgreSQL's limit of 65,535 parameters. */
const MAX_BATCH_SIZE = 1_000;

function generateCardNumber(): string {
  const randomDigitCount = CARD_NUMBER_LENGTH - CARD_NUMBER_PREFIX.length - 1;
  const payload = CARD_NUMBER_PREFIX + generateDigits(randomDigitCount);
  return payload + calculateLuhnCheckDigit(payload);
}

/** An unlinked card with a random number. It copies the terms, which a product edit never changes. */
export function buildCardRow(
  product: CardProduct,
  origin: MembershipCards['origin'],
  now: Date,
): Insertable<MembershipCards> {
  const number = generateCardNumber();
  return {
    productId: product.id,
    number,
    barcodeValue: number,
    tier: product.tier,
    expiry: calculateCardExpiry(getSeoulDate(now), product.validityMonths),
    discountPerLitre: product.discountPerLitre,
    totalBenefit: product.totalBenefit,
    pendingWashCouponCount: product.washCouponCount,
    origin,
    createdAt: now,
  };
}

/** Returns fewer than `batchSize` cards when a generated number is taken. */
async function insertCardBatch(
  { clock, config }: Dependencies,
  transaction: Transaction,
  product: CardProduct,
  batchSize: number,
): Promise<CardCredentials[]> {
  const cards = Array.from({ length: batchSize }, () => {
    const row = buildCardRow(product, 'registered', clock.getTime());
    const credentials = { number: row.number, pin: generateDigits(CARD_PIN_LENGTH) };
    return { credentials, row: { ...row, pinHash: hashCardPin(config.hashSecret, credentials) } };
  });
  const insertedRows = await transaction
    .insertInto('membershipCards')
    .values(cards.map(({ row }) => row))
    .onConflict((conflict) => conflict.doNothing())
    .returning('pinHash')
    .execute();
  const insertedHashes = new Set(insertedRows.map(({ pinHash }) => pinHash));
  return cards
    .filter(({ row }) => insertedHashes.has(row.pinHash))
    .map(({ credentials }) => credentials);
}

/** Issues unlinked cards. The result is the only copy of their PINs. */
export async function issueCards(
  dependencies: Dependencies,
  transaction: Transaction,
  { productId, cardCount }: CardIssueRequest,
): Promise<CardCredentials[]> {
  const product = await getCardProduct(transaction, productId);
  const issuedCards: CardCredentials[] = [];
  while (issuedCards.length < cardCount) {
    const batchSize = Math.min(cardCount - issuedCards.length, MAX_BATCH_SIZE);
    issuedCards.push(...(await insertCardBatch(dependencies, transaction, product, batchSize)));
  }
  return issuedCards;
}
