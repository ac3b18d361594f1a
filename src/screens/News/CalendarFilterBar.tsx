import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Importance } from '@/api/news';
import {
  Icon,
  type IconName,
  Row,
  Text,
  Touchable,
  type TouchableProps,
} from '@/components/common';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { colors, getTint, radii, sizes, spacing } from '@/theme';

import { IMPORTANCE_LEVELS } from './ImportanceDots';

export interface CalendarFilter {
  minImportance: Importance;
  includesPastDays: boolean;
}

interface CalendarFilterBarProps {
  filter: CalendarFilter;
  onChange: (filter: CalendarFilter) => void;
}

export function CalendarFilterBar({ filter, onChange }: CalendarFilterBarProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <Row justify="space-between" wrap style={styles.bar}>
      <Row gap="xs" role="radiogroup" aria-label={t('news.calendar.filterLabel')}>
        {IMPORTANCE_LEVELS.map((minImportance) => (
          <FilterChip
            key={minImportance}
            role="radio"
            label={t(`news.calendar.filters.${minImportance}`)}
            isSelected={minImportance === filter.minImportance}
            onPress={() => onChange({ ...filter, minImportance })}
          />
        ))}
      </Row>
      <FilterChip
        role="checkbox"
        aria-label={t('news.calendar.pastDaysLabel')}
        icon={isCompact ? undefined : 'time-outline'}
        label={t('news.calendar.pastDays')}
        isSelected={filter.includesPastDays}
        onPress={() => onChange({ ...filter, includesPastDays: !filter.includesPastDays })}
      />
    </Row>
  );
}

interface FilterChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
}

function FilterChip({ label, icon, isSelected, ...props }: FilterChipProps) {
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable aria-checked={isSelected} style={styles.touchTarget} {...props}>
      <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} color={color} size={15} />}
        <Text variant="caption" weight="semibold" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: -spacing.xs },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedChip: { backgroundColor: getTint('primary'), borderColor: getTint('primary', 0.4) },
});
