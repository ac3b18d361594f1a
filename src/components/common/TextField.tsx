import { type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import {
  colors,
  getMaxFontScale,
  getTint,
  radii,
  sizes,
  spacing,
  type TextVariant,
  typography,
} from '@/theme';

import { FieldError } from './FieldError';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const INPUT_COLOR_PROPS = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textTertiary,
  cursorColor: colors.primary,
  selectionHandleColor: colors.primary,
  // iOS makes the highlight translucent, and Android does not.
  selectionColor: Platform.OS === 'android' ? getTint('primary', 0.35) : colors.primary,
} as const;

// `maxLength` breaks Japanese conversion. Show a `counter` and validate instead.
interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  icon?: IconName;
  error?: string;
  counter?: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  error,
  counter,
  variant = 'body',
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { fontSize, fontFamily } = typography[variant];

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="caption" weight="semibold" color="textSecondary" aria-hidden>
          {label}
        </Text>
        {counter && (
          <Text variant="caption" color="textTertiary" tabular>
            {counter}
          </Text>
        )}
      </Row>
      <Row style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          {...INPUT_COLOR_PROPS}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontSize, fontFamily }, style]}
          {...props}
        />
      </Row>
      {error && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
  },
});
