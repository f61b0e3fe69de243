import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockedFeatureCard } from '@/billing/components/LockedFeatureCard';
import { useIsAllowed } from '@/billing/entitlementStore';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { getHourlyConditions } from '@/prediction/weather/conditions';
import type { DayRange } from '@/time/melbourneTime';
import { RowGroup } from '@/ui/RowGroup';
import { GUTTER } from '@/ui/theme';

import { getFetchTable } from '../fetchTableStore';
import { useForecast } from '../useForecast';
import { DayForecast } from './DayForecast';
import { ForecastStatus } from './ForecastStatus';
import { ForecastTable } from './ForecastTable';

interface HourlyForecastProps {
  point: PredictionPoint;
  dayRange: DayRange;
  /** Placed between the chart and the long hourly table, in every state. */
  children?: ReactNode;
}

const LIMITS_NOTE =
  'Storm risk is not a warning: check the Bureau of Meteorology. The 25 km global models (ECMWF and NOAA) miss local effects such as sea breezes. Waves are estimates, not yet checked against buoys, and single waves can be twice as high.';

/** The weather sections of Site Detail, in every tier and forecast state. */
export function HourlyForecast({ point, dayRange, children }: HourlyForecastProps): ReactElement {
  const isAllowed = useIsAllowed('weather');
  const { grid } = useForecast();
  const { startTimeMs, endTimeMs } = dayRange;
  const hours = useMemo(
    () =>
      isAllowed && grid
        ? getHourlyConditions(point, getFetchTable(), grid, startTimeMs, endTimeMs)
        : [],
    [isAllowed, point, grid, startTimeMs, endTimeMs],
  );

  return (
    <>
      {isAllowed && (
        <RowGroup title="Wind and waves">
          <View style={styles.status}>
            <ForecastStatus />
          </View>
          {grid && <DayForecast point={point} dayRange={dayRange} grid={grid} hours={hours} />}
        </RowGroup>
      )}
      {children}
      {hours.length > 0 && (
        <RowGroup title="Forecast by the hour" footnote={LIMITS_NOTE}>
          <ForecastTable key={startTimeMs} hours={hours} dayRange={dayRange} />
        </RowGroup>
      )}
      {!isAllowed && (
        <LockedFeatureCard
          feature="weather"
          title="Wind and waves"
          description="Wind, gusts, waves and storm risk by the hour, and when the wind stands against the current."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 6 },
});
