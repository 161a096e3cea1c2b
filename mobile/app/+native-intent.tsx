import { isAuthRedirect } from '@/utils/auth-redirect';

/** The router also receives the browser's redirect, which has no route: `AuthSession` handles it. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isAuthRedirect(path)) return path;
  return initial ? '/' : null;
}
