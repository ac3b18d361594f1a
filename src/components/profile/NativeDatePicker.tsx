import type { DatePickerProps } from '@/services/Services';

export function NativeDatePicker(_props: DatePickerProps) {
  return null;
}
