import { expect, it } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import { createTestStation } from '../../support/fixtures';
import {
  createTestOrder,
  createUserAndStation,
  startTestFueling,
} from '../../support/order-fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** The station must have no order yet, so that every lookup misses. */
function sendMisses(pos: ApiClient, missCount: number) {
  const body = { reservationCode: '000000', pumpId: '1' };
  return sendConcurrently(missCount, () => pos.post('/pos/lookup', body));
}

it("returns the pump's preset and no personal data", async () => {
  const { user, station } = await createUserAndStation(server);
  const { id, reservationCode } = await createTestOrder(user, station, { requestedLitres: 30 });

  const response = await station.pos.post('/pos/lookup', { reservationCode });

  expect(response.body).toEqual({
    orderId: id,
    status: 'reserved',
    fuelType: 'gasoline',
    requestedAmount: 50_000,
    requestedLitres: 30,
    fullTank: false,
    pumpId: null,
  });
});

it('ignores the space in a code that is typed as the app shows it', async () => {
  const { user, station } = await createUserAndStation(server);
  const order = await createTestOrder(user, station);
  const reservationCode = order.reservationCode!.replace(/^\d{3}/, '$& ');

  const response = await station.pos.post('/pos/lookup', { reservationCode });

  expect(response.body.orderId).toBe(order.id);
});

it('returns 404 for the code of another station', async () => {
  const { user, station } = await createUserAndStation(server);
  const { reservationCode } = await createTestOrder(user, station);
  const otherStation = await createTestStation(server);

  const response = await otherStation.pos.post('/pos/lookup', { reservationCode });

  expect(response.status).toBe(404);
});

it('returns 404 for the code of a fueling order', async () => {
  const { user, station } = await createUserAndStation(server);
  const { id, reservationCode } = await createTestOrder(user, station);
  await startTestFueling(station, { id });

  const response = await station.pos.post('/pos/lookup', { reservationCode });

  expect(response.status).toBe(404);
});

it('returns 400 for a code that is sent as a number', async () => {
  const station = await createTestStation(server);

  const response = await station.pos.post('/pos/lookup', { reservationCode: 123456 });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'reservationCode' }] });
});

it('evaluates only 10 of 25 concurrent misses', async () => {
  const station = await createTestStation(server);

  const responses = await sendMisses(station.pos, 25);

  expect(getSortedStatuses(responses)).toEqual([...Array(10).fill(404), ...Array(15).fill(429)]);
});

it('returns 429 for a correct code after 10 misses', async () => {
  const { user, station } = await createUserAndStation(server);
  await sendMisses(station.pos, 10);
  const { reservationCode } = await createTestOrder(user, station);
  server.clock.advanceSeconds(20);

  const response = await station.pos.post('/pos/lookup', { reservationCode, pumpId: '1' });

  expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '40' } });
});

it('does not count the misses of one pump against another', async () => {
  const { user, station } = await createUserAndStation(server);
  await sendMisses(station.pos, 10);
  const { reservationCode } = await createTestOrder(user, station);

  const response = await station.pos.post('/pos/lookup', { reservationCode, pumpId: '2' });

  expect(response.status).toBe(200);
});

it("does not count the misses of another station's pump with the same pumpId", async () => {
  await sendMisses((await createTestStation(server)).pos, 10);
  const { user, station } = await createUserAndStation(server);
  const { reservationCode } = await createTestOrder(user, station);

  const response = await station.pos.post('/pos/lookup', { reservationCode, pumpId: '1' });

  expect(response.status).toBe(200);
});

it('accepts lookups again after a minute', async () => {
  const { user, station } = await createUserAndStation(server);
  await sendMisses(station.pos, 10);
  const { reservationCode } = await createTestOrder(user, station);
  server.clock.advanceSeconds(60);

  const response = await station.pos.post('/pos/lookup', { reservationCode, pumpId: '1' });

  expect(response.status).toBe(200);
});
