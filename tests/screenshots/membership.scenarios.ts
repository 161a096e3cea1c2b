import { expect, type Page } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { captureState } from './support/capture-state';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('cards', async ({ page, phone, server }) => {
  await phone.openApp('/membership', { user: await server.signInUser('regular') });
  await expect(page.getByText(/Your cards have saved you/)).toBeVisible();
  await captureState(page, 'membership-cards');

  await pressButton(page, /^Silver card/);
  await expect(page.getByText("You've used this card's whole benefit")).toBeVisible();
  await captureState(page, 'card-used-up');
  await pressButton(page, 'Back');

  await pressButton(page, /^Gold card/);
  await expect(page.getByRole('img', { name: /^Barcode/ })).toBeVisible();
  await captureState(page, 'card-detail');

  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(false));
  await captureState(page, 'card-offline');
  await pressButton(page, 'Back');
  await captureState(page, 'membership-offline');
});

test('no cards', async ({ page, phone, server }) => {
  const user = await server.signInUser('basic');
  const cardsRequest = new Promise((resolve) => page.route(`${server.url}/cards`, resolve));
  await phone.openApp('/membership', { user });
  await expect(page.getByText('Basic member')).toBeVisible();
  await captureState(page, 'membership-loading');

  await page.route(`${server.url}/cards`, (route) => route.abort());
  await (await cardsRequest).abort();
  await expect(page.getByText("We couldn't load this")).toBeVisible();
  await captureState(page, 'membership-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).last().click();
  await expect(page.getByText('No cards yet')).toBeVisible();
  await captureState(page, 'membership-empty');
});

test('expired card', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const { items } = (await user.api.get('/cards')).body;
  const expiredCard = { ...items.at(-1), expiry: '2025-12-31' };
  await page.route(`${server.url}/cards`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [expiredCard] } }),
  );
  await phone.openApp(`/card/${expiredCard.id}`, { user });
  await expect(page.getByText('This card has expired')).toBeVisible();
  await captureState(page, 'card-expired');
});

test('buy card', async ({ page, phone, server }) => {
  await phone.openApp('/membership', {
    user: await server.signInUser('full'),
    configureFakes: (fakes) => (fakes.billing.outcome = 'unavailable'),
  });
  await pressButton(page, 'Buy card');
  await expect(page.getByText("The store isn't available")).toBeVisible();
  await captureState(page, 'buy-card-store-unavailable');
  await pressButton(page, 'Back');

  await phone.changeFakes((fakes) => (fakes.billing.outcome = 'cancelled'));
  await pressButton(page, 'Buy card');
  await page.getByRole('radio', { name: /^Gold/ }).click();
  await captureState(page, 'buy-card-products');

  await pressButton(page, /^Buy for/);
  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  await captureState(page, 'buy-card-cancelled');

  await phone.changeFakes((fakes) => (fakes.billing.outcome = 'failed'));
  await page.getByRole('radio', { name: /^Platinum/ }).click();
  await pressButton(page, /^Buy for/);
  await expect(page.getByText("The purchase didn't go through")).toBeVisible();
  await captureState(page, 'buy-card-failed');

  await phone.changeFakes((fakes) => (fakes.billing.outcome = 'purchased'));
  await page.route('**/cards/buy', (route) => route.abort());
  await pressButton(page, /^Buy for/);
  await expect(page.getByText(/taking longer than usual/)).toBeVisible();
  await captureState(page, 'buy-card-awaiting-server');
  await pressButton(page, 'Back');
  await captureState(page, 'membership-pending-purchase');

  await pressButton(page, 'Details');
  await page.unrouteAll();
  await expect(page.getByText('Your Platinum card is ready')).toBeVisible();
  await captureState(page, 'buy-card-success');
});

test('rejected purchase', async ({ page, phone, server }) => {
  const productsRequest = new Promise((resolve) =>
    page.route(`${server.url}/card-products`, resolve, { times: 1 }),
  );
  const storeRequest = new Promise((resolve) => page.route('**/dev/purchases', resolve));
  await phone.openApp('/buy-card', { user: await server.signInUser('full') });
  await expect(page.getByRole('heading', { name: 'Buy card' })).toBeVisible();
  await captureState(page, 'buy-card-loading');
  await (await productsRequest).continue();

  await pressButton(page, /^Buy for/);
  const storeRoute = await storeRequest;
  await captureState(page, 'buy-card-purchasing');

  await storeRoute.fulfill({
    response: await storeRoute.fetch(),
    json: { purchaseToken: 'unpaid' },
  });
  await expect(page.getByRole('button', { name: 'Contact support' })).toBeVisible();
  await captureState(page, 'buy-card-rejected');
});

test('verification before registration', async ({ page, phone, server }) => {
  await phone.openApp('/register-card', { user: await server.signInUser('basic') });
  await expect(page.getByText('Verify your identity first')).toBeVisible();
  await captureState(page, 'register-card-verification');
});

test('register card', async ({ page, phone, server }) => {
  async function submitCard(number: string, pin: string, expectedText: string) {
    await page.getByRole('textbox', { name: 'Card number' }).fill(number);
    await page.getByLabel('PIN', { exact: true }).fill(pin);
    await pressButton(page, 'Register');
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  const otherUser = await server.signInUser('regular');
  await otherUser.api.post('/cards/register', { number: '9410000000001003', pin: '111111' });
  for (let failureCount = 0; failureCount < 5; failureCount += 1)
    await otherUser.api.post('/cards/register', { number: '9410000000003009', pin: '000000' });

  await phone.openApp('/register-card', { user: await server.signInUser('full') });
  await page.getByRole('textbox', { name: 'Card number' }).fill('941000');
  await captureState(page, 'register-card-form');

  await submitCard('9410000000002002', '222', "That isn't a valid card number");
  await captureState(page, 'register-card-bad-checksum');
  await submitCard('9410000000002001', '000000', "The number and PIN don't match");
  await captureState(page, 'register-card-wrong-pin');
  await submitCard('9410000000001003', '111111', 'This card belongs to another account');
  await captureState(page, 'register-card-already-linked');
  await submitCard('9410000000003009', '333333', 'Too many wrong tries');
  await captureState(page, 'register-card-locked');
  await submitCard('9410000000002001', '222222', 'Your Gold card is ready');
  await captureState(page, 'register-card-success');
});
