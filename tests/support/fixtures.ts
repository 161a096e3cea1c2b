// Rows that a test starts from. Each function takes the columns that the test cares about.
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@gadeuk/server/dependencies';
import { signIn } from '@gadeuk/server/modules/accounts/sessions';
import { addPointEntry } from '@gadeuk/server/modules/benefits/points';
import { generateDigits, generateToken, hashToken } from '@gadeuk/server/utils/secrets';
import { createApiClient } from './api-client';

const DEFAULT_CONSENTS = {
  terms: true,
  privacy: true,
  isAge14OrOver: true,
  location: true,
  marketing: false,
};

/** A signed-in full member who has consented. `memberLevel: 'basic'` has no name or phone. */
export async function createTestUser(server: Dependencies, columns: Record<string, unknown> = {}) {
  const { token, user } = await signIn(server, { provider: 'kakao', providerId: randomUUID() });
  const identity =
    columns.memberLevel === 'basic' ? {} : { name: '김가득', phone: `010${generateDigits(8)}` };
  const row = await server.database
    .updateTable('users')
    .set({ memberLevel: 'full', consents: DEFAULT_CONSENTS, ...identity, ...columns })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...row, token, api: createApiClient(server.config.publicUrl, token) };
}

/** A station in Gangnam with a POS key: gasoline at 1,650 won, and 30 won a litre off for members. */
export async function createTestStation({ database, clock, config }: Dependencies, columns = {}) {
  const station = await database
    .insertInto('stations')
    .values({
      id: `station-${generateDigits(10)}`,
      name: '역삼셀프주유소',
      brand: 'sk',
      lat: 37.5006,
      lng: 127.0364,
      address: '서울 강남구 테헤란로 212 (역삼동)',
      isSelf: true,
      hasCarWash: true,
      prices: { gasoline: 1650, premium: 1920, diesel: 1540 },
      memberDiscountPerLitre: 30,
      businessNumber: '123-45-67890',
      updatedAt: clock.getTime(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const posKey = generateToken();
  await database
    .insertInto('posKeys')
    .values({ stationId: station.id, keyHash: hashToken(posKey), createdAt: clock.getTime() })
    .execute();
  return { ...station, posKey, pos: createApiClient(config.publicUrl, posKey) };
}

/** A default card that the fake gateway approves. */
export function createTestPaymentMethod(
  { database, clock }: Dependencies,
  userId: string,
  columns = {},
) {
  return database
    .insertInto('paymentMethods')
    .values({
      userId,
      kind: 'card',
      label: '신한카드',
      last4: '4821',
      token: 'tok_approve',
      isDefault: true,
      createdAt: clock.getTime(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A single-use coupon of 100 won a litre, valid throughout January 2027. */
export function createTestCoupon({ database, clock }: Dependencies, userId: string, columns = {}) {
  return database
    .insertInto('coupons')
    .values({
      userId,
      title: '새해 쿠폰',
      type: 'perLitre',
      value: 100,
      validFrom: '2027-01-01',
      validTo: '2027-01-31',
      remaining: 1,
      createdAt: clock.getTime(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function grantTestPoints({ database, clock }: Dependencies, userId: string, amount: number) {
  return database.transaction().execute((transaction) =>
    addPointEntry(transaction, {
      userId,
      amount,
      type: 'granted',
      description: '가입 축하',
      createdAt: clock.getTime(),
    }),
  );
}

/** An unused Gold card: 60 won a litre, up to 100,000 won, until the end of 2027. */
export async function createTestMembershipCard(
  { database, clock }: Dependencies,
  userId: string,
  columns = {},
) {
  const terms = { tier: 'Gold', discountPerLitre: 60, totalBenefit: 100_000 };
  await database
    .insertInto('cardProducts')
    .values({ id: 'gold', price: 39_000, validityMonths: 12, ...terms })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const number = `9410${generateDigits(12)}`;
  const now = clock.getTime();
  return database
    .insertInto('membershipCards')
    .values({
      userId,
      productId: 'gold',
      number,
      barcodeValue: number,
      expiry: '2027-12-31',
      origin: 'purchased',
      createdAt: now,
      linkedAt: now,
      ...terms,
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createTestWashCoupon(
  { database, clock }: Dependencies,
  userId: string,
  columns = {},
) {
  return database
    .insertInto('washCoupons')
    .values({
      userId,
      title: '기본 세차',
      validTo: '2027-01-31',
      createdAt: clock.getTime(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
