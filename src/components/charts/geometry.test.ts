import { createScale, listGridValues, splitAtGaps } from './geometry';

test('a flat series is drawn in the middle of the range', () => {
  expect(createScale([150, 150], [100, 0])(150)).toBe(50);
});

test('grid values are round numbers within the extent', () => {
  const labels = listGridValues([150.104, 150.284], 0.001).map((value) => value.toFixed(3));

  expect(labels).toEqual(['150.150', '150.200', '150.250']);
});

test('a missing interval splits the line', () => {
  expect(splitAtGaps([{ time: 0 }, { time: 1 }, { time: 3 }], 1)).toEqual([
    [{ time: 0 }, { time: 1 }],
    [{ time: 3 }],
  ]);
});
