import { expect, type Page } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { createApiClient } from '../support/api-client';
import { createTestOrder, startTestFueling } from '../support/order-fixtures';
import { captureState } from './support/capture-state';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureState(page, name);
}

async function openProviderPage(page: Page, buttonName = 'Continue with Kakao') {
  const [popup] = await Promise.all([page.waitForEvent('popup'), clickButton(page, buttonName)]);
  return popup;
}

async function submitPhone(page: Page, phoneNumber: string) {
  await page.getByLabel('Name', { exact: true }).fill('김가득');
  await page.getByLabel('Mobile number').fill(phoneNumber);
  await clickButton(page, 'Send code');
}

async function enterSentCode(page: Page, serverUrl: string, phoneNumber: string) {
  await expect(page.getByRole('timer')).toBeVisible();
  const { body } = await createApiClient(serverUrl).get(`/dev/sms?phone=${phoneNumber}`);
  await page.getByLabel('Verification code').fill(body.items[0].text.match(/\d{6}/)[0]);
}

// A scenario captures up to nine states.
test.slow();

test('welcome and consent', async ({ page, phone }) => {
  await phone.openApp('/');
  await captureWhenVisible(page, 'Continue with Kakao', 'welcome');

  const popup = await openProviderPage(page);
  await captureWhenVisible(page, 'Signing in', 'welcome-signing-in');
  await popup.getByRole('link', { name: 'Cancel' }).click();
  await captureWhenVisible(page, 'no data was lost', 'welcome-cancelled');

  await (await openProviderPage(page)).getByRole('link', { name: 'Provider error' }).click();
  await captureWhenVisible(page, "Kakao couldn't sign you in", 'welcome-provider-error');

  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(false));
  await captureWhenVisible(page, "You're offline", 'welcome-offline');
  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(true));

  await page.route('**/health/ready', (route) => route.abort(), { times: 1 });
  await clickButton(page, 'Continue with Kakao');
  await captureWhenVisible(page, "We can't reach Gadeuk", 'welcome-retry');

  await (await openProviderPage(page, 'Try again')).getByRole('link', { name: 'New user' }).click();
  await clickButton(page, 'Agree and continue');
  await captureWhenVisible(page, 'three required items', 'terms-consent-missing');

  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await page.getByRole('checkbox', { name: 'Offers and news' }).click();
  await captureState(page, 'terms-consent');

  await clickButton(page, 'Read: Terms of service');
  await captureWhenVisible(page, 'In short', 'legal-terms');
});

test('verification', async ({ page, phone, server }) => {
  await phone.openApp('/terms', { user: await server.signInUser('basic') });
  await captureWhenVisible(page, 'Send code', 'terms-phone');

  await clickButton(page, 'Send code');
  await captureWhenVisible(page, 'Enter a Korean mobile number', 'terms-phone-invalid');

  await submitPhone(page, '01070001000');
  await captureWhenVisible(page, 'Change number', 'terms-code-sent');

  server.clock.advanceSeconds(30);
  await page.getByLabel('Verification code').fill('731904');
  await captureWhenVisible(page, '4 tries left', 'terms-code-wrong');

  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await clickButton(page, 'Enter it again');
    await page.getByLabel('Verification code').fill('731904');
  }
  await captureWhenVisible(page, 'Too many wrong tries', 'terms-code-locked');

  await clickButton(page, 'Resend code');
  await enterSentCode(page, server.url, '01070001000');
  await captureWhenVisible(page, 'already has an account', 'terms-phone-in-use');

  server.clock.advanceSeconds(30);
  await clickButton(page, 'Use another number');
  await submitPhone(page, '01012345678');
  await clickButton(page, 'Change number');
  await clickButton(page, 'Send code');
  await captureWhenVisible(page, 'another code in', 'terms-send-limited');

  server.clock.advanceSeconds(300);
  await clickButton(page, 'I already have a code');
  await enterSentCode(page, server.url, '01012345678');
  await captureWhenVisible(page, 'This code has expired', 'terms-code-expired');

  await clickButton(page, 'Resend code');
  await enterSentCode(page, server.url, '01012345678');
  await captureWhenVisible(page, "You're a full member", 'terms-verified');
});

test('basic account and ended session', async ({ page, phone, server }) => {
  const user = await server.signInUser('no-consents');
  await page.route('**/me', () => {});
  await phone.openApp('/account', { user });
  await captureWhenVisible(page, 'Delete account', 'account-loading');
  await page.unroute('**/me');

  await page.reload();
  await captureWhenVisible(page, 'Not verified', 'account-basic');

  await clickButton(page, 'Terms and policies');
  await captureWhenVisible(page, 'GeoNames', 'legal-index');

  await phone.openApp('/consent');
  await captureWhenVisible(page, 'Agree to all', 'terms-consent-only');

  await user.api.post('/auth/sign-out');
  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await clickButton(page, 'Agree and continue');
  await captureWhenVisible(page, 'Your session has ended', 'welcome-session-ended');
});

test('full account and deletion', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const station = await server.connectStation('yeoksam-self');
  const order = await createTestOrder(user, station);
  await phone.openApp('/account', { user });
  await page.getByRole('switch', { name: 'Offers and event news' }).click();
  await captureWhenVisible(page, /You (agreed|withdrew)/, 'account-full');

  await clickButton(page, 'Sign out');
  await captureWhenVisible(page, 'Sign out of Gadeuk?', 'account-sign-out');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Delete account');
  await captureWhenVisible(page, 'not refunded', 'account-deletion');

  await startTestFueling(station, order);
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Delete my account');
  await captureWhenVisible(page, 'still in progress', 'account-deletion-refused');
});

test('deleted account', async ({ page, phone, server }) => {
  await phone.openApp('/delete-account', { user: await server.signInUser('basic') });
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Delete my account');
  await captureWhenVisible(page, 'Your account was deleted', 'welcome-account-deleted');
});
