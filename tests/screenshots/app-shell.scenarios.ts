import { expect } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { captureState } from './support/capture-state';

test('unknown link', async ({ page, phone }) => {
  await phone.openApp('/no-such-page');
  await expect(page.getByText("We can't find that page")).toBeVisible();
  await captureState(page, 'app-unknown-link');
});
