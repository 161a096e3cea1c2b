import { expect } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { createTestOrder } from '../support/order-fixtures';
import { captureState } from './support/capture-state';

test('add a card and a wallet', async ({ page, phone, server }) => {
  await phone.openApp('/payment-methods', { user: await server.signInUser('new-user') });
  await expect(page.getByText('No payment method yet')).toBeVisible();
  await captureState(page, 'payment-methods-empty');

  await page.getByRole('button', { name: 'Add a card or wallet' }).click();
  await expect(page.getByText('First, agree to the terms')).toBeVisible();
  await captureState(page, 'payment-add-consent');
  await page.getByRole('button', { name: 'Review the terms' }).click();
  await page.getByRole('checkbox', { name: 'Agree to all' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(page.getByLabel('Card number')).toBeVisible();
  await captureState(page, 'payment-add-card');

  await page.getByLabel('Card number').fill('4242 4242 4242 4241');
  await page.getByLabel('Expiry date').fill('0120');
  await page.getByLabel('First 2 PIN digits').fill('9');
  await page.getByLabel('Date of birth').fill('9001');
  await page.getByRole('button', { name: 'Add card' }).click();
  await expect(page.getByText('This card has expired.')).toBeVisible();
  await captureState(page, 'payment-add-card-invalid');

  await page.getByLabel('Card number').fill('4242 4242 4242 4242');
  await expect(page.getByLabel('Expiry date')).toBeFocused();
  await page.getByLabel('Expiry date').fill('0939');
  await page.getByLabel('First 2 PIN digits').fill('99');
  await page.getByLabel('Date of birth').fill('900101');
  await page.getByRole('button', { name: 'Add card' }).click();
  await expect(page.getByText("We couldn't add this card")).toBeVisible();
  await captureState(page, 'payment-add-card-refused');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Leave without adding this card?')).toBeVisible();
  await captureState(page, 'payment-add-card-discard');
  await page.getByRole('button', { name: 'Keep typing' }).click();

  await page.getByRole('radio', { name: 'Wallet' }).click();
  await captureState(page, 'payment-add-wallet');
  page.once('popup', (popup) => popup.getByRole('link', { name: 'Cancel' }).dispatchEvent('click'));
  await page.getByRole('button', { name: 'Link wallet' }).click();
  await expect(page.getByText("Your wallet wasn't linked")).toBeVisible();
  await captureState(page, 'payment-add-wallet-cancelled');

  page.once('popup', (popup) =>
    popup.getByRole('link', { name: '카카오페이' }).dispatchEvent('click'),
  );
  await page.getByRole('button', { name: 'Link wallet' }).click();
  await expect(page.getByRole('button', { name: '카카오페이' })).toBeVisible();
  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(false));
  await captureState(page, 'payment-methods-offline');
});

test('manage payment methods', async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  await createTestOrder(user, await server.connectStation('yeoksam-self'));
  await phone.openApp('/payment-methods', { user });
  await expect(page.getByText('Default')).toBeVisible();
  await captureState(page, 'payment-methods');

  await page
    .getByRole('button', { name: '••••' })
    .filter({ hasNotText: 'Default' })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Make default' })).toBeVisible();
  await captureState(page, 'payment-methods-actions');
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Keep it' }).click();

  await page.getByRole('button', { name: 'Default' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await captureState(page, 'payment-methods-remove');
  await page.getByRole('button', { name: 'Yes, remove it' }).click();
  await expect(page.getByText("We couldn't remove it")).toBeVisible();
  await captureState(page, 'payment-methods-in-use');
});
