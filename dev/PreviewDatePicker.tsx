import { Button } from '@/components/common';
import { Sheet } from '@/components/layout';
import type { DatePickerProps } from '@/services/Services';
import { colors, radii, spacing, typography } from '@/theme';
import type { CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_STYLE: CSSProperties = {
  padding: spacing.lg,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.control,
  background: colors.background,
  colorScheme: 'dark',
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

/** The browser's date input, in place of the native picker. */
export function PreviewDatePicker({
  title,
  value,
  minimumDate,
  onSelect,
  onClose,
}: DatePickerProps) {
  const { t } = useTranslation();

  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type="date"
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        onChange={({ target }) => {
          if (target.value) onSelect(target.value);
        }}
        style={INPUT_STYLE}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
