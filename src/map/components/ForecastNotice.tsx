import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import { RIP_SITE } from '@/prediction/sites';
import { sampleWeather } from '@/prediction/weather/weatherSample';
import { useStoredValue } from '@/storage/useStoredValue';
import { Callout } from '@/ui/Callout';
import { Card } from '@/ui/Card';
import { GUTTER } from '@/ui/theme';
import { ForecastStatus } from '@/weather/components/ForecastStatus';
import { useForecast } from '@/weather/useForecast';

import { useMapTime } from '../mapTimeStore';
import { layerChoicesRecord } from '../mapViewStore';

/** Says why the chosen weather layer is missing or old. */
export function ForecastNotice(): ReactElement | null {
  const { weatherLayer } = useStoredValue(layerChoicesRecord);
  const isAllowed = useIsAllowed('weather');
  const { grid, isStale } = useForecast();
  const { timeMs } = useMapTime();
  if (!isAllowed || weatherLayer === 'none') return null;
  if (grid && !sampleWeather(grid, RIP_SITE, timeMs)) {
    return <Callout message="No forecast for this time." />;
  }
  if (grid && !isStale) return null;
  return (
    <Card style={styles.status}>
      <ForecastStatus />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: 6, paddingLeft: GUTTER, paddingRight: 8 },
});
