import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { PREVIEW_PORT } from './e2e/support/ports';

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser').toString().trim()
  );
}

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance', use: { locale: 'en' } },
    { name: 'en', testDir: 'e2e/screenshots', use: { locale: 'en', deviceScaleFactor: 2 } },
    { name: 'ja', testDir: 'e2e/screenshots', use: { locale: 'ja', deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
  },
});
