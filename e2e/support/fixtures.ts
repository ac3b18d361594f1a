import { test as base, expect } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { en } from '@/i18n/locales/en';
import { ja } from '@/i18n/locales/ja';

import { AppPage } from './AppPage';
import { DevServer } from './DevServer';
import { getApiPort } from './ports';
import { type CaptureScreen, createScreenCapture } from './screenCapture';

interface Fixtures {
  withDemoData: boolean;
  /** Each test has its own server and database. */
  server: DevServer;
  /** Translates to the project's language. */
  t: TFunction;
  app: AppPage;
  /** The app on another phone. */
  secondApp: AppPage;
  captureScreen: CaptureScreen;
}

export const test = base.extend<Fixtures>({
  withDemoData: [false, { option: true }],

  server: async ({ withDemoData }, use, testInfo) => {
    const server = await DevServer.start(getApiPort(testInfo.parallelIndex), withDemoData);
    await use(server);
    await server.stop();
  },

  t: async ({ locale }, use) => {
    const resources = { en: { translation: en }, ja: { translation: ja } };
    await use(
      await createInstance().init({
        lng: locale,
        resources,
        showSupportNotice: false,
        interpolation: { escapeValue: false },
      }),
    );
  },

  app: async ({ server, page, t }, use) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await use(new AppPage(page, server.url, t));
    expect(pageErrors).toEqual([]);
  },

  secondApp: async ({ browser, server, t }, use) => {
    const context = await browser.newContext();
    await use(new AppPage(await context.newPage(), server.url, t));
    await context.close();
  },

  captureScreen: async ({ app, locale }, use) => {
    await use(createScreenCapture(app, locale ?? 'en'));
  },
});

export { expect };
