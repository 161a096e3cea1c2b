import { expect, it, vi } from 'vitest';
import { deviceAuthSession } from '../auth-session';

const { linking, webBrowser } = vi.hoisted(() => ({
  linking: { getLinkingURL: vi.fn(), addEventListener: vi.fn() },
  webBrowser: { openAuthSessionAsync: vi.fn() },
}));
vi.mock('expo-linking', () => linking);
vi.mock('expo-web-browser', () => webBrowser);

it.each([
  [{ type: 'success', url: 'gadeuk://oauth?code=c1' }, 'gadeuk://oauth?code=c1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('resolves the browser result %j as %s', async (result, expectedUrl) => {
  webBrowser.openAuthSessionAsync.mockResolvedValue(result);

  expect(await deviceAuthSession.openPage('https://example.test/authorize')).toBe(expectedUrl);
});

it('reports the redirect that launched the app', () => {
  linking.getLinkingURL.mockReturnValue('gadeuk://oauth?code=c1');
  const listener = vi.fn();

  deviceAuthSession.addRedirectListener(listener);

  expect(listener.mock.calls).toEqual([['gadeuk://oauth?code=c1']]);
});

it('reports later redirects and no other link', () => {
  linking.getLinkingURL.mockReturnValue(null);
  const listener = vi.fn();
  deviceAuthSession.addRedirectListener(listener);
  const emitLink = linking.addEventListener.mock.lastCall![1];

  emitLink({ url: 'gadeuk://events' });
  emitLink({ url: 'gadeuk://oauth?code=c1' });

  expect(listener.mock.calls).toEqual([['gadeuk://oauth?code=c1']]);
});
