import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SlackConfidence } from '@/prediction/confidence';
import { useNowMs } from '@/services/clockStore';
import { useLimitMps, useSettings } from '@/settings/settingsStore';
import { SpokenText } from '@/slack/components/SpokenText';
import { WindowDurationBadge } from '@/slack/components/WindowDurationBadge';
import {
  formatSlackType,
  formatSlackWindow,
  formatUncertainty,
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
  const nowMs = useNowMs();
  if (event.type === null) {
    return (
      <ListRow
        title={formatWindowRange(event.window, day.startTimeMs)}
        subtitle={`Under your limit, no turn · ${formatUncertainty(confidence)}`}
      />
    );
  }
  const hasPassed = (event.window ? (event.window.endTimeMs ?? Infinity) : event.timeMs) < nowMs;
  const color = hasPassed ? 'secondaryText' : 'text';
  return (
    <Touchable onPress={() => openSlackWindow(targetId, event)} style={styles.row}>
      <View style={styles.text}>
        <SplitLine>
          <View style={styles.time}>
            <AppText variant="headline" color={color}>
              {formatTimeWithDay(event.timeMs, day.startTimeMs)}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {formatUncertainty(confidence)}
            </AppText>
          </View>
          {event.window && <WindowDurationBadge window={event.window} hasPassed={hasPassed} />}
        </SplitLine>
        <SpokenText variant="secondary" color={color}>
          {formatSlackWindow(event)}
        </SpokenText>
        <SpokenText variant="secondary" color="secondaryText">
          {formatSlackType(event.type)}
        </SpokenText>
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
