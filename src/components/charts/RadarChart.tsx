import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/common';
import { colors, getTint } from '@/theme';

import { buildLinePath, type Position } from './geometry';
import { MeasuredView } from './MeasuredView';
import { createRadarLayout } from './radarLayout';

const MAX_SCORE = 100;
const GRID_FRACTIONS = [0.25, 0.5, 0.75, 1];
const GRID_COLOR = getTint('textSecondary', 0.2);
const LABEL_SIZE = { width: 130, height: 38 };

interface RadarChartProps {
  /** Clockwise from the top. Each score is from 0 to 100. */
  axes: { label: string; score: number }[];
  height: number;
}

export function RadarChart({ axes, height }: RadarChartProps) {
  const summary = axes.map(({ label, score }) => `${label} ${score}`).join(', ');

  return (
    <MeasuredView accessible role="img" aria-label={summary} style={{ height }}>
      {(size) => {
        const { getPosition, getLabelCenter } = createRadarLayout(axes.length, size);
        const vertices = axes.map(({ score }, index) => getPosition(index, score / MAX_SCORE));
        const gridPaths = [
          ...GRID_FRACTIONS.map((fraction) =>
            buildPolygonPath(axes.map((_, index) => getPosition(index, fraction))),
          ),
          ...axes.map((_, index) => buildLinePath([getPosition(index, 0), getPosition(index, 1)])),
        ];
        return (
          <>
            <Svg {...size}>
              <Path d={gridPaths.join('')} fill="none" stroke={GRID_COLOR} />
              <Path
                d={buildPolygonPath(vertices)}
                fill={getTint('primary', 0.25)}
                stroke={colors.primary}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {vertices.map(({ x, y }, index) => (
                <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.primary} />
              ))}
            </Svg>
            {axes.map((axis, index) => (
              <AxisLabel key={axis.label} {...axis} center={getLabelCenter(index)} />
            ))}
          </>
        );
      }}
    </MeasuredView>
  );
}

function AxisLabel({ label, score, center }: { label: string; score: number; center: Position }) {
  const origin = { left: center.x - LABEL_SIZE.width / 2, top: center.y - LABEL_SIZE.height / 2 };

  return (
    <View style={[styles.label, origin]}>
      <Text variant="footnote" color="textSecondary" allowFontScaling={false}>
        {label}
      </Text>
      <Text weight="bold" tabular allowFontScaling={false}>
        {score}
      </Text>
    </View>
  );
}

function buildPolygonPath(vertices: Position[]): string {
  return `${buildLinePath(vertices)}Z`;
}

const styles = StyleSheet.create({
  label: { ...LABEL_SIZE, position: 'absolute', alignItems: 'center' },
});
