import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { buildArticle } from '@/testing/builders/news';
import { buildPage, mockApi } from '@/testing/mockApi';
import { pressControl, renderApp, restartApp } from '@/testing/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const PATH = 'articles/article-1';

test('opens a link in the in-app browser', async () => {
  mockApi
    .onGet(`/${PATH}`)
    .reply(200, buildArticle({ body: 'See [the Bank](https://example.com/bank).' }));
  await renderApp({ path: PATH });

  await pressControl('the Bank', 'link');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/bank', expect.anything());
});

test('leads to a related pair', async () => {
  mockApi.onGet(`/${PATH}`).reply(200, buildArticle());
  await renderApp({ path: PATH });

  await pressControl('USD/JPY');

  expect(screen.getByRole('button', { name: 'Choose Up or Down' })).toBeOnTheScreen();
});

test('shows an article of the cached list after an offline restart', async () => {
  mockApi.onGet('/articles').reply(200, buildPage([buildArticle()]));
  await renderApp({ path: 'news' });

  await restartApp({ path: PATH, isOnline: false });

  expect(screen.getByText('The first paragraph.')).toBeOnTheScreen();
});

test('says that a removed article is unavailable', async () => {
  mockApi.onGet(`/${PATH}`).reply(404, { code: 'article_not_found', message: '' });

  await renderApp({ path: PATH });

  expect(screen.getByText('This article is no longer available.')).toBeOnTheScreen();
});
