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
