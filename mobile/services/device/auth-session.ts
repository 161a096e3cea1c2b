import { addEventListener, getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AUTH_REDIRECT_URI, isAuthRedirect } from '@/utils/auth-redirect';
import type { AuthSession } from '../auth-session';

export const deviceAuthSession: AuthSession = {
  redirectUri: AUTH_REDIRECT_URI,
  async openPage(url) {
    const result = await openAuthSessionAsync(url, AUTH_REDIRECT_URI);
    return result.type === 'success' ? result.url : null;
  },
  addRedirectListener(listener) {
    function handleLink(url: string | null): void {
      if (url && isAuthRedirect(url)) listener(url);
    }
    handleLink(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  },
};
