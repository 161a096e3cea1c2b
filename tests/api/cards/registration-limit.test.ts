import type { CardCredentials } from '@gadeuk/contracts/cards';
import { expect, it } from 'vitest';
import { getSortedStatuses, sendConcurrently } from '../../support/concurrent-requests';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { buildWrongCredentials, issueGoldCard } from './card-fixtures';

const UNKNOWN_CREDENTIALS = { number: '4242424242424242', pin: '123456' };

const server = setUpTestServer();

async function createUserWithFailures(failureCount: number, wrongCredentials: CardCredentials) {
  const user = await createTestUser(server);
  await sendConcurrently(failureCount, () => user.api.post('/cards/register', wrongCredentials));
  return user;
}

it('accepts a card after 4 failures', async () => {
  const credentials = await issueGoldCard(server);
  const user = await createUserWithFailures(4, buildWrongCredentials(credentials));

  const response = await user.api.post('/cards/register', credentials);

  expect(response.status).toBe(201);
});

it('returns 429 with Retry-After after 5 failures of the user', async () => {
  const user = await createUserWithFailures(5, UNKNOWN_CREDENTIALS);
  server.clock.advanceSeconds(600);

  const response = await user.api.post('/cards/register', await issueGoldCard(server));

  expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '3000' } });
});

it('accepts a card one hour after the failures', async () => {
  const credentials = await issueGoldCard(server);
  const user = await createUserWithFailures(5, buildWrongCredentials(credentials));
  server.clock.advanceSeconds(3_600);

  const response = await user.api.post('/cards/register', credentials);

  expect(response.status).toBe(201);
});

it('returns 429 after 5 failures on the card by an account that was then deleted', async () => {
  const credentials = await issueGoldCard(server);
  const deletedUser = await createUserWithFailures(5, buildWrongCredentials(credentials));
  await deletedUser.api.delete('/me');
  const user = await createTestUser(server);

  const response = await user.api.post('/cards/register', credentials);

  expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
});

it('limits an unknown number like an existing card', async () => {
  await createUserWithFailures(5, UNKNOWN_CREDENTIALS);
  const user = await createTestUser(server);

  const response = await user.api.post('/cards/register', UNKNOWN_CREDENTIALS);

  expect(response.status).toBe(429);
});

it('checks only 5 of the concurrent attempts of one user on different cards', async () => {
  const user = await createTestUser(server);
  const cards = await Promise.all(Array.from({ length: 8 }, () => issueGoldCard(server)));

  const responses = await Promise.all(
    cards.map((card) => user.api.post('/cards/register', buildWrongCredentials(card))),
  );

  expect(getSortedStatuses(responses)).toEqual([422, 422, 422, 422, 422, 429, 429, 429]);
});

it('checks only 5 of the concurrent attempts of different users on one card', async () => {
  const users = await Promise.all(Array.from({ length: 8 }, () => createTestUser(server)));
  const wrongCredentials = buildWrongCredentials(await issueGoldCard(server));

  const responses = await Promise.all(
    users.map(({ api }) => api.post('/cards/register', wrongCredentials)),
  );

  expect(getSortedStatuses(responses)).toEqual([422, 422, 422, 422, 422, 429, 429, 429]);
});

it('deletes only the failures that are an hour old', async () => {
  await createUserWithFailures(1, UNKNOWN_CREDENTIALS);
  server.clock.advanceSeconds(3_600);
  const recentUser = await createUserWithFailures(1, UNKNOWN_CREDENTIALS);

  await server.runJobs();

  const rows = await server.database.selectFrom('cardRegistrationFailures').selectAll().execute();
  expect(rows).toMatchObject([{ userId: recentUser.id }]);
});
