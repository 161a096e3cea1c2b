import { expect } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { captureState } from './support/capture-state';

/** React logs the error that its boundary catches. */
const testWithoutConsoleCheck = test.extend({
  consoleCheck: ({ page: _page }, provide) => provide(),
});

test('unknown link', async ({ page, phone }) => {
  await phone.openApp('/no-such-page');
  await expect(page.getByText("We can't find that page")).toBeVisible();
  await captureState(page, 'app-unknown-link');
});

testWithoutConsoleCheck('crash on a malformed response', async ({ page, phone, server }) => {
  await page.route(`${server.url}/stations/attended`, (route) => route.fulfill({ json: {} }));
  await phone.openApp('/station/attended', { user: await server.signInUser('regular') });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  // A development bundle covers the screen with its error overlay.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await captureState(page, 'app-crash');
});
