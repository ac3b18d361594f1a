import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, FieldError, Icon, Row, Text, Touchable } from '@/components/common';
import { useServices } from '@/hooks/app/useServices';
import { radii, sizes, spacing } from '@/theme';
import { addDays } from '@/utils/goal';

/** Dates have the form YYYY-MM-DD. */
interface DateFieldProps {
  value: string;
  error: string | undefined;
  today: string;
  onChange: (date: string) => void;
}

export function DateField({ value, error, today, onChange }: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('goal.date');
  const formattedDate = dayjs(value).format(t('goal.dateFormat'));
  const tomorrow = addDays(today, 1);

  function openPicker(): void {
    // A picker shows an earlier value as its minimum date, without reporting a change.
    if (value < tomorrow) onChange(tomorrow);
    setIsPickerOpen(true);
  }

  return (
    <Column gap="sm" style={styles.field}>
      <Text variant="caption" weight="semibold" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Touchable aria-label={`${label}: ${formattedDate}`} onPress={openPicker}>
        <Card style={styles.frame}>
          <Row>
            <Icon name="calendar-outline" color="textSecondary" />
            <Text grow>{formattedDate}</Text>
            <Icon name="chevron-down" color="textSecondary" size={16} />
          </Row>
        </Card>
      </Touchable>
      {error && <FieldError message={error} />}
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value}
          minimumDate={tomorrow}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.xs },
  frame: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
