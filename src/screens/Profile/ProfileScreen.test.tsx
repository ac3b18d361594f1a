import { screen } from '@testing-library/react-native';

import { buildGoal, mockProfile } from '@/testing/builders/profile';
import { buildSettledPrediction, USER_ID } from '@/testing/builders/trading';
import { buildPage, mockApi } from '@/testing/mockApi';
import { advanceTime, pressControl, renderApp, restartApp } from '@/testing/renderApp';

const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';
const PATH = `profiles/${OTHER_USER_ID}`;

beforeEach(() => mockProfile({ id: OTHER_USER_ID }));

test("the goal's progress uses the other user's assets", async () => {
  mockProfile({ id: OTHER_USER_ID, total_assets_jpy: 1_150_000, goal: buildGoal() });

  await renderApp({ path: PATH });

  expect(screen.getByText('75%')).toBeOnTheScreen();
});

test.each([/Stamina/, /Go Real/, /profit goal/])('there is no %s button', async (name) => {
  await renderApp({ path: PATH });

  expect(screen.getByText('Total assets')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name })).toBeNull();
});

test("another user's trade cannot be opened", async () => {
  mockApi.onGet(`/${PATH}/trades`).reply(200, buildPage([buildSettledPrediction()]));

  await renderApp({ path: PATH });

  expect(screen.getByText('+¥3,720')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /USD\/JPY/ })).toBeNull();
});

test('following raises the follower count', async () => {
  mockApi.onPut(`/${PATH}/follow`).reply(200, { is_following: true, follower_count: 1 });
  await renderApp({ path: PATH });
  mockProfile({ id: OTHER_USER_ID, is_following: true, follower_count: 1 });

  await pressControl('Follow');

  expect(screen.getByText('1 follower')).toBeOnTheScreen();
});

test('a blocked profile shows a notice in place of Follow', async () => {
  mockProfile({ id: OTHER_USER_ID, is_blocked: true });

  await renderApp({ path: PATH });

  expect(screen.getByText(/^You have blocked this player/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
});

test('a cached profile is hidden once the server no longer finds it', async () => {
  await renderApp({ path: PATH });
  mockApi.onGet(`/${PATH}`).reply(404, { code: 'profile_not_found', message: '' });
  await advanceTime(31_000);

  await restartApp({ path: PATH });

  expect(screen.getByText('Profile not available')).toBeOnTheScreen();
  expect(screen.queryByText('kumo')).toBeNull();
});

test("the user's own profile has the controls of My Page", async () => {
  mockProfile();

  await renderApp({ path: `profiles/${USER_ID}` });

  expect(screen.getByText('Set a profit goal')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
});
