import { StyleSheet, View } from 'react-native';

import { Text, Touchable, type TouchableProps } from '@/components/common';
import { colors, radii, sizes, spacing } from '@/theme';

const PILL_COLORS = {
  primary: { background: 'primary', foreground: 'textOnPrimary' },
  secondary: { background: 'surfaceElevated', foreground: 'textPrimary' },
  disabled: { background: 'surfaceElevated', foreground: 'textTertiary' },
} as const;

interface PillButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  variant: 'primary' | 'secondary';
}

/** The button of a `ProfileRow`. It is drawn smaller than its touch target. */
export function PillButton({ label, variant, ...props }: PillButtonProps) {
  const { background, foreground } = PILL_COLORS[props.disabled ? 'disabled' : variant];

  return (
    <Touchable aria-label={label} style={styles.touchTarget} {...props}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        <Text variant="caption" weight="semibold" color={foreground} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minWidth: 90,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
});
