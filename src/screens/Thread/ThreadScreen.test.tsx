import { screen } from '@testing-library/react-native';

import { buildDeletedPost, buildOwnPost, buildPost } from '@/testing/builders/community';
import { getPostBodies, mockThread, renderTimeline } from '@/testing/community';
import { getRequestBodies, mockApi } from '@/testing/mockApi';
import { emitServerEvent, pressControl, renderApp, setOnline, typeText } from '@/testing/renderApp';

const PATH = 'posts/post-1';
const REPLY = buildPost({ sequence_number: 2, parent_id: 'post-1' });

beforeEach(() => {
  mockThread(buildPost());
});

describe('a sent reply', () => {
  beforeEach(async () => {
    mockApi.onPost('/posts').reply(({ data }) => [200, buildOwnPost(JSON.parse(data))]);
    await renderApp({ path: PATH });
    await typeText('Write a reply', 'I agree');
    await pressControl('Send reply');
  });

  test('moves from the input to the list', () => {
    expect(screen.getByText('I agree')).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('');
  });

  test('does not share its id with a later reply of the same text', async () => {
    await typeText('Write a reply', 'I agree');
    await pressControl('Send reply');

    expect(new Set(getRequestBodies('post', '/posts').map(({ id }) => id)).size).toBe(2);
  });
});

test('a reply event is listed and counted', async () => {
  await renderApp({ path: PATH });

  await emitServerEvent({ type: 'post.reply', post: REPLY, parent_reply_count: 1 });

  expect(getPostBodies()).toEqual(['Post 1', 'Post 2']);
  expect(screen.getByText('Today 9:32 · 1 reply')).toBeOnTheScreen();
});

test('an unsent reply is restored when the thread is opened again', async () => {
  await renderTimeline([buildPost()]);
  await pressControl('0 replies');
  await typeText('Write a reply', 'I agree');

  await pressControl('Back');
  await pressControl('0 replies');

  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('I agree');
});

describe('a deleted post', () => {
  beforeEach(() => mockThread(buildDeletedPost({ reply_count: 1 }), [REPLY]));

  test('keeps its replies under a placeholder', async () => {
    await renderApp({ path: PATH });

    expect(screen.getByText('This post was deleted')).toBeOnTheScreen();
    expect(getPostBodies()).toEqual(['Post 2']);
  });

  test('has no reply box', async () => {
    await renderApp({ path: PATH });

    expect(screen.queryByLabelText('Write a reply')).toBeNull();
  });

  test('is a placeholder in the thread of its reply', async () => {
    mockThread(REPLY);

    await renderApp({ path: 'posts/post-2' });

    expect(screen.getByText('This post was deleted')).toBeOnTheScreen();
  });

  test('is removed from the timeline once its thread has loaded', async () => {
    await renderTimeline([buildPost()]);

    await pressControl('0 replies');
    await pressControl('Back');

    expect(getPostBodies()).toEqual([]);
  });
});

describe('offline', () => {
  test('the post is read from the cached timeline', async () => {
    await renderTimeline([buildPost()]);
    await setOnline(false);

    await pressControl('0 replies');

    expect(screen.getByText('Today 9:32 · 0 replies')).toBeOnTheScreen();
  });

  test('a reply cannot be sent', async () => {
    await renderApp({ path: PATH });
    await typeText('Write a reply', 'I agree');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  });
});
