import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockedFeatureCard } from '@/billing/components/LockedFeatureCard';
import { Badge } from '@/ui/Badge';
import { CurrentCurve } from '@/ui/CurrentCurve';
import { GUTTER } from '@/ui/theme';

/** Two cycles of a cosine on an arbitrary time axis, with a window at each zero. */
const EXAMPLE_CURVE = {
  startTimeMs: 0,
  endTimeMs: 80,
  signedSpeedsMps: Array.from({ length: 81 }, (_, index) => -Math.cos((Math.PI * index) / 20)),
  windows: [10, 30, 50, 70].map((zero) => ({ startTimeMs: zero - 1.5, endTimeMs: zero + 1.5 })),
};

export function LockedDayChart(): ReactElement {
  return (
    <LockedFeatureCard
      feature="dayCurve"
      title="The whole day, on any date"
      description="The full curve with every slack window, peak, and high and low water."
    >
      <View style={styles.example}>
        <CurrentCurve {...EXAMPLE_CURVE} height={72} />
      </View>
      <View style={styles.badge}>
        <Badge label="Example" color="text" />
      </View>
    </LockedFeatureCard>
  );
}

const styles = StyleSheet.create({
  example: { marginTop: 12, opacity: 0.35 },
  badge: { position: 'absolute', top: GUTTER, alignSelf: 'center' },
});
