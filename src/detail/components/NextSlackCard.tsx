import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isUncertaintyLongerThanWindow } from '@/prediction/confidence';
import { findSlacks } from '@/prediction/slacks';
import { useLimitMps } from '@/settings/settingsStore';
import { SpokenText } from '@/slack/components/SpokenText';
import {
  formatSlackType,
  formatSlackWindow,
  formatTimeToSlack,
  formatUncertainty,
  NO_SLACK_MESSAGE,
} from '@/slack/slackText';
import type { LiveOutlook } from '@/slack/useSlackOutlook';
import { DAY_MS, MINUTE_MS } from '@/time/durations';
import { formatDate, formatTime, formatTimeWithDay } from '@/time/formatTime';
import { getCalendarDate } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Callout } from '@/ui/Callout';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { GUTTER } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { openSlackWindow } from '../openSlackWindow';

interface NextSlackCardProps {
  targetId: string;
  outlook: LiveOutlook;
  /** A slack at this minute takes the place of the next one. */
  linkedTimeMs: number | null;
}

export function NextSlackCard({
  targetId,
  outlook,
  linkedTimeMs,
}: NextSlackCardProps): ReactElement {
  const { point, nowMs } = outlook;
  const limitMps = useLimitMps();
  const [linkedSlack] =
    linkedTimeMs === null
      ? []
      : findSlacks(point, linkedTimeMs, linkedTimeMs + MINUTE_MS, limitMps);
  const slack = linkedSlack ?? outlook.slack;
  if (!slack) return <Callout message={NO_SLACK_MESSAGE} />;

  const isNext = slack.timeMs === outlook.slack?.timeMs;
  const dateText = formatDate(getCalendarDate(slack.timeMs), getCalendarDate(nowMs));
  return (
    <Touchable onPress={() => openSlackWindow(targetId, slack)}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <AppText variant="secondary" color="secondaryText" isBold style={styles.flexible}>
            {isNext ? 'Next slack' : `Slack on ${dateText}`}
          </AppText>
          <Badge label={formatUncertainty(point.confidence)} />
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </View>
        <View style={styles.time}>
          <AppText variant="figure">
            {isNext ? formatTimeWithDay(slack.timeMs, nowMs) : formatTime(slack.timeMs)}
          </AppText>
          {(isNext || Math.abs(slack.timeMs - nowMs) < DAY_MS) && (
            <AppText color="slack" isBold>
              {formatTimeToSlack(slack, nowMs)}
            </AppText>
          )}
        </View>
        <SpokenText>{formatSlackWindow(slack)}</SpokenText>
        <SpokenText variant="secondary" color="secondaryText">
          {formatSlackType(slack.type)}
        </SpokenText>
        {isUncertaintyLongerThanWindow(point.confidence, slack.window) && (
          <View style={styles.warning}>
            <Icon name="warning" size={16} color="warning" />
            <AppText variant="secondary" color="warning" style={styles.flexible}>
              The time may be out by more than this window lasts.
            </AppText>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  flexible: { flex: 1 },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  warning: { flexDirection: 'row', gap: 6, marginTop: 6 },
});
