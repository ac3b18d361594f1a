import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text } from '@/components/common';
import { colors, radii } from '@/theme';
import { normalizeTypedText } from '@/utils/text';

export const CODE_LENGTH = 6;

export function extractDigits(text: string): string {
  return normalizeTypedText(text).replace(/\D/g, '');
}

interface CodeInputProps {
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible input over six boxes, so that pasting and autofill work. */
export function CodeInput({ text, isInvalid, onChangeText }: CodeInputProps) {
  const { t } = useTranslation();
  const digits = extractDigits(text);

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === digits.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title">{digits[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        value={text}
        onChangeText={onChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  activeBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.negative },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
