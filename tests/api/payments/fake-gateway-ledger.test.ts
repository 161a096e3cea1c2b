import { FakePaymentGateway } from '@gadeuk/dev-server/fakes/fake-payment-gateway';
import { PostgresGatewayStore } from '@gadeuk/dev-server/fakes/fake-payment-gateway-store';
import { expect, it } from 'vitest';
import { createTestOrder, createUserAndStation } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('keeps the ledger for a new gateway on the same database', async () => {
  const { user, station } = await createUserAndStation(server);
  await createTestOrder(user, station);

  const restartedGateway = new FakePaymentGateway({
    store: new PostgresGatewayStore(server.database),
    config: server.config,
  });

  expect(await restartedGateway.listPayments()).toMatchObject([{ status: 'authorized' }]);
});

it('lists only the payments of userId', async () => {
  const { user, station } = await createUserAndStation(server);
  const { user: otherUser } = await createUserAndStation(server);
  await createTestOrder(user, station, { requestedAmount: 10_000 });
  await createTestOrder(otherUser, station);

  const response = await server.anonymous.get(`/dev/payments?userId=${user.id}`);

  expect(response.body.items).toMatchObject([{ authorizedAmount: 10_000 }]);
});
