import { describe, expect, it } from 'vitest';
import {
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

describe('POST /dev/clock', () => {
  it('only reads the time when advanceSeconds is 0', async () => {
    const response = await server.anonymous.post('/dev/clock', { advanceSeconds: 0 });

    expect(response.body).toEqual({ now: '2027-01-08T00:00:00.000Z' });
  });

  it('adds each advance to the previous ones', async () => {
    await server.anonymous.post('/dev/clock', { advanceSeconds: 60 });

    const response = await server.anonymous.post('/dev/clock', { advanceSeconds: 1_800 });

    expect(response.body).toEqual({ now: '2027-01-08T00:31:00.000Z' });
  });

  it('changes the time that the API reports', async () => {
    await server.anonymous.post('/dev/clock', { advanceSeconds: 86_400 });

    const response = await server.anonymous.get('/health/live');

    expect(response.headers['x-server-time']).toBe('2027-01-09T00:00:00.000Z');
  });

  it.each([-1, 1e12, '60'])('returns 400 when advanceSeconds is %j', async (advanceSeconds) => {
    const response = await server.anonymous.post('/dev/clock', { advanceSeconds });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'advanceSeconds' }] });
  });
});

describe('POST /dev/jobs/run', () => {
  it('runs a queued job that a scheduled job has just enqueued', async () => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);
    server.clock.advanceSeconds(31 * 60);

    await server.anonymous.post('/dev/jobs/run');

    const response = await user.api.get(`/orders/${order.id}`);
    expect(response.body).toMatchObject({ status: 'expired', paymentStatus: 'voided' });
  });

  it('attempts a failing job once per request, ignoring its backoff', async () => {
    const { user, station } = await createUserAndStation(server);
    await server.anonymous.post('/dev/payment-methods', {
      userId: user.id,
      token: 'tok_capture_retry',
    });
    const order = await createTestOrder(user, station);
    await completeTestOrder(station, order);

    const paymentStatuses = [];
    for (let runIndex = 0; runIndex < 3; runIndex += 1) {
      await server.anonymous.post('/dev/jobs/run');
      paymentStatuses.push((await user.api.get(`/orders/${order.id}`)).body.paymentStatus);
    }

    expect(paymentStatuses).toEqual(['capturePending', 'capturePending', 'captured']);
  });
});
