import { expect, it } from 'vitest';
import { createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

it('finds a user by a phone number with hyphens', async () => {
  const user = await createTestUser(server, { phone: '01012345678' });

  const response = await server.operator.get('/operator/users?phone=010-1234-5678');

  expect(response.body.items).toMatchObject([{ id: user.id, name: '김가득', provider: 'kakao' }]);
});

it('makes the old account of a released phone a basic member', async () => {
  const user = await createTestUser(server, { phone: '01012345678' });

  await server.operator.post('/operator/phones/release', { phone: '010-1234-5678' });

  expect((await user.api.get('/me')).body).toMatchObject({
    memberLevel: 'basic',
    phoneVerified: false,
  });
});

it('lets another account verify a released phone', async () => {
  await createTestUser(server, { phone: '01012345678' });
  const newHolder = await createTestUser(server, { memberLevel: 'basic' });
  await server.operator.post('/operator/phones/release', { phone: '01012345678' });

  await newHolder.api.post('/verify/send', { name: '이주유', phone: '01012345678' });
  const { body: inbox } = await server.anonymous.get('/dev/sms?phone=01012345678');
  const [code] = inbox.items[0].text.match(/\d{6}/);
  const response = await newHolder.api.post('/verify/confirm', { code });

  expect(response.body.memberLevel).toBe('full');
});

it('keeps the phone after a dry run', async () => {
  const user = await createTestUser(server, { phone: '01012345678' });

  await server.operator.post('/operator/phones/release?dryRun=true', { phone: '01012345678' });

  expect((await user.api.get('/me')).body.phoneVerified).toBe(true);
});

it('returns 404 when no account has the phone to release', async () => {
  const response = await server.operator.post('/operator/phones/release', { phone: '01012345678' });

  expect(response.body).toMatchObject({
    status: 404,
    detail: 'No account has verified this phone',
  });
});
