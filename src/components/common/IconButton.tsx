import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  variant?: 'outlined' | 'plain';
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'outlined',
  iconSize,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === 'outlined' && styles.outlined, style]}
      {...props}
    >
      <Icon name={icon} color={props.disabled ? 'textTertiary' : color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
});
