import { refuseRequest } from '@gadeuk/dev-server/fakes/fake-payment-gateway-faults';
import { expect, it, vi } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { createTestMembershipCard, createTestUser } from '../../support/fixtures';
import {
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
  getTestOrder,
  startTestFueling,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';
import { signInWithProvider } from '../accounts/sign-in-requests';
import {
  confirmCode,
  createBasicMember,
  receiveCode,
  sendCode,
} from '../accounts/verification-requests';

const server = setUpTestServer();

function listOrders() {
  return server.database
    .selectFrom('orders')
    .innerJoin('payments', 'payments.id', 'orders.paymentId')
    .select(['orders.status', 'orders.charged', 'payments.status as paymentStatus'])
    .execute();
}

it('ends every session of the user', async () => {
  const user = await createTestUser(server, { providerId: '1001' });
  const { body } = await signInWithProvider(server, '1001');

  const response = await createApiClient(server.url, body.token).delete('/me');

  expect(response.status).toBe(200);
  expect((await user.api.get('/me')).status).toBe(401);
});

it('cancels a reserved order and voids its authorization', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestOrder(user, station);

  await user.api.delete('/me');
  await server.runJobs();

  expect(await listOrders()).toMatchObject([{ status: 'cancelled', paymentStatus: 'voided' }]);
});

it('returns 409 while an order is fueling', async () => {
  const { user, station } = await createUserAndStation(server);
  await startTestFueling(station, await createTestOrder(user, station));

  expect((await user.api.delete('/me')).body).toMatchObject({
    status: 409,
    code: 'order_in_progress',
  });
});

it('returns 409 while a payment awaits capture', async () => {
  const { user, station } = await createUserAndStation(server);
  await completeTestOrder(station, await createTestOrder(user, station));

  expect((await user.api.delete('/me')).body).toMatchObject({
    status: 409,
    code: 'order_in_progress',
  });
});

it('returns 409 while a failed capture is outstanding', async () => {
  const { user, station } = await createUserAndStation(server);
  await completeTestOrder(station, await createTestOrder(user, station));
  server.paymentGateway.faults.failNextCall('capturePayment', refuseRequest);
  await server.runJobs();

  const response = await user.api.delete('/me');

  expect(response.body).toMatchObject({ status: 409, code: 'order_in_progress' });
});

it('returns 409 while a payment is pending', async () => {
  const { user, paymentMethod } = await createUserAndStation(server);
  await server.database
    .insertInto('payments')
    .values({
      userId: user.id,
      paymentMethodId: paymentMethod.id,
      status: 'pending',
      authorizedAmount: 50_000,
      createdAt: server.clock.getTime(),
    })
    .execute();

  expect((await user.api.delete('/me')).body).toMatchObject({
    status: 409,
    code: 'order_in_progress',
  });
});

it('keeps a reserved order when the deletion is refused', async () => {
  const { user, station } = await createUserAndStation(server);
  await startTestFueling(station, await createTestOrder(user, station));
  const reservedOrder = await createTestOrder(user, station);

  await user.api.delete('/me');

  expect((await getTestOrder(user, reservedOrder)).status).toBe('reserved');
});

it('accepts only one of a concurrent deletion and pump start', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);

  const responses = await Promise.all([
    user.api.delete('/me'),
    station.pos.post(`/orders/${order.id}/fueling`, { pumpId: '3' }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('keeps a completed order and its payment', async () => {
  const { user, station } = await createUserAndStation(server);
  await completeTestOrder(station, await createTestOrder(user, station));
  await server.runJobs();

  const response = await user.api.delete('/me');

  expect(response.status).toBe(200);
  expect(await listOrders()).toEqual([
    { status: 'completed', charged: 48_600, paymentStatus: 'captured' },
  ]);
});

it("revokes the gateway tokens of the user's payment methods", async () => {
  const revokeToken = vi.spyOn(server.paymentGateway, 'revokeToken');
  const { user } = await createUserAndStation(server, 'tok_approve');

  await user.api.delete('/me');
  await server.runJobs();

  expect(revokeToken).toHaveBeenCalledOnce();
  expect(revokeToken.mock.calls[0]![0]).toBe('tok_approve');
});

it('unlinks a membership card and keeps its used benefit', async () => {
  const user = await createTestUser(server);
  await createTestMembershipCard(server, user.id, { usedBenefit: 30_000 });

  await user.api.delete('/me');

  const cards = await server.database.selectFrom('membershipCards').selectAll().execute();
  expect(cards).toMatchObject([{ userId: null, usedBenefit: 30_000 }]);
});

it('lets another account verify the phone number', async () => {
  const deletedUser = await createTestUser(server, { phone: '01012345678' });
  await deletedUser.api.delete('/me');
  const user = await createBasicMember(server);

  const response = await confirmCode(user, await receiveCode(server, user, '01012345678'));

  expect(response.body.memberLevel).toBe('full');
});

it("does not reset a phone's send limit", async () => {
  for (let index = 0; index < 5; index++) {
    const deletedUser = await createBasicMember(server);
    await sendCode(deletedUser, '01012345678');
    await deletedUser.api.delete('/me');
  }

  const response = await sendCode(await createBasicMember(server), '01012345678');

  expect(response.status).toBe(429);
});
