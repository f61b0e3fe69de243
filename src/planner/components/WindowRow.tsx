import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasReminder } from '@/alerts/reminderStore';
import { openSlackWindow } from '@/detail/openSlackWindow';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { useNowMs } from '@/services/clockStore';
import { getTidalModel } from '@/services/tidalModelStore';
import { SpokenText } from '@/slack/components/SpokenText';
import {
  formatSlackType,
  formatSlackWindow,
  formatUncertainty,
  formatWindowRange,
} from '@/slack/slackText';
import { formatTimeWithDay } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { GUTTER, MIN_TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { WindowForecast } from '@/weather/components/WindowForecast';

import { openSiteAtTime } from '../openSiteAtTime';
import type { PlanDay } from '../planDay';
import { advanceWindow, type PlannedWindow } from '../plannedWindows';
import { WindowBadges } from './WindowBadges';

export const WindowRow = memo(function WindowRow({
  window,
  day,
}: {
  window: PlannedWindow;
  day: PlanDay;
}): ReactElement | null {
  const { target, slack, edges, timeMs, isLong } = advanceWindow(window, useNowMs());
  const point = getPredictionPoint(getTidalModel(), target);
  const hasReminder = useHasReminder(target.id, timeMs);
  if (!point) return null;
  const uncertaintyText = formatUncertainty(point.confidence);
  const timeText = formatTimeWithDay(timeMs, day.startTimeMs);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openSiteAtTime(target.id, timeMs)} style={styles.row}>
        <View style={styles.heading}>
          <AppText isBold>{target.name}</AppText>
          <View style={styles.line}>
            <AppText variant={isLong ? 'body' : 'title'}>
              {slack && !isLong ? timeText : formatWindowRange(edges, day.startTimeMs)}
            </AppText>
            {!(slack && isLong) && (
              <AppText variant="secondary" color="secondaryText">
                {uncertaintyText}
              </AppText>
            )}
          </View>
        </View>
        {slack && (
          <SpokenText variant="secondary">
            {isLong ? `Slack at ${timeText} ${uncertaintyText}` : formatSlackWindow(slack)}
          </SpokenText>
        )}
        {slack && (
          <SpokenText variant="secondary" color="secondaryText">
            {formatSlackType(slack.type)}
          </SpokenText>
        )}
        <WindowBadges edges={edges} daylight={day} confidence={point.confidence} />
        {slack && <WindowForecast point={point} slack={slack} />}
      </Touchable>
      {slack && (
        <View style={styles.action}>
          <IconButton
            icon={hasReminder ? 'notifications' : 'notifications-outline'}
            color="accent"
            background="fill"
            label={`Remind or share: ${target.name}, ${timeText}${hasReminder ? ', reminder set' : ''}`}
            onPress={() => openSlackWindow(target.id, slack)}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: 8 },
  row: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: 12 },
  heading: { paddingRight: MIN_TOUCH_SIZE },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  action: { position: 'absolute', top: 10, right: 10 },
});
