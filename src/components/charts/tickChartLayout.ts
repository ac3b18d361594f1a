import type { PricePoint } from '@/api/pairs';

import { MARKER_RADIUS } from './AreaLine';
import {
  createScale,
  getExtent,
  type Interval,
  type Position,
  type Scale,
  type Size,
} from './geometry';

export const PRICE_AXIS_WIDTH = 58;
const TIME_AXIS_HEIGHT = 24;
const VERTICAL_INSET = 12;

export interface PlottedPoint extends Position {
  price: string;
  time: number;
}

export interface TickChartLayout extends Size {
  plotRight: number;
  plotBottom: number;
  priceExtent: Interval;
  timeWindow: Interval;
  scaleTime: Scale;
  scalePrice: Scale;
  points: PlottedPoint[];
  entries: PlottedPoint[];
}

export interface TickChartData {
  /** At least one point, oldest first. */
  points: PricePoint[];
  /** The user's entries, each marked with a dashed line. */
  entries: PricePoint[];
  /** Epoch milliseconds. */
  timeWindow: Interval;
  hasAxes: boolean;
}

export function createTickChartLayout(
  { points, entries, timeWindow, hasAxes }: TickChartData,
  size: Size,
): TickChartLayout {
  const plotRight = size.width - MARKER_RADIUS - (hasAxes ? PRICE_AXIS_WIDTH : 0);
  const plotBottom = size.height - (hasAxes ? TIME_AXIS_HEIGHT : 0);
  const priceExtent = getExtent([...points, ...entries].map(({ price }) => Number(price)));
  const scaleTime = createScale(timeWindow, [MARKER_RADIUS, plotRight]);
  const scalePrice = createScale(priceExtent, [plotBottom - VERTICAL_INSET, VERTICAL_INSET]);

  function plotPoint({ price, at }: PricePoint): PlottedPoint {
    const time = Date.parse(at);
    // An entry is seconds later than the newest tick, which ends the window.
    const x = Math.min(Math.max(scaleTime(time), MARKER_RADIUS), plotRight);
    return { price, time, x, y: scalePrice(Number(price)) };
  }

  return {
    ...size,
    plotRight,
    plotBottom,
    priceExtent,
    timeWindow,
    scaleTime,
    scalePrice,
    points: points.map(plotPoint),
    entries: entries.map(plotPoint),
  };
}
