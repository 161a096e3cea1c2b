import { randomUUID } from 'node:crypto';
import type { Provider } from '@gadeuk/contracts/accounts';
import { TEST_LOGINS } from '../seed/test-logins';

const PROVIDER_NAMES: Record<Provider, string> = {
  kakao: 'Kakao',
  naver: 'Naver',
  payco: 'PAYCO',
  facebook: 'Facebook',
};

function renderPage({
  title,
  subtitle,
  content,
}: {
  title: string;
  subtitle: string;
  content: string;
}): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title}</title>
      <link rel="icon" href="/dev/assets/logo.svg">
      <link rel="stylesheet" href="/dev/assets/base.css">
      <link rel="stylesheet" href="/dev/assets/sign-in.css">
      <header>
        <img src="/dev/assets/logo.svg" alt="" width="40" height="40">
        <h1>${title}</h1>
        <p>${subtitle}</p>
      </header>
      <main>${content}</main>
    </html>`;
}

export function renderSignInPage(provider: Provider, state: string): string {
  // URLSearchParams percent-encodes quotes and angle brackets, so `state` cannot end the attribute.
  const buildCallbackUrl = (result: Record<string, string>): string =>
    `/auth/${provider}/callback?${new URLSearchParams({ ...result, state })}`;

  const loginItems = TEST_LOGINS.map(
    ({ providerId, name, description }) => `
      <li class="card login">
        <a href="${buildCallbackUrl({ code: providerId ?? `new-${randomUUID()}` })}">${name}</a>
        <p class="muted">${description}</p>
      </li>`,
  );
  return renderPage({
    title: 'Choose a test login',
    subtitle: `In development, this page replaces ${PROVIDER_NAMES[provider]}.`,
    content: `
      <ul>${loginItems.join('')}</ul>
      <div class="failures">
        <a class="button" href="${buildCallbackUrl({ error: 'access_denied' })}">Cancel</a>
        <a class="button" href="${buildCallbackUrl({ error: 'server_error' })}">Provider error</a>
      </div>`,
  });
}

export function renderAuthReturnPage(previewUrl: string): string {
  const previewOrigin = JSON.stringify(new URL(previewUrl).origin);
  return renderPage({
    title: 'Returning to Gadeuk',
    subtitle: 'You can close this window.',
    content: `
      <script>
        window.opener?.postMessage({ type: 'authReturn', url: location.href }, ${previewOrigin});
        window.close();
      </script>`,
  });
}
