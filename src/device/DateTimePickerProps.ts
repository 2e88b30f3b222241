/** The picker is mounted while picking. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** Inline (iOS): called for each change. Dialog (Android): called once, on confirmation. */
  onChange(value: Date): void;
  /** Called when the dialog closes, after `onChange` if it was confirmed. The inline picker never calls it. */
  onDismiss(): void;
}
