import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import type { Slack } from '@/prediction/slacks';
import { useSettings } from '@/settings/settingsStore';
import { formatForSpeech } from '@/slack/slackText';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';

import {
  formatConditions,
  formatOpposingWind,
  formatStormRisk,
  preventFigureBreaks,
} from '../conditionsText';
import { useForecast } from '../useForecast';
import { getWindowConditions } from '../windowConditions';

interface WindowForecastProps {
  point: PredictionPoint;
  slack: Slack;
}

/** Wind, waves and hazards at one slack. Renders nothing without the tier or a forecast for it. */
export function WindowForecast({ point, slack }: WindowForecastProps): ReactElement | null {
  const isAllowed = useIsAllowed('weather');
  const { grid } = useForecast();
  const { speedUnit } = useSettings();
  const forecast = useMemo(
    () => (isAllowed && grid ? getWindowConditions(point, grid, slack) : null),
    [isAllowed, grid, point, slack],
  );
  if (!forecast) return null;

  const { conditions, opposedStream } = forecast;
  const { stormRisk } = conditions;
  const text = formatConditions(conditions, speedUnit);
  return (
    <View style={styles.container}>
      <AppText variant="secondary" color="secondaryText" aria-label={formatForSpeech(text)}>
        {preventFigureBreaks(text)}
      </AppText>
      {opposedStream && (
        <Badge label={formatOpposingWind(opposedStream)} color="danger" icon="warning" />
      )}
      {stormRisk !== 'low' && (
        <Badge label={formatStormRisk(stormRisk)} color="warning" icon="thunderstorm" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'flex-start', gap: 4 } });
