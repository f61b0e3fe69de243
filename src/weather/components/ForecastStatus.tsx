import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useNowMs } from '@/services/clockStore';
import { useServices } from '@/services/services';
import type { ForecastFailure } from '@/services/weatherSource';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { formatDuration } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { MIN_TOUCH_SIZE, usePalette } from '@/ui/theme';

import { refreshForecast, refreshStore } from '../forecastStore';
import { useForecast } from '../useForecast';

const FAILURE_TEXTS: Record<ForecastFailure, string> = {
  unconfigured: 'This version of Bayturn has no forecast service.',
  unreachable: 'No connection. Try again when you have reception.',
  refused: 'The forecast service is not answering. Try again later.',
  invalid: 'The forecast service sent nothing usable. Try again later.',
};

function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  return `${formatDuration(ageMs < HOUR_MS ? ageMs : Math.round(ageMs / HOUR_MS) * HOUR_MS)} ago`;
}

/** The forecast's age, or the reason that there is none, with a refresh button. */
export function ForecastStatus(): ReactElement {
  const services = useServices();
  const palette = usePalette();
  const nowMs = useNowMs();
  const { grid, isStale, isRefreshing } = useForecast();
  const { failure } = useSnapshot(refreshStore);
  const missingText = isRefreshing ? 'Getting the forecast…' : 'Forecast unavailable offline.';

  return (
    <View style={styles.row}>
      {!grid && !isRefreshing && <Icon name="cloud-offline-outline" color="secondaryText" />}
      <View style={styles.text}>
        <View style={styles.headline}>
          <AppText
            variant="secondary"
            color={grid ? 'secondaryText' : 'text'}
            aria-live={grid ? 'off' : 'polite'}
            style={styles.label}
          >
            {grid ? `Forecast updated ${formatAge(nowMs - grid.fetchedAtMs)}` : missingText}
          </AppText>
          {isStale && <Badge label="Stale" color="warning" icon="time" />}
        </View>
        {failure && !isRefreshing && (
          <AppText variant="caption" color="secondaryText" aria-live="polite">
            {FAILURE_TEXTS[failure]}
          </AppText>
        )}
      </View>
      {isRefreshing ? (
        <ActivityIndicator
          aria-label="Refreshing the forecast"
          color={palette.accent}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="refresh"
          label="Refresh forecast"
          color="accent"
          background={null}
          onPress={() => void refreshForecast(services)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  label: { flexShrink: 1 },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
