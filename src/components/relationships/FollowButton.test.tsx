import { screen } from '@testing-library/react-native';

import { buildPost } from '@/testing/builders/community';
import { mockProfile } from '@/testing/builders/profile';
import { buildRankingEntry } from '@/testing/builders/rankings';
import { buildPage, mockApi } from '@/testing/mockApi';
import { flushUpdates, pressControl, renderApp, setOnline } from '@/testing/renderApp';

const FOLLOW_URL = '/profiles/user-2/follow';
const PROFILE = { id: 'user-2', nickname: 'user2', follower_count: 7 };

let pendingResolvers: ((response: [number, unknown?]) => void)[];

/** Answers the oldest follow request that is in flight. */
function resolveRequest(status: number, body?: unknown) {
  return flushUpdates(() => pendingResolvers.shift()?.([status, body]));
}

beforeEach(() => {
  pendingResolvers = [];
  mockProfile(PROFILE);
  mockApi.onAny(FOLLOW_URL).reply(() => new Promise((resolve) => pendingResolvers.push(resolve)));
});

describe('on a profile', () => {
  beforeEach(() => renderApp({ path: 'profiles/user-2' }));

  test('the button and the follower count change before the response', async () => {
    await pressControl('Follow');

    expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
    expect(screen.getByText('8 followers')).toBeOnTheScreen();
  });

  test('a failure rolls both back', async () => {
    await pressControl('Follow');
    mockApi.onGet('/profiles/user-2').networkError();

    await resolveRequest(500);

    expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
    expect(screen.getByText('7 followers')).toBeOnTheScreen();
  });

  test('a second tap is sent only after the first response', async () => {
    await pressControl('Follow');
    await pressControl('Following');
    expect(mockApi.history.delete).toHaveLength(0);

    await resolveRequest(204);

    expect(mockApi.history.delete).toHaveLength(1);
  });

  test('an earlier response does not undo the last tap', async () => {
    await pressControl('Follow');
    await pressControl('Following');

    await resolveRequest(204);

    expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });

  test.each([
    [204, 500, '8 followers'],
    [500, 500, '7 followers'],
    [500, 204, '7 followers'],
  ])(
    'a follow (%i) and an unfollow (%i) leave %s',
    async (followStatus, unfollowStatus, expectedText) => {
      mockApi.onGet('/profiles/user-2').networkError();
      await pressControl('Follow');
      await pressControl('Following');

      await resolveRequest(followStatus);
      await resolveRequest(unfollowStatus);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('a refusal caused by a block does not say whose block it is', async () => {
    await pressControl('Follow');

    await resolveRequest(409, { code: 'profile_blocked', message: '' });

    expect(screen.getByText('You can’t follow this player.')).toBeOnTheScreen();
  });

  test('the button is disabled offline', async () => {
    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Follow' })).toBeDisabled();
  });
});

describe('in the empty Following feed', () => {
  beforeEach(async () => {
    mockApi.onGet('/follow-suggestions').reply(200, buildPage([buildRankingEntry(2)]));
    await renderApp({ path: 'timeline' });
    await pressControl('Following', 'tab');
    mockApi.onGet('/posts').reply(200, buildPage([buildPost({ body: 'Yen weakening?' })]));
  });

  test('a followed suggestion stays on the screen', async () => {
    await pressControl('Follow');
    await resolveRequest(204);

    expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
  });

  test('the feed loads when it is opened again', async () => {
    await pressControl('Follow');
    await resolveRequest(204);

    await pressControl('All', 'tab');
    await pressControl('Following', 'tab');

    expect(screen.getByText('Yen weakening?')).toBeOnTheScreen();
  });

  test('a suggestion shows a pending follow from the profile', async () => {
    await pressControl(/user2/);
    await pressControl('Follow');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
  });

  test('a follow from the profile loads the feed', async () => {
    await pressControl(/user2/);
    await pressControl('Follow');
    await resolveRequest(204);

    await pressControl('Back');

    expect(screen.getByText('Yen weakening?')).toBeOnTheScreen();
  });
});
