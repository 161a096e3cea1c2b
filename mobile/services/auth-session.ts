/** Opens a sign-in or wallet page in the system browser. */
export interface AuthSession {
  redirectUri: string;
  /** Resolves with the URL that the page redirected to, or `null` when the browser was closed. */
  openPage(url: string): Promise<string | null>;
  /**
   * Calls `listener` with each redirect that arrives as a link, the one that launched the app
   * included. On Android, `openPage` may also resolve with it, or with `null` just before it.
   * Returns the unsubscribe function.
   */
  addRedirectListener(listener: (url: string) => void): () => void;
}
