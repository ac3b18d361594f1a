import { Sheet } from '@/components/layout';
import type { DatePickerProps } from '@/services/Services';

export function PreviewDatePicker({
  title,
  value,
  minimumDate,
  onSelect,
  onClose,
}: DatePickerProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type="date"
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        onChange={(event) => onSelect(event.target.value)}
      />
    </Sheet>
  );
}
