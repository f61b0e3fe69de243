import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Current } from '@/prediction/current';
import { useSettings } from '@/settings/settingsStore';
import { formatForSpeech, formatStream } from '@/slack/slackText';
import { getStreamColor } from '@/slack/streamColor';
import { AppText } from '@/ui/AppText';
import { formatSpeed, formatSpeedValue } from '@/units/speed';

import { DirectionDial } from './DirectionDial';

export function CurrentReadout({ current }: { current: Current }): ReactElement {
  const { speedUnit } = useSettings();
  const streamText = formatStream(current);
  const speedText = formatSpeed(current.speedMps, speedUnit);
  return (
    <View
      accessible
      role="group"
      aria-label={formatForSpeech(`Current now ${speedText}. ${streamText}`)}
      style={styles.readout}
    >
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
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: -4 },
  text: { flex: 1 },
  speed: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
