import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { findWindAgainstCurrentSpans } from '@/prediction/weather/windAgainstCurrent';
import { useNowMs } from '@/services/clockStore';
import { formatTimeWithDay } from '@/time/formatTime';
import { Badge } from '@/ui/Badge';
import { useForecast } from '@/weather/useForecast';

import { useSliderRange } from '../../mapTimeStore';
import { PlayButton } from './PlayButton';
import { TimeHeader } from './TimeHeader';
import { TimeSlider } from './TimeSlider';

export function TimeControls({ point }: { point: PredictionPoint }): ReactElement {
  const { startTimeMs, endTimeMs } = useSliderRange();
  const nowMs = useNowMs();
  const { grid } = useForecast();
  const isWeatherAllowed = useIsAllowed('weather');
  const warningSpans = useMemo(
    () =>
      grid && isWeatherAllowed
        ? findWindAgainstCurrentSpans(point, grid, startTimeMs, endTimeMs)
        : [],
    [point, grid, isWeatherAllowed, startTimeMs, endTimeMs],
  );
  const nextWarning = warningSpans.find((span) => span.endTimeMs > nowMs);
  const onsetText =
    nextWarning &&
    (nextWarning.startTimeMs <= nowMs
      ? 'now'
      : formatTimeWithDay(nextWarning.startTimeMs, nowMs).replace(':00', ''));

  return (
    <>
      <TimeHeader />
      <View style={styles.row}>
        <PlayButton />
        <TimeSlider
          point={point}
          startTimeMs={startTimeMs}
          endTimeMs={endTimeMs}
          warningSpans={warningSpans}
        />
      </View>
      {onsetText && (
        <View style={styles.warning}>
          <Badge icon="warning" color="danger" label={`Wind against current · ${onsetText}`} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  warning: { flexDirection: 'row', paddingTop: 6, paddingBottom: 2 },
});
