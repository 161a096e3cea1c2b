import type { ApiClient } from '../../support/api-client';
import { createTestUser } from '../../support/fixtures';
import type { TestServer } from '../../support/test-server';

export function createBasicMember(server: TestServer) {
  return createTestUser(server, { memberLevel: 'basic' });
}

export function sendCode({ api }: { api: ApiClient }, phone = '01012345678') {
  return api.post('/verify/send', { name: '박하늘', phone });
}

/** Requests a code and reads it from the SMS. */
export async function receiveCode(server: TestServer, user: { api: ApiClient }, phone?: string) {
  const { status } = await sendCode(user, phone);
  if (status !== 200) throw new Error(`POST /verify/send returned ${status}`);
  return /\d{6}/.exec(server.smsGateway.messages[0]!.text)![0];
}

export function confirmCode({ api }: { api: ApiClient }, code: string) {
  return api.post('/verify/confirm', { code });
}

export function getIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}
