import { Fragment } from 'react';
import { Line, Rect } from 'react-native-svg';

import { type ColorName, colors } from '@/theme';
import { formatTime } from '@/utils/timeFormat';
import { countDecimals } from '@/utils/tradeMath';

import { ChartLabel } from './ChartLabel';
import { createScale, listGridValues } from './geometry';
import { PRICE_AXIS_WIDTH, type TickChartLayout } from './tickChartLayout';

const PRICE_TAG_HEIGHT = 20;
const MIN_GRID_SPACING = 28;
const TIME_LABEL_ANCHORS = ['start', 'middle', 'middle', 'end'] as const;

export function TickChartAxes({ layout, color }: { layout: TickChartLayout; color: ColorName }) {
  const { width, height, plotRight, scalePrice, scaleTime } = layout;
  const lastPoint = layout.points.at(-1);
  if (!lastPoint) return null;
  const decimalCount = countDecimals(lastPoint.price);
  const [minPrice, maxPrice] = layout.priceExtent;
  const minGridStep = Math.max(
    10 ** -decimalCount,
    ((maxPrice - minPrice) * MIN_GRID_SPACING) / layout.plotBottom,
  );
  const labelX = width - PRICE_AXIS_WIDTH / 2;
  const getLabelTime = createScale([0, TIME_LABEL_ANCHORS.length - 1], layout.timeWindow);

  return (
    <>
      {listGridValues(layout.priceExtent, minGridStep).map((price) => {
        const y = scalePrice(price);
        return (
          <Fragment key={price}>
            <Line x1={0} x2={plotRight} y1={y} y2={y} stroke={colors.border} opacity={0.6} />
            {Math.abs(y - lastPoint.y) > PRICE_TAG_HEIGHT * 0.8 && (
              <ChartLabel text={price.toFixed(decimalCount)} x={labelX} y={y} anchor="middle" />
            )}
          </Fragment>
        );
      })}
      <Rect
        x={width - PRICE_AXIS_WIDTH}
        y={lastPoint.y - PRICE_TAG_HEIGHT / 2}
        width={PRICE_AXIS_WIDTH}
        height={PRICE_TAG_HEIGHT}
        rx={6}
        fill={colors[color]}
      />
      <ChartLabel
        text={lastPoint.price}
        x={labelX}
        y={lastPoint.y}
        anchor="middle"
        color="textOnPrimary"
        weight="bold"
      />
      {TIME_LABEL_ANCHORS.map((anchor, index) => (
        <ChartLabel
          key={index}
          text={formatTime(getLabelTime(index))}
          x={scaleTime(getLabelTime(index))}
          y={height - 8}
          anchor={anchor}
        />
      ))}
    </>
  );
}
