import { expect, it } from 'vitest';
import { buildOrderRequest, createUserAndStation } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ config: { gatewayTimeoutMs: 1 } });

function listPaymentRows() {
  return server.database.selectFrom('payments').select('status').execute();
}

/** `finishRequest` lets the paused authorization continue, and returns the order's response. */
async function startPausedOrder(point: 'before' | 'after') {
  const { user, station, paymentMethod } = await createUserAndStation(server);
  const pause = server.paymentGateway.faults.pauseNextCall('authorizePayment', point);
  const request = user.api.post('/orders', buildOrderRequest(station));
  const { resumeCall } = await pause;
  function finishRequest() {
    resumeCall();
    return request;
  }
  return { user, station, paymentMethod, finishRequest };
}

it.each([
  [
    'tok_insufficient_funds',
    {
      status: 402,
      code: 'payment_declined',
      reason: 'insufficient_funds',
      providerMessage: '잔액이 부족합니다',
    },
  ],
  ['tok_card_declined', { status: 402, code: 'payment_declined', reason: 'card_declined' }],
  ['tok_timeout', { status: 504, code: 'payment_timeout' }],
  ['tok_late_approval', { status: 504, code: 'payment_timeout' }],
])('creates no order for %s and returns the reason', async (token, expected) => {
  const { user, station } = await createUserAndStation(server, token);

  const response = await user.api.post('/orders', buildOrderRequest(station));

  expect(response.body).toMatchObject(expected);
  expect((await user.api.get('/orders')).body.items).toEqual([]);
});

it('voids an authorization whose response was lost', async () => {
  const { user, station } = await createUserAndStation(server, 'tok_late_approval');
  await user.api.post('/orders', buildOrderRequest(station));

  await server.runJobs();

  expect(await server.paymentGateway.listPayments()).toMatchObject([{ status: 'voided' }]);
});

it('accepts a new order at once after a timeout', async () => {
  const { user, station } = await createUserAndStation(server, 'tok_timeout');
  await user.api.post('/orders', buildOrderRequest(station));
  await server.anonymous.post('/dev/payment-methods', { userId: user.id, token: 'tok_approve' });

  const response = await user.api.post('/orders', buildOrderRequest(station));

  expect(response.status).toBe(201);
});

it.each([
  [3_599, 'voidPending'],
  [3_600, 'voided'],
])('%i s after a timeout, a payment unknown to the gateway is %s', async (secondCount, status) => {
  const { user, station } = await createUserAndStation(server, 'tok_timeout');
  await user.api.post('/orders', buildOrderRequest(station));
  server.clock.advanceSeconds(secondCount);

  await server.runJobs();

  expect(await listPaymentRows()).toEqual([{ status }]);
});

it.each([
  [59, 409],
  [60, 201],
])(
  'with a payment pending for %i s, responds to another order with %i',
  async (secondCount, status) => {
    const { user, station, finishRequest } = await startPausedOrder('after');
    server.clock.advanceSeconds(secondCount);

    const response = await user.api.post('/orders', buildOrderRequest(station));

    await finishRequest();
    expect(response.status).toBe(status);
  },
);

it('voids a payment that is pending for 60 s and creates no order for it', async () => {
  const { finishRequest } = await startPausedOrder('after');
  server.clock.advanceSeconds(60);

  await server.runJobs();

  expect((await finishRequest()).status).toBe(504);
  expect(await server.paymentGateway.listPayments()).toMatchObject([{ status: 'voided' }]);
});

it('voids an approval that arrives after the hour of void retries', async () => {
  const { finishRequest } = await startPausedOrder('before');
  server.clock.advanceSeconds(60);
  await server.runJobs();
  server.clock.advanceSeconds(3_600);
  await server.runJobs();

  await finishRequest();
  await server.runJobs();

  expect(await server.paymentGateway.listPayments()).toMatchObject([{ status: 'voided' }]);
});

it('refuses to delete the account while its payment is pending', async () => {
  const { user, finishRequest } = await startPausedOrder('after');

  const response = await user.api.delete('/me');

  await finishRequest();
  expect(response.body).toMatchObject({ status: 409, code: 'order_in_progress' });
});

it('voids an approval that arrives after the account was deleted', async () => {
  const { user, finishRequest } = await startPausedOrder('before');
  server.clock.advanceSeconds(60);
  await server.runJobs();
  expect((await user.api.delete('/me')).status).toBe(200);

  await finishRequest();
  await server.runJobs();

  expect(await server.paymentGateway.listPayments()).toMatchObject([{ status: 'voided' }]);
});

it('refuses to remove the payment method of a pending payment', async () => {
  const { user, paymentMethod, finishRequest } = await startPausedOrder('before');

  const response = await user.api.delete(`/payment-methods/${paymentMethod.id}`);

  await finishRequest();
  expect(response.body).toMatchObject({ status: 409, code: 'payment_method_in_use' });
});
