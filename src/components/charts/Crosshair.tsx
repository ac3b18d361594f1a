import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { colors, spacing } from '@/theme';
import { formatTime } from '@/utils/timeFormat';

import { ChartLabel } from './ChartLabel';
import type { TickChartLayout } from './tickChartLayout';

const TOOLTIP_WIDTH = 108;
const TOOLTIP_HEIGHT = 22;

/** Shows the price and time under a finger. A vertical drag still scrolls the screen. */
export function Crosshair({ layout }: { layout: TickChartLayout }) {
  const [touchX, setTouchX] = useState<number | null>(null);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .failOffsetY([-spacing.md, spacing.md])
    .onBegin(({ x }) => setTouchX(x))
    .onUpdate(({ x }) => setTouchX(x))
    .onFinalize(() => setTouchX(null));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {touchX !== null && <CrosshairLines layout={layout} touchX={touchX} />}
      </View>
    </GestureDetector>
  );
}

function CrosshairLines({ layout, touchX }: { layout: TickChartLayout; touchX: number }) {
  const { x, y, price, time } = layout.points.reduce((nearest, point) =>
    Math.abs(point.x - touchX) < Math.abs(nearest.x - touchX) ? point : nearest,
  );
  const tooltipLeft = Math.min(
    Math.max(x - TOOLTIP_WIDTH / 2, 0),
    layout.plotRight - TOOLTIP_WIDTH,
  );

  return (
    <Svg width={layout.width} height={layout.height}>
      <Line x1={x} x2={x} y1={0} y2={layout.plotBottom} stroke={colors.textSecondary} />
      <Line
        x1={0}
        x2={layout.plotRight}
        y1={y}
        y2={y}
        stroke={colors.textSecondary}
        opacity={0.5}
      />
      <Circle cx={x} cy={y} r={5} fill={colors.textPrimary} />
      <Rect
        x={tooltipLeft}
        width={TOOLTIP_WIDTH}
        height={TOOLTIP_HEIGHT}
        rx={6}
        fill={colors.textPrimary}
      />
      <ChartLabel
        text={`${formatTime(time)} · ${price}`}
        x={tooltipLeft + TOOLTIP_WIDTH / 2}
        y={TOOLTIP_HEIGHT / 2}
        anchor="middle"
        color="textOnPrimary"
        weight="bold"
      />
    </Svg>
  );
}
