/**
 * Mount the picker to open it, and unmount it in `onConfirm` and `onCancel`. Values are wall-clock
 * strings that never pass through UTC: `YYYY-MM-DD` in `date` mode, `HH:mm` in `time` mode.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  labels: { title: string; confirm: string; cancel: string };
  /** A BCP 47 language tag. */
  locale: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
