import { expect, test } from '../support/fixtures';

test.describe('a mid-level user', () => {
  test.use({ withDemoData: true });

  test('the prediction loop', async ({ app, page, server, t, captureScreen }) => {
    const user = await server.signIn('demo@example.com');
    await app.open({ user });
    await expect(app.getText(t('trading.openPredictions'))).toBeVisible();
    await captureScreen('trade');

    await app.openPair('USD/JPY');
    await app.chooseDirection('up');
    await page.getByRole('radio', { name: t('trading.lots', { count: 2 }) }).click();
    await captureScreen('trade-pair');

    await page.getByRole('img').first().hover();
    await page.mouse.down();
    await captureScreen('trade-pair-crosshair');
    await page.mouse.up();

    await app.getButton(t('trading.order.review')).click();
    await captureScreen('trade-confirm');

    await app.getButton(t('trading.details.marginHeld')).click();
    await captureScreen('trade-term');
    await app.getButton(t('trading.term.dismiss')).click();

    await server.runMarket(3);
    await expect(page.getByRole('alert').first()).toBeVisible();
    await captureScreen('trade-confirm-price-changed');
  });

  test('a level-up', async ({ app, server, t, captureScreen }) => {
    const user = await server.signIn('demo@example.com');
    const prediction = await user.openPrediction({ lots: 2 });
    await server.runMarket(20);
    await server.setPrices({ 'USD/JPY': (Number(prediction.entry_price) + 0.086).toFixed(3) });
    await user.closePrediction(prediction);
    await app.open({ user, path: `predictions/${prediction.id}` });
    await expect(app.getText(t('result.levelUp'))).toBeVisible();
    await captureScreen('result-level-up');
  });

  test('the reset', async ({ app, server, t, captureScreen }) => {
    const user = await server.signIn('reset@example.com');
    await app.open({ user });
    const resetButton = app.getButton(t('trading.reset.action', { amount: '¥1,000,000' }));
    await expect(resetButton).toBeVisible();
    await captureScreen('trade-reset-offered');

    await resetButton.click();
    await captureScreen('trade-reset-confirm');

    await app.getButton(t('trading.reset.confirm')).click();
    await expect(app.getText('¥1,000,000')).toBeVisible();
    await captureScreen('trade-reset-done');

    const prediction = await user.openPrediction({ lots: 10 });
    await server.setPrices({ 'USD/JPY': (Number(prediction.entry_price) - 10.5).toFixed(3) });
    await user.closePrediction(prediction);
    await app.page.goto('/');
    await expect(app.getText(t('trading.reset.used_today.title'))).toBeVisible();
    await captureScreen('trade-reset-used-today');
  });
});

test('an open prediction', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await user.openPrediction({ lots: 2 });
  await server.runMarket(37);
  await app.open({ user, notificationPermission: 'undetermined' });
  await expect(app.getText(t('trading.notificationPrompt.title'))).toBeVisible();
  await captureScreen('trade-notification-prompt');

  await app.getButton(t('trading.notificationPrompt.accept')).click();
  await app.getText(t('trading.direction.up')).click();
  await captureScreen('prediction-open');

  await app.getButton(t('trading.close.action')).click();
  await captureScreen('prediction-close');

  await app
    .getButton(t('trading.close.confirm', { price: await user.getPrice('USD/JPY') }))
    .click();
  await expect(app.getButton(t('result.share'))).toBeVisible();
  await captureScreen('result-early-close');
});

test('a win and a loss', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await user.openPrediction({ lots: 2 });
  await user.openPrediction({ direction: 'down', lots: 5 });
  await server.runMarket(61);
  await app.open({ user });
  await expect(app.getButton(t('result.next'))).toBeVisible();
  await captureScreen('result-first-of-two');

  await app.getButton(t('result.next')).click();
  await captureScreen('result-second-of-two');
});

test('a flat result', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  const prediction = await user.openPrediction();
  await server.runMarket(60);
  await server.setPrices({ 'USD/JPY': prediction.entry_price });
  await app.open({ user });
  await expect(app.getText(t('result.headline.flat'))).toBeVisible();
  await captureScreen('result-flat');
});

test('an outage', async ({ app, server, t, captureScreen }) => {
  const user = await server.createUser();
  await user.openPrediction();
  await server.runMarket(15);
  await server.advanceClock(8);
  await server.runMarket(15);
  await server.advanceClock(30);
  await app.open({ user });
  await expect(app.getText(t('errors.market_closed'))).toBeVisible();
  await captureScreen('trade-market-closed');

  await app.openPair('USD/JPY');
  await captureScreen('trade-pair-market-closed');
  await app.getButton(t('common.back')).click();

  await app.getText(t('trading.settling')).click();
  await captureScreen('prediction-settling');

  await server.advanceClock(24 * 60);
  await expect(app.getText(t('result.headline.void'))).toBeVisible();
  await captureScreen('result-void');
});

test('refused orders', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser();
  for (let count = 0; count < 10; count += 1) await user.openPrediction();
  await app.open({ user });
  await app.openPair('GBP/USD');
  await captureScreen('trade-pair-locked');
  await app.getButton(t('common.back')).click();

  await app.openPair('USD/JPY');
  await app.chooseDirection('down');
  await app.getButton(t('trading.order.review')).click();
  await captureScreen('trade-confirm-no-stamina');
  await app.getButton(t('common.cancel')).click();

  await page.getByRole('radio', { name: t('trading.lots', { count: 10 }) }).click();
  await captureScreen('trade-pair-insufficient-margin');
});

test('no connection', async ({ app, server, t, captureScreen }) => {
  await app.open({ user: await server.createUser() });
  await expect(app.getText('EUR/JPY')).toBeVisible();
  await captureScreen('trade-new-account');

  await server.stop();
  await expect(app.getText(t('trading.disconnected'))).toBeVisible();
  await captureScreen('trade-disconnected');

  await app.restartOffline('EUR/JPY');
  await expect(app.getText(t('trading.offline'))).toBeVisible();
  await captureScreen('trade-offline');
});

test('loading and failing', async ({ app, page, server, t, captureScreen }) => {
  await page.route('**/account', () => {});
  await app.open({ user: await server.createUser() });
  await expect(app.getButton(t('trading.rankings'))).toBeVisible();
  await captureScreen('trade-loading', { isLoading: true });

  await page.route('**/account', (route) => route.abort());
  await page.reload();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('trade-error');

  await page.route('**/account', async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await app.getButton(t('common.retry')).click();
  await expect(app.getText(t('common.crashTitle'))).toBeVisible();
  await captureScreen('crash');
});
