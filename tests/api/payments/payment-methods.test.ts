import { expect, it } from 'vitest';
import { createTestPaymentMethod, createTestUser } from '../../support/fixtures';
import {
  buildOrderRequest,
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ config: { gatewayTimeoutMs: 1 } });

it("lists the user's own methods without their tokens", async () => {
  await createUserAndStation(server);
  const { user, paymentMethod } = await createUserAndStation(server);

  const response = await user.api.get('/payment-methods');

  expect(response.body.items).toEqual([
    {
      id: paymentMethod.id,
      userId: user.id,
      kind: 'card',
      label: '신한카드',
      last4: '4821',
      isDefault: true,
    },
  ]);
});

it('moves the default to another method', async () => {
  const { user } = await createUserAndStation(server);
  const card = await createTestPaymentMethod(server, user.id, { isDefault: false });

  await user.api.patch(`/payment-methods/${card.id}`, { isDefault: true });

  expect((await user.api.get('/payment-methods')).body.items).toMatchObject([
    { id: card.id, isDefault: true },
    { isDefault: false },
  ]);
});

it('promotes the newest other method when the default is removed', async () => {
  const { user, paymentMethod } = await createUserAndStation(server);
  await createTestPaymentMethod(server, user.id, { isDefault: false, last4: '1111' });
  await createTestPaymentMethod(server, user.id, { isDefault: false, last4: '2222' });

  const response = await user.api.delete(`/payment-methods/${paymentMethod.id}`);

  expect(response.body.items).toMatchObject([
    { last4: '2222', isDefault: true },
    { last4: '1111', isDefault: false },
  ]);
});

it('revokes the token of a removed method', async () => {
  const { user, paymentMethod } = await createUserAndStation(server, 'tok_approve.1');
  await user.api.delete(`/payment-methods/${paymentMethod.id}`);

  await server.runJobs();

  expect(server.paymentGateway.revokedTokens).toEqual(['tok_approve.1']);
});

it('refuses to remove a method with a reserved order', async () => {
  const { user, station, paymentMethod } = await createUserAndStation(server);
  await createTestOrder(user, station);

  const response = await user.api.delete(`/payment-methods/${paymentMethod.id}`);

  expect(response.body).toMatchObject({ status: 409, code: 'payment_method_in_use' });
});

it('refuses to remove a method whose cancelled order awaits its void', async () => {
  const { user, station, paymentMethod } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await user.api.post(`/orders/${order.id}/cancel`);

  const response = await user.api.delete(`/payment-methods/${paymentMethod.id}`);

  expect(response.body).toMatchObject({ status: 409, code: 'payment_method_in_use' });
});

it('refuses to remove a method whose order awaits capture', async () => {
  const { user, station, paymentMethod } = await createUserAndStation(server);
  await completeTestOrder(station, await createTestOrder(user, station));

  const response = await user.api.delete(`/payment-methods/${paymentMethod.id}`);

  expect(response.body).toMatchObject({ status: 409, code: 'payment_method_in_use' });
});

it('removes a method whose authorization timed out', async () => {
  const { user, station, paymentMethod } = await createUserAndStation(server, 'tok_timeout');
  await user.api.post('/orders', buildOrderRequest(station));

  const response = await user.api.delete(`/payment-methods/${paymentMethod.id}`);

  expect(response.body).toEqual({ items: [] });
});

it('still names a removed method on its receipt', async () => {
  const { user, station, paymentMethod } = await createUserAndStation(server);
  await completeTestOrder(station, await createTestOrder(user, station));
  await server.runJobs();

  expect((await user.api.delete(`/payment-methods/${paymentMethod.id}`)).status).toBe(200);

  expect((await user.api.get('/orders')).body.items).toMatchObject([
    { paymentMethod: { last4: '4821' } },
  ]);
});

it('refuses an order with a removed method', async () => {
  const { user, station, paymentMethod } = await createUserAndStation(server);
  await user.api.delete(`/payment-methods/${paymentMethod.id}`);

  const response = await user.api.post(
    '/orders',
    buildOrderRequest(station, { paymentMethodId: paymentMethod.id }),
  );

  expect(response.status).toBe(404);
});

it("returns 404 for another user's method", async () => {
  const { paymentMethod } = await createUserAndStation(server);
  const { api } = await createTestUser(server);

  expect(
    (await api.patch(`/payment-methods/${paymentMethod.id}`, { isDefault: true })).status,
  ).toBe(404);
  expect((await api.delete(`/payment-methods/${paymentMethod.id}`)).status).toBe(404);
});
