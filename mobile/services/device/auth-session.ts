import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthSession } from '../auth-session';

const REDIRECT_URI = 'gadeuk://oauth';

export const deviceAuthSession: AuthSession = {
  redirectUri: REDIRECT_URI,
  async openPage(url) {
    const result = await openAuthSessionAsync(url, REDIRECT_URI);
    return result.type === 'success' ? result.url : null;
  },
};
