import { expect, type Page } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { captureState } from './support/capture-state';

async function capturePage(page: Page, rowName: string, expectedText: string, name: string) {
  await page.getByRole('button', { name: rowName }).click();
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await captureState(page, name);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

async function captureChoiceSheet(page: Page, rowName: string, optionName: string, name: string) {
  await page.getByRole('button', { name: rowName }).click();
  await expect(page.getByRole('heading', { name: rowName })).toBeVisible();
  await captureState(page, name);
  await page.getByRole('radio', { name: optionName }).click();
}

test('More with benefits and settings', async ({ page, phone, server }) => {
  await phone.openApp('/more', { user: await server.signInUser('regular') });
  await expect(page.getByText('3 on now')).toBeVisible();
  await captureState(page, 'more');
  await capturePage(page, 'Coupons', 'Applied for you', 'more-coupons');
  await capturePage(page, 'Points', 'Earned', 'more-points');

  await captureChoiceSheet(page, 'Language', 'Same as phone', 'more-language');
  await captureChoiceSheet(page, 'Theme', 'Same as phone', 'more-theme');
  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(false));
  await captureChoiceSheet(page, 'My fuel', 'Diesel', 'more-fuel');
  await expect(page.getByText("Your change wasn't saved")).toBeVisible();
  await captureState(page, 'more-setting-failed');
  await capturePage(page, 'Fill-up history', "We couldn't load this", 'history-offline');

  await page.getByText('Gadeuk version').scrollIntoViewIfNeeded();
  await captureState(page, 'more-end');
});

test('More of a basic member', async ({ page, phone, server }) => {
  await phone.openApp('/more', { user: await server.signInUser('basic') });
  await expect(page.getByText('None yet')).toBeVisible();
  await captureState(page, 'more-basic-member');
  await capturePage(page, 'Coupons', 'No coupons right now', 'more-coupons-empty');
  await capturePage(page, 'Points', 'No points yet', 'more-points-empty');
  await capturePage(page, 'Fill-up history', 'No fill-ups yet', 'history-empty');
});

test('pages of More while loading and after a failure', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const pageNames = {
    '/history': 'history',
    '/payment-methods': 'payment-methods',
    '/support': 'more-support',
  };
  await page.route(`${server.url}/**`, () => {});
  // A launch for each page keeps its capture within the app's request timeout.
  for (const [path, name] of Object.entries(pageNames)) {
    await phone.openApp(path, { user });
    await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
    await captureState(page, `${name}-loading`);
  }
  await expect(page.getByText("We couldn't load this").last()).toBeVisible();
  await captureState(page, 'more-support-failed');
});

for (const status of ['open', 'closed']) {
  test(`support while ${status}`, async ({ page, phone, server }) => {
    const user = await server.signInUser('basic');
    const { body: support } = await user.api.get('/support');
    if (support.isOpen !== (status === 'open')) server.clock.setTime(support.nextChangeAt);
    await phone.openApp('/support', { user });
    await expect(page.getByText('Call us')).toBeVisible();
    await page.getByRole('button', { name: 'Why is money held' }).click();
    await captureState(page, `more-support-${status}`);
  });
}
