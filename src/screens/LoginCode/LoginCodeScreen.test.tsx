import { screen } from '@testing-library/react-native';

import { USER_ID } from '@/testing/builders/trading';
import { getRequestBodies, mockApi } from '@/testing/mockApi';
import { advanceTime, flushUpdates, pressControl, renderApp, typeText } from '@/testing/renderApp';

beforeEach(async () => {
  mockApi.onPost('/auth/request').reply(200, { resend_after_seconds: 30 });
  await renderApp({ session: null });
  await typeText('E-mail address', 'kumo@example.com');
  await pressControl('Send me a code');
});

test('a full-width code is sent as soon as it has six digits', async () => {
  await typeText('Six-digit code', '０１２ ３４５');

  expect(getRequestBodies('post', '/auth/verify')).toEqual([
    { email: 'kumo@example.com', code: '012345' },
  ]);
});

test('an incomplete code costs no attempt', async () => {
  await typeText('Six-digit code', '123');

  await pressControl('Continue');

  expect(screen.getByText('Enter the six digits from the e-mail.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/verify')).toEqual([]);
});

test.each([
  [{ code: 'incorrect_code', remaining_attempt_count: 4 }, /4 tries left/],
  [{ code: 'incorrect_code', remaining_attempt_count: 0 }, /no tries left/],
  [{ code: 'expired_code' }, /no longer works/],
])('the refusal %j is explained', async (error, expected) => {
  mockApi.onPost('/auth/verify').reply(400, error);

  await typeText('Six-digit code', '481902');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a new code can be requested after the wait', async () => {
  await advanceTime(31_000);

  await pressControl('Send a new code');

  expect(getRequestBodies('post', '/auth/request')).toHaveLength(2);
});

test.each([
  [true, 'Pairs'],
  [false, 'Choose a nickname'],
])('with has_profile %s, a correct code leads to "%s"', async (hasProfile, expected) => {
  mockApi
    .onPost('/auth/verify')
    .reply(200, { token: 'token-1', user_id: USER_ID, has_profile: hasProfile });

  await typeText('Six-digit code', '481902');
  await flushUpdates();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
