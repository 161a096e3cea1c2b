import { type Provider, PROVIDERS } from '@gadeuk/contracts/accounts';
import { calculateLuhnCheckDigit } from '@gadeuk/contracts/luhn';
import { addHours, compareAsc, subMinutes } from 'date-fns';
import { buildEvents } from './events';
import { insertPastOrder, type Payer } from './insert-past-order';
import { CARD_PRODUCTS, insertMembershipCard } from './membership-cards';
import { GOLD_CARD_ORDERS, type PastOrder, SILVER_CARD_ORDERS } from './past-orders';
import { getRelativeDate, getRelativeTime, type SeedContext } from './seed-context';
import { insertCoupon, SIGN_UP_DAY_OFFSET } from './user-rows';

const MEMBERSHIP_CARDS = [
  {
    product: CARD_PRODUCTS.silver,
    serialNumber: '2345671901',
    purchaseDayOffset: SIGN_UP_DAY_OFFSET,
    orders: SILVER_CARD_ORDERS,
  },
  {
    product: CARD_PRODUCTS.gold,
    serialNumber: '2345678345',
    purchaseDayOffset: -66,
    orders: GOLD_CARD_ORDERS,
  },
];

const COUPONS = [
  { title: '단골 감사 쿠폰', type: 'perLitre', value: 100, startDayOffset: -2, endDayOffset: 23 },
  {
    title: '가득 주유 3% 쿠폰',
    type: 'percent',
    value: 3,
    minSpend: 70_000,
    startDayOffset: -2,
    endDayOffset: 45,
  },
] as const;

const EXPIRING_COUPON = {
  title: '깜짝 할인 쿠폰',
  type: 'fixed',
  value: 2_000,
  minSpend: 30_000,
  startDayOffset: -2,
  endDayOffset: 3,
} as const;

const WASH_COUPONS = [
  { title: '기본 세차', endDayOffset: 5 },
  { title: '프리미엄 세차', endDayOffset: 20 },
  { title: '기본 세차', endDayOffset: 82 },
];

async function insertOrders(
  context: SeedContext,
  payer: Payer,
  orders: PastOrder[],
): Promise<void> {
  for (const order of orders) {
    if (order.coupon) {
      const period = { startDayOffset: -order.daysAgo - 1, endDayOffset: -order.daysAgo + 14 };
      await insertCoupon(context, payer.userId, { ...order.coupon, ...period });
    }
    await insertPastOrder(context, payer, order);
  }
}

async function insertCardsAndOrders(
  context: SeedContext,
  payer: Payer,
  provider: Provider,
): Promise<void> {
  for (const { product, serialNumber, purchaseDayOffset, orders } of MEMBERSHIP_CARDS) {
    const payload = `9410${PROVIDERS.indexOf(provider) + 1}${serialNumber}`;
    const purchasedAt = getRelativeTime(context, purchaseDayOffset);
    await insertMembershipCard(context, product, {
      userId: payer.userId,
      number: payload + calculateLuhnCheckDigit(payload),
      expiry: getRelativeDate(context, purchaseDayOffset + 364),
      origin: 'purchased',
      createdAt: purchasedAt,
      linkedAt: purchasedAt,
    });
    await insertOrders(context, payer, orders);
  }
}

async function insertWashCoupons(context: SeedContext, userId: string): Promise<void> {
  const rows = WASH_COUPONS.map(({ title, endDayOffset }) => ({
    userId,
    title,
    validTo: getRelativeDate(context, endDayOffset),
    createdAt: getRelativeTime(context, -25),
  }));
  await context.transaction.insertInto('washCoupons').values(rows).execute();
}

/** A read notification of each event, then an unread one of the expiring coupon. */
async function insertNotifications(
  context: SeedContext,
  userId: string,
  couponId: string,
): Promise<void> {
  const eventRows = buildEvents(context)
    .toSorted((first, second) => compareAsc(first.startAt, second.startAt))
    .map(({ id, title, startAt, endAt }) => ({
      userId,
      type: 'event' as const,
      deduplicationKey: id,
      params: { eventId: id, title, endAt: endAt.toISOString() },
      createdAt: startAt,
      readAt: addHours(startAt, 3),
    }));
  const validTo = getRelativeDate(context, EXPIRING_COUPON.endDayOffset);
  const couponRow = {
    userId,
    type: 'couponExpiry' as const,
    deduplicationKey: couponId,
    params: { couponId, couponKind: 'fuel', title: EXPIRING_COUPON.title, validTo },
    createdAt: subMinutes(context.now, 20),
  };
  await context.transaction
    .insertInto('notifications')
    .values([...eventRows, couponRow])
    .execute();
}

export async function insertRegularUserHistory(
  context: SeedContext,
  payer: Payer,
  provider: Provider,
): Promise<void> {
  const { userId } = payer;
  await insertCardsAndOrders(context, payer, provider);
  for (const coupon of COUPONS) await insertCoupon(context, userId, coupon);
  const expiringCouponId = await insertCoupon(context, userId, EXPIRING_COUPON);
  await insertWashCoupons(context, userId);
  await insertNotifications(context, userId, expiringCouponId);
}
