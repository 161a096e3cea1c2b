import { createLogger } from '@gadeuk/server/logger';
import { beforeEach, expect, it } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { CODE_VERIFIER, createSignInCode, exchangeCode } from './sign-in-requests';
import { confirmCode, createBasicMember, receiveCode, sendCode } from './verification-requests';

let logText = '';
const logger = createLogger('trace', { write: (line) => (logText += line) });
const server = setUpTestServer({ dependencies: { logger } });

beforeEach(() => {
  // Stopping the previous test's server silenced the logger.
  logger.level = 'trace';
  logText = '';
});

it('logs no code, verifier or token of a sign-in', async () => {
  const code = await createSignInCode(server, 'provider-code-7351');
  const { body } = await exchangeCode(server, code);
  await createApiClient(server.url, body.token).get('/me');

  expect(logText).toContain('/auth/:provider/callback');
  for (const secret of ['provider-code-7351', code, CODE_VERIFIER, body.token]) {
    expect(logText).not.toContain(secret);
  }
});

it('logs no name, phone number or code of a verification', async () => {
  const user = await createBasicMember(server);
  const code = await receiveCode(server, user, '01012345678');
  await confirmCode(user, code);

  expect(logText).toContain('/verify/confirm');
  expect(logText).not.toMatch(/박하늘|01012345678/);
  // Whole numbers only: six digits can occur inside a timestamp or a duration.
  expect(logText.match(/[\d.]+/g)).not.toContain(code);
});

it('logs no phone number of a failed SMS', async () => {
  server.smsGateway.isAvailable = false;

  await sendCode(await createBasicMember(server), '01012345678');

  expect(logText).toContain('Verification SMS failed');
  expect(logText).not.toContain('01012345678');
});

it("logs no phone number of an operator's search", async () => {
  await server.operator.get('/operator/users?phone=01012345678');

  expect(logText).toContain('/operator/users');
  expect(logText).not.toContain('01012345678');
});

it('logs no card number or PIN', async () => {
  const user = await createTestUser(server);

  await user.api.post('/cards/register', { number: '4242424242424242', pin: '735190' });

  expect(logText).toContain('/cards/register');
  expect(logText).not.toMatch(/4242424242424242|\b735190\b/);
});

it.each(['/stations', '/unknown-path'])('logs no coordinates of GET %s', async (path) => {
  const user = await createTestUser(server);

  await user.api.get(`${path}?lat=37.500612&lng=127.036431`);

  expect(logText).toContain('"method":"GET"');
  expect(logText).not.toMatch(/37\.500612|127\.036431/);
});

it('logs no row values of a database error', async () => {
  await createTestUser(server, { phone: '01012345678' });

  await createTestUser(server, { phone: '01012345678' }).catch((error) =>
    logger.error({ err: error }),
  );

  expect(logText).toContain('users_phone_key');
  expect(logText).not.toContain('01012345678');
});
