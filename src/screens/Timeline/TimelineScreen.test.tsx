import { fireEvent, screen } from '@testing-library/react-native';

import { buildPost, buildPostRange } from '@/testing/builders/community';
import {
  createDelayedReply,
  emitNewPost,
  getPostBodies,
  renderTimeline,
  switchAccount,
} from '@/testing/community';
import { buildPage, mockApi } from '@/testing/mockApi';
import {
  acceptSocket,
  advanceTime,
  flushUpdates,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '@/testing/renderApp';

function scrollFeed(offset: number) {
  return flushUpdates(() =>
    fireEvent.scroll(screen.getByTestId('post-feed'), {
      nativeEvent: { contentOffset: { y: offset } },
    }),
  );
}

describe('a new post', () => {
  test('appears at once at the top of the list', async () => {
    await renderTimeline([buildPost()]);

    await emitNewPost(buildPost({ sequence_number: 2 }));

    expect(getPostBodies()).toEqual(['Post 1', 'Post 2']);
  });

  test('is only counted on a button while the list is scrolled', async () => {
    await renderTimeline([buildPost()]);
    await scrollFeed(50);

    await emitNewPost(buildPost({ sequence_number: 2 }));

    expect(screen.getByRole('button', { name: '1 new post' })).toBeOnTheScreen();
    expect(getPostBodies()).toEqual(['Post 1']);
  });

  test('from a refetch is also only counted while the list is scrolled', async () => {
    await renderTimeline([buildPost()]);
    await scrollFeed(50);
    await setOnline(false);

    mockApi.onGet('/posts').reply(200, buildPage(buildPostRange(3, 1)));
    await setOnline(true);
    await acceptSocket();

    expect(screen.getByRole('button', { name: '2 new posts' })).toBeOnTheScreen();
    expect(getPostBodies()).toEqual(['Post 1']);
  });

  test('appears when the list returns to the top', async () => {
    await renderTimeline([buildPost()]);
    await scrollFeed(50);
    await emitNewPost(buildPost({ sequence_number: 2 }));

    await scrollFeed(0);

    expect(getPostBodies()).toEqual(['Post 1', 'Post 2']);
  });

  test('appears in Following only if its author is followed', async () => {
    await renderTimeline([]);
    await pressControl('Following', 'tab');

    await emitNewPost(buildPost({ sequence_number: 1 }), false);
    await emitNewPost(buildPost({ sequence_number: 2 }), true);

    expect(getPostBodies()).toEqual(['Post 2']);
  });

  test('appears in the posts of a pair only if it has that tag', async () => {
    await renderTimeline([buildPost({ pair_code: 'USD/JPY' })]);
    await pressControl('Posts about USD/JPY');

    await emitNewPost(buildPost({ sequence_number: 2, pair_code: 'EUR/JPY' }));
    await emitNewPost(buildPost({ sequence_number: 3, pair_code: 'USD/JPY' }));

    expect(getPostBodies()).toEqual(['Post 1', 'Post 3']);
  });
});

test('an empty Following feed links to the rankings', async () => {
  await renderTimeline([]);

  await pressControl('Following', 'tab');

  expect(screen.getByRole('button', { name: 'See the rankings' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  mockApi.onGet('/posts').networkError();
  await renderApp({ path: 'timeline' });
  await advanceTime(1000);
  mockApi.onGet('/posts').reply(200, buildPage([buildPost()]));

  await pressControl('Try again');

  expect(getPostBodies()).toEqual(['Post 1']);
});

test('a stale feed is refetched when its tab is focused again', async () => {
  await renderTimeline(buildPostRange(2, 1));
  await openTab('Trade');
  mockApi.onGet('/posts').reply(200, buildPage([buildPost()]));
  await advanceTime(31_000);

  await openTab('Timeline');

  expect(getPostBodies()).toEqual(['Post 1']);
});

describe('offline', () => {
  test('cached posts are shown after a restart', async () => {
    await renderTimeline([buildPost()]);

    await restartApp({ path: 'timeline', isOnline: false });

    expect(getPostBodies()).toEqual(['Post 1']);
  });

  test('compose and like are disabled with a notice', async () => {
    await renderTimeline([buildPost()]);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Write a post' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeDisabled();
    expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  });
});

describe('after a change of account', () => {
  test('the cached posts of the previous account are not shown', async () => {
    await renderTimeline([buildPost()]);
    mockApi.onGet('/posts').reply(createDelayedReply(200, buildPage([])));

    await switchAccount();
    await openTab('Timeline');

    expect(getPostBodies()).toEqual([]);
  });

  test('a response to the previous account is not shown', async () => {
    mockApi.onGet('/posts').reply(createDelayedReply(200, buildPage([buildPost()])));
    await renderApp({ path: 'timeline' });
    mockApi.onGet('/posts').reply(200, buildPage([]));

    await switchAccount();
    await openTab('Timeline');
    await advanceTime(1000);

    expect(screen.getByText('Start the conversation')).toBeOnTheScreen();
  });

  test('a failed like of the previous account shows no error', async () => {
    mockApi.onPut('/posts/post-1/like').reply(createDelayedReply(502));
    await renderTimeline([buildPost()]);
    await pressControl('Like, 0 likes');

    await switchAccount();
    await advanceTime(1000);

    expect(screen.queryByText(/^Can’t connect/)).toBeNull();
  });
});
