import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conditions } from '@/prediction/weather/conditions';
import { useSettings } from '@/settings/settingsStore';
import { formatForSpeech, formatWindowRange } from '@/slack/slackText';
import { HOUR_MS } from '@/time/durations';
import { formatHour } from '@/time/formatTime';
import type { DayRange } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { applyOpacity } from '@/ui/palette';
import { GUTTER, RADII, usePalette } from '@/ui/theme';

import { formatOpposingWind, formatWind, preventFigureBreaks } from '../conditionsText';
import type { WindEpisode } from '../windEpisodes';

interface OpposingWindSummaryProps {
  hours: Conditions[];
  episodes: WindEpisode[];
  dayRange: DayRange;
}

/** Claims no more than the forecast's known hours show. */
function formatAbsence(hours: Conditions[], { startTimeMs, endTimeMs }: DayRange): string {
  if (hours.some(({ wind }) => wind === null)) {
    return 'The wind is unknown for some hours, so wind against current cannot be ruled out.';
  }
  const firstTimeMs = hours[0].timeMs;
  const lastTimeMs = hours[hours.length - 1].timeMs;
  const fromText = firstTimeMs > startTimeMs ? ` from ${formatHour(firstTimeMs)}` : '';
  const untilText = lastTimeMs + HOUR_MS < endTimeMs ? ` up to ${formatHour(lastTimeMs)}` : '';
  return `No wind against current is forecast${fromText + untilText || ' this day'}.`;
}

export function OpposingWindSummary({
  hours,
  episodes,
  dayRange,
}: OpposingWindSummaryProps): ReactElement {
  const backgroundColor = applyOpacity(usePalette().danger, 0.08);
  const { speedUnit } = useSettings();
  return (
    <View style={styles.container}>
      {episodes.length === 0 && (
        <AppText variant="secondary">{formatAbsence(hours, dayRange)}</AppText>
      )}
      {episodes.map((episode) => {
        const title = formatOpposingWind(episode.stream);
        const range = formatWindowRange(episode, dayRange.startTimeMs).replaceAll(':00', '');
        const windText = formatWind(episode.strongestWind, speedUnit);
        return (
          <View
            key={episode.startTimeMs}
            accessible
            aria-label={formatForSpeech(`${title}, about ${range}, ${windText}`)}
            style={[styles.episode, { backgroundColor }]}
          >
            <Icon name="warning" color="danger" />
            <View style={styles.text}>
              <AppText isBold color="danger">
                {title}
              </AppText>
              <AppText variant="secondary">
                About {range} · {preventFigureBreaks(windText)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
  episode: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  text: { flex: 1, gap: 2 },
});
