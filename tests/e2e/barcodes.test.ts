import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { test } from './support/preview-test';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeAll(async () => {
  // Without `wasmBinary`, the library downloads its module from a CDN.
  const wasmUrl = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmUrl) } });
});

/** Scans the screen as a till's scanner does: upright, with dark bars on a light background. */
async function scanScreen(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.getByRole('heading').first()).toHaveCSS(
    'color',
    colorScheme === 'dark' ? 'rgb(247, 243, 236)' : 'rgb(28, 25, 23)',
  );
  const barcodes = await readBarcodes(await page.screenshot(), {
    binarizer: 'FixedThreshold',
    tryInvert: false,
    tryRotate: false,
  });
  return barcodes.map(({ format, text }) => ({ format, text }));
}

test("a card's barcode decodes to its barcodeValue in both themes", async ({
  page,
  phone,
  server,
}) => {
  const user = await server.signInUser('regular');
  const card = (await user.api.get('/cards')).body.items.find(({ tier }) => tier === 'Gold');
  const expectedBarcodes = [{ format: 'Code128', text: card.barcodeValue }];

  await phone.openApp(`/card/${card.id}`, { user });

  await expect.poll(() => scanScreen(page, 'light')).toEqual(expectedBarcodes);
  await expect.poll(() => scanScreen(page, 'dark')).toEqual(expectedBarcodes);
});

test("a voucher's barcode decodes to its code in both themes", async ({ page, phone, server }) => {
  const user = await server.signInUser('regular');
  const voucher = (await user.api.post('/wash-vouchers')).body;
  const expectedBarcodes = [{ format: 'Code128', text: voucher.code }];

  await phone.openApp('/car-wash', { user });

  await expect.poll(() => scanScreen(page, 'light')).toEqual(expectedBarcodes);
  await expect.poll(() => scanScreen(page, 'dark')).toEqual(expectedBarcodes);
});
