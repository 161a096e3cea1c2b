import { expect, it } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import {
  confirmCode,
  createBasicMember,
  getIncorrectCode,
  receiveCode,
} from './verification-requests';

const server = setUpTestServer();

function failAttempts(user: { api: ApiClient }, code: string, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => confirmCode(user, getIncorrectCode(code))),
  );
}

it('makes the user a full member for the correct code', async () => {
  const user = await createBasicMember(server);
  const code = await receiveCode(server, user, '01012345678');
  server.clock.advanceSeconds(299);

  const response = await confirmCode(user, code);

  expect(response.body).toMatchObject({
    memberLevel: 'full',
    name: '박하늘',
    phoneVerified: true,
    maskedPhone: '010-****-5678',
  });
});

it('returns the remaining attempt count for an incorrect code', async () => {
  const user = await createBasicMember(server);
  const code = await receiveCode(server, user);

  const response = await confirmCode(user, getIncorrectCode(code));

  expect(response.body).toMatchObject({
    status: 422,
    code: 'code_invalid',
    remainingAttemptCount: 4,
  });
});

it('accepts the correct code at the fifth attempt', async () => {
  const user = await createBasicMember(server);
  const code = await receiveCode(server, user);
  await failAttempts(user, code, 4);

  expect((await confirmCode(user, code)).status).toBe(200);
});

it('returns code_locked for the correct code after 5 failed attempts', async () => {
  const user = await createBasicMember(server);
  const code = await receiveCode(server, user);
  await failAttempts(user, code, 5);

  expect((await confirmCode(user, code)).body.code).toBe('code_locked');
});

it('evaluates only 5 of 20 concurrent attempts', async () => {
  const user = await createBasicMember(server);
  const code = await receiveCode(server, user);

  const responses = await failAttempts(user, code, 20);

  expect(responses.filter(({ body }) => body.code === 'code_invalid')).toHaveLength(5);
  expect(responses.filter(({ body }) => body.code === 'code_locked')).toHaveLength(15);
});

it('returns code_expired after 5 minutes', async () => {
  const user = await createBasicMember(server);
  const code = await receiveCode(server, user);
  server.clock.advanceSeconds(300);

  expect((await confirmCode(user, code)).body.code).toBe('code_expired');
});

it('returns code_expired for a used code', async () => {
  const user = await createBasicMember(server);
  const code = await receiveCode(server, user);
  await confirmCode(user, code);

  expect((await confirmCode(user, code)).body.code).toBe('code_expired');
});

it("returns code_expired for another user's code", async () => {
  const code = await receiveCode(server, await createBasicMember(server));

  const response = await confirmCode(await createBasicMember(server), code);

  expect(response.body.code).toBe('code_expired');
});

it('invalidates the previous code on a resend', async () => {
  const user = await createBasicMember(server);
  const previousCode = await receiveCode(server, user);
  server.clock.advanceSeconds(30);
  await receiveCode(server, user);

  expect((await confirmCode(user, previousCode)).body.code).toBe('code_invalid');
});

it('accepts a resent code after the previous one was locked', async () => {
  const user = await createBasicMember(server);
  await failAttempts(user, await receiveCode(server, user), 5);
  server.clock.advanceSeconds(30);

  const response = await confirmCode(user, await receiveCode(server, user));

  expect(response.status).toBe(200);
});

it("replaces a full member's phone number", async () => {
  const user = await createTestUser(server, { phone: '01012345678' });

  const response = await confirmCode(user, await receiveCode(server, user, '01099990000'));

  expect(response.body.maskedPhone).toBe('010-****-0000');
});

it('names the provider of the account that has the phone, after the correct code', async () => {
  await createTestUser(server, { provider: 'naver', phone: '01012345678' });
  const user = await createBasicMember(server);

  const response = await confirmCode(user, await receiveCode(server, user, '01012345678'));

  expect(response.body).toMatchObject({ status: 409, code: 'phone_in_use', provider: 'naver' });
});

it('does not reveal that a phone is in use for an incorrect code', async () => {
  await createTestUser(server, { phone: '01012345678' });
  const user = await createBasicMember(server);
  const code = await receiveCode(server, user, '01012345678');

  expect((await confirmCode(user, getIncorrectCode(code))).body.code).toBe('code_invalid');
});

it('gives a phone to one of two users who confirm concurrently', async () => {
  const firstUser = await createBasicMember(server);
  const secondUser = await createBasicMember(server);
  const firstCode = await receiveCode(server, firstUser, '01012345678');
  const secondCode = await receiveCode(server, secondUser, '01012345678');

  const responses = await Promise.all([
    confirmCode(firstUser, firstCode),
    confirmCode(secondUser, secondCode),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});
