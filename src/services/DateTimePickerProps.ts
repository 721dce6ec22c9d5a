/** The system's Gregorian date or time picker. It presents itself, so mount it only while open. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The IANA time zone in which `value` is shown and edited. */
  timeZone: string;
  locale: 'ar' | 'en';
  colorScheme: 'light' | 'dark';
  minimumDate?: Date;
  /** Receives `value` with its date or its time replaced, according to `mode`. */
  onConfirm(date: Date): void;
  onCancel(): void;
}
