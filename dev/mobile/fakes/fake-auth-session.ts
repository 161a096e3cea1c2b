import type { AuthSession } from '@/services/auth-session';
import { AUTH_REDIRECT_URI } from '@/utils/auth-redirect';

/** A browser that the user closes at once, unless a test replaces `openPage`. */
export class FakeAuthSession implements AuthSession {
  readonly redirectUri = AUTH_REDIRECT_URI;
  openPage: AuthSession['openPage'] = async () => null;
  /** The redirect that launched the app. */
  launchUrl?: string;
  private readonly listeners = new Set<(url: string) => void>();

  addRedirectListener(listener: (url: string) => void): () => void {
    if (this.launchUrl) listener(this.launchUrl);
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Delivers `url` as a link to the running app. */
  emitRedirect(url: string): void {
    for (const listener of this.listeners) listener(url);
  }
}
