import { expect, type Page } from '@playwright/test';
import { test } from '../e2e/support/preview-test';
import { captureState } from './support/capture-state';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function typePlace(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
}

test('map with pins, list and filters', async ({ page, phone, server }) => {
  await phone.openApp('/map', { user: await server.signInUser('regular') });
  await expect(page.getByTestId('loaded-map')).toBeVisible();
  await expect(page.getByText('Nearest to you')).toBeVisible();
  await captureState(page, 'map-pins');

  await pressButton(page, /^List/);
  await page.getByRole('radio', { name: 'Cheapest' }).click();
  await captureState(page, 'map-list');
  await pressButton(page, 'Show map');

  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 480);
  await expect(page.getByLabel(/stations, zoom in$/).first()).toBeAttached();
  await page.mouse.down();
  await page.mouse.move(230, 420, { steps: 3 });
  await page.mouse.up();
  await expect(page.getByText('Search this area')).toBeVisible();
  await captureState(page, 'map-search-this-area');

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'E1' }).click();
  await captureState(page, 'map-filters');
  await pressButton(page, 'Show stations');
  await expect(page.getByText('No stations match')).toBeVisible();
  await captureState(page, 'map-no-stations');

  await pressButton(page, 'Change filters');
  await pressButton(page, 'Reset');
  await pressButton(page, 'Show stations');
  await page.getByTestId('loaded-map').hover({ position: { x: 195, y: 400 } });
  await page.mouse.wheel(0, 1_100);
  await expect(page.getByText('List · 100')).toBeVisible();
  await pressButton(page, 'Search this area');
  await expect(page.getByText('Nearest to the map centre')).toBeVisible();
  await captureState(page, 'map-zoomed-out');
});

test('place search with location denied', async ({ page, phone, server }) => {
  await phone.openApp('/map', {
    user: await server.signInUser('full'),
    configureFakes: (fakes) => {
      fakes.location.permission = 'blocked';
    },
  });
  await expect(page.getByTestId('loaded-map')).toBeVisible();
  await expect(page.getByText('Nearest to Seoul City Hall')).toBeVisible();
  await captureState(page, 'map-location-blocked');

  await pressButton(page, 'Search a place or address');
  await captureState(page, 'map-search-empty');
  await typePlace(page, '뷁뷁뷁');
  await expect(page.getByText('No place found')).toBeVisible();
  await captureState(page, 'map-search-no-match');
  await typePlace(page, '해운대');
  await expect(page.getByText('해운대구', { exact: true })).toBeVisible();
  await captureState(page, 'map-search-suggestions');
  await page.getByText('해운대구', { exact: true }).click();
  await expect(page.getByText('Nearest to 해운대구')).toBeVisible();
  await captureState(page, 'map-place');
  await pressButton(page, 'Search a place or address');
  await captureState(page, 'map-search-recent');
});

test('map failures', async ({ page, phone, server }) => {
  await page.route('**/dev/map-data', () => {});
  await phone.openApp('/map', {
    user: await server.signInUser('regular'),
    configureFakes: (fakes) => {
      fakes.map.tileTimeoutMs = 100;
    },
  });
  await expect(page.getByText("The map didn't load")).toBeVisible();
  await expect(page.getByText('역삼셀프주유소').first()).toBeVisible();
  await captureState(page, 'map-failed');

  await page.unroute('**/dev/map-data');
  await phone.changeFakes((fakes) => {
    fakes.map.tileTimeoutMs = 60_000;
  });
  await pressButton(page, /^(Try again|Show map)$/);
  await expect(page.getByTestId('loaded-map')).toBeVisible();
  await phone.changeFakes((fakes) => fakes.connectivity.setIsOnline(false));
  await page.getByRole('checkbox', { name: 'Self' }).click();
  await expect(page.getByText("We couldn't load the stations")).toBeVisible();
  await captureState(page, 'map-offline');
});
