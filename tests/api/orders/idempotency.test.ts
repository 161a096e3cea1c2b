import { describe, expect, it } from 'vitest';
import { buildOrderRequest, createUserAndStation } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ config: { gatewayTimeoutMs: 1 } });
const KEY_HEADER = { 'idempotency-key': 'key-1' };

async function setUpOrderRequest(token?: string) {
  const { user, station } = await createUserAndStation(server, token);
  const sendOrder = (fields = {}) =>
    user.api.post('/orders', buildOrderRequest(station, fields), KEY_HEADER);
  return { user, sendOrder };
}

describe('POST /orders with a repeated Idempotency-Key', () => {
  it.each([
    ['tok_approve', 201],
    ['tok_insufficient_funds', 402],
    ['tok_late_approval', 504],
  ])('replays the response for %s, %i, without another authorization', async (token, status) => {
    const { sendOrder } = await setUpOrderRequest(token);
    const first = await sendOrder();

    const second = await sendOrder();

    expect(second).toMatchObject({ status, body: first.body });
    expect(await server.paymentGateway.listPayments()).toHaveLength(1);
  });

  it('returns 422 for another body', async () => {
    const { sendOrder } = await setUpOrderRequest();
    await sendOrder();

    const response = await sendOrder({ requestedAmount: 60_000 });

    expect(response.body).toMatchObject({ status: 422, code: 'idempotency_key_reused' });
  });

  it('returns 409 while the first request waits for the gateway', async () => {
    const { sendOrder } = await setUpOrderRequest();
    const pause = server.paymentGateway.faults.pauseNextCall('authorizePayment', 'after');
    const firstRequest = sendOrder();
    const { resumeCall } = await pause;

    const response = await sendOrder();

    resumeCall();
    await firstRequest;
    expect(response.body).toMatchObject({ status: 409, code: 'request_in_progress' });
  });

  it('accepts the key of a request that was refused', async () => {
    const { sendOrder } = await setUpOrderRequest();
    await sendOrder({ expectedUnitPrice: 1600 });

    const response = await sendOrder({ expectedUnitPrice: 1650 });

    expect(response.status).toBe(201);
  });

  it('scopes the key to its user', async () => {
    await (await setUpOrderRequest()).sendOrder();
    const { user, sendOrder } = await setUpOrderRequest();

    const response = await sendOrder();

    expect(response.body.userId).toBe(user.id);
  });
});

describe('GET /order-attempts/:idempotencyKey', () => {
  it('returns the order that was created', async () => {
    const { user, sendOrder } = await setUpOrderRequest();
    const { body: order } = await sendOrder();

    const response = await user.api.get('/order-attempts/key-1');

    expect(response.body).toEqual({ status: 'created', order });
  });

  it.each(['tok_card_declined', 'tok_timeout'])('returns failed for %s', async (token) => {
    const { user, sendOrder } = await setUpOrderRequest(token);
    await sendOrder();

    const response = await user.api.get('/order-attempts/key-1');

    expect(response.body).toEqual({ status: 'failed', order: null });
  });

  it('returns pending during the authorization', async () => {
    const { user, sendOrder } = await setUpOrderRequest();
    const pause = server.paymentGateway.faults.pauseNextCall('authorizePayment', 'before');
    const request = sendOrder();
    const { resumeCall } = await pause;

    const response = await user.api.get('/order-attempts/key-1');

    resumeCall();
    await request;
    expect(response.body).toEqual({ status: 'pending', order: null });
  });

  it('creates no order once it has returned failed for a stalled request', async () => {
    const { user, sendOrder } = await setUpOrderRequest();
    const pause = server.paymentGateway.faults.pauseNextCall('authorizePayment', 'after');
    const request = sendOrder();
    const { resumeCall } = await pause;
    server.clock.advanceSeconds(60);

    const response = await user.api.get('/order-attempts/key-1');
    resumeCall();

    expect(response.body.status).toBe('failed');
    expect((await request).status).toBe(504);
  });

  it('returns 404 for a key that only another user sent', async () => {
    await (await setUpOrderRequest()).sendOrder();
    const { user } = await setUpOrderRequest();

    const response = await user.api.get('/order-attempts/key-1');

    expect(response.status).toBe(404);
  });
});
