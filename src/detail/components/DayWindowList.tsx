import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SlackConfidence } from '@/prediction/confidence';
import { useLimitMps, useSettings } from '@/settings/settingsStore';
import {
  formatSlackType,
  formatSlackWindow,
  formatUncertainty,
  formatWindowDuration,
  formatWindowRange,
} from '@/slack/slackText';
import { formatTimeWithDay } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SplitLine } from '@/ui/SplitLine';
import { GUTTER } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { formatSpeedLimit } from '@/units/speed';

import type { DayEvent, DaySummary } from '../daySummary';
import { openSlackWindow } from '../openSlackWindow';

interface DayWindowListProps {
  targetId: string;
  day: DaySummary;
  confidence: SlackConfidence;
}

function DayEventRow({
  targetId,
  day,
  confidence,
  event,
}: DayWindowListProps & { event: DayEvent }): ReactElement {
  if (event.type === null) {
    return (
      <ListRow
        title={formatWindowRange(event.window, day.startTimeMs)}
        subtitle={`Under your limit, no turn · ${formatUncertainty(confidence)}`}
      />
    );
  }
  return (
    <Touchable onPress={() => openSlackWindow(targetId, event)} style={styles.row}>
      <View style={styles.text}>
        <SplitLine>
          <View style={styles.time}>
            <AppText variant="headline">{formatTimeWithDay(event.timeMs, day.startTimeMs)}</AppText>
            <AppText variant="secondary" color="secondaryText">
              {formatUncertainty(confidence)}
            </AppText>
          </View>
          {event.window && (
            <AppText variant="secondary" color="slack" isBold>
              {formatWindowDuration(event.window)}
            </AppText>
          )}
        </SplitLine>
        <AppText variant="secondary">{formatSlackWindow(event)}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {formatSlackType(event.type)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

export function DayWindowList(props: DayWindowListProps): ReactElement {
  const limitText = formatSpeedLimit(useLimitMps(), useSettings().speedUnit);
  const { events } = props.day;
  return (
    <RowGroup title={`Slack windows under ${limitText}`}>
      {events.map((event) => (
        <DayEventRow key={event.timeMs} event={event} {...props} />
      ))}
      {events.length === 0 && (
        <ListRow title="No slack on this day" subtitle="Try another day or a higher limit." />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: GUTTER,
    paddingRight: 10,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 2 },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
