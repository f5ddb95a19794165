/** The system's calendar, shown while it is mounted. Only the local year, month and day of a `Date` count. */
export interface DatePickerProps {
  label: string;
  date: Date;
  onSelect(date: Date): void;
  /** Is called where the calendar is a dialog, which closes itself. */
  onClose(): void;
}
