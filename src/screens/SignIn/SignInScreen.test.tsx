import { screen } from '@testing-library/react-native';

import { mockApi } from '@/testing/mockApi';
import { advanceTime, pressControl, renderApp, typeText } from '@/testing/renderApp';

async function requestCode() {
  await renderApp({ session: null });
  await typeText('E-mail address', 'kumo@example.com');
  await pressControl('Send me a code');
}

test('an invalid address is reported beside the field', async () => {
  mockApi.onPost('/auth/request').reply(422, { code: 'invalid_field', message: '' });

  await requestCode();

  expect(screen.getByText(/like name@example.com/)).toBeOnTheScreen();
});

test('a rate limit shows its wait', async () => {
  mockApi
    .onPost('/auth/request')
    .reply(429, { code: 'rate_limited', message: '', retry_after_seconds: 24 });

  await requestCode();

  expect(screen.getByText(/Try again in 0:24/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
});

test('the button returns when the rate limit ends', async () => {
  mockApi
    .onPost('/auth/request')
    .reply(429, { code: 'rate_limited', message: '', retry_after_seconds: 3 });
  await requestCode();

  await advanceTime(4000);

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeEnabled();
});

test('a connection failure can be retried', async () => {
  mockApi.onPost('/auth/request').networkError();
  await requestCode();
  expect(screen.getByText(/Can’t connect/)).toBeOnTheScreen();
  mockApi.onPost('/auth/request').reply(200, { resend_after_seconds: 30 });

  await pressControl('Try again');

  expect(screen.getByText('Check your e-mail')).toBeOnTheScreen();
});
