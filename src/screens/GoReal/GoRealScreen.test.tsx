import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { buildPage, mockApi } from '@/testing/mockApi';
import { pressControl, renderApp } from '@/testing/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const ESTIMATE = {
  trade_count: 31,
  total_pnl_jpy: 98_320,
  example_spread_pips: '0.5',
  spread_cost_jpy: 5480,
  pnl_after_spread_jpy: 92_840,
  max_drawdown_percent: 6.2,
};

async function renderGoReal(estimate = ESTIMATE) {
  mockApi.onGet('/account/real-cost-estimate').reply(200, estimate);
  await renderApp({ path: 'go-real' });
}

test('restates the record with the example spread and the drawdown', async () => {
  await renderGoReal();

  for (const figure of ['+¥98,320', '−¥5,480', '+¥92,840', '−6.2%']) {
    expect(screen.getByText(figure)).toBeOnTheScreen();
  }
});

test('explains the estimate to a user with no trades', async () => {
  await renderGoReal({ ...ESTIMATE, trade_count: 0 });

  expect(screen.getByText(/^Finish a trade to see/)).toBeOnTheScreen();
});

test('points to the first unread lesson', async () => {
  const lessons = [
    { id: 'lesson-1', title: 'What is a pip?', is_read: true },
    { id: 'lesson-2', title: 'Managing risk', is_read: false },
    { id: 'lesson-3', title: 'Starting for real', is_read: false },
  ];
  mockApi.onGet('/lessons').reply(200, buildPage(lessons));

  await renderGoReal();

  expect(screen.getByText('2 lessons still to read')).toBeOnTheScreen();
  expect(screen.getByText('Next: “Managing risk”')).toBeOnTheScreen();
});

test('disables the partner link until the disclaimer is accepted', async () => {
  await renderGoReal();

  expect(screen.getByRole('button', { name: 'Check the box first' })).toBeDisabled();
});

test('opens the configured partner address after the disclaimer', async () => {
  await renderGoReal();

  await pressControl(/^I understand/, 'checkbox');
  await pressControl('Open partner broker');

  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://example.com/partner-broker',
    expect.anything(),
  );
});
