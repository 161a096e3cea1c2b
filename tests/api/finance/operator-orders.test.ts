import { expect, it } from 'vitest';
import {
  createTestOrder,
  createUserAndStation,
  getTestOrder,
  startTestFueling,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function createFuelingOrder() {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  await startTestFueling(station, order);
  return { user, order };
}

it.each(['id', 'orderNumber'] as const)('finds an order by its %s', async (field) => {
  const { order } = await createFuelingOrder();

  const response = await server.operator.get(`/operator/orders/${order[field]}`);

  expect(response.body).toMatchObject({ id: order.id, status: 'fueling' });
});

it('finds an order by its number without the hyphen', async () => {
  const { order } = await createFuelingOrder();

  const response = await server.operator.get(
    `/operator/orders/${order.orderNumber.replace('-', '')}`,
  );

  expect(response.body.id).toBe(order.id);
});

it('returns 404 for an order number with another date', async () => {
  const { order } = await createFuelingOrder();

  const response = await server.operator.get(
    `/operator/orders/${order.orderNumber.replace('270108', '270109')}`,
  );

  expect(response.status).toBe(404);
});

it('completes a fueling order with zero litres', async () => {
  const { order } = await createFuelingOrder();

  const response = await server.operator.post(`/operator/orders/${order.id}/complete`, {
    litres: 0,
    unitPrice: 1650,
  });

  expect(response.body).toMatchObject({
    status: 'completed',
    charged: 0,
    paymentStatus: 'voidPending',
  });
});

it('reports the charge of a dry run and leaves the order fueling', async () => {
  const { user, order } = await createFuelingOrder();

  const response = await server.operator.post(`/operator/orders/${order.id}/complete?dryRun=true`, {
    litres: 30,
    unitPrice: 1650,
  });

  expect(response.body.charged).toBe(48_600);
  expect((await getTestOrder(user, order)).status).toBe('fueling');
});
