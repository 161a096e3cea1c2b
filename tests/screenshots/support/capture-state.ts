import path from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../output/screenshots');
const MAX_CAPTURE_COUNT = 6;

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 693 },
];
const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    ['en', 'ko'].map((language) => ({ viewport, colorScheme, language })),
  ),
);

/** Changes the running app, as a user would in the phone's settings, so a state is reached once. */
async function applyVariant(
  page: Page,
  { viewport, colorScheme, language }: (typeof VARIANTS)[number],
) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async (languageCode) => {
    Object.defineProperty(navigator, 'languages', { value: [languageCode], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
    // A sheet measures its content and then resizes, which takes several frames.
    for (let frameCount = 0; frameCount < 6; frameCount += 1)
      await new Promise(requestAnimationFrame);
  }, language);
}

async function captureStableImage(page: Page, filePath: string) {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled', path: filePath });
    if (image.equals(previousImage)) break;
  }
  return image;
}

async function writeContactSheet(page: Page, images: Buffer[], filePath: string) {
  const sheetPage = await page
    .context()
    .browser()!
    .newPage({ viewport: { width: 1620, height: 1573 }, deviceScaleFactor: 1 });
  const imageTags = images.map(
    (image, index) =>
      `<img width="${VARIANTS[index].viewport.width}" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheetPage.setContent(
    `<body style="display: grid; grid-template-columns: repeat(4, 390px); justify-items: center;
      gap: 12px; margin: 12px; background: gray">${imageTags.join('')}</body>`,
  );
  await sheetPage.screenshot({ path: filePath });
  await sheetPage.close();
}

/** Writes the screen in both languages, themes and widths, and a contact sheet of the eight. */
export async function captureState(page: Page, name: string) {
  const images: Buffer[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const fileName = `${name}-${variant.language}-${variant.colorScheme}-${variant.viewport.width}.png`;
    images.push(await captureStableImage(page, path.join(OUTPUT_DIRECTORY, 'images', fileName)));
  }
  await applyVariant(page, VARIANTS[0]);
  await writeContactSheet(page, images, path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
