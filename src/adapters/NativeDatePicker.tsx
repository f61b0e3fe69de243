import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { format, parse } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import type { DatePickerProps } from '@/services/datePicker';
import { useAppColorScheme, usePalette } from '@/ui/theme';
import { useLayoutWidth } from '@/ui/useLayoutWidth';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' } as const;

// The picker works in the device's zone. No zone changes its clocks on this date, so every time
// of day exists on it.
const REFERENCE_DATE = new Date(2001, 0, 17);

const MATERIAL_CALENDAR_WIDTH = 360;

/** Material's calendar has fixed columns, so it is laid out at its own width and scaled to fit. */
function getCalendarStyle(availableWidth: number): ViewStyle | undefined {
  if (availableWidth === 0 || availableWidth >= MATERIAL_CALENDAR_WIDTH) return undefined;
  return {
    width: MATERIAL_CALENDAR_WIDTH,
    alignSelf: 'center',
    transform: [{ scale: availableWidth / MATERIAL_CALENDAR_WIDTH }],
  };
}

export function NativeDatePicker({ mode, value, onChange }: DatePickerProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const [availableWidth, handleLayout] = useLayoutWidth();
  const [initialValue] = useState(value);
  const isAndroid = Platform.OS === 'android';
  // Android's dial restarts at the hour whenever its value changes, so it keeps its own state.
  const pickerValue = isAndroid && mode === 'time' ? initialValue : value;

  function handleValueChange(_event: unknown, date: Date): void {
    const pickedValue = format(date, VALUE_FORMATS[mode]);
    // Android also reports each value that it is given, starting on mount.
    if (pickedValue !== value) onChange(pickedValue);
  }

  return (
    <View onLayout={handleLayout}>
      <View style={isAndroid && mode === 'date' && getCalendarStyle(availableWidth)}>
        <DateTimePicker
          mode={mode}
          value={parse(pickerValue, VALUE_FORMATS[mode], REFERENCE_DATE)}
          onValueChange={handleValueChange}
          presentation="inline"
          display={mode === 'date' ? 'inline' : 'spinner'}
          is24Hour={false}
          accentColor={palette.accent}
          themeVariant={colorScheme}
        />
      </View>
    </View>
  );
}
