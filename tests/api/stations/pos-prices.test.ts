import { expect, it } from 'vitest';
import { createTestStation } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('replaces the whole price list', async () => {
  const station = await createTestStation(server, { prices: { gasoline: 1650, diesel: 1540 } });

  const response = await station.pos.put('/pos/prices', { prices: { gasoline: 1700 } });

  expect(response.body.prices).toEqual({ gasoline: 1700 });
});

it('refreshes updatedAt when the prices are unchanged', async () => {
  const station = await createTestStation(server);
  server.clock.advanceSeconds(60);

  const response = await station.pos.put('/pos/prices', { prices: station.prices });

  expect(response.body.updatedAt).toBe('2027-01-08T00:01:00.000Z');
});

it("does not change another station's prices", async () => {
  const station = await createTestStation(server);
  await createTestStation(server, { id: 'other', prices: { gasoline: 1650 } });

  await station.pos.put('/pos/prices', { prices: { gasoline: 1700 } });

  expect((await server.operator.get('/operator/stations/other')).body.prices).toEqual({
    gasoline: 1650,
  });
});

it.each([{ gasoline: 99 }, { gasoline: 1650.5 }, { gasoline: '' }, { kerosene: 1300 }])(
  'returns 400 for the prices %j',
  async (prices) => {
    const station = await createTestStation(server);

    const response = await station.pos.put('/pos/prices', { prices });

    expect(response.status).toBe(400);
  },
);
