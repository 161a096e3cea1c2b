import { expect, it } from 'vitest';
import {
  createTestCoupon,
  createTestMembershipCard,
  createTestStation,
  createTestUser,
  grantTestPoints,
} from '../../support/fixtures';
import { buildOrderRequest, createUserAndStation } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('quotes all four discount sources in order', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestMembershipCard(server, user.id);
  await createTestCoupon(server, user.id);
  await grantTestPoints(server, user.id, 1_000);

  const response = await user.api.post(
    '/orders/quote',
    buildOrderRequest(station, { pointsToRedeem: 1_000 }),
  );

  expect(response.body).toMatchObject({
    requestedAmount: 50_000,
    unitPrice: 1650,
    estimatedLitres: 30.303,
    grossAmount: 50_000,
    discountLines: [
      { source: 'membership', amount: 1_818 },
      { source: 'coupon', amount: 3_030 },
      { source: 'points', amount: 1_000 },
      { source: 'memberOnly', amount: 909 },
    ],
    estimatedCharge: 43_243,
    maxApplicablePoints: 1_000,
  });
});

it('gives a basic member no memberOnly line', async () => {
  const user = await createTestUser(server, { memberLevel: 'basic' });
  const station = await createTestStation(server);

  const response = await user.api.post('/orders/quote', buildOrderRequest(station));

  expect(response.body).toMatchObject({ discountLines: [], estimatedCharge: 50_000 });
});

it.each([
  [{ requestedLitres: 30 }, { requestedAmount: 50_000, grossAmount: 49_500 }],
  [{ requestedLitres: 20 }, { requestedAmount: 33_000, grossAmount: 33_000 }],
  [{ fullTank: true }, { requestedAmount: 150_000, grossAmount: 150_000 }],
])('quotes %o as %o', async (fields, expected) => {
  const { user, station } = await createUserAndStation(server);

  const response = await user.api.post('/orders/quote', buildOrderRequest(station, fields));

  expect(response.body).toMatchObject(expected);
});

it.each([
  [{ requestedAmount: 4_000 }, 'requestedAmount'],
  [{ requestedAmount: 301_000 }, 'requestedAmount'],
  [{ requestedAmount: 50_500 }, 'requestedAmount'],
  [{ requestedAmount: '50000' }, 'requestedAmount'],
  [{ requestedAmount: 50_000, fullTank: true }, 'requestedAmount'],
  [{ fullTank: false }, 'requestedAmount'],
  [{ requestedLitres: 0 }, 'requestedLitres'],
  [{ requestedLitres: 2 }, 'requestedLitres'],
  [{ requestedLitres: 182 }, 'requestedLitres'],
  [{ requestedLitres: 30.0001 }, 'requestedLitres'],
  [{ pointsToRedeem: -1 }, 'pointsToRedeem'],
  [{ fuelType: 'kerosene' }, 'fuelType'],
])('returns 400 for %o and names %s', async (fields, field) => {
  const { user, station } = await createUserAndStation(server);

  const response = await user.api.post('/orders/quote', buildOrderRequest(station, fields));

  expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
});

it.each([
  ['2027-01-09T14:59:59Z', 0],
  ['2027-01-09T15:00:00Z', 1],
  ['2027-01-10T14:59:59Z', 1],
  ['2027-01-10T15:00:00Z', 0],
])('at %s quotes %i lines for a coupon of 10 January in Seoul', async (time, lineCount) => {
  const user = await createTestUser(server, { memberLevel: 'basic' });
  const station = await createTestStation(server);
  await createTestCoupon(server, user.id, { validFrom: '2027-01-10', validTo: '2027-01-10' });
  server.clock.setTime(time);

  const response = await user.api.post('/orders/quote', buildOrderRequest(station));

  expect(response.body.discountLines).toHaveLength(lineCount);
});

it('uses a card on its expiry date and not after it', async () => {
  const user = await createTestUser(server, { memberLevel: 'basic' });
  const station = await createTestStation(server);
  await createTestMembershipCard(server, user.id, { expiry: '2027-01-07' });
  const validCard = await createTestMembershipCard(server, user.id, { expiry: '2027-01-08' });

  const response = await user.api.post('/orders/quote', buildOrderRequest(station));

  expect(response.body.discountLines).toMatchObject([{ discountId: validCard.id }]);
});

it('returns 422 for more points than the balance', async () => {
  const { user, station } = await createUserAndStation(server);
  await grantTestPoints(server, user.id, 999);

  const response = await user.api.post(
    '/orders/quote',
    buildOrderRequest(station, { pointsToRedeem: 1_000 }),
  );

  expect(response.body).toMatchObject({ status: 422, code: 'insufficient_points' });
});
