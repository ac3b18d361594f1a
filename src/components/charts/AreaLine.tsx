import { Fragment, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { type ColorName, colors } from '@/theme';

import { buildLinePath, type Position } from './geometry';

/** The space that the last point's marker needs around the plot. */
export const MARKER_RADIUS = 8;

interface AreaLineProps {
  /** The line is interrupted between segments. */
  segments: Position[][];
  baselineY: number;
  color: ColorName;
}

/** A line over a fading area, with a marker on its last point. It belongs inside an `Svg`. */
export function AreaLine({ segments, baselineY, color }: AreaLineProps) {
  const gradientId = useId();
  const lastPosition = segments.at(-1)?.at(-1);

  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={baselineY}
        >
          <Stop offset={0} stopColor={colors[color]} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {segments.map((positions, index) => (
        <Fragment key={index}>
          <Path
            d={`${buildLinePath(positions)}V${baselineY}H${positions[0]?.x}Z`}
            fill={`url(#${gradientId})`}
          />
          <Path
            d={buildLinePath(positions)}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Fragment>
      ))}
      {lastPosition && (
        <>
          <Circle
            cx={lastPosition.x}
            cy={lastPosition.y}
            r={MARKER_RADIUS}
            fill={colors[color]}
            opacity={0.25}
          />
          <Circle cx={lastPosition.x} cy={lastPosition.y} r={4} fill={colors[color]} />
        </>
      )}
    </>
  );
}
