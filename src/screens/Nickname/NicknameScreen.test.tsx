import { screen } from '@testing-library/react-native';

import { buildAccount } from '@/testing/builders/trading';
import { mockApi } from '@/testing/mockApi';
import { pressControl, renderApp, SESSION, typeText } from '@/testing/renderApp';

async function submitNickname(nickname: string) {
  await renderApp({ session: { ...SESSION, hasProfile: false } });
  await typeText('Nickname', nickname);
  await pressControl('Start playing');
}

test.each([' k ', 'あ'.repeat(21)])('the length of "%s" is refused', async (nickname) => {
  await submitNickname(nickname);

  expect(screen.getByText('Use 2 to 20 characters.')).toBeOnTheScreen();
});

test('a taken nickname is reported and stays in the field', async () => {
  mockApi.onPost('/account').reply(409, { code: 'nickname_taken', message: '' });

  await submitNickname('kumo');

  expect(screen.getByText(/Someone already has that nickname/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('kumo');
});

describe('the introduction', () => {
  beforeEach(async () => {
    mockApi.onPost('/account').reply(200, buildAccount());
    await submitNickname('kumo');
  });

  test('ends on the first trade', async () => {
    await pressControl('Continue');
    await pressControl('Continue');
    await pressControl('Make a prediction');

    expect(screen.getByText('Where will it be in one hour?')).toBeOnTheScreen();
  });

  test('can be skipped', async () => {
    await pressControl('Skip');

    expect(screen.getByText('Pairs')).toBeOnTheScreen();
  });
});
