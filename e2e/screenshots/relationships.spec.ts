import { expect, test } from '../support/fixtures';

const NICKNAMES = ['haru_fx', 'Hana', 'みなと', 'ドル円と毎朝にらめっこしている会社員です'];

test('follow lists and search', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser();
  for (const nickname of NICKNAMES) {
    const follower = await server.createUser(nickname);
    await follower.sendRequest('PUT', `/profiles/${user.id}/follow`);
    const prediction = await follower.openPrediction({ lots: 5 });
    const exitPrice = Number(prediction.entry_price) + nickname.length / 100;
    await server.setPrices({ 'USD/JPY': exitPrice.toFixed(3) });
    await follower.closePrediction(prediction);
  }
  await server.setPrices({});
  await app.open({ user, path: 'me' });
  await app.getButton(new RegExp(t('profile.following'))).click();
  await expect(app.getButton(t('relationships.search.title'))).toBeVisible();
  await captureScreen('follow-list-empty');

  await app.getButton(t('relationships.search.title')).click();
  await app.getButton(t('relationships.follow')).nth(1).click();
  await captureScreen('search-suggestions');

  await page.getByRole('textbox').fill('ｈａ');
  await expect(app.getText(t('relationships.topThisWeek'))).toBeHidden();
  await captureScreen('search-results');

  await page.getByRole('textbox').fill('sora');
  await expect(app.getText(t('relationships.search.emptyTitle'))).toBeVisible();
  await captureScreen('search-empty');

  await app.getButton(t('common.back')).click();
  await expect(app.getText('haru_fx')).toBeVisible();
  await page.getByRole('tab', { name: t('relationships.lists.followers.tab') }).click();
  await captureScreen('follow-list');

  await app.setOffline(true);
  await captureScreen('follow-list-offline');
});

test('blocking', async ({ app, page, server, t, captureScreen }) => {
  const otherUser = await server.createUser(NICKNAMES.at(-1));
  await app.open({ user: await server.createUser(), path: `profiles/${otherUser.id}` });
  await app.getButton(t('relationships.profileMenu')).click();
  await captureScreen('block-menu');

  await app.getButton(t('relationships.block.menuItem')).click();
  await captureScreen('block-confirm');
  await app.getButton(t('relationships.block.confirm')).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.route('**/blocks', (route) => route.abort());
  await page.goto('/settings');
  await app.getButton(t('relationships.blocked.title')).click();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('blocked-error');

  await page.route('**/blocks', () => {});
  await app.getButton(t('common.retry')).click();
  await captureScreen('blocked-loading', { isLoading: true });

  await page.unrouteAll();
  await page.goto('/settings');
  await app.getButton(t('relationships.blocked.title')).click();
  await captureScreen('blocked');

  const unblockButton = app.getButton(t('relationships.unblock.confirm'));
  await unblockButton.click();
  await page.getByRole('dialog').locator(unblockButton).click();
  await expect(app.getText(t('relationships.blocked.emptyTitle'))).toBeVisible();
  await captureScreen('blocked-empty');
});
