import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/ui/Badge';

import { formatOpenWindow } from '../slackText';
import type { LiveOutlook } from '../useSlackOutlook';

/** The time left in the window that is open now, which may precede the next slack's own. */
export function OpenWindowBadge({ outlook }: { outlook: LiveOutlook }): ReactElement | null {
  const label = formatOpenWindow(outlook.openWindow, outlook.nowMs);
  if (!label) return null;
  return (
    <View style={styles.row}>
      <Badge label={label} color="slack" icon="timer-outline" />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginTop: 4 } });
