import { describe, expect, it } from 'vitest';
import { getSortedStatuses } from '../../support/concurrent-requests';
import { createTestUser } from '../../support/fixtures';
import {
  createTestOrder,
  createUserAndStation,
  getTestOrder,
  startTestFueling,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

describe('cancellation', () => {
  it('cancels a reserved order and hides its code', async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);

    const response = await user.api.post(`/orders/${order.id}/cancel`);

    expect(response.body).toMatchObject({
      status: 'cancelled',
      reservationCode: null,
      paymentStatus: 'voidPending',
    });
  });

  it('voids the authorization', async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);
    await user.api.post(`/orders/${order.id}/cancel`);

    await server.runJobs();

    expect((await getTestOrder(user, order)).paymentStatus).toBe('voided');
    expect(await server.paymentGateway.listPayments()).toMatchObject([{ status: 'voided' }]);
  });

  it('returns the order again when repeated', async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);
    const first = await user.api.post(`/orders/${order.id}/cancel`);

    const second = await user.api.post(`/orders/${order.id}/cancel`);

    expect(second).toMatchObject({ status: 200, body: first.body });
  });

  it('returns 409 when the order status is fueling', async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);
    await startTestFueling(station, order);

    const response = await user.api.post(`/orders/${order.id}/cancel`);

    expect(response.body).toMatchObject({ status: 409, code: 'invalid_order_status' });
  });

  it("returns 404 and leaves another user's order reserved", async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);
    const otherUser = await createTestUser(server);

    const response = await otherUser.api.post(`/orders/${order.id}/cancel`);

    expect(response.status).toBe(404);
    expect((await getTestOrder(user, order)).status).toBe('reserved');
  });

  it('accepts only one of a concurrent cancellation and fueling', async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);

    const responses = await Promise.all([
      user.api.post(`/orders/${order.id}/cancel`),
      station.pos.post(`/orders/${order.id}/fueling`),
    ]);

    expect(getSortedStatuses(responses)).toEqual([200, 409]);
  });
});

describe('expiry', () => {
  it('keeps an order reserved until expiresAt', async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);
    server.clock.advanceSeconds(30 * 60 - 1);

    await server.runJobs();

    expect((await getTestOrder(user, order)).status).toBe('reserved');
  });

  it('reports an order as expired before the job has run', async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);

    server.clock.advanceSeconds(30 * 60);

    expect(await getTestOrder(user, order)).toMatchObject({
      status: 'expired',
      reservationCode: null,
      endedAt: '2027-01-08T00:30:00.000Z',
    });
  });

  it('returns 404 for a lookup before the job has run', async () => {
    const { user, station } = await createUserAndStation(server);
    const { reservationCode } = await createTestOrder(user, station);
    server.clock.advanceSeconds(30 * 60);

    const response = await station.pos.post('/pos/lookup', { reservationCode });

    expect(response.status).toBe(404);
  });

  it('returns 409 for fueling before the job has run', async () => {
    const { user, station } = await createUserAndStation(server);
    const { id } = await createTestOrder(user, station);
    server.clock.advanceSeconds(30 * 60);

    const response = await station.pos.post(`/orders/${id}/fueling`);

    expect(response.status).toBe(409);
  });

  it('returns 409 for a cancellation before the job has run', async () => {
    const { user, station } = await createUserAndStation(server);
    const { id } = await createTestOrder(user, station);
    server.clock.advanceSeconds(30 * 60);

    const response = await user.api.post(`/orders/${id}/cancel`);

    expect(response.status).toBe(409);
  });

  it('voids the authorization', async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);
    server.clock.advanceSeconds(31 * 60);

    await server.runJobs();

    expect(await getTestOrder(user, order)).toMatchObject({
      status: 'expired',
      paymentStatus: 'voided',
    });
    expect(await server.paymentGateway.listPayments()).toMatchObject([{ status: 'voided' }]);
  });

  it('never expires a fueling order', async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);
    await startTestFueling(station, order);
    server.clock.advanceSeconds(24 * 60 * 60);

    await server.runJobs();

    expect(await getTestOrder(user, order)).toMatchObject({
      status: 'fueling',
      paymentStatus: 'authorized',
    });
  });
});
