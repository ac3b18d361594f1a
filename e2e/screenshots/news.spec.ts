import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';

test.describe('with the sample calendar', () => {
  test.use({ withDemoData: true });

  test('articles and events', async ({ app, page, server, t, captureScreen }) => {
    await app.open({ user: await server.createUser(), path: 'news' });
    const firstArticle = app.getButton(/Pipkin Guides/).first();
    await expect(firstArticle).toBeVisible();
    await captureScreen('news-articles');

    await firstArticle.click();
    await captureScreen('article');
    await app
      .getButton(/^\w{3}\/\w{3}$/)
      .last()
      .scrollIntoViewIfNeeded();
    await captureScreen('article-end');
    await app.getButton(t('common.back')).click();

    await page.getByRole('tab', { name: t('news.sections.calendar') }).click();
    await captureScreen('news-calendar');
    await page.getByRole('radio', { name: t('news.calendar.filters.2') }).click();
    await page.getByRole('checkbox').click();
    await captureScreen('news-calendar-filtered');
    await app.setOffline(true);
    await expect(app.getText(t('common.offlineNotice'))).toBeVisible();
    await captureScreen('news-offline');
    await app.setOffline(false);

    await app.openTab('Trade');
    await server.setPrices({});
    await app.openPair('USD/JPY');
    await app.chooseDirection('up');
    await app.getButton(t('trading.order.review')).click();
    await captureScreen('trade-confirm-event');
  });
});

test('News without the guides', async ({ app, page, server, t, captureScreen }) => {
  const newsUrl = new RegExp(`^${server.url}/(articles|economic-events)`);
  const calendarTab = page.getByRole('tab', { name: t('news.sections.calendar') });
  await page.route(newsUrl, () => {});
  await app.open({ user: await server.createUser(), path: `articles/${randomUUID()}` });
  await expect(app.getButton(t('common.back'))).toBeVisible();
  await captureScreen('article-loading', { isLoading: true });
  await app.getButton(t('common.back')).click();
  await app.openTab('News');
  await captureScreen('news-articles-loading', { isLoading: true });
  await calendarTab.click();
  await captureScreen('news-calendar-loading', { isLoading: true });

  await page.route(newsUrl, (route) => route.abort());
  await page.goto('/');
  await expect(app.getText('USD/JPY')).toBeVisible();
  await app.setOffline(true);
  await app.openTab('News');
  await expect(app.getText(t('common.offlineMessage'))).toBeVisible();
  await captureScreen('news-offline-empty');
  await app.setOffline(false);
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('news-error');

  await page.route(newsUrl, (route) => route.fulfill({ json: { items: [], next_cursor: null } }));
  await page.goto('/news');
  await expect(app.getText(t('news.articles.empty.title'))).toBeVisible();
  await captureScreen('news-articles-empty');
  await calendarTab.click();
  await captureScreen('news-calendar-empty');

  await page.unroute(newsUrl);
  await page.goto(`/articles/${randomUUID()}`);
  await expect(app.getText(t('news.article.notFound'))).toBeVisible();
  await captureScreen('article-not-found');

  const allPairCodes = ['USD/JPY', 'EUR/JPY', 'GBP/JPY', 'AUD/JPY', 'EUR/USD', 'GBP/USD'];
  const items = [[], allPairCodes, []].map((pairCodes) => ({
    id: randomUUID(),
    title: t('glossary.currencyPair.definition'),
    summary: null,
    body: t('glossary.currencyPair.example'),
    source: 'Pipkin',
    pair_codes: pairCodes,
    published_at: '2025-12-24T00:00:00Z',
  }));
  await page.route(`${server.url}/articles`, (route) =>
    route.fulfill({ json: { items, next_cursor: null } }),
  );
  await page.goto('/news');
  await expect(app.getButton(/Pipkin · /)).toHaveCount(3);
  await captureScreen('news-articles-long');
  await app
    .getButton(/Pipkin · /)
    .first()
    .click();
  await captureScreen('article-plain');
});
