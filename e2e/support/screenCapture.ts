import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';

const DEFAULT_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const OTHER_PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];
// Charts and lists draw a few frames after they are measured.
const LAYOUT_DELAY_MS = 400;

/** Saves `screenshots/<language>-<width>/<name>.png`, by default once nothing is loading. */
export type CaptureScreen = (name: string, options?: { isLoading: boolean }) => Promise<void>;

export function createScreenCapture(app: AppPage, language: string): CaptureScreen {
  const { page } = app;
  const phones = process.env.ALL_WIDTHS ? [...OTHER_PHONES, DEFAULT_PHONE] : [DEFAULT_PHONE];

  return async (name, options) => {
    if (!options?.isLoading)
      await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
    for (const { width, height, insets } of phones) {
      await app.setSafeAreaInsets(insets);
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${language}-${width}/${name}.png` });
    }
  };
}
