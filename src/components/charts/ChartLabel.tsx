import { Text, type TextProps } from 'react-native-svg';

import { type ColorName, colors, fontFamilies, type FontWeight } from '@/theme';

import type { Position } from './geometry';

const FONT_SIZE = 11;

interface ChartLabelProps extends Position {
  text: string;
  anchor?: TextProps['textAnchor'];
  color?: ColorName;
  weight?: FontWeight;
}

/** SVG text, centered vertically on `y`. */
export function ChartLabel({
  text,
  x,
  y,
  anchor,
  color = 'textTertiary',
  weight = 'regular',
}: ChartLabelProps) {
  return (
    <Text
      x={x}
      y={y + 0.36 * FONT_SIZE}
      textAnchor={anchor}
      fill={colors[color]}
      fontSize={FONT_SIZE}
      fontFamily={fontFamilies[weight]}
    >
      {text}
    </Text>
  );
}
