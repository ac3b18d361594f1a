import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import type { AssetPoint } from '@/api/profiles';
import { AreaLine, MARKER_RADIUS } from '@/components/charts/AreaLine';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { createScale, getExtent, listGridValues } from '@/components/charts/geometry';
import { MeasuredView } from '@/components/charts/MeasuredView';
import { useCurrentMinute } from '@/hooks/app/useServerTime';
import { type ColorName, colors, spacing } from '@/theme';
import { formatYen } from '@/utils/numberFormat';
import { MINUTE_MS } from '@/utils/time';
import { formatDayAndTime } from '@/utils/timeFormat';

export const ASSET_CHART_HEIGHT = 220;
const PLOT_BOTTOM = ASSET_CHART_HEIGHT - spacing.xl;
const TIME_LABEL_Y = ASSET_CHART_HEIGHT - spacing.sm;
const AMOUNT_AXIS_WIDTH = 76;

interface AssetChartProps {
  /** At least one point, oldest first. */
  history: AssetPoint[];
  /** The current amount, which ends the line. */
  totalAssets: number;
  color: ColorName;
}

export function AssetChart({ history, totalAssets, color }: AssetChartProps) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const pastPoints = history.map(({ at, amount_jpy }) => ({
    time: Date.parse(at),
    amount: amount_jpy,
  }));
  const points = [...pastPoints, { time: now + MINUTE_MS, amount: totalAssets }];
  const timeExtent = getExtent(points.map(({ time }) => time));
  const amountExtent = getExtent(points.map(({ amount }) => amount));
  const startLabel = formatDayAndTime(timeExtent[0], now);
  const summary = t('profile.assets.summary', {
    start: startLabel,
    low: formatYen(amountExtent[0]),
    high: formatYen(amountExtent[1]),
  });

  return (
    <MeasuredView accessible role="img" aria-label={summary} style={{ height: ASSET_CHART_HEIGHT }}>
      {(size) => {
        const plotRight = size.width - AMOUNT_AXIS_WIDTH - MARKER_RADIUS;
        const scaleX = createScale(timeExtent, [1, plotRight]);
        const scaleY = createScale(amountExtent, [PLOT_BOTTOM - spacing.md, spacing.md]);
        const line = points.map(({ time, amount }) => ({ x: scaleX(time), y: scaleY(amount) }));
        return (
          <Svg {...size}>
            {listGridValues(amountExtent, 1).map((amount) => {
              const y = scaleY(amount);
              return (
                <Fragment key={amount}>
                  <Line x1={0} x2={plotRight} y1={y} y2={y} stroke={colors.border} />
                  <ChartLabel text={formatYen(amount)} x={size.width} y={y} anchor="end" />
                </Fragment>
              );
            })}
            <AreaLine segments={[line]} baselineY={PLOT_BOTTOM} color={color} />
            <ChartLabel text={startLabel} x={0} y={TIME_LABEL_Y} />
            <ChartLabel
              text={t('profile.assets.now')}
              x={plotRight}
              y={TIME_LABEL_Y}
              anchor="end"
            />
          </Svg>
        );
      }}
    </MeasuredView>
  );
}
