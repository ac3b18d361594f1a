import { createRadarLayout } from './radarLayout';

const layout = createRadarLayout(4, { width: 400, height: 272 });

test.each([
  { axisIndex: 0, fraction: 0, x: 200, y: 144 },
  { axisIndex: 0, fraction: 1, x: 200, y: 44 },
  { axisIndex: 1, fraction: 0.5, x: 250, y: 144 },
])('axis $axisIndex at $fraction is at ($x, $y)', ({ axisIndex, fraction, x, y }) => {
  expect(layout.getPosition(axisIndex, fraction)).toEqual({ x, y });
});

test('a narrow chart reduces its radius to leave room for the labels', () => {
  expect(createRadarLayout(4, { width: 270, height: 272 }).getPosition(1, 1).x).toBe(198);
});
