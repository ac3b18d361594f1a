import { screen } from '@testing-library/react-native';

import type { Post } from '@/api/posts';
import { endSession, startSession } from '@/stores/session';

import { buildPage, mockApi } from '../mockApi';
import { emitServerEvent, flushUpdates, renderApp } from '../renderApp';

export async function renderTimeline(posts: Post[]): Promise<void> {
  mockApi.onGet('/posts').reply(200, buildPage(posts));
  await renderApp({ path: 'timeline' });
}

export function mockThread(post: Post, replies: Post[] = []): void {
  mockApi.onGet(`/posts/${post.id}`).reply(200, post);
  mockApi.onGet(`/posts/${post.id}/replies`).reply(200, buildPage(replies));
}

export function emitNewPost(post: Post, isFollowingAuthor = false): Promise<void> {
  return emitServerEvent({ type: 'post.new', post, is_following_author: isFollowingAuthor });
}

/** Returns a `mockApi` handler that responds after one second. */
export function createDelayedReply(
  status: number,
  body?: unknown,
): () => Promise<[number, unknown]> {
  return () => new Promise((resolve) => setTimeout(() => resolve([status, body]), 1000));
}

/** Returns the rendered "Post <number>" bodies, sorted: FlashList's render order is arbitrary. */
export function getPostBodies(): string[] {
  return screen
    .queryAllByText(/^Post \d+$/)
    .map((element) => String(element.props.children))
    .sort();
}

export async function switchAccount(): Promise<void> {
  await flushUpdates(() => endSession('signedOut'));
  await flushUpdates(() =>
    startSession({
      token: 'token-2',
      userId: '00000000-0000-4000-8000-000000000003',
      hasProfile: true,
    }),
  );
}
