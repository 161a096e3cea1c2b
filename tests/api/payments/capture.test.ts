import {
  loseRequest,
  loseResponse,
  refuseRequest,
} from '@gadeuk/dev-server/fakes/fake-payment-gateway-faults';
import { describe, expect, it } from 'vitest';
import {
  buildOrderRequest,
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
  getTestOrder,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const THREE_DAYS_SECONDS = 3 * 24 * 60 * 60;

async function createCompletedOrder(token?: string) {
  const { user, station } = await createUserAndStation(server, token);
  const order = await createTestOrder(user, station);
  await completeTestOrder(station, order);
  const getPaymentStatus = async () => (await getTestOrder(user, order)).paymentStatus;
  return { user, station, order, getPaymentStatus };
}

it('completes the order without calling the gateway', async () => {
  const { getPaymentStatus } = await createCompletedOrder();

  expect(await getPaymentStatus()).toBe('capturePending');
  expect(await server.paymentGateway.listPayments()).toMatchObject([{ status: 'authorized' }]);
});

it('captures the amount of the receipt', async () => {
  const { getPaymentStatus } = await createCompletedOrder();

  await server.runJobs();

  expect(await getPaymentStatus()).toBe('captured');
  expect(await server.paymentGateway.listPayments()).toMatchObject([
    { status: 'captured', capturedAmount: 48_600 },
  ]);
});

it('retries a capture until it succeeds', async () => {
  const { getPaymentStatus } = await createCompletedOrder('tok_capture_retry');
  await server.runJobs();
  await server.runJobs();
  expect(await getPaymentStatus()).toBe('capturePending');

  await server.runJobs();

  expect(await getPaymentStatus()).toBe('captured');
});

it('captures once when the first response is lost', async () => {
  const { getPaymentStatus } = await createCompletedOrder();
  server.paymentGateway.faults.failNextCall('capturePayment', loseResponse);

  await server.runJobs();
  await server.runJobs();

  expect(await getPaymentStatus()).toBe('captured');
  expect(await server.paymentGateway.listPayments()).toMatchObject([{ capturedAmount: 48_600 }]);
});

it.each([
  [THREE_DAYS_SECONDS - 1, 'capturePending'],
  [THREE_DAYS_SECONDS, 'captureFailed'],
])('marks a capture that still fails after %i s as %s', async (secondCount, expected) => {
  const { getPaymentStatus } = await createCompletedOrder();
  server.paymentGateway.faults.failNextCall('capturePayment', loseRequest);
  server.clock.advanceSeconds(secondCount);

  await server.runJobs();

  expect(await getPaymentStatus()).toBe(expected);
});

it.each(['retry-capture', 'write-off'])(
  'refuses %s for a capture that has not failed',
  async (action) => {
    const { order } = await createCompletedOrder();

    const response = await server.operator.post(`/operator/orders/${order.id}/${action}`, {
      reason: '회수 불가',
    });

    expect(response.body).toMatchObject({ status: 409, code: 'invalid_payment_status' });
  },
);

it('records a written-off capture as captured if the gateway had applied it', async () => {
  const { order, getPaymentStatus } = await createCompletedOrder();
  server.paymentGateway.faults.failNextCall('capturePayment', loseResponse);
  server.clock.advanceSeconds(THREE_DAYS_SECONDS);
  await server.runJobs();
  await server.operator.post(`/operator/orders/${order.id}/write-off`, { reason: '회수 불가' });

  await server.runJobs();

  expect(await getPaymentStatus()).toBe('captured');
});

describe('a refused capture', () => {
  async function createRefusedCapture() {
    const context = await createCompletedOrder();
    server.paymentGateway.faults.failNextCall('capturePayment', refuseRequest);
    await server.runJobs();
    return context;
  }

  it('is captureFailed and is not retried', async () => {
    const { getPaymentStatus } = await createRefusedCapture();

    await server.runJobs();

    expect(await getPaymentStatus()).toBe('captureFailed');
  });

  it('blocks new orders', async () => {
    const { user, station } = await createRefusedCapture();

    const response = await user.api.post('/orders', buildOrderRequest(station));

    expect(response.body).toMatchObject({ status: 409, code: 'payment_outstanding' });
  });

  it("is captured after the operator's retry", async () => {
    const { order, getPaymentStatus } = await createRefusedCapture();

    await server.operator.post(`/operator/orders/${order.id}/retry-capture`);
    await server.runJobs();

    expect(await getPaymentStatus()).toBe('captured');
  });

  it('no longer blocks new orders after a write-off', async () => {
    const { user, station, order } = await createRefusedCapture();

    await server.operator.post(`/operator/orders/${order.id}/write-off`, { reason: '회수 불가' });

    expect((await user.api.post('/orders', buildOrderRequest(station))).status).toBe(201);
  });

  it('is left out of the monthly totals after a write-off', async () => {
    const { user, order } = await createRefusedCapture();

    await server.operator.post(`/operator/orders/${order.id}/write-off`, { reason: '회수 불가' });

    const { body: summary } = await user.api.get('/orders/summary');
    expect(summary.monthlyTotals.at(-1)).toMatchObject({ month: '2027-01', chargedAmount: 0 });
  });

  it('has its authorization voided after a write-off', async () => {
    const { order, getPaymentStatus } = await createRefusedCapture();

    await server.operator.post(`/operator/orders/${order.id}/write-off`, { reason: '회수 불가' });
    await server.runJobs();

    expect(await getPaymentStatus()).toBe('writtenOff');
    expect(await server.paymentGateway.listPayments()).toMatchObject([{ status: 'voided' }]);
  });

  it.each([
    ['retry-capture', 'capturePending'],
    ['write-off', 'writtenOff'],
  ])('is unchanged by a dry run of %s, which reports %s', async (action, expected) => {
    const { order, getPaymentStatus } = await createRefusedCapture();

    const response = await server.operator.post(
      `/operator/orders/${order.id}/${action}?dryRun=true`,
      { reason: '회수 불가' },
    );
    await server.runJobs();

    expect(response.body.paymentStatus).toBe(expected);
    expect(await getPaymentStatus()).toBe('captureFailed');
  });
});
