/** Opens a sign-in or wallet page in the system browser. */
export interface AuthSession {
  redirectUri: string;
  /** Resolves with the URL that the page redirected to, or `null` when the browser was closed. */
  openPage(url: string): Promise<string | null>;
}
