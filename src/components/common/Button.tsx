import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant =
  'primary' | 'positive' | 'negative' | 'secondary' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'textOnPrimary' },
  positive: { background: 'positive', foreground: 'textOnPrimary' },
  negative: { background: 'negative', foreground: 'textOnPrimary' },
  secondary: { background: 'surfaceElevated', foreground: 'textPrimary' },
  text: { foreground: 'textSecondary' },
  dangerText: { foreground: 'negative' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'small' | 'large';
  icon?: IconName;
  loading?: boolean;
  /** Takes a share of the remaining width of a row. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  grow,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { background, foreground } = VARIANT_COLORS[variant];
  const color = disabled ? 'textTertiary' : foreground;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[disabled ? 'surfaceElevated' : background] },
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator color={colors[color]} />}
      {icon && !loading && <Icon name={icon} color={color} size={18} />}
      <Text
        variant={size === 'large' ? 'heading' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        shrink
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget },
  large: { minHeight: sizes.control },
  grow: { flexGrow: 1, flexShrink: 1 },
});
