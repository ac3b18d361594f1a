import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';
import { addDays, getJstDate } from '@/utils/goal';

import type { ApiUser } from '../support/ApiClient';
import type { DevServer } from '../support/DevServer';
import { expect, test } from '../support/fixtures';

const SECTIONS = ['trades', 'posts', 'titles', 'analysis'] as const;
const LONG_NICKNAME = 'ドル円とユーロ円を毎朝見守る見習いの雲丸';

/** The list renders the tabs a second time while they are pinned. */
function selectSection(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

async function settleTrade(server: DevServer, user: ApiUser, exitPrice: string): Promise<void> {
  await server.setPrices({ 'USD/JPY': '150.000' });
  const prediction = await user.openPrediction({ lots: 10 });
  await server.setPrices({ 'USD/JPY': exitPrice });
  await user.closePrediction(prediction);
}

async function setGoalForTomorrow(user: ApiUser, amount: number): Promise<void> {
  const account = await user.sendRequest<Schemas['AccountResponse']>('GET', '/account');
  await user.sendRequest('PUT', '/account/goal', {
    amount_jpy: amount,
    target_date: addDays(getJstDate(Date.parse(account.server_time)), 1),
  });
}

test.describe('a mid-level user', () => {
  test.use({ withDemoData: true });

  test('My Page and a profile', async ({ app, page, server, t, captureScreen }) => {
    const user = await server.signIn('demo@example.com');
    await app.open({ user, path: 'me' });
    await expect(app.getText(t('profile.goReal.title'))).toBeVisible();
    await captureScreen('my-page');

    await app.getText(t('trading.totalAssets')).click();
    await captureScreen('my-page-asset-chart');
    await app.getButton(t('common.done')).click();

    await page.getByRole('progressbar', { name: t('goal.progress') }).click();
    await captureScreen('goal');
    await app.getButton(t('goal.remove.action')).click();
    await captureScreen('goal-remove');
    await app.getButton(t('common.cancel')).click();
    await app.getButton(t('common.back')).click();

    for (const section of SECTIONS) {
      await selectSection(page, t(`profile.sections.${section}`));
      await captureScreen(`my-page-${section}`);
    }
    await app.getText(t('analysis.axes.consistency.advice')).scrollIntoViewIfNeeded();
    await captureScreen('my-page-scores');

    const viewer = await server.createUser(LONG_NICKNAME);
    await app.open({ user: viewer, path: `profiles/${user.id}` });
    await expect(app.getText(t('trading.totalAssets'))).toBeVisible();
    await captureScreen('profile');
  });
});

test('a new account', async ({ app, page, server, t, captureScreen }) => {
  await app.open({ user: await server.createUser(), path: 'me' });
  await app.getButton(t('goal.prompt')).click();
  await captureScreen('goal-new');
  await app.getButton(new RegExp(`^${t('goal.date')}`)).click();
  await captureScreen('goal-date');
  await app.getButton(t('common.done')).click();
  await page.getByRole('textbox').fill('900000');
  await app.getButton(t('goal.save')).click();
  await captureScreen('goal-invalid');
  await app.setOffline(true);
  await captureScreen('goal-offline');
  await app.getButton(t('common.back')).click();
  await captureScreen('goal-discard');
  await app.getButton(t('common.discard')).click();
  await captureScreen('my-page-offline');

  await app.setOffline(false);
  await captureScreen('my-page-empty');
  for (const section of SECTIONS) {
    await selectSection(page, t(`profile.sections.${section}`));
    await captureScreen(`my-page-empty-${section}`);
  }
});

test('extreme amounts and ended goals', async ({ app, page, server, t, captureScreen }) => {
  const winner = await server.createUser(LONG_NICKNAME);
  await setGoalForTomorrow(winner, 100_000_000);
  await settleTrade(server, winner, '1384.567');

  const loser = await server.createUser();
  await setGoalForTomorrow(loser, 1_200_000);
  await settleTrade(server, loser, '140.050');
  await loser.sendRequest('POST', '/account/reset');
  const voidPrediction = await loser.openPrediction({ pair_code: 'EUR/JPY', direction: 'down' });
  await settleTrade(server, loser, '139.500');
  await server.advanceClock(49 * 60);
  await loser.sendRequest('PUT', `/predictions/${voidPrediction.id}/seen`);

  for (const [status, user] of Object.entries({ reached: winner, expired: loser })) {
    await app.open({ user, path: 'me' });
    await expect(app.getText(t('profile.goReal.title'))).toBeVisible();
    await captureScreen(`my-page-goal-${status}`);
    await page.getByRole('progressbar', { name: t('goal.progress') }).click();
    await captureScreen(`goal-${status}`);
  }
  await app.open({ user: loser, path: 'me?section=trades' });
  await expect(app.getText(t('profile.trades.reset'))).toBeVisible();
  await captureScreen('my-page-reset-and-void');
});

test('unavailable profiles', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser();
  const blockedUser = await server.createUser(LONG_NICKNAME);
  await user.sendRequest('PUT', `/profiles/${blockedUser.id}/block`);

  await app.open({ user, path: `profiles/${blockedUser.id}` });
  await expect(app.getText(t('profile.blocked'))).toBeVisible();
  await captureScreen('profile-blocked');

  await app.open({ user: blockedUser, path: `profiles/${user.id}` });
  await expect(app.getText(t('profile.unavailable'))).toBeVisible();
  await captureScreen('profile-not-found');

  const profileUrl = `${server.url}/profiles/${user.id}`;
  await page.route(profileUrl, (route) => route.abort());
  await app.open({ user, path: 'me' });
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('my-page-error');

  await page.route(profileUrl, () => {});
  await app.getButton(t('common.retry')).click();
  await captureScreen('my-page-loading', { isLoading: true });
});
