import { expect, it } from 'vitest';
import {
  createTestMembershipCard,
  createTestStation,
  createTestUser,
} from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('returns remainingBenefit as totalBenefit minus usedBenefit', async () => {
  const user = await createTestUser(server);
  await createTestMembershipCard(server, user.id, { totalBenefit: 100_000, usedBenefit: 30_000 });

  const response = await user.api.get('/cards');

  expect(response.body.items).toMatchObject([{ remainingBenefit: 70_000 }]);
});

it('lists valid cards by expiry before expired cards', async () => {
  const user = await createTestUser(server);
  await createTestMembershipCard(server, user.id, { expiry: '2027-01-07' });
  await createTestMembershipCard(server, user.id, { expiry: '2027-12-31' });
  await createTestMembershipCard(server, user.id, { expiry: '2027-01-08' });

  const response = await user.api.get('/cards');

  expect(response.body.items).toMatchObject([
    { expiry: '2027-01-08' },
    { expiry: '2027-12-31' },
    { expiry: '2027-01-07' },
  ]);
});

it("omits another user's cards", async () => {
  const owner = await createTestUser(server);
  await createTestMembershipCard(server, owner.id);
  const user = await createTestUser(server);

  const response = await user.api.get('/cards');

  expect(response.body.items).toEqual([]);
});

it("returns a scanned card's terms and no personal data to the POS", async () => {
  const user = await createTestUser(server);
  const { barcodeValue } = await createTestMembershipCard(server, user.id, { usedBenefit: 30_000 });
  const station = await createTestStation(server);

  const response = await station.pos.post('/pos/cards/lookup', { barcodeValue });

  expect(response.body).toEqual({
    tier: 'Gold',
    expiry: '2027-12-31',
    isExpired: false,
    discountPerLitre: 60,
    remainingBenefit: 70_000,
  });
});

it('ignores the hyphens in a barcodeValue that an attendant types', async () => {
  const user = await createTestUser(server);
  await createTestMembershipCard(server, user.id, { barcodeValue: '9410000000002001' });
  const station = await createTestStation(server);

  const response = await station.pos.post('/pos/cards/lookup', {
    barcodeValue: '9410-0000-0000-2001',
  });

  expect(response.body.tier).toBe('Gold');
});

it('reports a scanned card as expired after its expiry', async () => {
  const user = await createTestUser(server);
  const { barcodeValue } = await createTestMembershipCard(server, user.id, {
    expiry: '2027-01-07',
  });
  const station = await createTestStation(server);

  const response = await station.pos.post('/pos/cards/lookup', { barcodeValue });

  expect(response.body.isExpired).toBe(true);
});

it('returns not_found for an unknown barcodeValue', async () => {
  const station = await createTestStation(server);

  const response = await station.pos.post('/pos/cards/lookup', { barcodeValue: '8801234567893' });

  expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});
