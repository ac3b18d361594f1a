import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createPost, getPostCard } from '../support/posts';

const LONG_NICKNAME = '為替の勉強をはじめたばかりのみなとですよ';
const LONG_BODY =
  '日銀の発表前なので、今日は1ロットで様子を見ます。Held the full hour for once instead of closing at the first dip. ';

/** Keeps requests to `url` pending. Returns a function that makes them, and later ones, fail. */
async function suspendRequests(page: Page, url: RegExp): Promise<() => void> {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, async (route) => {
    if (route.request().isNavigationRequest()) return route.fallback();
    await failure;
    await route.abort();
  });
  return failRequests;
}

test.describe('an active community', () => {
  test.use({ withDemoData: true });

  test('reading, replying and the inbox', async ({ app, page, server, t, captureScreen }) => {
    const user = await server.signIn('demo@example.com');
    await app.open({ user, path: 'timeline' });
    await expect(page.getByRole('article').first()).toBeVisible();
    await captureScreen('timeline');

    const otherUser = await server.createUser(LONG_NICKNAME);
    const prediction = await otherUser.openPrediction({ lots: 10, direction: 'down' });
    await server.setPrices({ 'USD/JPY': (Number(prediction.entry_price) + 1.215).toFixed(3) });
    await otherUser.closePrediction(prediction);
    await page.getByRole('article').first().hover();
    await page.mouse.wheel(0, 600);
    await captureScreen('timeline-scrolled');
    const post = await createPost(otherUser, LONG_BODY, {
      pair_code: 'USD/JPY',
      prediction_id: prediction.id,
    });
    const newPostsButton = app.getButton(t('community.timeline.newPosts', { count: 1 }));
    await expect(newPostsButton).toBeVisible();
    await captureScreen('timeline-new-posts');

    await newPostsButton.click();
    const card = getPostCard(app, LONG_NICKNAME);
    await card.getByLabel(t('community.post.like', { count: 0 })).click();
    await captureScreen('timeline-long-post');

    await card.getByLabel(t('community.menu.open')).click();
    await captureScreen('post-menu');
    await app.getButton(t('community.menu.report')).click();
    await page.getByRole('radio', { name: t('community.report.reasons.scam') }).click();
    await captureScreen('post-report');
    await app.getButton(t('common.cancel')).click();

    await card.getByLabel(t('trading.pairPosts', { pair: 'USD/JPY' })).click();
    await captureScreen('pair-posts');
    await app.getButton(t('common.back')).click();

    const reply = await createPost(user, 'How far did it go against you first?', {
      parent_id: post.id,
    });
    await createPost(otherUser, 'About 9 pips. Smaller lots make that easier to sit through.', {
      parent_id: reply.id,
    });
    await card.getByLabel(t('community.post.replyCount', { count: 1 })).click();
    await captureScreen('thread');
    await page.getByLabel(t('community.thread.placeholder')).fill(LONG_BODY.repeat(4));
    await captureScreen('thread-reply-too-long');
    await page.getByLabel(t('community.thread.placeholder')).clear();
    await app.getText('How far did it go against you first?').click({ delay: 900 });
    await captureScreen('post-delete');
    await app.getButton(t('common.cancel')).click();

    await app.setOffline(true);
    await captureScreen('thread-offline');
    await app.getButton(t('common.back')).click();
    await expect(app.getText(t('community.offline'))).toBeVisible();
    await captureScreen('timeline-offline');
    await app.setOffline(false);

    await otherUser.sendRequest('PUT', `/posts/${reply.id}/like`);
    await otherUser.sendRequest('PUT', `/profiles/${user.id}/follow`);
    await app.getButton(new RegExp(`^${t('inbox.title')}`)).click();
    await captureScreen('inbox');

    await user.sendRequest('DELETE', `/posts/${reply.id}`);
    await app.getButton(/About 9 pips/).click();
    await expect(app.getText(t('community.post.deleted'))).toBeVisible();
    await captureScreen('thread-of-reply');
    await app.getText(t('community.post.deleted')).click();
    await captureScreen('thread-deleted');
  });
});

test('empty states and writing', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser();
  const prediction = await user.openPrediction({ lots: 5 });
  const otherUser = await server.createUser(LONG_NICKNAME);
  const otherPrediction = await otherUser.openPrediction();
  await server.setPrices({ 'USD/JPY': (Number(prediction.entry_price) + 0.243).toFixed(3) });
  await user.closePrediction(prediction);
  await otherUser.closePrediction(otherPrediction);
  await server.setPrices({});
  await app.open({ user, path: 'timeline' });
  await expect(app.getText(t('community.empty.all.title'))).toBeVisible();
  await captureScreen('timeline-empty');
  await page.getByRole('tab', { name: t('community.timeline.following') }).click();
  await expect(app.getText(LONG_NICKNAME)).toBeVisible();
  await captureScreen('timeline-following-empty');
  await app.getButton(new RegExp(`^${t('inbox.title')}`)).click();
  await captureScreen('inbox-empty');
  await app.getButton(t('common.back')).click();

  const input = page.getByLabel(t('community.compose.label'));
  await app.getButton(t('community.compose.open')).click();
  await captureScreen('compose-empty');
  await input.fill(LONG_BODY);
  await page.getByRole('checkbox', { name: 'USD/JPY' }).click();
  await captureScreen('compose');
  for (let index = 0; index < 5; index += 1) await createPost(user, `Post ${index}`);
  await app.getButton(t('community.compose.submit')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('compose-rate-limited');
  await app.getButton(t('common.close')).click();
  await captureScreen('compose-discard');

  await app.open({ path: `predictions/${prediction.id}` });
  await app.getButton(t('result.share')).click();
  await captureScreen('compose-result');

  await app.open({ path: 'pairs/EUR%2FJPY' });
  await app.getButton(t('trading.pairPosts', { pair: 'EUR/JPY' })).click();
  await captureScreen('pair-posts-empty');
});

test('loading and error states', async ({ app, page, server, t, captureScreen }) => {
  const user = await server.createUser();
  const post = await createPost(user, 'Yen weakening?');

  for (const [name, path] of Object.entries({
    timeline: 'timeline',
    thread: `posts/${post.id}`,
    inbox: 'inbox',
  })) {
    const failRequests = await suspendRequests(page, /\/(posts|notifications)/);
    await app.open({ user, path });
    await expect(page.locator('[aria-busy="true"]:visible').first()).toBeVisible();
    await captureScreen(`${name}-loading`, { isLoading: true });
    failRequests();
    await expect(app.getText(t('common.loadFailedTitle'))).toBeVisible();
    await captureScreen(`${name}-error`);
  }
});
