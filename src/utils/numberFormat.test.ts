import { formatSignedDecimal, formatSignedYen, formatYen } from './numberFormat';

test.each([
  [123_456_789, '¥123,456,789'],
  [-40_000, '−¥40,000'],
  [1502.845, '¥1,502.845'],
])('formatYen(%d) is %s', (amount, expected) => {
  expect(formatYen(amount)).toBe(expected);
});

test.each([
  [3720, '+¥3,720'],
  [-940, '−¥940'],
  [0, '¥0'],
])('formatSignedYen(%d) is %s', (amount, expected) => {
  expect(formatSignedYen(amount)).toBe(expected);
});

test.each([
  [0.087, '+0.09'],
  [-0.05, '−0.05'],
  [-0.004, '0.00'],
])('formatSignedDecimal(%d, 2) is %s', (value, expected) => {
  expect(formatSignedDecimal(value, 2)).toBe(expected);
});
