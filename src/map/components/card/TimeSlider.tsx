import { type ReactElement, useMemo } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { PredictionPoint } from '@/prediction/predictionPoint';
import { findSlacks } from '@/prediction/slacks';
import type { TimeSpan } from '@/prediction/timeSpan';
import { useLimitMps } from '@/settings/settingsStore';
import { HOUR_MS } from '@/time/durations';
import { formatDateTime } from '@/time/formatTime';
import { playTickHaptic } from '@/ui/haptics';
import { usePalette } from '@/ui/theme';
import { useLayoutWidth } from '@/ui/useLayoutWidth';

import {
  mapTimeStore,
  scrubMapTime,
  setIsPlaying,
  stepMapTime,
  useMapTime,
} from '../../mapTimeStore';
import { CURVE_HEIGHT } from './cardLayout';
import { PointCurve } from './PointCurve';
import { SliderAxis } from './SliderAxis';

interface TimeSliderProps extends TimeSpan {
  point: PredictionPoint;
  warningSpans: TimeSpan[];
}

const KNOB_SIZE = 16;

/** The map's time slider, drawn as the curve at `point`. */
export function TimeSlider({
  point,
  startTimeMs,
  endTimeMs,
  warningSpans,
}: TimeSliderProps): ReactElement {
  const { timeMs } = useMapTime();
  const palette = usePalette();
  const limitMps = useLimitMps();
  const [width, handleLayout] = useLayoutWidth();
  const slacks = useMemo(
    () => findSlacks(point, startTimeMs, endTimeMs, limitMps),
    [point, startTimeMs, endTimeMs, limitMps],
  );
  const durationMs = endTimeMs - startTimeMs;

  function scrubToTouch({ nativeEvent }: GestureResponderEvent): void {
    const previousTimeMs = mapTimeStore.selectedTimeMs ?? timeMs;
    const nextTimeMs = startTimeMs + (nativeEvent.locationX / width) * durationMs;
    if (slacks.some((slack) => slack.timeMs < previousTimeMs !== slack.timeMs < nextTimeMs))
      playTickHaptic();
    setIsPlaying(false);
    scrubMapTime(nextTimeMs);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Map time"
      aria-valuetext={formatDateTime(timeMs)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        stepMapTime(nativeEvent.actionName === 'increment' ? HOUR_MS : -HOUR_MS)
      }
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={scrubToTouch}
      onResponderMove={scrubToTouch}
      style={styles.slider}
    >
      <PointCurve point={point} startTimeMs={startTimeMs} endTimeMs={endTimeMs} />
      <SliderAxis startTimeMs={startTimeMs} endTimeMs={endTimeMs} warningSpans={warningSpans} />
      <View
        style={[
          styles.cursor,
          { transform: [{ translateX: ((timeMs - startTimeMs) / durationMs) * width }] },
        ]}
      >
        <View style={[styles.line, { backgroundColor: palette.text }]} />
        <View
          style={[styles.knob, { backgroundColor: palette.text, borderColor: palette.floating }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // "box-only" makes the slider the target of every touch, so `locationX` is relative to it.
  slider: { flex: 1, pointerEvents: 'box-only', userSelect: 'none' },
  cursor: {
    position: 'absolute',
    left: -KNOB_SIZE / 2,
    height: CURVE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute', width: 2, height: CURVE_HEIGHT, borderRadius: 1 },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, borderRadius: KNOB_SIZE / 2, borderWidth: 2.5 },
});
