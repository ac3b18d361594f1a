import type { AppPage } from '../support/AppPage';
import type { DevServer } from '../support/DevServer';
import { expect, test } from '../support/fixtures';
import { createPost, getPostCard } from '../support/posts';

const MAX_POSTS_PER_MINUTE = 5;
// FlashList records the first visible row once scrolling has ended.
const SCROLL_END_DELAY_MS = 500;

/** Creates the posts "<nickname> 1" to "<nickname> <postCount>" as a new user. */
async function createNumberedPosts(server: DevServer, nickname: string, postCount: number) {
  const user = await server.createUser(nickname);
  const posts = [];
  for (let number = 1; number <= postCount; number += 1) {
    posts.push(await createPost(user, `${nickname} ${number}`));
    if (number % MAX_POSTS_PER_MINUTE === 0) await server.advanceClock(1);
  }
  return { user, posts };
}

test('7. a post reaches another user within 3 seconds, and their reply is counted', async ({
  app,
  secondApp,
  server,
}) => {
  await app.open({ user: await server.createUser('kumo'), path: 'timeline' });
  await secondApp.open({ user: await server.createUser('haru'), path: 'timeline' });
  await expect(secondApp.getText('Start the conversation')).toBeVisible();

  await app.getButton('Write a post').click();
  await app.page.getByLabel('Your post').fill('Yen weakening?');
  await app.page.getByRole('checkbox', { name: 'USD/JPY' }).click();
  await app.getButton('Post').click();

  await expect(getPostCard(secondApp, 'Yen weakening?')).toContainText('USD/JPY', {
    timeout: 3000,
  });

  await secondApp.getText('Yen weakening?').click();
  await secondApp.page.getByLabel('Write a reply').fill('Looks that way to me');
  await secondApp.getButton('Send reply').click();

  await expect(getPostCard(secondApp, 'Looks that way to me')).toBeVisible();
  await expect(getPostCard(secondApp, 'Yen weakening?')).toContainText('1 reply');
  await expect(app.getButton('1 reply')).toBeVisible();
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
});

test('8. Following lists only the posts of a followed user', async ({ app, page, server }) => {
  const user = await server.createUser('kumo');
  await createPost(user, 'My own post');
  await createPost(await server.createUser('haru'), 'A post by haru');
  await createPost(await server.createUser('sora'), 'A post by sora');
  await app.open({ user, path: 'timeline' });

  await app.getText('A post by haru').click();
  await Promise.all([page.waitForResponse('**/follow'), app.getButton('Follow').click()]);
  await app.getButton('Back').click();
  await page.getByRole('tab', { name: 'Following' }).click();

  await expect(page.getByRole('article')).toHaveText([/A post by haru/]);
});

test.describe('12. offline, the timeline shows cached posts and disables compose', () => {
  test.beforeEach(async ({ app, server }) => {
    await createPost(await server.createUser('haru'), 'Yen weakening?');
    await app.open({ user: await server.createUser('kumo'), path: 'timeline' });
    await expect(app.getText('Yen weakening?')).toBeVisible();
  });

  async function expectOfflineTimeline(app: AppPage) {
    await expect(
      app.getText('You are offline. Posting, replies and likes are paused.'),
    ).toBeVisible();
    await expect(app.getText('Yen weakening?')).toBeVisible();
    await expect(app.getButton('Write a post')).toBeDisabled();
    await expect(app.getButton('Like, 0 likes')).toBeDisabled();
  }

  test('while the app is running', async ({ app }) => {
    await app.setOffline(true);

    await expectOfflineTimeline(app);
  });

  test('after a cold start', async ({ app }) => {
    await app.restartOffline('Yen weakening?');
    await app.openTab('Timeline');

    await expectOfflineTimeline(app);
  });
});

test.describe('a long timeline', () => {
  let existing: Awaited<ReturnType<typeof createNumberedPosts>>;

  test.beforeEach(async ({ app, server }) => {
    existing = await createNumberedPosts(server, 'haru', 20);
    await app.open({ user: await server.createUser('kumo'), path: 'timeline' });
    await expect(app.getText('haru 20')).toBeInViewport();
  });

  /** Returns the position of "haru 12". */
  async function scrollToMiddle(app: AppPage) {
    await app.getText('haru 20').hover();
    await app.page.mouse.wheel(0, 700);
    await expect(app.getText('haru 12')).toBeInViewport();
    await app.page.waitForTimeout(SCROLL_END_DELAY_MS);
    return app.getText('haru 12').boundingBox();
  }

  test('shows a new post at once at the top', async ({ app, server }) => {
    await createNumberedPosts(server, 'sora', 1);

    await expect(app.getText('sora 1')).toBeInViewport();
  });

  test('does not move for new posts until their button is pressed', async ({ app, server }) => {
    const position = await scrollToMiddle(app);

    await createNumberedPosts(server, 'sora', 15);
    await expect(app.getButton('15 new posts')).toBeVisible();
    expect(await app.getText('haru 12').boundingBox()).toEqual(position);

    await app.getButton('15 new posts').click();
    await expect(app.getText('sora 15')).toBeInViewport();
  });

  test('does not move for a refetch that adds and removes posts', async ({ app, server }) => {
    const position = await scrollToMiddle(app);

    await app.setOffline(true);
    await existing.user.sendRequest('DELETE', `/posts/${existing.posts[18]?.id}`);
    await existing.user.sendRequest('PUT', `/posts/${existing.posts[11]?.id}/like`);
    await createNumberedPosts(server, 'sora', 25);
    await app.setOffline(false);

    await expect(app.getButton('25 new posts')).toBeVisible();
    await expect(app.getButton('Like, 1 like')).toBeVisible();
    await expect.poll(() => app.getText('haru 12').boundingBox()).toEqual(position);
  });
});
