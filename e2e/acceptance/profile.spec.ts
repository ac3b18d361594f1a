import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';

test('9. the analysis appears with the tenth settled trade', async ({ app, page, server }) => {
  const user = await server.createUser();
  for (let tradeCount = 0; tradeCount < 9; tradeCount += 1) {
    await user.closePrediction(await user.openPrediction());
  }
  await server.setPrices({ 'USD/JPY': '150.000' });
  await user.openPrediction();
  await app.open({ user });
  await app.openTab('MyPage');
  await page.getByRole('tab', { name: 'Analysis' }).click();
  await expect(app.getText('Complete 1 more trade')).toBeVisible();

  await server.advanceClock(60);
  await server.setPrices({ 'USD/JPY': '150.100' });
  await app.getButton('Close').click();

  await expect(page.getByRole('img', { name: /^Win rate/ })).toHaveAccessibleName(
    'Win rate 10, Diversification 50, Competitive strength 10, Discipline 10, Consistency 97',
  );
});

test('11. goal progress is measured from the starting cash', async ({ app, page, server }) => {
  const user = await server.createUser();
  await server.setPrices({ 'USD/JPY': '150.000' });
  const prediction = await user.openPrediction({ lots: 10 });
  await server.setPrices({ 'USD/JPY': '151.000' });
  await user.closePrediction(prediction);
  await app.open({ user, path: 'me' });
  await expect(app.getText('¥1,100,000')).toBeVisible();

  await app.getButton('Set a profit goal').click();
  await page.getByRole('textbox', { name: 'Target total assets' }).fill('1200000');
  await app.getButton('Save goal').click();

  const progressBar = app.getButton(/^Goal ¥1,200,000/).getByRole('progressbar');
  await expect(progressBar).toHaveAttribute('aria-valuenow', '50');
  await expect(app.getText('50%')).toBeVisible();
});

test("a profile's Posts tab lists only that user's posts", async ({ app, page, server }) => {
  const viewer = await server.createUser('kumo');
  const author = await server.createUser('sora');
  await viewer.sendRequest('POST', '/posts', { id: randomUUID(), body: 'Euro looks firm.' });
  await author.sendRequest('POST', '/posts', { id: randomUUID(), body: 'Yen weakening?' });
  await app.open({ user: viewer, path: `profiles/${author.id}` });

  await page.getByRole('tab', { name: 'Posts' }).click();

  await expect(page.getByRole('article')).toHaveText([/Yen weakening\?/]);
});

test.describe('a long trade record', () => {
  test.use({ withDemoData: true });

  test('pages under the pinned tabs', async ({ app, page, server }) => {
    await app.open({ user: await server.signIn('demo@example.com'), path: 'me' });
    await app.getButton(/JPY/).first().hover();

    const nextPageResponse = page.waitForResponse(/\/trades\?cursor=/);
    await page.mouse.wheel(0, 5000);

    expect((await nextPageResponse).ok()).toBe(true);
    await expect(app.getText('Total assets')).not.toBeInViewport();
    await expect(page.getByRole('tab', { name: 'Titles' }).last()).toBeInViewport();
  });
});
