import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLabelLeft } from '@/detail/chartScale';
import { findDrySpans } from '@/prediction/drying';
import {
  getPredictionPoint,
  NO_CURRENT_DATA_MESSAGE,
  type PredictionPoint,
} from '@/prediction/predictionPoint';
import { useNowMs } from '@/services/clockStore';
import { getTidalModel } from '@/services/tidalModelStore';
import { formatForSpeech, formatUncertainty, formatWindowRange } from '@/slack/slackText';
import { formatTime } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { MIN_TOUCH_SIZE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { WindowFilters } from '../filterStore';
import { openSiteAtTime } from '../openSiteAtTime';
import { getSpanFraction, isWithinDay, type PlanDay } from '../planDay';
import { type PlannedWindow, planWindows, type TargetPlan } from '../plannedWindows';
import { CHART_INSET } from './ChartAxis';
import { DayBackdrop, getDayOffset } from './DayBackdrop';
import { LanePlot, PLOT_HEIGHT } from './LanePlot';

const TIME_LABEL_WIDTH = 48;
const MAX_HEADING_FONT_SCALE = 1.5;

interface ChartLaneProps {
  plan: TargetPlan;
  day: PlanDay;
  filters: WindowFilters;
  width: number;
  /** A short chart has room for the time of each turn. */
  hasTimeLabels: boolean;
}

function WindowButton({
  window,
  day,
  width,
}: {
  window: PlannedWindow;
  day: PlanDay;
  width: number;
}): ReactElement {
  const startX = getSpanFraction(day, window.span.startTimeMs) * width;
  const endX = getSpanFraction(day, window.span.endTimeMs) * width;
  const buttonWidth = Math.max(MIN_TOUCH_SIZE, endX - startX);
  return (
    <Touchable
      aria-label={formatForSpeech(
        `${window.target.name}, ${formatWindowRange(window.edges, day.startTimeMs)}`,
      )}
      onPress={() => openSiteAtTime(window.target.id, window.timeMs)}
      style={[
        styles.windowButton,
        { left: getLabelLeft((startX + endX) / 2, buttonWidth, width), width: buttonWidth },
      ]}
    />
  );
}

function NowMarker({ day }: { day: PlanDay }): ReactElement | null {
  const nowMs = useNowMs();
  const { text, card } = usePalette();
  if (!isWithinDay(day, nowMs)) return null;
  return (
    <View
      style={[
        styles.nowMarker,
        { left: getDayOffset(day, nowMs), backgroundColor: text, borderColor: card },
      ]}
    />
  );
}

function formatLaneNote(point: PredictionPoint, windows: PlannedWindow[], day: PlanDay): string {
  const isDrying = findDrySpans(point, day.startTimeMs, day.endTimeMs).length > 0;
  const prefix = isDrying ? 'Dries · ' : '';
  if (windows.length === 0) return `${prefix}No window`;
  const [{ span }] = windows;
  const isAllDay = span.startTimeMs === day.startTimeMs && span.endTimeMs === day.endTimeMs;
  return isAllDay ? 'Slow all day' : prefix + formatUncertainty(point.confidence);
}

/** One site's day. A press on a window opens that time, and elsewhere the site at noon. */
export const ChartLane = memo(function ChartLane({
  plan,
  day,
  filters,
  width,
  hasTimeLabels,
}: ChartLaneProps): ReactElement {
  const { target } = plan;
  const palette = usePalette();
  const point = getPredictionPoint(getTidalModel(), target);
  const windows = useMemo(() => planWindows(plan, day, filters), [plan, day, filters]);
  const labelledWindows = windows.filter(
    ({ isMatch, isLong, slack }) =>
      hasTimeLabels && isMatch && !isLong && slack && isWithinDay(day, slack.timeMs),
  );
  const note = point && formatLaneNote(point, windows, day);

  return (
    <View style={[styles.row, { backgroundColor: palette.card, borderColor: palette.separator }]}>
      <DayBackdrop day={day} />
      <Touchable
        aria-label={formatForSpeech(`${target.name}, ${note ?? NO_CURRENT_DATA_MESSAGE}`)}
        onPress={() => openSiteAtTime(target.id, (day.startTimeMs + day.endTimeMs) / 2)}
        style={styles.lane}
      >
        <View style={styles.heading}>
          <AppText
            variant="caption"
            isBold
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            style={styles.name}
          >
            {target.name}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          >
            {note}
          </AppText>
        </View>
        <View style={styles.plot}>
          {point ? (
            width > 0 && <LanePlot point={point} day={day} windows={windows} width={width} />
          ) : (
            <AppText variant="caption" color="secondaryText" style={styles.noData}>
              {NO_CURRENT_DATA_MESSAGE}
            </AppText>
          )}
          {point && <NowMarker day={day} />}
        </View>
        {labelledWindows.length > 0 && (
          <View style={styles.timeLabels}>
            {labelledWindows.map(({ timeMs }) => (
              <AppText
                key={timeMs}
                variant="caption"
                color="slack"
                isBold
                numberOfLines={1}
                maxFontSizeMultiplier={1.25}
                style={[
                  styles.timeLabel,
                  {
                    left: getLabelLeft(
                      getSpanFraction(day, timeMs) * width,
                      TIME_LABEL_WIDTH,
                      width,
                    ),
                  },
                ]}
              >
                {formatTime(timeMs).split(' ')[0]}
              </AppText>
            ))}
          </View>
        )}
      </Touchable>
      {windows.map((window) => (
        <WindowButton key={window.span.startTimeMs} window={window} day={day} width={width} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
  lane: { gap: 2, paddingVertical: 6 },
  heading: { flexDirection: 'row', gap: 8, paddingHorizontal: CHART_INSET },
  name: { flex: 1 },
  plot: { minHeight: PLOT_HEIGHT },
  noData: { paddingHorizontal: CHART_INSET },
  nowMarker: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: 4,
    marginLeft: -2,
    borderWidth: 1,
    borderRadius: 2,
  },
  timeLabels: { height: 16 },
  timeLabel: { position: 'absolute', width: TIME_LABEL_WIDTH, textAlign: 'center' },
  windowButton: { position: 'absolute', top: 0, bottom: 0 },
});
