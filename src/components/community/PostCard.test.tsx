import { fireEvent, screen } from '@testing-library/react-native';

import { AUTHOR, buildOwnPost, buildPost, buildPostRange } from '@/testing/builders/community';
import {
  createDelayedReply,
  emitNewPost,
  getPostBodies,
  mockThread,
  renderTimeline,
} from '@/testing/community';
import { buildPage, getRequestBodies, mockApi } from '@/testing/mockApi';
import { advanceTime, flushUpdates, pressControl } from '@/testing/renderApp';

import { LikeButton } from './PostActions';

// `LikeButton` renders with its card and on its own, so its calls count both.
jest.mock('./PostActions', () => {
  const actualModule = jest.requireActual('./PostActions');
  return { ...actualModule, LikeButton: jest.fn(actualModule.LikeButton) };
});

const LIKE_URL = '/posts/post-1/like';
const POST = buildPost({ like_count: 4 });
const LIKED_POST = buildPost({ like_count: 5, is_liked: true });

test('shows the figures of a verified result', async () => {
  await renderTimeline([
    buildPost({
      verified_result: {
        pair_code: 'GBP/JPY',
        direction: 'up',
        lots: 5,
        pips: '24.3',
        pnl_jpy: 12150,
      },
    }),
  ]);

  expect(screen.getByText('GBP/JPY Up')).toBeOnTheScreen();
  expect(screen.getByText('5 lots')).toBeOnTheScreen();
  expect(screen.getByText('+¥12,150')).toBeOnTheScreen();
  expect(screen.getByText('+24.3 pips')).toBeOnTheScreen();
});

test('shows a placeholder author on an anonymized post', async () => {
  await renderTimeline([buildPost({ user_id: null, author: null })]);

  expect(screen.getByText('Former player')).toBeOnTheScreen();
});

describe('a like', () => {
  beforeEach(() => {
    mockApi.onPut(LIKE_URL).reply(createDelayedReply(200, LIKED_POST));
    mockApi.onDelete(LIKE_URL).reply(200, POST);
  });

  test('is shown before the response', async () => {
    await renderTimeline([POST]);

    await pressControl('Like, 4 likes');

    expect(screen.getByLabelText('Unlike, 5 likes')).toBeOnTheScreen();
  });

  test('is rolled back with a message on failure', async () => {
    mockApi.onPut(LIKE_URL).networkError();
    await renderTimeline([POST]);

    await pressControl('Like, 4 likes');

    expect(screen.getByLabelText('Like, 4 likes')).toBeOnTheScreen();
    expect(screen.getByText(/^Can’t connect/)).toBeOnTheScreen();
  });

  test('is undone by a second tap, whose DELETE waits for the PUT', async () => {
    await renderTimeline([POST]);

    await pressControl('Like, 4 likes');
    await pressControl('Unlike, 5 likes');
    expect(mockApi.history.delete).toHaveLength(0);
    await advanceTime(1000);

    expect(mockApi.history.delete).toHaveLength(1);
    expect(screen.getByLabelText('Like, 4 likes')).toBeOnTheScreen();
  });

  test('in a thread is also shown on the timeline', async () => {
    mockThread(POST);
    await renderTimeline([POST]);
    await pressControl('0 replies');

    await pressControl('Like, 4 likes');
    await advanceTime(1000);
    await pressControl('Back');

    expect(screen.getByLabelText('Unlike, 5 likes')).toBeOnTheScreen();
  });

  test('renders only its own post', async () => {
    await renderTimeline([...buildPostRange(5, 2), POST]);
    expect(getPostBodies()).toHaveLength(5);
    jest.mocked(LikeButton).mockClear();

    await pressControl('Like, 4 likes');
    await advanceTime(1000);

    const renderedPostIds = jest.mocked(LikeButton).mock.calls.map(([{ post }]) => post.id);
    expect(new Set(renderedPostIds)).toEqual(new Set(['post-1']));
  });

  test('of a post that was deleted removes the post', async () => {
    mockApi.onPut(LIKE_URL).reply(404, { code: 'post_not_found', message: '' });
    await renderTimeline([POST]);
    mockApi.onGet('/posts').reply(200, buildPage([]));

    await pressControl('Like, 4 likes');

    expect(getPostBodies()).toEqual([]);
  });
});

describe('the user’s own post', () => {
  test('asks for deletion on a long press', async () => {
    await renderTimeline([buildOwnPost()]);

    await flushUpdates(() => fireEvent(screen.getByText('Post 1'), 'longPress'));

    expect(screen.getByText('Delete this post?')).toBeOnTheScreen();
  });

  test('is deleted from its menu, even if another post arrives meanwhile', async () => {
    mockApi.onDelete('/posts/post-1').reply(204);
    await renderTimeline([buildOwnPost()]);

    await pressControl('More actions');
    await emitNewPost(buildOwnPost({ sequence_number: 2 }));
    await pressControl('Delete post');
    await pressControl('Delete');

    expect(getPostBodies()).toEqual(['Post 2']);
  });

  test('shows why its deletion failed', async () => {
    mockApi.onDelete('/posts/post-1').networkError();
    await renderTimeline([buildOwnPost()]);

    await pressControl('More actions');
    await pressControl('Delete post');
    await pressControl('Delete');

    expect(screen.getByText(/^Can’t connect/)).toBeOnTheScreen();
  });
});

describe('the menu of another user’s post', () => {
  beforeEach(async () => {
    await renderTimeline([POST]);
    await pressControl('More actions');
  });

  test('has no delete action', () => {
    expect(screen.queryByText('Delete post')).toBeNull();
  });

  test('reports the post with the selected reason', async () => {
    mockApi.onPost('/posts/post-1/report').reply(204);

    await pressControl('Report post');
    await pressControl('Scam or investment offer', 'radio');
    await pressControl('Send report');

    expect(getRequestBodies('post', '/posts/post-1/report')).toEqual([{ reason: 'scam' }]);
  });

  test('blocks the author', async () => {
    mockApi.onPut(`/profiles/${AUTHOR.id}/block`).reply(204);
    mockApi.onGet('/posts').reply(200, buildPage([]));

    await pressControl('Block haru');
    await pressControl('Block');

    expect(screen.getByText('Start the conversation')).toBeOnTheScreen();
  });
});
