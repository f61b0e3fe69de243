import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { CurrentCurve } from '@/ui/CurrentCurve';
import { GUTTER } from '@/ui/theme';
import { formatSpeed } from '@/units/speed';

import {
  EXAMPLE_PEAK_MPS,
  EXAMPLE_SPAN,
  EXAMPLE_SPEEDS_MPS,
  getExampleWindow,
} from '../limitExample';
import { useLimitMps, useSettings } from '../settingsStore';

export function LimitExample(): ReactElement {
  const { speedUnit } = useSettings();
  const window = getExampleWindow(useLimitMps());
  return (
    <View style={styles.example}>
      <CurrentCurve
        {...EXAMPLE_SPAN}
        signedSpeedsMps={EXAMPLE_SPEEDS_MPS}
        windows={[window]}
        height={84}
      />
      <AppText variant="secondary" color="secondaryText" style={styles.caption}>
        {`Example, ${formatSpeed(EXAMPLE_PEAK_MPS, speedUnit)} peak: `}
        <AppText variant="secondary" color="slack" isBold>
          {formatDuration(window.endTimeMs - window.startTimeMs)}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  example: { gap: 8, paddingVertical: 12 },
  caption: { paddingHorizontal: GUTTER, textAlign: 'center' },
});
