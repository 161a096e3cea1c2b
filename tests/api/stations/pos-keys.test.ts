import { expect, it } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { createTestStation } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const KEYS_PATH = '/operator/stations/yeoksam/pos-keys';

function publishPrices(posKey: string) {
  return createApiClient(server.url, posKey).put('/pos/prices', { prices: { gasoline: 1700 } });
}

async function createStationWithKey() {
  const { posKey } = await createTestStation(server, { id: 'yeoksam' });
  const [{ id: keyId }] = (await server.operator.get(KEYS_PATH)).body.items;
  return { posKey, keyId };
}

it('issues a key that authenticates its station', async () => {
  await createStationWithKey();

  const response = await server.operator.post(KEYS_PATH);

  expect(response.status).toBe(201);
  expect((await publishPrices(response.body.key)).body.id).toBe('yeoksam');
});

it('lists keys without their secret or hash', async () => {
  const { keyId } = await createStationWithKey();

  const response = await server.operator.get(KEYS_PATH);

  expect(response.body.items).toEqual([
    { id: keyId, stationId: 'yeoksam', createdAt: '2027-01-08T00:00:00.000Z', revokedAt: null },
  ]);
});

it('refuses a revoked key', async () => {
  const { posKey, keyId } = await createStationWithKey();

  await server.operator.delete(`${KEYS_PATH}/${keyId}`);

  expect((await publishPrices(posKey)).status).toBe(401);
});

it("returns 404 for a revocation under another station's ID", async () => {
  const { keyId } = await createStationWithKey();
  await createTestStation(server, { id: 'other' });

  const response = await server.operator.delete(`/operator/stations/other/pos-keys/${keyId}`);

  expect(response.status).toBe(404);
});

it.each(['get', 'post'] as const)('returns 404 for %s on an unknown station', async (method) => {
  const response = await server.operator[method](KEYS_PATH);

  expect(response.status).toBe(404);
});

it('issues keys in bulk only to stations without an active key', async () => {
  const { keyId } = await createStationWithKey();
  await server.operator.delete(`${KEYS_PATH}/${keyId}`);
  await createTestStation(server);

  const response = await server.operator.post('/operator/pos-keys');

  expect(response.body.items).toMatchObject([{ stationId: 'yeoksam' }]);
  expect((await publishPrices(response.body.items[0].key)).status).toBe(200);
});

it('issues one key when two bulk requests race', async () => {
  const { keyId } = await createStationWithKey();
  await server.operator.delete(`${KEYS_PATH}/${keyId}`);

  const responses = await Promise.all([
    server.operator.post('/operator/pos-keys'),
    server.operator.post('/operator/pos-keys'),
  ]);

  expect(responses.flatMap((response) => response.body.items)).toHaveLength(1);
});

it.each([KEYS_PATH, '/operator/pos-keys'])(
  'stores no key in a dry run of POST %s',
  async (path) => {
    const { keyId } = await createStationWithKey();
    await server.operator.delete(`${KEYS_PATH}/${keyId}`);

    const response = await server.operator.post(`${path}?dryRun=true`);

    expect(response.status).toBe(201);
    expect((await server.operator.get(KEYS_PATH)).body.items).toMatchObject([{ id: keyId }]);
  },
);

it('keeps a key active after a dry run of its revocation', async () => {
  const { posKey, keyId } = await createStationWithKey();

  await server.operator.delete(`${KEYS_PATH}/${keyId}?dryRun=true`);

  expect((await publishPrices(posKey)).status).toBe(200);
});
