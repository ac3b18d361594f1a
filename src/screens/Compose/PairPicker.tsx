import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, PairFlags, Text, Touchable } from '@/components/common';
import { usePairs } from '@/hooks/market/usePairs';
import { playSelectionHaptic } from '@/services/haptics';
import { colors, getTint, radii, sizes, spacing } from '@/theme';

interface PairPickerProps {
  value: string | null;
  disabled: boolean;
  onChange: (pairCode: string | null) => void;
}

/** Selects at most one pair. A second tap clears the selection. */
export function PairPicker({ value, disabled, onChange }: PairPickerProps) {
  const { data: pairs = [] } = usePairs();
  // The initial selection comes first, so that it is visible without scrolling.
  const [initialCodes] = useState(value ? [value] : []);
  const pairCodes = new Set([...initialCodes, ...pairs.map((pair) => pair.code)]);

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {Array.from(pairCodes, (pairCode) => {
        const isSelected = pairCode === value;
        return (
          <Touchable
            key={pairCode}
            role="checkbox"
            aria-label={pairCode}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => {
              playSelectionHaptic();
              onChange(isSelected ? null : pairCode);
            }}
            style={[styles.option, isSelected && styles.selected]}
          >
            <PairFlags pairCode={pairCode} size={18} />
            <Text
              variant="caption"
              weight="semibold"
              color={isSelected ? 'primary' : 'textPrimary'}
            >
              {pairCode}
            </Text>
            {isSelected && <Icon name="checkmark" color="primary" size={16} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg, marginTop: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: getTint('primary') },
});
