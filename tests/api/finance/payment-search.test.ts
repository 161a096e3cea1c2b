import { expect, it } from 'vitest';
import { createTestPaymentMethod, createTestStation, createTestUser } from '../../support/fixtures';
import { buildOrderRequest, createUserAndStation } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ config: { gatewayTimeoutMs: 1 } });

async function attemptOrder(userColumns: Record<string, unknown>, paymentMethodColumns: object) {
  const user = await createTestUser(server, userColumns);
  await createTestPaymentMethod(server, user.id, paymentMethodColumns);
  await user.api.post('/orders', buildOrderRequest(await createTestStation(server)));
}

it.each([
  [
    'tok_approve',
    { status: 'authorized', stationName: '역삼셀프주유소', authorizedAmount: 50_000 },
  ],
  [
    'tok_insufficient_funds',
    { status: 'declined', orderId: null, failureReason: 'insufficient_funds' },
  ],
  ['tok_timeout', { status: 'voidPending', orderId: null, failureReason: 'timeout' }],
])('lists an attempt with %s', async (token, expected) => {
  await attemptOrder({}, { token });

  const response = await server.operator.get('/operator/payments');

  expect(response.body.items).toMatchObject([expected]);
});

it.each(['phone=010-1234-5678', 'last4=0007', 'date=2027-01-09'])(
  'filters by %s',
  async (query) => {
    server.clock.setTime('2027-01-08T23:59:59+09:00');
    await attemptOrder({}, {});
    server.clock.advanceSeconds(1);
    await attemptOrder({ phone: '01012345678' }, { last4: '0007' });

    const response = await server.operator.get(`/operator/payments?${query}`);

    expect(response.body.items).toMatchObject([{ last4: '0007' }]);
  },
);

it('pages through payments that were created at one instant', async () => {
  const { user, paymentMethod } = await createUserAndStation(server);
  const payment = {
    userId: user.id,
    paymentMethodId: paymentMethod.id,
    status: 'declined',
    authorizedAmount: 5_000,
    createdAt: server.clock.getTime(),
  };
  await server.database.insertInto('payments').values(Array(101).fill(payment)).execute();

  const { body: firstPage } = await server.operator.get('/operator/payments');
  const { body: lastPage } = await server.operator.get(
    `/operator/payments?cursor=${firstPage.nextCursor}`,
  );

  expect(lastPage.items).toHaveLength(1);
  expect(firstPage.items).not.toContainEqual(lastPage.items[0]);
});

it("shows the gateway's record of a payment that timed out", async () => {
  await attemptOrder({}, { token: 'tok_late_approval' });
  const [payment] = (await server.operator.get('/operator/payments')).body.items;

  const response = await server.operator.get(`/operator/payments/${payment.id}`);

  expect(response.body).toMatchObject({
    status: 'voidPending',
    gatewayPayment: { status: 'authorized' },
  });
});
