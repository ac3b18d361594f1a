import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/services/haptics';
import { colors, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; note?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches what the screen shows, and `radio` sets a form value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>) {
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && styles.selected]}>
              <Text
                weight="semibold"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.note && (
                <Text variant="footnote" color="warning" align="center">
                  {option.note}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.control - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.surfaceElevated },
  label: { fontSize: 14, lineHeight: 18 },
});
