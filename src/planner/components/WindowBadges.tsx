import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isUncertaintyLongerThanWindow, type SlackConfidence } from '@/prediction/confidence';
import type { SlackWindow } from '@/prediction/slackWindows';
import { WindowDurationBadge } from '@/slack/components/WindowDurationBadge';
import type { Daylight } from '@/time/daylight';
import { Badge } from '@/ui/Badge';

import { formatDarkness } from '../windowText';

interface WindowBadgesProps {
  edges: SlackWindow;
  daylight: Daylight;
  confidence: SlackConfidence;
}

export function WindowBadges({ edges, daylight, confidence }: WindowBadgesProps): ReactElement {
  const darknessText = formatDarkness(edges, daylight);
  return (
    <View style={styles.badges}>
      <WindowDurationBadge window={edges} />
      {darknessText && <Badge label={darknessText} icon="moon" />}
      {isUncertaintyLongerThanWindow(confidence, edges) && (
        <Badge label="May be out by more than it lasts" color="warning" icon="warning" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 4 },
});
