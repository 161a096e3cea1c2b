import * as secrets from '@gadeuk/server/utils/secrets';
import { afterEach, expect, it, vi } from 'vitest';
import { createTestOrder, createUserAndStation } from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

function queueReservationCodes(codes: string[]) {
  vi.spyOn(secrets, 'generateDigits').mockImplementation((digitCount) =>
    digitCount === 6 ? codes.shift()! : '1'.repeat(digitCount),
  );
}

it('generates another code when an active order of the station has the first', async () => {
  const { user, station } = await createUserAndStation(server);
  const { user: otherUser } = await createUserAndStation(server);
  queueReservationCodes(['000042', '000042', '000043']);
  await createTestOrder(user, station);

  const order = await createTestOrder(otherUser, station);

  expect(order.reservationCode).toBe('000043');
});

it('reuses the code of a cancelled order', async () => {
  const { user, station } = await createUserAndStation(server);
  queueReservationCodes(['000042', '000042']);
  await user.api.post(`/orders/${(await createTestOrder(user, station)).id}/cancel`);
  const order = await createTestOrder(user, station);

  const response = await station.pos.post('/pos/lookup', { reservationCode: '000042' });

  expect(response.body.orderId).toBe(order.id);
});
