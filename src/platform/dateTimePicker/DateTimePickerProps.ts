/** A modal picker that is shown for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** `YYYY-MM-DD`. */
  minimumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
