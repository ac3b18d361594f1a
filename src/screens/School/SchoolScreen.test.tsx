import { screen } from '@testing-library/react-native';

import { buildLesson } from '@/testing/builders/school';
import { buildPage, mockApi } from '@/testing/mockApi';
import { pressControl, renderApp, restartApp } from '@/testing/renderApp';

test('offers the first unread lesson with the count of read ones', async () => {
  mockApi
    .onGet('/lessons')
    .reply(200, buildPage([buildLesson({ is_read: true }), buildLesson({ order: 2 })]));

  await renderApp({ path: 'school' });

  expect(screen.getByText('Up next · Lesson 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 2 lessons read')).toBeOnTheScreen();
});

test('says that the course is complete when every lesson is read', async () => {
  mockApi.onGet('/lessons').reply(200, buildPage([buildLesson({ is_read: true })]));

  await renderApp({ path: 'school' });

  expect(screen.getByText('You’ve read every lesson')).toBeOnTheScreen();
});

test('offers the glossary when there are no lessons', async () => {
  mockApi.onGet('/lessons').reply(200, buildPage([]));
  await renderApp({ path: 'school' });

  await pressControl('Open the glossary');

  expect(screen.getByLabelText('Search terms')).toBeOnTheScreen();
});

test('opens a lesson after an offline restart', async () => {
  mockApi.onGet('/lessons').reply(200, buildPage([buildLesson()]));
  await renderApp({ path: 'school' });
  await restartApp({ path: 'school', isOnline: false });

  await pressControl('Lesson 1, Pips, unread');

  expect(screen.getByText('First line')).toBeOnTheScreen();
});
