import { screen } from '@testing-library/react-native';

import type { EconomicEvent } from '@/api/news';
import { buildEconomicEvent } from '@/testing/builders/news';
import { buildLesson } from '@/testing/builders/school';
import { buildAccount } from '@/testing/builders/trading';
import { buildPage, mockApi } from '@/testing/mockApi';
import { pressControl, renderApp } from '@/testing/renderApp';

async function openConfirmSheet(events: EconomicEvent[] = []) {
  mockApi.onGet('/economic-events').reply(200, buildPage(events));
  await renderApp({ path: 'pairs/USD%2FJPY' });
  await pressControl(/^Up/, 'radio');
  await pressControl('Review prediction');
}

describe('the event warning of an order at 9:41', () => {
  test.each([
    ['09:27', '“Policy rate” at 9:27 may move this pair'],
    ['10:41', '“Policy rate” at 10:41 may move this pair'],
  ])('names an event at %s', async (time, expectedMessage) => {
    await openConfirmSheet([buildEconomicEvent({ at: `2027-01-06T${time}:00+09:00` })]);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['whose effect has ended', { at: '2027-01-06T09:26:00+09:00' }],
    ['at the settlement time', { at: '2027-01-06T10:42:00+09:00' }],
    ['of another currency', { currency: 'EUR' }],
  ])('ignores an event %s', async (_description, overrides) => {
    await openConfirmSheet([buildEconomicEvent(overrides)]);

    expect(screen.queryByText(/may move this pair/)).toBeNull();
  });

  test('names the most important of several events', async () => {
    await openConfirmSheet([
      buildEconomicEvent({ importance: 2 }),
      buildEconomicEvent({ id: 'event-2', name: 'Payrolls', currency: 'USD' }),
    ]);

    expect(screen.getByText('“Payrolls” at 10:00 may move this pair')).toBeOnTheScreen();
  });
});

test('opens the next unread lesson when stamina is empty', async () => {
  mockApi
    .onGet('/account')
    .reply(200, buildAccount({ stamina: 0, next_stamina_at: '2027-01-06T00:49:30Z' }));
  mockApi
    .onGet('/lessons')
    .reply(
      200,
      buildPage([buildLesson({ is_read: true }), buildLesson({ order: 2, title: 'Lots' })]),
    );
  await openConfirmSheet();

  await pressControl('Read a lesson');

  expect(screen.getByRole('heading', { name: 'Lots' })).toBeOnTheScreen();
});
