import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { format, parse } from 'date-fns';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/datePicker';
import { useAppColorScheme, usePalette } from '@/ui/theme';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' } as const;

// The picker works in the device's zone. No zone changes its clocks on this date, so every time
// of day exists on it.
const REFERENCE_DATE = new Date(2001, 0, 17);

export function NativeDatePicker({ mode, value, onChange }: DatePickerProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  return (
    <DateTimePicker
      mode={mode}
      value={parse(value, VALUE_FORMATS[mode], REFERENCE_DATE)}
      onValueChange={(_event, date) => onChange(format(date, VALUE_FORMATS[mode]))}
      presentation="inline"
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={palette.accent}
      themeVariant={colorScheme}
    />
  );
}
