import { expect, it } from 'vitest';
import { redirectSystemPath } from '@/app/+native-intent';
import { parseSignInRedirect } from '../auth-redirect';

it('ignores the fragment that Facebook appends to a redirect', () => {
  expect(parseSignInRedirect('gadeuk://oauth?code=c1&state=s1#_=_')).toEqual({
    code: 'c1',
    state: 's1',
  });
});

it.each([
  ['access_denied', 'cancelled'],
  ['state_expired', 'timedOut'],
  ['provider_unavailable', 'providerUnavailable'],
  ['provider_error', 'providerError'],
  ['unknown_error', 'providerError'],
])('maps the error %s to the failure %s', (error, expectedFailure) => {
  expect(parseSignInRedirect(`gadeuk://oauth?error=${error}&state=s1`)).toEqual({
    failure: expectedFailure,
    state: 's1',
  });
});

it.each(['gadeuk://oauth?code=c1&state=s1', 'gadeuk://oauth?status=completed'])(
  'keeps the current route for %s',
  (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  },
);

it('opens the root route when a redirect launches the app', () => {
  expect(redirectSystemPath({ path: 'gadeuk://oauth?code=c1&state=s1', initial: true })).toBe('/');
});

it('passes any other link to the router', () => {
  expect(redirectSystemPath({ path: 'gadeuk://events/free-wash', initial: false })).toBe(
    'gadeuk://events/free-wash',
  );
});
