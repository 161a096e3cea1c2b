import { expect, type Page } from '@playwright/test';
import { captureState } from './capture-state';

/** Captures the screen once `text` is in the viewport, and so after a sheet has opened. */
export async function captureStateWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeInViewport();
  await captureState(page, name);
}
