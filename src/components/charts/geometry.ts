export interface Size {
  width: number;
  height: number;
}

export interface Position {
  x: number;
  y: number;
}

export type Interval = readonly [start: number, end: number];
export type Scale = (value: number) => number;

/** Maps `domain` linearly to `range`. An empty domain maps to the middle of the range. */
export function createScale([domainStart, domainEnd]: Interval, [start, end]: Interval): Scale {
  if (domainStart === domainEnd) return () => (start + end) / 2;
  return (value) => start + ((value - domainStart) / (domainEnd - domainStart)) * (end - start);
}

export function getExtent(values: readonly number[]): Interval {
  return [Math.min(...values), Math.max(...values)];
}

export function buildLinePath(positions: Position[]): string {
  return `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns at most eight round values within the interval, at least `minStep` apart. */
export function listGridValues([min, max]: Interval, minStep: number): number[] {
  const roughStep = Math.max((max - min) / 7, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.ceil(min / step);
  const valueCount = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: valueCount }, (_, index) => (firstIndex + index) * step);
}

/** Splits `points` wherever consecutive ones are more than `maxInterval` apart in time. */
export function splitAtGaps<Point extends { time: number }>(
  points: Point[],
  maxInterval: number,
): Point[][] {
  const segments: Point[][] = [];
  let previousTime = -Infinity;
  for (const point of points) {
    if (point.time - previousTime > maxInterval) segments.push([]);
    segments.at(-1)?.push(point);
    previousTime = point.time;
  }
  return segments;
}
