import { type DiscountLine, sumDiscountLines } from '@gadeuk/contracts/orders';
import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { AvailableDiscounts, PricingCard, PricingCoupon } from '../pricing/pricing-input';

interface DiscountQuery {
  userId: string | Expression<string>;
  now: Date;
  /** At completion: validity is judged on this order's date, and its own lines are available. */
  completingOrder?: { id: string; createdAt: Date };
}

export interface DiscountSnapshot {
  cards: PricingCard[];
  coupons: (PricingCoupon & { remaining: number | null })[];
  pointBalance: number;
  reservedLines: DiscountLine[];
}

/** One statement reads one snapshot, so a concurrent completion is never counted twice. */
export function buildDiscountSnapshotQuery({
  userId,
  now,
  completingOrder,
}: DiscountQuery): RawBuilder<DiscountSnapshot> {
  const date = getSeoulDate(completingOrder?.createdAt ?? now);
  // pg parses JSON much faster than an array of JSON values.
  return sql<DiscountSnapshot>`
    select
      to_json(array(
        select json_build_object(
          'id', id, 'tier', tier, 'expiry', expiry, 'discountPerLitre', discount_per_litre,
          'remainingBenefit', total_benefit - used_benefit)
        from membership_cards
        where user_id = ${userId} and expiry >= ${date}
        order by linked_at, id
      )) as cards,
      to_json(array(
        select json_build_object(
          'id', id, 'title', title, 'type', type, 'value', value, 'minSpend', min_spend,
          'validTo', valid_to, 'sequenceNumber', sequence_number, 'remaining', remaining)
        from coupons
        where user_id = ${userId} and ${date} between valid_from and valid_to
          and remaining is distinct from 0
      )) as coupons,
      coalesce((select balance from point_balances where user_id = ${userId}), 0) as point_balance,
      to_json(array(
        select jsonb_array_elements(discount_lines)
        from orders
        where user_id = ${userId} and id is distinct from ${completingOrder?.id ?? null}
          and status in ('reserved', 'fueling') and (status = 'fueling' or expires_at > ${now})
      )) as reserved_lines`;
}

export function subtractReservedLines({
  cards,
  coupons,
  pointBalance,
  reservedLines,
}: DiscountSnapshot): AvailableDiscounts {
  const findReservedLines = (discountId: string): DiscountLine[] =>
    reservedLines.filter((line) => line.discountId === discountId);

  return {
    cards: cards.map((card) => ({
      ...card,
      remainingBenefit: Math.max(
        0,
        card.remainingBenefit - sumDiscountLines(findReservedLines(card.id)),
      ),
    })),
    coupons: coupons.filter(
      ({ id, remaining }) => remaining === null || remaining > findReservedLines(id).length,
    ),
    pointBalance: Math.max(0, pointBalance - sumDiscountLines(findReservedLines('points'))),
  };
}

/** The user's valid cards, coupons and points, less the lines of their active orders. */
export async function getAvailableDiscounts(
  database: Database,
  query: DiscountQuery,
): Promise<AvailableDiscounts> {
  const { rows } = await buildDiscountSnapshotQuery(query).execute(database);
  return subtractReservedLines(rows[0]!);
}
