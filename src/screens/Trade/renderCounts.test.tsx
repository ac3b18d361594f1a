import { screen } from '@testing-library/react-native';

import { Text } from '@/components/common';
import { PriceText } from '@/components/trading/PriceText';
import { advanceTime, emitServerEvent, renderApp } from '@/testing/renderApp';

jest.mock('@/components/common/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/common/Text').Text),
}));
jest.mock('@/components/trading/PriceText', () => ({ PriceText: jest.fn(() => null) }));

beforeEach(async () => {
  await renderApp();
  jest.clearAllMocks();
});

test('a tick renders one pair row', async () => {
  await emitServerEvent({
    type: 'tick',
    pair: 'USD/JPY',
    price: '150.284',
    at: '2027-01-06T00:42:00Z',
    jpy_conversion_rate: '1',
  });

  expect(jest.mocked(PriceText).mock.calls.map(([props]) => props.price)).toEqual(['150.284']);
});

test('a countdown renders nothing around it', async () => {
  await advanceTime(3000);

  expect(screen.getByText(/next in 0:39/)).toBeOnTheScreen();
  expect(Text).not.toHaveBeenCalled();
});
