import { screen } from '@testing-library/react-native';
import { pressButton } from './support/phone-events';
import { answerProviderPage, setProviderResponse } from './support/provider-page';
import { closeApp, createTestPhone, renderApp, type TestPhone } from './support/render-app';
import { backend, server } from './support/test-server';

/** A returning user signs in, but the browser reports a dismissal. Returns the undelivered redirect. */
async function startDismissedSignIn(phone: TestPhone) {
  const user = await backend.createTestUser(server);
  const openPage = jest.spyOn(phone.authSession, 'openPage');
  await renderApp(phone);
  await pressButton('Continue with Kakao');
  await screen.findByText('Sign-in cancelled');
  return answerProviderPage(openPage.mock.calls[0][0], { code: user.providerId });
}

it('offers the four providers and nothing else to sign in with', async () => {
  await renderApp(await createTestPhone());

  const buttons = await screen.findAllByRole('button');

  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
    'Continue with Kakao',
    'Continue with Naver',
    'Continue with PAYCO',
    'Continue with Facebook',
    'Terms of service',
    'Privacy policy',
    '한국어',
  ]);
});

it('disables the other providers while signing in', async () => {
  const phone = await createTestPhone();
  phone.authSession.openPage = () => new Promise(() => {});
  await renderApp(phone);

  await pressButton('Continue with Kakao');

  expect(await screen.findByRole('button', { name: 'Signing in…' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Continue with Naver' })).toBeDisabled();
});

it('says that no data was lost when the browser is closed', async () => {
  await renderApp(await createTestPhone());

  await pressButton('Continue with Kakao');

  expect(await screen.findByText(/no data was lost/)).toBeOnTheScreen();
});

it.each([
  ['access_denied', /no data was lost/],
  ['server_error', /Naver couldn't sign you in/],
])('answers the provider error %s with the message %s', async (error, expectedMessage) => {
  const phone = await createTestPhone();
  setProviderResponse(phone, { error });
  await renderApp(phone);

  await pressButton('Continue with Naver');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('reports a browser that fails to open', async () => {
  const phone = await createTestPhone();
  phone.authSession.openPage = () => Promise.reject(new Error('No matching browser activity'));
  await renderApp(phone);

  await pressButton('Continue with PAYCO');

  expect(await screen.findByText("We couldn't open the sign-in page")).toBeOnTheScreen();
});

it('disables sign-in while offline', async () => {
  const phone = await createTestPhone();
  phone.connectivity.setIsOnline(false);

  await renderApp(phone);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue with Kakao' })).toBeDisabled();
});

it('shows the retry banner and no browser when the server is unreachable', async () => {
  const phone = await createTestPhone();
  jest.spyOn(phone, 'handleRequest').mockRejectedValue(new TypeError('Network request failed'));
  const openPage = jest.spyOn(phone.authSession, 'openPage');
  await renderApp(phone);

  await pressButton('Continue with Kakao');

  expect(await screen.findByText("We can't reach Gadeuk")).toBeOnTheScreen();
  expect(openPage).not.toHaveBeenCalled();
});

it('takes a returning user from the retry banner to Home', async () => {
  const user = await backend.createTestUser(server);
  const phone = await createTestPhone();
  jest.spyOn(phone, 'handleRequest').mockRejectedValueOnce(new TypeError('Network request failed'));
  setProviderResponse(phone, { code: user.providerId });
  await renderApp(phone);
  await pressButton('Continue with Kakao');

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('signs in once when the redirect arrives twice after a dismissal', async () => {
  const phone = await createTestPhone();
  const redirectUrl = await startDismissedSignIn(phone);

  phone.authSession.emitRedirect(redirectUrl);
  phone.authSession.emitRedirect(redirectUrl);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(phone.requestLog.filter((request) => request === 'POST /auth/kakao')).toHaveLength(1);
});

it('signs in from the redirect that restarts the app', async () => {
  const phone = await createTestPhone();
  const redirectUrl = await startDismissedSignIn(phone);
  await closeApp();

  phone.authSession.launchUrl = redirectUrl;
  await renderApp(phone, redirectUrl);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('keeps the pending sign-in through redirects that lack its state', async () => {
  const phone = await createTestPhone();
  const redirectUrl = await startDismissedSignIn(phone);

  phone.authSession.emitRedirect('gadeuk://oauth?status=completed');
  phone.authSession.emitRedirect('gadeuk://oauth?code=other-code&state=other-state');
  phone.authSession.emitRedirect(redirectUrl);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('asks for a new sign-in when the redirect arrives after its code expired', async () => {
  const phone = await createTestPhone();
  const redirectUrl = await startDismissedSignIn(phone);
  server.clock.advanceSeconds(6 * 60);

  phone.authSession.emitRedirect(redirectUrl);

  expect(await screen.findByText('That took too long')).toBeOnTheScreen();
});

it('shows the terms in Korean after the language link is pressed', async () => {
  await renderApp(await createTestPhone());

  await pressButton('한국어');
  await pressButton('이용약관');

  expect(await screen.findByText('제1조 서비스 내용')).toBeOnTheScreen();
});

it.each([
  ['/legal/privacy', 'Back'],
  ['/no-such-page', 'Go to Home'],
])('leads from the link %s to Welcome', async (path, buttonName) => {
  await renderApp(await createTestPhone(), path);

  await pressButton(buttonName);

  expect(await screen.findByRole('button', { name: 'Continue with Kakao' })).toBeOnTheScreen();
});
