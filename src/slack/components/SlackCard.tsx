import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NO_CURRENT_DATA_MESSAGE } from '@/prediction/predictionPoint';
import { useSettings } from '@/settings/settingsStore';
import type { Target } from '@/spots/targets';
import { formatTimeWithDay } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { DirectionArrow } from '@/ui/DirectionArrow';
import { Icon } from '@/ui/Icon';
import { joinUnits } from '@/ui/joinUnits';
import { SplitLine } from '@/ui/SplitLine';
import { GUTTER } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import type { SpeedUnit } from '@/units/speed';

import {
  formatForSpeech,
  formatOpenWindow,
  formatSlackType,
  formatSlackWindow,
  formatStreamSpeed,
  formatTimeToSlack,
  formatUncertainty,
  hasDirection,
  NO_SLACK_MESSAGE,
} from '../slackText';
import { getStreamColor } from '../streamColor';
import { type LiveOutlook, useSlackOutlook } from '../useSlackOutlook';
import { OpenWindowBadge } from './OpenWindowBadge';
import { SlackCardCurve } from './SlackCardCurve';

/** Primitives only, so that a change to one target leaves the other cards memoised. */
type SlackCardProps = Pick<Target, 'id' | 'name' | 'lat' | 'lon'> & { hasStar: boolean };

/** At the default text size. With less room beside the name, the time wraps to its own line. */
const MIN_NAME_WIDTH = 120;

function formatSpokenSummary(outlook: LiveOutlook | null, unit: SpeedUnit): string {
  if (!outlook) return NO_CURRENT_DATA_MESSAGE;
  const { point, current, slack, nowMs } = outlook;
  const slackSentences = slack
    ? [
        `Next slack ${formatTimeWithDay(slack.timeMs, nowMs)}, ${formatUncertainty(point.confidence)}`,
        formatTimeToSlack(slack, nowMs),
        formatSlackType(slack.type),
        formatSlackWindow(slack),
      ]
    : [NO_SLACK_MESSAGE];
  const sentences = [
    ...slackSentences,
    `${formatStreamSpeed(current, unit)} now`,
    formatOpenWindow(outlook.openWindow, nowMs),
  ];
  return formatForSpeech(sentences.filter(Boolean).join('. '));
}

function OutlookDetails({ outlook }: { outlook: LiveOutlook }): ReactElement {
  const { speedUnit } = useSettings();
  const { point, current, slack, nowMs } = outlook;
  return (
    <>
      <View style={styles.inset}>
        <SplitLine>
          <View style={styles.stream}>
            {hasDirection(current) && (
              <DirectionArrow directionDeg={current.directionDeg} color={getStreamColor(current)} />
            )}
            <AppText variant="secondary" color="secondaryText">
              {formatStreamSpeed(current, speedUnit)}
            </AppText>
          </View>
          {slack && (
            <AppText variant="secondary" color="slack" isBold>
              {formatTimeToSlack(slack, nowMs)}
            </AppText>
          )}
        </SplitLine>
        <OpenWindowBadge outlook={outlook} />
      </View>
      <View style={styles.curve}>
        <SlackCardCurve outlook={outlook} />
      </View>
      <View style={styles.inset}>
        <AppText variant="secondary">
          {slack ? joinUnits(formatSlackWindow(slack)) : NO_SLACK_MESSAGE}
        </AppText>
        {slack && (
          <SplitLine>
            <AppText variant="secondary" color="secondaryText">
              {formatSlackType(slack.type)}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {formatUncertainty(point.confidence)}
            </AppText>
          </SplitLine>
        )}
      </View>
    </>
  );
}

export const SlackCard = memo(function SlackCard({
  id,
  name,
  lat,
  lon,
  hasStar,
}: SlackCardProps): ReactElement {
  const outlook = useSlackOutlook({ lat, lon });
  const { fontScale } = useWindowDimensions();
  const { speedUnit } = useSettings();
  return (
    <Touchable
      aria-label={`${name}${hasStar ? ', followed' : ''}. ${formatSpokenSummary(outlook, speedUnit)}`}
      onPress={() => router.push({ pathname: '/site/[id]', params: { id } })}
      style={styles.touchable}
    >
      <Card style={styles.card}>
        <View style={[styles.inset, styles.heading]}>
          <View style={[styles.title, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <AppText variant="headline" style={styles.name}>
              {name}
            </AppText>
            {hasStar && <Icon name="star" size={14} color="accent" />}
          </View>
          {outlook?.slack && (
            <AppText variant="title">
              {formatTimeWithDay(outlook.slack.timeMs, outlook.nowMs)}
            </AppText>
          )}
        </View>
        {outlook ? (
          <OutlookDetails outlook={outlook} />
        ) : (
          <AppText variant="secondary" color="secondaryText" style={styles.inset}>
            {NO_CURRENT_DATA_MESSAGE}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  touchable: { paddingBottom: 10 },
  card: { paddingVertical: 13, gap: 1 },
  inset: { paddingHorizontal: GUTTER, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 10 },
  title: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  stream: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  curve: { marginVertical: 6 },
});
