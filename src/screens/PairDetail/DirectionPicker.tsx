import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Direction } from '@/api/predictions';
import { Icon, Row, Text, Touchable } from '@/components/common';
import { DIRECTION_COLORS } from '@/components/trading/DirectionChip';
import { playSelectionHaptic } from '@/services/haptics';
import { colors, getTint, radii, spacing } from '@/theme';
import { getCurrencyNames } from '@/utils/pairs';

const DIRECTIONS: Direction[] = ['up', 'down'];

interface DirectionPickerProps {
  pairCode: string;
  value: Direction | null;
  onChange: (direction: Direction) => void;
}

export function DirectionPicker({ pairCode, value, onChange }: DirectionPickerProps) {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" align="stretch">
      {DIRECTIONS.map((direction) => {
        const isSelected = direction === value;
        const color = DIRECTION_COLORS[direction];
        return (
          <Touchable
            key={direction}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(direction);
            }}
            style={[
              styles.option,
              isSelected && { borderColor: colors[color], backgroundColor: getTint(color) },
            ]}
          >
            <Row>
              <Icon name={`trending-${direction}`} color={color} />
              <Text variant="heading" color={isSelected ? color : 'textPrimary'}>
                {t(`trading.direction.${direction}`)}
              </Text>
            </Row>
            <Text variant="footnote" color={isSelected ? color : 'textSecondary'} align="center">
              {t(`trading.directionMeaning.${direction}`, getCurrencyNames(pairCode, 'inSentence'))}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
