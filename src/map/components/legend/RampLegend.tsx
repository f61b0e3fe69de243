import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/AppText';

import type { ColorRamp } from '../../protocol/legends';

interface RampLegendProps {
  /** The quantity, for screen readers. */
  label: string;
  ramp: ColorRamp;
  unit: string;
  /** Converts a stop's SI value to `unit`. */
  convertValue(value: number): number;
}

const MAX_LABEL_COUNT = 6;
const LABEL_WIDTH = 28;

export function RampLegend({ label, ramp, unit, convertValue }: RampLegendProps): ReactElement {
  const [firstStop, secondStop, ...otherStops] = ramp;
  const maxValue = convertValue(ramp[ramp.length - 1].value);
  const step = [1, 5, 10].find((candidate) => maxValue / candidate < MAX_LABEL_COUNT) ?? maxValue;
  const tickValues = Array.from(
    { length: Math.floor(maxValue / step + 1e-6) + 1 },
    (_, index) => index * step,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} legend, 0 to ${Math.round(maxValue)} ${unit}`}
      style={styles.legend}
    >
      <View style={styles.scale}>
        <LinearGradient
          colors={[firstStop.color, secondStop.color, ...otherStops.map(({ color }) => color)]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.bar}
        />
        {tickValues.map((value) => (
          <AppText
            key={value}
            variant="caption"
            maxFontSizeMultiplier={1.15}
            style={[styles.tick, { left: `${(value / maxValue) * 100}%` }]}
          >
            {value}
          </AppText>
        ))}
      </View>
      <AppText variant="caption" color="secondaryText" isBold maxFontSizeMultiplier={1.15}>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'flex-end', gap: 11 },
  scale: { flex: 1, height: 28 },
  bar: { height: 8, marginHorizontal: -3, borderRadius: 4 },
  tick: {
    position: 'absolute',
    bottom: 0,
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
