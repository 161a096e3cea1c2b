import { expect, it } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { EVENT_FIELDS, publishEvent } from './event-fixtures';

const server = setUpTestServer();

it('lists only active events to a user, newest first', async () => {
  const user = await createTestUser(server);
  await publishEvent(server, 'older');
  await publishEvent(server, 'starts-now', { startAt: '2027-01-08T09:00:00+09:00' });
  await publishEvent(server, 'ends-now', { endAt: '2027-01-08T09:00:00+09:00' });
  await publishEvent(server, 'scheduled', { startAt: '2027-01-08T09:00:01+09:00' });

  const response = await user.api.get('/events');

  expect(response.body.items).toMatchObject([{ id: 'starts-now' }, { id: 'older' }]);
});

it('returns an event with its reward', async () => {
  const user = await createTestUser(server);
  await publishEvent(server, 'new-year', { reward: { type: 'points', amount: 500 } });

  const response = await user.api.get('/events/new-year');

  expect(response.body).toMatchObject({
    status: 'active',
    joinedByMe: false,
    reward: { type: 'points', amount: 500 },
  });
});

it('returns an ended event with the status ended', async () => {
  const user = await createTestUser(server);
  await publishEvent(server, 'new-year', { endAt: '2027-01-02T00:00:00+09:00' });

  const response = await user.api.get('/events/new-year');

  expect(response.body.status).toBe('ended');
});

it('returns 404 for an event that has not started', async () => {
  const user = await createTestUser(server);
  await publishEvent(server, 'new-year', { startAt: '2027-01-09T00:00:00+09:00' });

  const response = await user.api.get('/events/new-year');

  expect(response.status).toBe(404);
});

it('lists events of every status to the operator with their join counts', async () => {
  const user = await createTestUser(server);
  await publishEvent(server, 'new-year');
  await publishEvent(server, 'seollal', { startAt: '2027-01-20T00:00:00+09:00' });
  await user.api.post('/events/new-year/join');

  const response = await server.operator.get('/operator/events');

  expect(response.body.items).toMatchObject([
    { id: 'seollal', status: 'scheduled', joinCount: 0 },
    { id: 'new-year', status: 'active', joinCount: 1 },
  ]);
});

it('keeps the joins when an event is edited', async () => {
  const user = await createTestUser(server);
  await publishEvent(server, 'new-year');
  await user.api.post('/events/new-year/join');

  await publishEvent(server, 'new-year', { title: '새 제목' });

  const event = await user.api.get('/events/new-year');
  expect(event.body).toMatchObject({ title: '새 제목', joinedByMe: true });
});

it('removes the reward when an edit omits it', async () => {
  await publishEvent(server, 'new-year', { reward: { type: 'points', amount: 500 } });

  const response = await publishEvent(server, 'new-year');

  expect(response.body.reward).toBeNull();
});

it.each(['2027-01-01T09:00+09:00', '2027-01-01T09:00:00+0900'])(
  'accepts the ISO 8601 time %s',
  async (startAt) => {
    const response = await publishEvent(server, 'new-year', { startAt });

    expect(response.body.startAt).toBe('2027-01-01T00:00:00.000Z');
  },
);

it('saves no event in a dry run', async () => {
  const response = await server.operator.put('/operator/events/new-year?dryRun=true', EVENT_FIELDS);

  const events = await server.operator.get('/operator/events');
  expect(response.status).toBe(200);
  expect(events.body.items).toEqual([]);
});

it.each([
  ['imageUrl', { imageUrl: 'javascript:alert(1)' }],
  ['imageUrl', { imageUrl: 'file:///banner.png' }],
  ['imageUrl', { imageUrl: 'banner.png' }],
  ['endAt', { endAt: '2026-12-31T15:00:00Z' }],
  ['startAt', { startAt: '0000-01-01T00:00:00Z' }],
  ['title', { title: '' }],
  ['reward.amount', { reward: { type: 'points', amount: 0 } }],
  ['reward.type', { reward: { type: 'cash' } }],
])('returns 400 naming %s for an event with %j', async (field, fields) => {
  const response = await publishEvent(server, 'new-year', fields);

  expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
});
