import { expect, it } from 'vitest';
import { setUpTestServer } from '../../support/test-server';
import { findTablesContaining } from './search-database';
import { confirmCode, createBasicMember, receiveCode, sendCode } from './verification-requests';

const server = setUpTestServer();

/** Sends to different phones, one minute apart, starting at 00:00 UTC. */
async function createMemberWithSends(sendCount: number) {
  const user = await createBasicMember(server);
  for (let index = 0; index < sendCount; index++) {
    await receiveCode(server, user, `0109999000${index}`);
    server.clock.advanceSeconds(60);
  }
  return user;
}

it('returns when the code expires and when a resend is allowed', async () => {
  const response = await sendCode(await createBasicMember(server));

  expect(response.body).toEqual({
    expiresAt: '2027-01-08T00:05:00.000Z',
    resendAvailableAt: '2027-01-08T00:00:30.000Z',
  });
});

it('sends a 6-digit code to the normalized phone number', async () => {
  await sendCode(await createBasicMember(server), '+82 10-1234-5678');

  expect(server.smsGateway.messages).toEqual([
    { phone: '01012345678', text: expect.stringMatching(/인증번호 \d{6}\n/) },
  ]);
});

it('fits the text in one 70-character SMS', async () => {
  await sendCode(await createBasicMember(server));

  expect(server.smsGateway.messages[0]!.text.length).toBeLessThanOrEqual(70);
});

it('does not store the code', async () => {
  const code = await receiveCode(server, await createBasicMember(server));

  expect(await findTablesContaining(server, `"${code}"`)).toEqual([]);
});

it('returns 400 for a landline number', async () => {
  const response = await sendCode(await createBasicMember(server), '02-1234-5678');

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'phone' }] });
});

it('returns 429 for a resend within 30 seconds', async () => {
  const user = await createBasicMember(server);
  await sendCode(user);
  server.clock.advanceSeconds(29.5);

  const response = await sendCode(user);

  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': '1' },
    body: { code: 'rate_limited' },
  });
});

it('reports the end of the hourly limit as resendAvailableAt of the fifth send', async () => {
  const response = await sendCode(await createMemberWithSends(4));

  expect(response.body.resendAvailableAt).toBe('2027-01-08T01:00:00.000Z');
});

it("returns 429 for a user's sixth send in an hour", async () => {
  const response = await sendCode(await createMemberWithSends(5));

  expect(response.body).toMatchObject({ status: 429, retryAfterSeconds: 3300 });
});

it('allows a sixth send one hour after the first', async () => {
  const user = await createMemberWithSends(5);
  server.clock.setTime('2027-01-08T01:00:00Z');

  expect((await sendCode(user)).status).toBe(200);
});

it("sends one message for a user's concurrent requests", async () => {
  const user = await createBasicMember(server);

  const responses = await Promise.all(
    [1, 2, 3, 4].map((digit) => sendCode(user, `0109999000${digit}`)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);
  expect(server.smsGateway.messages).toHaveLength(1);
});

it('sends 5 messages to one phone for concurrent requests of 8 users', async () => {
  const users = await Promise.all(Array.from({ length: 8 }, () => createBasicMember(server)));

  const responses = await Promise.all(users.map((user) => sendCode(user)));

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
  expect(server.smsGateway.messages).toHaveLength(5);
});

it('returns 503 when the SMS gateway fails', async () => {
  server.smsGateway.isAvailable = false;

  const response = await sendCode(await createBasicMember(server));

  expect(response.body).toMatchObject({ status: 503, code: 'sms_unavailable' });
});

it('does not count a failed send against the limits', async () => {
  const user = await createMemberWithSends(4);
  server.smsGateway.isAvailable = false;
  await sendCode(user);
  server.smsGateway.isAvailable = true;

  expect((await sendCode(user)).status).toBe(200);
});

it('keeps the previous code after a failed resend', async () => {
  const user = await createBasicMember(server);
  const code = await receiveCode(server, user);
  server.clock.advanceSeconds(30);
  server.smsGateway.isAvailable = false;
  await sendCode(user);

  expect((await confirmCode(user, code)).status).toBe(200);
});
