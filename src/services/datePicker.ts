/** Props of the platform's inline picker. Values are Melbourne wall-clock text, never instants. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` in date mode, `HH:mm` in time mode. A time changes only through `onChange`. */
  value: string;
  onChange(value: string): void;
}
