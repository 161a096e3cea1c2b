import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestStation, createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function listAuditEntries(query = '') {
  return (await server.operator.get(`/operator/audit-log${query}`)).body.items;
}

it('records who changed what and when, without free text', async () => {
  const user = await createTestUser(server);

  await server.operator.post('/operator/points', {
    userId: user.id,
    amount: 1_000,
    reason: '김가득 님 보상',
  });

  expect(await listAuditEntries()).toEqual([
    {
      id: expect.any(Number),
      operatorKeyId: expect.any(String),
      operatorKeyName: 'dev',
      action: 'POST /operator/points',
      parameters: { userId: user.id, amount: 1_000 },
      statusCode: 201,
      result: { recipientCount: 1 },
      createdAt: '2027-01-08T00:00:00.000Z',
    },
  ]);
});

it('records the ID of an issued key, but not the key', async () => {
  await createTestStation(server, { id: 'yeoksam' });

  const { body: posKey } = await server.operator.post('/operator/stations/yeoksam/pos-keys');

  const [entry] = await listAuditEntries();
  expect(entry.result).toEqual({ id: posKey.id });
});

it('records the user ID of a released phone, but not the number or the name', async () => {
  const user = await createTestUser(server, { phone: '01012345678' });

  await server.operator.post('/operator/phones/release', { phone: '01012345678' });

  const [{ parameters, result }] = await listAuditEntries();
  expect({ parameters, result }).toEqual({ parameters: {}, result: { id: user.id } });
});

it('records an imported file as its size and hash', async () => {
  await server.operator.post('/operator/stations/import', Buffer.from('abc'));

  const [entry] = await listAuditEntries();
  expect(entry.parameters).toEqual({
    byteCount: 3,
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

it('records a refused change with its error code', async () => {
  await server.operator.delete(`/operator/keys/${randomUUID()}`);

  expect(await listAuditEntries()).toMatchObject([
    { statusCode: 404, result: { code: 'not_found' } },
  ]);
});

it('does not record a dry run', async () => {
  await server.operator.post('/operator/keys?dryRun=true', { name: 'support' });

  expect(await listAuditEntries()).toEqual([]);
});

it('records a change whose route ignores dryRun in the body', async () => {
  await createTestStation(server, { id: 'yeoksam' });

  await server.operator.post('/operator/stations/yeoksam/pos-keys', { dryRun: true });

  expect(await listAuditEntries()).toMatchObject([{ statusCode: 201 }]);
});

it('filters by the date in Seoul', async () => {
  server.clock.setTime('2027-01-08T14:59:59Z');
  await server.operator.post('/operator/keys', { name: 'before midnight' });
  server.clock.setTime('2027-01-08T15:00:00Z');
  await server.operator.post('/operator/keys', { name: 'after midnight' });

  expect(await listAuditEntries('?date=2027-01-09')).toMatchObject([
    { createdAt: '2027-01-08T15:00:00.000Z' },
  ]);
});

it('returns the oldest of 101 entries on the second page', async () => {
  const entries = Array.from({ length: 101 }, (_, index) => ({
    action: `action ${index}`,
    parameters: '{}',
    createdAt: server.clock.getTime(),
  }));
  await server.database.insertInto('auditEntries').values(entries).execute();

  const { body: firstPage } = await server.operator.get('/operator/audit-log');

  expect(await listAuditEntries(`?cursor=${firstPage.nextCursor}`)).toMatchObject([
    { action: 'action 0' },
  ]);
});
