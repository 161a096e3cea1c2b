import { TEST_CARD_NUMBERS } from '@gadeuk/dev-server/fakes/fake-payment-gateway-cards';
import { loseRequest } from '@gadeuk/dev-server/fakes/fake-payment-gateway-faults';
import { expect, it } from 'vitest';
import { sendConcurrently } from '../../support/concurrent-requests';
import { createTestStation, createTestUser } from '../../support/fixtures';
import { buildOrderRequest, createUserAndStation } from '../../support/order-fixtures';
import type { ApiClient } from '../../support/api-client';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Posts a card to the gateway as the phone does. */
async function submitCard(user: { api: ApiClient }, fields = {}) {
  const { body: setup } = await user.api.post('/payment-methods/setups', { kind: 'card' });
  const gatewayResponse = await server.anonymous.post(setup.url, {
    number: '4111111111111111',
    expiry: '01/27',
    passwordPrefix: '12',
    birthDateOrBusinessNumber: '900101',
    ...fields,
  });
  return { setupId: setup.id, gatewayResponse };
}

it('adds the first card as the default and returns no token', async () => {
  const user = await createTestUser(server);
  const { setupId } = await submitCard(user);

  const response = await user.api.post('/payment-methods', { setupId });

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    id: setupId,
    userId: user.id,
    kind: 'card',
    label: '신한카드',
    last4: '1111',
    isDefault: true,
  });
});

it.each([
  [undefined, [{ isDefault: false }, { isDefault: true }]],
  [true, [{ isDefault: true }, { isDefault: false }]],
])('adds a second card with isDefault %s', async (isDefault, expected) => {
  const { user } = await createUserAndStation(server);
  const { setupId } = await submitCard(user);

  await user.api.post('/payment-methods', { setupId, isDefault });

  expect((await user.api.get('/payment-methods')).body.items).toMatchObject(expected);
});

it('adds one method for a setup that is sent twice', async () => {
  const user = await createTestUser(server);
  const { setupId } = await submitCard(user);

  await sendConcurrently(2, () => user.api.post('/payment-methods', { setupId }));

  expect((await user.api.get('/payment-methods')).body.items).toHaveLength(1);
});

it('does not restore a removed method from its setup', async () => {
  const user = await createTestUser(server);
  const { setupId } = await submitCard(user);
  await user.api.post('/payment-methods', { setupId });
  await user.api.delete(`/payment-methods/${setupId}`);

  const response = await user.api.post('/payment-methods', { setupId });

  expect(response.status).toBe(404);
});

it.each([
  [TEST_CARD_NUMBERS.tok_approve, 201],
  [TEST_CARD_NUMBERS.tok_insufficient_funds, 402],
])('responds to an order with card %s with %i', async (number, status) => {
  const user = await createTestUser(server);
  const station = await createTestStation(server);
  const { setupId } = await submitCard(user, { number });
  await user.api.post('/payment-methods', { setupId });

  const response = await user.api.post('/orders', buildOrderRequest(station));

  expect(response.status).toBe(status);
});

it.each([
  [{ number: '4111111111111112' }, 'invalid_number'],
  [{ expiry: '12/26' }, 'card_expired'],
  [{ passwordPrefix: '99' }, 'invalid_credentials'],
])('leaves the setup incomplete when the gateway refuses %o as %s', async (fields, reason) => {
  const user = await createTestUser(server);
  const { setupId, gatewayResponse } = await submitCard(user, fields);

  const response = await user.api.post('/payment-methods', { setupId });

  expect(gatewayResponse).toMatchObject({ status: 422, body: { reason } });
  expect(response.body).toMatchObject({ status: 422, code: 'payment_setup_incomplete' });
});

it("returns 404 for another user's setup", async () => {
  const { setupId } = await submitCard(await createTestUser(server));
  const otherUser = await createTestUser(server);

  const response = await otherUser.api.post('/payment-methods', { setupId });

  expect(response.status).toBe(404);
});

it('adds a wallet after its page has returned to the app', async () => {
  const user = await createTestUser(server);
  const { body: setup } = await user.api.post('/payment-methods/setups', { kind: 'wallet' });
  const [, firstLink] = /href="(.+?)"/.exec((await server.anonymous.get(setup.url)).body)!;
  const redirect = await server.anonymous.get(new URL(firstLink!, setup.url).href);

  const response = await user.api.post('/payment-methods', { setupId: setup.id });

  expect(redirect.headers.location).toBe('gadeuk://oauth?status=completed');
  expect(response.body).toMatchObject({ kind: 'wallet', label: '카카오페이' });
});

it('returns 400 for a redirectUri that is not on the allowlist', async () => {
  const user = await createTestUser(server);

  const response = await user.api.post('/payment-methods/setups', {
    kind: 'wallet',
    redirectUri: 'other://oauth',
  });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'redirectUri' }] });
});

it('returns 403 without the required consents', async () => {
  const user = await createTestUser(server, { consents: { terms: false } });

  const response = await user.api.post('/payment-methods/setups', { kind: 'card' });

  expect(response.body).toMatchObject({ status: 403, code: 'consent_required' });
});

it('returns 503 when the gateway does not respond', async () => {
  const user = await createTestUser(server);
  server.paymentGateway.faults.failNextCall('createSetup', loseRequest);

  const response = await user.api.post('/payment-methods/setups', { kind: 'card' });

  expect(response.body).toMatchObject({ status: 503, code: 'service_unavailable' });
});
