import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/AppText';
import { CurrentCurve } from '@/ui/CurrentCurve';
import { PALETTES } from '@/ui/palette';
import { ColorSchemeContext, GUTTER, RADII } from '@/ui/theme';

const TURN_COUNT = 6;
const SAMPLES_PER_TURN = 16;

/** A decorative stream. The unit of its time axis is the interval between two turns. */
const ILLUSTRATION = {
  startTimeMs: 0,
  endTimeMs: TURN_COUNT,
  signedSpeedsMps: Array.from({ length: TURN_COUNT * SAMPLES_PER_TURN + 1 }, (_, index) => {
    const phase = (Math.PI * index) / SAMPLES_PER_TURN;
    return Math.cos(phase) * (1 + 0.25 * Math.sin(phase / 2));
  }),
  windows: Array.from({ length: TURN_COUNT }, (_, index) => ({
    startTimeMs: index + 0.42,
    endTimeMs: index + 0.58,
  })),
};

export function PaywallBanner(): ReactElement {
  const { shallowWater, deepWater } = PALETTES.dark;
  return (
    <ColorSchemeContext value="dark">
      <LinearGradient colors={[shallowWater, deepWater]} style={styles.banner}>
        <AppText isBold style={styles.text}>
          Every turn of the tide, any day you choose
        </AppText>
        <CurrentCurve {...ILLUSTRATION} height={56} />
      </LinearGradient>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 10, paddingVertical: 14, overflow: 'hidden', borderRadius: RADII.card },
  text: { paddingHorizontal: GUTTER, textAlign: 'center' },
});
