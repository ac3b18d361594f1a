import type { Direction } from '@/api/predictions';
import { CONFIG } from '@/testing/builders/trading';

import { calculateMargin, calculatePips, calculatePipValue, calculatePnl } from './tradeMath';
import tradeCases from '../../server/tests/data/trade_cases.json';

describe.each(tradeCases.pnl)('$pair_code $direction, $entry_price to $exit_price', (row) => {
  const entry = { ...row, direction: row.direction as Direction };

  test(`is ${row.expected_pips} pips`, () => {
    expect(calculatePips(entry, row.exit_price)).toBe(Number(row.expected_pips));
  });

  test(`is ${row.expected_jpy} yen`, () => {
    expect(calculatePnl(entry, { ...row, price: row.exit_price }, CONFIG.rules)).toBe(
      row.expected_jpy,
    );
  });
});

test.each(tradeCases.margin)('$lots lots at $price hold $expected_jpy yen of margin', (row) => {
  expect(calculateMargin(row.lots, row, CONFIG.rules)).toBe(row.expected_jpy);
});

test.each([
  { price: '150.284', jpy_conversion_rate: '1', expected: 200 },
  { price: '1.08406', jpy_conversion_rate: '150.284', expected: 300.568 },
])('a pip of 2 lots at $price is worth $expected yen', ({ expected, ...quote }) => {
  expect(calculatePipValue(2, quote, CONFIG.rules)).toBe(expected);
});
