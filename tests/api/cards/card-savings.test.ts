import { expect, it } from 'vitest';
import { createTestMembershipCard } from '../../support/fixtures';
import {
  completeTestOrder,
  createTestOrder,
  createUserAndStation,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const COMPLETION = { litres: 30, unitPrice: 1_650 };

const server = setUpTestServer();

it('sums the membership lines of completed orders and counts each order once', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestMembershipCard(server, user.id, { discountPerLitre: 60 });
  await createTestMembershipCard(server, user.id, { discountPerLitre: 40 });
  await completeTestOrder(station, await createTestOrder(user, station), COMPLETION);
  await completeTestOrder(station, await createTestOrder(user, station), COMPLETION);

  const response = await user.api.get('/cards/savings');

  expect(response.body).toEqual({ savedAmount: 6_000, orderCount: 2 });
});

it('excludes an order without a membership line', async () => {
  const { user, station } = await createUserAndStation(server);
  await completeTestOrder(station, await createTestOrder(user, station), COMPLETION);

  const response = await user.api.get('/cards/savings');

  expect(response.body).toEqual({ savedAmount: 0, orderCount: 0 });
});

it('excludes a reserved order', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestMembershipCard(server, user.id);
  await createTestOrder(user, station);

  const response = await user.api.get('/cards/savings');

  expect(response.body).toEqual({ savedAmount: 0, orderCount: 0 });
});

it('excludes a refunded order', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestMembershipCard(server, user.id);
  const order = await createTestOrder(user, station);
  await completeTestOrder(station, order, COMPLETION);
  await server.runJobs();
  await server.operator.post(`/operator/orders/${order.id}/refund`, { reason: '혼유 사고' });

  const response = await user.api.get('/cards/savings');

  expect(response.body).toEqual({ savedAmount: 0, orderCount: 0 });
});
