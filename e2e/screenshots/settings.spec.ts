import { expect, test } from '../support/fixtures';

test('settings, legal texts and deletion', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser();
  await page.route('**/notification-settings', () => {});
  await app.open({ user, path: 'settings', notificationPermission: 'undetermined' });
  await expect(app.getButton(t('settings.permission.request'))).toBeVisible();
  await captureScreen('settings-loading', { isLoading: true });

  await page.route('**/notification-settings', (route) => route.abort());
  await page.reload();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('settings-error');

  await page.unrouteAll();
  await app.getButton(t('common.retry')).click();
  await page.evaluate(() => (window.pushGateway.permissionResponse = 'denied'));
  await app.getButton(t('settings.permission.request')).click();
  await page.getByRole('switch', { name: t('settings.notifications.like') }).click();
  await captureScreen('settings');

  await app.setOffline(true);
  await expect(app.getText(t('settings.offline'))).toBeVisible();
  await captureScreen('settings-offline');
  await app.setOffline(false);

  await app.getText(t('settings.language.title')).click();
  await captureScreen('settings-language');
  await app.getText(t('settings.language.system')).click();

  await app.getButton(t('legal.title')).click();
  await captureScreen('legal-rules');
  await page.getByRole('tab', { name: t('legal.privacy.tab') }).click();
  await captureScreen('legal-privacy');
  await app.getButton(t('common.back')).click();

  await app.getButton(t('settings.signOut.action')).click();
  await captureScreen('settings-sign-out');
  await app.getButton(t('common.cancel')).click();

  await app.getButton(t('settings.deletion.title')).click();
  await captureScreen('delete-account');
  await app.getButton(t('settings.deletion.action')).click();
  await captureScreen('delete-account-confirm');

  await app.setOffline(true);
  await app.getButton(t('settings.deletion.confirm')).click();
  await captureScreen('delete-account-error');
});

test('Go Real', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser();
  await page.route('**/real-cost-estimate', () => {});
  await app.open({ user, path: 'go-real' });
  await expect(page.getByRole('checkbox')).toBeVisible();
  await captureScreen('go-real-loading', { isLoading: true });

  await page.route('**/real-cost-estimate', (route) => route.abort());
  await page.reload();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('go-real-error');

  await page.unrouteAll();
  await app.getButton(t('common.retry')).click();
  await expect(app.getText(t('goReal.costs.emptyTitle'))).toBeVisible();
  await captureScreen('go-real-no-trades');

  for (const priceChange of [1.6, -0.62]) {
    const prediction = await user.openPrediction({ lots: 10 });
    await server.setPrices({
      'USD/JPY': (Number(prediction.entry_price) + priceChange).toFixed(3),
    });
    await user.closePrediction(prediction);
  }
  await page.reload();
  await expect(app.getText(t('goReal.costs.result'))).toBeVisible();
  await page.getByRole('checkbox').click();
  await captureScreen('go-real');

  await app.setOffline(true);
  await captureScreen('go-real-offline');
});
