import { buildRanking, buildRankingEntry } from '@/testing/builders/rankings';

import { expect, test } from '../support/fixtures';

const LONG_NICKNAME = 'ドル円と毎朝にらめっこしている会社員です';

test.describe('with 100 ranked users', () => {
  test.use({ withDemoData: true });

  test('both rankings', async ({ app, page, server, t, captureScreen }) => {
    await app.open({ user: await server.signIn('demo@example.com'), path: 'rankings' });
    await expect(app.getText(t('rankings.title'))).toBeVisible();
    await captureScreen('rankings-weekly');

    await page.getByRole('tab', { name: t('rankings.assets.tab') }).click();
    await captureScreen('rankings-assets');

    await app.getText(t('rankings.assets.rule')).scrollIntoViewIfNeeded();
    await captureScreen('rankings-end');
  });
});

test('few users, ties and failures', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser();
  await app.open({ user, path: 'rankings' });
  await expect(app.getText(t('rankings.weekly.emptyTitle'))).toBeVisible();
  await captureScreen('rankings-empty');

  await app.setOffline(true);
  await page.getByRole('tab', { name: t('rankings.assets.tab') }).click();
  await captureScreen('rankings-offline');
  await app.setOffline(false);

  const otherUser = await server.createUser(LONG_NICKNAME);
  await otherUser.closePrediction(await otherUser.openPrediction());
  await server.setPrices({});
  await page.reload();
  await expect(app.getText(t('rankings.unranked'))).toBeVisible();
  await captureScreen('rankings-one-user');

  await user.closePrediction(await user.openPrediction());
  await server.setPrices({});
  await page.reload();
  await expect(app.getText('kumo')).toHaveCount(2);
  await captureScreen('rankings-two-tied-users');

  const entries = [
    buildRankingEntry(1, { nickname: LONG_NICKNAME, amount_jpy: 987_654_321 }),
    buildRankingEntry(2, { amount_jpy: 123_456_789 }),
    buildRankingEntry(3, { rank: 2, amount_jpy: 123_456_789 }),
    buildRankingEntry(4, { rank: 2, nickname: LONG_NICKNAME, amount_jpy: 123_456_789 }),
    buildRankingEntry(5, { amount_jpy: -100 }),
  ];
  const ownEntry = buildRankingEntry(99_999, {
    user_id: user.id,
    nickname: 'kumo',
    amount_jpy: -123_456_789,
  });
  const json = buildRanking(entries, { current_user_entry: ownEntry, ranked_user_count: 100_000 });
  await page.route('**/rankings/weekly', (route) => route.fulfill({ json }));
  await page.reload();
  await expect(app.getText('user5')).toBeVisible();
  await captureScreen('rankings-long-values');

  await page.route('**/rankings/weekly', () => {});
  await app.open({ user: otherUser, path: 'rankings' });
  await expect(app.getText(t('rankings.title'))).toBeVisible();
  await captureScreen('rankings-loading', { isLoading: true });

  await page.route('**/rankings/weekly', (route) => route.abort());
  await page.reload();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('rankings-error');
});
