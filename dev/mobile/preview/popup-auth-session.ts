import type { AuthSession } from '@/services/auth-session';

const CLOSE_CHECK_INTERVAL_MS = 300;

/** Opens the page in a popup. The dev server's return page posts the final URL to its opener. */
export function createPopupAuthSession(apiBaseUrl: string): AuthSession {
  function openPage(url: string): Promise<string | null> {
    const popup = window.open(url, '_blank', 'width=390,height=720');
    return new Promise((resolve) => {
      function finishSession(redirectUrl: string | null): void {
        clearInterval(closeCheck);
        window.removeEventListener('message', handleMessage);
        resolve(redirectUrl);
      }
      function handleMessage({ origin, data }: MessageEvent): void {
        if (origin === apiBaseUrl && data?.type === 'authReturn') finishSession(data.url);
      }

      // The popup's message can arrive just after it closes, so a close counts at the next check.
      let wasClosed = false;
      const closeCheck = setInterval(() => {
        if (wasClosed) finishSession(null);
        wasClosed = popup?.closed ?? true;
      }, CLOSE_CHECK_INTERVAL_MS);
      window.addEventListener('message', handleMessage);
    });
  }
  return {
    redirectUri: `${apiBaseUrl}/dev/auth-return`,
    openPage,
    // A popup's redirect never arrives as a link.
    addRedirectListener: () => () => {},
  };
}
