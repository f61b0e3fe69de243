import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCurrent } from '@/prediction/current';
import type { Position } from '@/prediction/geometry';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { useIsInForeground } from '@/services/appLifecycle';
import { useNowMs } from '@/services/clockStore';
import { useServices } from '@/services/services';
import { getTidalModel } from '@/services/tidalModelStore';
import { useSettings } from '@/settings/settingsStore';
import { SECOND_MS } from '@/time/durations';
import { AppText } from '@/ui/AppText';
import { DirectionArrow } from '@/ui/DirectionArrow';
import { GlassSurface } from '@/ui/GlassSurface';
import { playSuccessHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { GUTTER } from '@/ui/theme';
import { formatDistance } from '@/units/length';
import { formatSpeed } from '@/units/speed';

import { stopRecording } from '../recorder';
import type { RecordingProgress } from '../recordingStore';
import { formatElapsedTime } from '../trackText';
import { TrackStatistic } from './TrackStatistic';

/** With no usable fix for this long, the position is no longer presented as the present one. */
const SIGNAL_TIMEOUT_MS = 30 * SECOND_MS;

/** The exact time, updated each second. */
function useTickingTimeMs(): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return timeMs;
}

function CurrentStatistic({ position }: { position: Position }): ReactElement {
  const { speedUnit } = useSettings();
  const nowMs = useNowMs();
  const point = getPredictionPoint(getTidalModel(), position);
  const current = point && getCurrent(point, nowMs);
  if (!current || current.isDry) {
    return <TrackStatistic label="Current" value={current ? 'Dry' : 'No data'} />;
  }
  return (
    <TrackStatistic
      label="Current"
      value={formatSpeed(current.speedMps, speedUnit)}
      icon={<DirectionArrow directionDeg={current.directionDeg} color={current.stream} />}
    />
  );
}

function LiveRecordingCard({ progress }: { progress: RecordingProgress }): ReactElement {
  const services = useServices();
  const timeMs = useTickingTimeMs();
  const { startTimeMs, distanceM, position, lastFixReceivedAtMs } = progress;
  const hasSignal =
    lastFixReceivedAtMs !== null && timeMs - lastFixReceivedAtMs <= SIGNAL_TIMEOUT_MS;

  async function handleStop(): Promise<void> {
    const trackId = await stopRecording(services);
    if (!trackId) return;
    playSuccessHaptic();
    router.push(`/track/${trackId}`);
  }

  return (
    <GlassSurface style={styles.card}>
      <View style={styles.content}>
        <View style={styles.statistics}>
          <TrackStatistic label="Time" value={formatElapsedTime(timeMs - startTimeMs)} />
          <TrackStatistic label="Distance" value={formatDistance(distanceM)} />
          {hasSignal && position ? (
            <CurrentStatistic position={position} />
          ) : (
            <TrackStatistic label="Current" value="–" />
          )}
        </View>
        {!hasSignal && (
          <AppText variant="caption" color="warning" isBold aria-live="polite">
            Waiting for a GPS signal
          </AppText>
        )}
      </View>
      <IconButton
        icon="stop"
        label="Stop recording"
        color="onAccent"
        background="track"
        onPress={() => void handleStop()}
      />
    </GlassSurface>
  );
}

/** Renders nothing in the background, where a recording may run for hours with the screen off. */
export function RecordingCard({ progress }: { progress: RecordingProgress }): ReactElement | null {
  return useIsInForeground() ? <LiveRecordingCard progress={progress} /> : null;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingLeft: GUTTER,
    paddingRight: 10,
  },
  content: { flex: 1, gap: 2 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
});
