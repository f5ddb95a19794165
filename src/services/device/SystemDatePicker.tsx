import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../DatePicker';

export function SystemDatePicker({ label, date, onSelect, onClose }: DatePickerProps): ReactNode {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      accessibilityLabel={label}
      value={date}
      display={isDialog ? 'default' : 'inline'}
      onValueChange={(_event, selectedDate) => {
        if (isDialog) onClose();
        onSelect(selectedDate);
      }}
      onDismiss={onClose}
    />
  );
}
