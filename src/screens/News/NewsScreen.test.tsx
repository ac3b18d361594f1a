import { screen } from '@testing-library/react-native';

import type { EconomicEvent } from '@/api/news';
import { buildArticle, buildEconomicEvent } from '@/testing/builders/news';
import { buildPage, mockApi } from '@/testing/mockApi';
import { advanceTime, flushUpdates, pressControl, renderApp } from '@/testing/renderApp';

function mockEvents(...overrides: Partial<EconomicEvent>[]) {
  const events = overrides.map((event, index) =>
    buildEconomicEvent({ id: `event-${index}`, ...event }),
  );
  mockApi.onGet('/economic-events').reply(200, buildPage(events));
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

describe('the articles', () => {
  test('show their source, age and pairs', async () => {
    mockApi.onGet('/articles').reply(200, buildPage([buildArticle({ pair_codes: ['AUD/JPY'] })]));

    await renderApp({ path: 'news' });

    expect(screen.getByText('Pipkin Guides · 20 min ago')).toBeOnTheScreen();
    expect(screen.getByText('AUD/JPY')).toBeOnTheScreen();
  });

  test('open in the reader without pairs or a summary', async () => {
    mockApi
      .onGet('/articles')
      .reply(200, buildPage([buildArticle({ pair_codes: [], summary: null })]));
    await renderApp({ path: 'news' });

    await pressControl(/Why the yen moves/);

    expect(screen.getByText('The first paragraph.')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  const PATH = 'news?section=calendar';

  test('groups events by day in the time zone of the phone', async () => {
    mockEvents(
      { name: 'Event A', at: '2027-01-06T14:59:00Z' },
      { name: 'Event B', at: '2027-01-06T15:00:00Z' },
    );

    await renderApp({ path: PATH });

    expect(listTexts(/^(Today|Tomorrow|Event)/)).toEqual([
      'Today · Wed',
      'Event A',
      'Tomorrow · Thu',
      'Event B',
    ]);
  });

  test('marks the current time between past and upcoming events', async () => {
    mockEvents(
      { name: 'Event A', at: '2027-01-06T09:41:00+09:00' },
      { name: 'Event B', at: '2027-01-06T09:42:00+09:00' },
    );

    await renderApp({ path: PATH });

    expect(listTexts(/^(Now|Event)/)).toEqual(['Event A', 'Now 9:41', 'Event B']);
  });

  test('filters by minimum importance', async () => {
    mockEvents(
      { name: 'Event A', importance: 1 },
      { name: 'Event B', importance: 2 },
      { name: 'Event C', importance: 3 },
    );
    await renderApp({ path: PATH });

    await pressControl('Medium+', 'radio');

    expect(listTexts(/^Event/)).toEqual(['Event B', 'Event C']);
  });

  test('shows past days on request', async () => {
    mockEvents({ at: '2027-01-05T22:30:00+09:00' });
    await renderApp({ path: PATH });
    expect(screen.queryByText('Yesterday · Tue')).toBeNull();

    await pressControl('Show past days', 'checkbox');

    expect(screen.getByText('Yesterday · Tue')).toBeOnTheScreen();
  });

  test('shows an actual value that is published while it is open', async () => {
    mockEvents({ actual: null });
    await renderApp({ path: PATH });
    mockEvents({ actual: '1.00%' });

    await advanceTime(61_000);

    expect(screen.getByText('1.00%')).toBeOnTheScreen();
  });
});

describe('an event reminder', () => {
  test('is scheduled 15 minutes before each upcoming event of importance 3', async () => {
    mockEvents({ at: '2027-01-06T09:50:00+09:00' }, { importance: 3 }, { importance: 2 });

    const { pushGateway } = await renderApp();

    expect([...pushGateway.scheduledNotifications.values()]).toEqual([
      {
        id: 'important_event:event-1',
        title: 'In 15 minutes: Policy rate',
        body: 'Japan, 10:00. Prices may move more than usual.',
        deliverAt: Date.parse('2027-01-06T09:45:00+09:00'),
        path: 'news?section=calendar',
      },
    ]);
  });

  test('is not scheduled when its setting is off', async () => {
    mockEvents({ importance: 3 });
    mockApi.onGet('/notification-settings').reply(200, { important_event: false });

    const { pushGateway } = await renderApp();

    expect(pushGateway.scheduledNotifications.size).toBe(0);
  });

  test('switches News to the calendar on a tap', async () => {
    const { pushGateway } = await renderApp({ path: 'news?section=calendar' });
    await pressControl('Articles', 'tab');

    await flushUpdates(() => pushGateway.simulateTap('news?section=calendar'));

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });
});
