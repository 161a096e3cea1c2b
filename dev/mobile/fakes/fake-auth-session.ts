import type { AuthSession } from '@/services/auth-session';

/** A browser that the user closes at once, unless a test replaces `openPage`. */
export class FakeAuthSession implements AuthSession {
  readonly redirectUri = 'gadeuk://oauth';
  openPage: AuthSession['openPage'] = async () => null;
}
