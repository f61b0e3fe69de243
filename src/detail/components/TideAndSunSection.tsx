import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import type { PredictionPoint } from '@/prediction/predictionPoint';
import { findTideEvents, getSpringNeapPhase, getTideLevel } from '@/prediction/tides';
import { useNowMs } from '@/services/clockStore';
import { getDaylight } from '@/time/daylight';
import { formatDate, formatTime } from '@/time/formatTime';
import { getDayRange, getInstantMs } from '@/time/melbourneTime';
import { AppText } from '@/ui/AppText';
import { Icon, type IconName } from '@/ui/Icon';
import { RowGroup } from '@/ui/RowGroup';
import { GUTTER } from '@/ui/theme';
import { formatHeight } from '@/units/length';

import { SPRING_NEAP_TEXTS } from '../detailText';
import type { SelectedDay } from '../useSelectedDay';

interface Fact {
  icon: IconName;
  label: string;
  value: string;
}

function FactGrid({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {facts.map(({ icon, label, value }) => (
        <View key={label + value} accessible style={styles.fact}>
          <View style={styles.label}>
            <Icon name={icon} size={15} color="secondaryText" />
            <AppText variant="caption" color="secondaryText" style={styles.labelText}>
              {label}
            </AppText>
          </View>
          <AppText isBold>{value}</AppText>
        </View>
      ))}
    </View>
  );
}

interface TideAndSunSectionProps {
  point: PredictionPoint;
  selectedDay: SelectedDay;
}

export function TideAndSunSection({ point, selectedDay }: TideAndSunSectionProps): ReactElement {
  const { date, today } = selectedDay;
  const { heightM, trend } = getTideLevel(point, useNowMs());
  const { startTimeMs, endTimeMs } = getDayRange(date);
  const tideEvents = useIsAllowed('dayCurve') ? findTideEvents(point, startTimeMs, endTimeMs) : [];
  const { sunriseTimeMs, sunsetTimeMs } = getDaylight(date, point.position);
  const phaseText = SPRING_NEAP_TEXTS[getSpringNeapPhase(point, getInstantMs(date, '12:00'))];

  const levelFact: Fact = {
    icon: trend === 'rising' ? 'trending-up' : 'trending-down',
    label: 'Tide now',
    value: `${formatHeight(heightM)}, ${trend}`,
  };
  const phaseFact: Fact = { icon: 'moon-outline', label: phaseText.meaning, value: phaseText.name };
  const eventFacts = tideEvents.map((event): Fact => ({
    icon: event.type === 'high' ? 'arrow-up' : 'arrow-down',
    label: `${event.type === 'high' ? 'High' : 'Low'} water ${formatHeight(event.heightM)}`,
    value: formatTime(event.timeMs),
  }));
  const sunFacts: Fact[] = [
    { icon: 'sunny-outline', label: 'Sunrise', value: formatTime(sunriseTimeMs) },
    { icon: 'partly-sunny-outline', label: 'Sunset', value: formatTime(sunsetTimeMs) },
  ];
  return (
    <RowGroup
      title={`Tide and sun · ${date === today ? 'today' : formatDate(date, today)}`}
      footnote="Heights are above chart datum."
    >
      <FactGrid facts={date === today ? [levelFact, phaseFact] : [phaseFact]} />
      {eventFacts.length > 0 && <FactGrid facts={eventFacts} />}
      <FactGrid facts={sunFacts} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingLeft: GUTTER,
    paddingVertical: 12,
  },
  fact: { width: '50%', gap: 2, paddingRight: 6 },
  label: { flexDirection: 'row', gap: 4 },
  labelText: { flex: 1 },
});
