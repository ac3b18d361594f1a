import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Goal } from '@/api/goal';
import { buildGoal, mockProfile } from '@/testing/builders/profile';
import { buildAccount } from '@/testing/builders/trading';
import { getRequestBodies, mockApi } from '@/testing/mockApi';
import { flushUpdates, pressControl, renderApp, setOnline, typeText } from '@/testing/renderApp';

const AMOUNT_LABEL = 'Target total assets';

function buildAccountWithGoal(goal: Goal | null) {
  return buildAccount({ cash_jpy: 1_100_000, total_assets_jpy: 1_100_000, goal });
}

async function openGoalScreen(goal: Goal | null = null) {
  mockProfile();
  mockApi.onGet('/account').reply(200, buildAccountWithGoal(goal));
  mockApi.onPut('/account/goal').reply(200, buildAccountWithGoal(buildGoal()));
  mockApi.onDelete('/account/goal').reply(200, buildAccountWithGoal(null));
  await renderApp({ path: 'me' });
  await pressControl(goal ? /Goal ¥/ : /Set a profit goal/);
}

describe('saving', () => {
  test('sends a full-width amount as a number', async () => {
    await openGoalScreen();

    await typeText(AMOUNT_LABEL, '¥１，３００，０００');
    await pressControl('Save goal');

    expect(getRequestBodies('put', '/account/goal')).toEqual([
      { amount_jpy: 1_300_000, target_date: '2027-02-05' },
    ]);
  });

  test('returns to My Page, which shows the saved goal', async () => {
    await openGoalScreen(buildGoal({ amount_jpy: 1_500_000 }));

    await typeText(AMOUNT_LABEL, '1200000');
    await pressControl('Save goal');

    expect(screen.getByText('Goal ¥1,200,000 by Mar 31')).toBeOnTheScreen();
  });

  test.each([
    ['1.2m', 'Enter whole yen in digits, like 1,200,000.'],
    ['1000000', 'Enter more than ¥1,000,000, up to ¥1,000,000,000.'],
  ])('rejects the amount "%s"', async (text, expected) => {
    await openGoalScreen();

    await typeText(AMOUNT_LABEL, text);
    await pressControl('Save goal');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(getRequestBodies('put', '/account/goal')).toEqual([]);
  });

  test('succeeds after a preset corrects an invalid amount', async () => {
    await openGoalScreen();
    await typeText(AMOUNT_LABEL, '5');
    await pressControl('Save goal');

    await pressControl('+50%', 'radio');
    await pressControl('Save goal');

    expect(getRequestBodies('put', '/account/goal')).toMatchObject([{ amount_jpy: 1_500_000 }]);
  });

  test('rejects today as the date', async () => {
    await openGoalScreen(buildGoal({ target_date: '2027-01-06' }));

    await pressControl('Save goal');

    expect(screen.getByText('Choose a date after today (Japan time).')).toBeOnTheScreen();
  });

  test('keeps the typed amount when the request fails', async () => {
    await openGoalScreen();
    mockApi.onPut('/account/goal').networkError();

    await typeText(AMOUNT_LABEL, '1300000');
    await pressControl('Save goal');

    expect(screen.getByText(/^Can’t connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('1300000');
  });

  test('is disabled offline', async () => {
    await openGoalScreen();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Save goal' })).toBeDisabled();
  });
});

describe('editing', () => {
  test('previews the progress toward the typed amount', async () => {
    await openGoalScreen();

    await typeText(AMOUNT_LABEL, '1400000');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });

  test('shows the daily pace', async () => {
    await openGoalScreen(buildGoal());

    expect(screen.getByText('¥100,000 to go: about ¥1,191 a day for 84 days.')).toBeOnTheScreen();
  });

  test('formats the amount on blur', async () => {
    await openGoalScreen();
    await typeText(AMOUNT_LABEL, '1400000');

    await flushUpdates(() => fireEvent(screen.getByLabelText(AMOUNT_LABEL), 'blur'));

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('¥1,400,000');
  });

  test('takes the date from the iOS calendar', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    await openGoalScreen();
    await pressControl(/^Target date/);

    const calendar = screen.UNSAFE_getByType(DateTimePicker);
    await flushUpdates(() => fireEvent(calendar, 'valueChange', {}, new Date(2027, 3, 1)));
    await pressControl('Done');
    platform.restore();

    expect(screen.getByText('April 1, 2027')).toBeOnTheScreen();
  });

  test('asks before discarding a change', async () => {
    await openGoalScreen();
    await typeText(AMOUNT_LABEL, '1400000');

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText('Set a profit goal')).toBeOnTheScreen();
  });
});

test('a removed goal disappears from My Page', async () => {
  await openGoalScreen(buildGoal());

  await pressControl('Remove goal');
  await pressControl('Remove');

  expect(screen.getByText('Set a profit goal')).toBeOnTheScreen();
});

test('a reached goal suggests the next preset', async () => {
  await openGoalScreen(
    buildGoal({ amount_jpy: 1_050_000, status: 'reached', reached_at: '2027-01-04T03:00:00Z' }),
  );

  expect(screen.getByText('Goal reached!')).toBeOnTheScreen();
  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('¥1,200,000');
});

test('an expired goal suggests a future date', async () => {
  await openGoalScreen(buildGoal({ status: 'expired', target_date: '2027-01-02' }));

  expect(screen.getByText('The date has passed')).toBeOnTheScreen();
  expect(screen.getByText('February 5, 2027')).toBeOnTheScreen();
});
