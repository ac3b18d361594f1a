import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { INPUT_COLOR_PROPS } from '@/components/common';
import { colors, getMaxFontScale, typography } from '@/theme';

/** A multiline input with no frame or visible label, unlike `TextField`. */
export function PostInput({ style, ...props }: Omit<TextInputProps, 'maxLength'>) {
  return (
    <TextInput
      multiline
      {...INPUT_COLOR_PROPS}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...typography.body, flex: 1, color: colors.textPrimary, verticalAlign: 'top' },
});
