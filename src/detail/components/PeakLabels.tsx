import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/settings/settingsStore';
import { AppText } from '@/ui/AppText';
import { formatSpeedValue } from '@/units/speed';

import { type ChartScale, getLabelLeftBesideCursor } from '../chartScale';
import type { DaySummary } from '../daySummary';

const LABEL_WIDTH = 36;
const LABEL_HEIGHT = 26;

interface PeakLabelsProps {
  peaks: DaySummary['peaks'];
  scale: ChartScale;
  cursorX: number;
}

/** The speed above each flood peak and below each ebb peak. */
export function PeakLabels({ peaks, scale, cursorX }: PeakLabelsProps): ReactElement {
  const { speedUnit } = useSettings();
  return (
    <View aria-hidden style={styles.labels}>
      {peaks.map(({ timeMs, signedSpeedMps }) => (
        <AppText
          key={timeMs}
          variant="caption"
          isBold
          maxFontSizeMultiplier={1.3}
          style={[
            styles.label,
            {
              left: getLabelLeftBesideCursor(scale.getX(timeMs), LABEL_WIDTH, scale.width, cursorX),
              top: scale.getY(signedSpeedMps) - (signedSpeedMps > 0 ? LABEL_HEIGHT : 0),
            },
          ]}
        >
          {formatSpeedValue(signedSpeedMps, speedUnit)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'center',
  },
});
