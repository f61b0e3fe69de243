import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/settings/settingsStore';
import { OpenWindowBadge } from '@/slack/components/OpenWindowBadge';
import { formatForSpeech, formatOpenWindow, formatStream } from '@/slack/slackText';
import { getStreamColor } from '@/slack/streamColor';
import type { LiveOutlook } from '@/slack/useSlackOutlook';
import { AppText } from '@/ui/AppText';
import { formatSpeed, formatSpeedValue } from '@/units/speed';

import { DirectionDial } from './DirectionDial';

export function CurrentReadout({ outlook }: { outlook: LiveOutlook }): ReactElement {
  const { current, openWindow, nowMs } = outlook;
  const { speedUnit } = useSettings();
  const streamText = formatStream(current);
  const speedText = formatSpeed(current.speedMps, speedUnit);
  const sentences = [`Current now ${speedText}`, streamText, formatOpenWindow(openWindow, nowMs)];
  return (
    <View
      accessible
      role="group"
      aria-label={formatForSpeech(sentences.filter(Boolean).join('. '))}
      style={styles.readout}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <View style={styles.speed}>
            <AppText variant="readout">{formatSpeedValue(current.speedMps, speedUnit)}</AppText>
            <AppText variant="headline" color="secondaryText">
              {speedUnit} now
            </AppText>
          </View>
          <AppText color={getStreamColor(current)} isBold>
            {streamText}
          </AppText>
        </View>
        <DirectionDial current={current} />
      </View>
      <OpenWindowBadge outlook={outlook} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { marginTop: -4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  speed: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
