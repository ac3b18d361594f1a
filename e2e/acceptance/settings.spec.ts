import type { Page } from '@playwright/test';

import type { ApiUser } from '../support/ApiClient';
import type { AppPage } from '../support/AppPage';
import type { DevServer } from '../support/DevServer';
import { expect, test } from '../support/fixtures';

const DRAFT_BODY = 'An unsent draft';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

function listScheduledIds(page: Page) {
  return page.evaluate(() => window.pushGateway.listScheduledIds());
}

/** Opens Settings once the phone holds a persisted cache, a draft and a scheduled notification. */
async function openSettingsWithStoredData(app: AppPage, server: DevServer) {
  const user = await server.createUser('kumo');
  const prediction = await user.openPrediction();
  await app.open({ user, path: 'timeline' });
  await app.getButton('Write a post').click();
  await app.page.getByRole('textbox', { name: 'Your post' }).fill(DRAFT_BODY);
  await expect.poll(() => readStorage(app.page)).toContain(DRAFT_BODY);
  await app.page.goto('/settings');
  await expect.poll(() => readStorage(app.page)).toContain('kumo');
  await expect.poll(() => listScheduledIds(app.page)).toContain(`trade_settled:${prediction.id}`);
  return user;
}

async function expectNoAccountData({ page }: AppPage, user: ApiUser) {
  // The cache is written at most once a second, so a late write would land within this delay.
  await page.waitForTimeout(1500);
  const storedText = await readStorage(page);
  for (const value of [user.id, user.token, 'kumo', DRAFT_BODY]) {
    expect(storedText).not.toContain(value);
  }
  expect(await listScheduledIds(page)).toEqual([]);
}

test('a notification switch is stored on the server', async ({ app, secondApp, server }) => {
  const user = await server.createUser();
  await app.open({ user, path: 'settings' });

  await app.page.getByRole('switch', { name: 'Likes' }).click();

  await expect
    .poll(() => user.sendRequest('GET', '/notification-settings'))
    .toEqual({
      trade_settled: true,
      reply: true,
      like: false,
      follow: true,
      important_event: true,
    });
  await secondApp.open({ user, path: 'settings' });
  await expect(secondApp.page.getByRole('switch', { name: 'Likes' })).not.toBeChecked();
});

test('signing out leaves nothing of the account on the phone', async ({ app, server }) => {
  const user = await openSettingsWithStoredData(app, server);

  await app.getButton('Sign out').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(app.getButton('Send me a code')).toBeVisible();
  await expectNoAccountData(app, user);
  await expect(user.sendRequest('GET', '/account')).rejects.toThrow('401');
});

test('deleting the account leaves nothing of it on the phone', async ({ app, server }) => {
  const otherUser = await server.createUser('haru');
  const user = await openSettingsWithStoredData(app, server);

  await app.getButton('Delete account').click();
  await app.getButton('Delete my account').click();
  await app.getButton('Delete for good').click();

  await expect(app.getText(/^Your account has been deleted/)).toBeVisible();
  await expectNoAccountData(app, user);
  await expect(otherUser.sendRequest('GET', `/profiles/${user.id}`)).rejects.toThrow('404');
});
