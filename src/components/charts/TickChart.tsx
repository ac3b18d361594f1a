import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';

import type { ColorName } from '@/theme';
import { MINUTE_MS } from '@/utils/time';

import { AreaLine } from './AreaLine';
import { Crosshair } from './Crosshair';
import { EntryMarkers } from './EntryMarkers';
import { splitAtGaps } from './geometry';
import { MeasuredView } from './MeasuredView';
import { TickChartAxes } from './TickChartAxes';
import { createTickChartLayout, type TickChartData } from './tickChartLayout';

interface TickChartProps extends TickChartData {
  color: ColorName;
  /** The chart also takes any spare height of its parent. */
  minHeight: number;
}

/** A line of one-minute closes. A minute without a tick leaves a gap. */
export function TickChart({ color, minHeight, ...data }: TickChartProps) {
  const { t } = useTranslation();
  const prices = data.points.map((point) => point.price);
  const sortedPrices = [...prices].sort((first, second) => Number(first) - Number(second));
  const summary = t('trading.chart.summary', {
    first: prices[0],
    last: prices.at(-1),
    low: sortedPrices[0],
    high: sortedPrices.at(-1),
  });

  return (
    <MeasuredView accessible role="img" aria-label={summary} style={{ flexGrow: 1, minHeight }}>
      {(size) => {
        const layout = createTickChartLayout(data, size);
        return (
          <>
            <Svg {...size}>
              {data.hasAxes && <TickChartAxes layout={layout} color={color} />}
              <AreaLine
                segments={splitAtGaps(layout.points, MINUTE_MS)}
                baselineY={layout.plotBottom}
                color={color}
              />
              <EntryMarkers layout={layout} hasLabel={data.hasAxes} />
            </Svg>
            <Crosshair layout={layout} />
          </>
        );
      }}
    </MeasuredView>
  );
}
