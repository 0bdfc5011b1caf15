/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string;
  onSelect(value: string): void;
  onClose(): void;
}
