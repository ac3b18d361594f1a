import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  colors,
  fontFamilies,
  type FontWeight,
  getMaxFontScale,
  type TextVariant,
  typography,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for figures. */
  tabular?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
  /** Wraps or truncates when a row is too narrow. */
  shrink?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  tabular,
  grow,
  shrink,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        grow && { flex: 1 },
        shrink && { flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
