import type { CardLookupResult, CardSavings, MembershipCard } from '@gadeuk/contracts/cards';
import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import { type Selectable, sql } from 'kysely';
import type { Database, Transaction } from '../../database/connection';
import type { MembershipCards } from '../../database/tables.generated';
import { ProblemError } from '../../http/problem-error';
import { grantWashCoupon } from '../car-wash/wash-coupons';

type CardRow = Selectable<MembershipCards>;

export function isCardExpired(card: CardRow, now: Date): boolean {
  return card.expiry < getSeoulDate(now);
}

function getRemainingBenefit(card: CardRow): number {
  return card.totalBenefit - card.usedBenefit;
}

export function serializeCard(card: CardRow, userId: string): MembershipCard {
  return {
    id: card.id,
    userId,
    productId: card.productId,
    number: card.number,
    barcodeValue: card.barcodeValue,
    tier: card.tier,
    expiry: card.expiry,
    discountPerLitre: card.discountPerLitre,
    totalBenefit: card.totalBenefit,
    usedBenefit: card.usedBenefit,
    remainingBenefit: getRemainingBenefit(card),
    origin: card.origin,
  };
}

/** Valid cards in the order in which orders use them, then expired cards. */
export async function listCards(
  database: Database,
  userId: string,
  now: Date,
): Promise<MembershipCard[]> {
  const cards = await database
    .selectFrom('membershipCards')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy((builder) => builder('expiry', '<', getSeoulDate(now)))
    .orderBy('expiry')
    .orderBy('linkedAt')
    .orderBy('id')
    .execute();
  return cards.map((card) => serializeCard(card, userId));
}

/** The caller holds the locks of the user and of `card`, which is unlinked. */
export async function linkCard(
  transaction: Transaction,
  card: CardRow,
  userId: string,
  now: Date,
): Promise<MembershipCard> {
  await transaction
    .updateTable('membershipCards')
    .set({ userId, linkedAt: now, pendingWashCouponCount: 0 })
    .where('id', '=', card.id)
    .execute();
  const washCouponTerms = { title: `${card.tier} 카드 무료 세차`, validTo: card.expiry };
  for (let index = 0; index < card.pendingWashCouponCount; index += 1) {
    await grantWashCoupon(transaction, userId, washCouponTerms, now);
  }
  return serializeCard(card, userId);
}

export async function lookUpCard(
  database: Database,
  barcodeValue: string,
  now: Date,
): Promise<CardLookupResult> {
  const card = await database
    .selectFrom('membershipCards')
    .selectAll()
    .where('barcodeValue', '=', barcodeValue)
    .executeTakeFirstOrThrow(() => new ProblemError('not_found', 'No card has this barcodeValue'));
  return {
    tier: card.tier,
    expiry: card.expiry,
    isExpired: isCardExpired(card, now),
    discountPerLitre: card.discountPerLitre,
    remainingBenefit: getRemainingBenefit(card),
  };
}

/** Read from orders, because `usedBenefit` also counts a card's earlier owners. */
export async function getCardSavings(database: Database, userId: string): Promise<CardSavings> {
  const { rows } = await sql<CardSavings>`
    select coalesce(sum(line.amount), 0) as saved_amount, count(distinct orders.id) as order_count
    from orders, jsonb_to_recordset(discount_lines) as line (source text, amount integer)
    where user_id = ${userId} and status = 'completed' and refunded_at is null
      and line.source = 'membership'`.execute(database);
  return rows[0]!;
}
