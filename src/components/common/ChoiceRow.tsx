import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';
import { sizes, spacing } from '@/theme';

import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  label: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, label, description, isChecked, onPress }: ChoiceRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.row}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'primary' : 'textSecondary'}
        size={24}
      />
      <Column grow>
        <Text variant={role === 'checkbox' ? 'caption' : 'body'}>{label}</Text>
        {description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
});
