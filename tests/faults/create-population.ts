import type { Dependencies } from '@gadeuk/server/dependencies';
import {
  createTestCoupon,
  createTestMembershipCard,
  createTestPaymentMethod,
  createTestStation,
  createTestUser,
  grantTestPoints,
} from '../support/fixtures';

export const INITIAL_POINT_BALANCE = 30_000;

/** Few enough uses that concurrent orders compete for the last one. */
export const COUPON_TERMS = [
  { title: 'per litre', type: 'perLitre', value: 100, minSpend: 0, remaining: 2 },
  { title: 'percent', type: 'percent', value: 7, minSpend: 50_000, remaining: 3 },
  { title: 'large', type: 'fixed', value: 12_000, minSpend: 100_000, remaining: 1 },
  { title: 'small', type: 'fixed', value: 2_000, minSpend: 0, remaining: 1 },
  { title: 'unlimited', type: 'fixed', value: 300, minSpend: 30_000, remaining: null },
];

async function createUserWithDiscounts(server: Dependencies) {
  const user = await createTestUser(server, { phone: null });
  await Promise.all([
    createTestPaymentMethod(server, user.id),
    grantTestPoints(server, user.id, INITIAL_POINT_BALANCE),
    createTestMembershipCard(server, user.id, { totalBenefit: 20_000 }),
    createTestMembershipCard(server, user.id, { totalBenefit: 5_000, expiry: '2027-01-09' }),
    ...COUPON_TERMS.map((terms) => createTestCoupon(server, user.id, terms)),
  ]);
  const declinedCard = await createTestPaymentMethod(server, user.id, {
    token: 'tok_insufficient_funds',
    isDefault: false,
  });
  return { ...user, declinedCardId: declinedCard.id };
}

export type Population = Awaited<ReturnType<typeof createPopulation>>;

export async function createPopulation(server: Dependencies, userCount: number) {
  const users = [];
  while (users.length < userCount) users.push(await createUserWithDiscounts(server));
  const stations = [
    await createTestStation(server),
    await createTestStation(server, { prices: { gasoline: 1777 }, memberDiscountPerLitre: 45 }),
  ];
  return { users, stations };
}
