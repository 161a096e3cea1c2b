import { expect, it } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

/** Their event IDs are `event-1`, `event-2` and so on, oldest first. */
async function createUserWithNotifications(notificationCount: number) {
  const user = await createTestUser(server);
  const rows = Array.from({ length: notificationCount }, (_, index) => ({
    userId: user.id,
    type: 'event' as const,
    deduplicationKey: `event-${index + 1}`,
    params: { eventId: `event-${index + 1}`, title: '새해 이벤트', endAt: '2027-02-01T00:00:00Z' },
    createdAt: server.clock.getTime(),
  }));
  const notifications = await server.database
    .insertInto('notifications')
    .values(rows)
    .returning('id')
    .execute();
  return { user, ids: notifications.map(({ id }) => id) };
}

it("does not list another user's notifications", async () => {
  await createUserWithNotifications(1);
  const user = await createTestUser(server);

  expect((await user.api.get('/notifications')).body).toEqual({ items: [], unreadCount: 0 });
});

it('returns the newest 30 notifications with the unread count of all', async () => {
  const { user } = await createUserWithNotifications(32);

  const { body } = await user.api.get('/notifications');

  expect(body.items).toHaveLength(30);
  expect(body.items[0].params.eventId).toBe('event-32');
  expect(body.unreadCount).toBe(32);
});

it('returns the remaining notifications for nextCursor', async () => {
  const { user } = await createUserWithNotifications(32);
  const firstPage = await user.api.get('/notifications');

  const { body } = await user.api.get(`/notifications?cursor=${firstPage.body.nextCursor}`);

  expect(body.items).toMatchObject([
    { params: { eventId: 'event-2' } },
    { params: { eventId: 'event-1' } },
  ]);
  expect(body.nextCursor).toBeUndefined();
});

it('returns 400 for a malformed cursor', async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/notifications?cursor=1e99');

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'cursor' }] });
});

it('marks only the given notifications as read', async () => {
  const { user, ids } = await createUserWithNotifications(2);

  await user.api.post('/notifications/read', { ids: [ids[0]] });

  const { body } = await user.api.get('/notifications');
  expect(body.items).toMatchObject([{ readAt: null }, { readAt: '2027-01-08T00:00:00.000Z' }]);
});

it.each([
  [undefined, 0],
  [{}, 0],
  [{ ids: [] }, 2],
])('for the body %j leaves %i of 2 notifications unread', async (body, unreadCount) => {
  const { user } = await createUserWithNotifications(2);

  expect((await user.api.post('/notifications/read', body)).body).toEqual({ unreadCount });
});

it('keeps the first readAt', async () => {
  const { user } = await createUserWithNotifications(1);
  await user.api.post('/notifications/read');
  server.clock.advanceSeconds(60);

  await user.api.post('/notifications/read');

  const { body } = await user.api.get('/notifications');
  expect(body.items[0].readAt).toBe('2027-01-08T00:00:00.000Z');
});

it("does not mark another user's notification as read", async () => {
  const { user, ids } = await createUserWithNotifications(1);
  const otherUser = await createTestUser(server);

  await otherUser.api.post('/notifications/read', { ids });

  expect((await user.api.get('/notifications')).body.unreadCount).toBe(1);
});
