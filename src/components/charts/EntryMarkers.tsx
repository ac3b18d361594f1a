import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { ChartLabel } from './ChartLabel';
import type { Position } from './geometry';
import type { PlottedPoint, TickChartLayout } from './tickChartLayout';

const LABEL_WIDTH = 118;
const LABEL_HEIGHT = 18;
const LABEL_OFFSET = 15;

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
  const { x: left, y } = choosePosition(entry, layout);

  return (
    <>
      <Rect
        x={left}
        y={y - LABEL_HEIGHT / 2}
        width={LABEL_WIDTH}
        height={LABEL_HEIGHT}
        rx={6}
        fill={colors.surfaceElevated}
      />
      <ChartLabel
        text={t('trading.chart.entry', { price: entry.price })}
        x={left + LABEL_WIDTH / 2}
        y={y}
        anchor="middle"
        color="reward"
        weight="semibold"
      />
    </>
  );
}

/** Returns the label's left edge and middle, beside the entry's line where it hides fewest points. */
function choosePosition(entry: PlottedPoint, layout: TickChartLayout): Position {
  const countHiddenPoints = ({ x, y }: Position) =>
    layout.points.filter(
      (point) => point.x >= x && point.x <= x + LABEL_WIDTH && Math.abs(point.y - y) < LABEL_HEIGHT,
    ).length;
  const [position = entry] = [entry.y + LABEL_OFFSET, entry.y - LABEL_OFFSET]
    .filter((y) => y > LABEL_HEIGHT / 2 && y < layout.plotBottom - LABEL_HEIGHT / 2)
    .flatMap((y) => [
      { x: layout.plotRight - LABEL_WIDTH, y },
      { x: 0, y },
    ])
    .sort((first, second) => countHiddenPoints(first) - countHiddenPoints(second));
  return position;
}
