import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

async function reviewUpOrder(app: AppPage) {
  await app.openPair('USD/JPY');
  await app.chooseDirection('up');
  await app.getButton('Review prediction').click();
}

test('opening a prediction spends one stamina point and lists its entry price', async ({
  app,
  server,
}) => {
  await server.setPrices({ 'USD/JPY': '150.000' });
  await app.open({ user: await server.createUser() });
  await reviewUpOrder(app);

  await app.getButton('Confirm Up').dblclick();

  await expect(app.getText('Stamina 9/10')).toBeVisible();
  await expect(app.getText('1 lot from 150.000')).toHaveCount(1);
});

test('a tap outside the confirm sheet closes it', async ({ app, page, server }) => {
  await app.open({ user: await server.createUser() });
  await reviewUpOrder(app);
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.mouse.click(200, 150);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an open prediction follows the price', async ({ app, server }) => {
  const user = await server.createUser();
  await server.setPrices({ 'USD/JPY': '150.000' });
  await user.openPrediction();
  await app.open({ user });
  await expect(app.getText(/next in/)).toBeVisible();

  await server.setPrices({ 'USD/JPY': '150.084' });

  await expect(app.getText('+¥840')).toBeVisible();
  await expect(app.getText('¥1,000,840')).toBeVisible();
});

test('a prediction settles after an hour and changes cash by its P/L', async ({ app, server }) => {
  const user = await server.createUser();
  await server.setPrices({ 'USD/JPY': '150.200' });
  await user.openPrediction({ lots: 2 });
  await app.open({ user });
  await expect(app.getText('2 lots from 150.200')).toBeVisible();

  await server.advanceClock(60);
  await server.setPrices({ 'USD/JPY': '150.386' });

  await expect(app.getText('+¥3,720')).toBeVisible();
  await expect(app.getText(/^\+18\.6 pips in/)).toBeVisible();
  await app.getButton('Back to Trade').click();
  await expect(app.getText('¥1,003,720')).toBeVisible();
});

test('a result that settled while the app was closed appears once', async ({
  app,
  page,
  server,
}) => {
  const user = await server.createUser();
  await user.openPrediction();
  await server.runMarket(61);

  await app.open({ user });
  await app.getButton('Back to Trade').click();

  await expect.poll(() => user.sendRequest('GET', '/unseen-results')).toMatchObject({ items: [] });
  await page.reload();
  await expect(app.getText('Pairs')).toBeVisible();
});

test('an early close cancels the scheduled notification', async ({ app, page, server }) => {
  const user = await server.createUser();
  const prediction = await user.openPrediction();
  const listScheduledIds = () => page.evaluate(() => window.pushGateway.listScheduledIds());
  await app.open({ user, path: `predictions/${prediction.id}` });
  await expect.poll(listScheduledIds).toEqual([`trade_settled:${prediction.id}`]);

  await app.getButton('Close now').click();
  await app.getButton(`Close at ${prediction.entry_price}`).click();

  await expect(app.getText(/closed early/)).toBeVisible();
  await expect.poll(listScheduledIds).toEqual([]);
});

test('a locked pair names its level and takes no order', async ({ app, page, server }) => {
  await app.open({ user: await server.createUser() });
  await expect(app.getButton(/^GBP\/USD Lv 8/)).toBeVisible();

  await app.openPair('GBP/USD');

  await expect(app.getText('Reach level 8')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('without stamina the confirm button is disabled and counts down', async ({ app, server }) => {
  const user = await server.createUser();
  for (let count = 0; count < 10; count += 1) await user.openPrediction();
  await app.open({ user });

  await reviewUpOrder(app);

  await expect(app.getButton(/^Next point in 1[0-4]:\d\d$/)).toBeDisabled();
});

test('a five-minute-old price blocks trading', async ({ app, server }) => {
  await server.advanceClock(5);
  await app.open({ user: await server.createUser() });

  await app.openPair('USD/JPY');
  await app.chooseDirection('up');

  await expect(app.getText('Market closed or price delayed')).toBeVisible();
  await expect(app.getButton('Waiting for a new price')).toBeDisabled();
});

test('a cold start with no network shows the cached Trade screen', async ({ app, server }) => {
  await server.setPrices({ 'USD/JPY': '150.284' });
  await app.open({ user: await server.createUser() });
  await expect(app.getText('Stamina 10/10')).toBeVisible();

  await app.restartOffline('150.284');

  await expect(app.getText('You are offline. Trading is paused.')).toBeVisible();
  await expect(app.getButton(/^USD\/JPY.*150\.284/)).toBeVisible();
});
