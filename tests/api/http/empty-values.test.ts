import { expect, it } from 'vitest';
import { createTestOrder, createUserAndStation } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it.each(['/stations?brand=&fuel=&self=&wash=', '/orders?status=&cursor='])(
  'ignores the empty parameters of the user route %s',
  async (path) => {
    const { user, station } = await createUserAndStation(server);
    await createTestOrder(user, station);

    const response = await user.api.get(path);

    expect(response.body.items).toHaveLength(1);
  },
);

it.each(['/operator/stations?q=&cursor=', '/operator/payments?phone=&last4=&date='])(
  'ignores the empty parameters of the operator route %s',
  async (path) => {
    const { user, station } = await createUserAndStation(server);
    await createTestOrder(user, station);

    const response = await server.operator.get(path);

    expect(response.body.items).toHaveLength(1);
  },
);

it.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain;charset=UTF-8'])(
  'accepts an empty body that is declared as %s',
  async (contentType) => {
    const { user, station } = await createUserAndStation(server);
    const order = await createTestOrder(user, station);

    const response = await station.pos.post(`/orders/${order.id}/fueling`, undefined, {
      'content-type': contentType,
    });

    expect(response.status).toBe(200);
  },
);
