import { expect, it } from 'vitest';
import { setUpTestServer } from '../../support/test-server';
import { createOAuthState, createSignInCode } from './sign-in-requests';
import { createBasicMember, sendCode } from './verification-requests';

const server = setUpTestServer();

it.each([
  ['signInCodes', '2027-01-08T00:05:00Z'],
  ['verificationCodes', '2027-01-08T00:05:00Z'],
  ['verificationSends', '2027-01-08T01:00:00Z'],
  ['oauthStates', '2027-01-09T00:10:00Z'],
  ['sessions', '2027-04-08T00:00:00Z'],
] as const)('keeps a row of %s until %s', async (tableName, deletionTime) => {
  await sendCode(await createBasicMember(server));
  await createOAuthState(server);
  await createSignInCode(server, '1001');
  const query = server.database.selectFrom(tableName).selectAll();

  server.clock.setTime(deletionTime);
  server.clock.advanceSeconds(-1);
  await server.runJobs();
  expect(await query.execute()).toHaveLength(1);

  server.clock.advanceSeconds(1);
  await server.runJobs();
  expect(await query.execute()).toHaveLength(0);
});
