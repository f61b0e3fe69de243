import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import { useNowMs } from '@/services/clockStore';
import { createCardCurve } from '@/slack/cardCurve';
import { SpokenText } from '@/slack/components/SpokenText';
import {
  formatCountdown,
  formatSlackType,
  formatSlackWindow,
  formatUncertainty,
} from '@/slack/slackText';
import { getDaylight } from '@/time/daylight';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import { formatTime } from '@/time/formatTime';
import { getCalendarDate } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { CurrentCurve } from '@/ui/CurrentCurve';
import { SplitLine } from '@/ui/SplitLine';
import { WindowForecast } from '@/weather/components/WindowForecast';

import type { WindowDetails } from '../windowText';
import { WindowBadges } from './WindowBadges';

/** Reaches the peak on each side of the turn. */
const CURVE_REACH_MS = 4 * HOUR_MS;

function TurnCurve({
  details: { point, slack, limitMps },
}: {
  details: WindowDetails;
}): ReactElement {
  const { timeMs } = slack;
  const curve = useMemo(
    () =>
      createCardCurve(
        point,
        { startTimeMs: timeMs - CURVE_REACH_MS, endTimeMs: timeMs + CURVE_REACH_MS },
        limitMps,
      ),
    [point, timeMs, limitMps],
  );
  return (
    <View>
      <CurrentCurve {...curve} height={84} markerTimeMs={timeMs} />
      <View aria-hidden>
        <SplitLine>
          {[curve.startTimeMs, curve.endTimeMs].map((edgeMs) => (
            <AppText key={edgeMs} variant="caption" color="secondaryText">
              {formatTime(edgeMs)}
            </AppText>
          ))}
        </SplitLine>
      </View>
    </View>
  );
}

export function WindowSummary({ details }: { details: WindowDetails }): ReactElement {
  const { target, point, slack } = details;
  const { timeMs, window } = slack;
  const nowMs = useNowMs();
  const hasCurve = useIsAllowed('dayCurve');
  const daylight = getDaylight(getCalendarDate(timeMs), target);
  return (
    <Card isPadded>
      <View style={styles.text}>
        <View style={styles.time}>
          <AppText variant="figure">{formatTime(timeMs)}</AppText>
          <AppText color="secondaryText">{formatUncertainty(point.confidence)}</AppText>
        </View>
        {Math.abs(timeMs - nowMs) < DAY_MS && (
          <AppText color={timeMs < nowMs ? 'secondaryText' : 'slack'} isBold>
            {formatCountdown(slack, nowMs)}
          </AppText>
        )}
        <SpokenText>{formatSlackWindow(slack)}</SpokenText>
        <SpokenText variant="secondary" color="secondaryText">
          {formatSlackType(slack.type)}
        </SpokenText>
      </View>
      {window && <WindowBadges edges={window} daylight={daylight} confidence={point.confidence} />}
      {hasCurve && <TurnCurve details={details} />}
      <WindowForecast point={point} slack={slack} />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2 },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
