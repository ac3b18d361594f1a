import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '@/theme';

import { AreaLine, MARKER_RADIUS } from './AreaLine';
import { buildLinePath, createScale, getExtent, type Size } from './geometry';

/** A rising line for pictures that show no real prices. */
export const ILLUSTRATION_VALUES = [
  4, 5, 1, 8, 6, 12, 24, 29, 30, 18, 31, 33, 46, 52, 52, 61, 74, 67, 81, 79, 73, 82, 89, 74, 80, 88,
  79, 76, 70, 61, 59, 64, 70, 70, 74, 70, 73, 86, 84, 73, 80, 93, 100, 96,
];

interface SparklineProps extends Size {
  /** At least one value. They are spaced evenly. */
  values: readonly number[];
  color: ColorName;
  /** Adds the area under the line and a marker on the last value. */
  filled?: boolean;
}

export function Sparkline({ values, width, height, color, filled }: SparklineProps) {
  const inset = filled ? MARKER_RADIUS : 1;
  const scaleX = createScale([0, values.length - 1], [1, width - inset]);
  const scaleY = createScale(getExtent(values), [height - inset, inset]);
  const positions = values.map((value, index) => ({ x: scaleX(index), y: scaleY(value) }));

  return (
    <Svg width={width} height={height}>
      {filled ? (
        <AreaLine segments={[positions]} baselineY={height} color={color} />
      ) : (
        <Path
          d={buildLinePath(positions)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
