import { screen } from '@testing-library/react-native';

import type { InboxEntry } from '@/api/inbox';
import { AUTHOR } from '@/testing/builders/community';
import { buildPage, getRequestBodies, mockApi } from '@/testing/mockApi';
import { emitServerEvent, pressControl, renderApp } from '@/testing/renderApp';

const BASE_FIELDS = { id: 7, is_read: false, created_at: '2027-01-06T00:39:00Z' };
const SETTLEMENT = {
  ...BASE_FIELDS,
  kind: 'trade_settled',
  subject_id: 'prediction-1',
  pair_code: 'USD/JPY',
  direction: 'up',
  pnl_jpy: 3720,
} as const;
const REPLY = {
  ...BASE_FIELDS,
  kind: 'reply',
  subject_id: 'post-2',
  parent_id: 'post-1',
  actor: AUTHOR,
  body: 'I agree',
} as const;
const LIKE = {
  ...BASE_FIELDS,
  kind: 'like',
  subject_id: 'post-1',
  actor: AUTHOR,
  body: 'Post 1',
} as const;
const FOLLOW = { ...BASE_FIELDS, kind: 'follow', subject_id: AUTHOR.id, actor: AUTHOR } as const;
const EVENT = {
  ...BASE_FIELDS,
  kind: 'important_event',
  subject_id: 'event-1',
  event_name: 'Rate decision',
  event_at: '2027-01-06T00:55:00Z',
} as const;

function mockInbox(entries: InboxEntry[]) {
  const unreadCount = entries.filter((entry) => !entry.is_read).length;
  mockApi.onGet('/notifications').reply(200, buildPage(entries));
  mockApi.onGet('/notifications/unread-count').reply(200, { unread_count: unreadCount });
  mockApi.onPut('/notifications/read').reply(() => {
    mockInbox(entries.map((entry) => ({ ...entry, is_read: true })));
    return [200, { unread_count: 0 }];
  });
}

async function renderInbox(entries: InboxEntry[]) {
  mockInbox(entries);
  await renderApp({ path: 'inbox' });
}

function deliverEntry(entry: InboxEntry) {
  mockInbox([entry]);
  const { id, kind, subject_id } = entry;
  return emitServerEvent({ type: 'notify', id, kind, subject_id });
}

test.each([
  ['USD/JPY Up settled at +¥3,720', '/predictions/prediction-1', SETTLEMENT],
  [
    'USD/JPY Up was voided. Your margin is back.',
    '/predictions/prediction-1',
    { ...SETTLEMENT, pnl_jpy: null },
  ],
  ['haru replied to you', '/posts/post-2', REPLY],
  ['haru liked your post', '/posts/post-1', LIKE],
  ['haru followed you', `/profiles/${AUTHOR.id}`, FOLLOW],
])('"%s" opens the screen that loads %s', async (headline, expectedUrl, entry) => {
  await renderInbox([entry]);

  await pressControl(headline);

  expect(mockApi.history.get.map((request) => request.url)).toContain(expectedUrl);
});

test('an important event opens the calendar', async () => {
  await renderInbox([EVENT]);

  await pressControl('Rate decision at 9:55');

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('entries before local midnight are listed under Earlier', async () => {
  await renderInbox([LIKE, { ...FOLLOW, id: 6, created_at: '2027-01-05T14:59:59Z' }]);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Earlier' })).toBeOnTheScreen();
});

describe('opening the inbox', () => {
  beforeEach(() => renderInbox([LIKE, { ...FOLLOW, id: 6, is_read: true }]));

  test('marks the entries up to the newest one as read', () => {
    expect(getRequestBodies('put', '/notifications/read')).toEqual([{ up_to_id: 7 }]);
  });

  test('keeps the unread indicators until it is closed', async () => {
    expect(screen.getAllByLabelText('Unread')).toHaveLength(1);

    await pressControl('Back');
    await pressControl('Notifications');

    expect(screen.queryByLabelText('Unread')).toBeNull();
  });

  test('clears the badge', async () => {
    await pressControl('Back');

    expect(screen.getByLabelText('Notifications')).toBeOnTheScreen();
  });
});

describe('a notify event', () => {
  test('updates the badge', async () => {
    mockInbox([]);
    await renderApp();

    await deliverEntry(LIKE);

    expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('updates the open inbox', async () => {
    await renderInbox([]);

    await deliverEntry(REPLY);

    expect(screen.getByText('I agree')).toBeOnTheScreen();
  });

  test('shows a toast for an important event', async () => {
    await renderApp();

    await deliverEntry(EVENT);

    expect(screen.getByText('Coming up at 9:55: Rate decision')).toBeOnTheScreen();
  });
});
