import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockedFeatureCard } from '@/billing/components/LockedFeatureCard';
import { useIsAllowed } from '@/billing/entitlementStore';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { SectionTitle } from '@/ui/SectionTitle';
import { GUTTER } from '@/ui/theme';

import { useForecast } from '../useForecast';
import { DayForecast, type DayForecastProps } from './DayForecast';
import { ForecastStatus } from './ForecastStatus';

/** The weather section of Site Detail, in every tier and forecast state. */
export function HourlyForecast(props: Omit<DayForecastProps, 'grid'>): ReactElement {
  const isAllowed = useIsAllowed('weather');
  const { grid } = useForecast();
  if (!isAllowed) {
    return (
      <LockedFeatureCard
        feature="weather"
        title="Wind and waves"
        description="Wind, gusts, waves and storm risk by the hour, and when the wind stands against the current."
      />
    );
  }
  return (
    <View style={styles.section}>
      <SectionTitle>Wind and waves</SectionTitle>
      <Card>
        {grid && <DayForecast {...props} grid={grid} />}
        <View style={styles.status}>
          <ForecastStatus />
        </View>
      </Card>
      {grid && (
        <AppText variant="caption" color="secondaryText" style={styles.notes}>
          The forecast comes from 25 km global models (ECMWF and NOAA), which miss local effects
          such as sea breezes. Waves are estimated on your phone and are not yet checked against
          buoys; single waves can be twice as high. Storm risk is not a warning: check the Bureau of
          Meteorology before you go.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  status: { paddingHorizontal: GUTTER, paddingVertical: 10 },
  notes: { paddingHorizontal: GUTTER },
});
