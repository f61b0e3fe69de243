import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PredictionPoint } from '@/prediction/predictionPoint';
import { getSlackOutlook } from '@/prediction/slacks';
import { useLimitMps } from '@/settings/settingsStore';
import {
  formatCountdown,
  formatForSpeech,
  formatSlackType,
  formatSlackWindow,
  formatUncertainty,
  NO_SLACK_MESSAGE,
} from '@/slack/slackText';
import { formatTimeWithDay } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import { useMapTime } from '../../mapTimeStore';
import { CARD_FONT_SCALE_LIMIT } from './cardLayout';

interface NextSlackSummaryProps {
  siteName: string;
  point: PredictionPoint;
}

/** The first slack from the map's instant. A press opens the Slack List. */
export function NextSlackSummary({ siteName, point }: NextSlackSummaryProps): ReactElement {
  const { timeMs, isNow } = useMapTime();
  const limitMps = useLimitMps();
  const { slack } = useMemo(
    () => getSlackOutlook(point, timeMs, limitMps),
    [point, timeMs, limitMps],
  );

  const heading = `${isNow ? 'Next slack' : 'Slack after this time'} · ${siteName}`;
  const timeText = slack ? formatTimeWithDay(slack.timeMs, timeMs) : NO_SLACK_MESSAGE;
  const uncertaintyText = slack && formatUncertainty(point.confidence);
  const countdownText = slack && isNow && formatCountdown(slack, timeMs);
  const detailTexts = slack ? [formatSlackType(slack.type), formatSlackWindow(slack)] : [];
  const spokenTexts = [heading, timeText, uncertaintyText, countdownText, ...detailTexts];

  return (
    <Touchable
      aria-label={formatForSpeech(spokenTexts.filter(Boolean).join(', '))}
      accessibilityHint="Opens the slack times of all sites"
      onPress={() => router.push('/slack')}
      style={styles.summary}
    >
      <View style={styles.text}>
        <AppText
          variant="caption"
          color="secondaryText"
          isBold
          maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
        >
          {heading}
        </AppText>
        <View style={styles.line}>
          <AppText
            variant={slack ? 'figure' : 'headline'}
            maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
          >
            {timeText}
          </AppText>
          <AppText
            variant="secondary"
            color="secondaryText"
            maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
          >
            {uncertaintyText}
          </AppText>
          {countdownText && (
            <AppText
              variant="secondary"
              color="slack"
              isBold
              maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
            >
              {countdownText}
            </AppText>
          )}
        </View>
        {detailTexts.map((text) => (
          <AppText
            key={text}
            variant="secondary"
            color="secondaryText"
            maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
          >
            {text}
          </AppText>
        ))}
      </View>
      <Icon name="chevron-forward" color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingBottom: 10 },
  text: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
