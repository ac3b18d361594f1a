import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/common';
import { Sheet } from '@/components/layout';
import { useLanguage } from '@/hooks/app/useLanguage';
import type { DatePickerProps } from '@/services/Services';
import { colors } from '@/theme';
import { ISO_DATE_FORMAT } from '@/utils/goal';

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <DateDialog {...props} /> : <CalendarSheet {...props} />;
}

/** The native pickers use the phone's time zone, in which dayjs also parses and formats. */
function buildPickerOptions({ value, minimumDate, onSelect }: DatePickerProps) {
  return {
    value: dayjs(value).toDate(),
    minimumDate: dayjs(minimumDate).toDate(),
    onValueChange: (_event: unknown, date: Date) => onSelect(dayjs(date).format(ISO_DATE_FORMAT)),
  };
}

// The declarative component reopens the dialog, and loses its selection, when a callback changes.
function DateDialog(props: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    function selectAndClose(date: string): void {
      props.onSelect(date);
      props.onClose();
    }
    DateTimePickerAndroid.open({
      ...buildPickerOptions({ ...props, onSelect: selectAndClose }),
      onDismiss: props.onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function CalendarSheet(props: DatePickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <DateTimePicker
        {...buildPickerOptions(props)}
        display="inline"
        locale={language}
        themeVariant="dark"
        accentColor={colors.primary}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={props.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
