import { type ReactElement, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getCurrent } from '@/prediction/current';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { useNowMs } from '@/services/clockStore';
import { useLimitMps, useSettings } from '@/settings/settingsStore';
import { formatForSpeech, formatStreamSpeed } from '@/slack/slackText';
import { getDaylight } from '@/time/daylight';
import { MINUTE_MS } from '@/time/durations';
import { formatTime } from '@/time/formatTime';
import { getInstantMs, getTimeOfDay } from '@/time/melbourneTime';
import { playTickHaptic } from '@/ui/haptics';
import { usePalette } from '@/ui/theme';
import { useLayoutWidth } from '@/ui/useLayoutWidth';

import { createChartScale, PLOT_HEIGHT } from '../chartScale';
import type { DaySummary } from '../daySummary';
import { formatSpokenCurve } from '../detailText';
import { isSlackReached, snapCursorTime } from '../scrub';
import type { SelectedDay } from '../useSelectedDay';
import { CursorReadout } from './CursorReadout';
import { DayAxis } from './DayAxis';
import { DayPlot } from './DayPlot';
import { PeakLabels } from './PeakLabels';

const MARKER_SIZE = 14;
const ACCESSIBILITY_STEP_MS = 30 * MINUTE_MS;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A drag scrubs if it first moves this far sideways, and scrolls the sheet if vertically. */
const SCRUB_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 10;

interface DayChartProps {
  point: PredictionPoint;
  day: DaySummary;
  selectedDay: SelectedDay;
}

/** The day's curve with its cursor. The cursor is local state, so a scrub renders only this. */
export function DayChart({ point, day, selectedDay }: DayChartProps): ReactElement {
  const palette = usePalette();
  const nowMs = useNowMs();
  const limitMps = useLimitMps();
  const { speedUnit } = useSettings();
  const [width, handleLayout] = useLayoutWidth();
  const [chosenTimeMs, setChosenTimeMs] = useState(selectedDay.linkedTimeMs);
  const scale = useMemo(() => createChartScale(day, limitMps, width), [day, limitMps, width]);
  const { date } = selectedDay;
  const daylight = useMemo(() => getDaylight(date, point.position), [date, point]);
  const spokenSummary = useMemo(() => formatSpokenCurve(day, speedUnit), [day, speedUnit]);

  // On another day the cursor keeps its time of day.
  const anchorTimeMs = chosenTimeMs ?? nowMs;
  const cursorTimeMs =
    anchorTimeMs >= day.startTimeMs && anchorTimeMs < day.endTimeMs
      ? anchorTimeMs
      : getInstantMs(date, getTimeOfDay(anchorTimeMs));
  const current = getCurrent(point, cursorTimeMs);
  const cursorX = scale.getX(cursorTimeMs);

  function moveCursor(fromTimeMs: number, toTimeMs: number): void {
    const snappedTimeMs = snapCursorTime(day, toTimeMs);
    if (isSlackReached(day.slacks, snapCursorTime(day, fromTimeMs), snappedTimeMs)) {
      playTickHaptic();
    }
    setChosenTimeMs(snappedTimeMs);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveCursor(cursorTimeMs, cursorTimeMs + direction * ACCESSIBILITY_STEP_MS);
  }

  function returnToNow(): void {
    setChosenTimeMs(null);
    selectedDay.returnToNow();
  }

  const pan = Gesture.Pan()
    .withTestId('curve-scrub')
    .runOnJS(true)
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    .onChange(({ x, changeX }) => moveCursor(scale.getTimeMs(x - changeX), scale.getTimeMs(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_ACTIVATION_DISTANCE)
    .onStart(({ x }) => setChosenTimeMs(snapCursorTime(day, scale.getTimeMs(x))));

  return (
    <>
      <CursorReadout
        point={point}
        current={current}
        slack={day.slacks.find(({ timeMs }) => timeMs === cursorTimeMs)}
        onReturnToNow={cursorTimeMs === nowMs ? undefined : returnToNow}
      />
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View
          accessible
          // iOS sets the adjustable trait for this value only, not for role="slider".
          accessibilityRole="adjustable"
          aria-label={spokenSummary}
          aria-valuetext={formatForSpeech(
            `${formatTime(cursorTimeMs)}, ${formatStreamSpeed(current, speedUnit)}`,
          )}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={handleLayout}
          style={styles.chart}
        >
          {width > 0 && <DayPlot day={day} daylight={daylight} scale={scale} />}
          {width > 0 && <PeakLabels peaks={day.peaks} scale={scale} cursorX={cursorX} />}
          <View
            style={[
              styles.cursor,
              {
                backgroundColor: palette.secondaryText,
                transform: [{ translateX: cursorX }],
              },
            ]}
          >
            <View
              style={[
                styles.marker,
                {
                  backgroundColor: palette.text,
                  borderColor: palette.card,
                  transform: [{ translateY: scale.getY(current.signedSpeedMps) }],
                },
              ]}
            />
          </View>
        </View>
      </GestureDetector>
      <DayAxis day={day} scale={scale} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT },
  cursor: {
    position: 'absolute',
    left: -0.5,
    width: 1,
    height: PLOT_HEIGHT,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
});
