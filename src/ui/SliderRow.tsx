import { Host, Slider } from '@expo/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { GUTTER, MIN_TOUCH_SIZE, useAppColorScheme, usePalette } from './theme';

interface SliderRowProps {
  title: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

/** The platform's slider, with step buttons for wet hands and screen readers. */
export function SliderRow({
  title,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: SliderRowProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();

  function changeValue(rawValue: number): void {
    const steppedValue = Number((Math.round(rawValue / step) * step).toFixed(6));
    if (steppedValue !== value) onChange(Math.min(max, Math.max(min, steppedValue)));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText style={styles.title}>{title}</AppText>
        <AppText variant="headline" aria-live="polite">
          {valueText}
        </AppText>
      </View>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={`Decrease ${title}`}
          background="fill"
          isDisabled={value <= min}
          onPress={() => changeValue(value - step)}
        />
        <Host
          colorScheme={colorScheme}
          seedColor={palette.accent}
          ignoreSafeArea="all"
          style={styles.slider}
        >
          <Slider value={value} min={min} max={max} step={step} onValueChange={changeValue} />
        </Host>
        <IconButton
          icon="add"
          label={`Increase ${title}`}
          background="fill"
          isDisabled={value >= max}
          onPress={() => changeValue(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: GUTTER, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
