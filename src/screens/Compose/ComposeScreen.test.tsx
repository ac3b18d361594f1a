import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { useDraftStore } from '@/stores/drafts';
import { buildOwnPost } from '@/testing/builders/community';
import { buildSettledPrediction } from '@/testing/builders/trading';
import { renderTimeline, switchAccount } from '@/testing/community';
import { getRequestBodies, mockApi } from '@/testing/mockApi';
import {
  advanceTime,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
  typeText,
} from '@/testing/renderApp';

const STORAGE_KEY = 'pipkin.drafts';

async function writePost(text = 'Yen weakening?') {
  await renderTimeline([]);
  await pressControl('Write a post');
  await typeText('Your post', text);
}

/** Restarts with only the drafts that reached AsyncStorage, and opens Compose. */
async function reopenAfterRestart() {
  const storedDrafts = await AsyncStorage.getItem(STORAGE_KEY);
  useDraftStore.setState({}, true);
  await AsyncStorage.setItem(STORAGE_KEY, storedDrafts!);
  await useDraftStore.persist.rehydrate();
  await restartApp({ path: 'timeline' });
  await pressControl('Write a post');
}

function getSubmitButton() {
  return screen.getByRole('button', { name: 'Post' });
}

function getSentIds() {
  return getRequestBodies('post', '/posts').map((request) => request.id);
}

beforeEach(() => {
  mockApi.onPost('/posts').reply(({ data }) => [200, buildOwnPost(JSON.parse(data))]);
});

describe('sending', () => {
  test('sends the trimmed text and the selected pair', async () => {
    await writePost(' Yen weakening?\n');

    await pressControl('USD/JPY', 'checkbox');
    await pressControl('Post');

    expect(getRequestBodies('post', '/posts')).toEqual([
      { id: expect.any(String), body: 'Yen weakening?', pair_code: 'USD/JPY' },
    ]);
  });

  test('returns to the timeline, which shows the post', async () => {
    await writePost();

    await pressControl('Post');

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
    expect(screen.getByText('Yen weakening?')).toBeOnTheScreen();
  });

  test('attaches a shared result by its prediction id', async () => {
    mockApi
      .onGet('/predictions/prediction-1')
      .reply(200, buildSettledPrediction({ result_seen: true }));
    await renderApp({ path: 'predictions/prediction-1' });
    await pressControl('Share');
    expect(screen.getByText('Verified result')).toBeOnTheScreen();

    await typeText('Your post', 'Held it');
    await pressControl('Post');

    expect(getRequestBodies('post', '/posts')).toEqual([
      {
        id: expect.any(String),
        body: 'Held it',
        pair_code: 'USD/JPY',
        prediction_id: 'prediction-1',
      },
    ]);
  });

  test('is enabled for 280 emoji', async () => {
    await writePost('📈'.repeat(280));

    expect(screen.getByText('280/280')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeEnabled();
  });

  test('is disabled for 281 emoji', async () => {
    await writePost('📈'.repeat(281));

    expect(screen.getByText('Too long by 1 character.')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('is disabled for blank text', async () => {
    await writePost(' \u3000\u200b');

    expect(getSubmitButton()).toBeDisabled();
  });

  test('is disabled offline', async () => {
    await writePost();

    await setOnline(false);

    expect(getSubmitButton()).toBeDisabled();
  });
});

describe('after the rate limit is reached', () => {
  beforeEach(async () => {
    mockApi
      .onPost('/posts')
      .reply(429, { code: 'rate_limited', message: '', retry_after_seconds: 12 });
    await writePost();
    await pressControl('Post');
  });

  test('sending is disabled with a countdown', () => {
    expect(screen.getByText(/You can post again in 0:12/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('sending is enabled when the countdown ends', async () => {
    await advanceTime(13_000);

    expect(getSubmitButton()).toBeEnabled();
  });
});

describe('after a failed request', () => {
  beforeEach(async () => {
    mockApi.onPost('/posts').timeout();
    await writePost();
    await pressControl('Post');
  });

  test('the text is kept beside the error', () => {
    expect(screen.getByText(/^Can’t connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Yen weakening?');
  });

  test('a retry has the same id', async () => {
    await pressControl('Post');

    const [firstId] = getSentIds();
    expect(getSentIds()).toEqual([firstId, firstId]);
  });

  test('a retry after a restart has the same id', async () => {
    await reopenAfterRestart();
    await pressControl('Post');

    const [firstId] = getSentIds();
    expect(getSentIds()).toEqual([firstId, firstId]);
  });

  test('edited text has a new id', async () => {
    await typeText('Your post', 'Yen strengthening?');
    await pressControl('Post');

    expect(new Set(getSentIds()).size).toBe(2);
  });
});

describe('a draft', () => {
  test('is restored after a restart', async () => {
    await writePost();
    await pressControl('USD/JPY', 'checkbox');

    await reopenAfterRestart();

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Yen weakening?');
    expect(screen.getByRole('checkbox', { name: 'USD/JPY' })).toBeChecked();
  });

  test('is kept if the user cancels discarding it', async () => {
    await writePost();

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Yen weakening?');
  });

  test('is removed if the user confirms discarding it', async () => {
    await writePost();

    await pressControl('Close');
    await pressControl('Discard');
    await pressControl('Write a post');

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('');
  });

  test('is removed once it is sent', async () => {
    await writePost();

    await pressControl('Post');
    await pressControl('Write a post');

    expect(screen.getByLabelText('Your post')).toHaveDisplayValue('');
  });

  test('is removed from storage on sign-out', async () => {
    await writePost();

    await switchAccount();

    expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toContain('Yen weakening?');
  });
});
