import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openPaywall } from '@/billing/openPaywall';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { useNowMs } from '@/services/clockStore';
import { SlackCardCurve } from '@/slack/components/SlackCardCurve';
import { useSlackOutlook } from '@/slack/useSlackOutlook';
import { formatDateTime } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { CARD_FONT_SCALE_LIMIT } from './cardLayout';

/** The slider of the free tier: fixed at now, with the curve as far as the next window. */
export function LockedTimeControls({ point }: { point: PredictionPoint }): ReactElement {
  const outlook = useSlackOutlook(point.position);
  const timeText = formatDateTime(useNowMs());
  return (
    <Touchable
      aria-label={`Map time: now, ${timeText}. Unlock other times`}
      onPress={() => openPaywall('mapTime')}
    >
      <View style={styles.header}>
        <AppText
          isBold
          numberOfLines={1}
          maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}
          style={styles.time}
        >
          {timeText}
        </AppText>
        <Badge icon="lock-closed" color="accent" label="3 days" />
      </View>
      {outlook && <SlackCardCurve outlook={outlook} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  time: { flexShrink: 1 },
});
