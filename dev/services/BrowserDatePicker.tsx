import type { ReactNode } from 'react';
import { formatLocalTime, parseLocalDate } from '../../src/features/data-grid/editors/dateText';
import type { DatePickerProps } from '../../src/services/DatePicker';

export function BrowserDatePicker({ label, date, onSelect }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={formatLocalTime(date, 'date')}
      style={{ padding: 12, border: 'none', borderRadius: 12, fontSize: 16 }}
      onChange={({ target }) => {
        const selectedDate = parseLocalDate(target.value);
        if (selectedDate) onSelect(selectedDate);
      }}
    />
  );
}
