import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { ChartLabel } from './ChartLabel';
import type { PlottedPoint, TickChartLayout } from './tickChartLayout';

const LABEL_WIDTH = 118;
const LABEL_HEIGHT = 18;

/** Marks each entry. Only the newest has a label, so that labels never overlap. */
export function EntryMarkers({ layout, hasLabel }: { layout: TickChartLayout; hasLabel: boolean }) {
  const newestEntry = layout.entries.at(-1);

  return (
    <>
      {layout.entries.map(({ x, y }, index) => (
        <Fragment key={index}>
          <Line
            x1={0}
            x2={layout.plotRight}
            y1={y}
            y2={y}
            stroke={colors.reward}
            strokeDasharray={[3, 4]}
          />
          <Circle cx={x} cy={y} r={4} fill={colors.reward} />
        </Fragment>
      ))}
      {hasLabel && newestEntry && <EntryLabel entry={newestEntry} layout={layout} />}
    </>
  );
}

function EntryLabel({ entry, layout }: { entry: PlottedPoint; layout: TickChartLayout }) {
  const { t } = useTranslation();
  // The label is at the end of the line that is farther from the marker.
  const left = entry.x > layout.plotRight / 2 ? 0 : layout.plotRight - LABEL_WIDTH;

  return (
    <>
      <Rect
        x={left}
        y={entry.y - LABEL_HEIGHT / 2}
        width={LABEL_WIDTH}
        height={LABEL_HEIGHT}
        rx={6}
        fill={colors.surfaceElevated}
      />
      <ChartLabel
        text={t('trading.chart.entry', { price: entry.price })}
        x={left + LABEL_WIDTH / 2}
        y={entry.y}
        anchor="middle"
        color="reward"
        weight="semibold"
      />
    </>
  );
}
