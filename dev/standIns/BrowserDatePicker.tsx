import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/datePicker';
import { GUTTER, RADII, useAppColorScheme, usePalette } from '@/ui/theme';

export function BrowserDatePicker({ mode, value, onChange }: DatePickerProps): ReactElement {
  const palette = usePalette();
  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      value={value}
      // The field reports partial years, such as 0002, while one is typed.
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      min={mode === 'date' ? '1970-01-01' : undefined}
      style={{
        font: '17px system-ui',
        padding: `12px ${GUTTER}px`,
        border: 'none',
        borderRadius: RADII.button,
        color: palette.text,
        background: palette.fill,
        colorScheme: useAppColorScheme(),
      }}
    />
  );
}
