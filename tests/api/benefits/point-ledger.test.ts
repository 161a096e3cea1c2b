import { expect, it } from 'vitest';
import { createTestUser, grantTestPoints } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it("lists the user's own entries, newest first", async () => {
  const user = await createTestUser(server);
  const otherUser = await createTestUser(server);
  await grantTestPoints(server, user.id, 100);
  await grantTestPoints(server, otherUser.id, 200);
  await grantTestPoints(server, user.id, 300);

  const response = await user.api.get('/points');

  expect(response.body.items).toMatchObject([{ amount: 300 }, { amount: 100 }]);
});

it('continues after the cursor when an entry is added between pages', async () => {
  const user = await createTestUser(server);
  for (let amount = 1; amount <= 32; amount += 1) await grantTestPoints(server, user.id, amount);
  const firstPage = await user.api.get('/points');
  await grantTestPoints(server, user.id, 33);

  const lastPage = await user.api.get(`/points?cursor=${firstPage.body.nextCursor}`);

  expect(lastPage.body.items).toMatchObject([{ amount: 2 }, { amount: 1 }]);
  expect(lastPage.body.nextCursor).toBeUndefined();
});

it.each(['0', 'abc', '99999999999999999999'])('returns 400 for the cursor "%s"', async (cursor) => {
  const user = await createTestUser(server);

  const response = await user.api.get(`/points?cursor=${cursor}`);

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'cursor' }] });
});
