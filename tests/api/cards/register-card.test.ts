import { expect, it } from 'vitest';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { buildWrongCredentials, issueGoldCard, publishGoldProduct } from './card-fixtures';

const server = setUpTestServer();

it("links a card to a full member's account", async () => {
  const user = await createTestUser(server);
  const credentials = await issueGoldCard(server);

  await user.api.post('/cards/register', credentials);

  const cards = await user.api.get('/cards');
  expect(cards.body.items).toMatchObject([{ number: credentials.number, origin: 'registered' }]);
});

it('ignores spaces and hyphens in the number', async () => {
  const user = await createTestUser(server);
  const { number, pin } = await issueGoldCard(server);
  const typedNumber = `${number.slice(0, 4)}-${number.slice(4, 8)} ${number.slice(8)}`;

  const response = await user.api.post('/cards/register', { number: typedNumber, pin });

  expect(response).toMatchObject({ status: 201, body: { number } });
});

it.each([
  ['verification_required', { memberLevel: 'basic' }],
  ['consent_required', { consents: { terms: false } }],
])('returns %s for a user with %j', async (expectedCode, userColumns) => {
  const user = await createTestUser(server, userColumns);

  const response = await user.api.post('/cards/register', await issueGoldCard(server));

  expect(response.body).toMatchObject({ status: 403, code: expectedCode });
});

it.each([
  ['number', { number: '424242424242424', pin: '123456' }],
  ['pin', { number: '4242424242424242', pin: '1234' }],
])('returns 400 when %s is too short', async (field, credentials) => {
  const user = await createTestUser(server);

  const response = await user.api.post('/cards/register', credentials);

  expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
});

it('returns card_checksum_invalid when the number fails the Luhn check', async () => {
  const user = await createTestUser(server);

  const response = await user.api.post('/cards/register', {
    number: '4242424242424243',
    pin: '123456',
  });

  expect(response.body).toMatchObject({ status: 422, code: 'card_checksum_invalid' });
});

it('returns the same error for an unknown number and an incorrect PIN', async () => {
  const user = await createTestUser(server);
  const credentials = await issueGoldCard(server);

  const wrongPin = await user.api.post('/cards/register', buildWrongCredentials(credentials));
  const unknownNumber = await user.api.post('/cards/register', {
    ...credentials,
    number: '4242424242424242',
  });

  expect(wrongPin.body).toMatchObject({ status: 422, code: 'card_credentials_invalid' });
  expect(unknownNumber.body).toEqual(wrongPin.body);
});

it.each([
  ['2027-02-07T23:59:59+09:00', { expiry: '2027-02-07' }],
  ['2027-02-08T00:00:00+09:00', { status: 422, code: 'card_expired' }],
])('treats expiry as inclusive: at %s it returns %j', async (time, expectedBody) => {
  const user = await createTestUser(server);
  const credentials = await issueGoldCard(server, { validityMonths: 1 });
  server.clock.setTime(time);

  const response = await user.api.post('/cards/register', credentials);

  expect(response.body).toMatchObject(expectedBody);
});

it("returns card_already_linked for another user's card", async () => {
  const owner = await createTestUser(server);
  const credentials = await issueGoldCard(server);
  await owner.api.post('/cards/register', credentials);
  const user = await createTestUser(server);

  const response = await user.api.post('/cards/register', credentials);

  expect(response.body).toMatchObject({ status: 409, code: 'card_already_linked' });
});

it('does not reveal that a card is linked when the PIN is incorrect', async () => {
  const owner = await createTestUser(server);
  const credentials = await issueGoldCard(server);
  await owner.api.post('/cards/register', credentials);
  const user = await createTestUser(server);

  const response = await user.api.post('/cards/register', buildWrongCredentials(credentials));

  expect(response.body.code).toBe('card_credentials_invalid');
});

it('links a card to one of the users who register it concurrently', async () => {
  const users = await Promise.all(Array.from({ length: 4 }, () => createTestUser(server)));
  const credentials = await issueGoldCard(server);

  const responses = await Promise.all(
    users.map(({ api }) => api.post('/cards/register', credentials)),
  );

  expect(getSortedStatuses(responses)).toEqual([201, 409, 409, 409]);
});

it('grants wash coupons once when the owner repeats the registration', async () => {
  const user = await createTestUser(server);
  const credentials = await issueGoldCard(server, { washCouponCount: 2 });

  const responses = await sendConcurrently(3, () => user.api.post('/cards/register', credentials));

  const coupons = await user.api.get('/wash-coupons');
  expect(getSortedStatuses(responses)).toEqual([201, 201, 201]);
  expect(coupons.body.items).toHaveLength(2);
});

it("links a deleted account's card without granting its wash coupons again", async () => {
  const deletedUser = await createTestUser(server);
  const credentials = await issueGoldCard(server, { washCouponCount: 2 });
  await deletedUser.api.post('/cards/register', credentials);
  await deletedUser.api.delete('/me');
  const user = await createTestUser(server);

  const response = await user.api.post('/cards/register', credentials);

  const coupons = await user.api.get('/wash-coupons');
  expect(response.status).toBe(201);
  expect(coupons.body.items).toEqual([]);
});

it('keeps the terms that the product had when the card was issued', async () => {
  const user = await createTestUser(server);
  const credentials = await issueGoldCard(server, { totalBenefit: 100_000, washCouponCount: 2 });
  await publishGoldProduct(server, { totalBenefit: 5_000, washCouponCount: 0 });

  await user.api.post('/cards/register', credentials);

  const benefits = await user.api.get('/benefits');
  expect(benefits.body).toMatchObject({ remainingCardBenefit: 100_000, washCouponCount: 2 });
});
