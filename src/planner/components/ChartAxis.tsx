import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '@/time/formatTime';
import { AppText } from '@/ui/AppText';
import { Icon, type IconName } from '@/ui/Icon';
import { SplitLine } from '@/ui/SplitLine';
import { RADII, usePalette } from '@/ui/theme';

import type { PlanDay } from '../planDay';
import { getDayOffset } from './DayBackdrop';

export const CHART_INSET = 12;
const TICK_WIDTH = 60;

function SunTime({
  icon,
  name,
  timeMs,
}: {
  icon: IconName;
  name: string;
  timeMs: number;
}): ReactElement {
  return (
    <View style={styles.sunTime}>
      <Icon name={icon} size={14} color="secondaryText" />
      <AppText variant="caption" color="secondaryText">
        {name} {formatTime(timeMs)}
      </AppText>
    </View>
  );
}

/** The hour labels. The first axis is also the top of the chart's card. */
export function ChartAxis({ day, isFirst }: { day: PlanDay; isFirst: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.axis,
        isFirst && styles.cardTop,
        { backgroundColor: palette.card, borderColor: palette.separator },
      ]}
    >
      {isFirst && (
        <View style={styles.sunTimes}>
          <SplitLine>
            <SunTime icon="sunny" name="Sunrise" timeMs={day.sunriseTimeMs} />
            <SunTime icon="moon" name="Sunset" timeMs={day.sunsetTimeMs} />
          </SplitLine>
        </View>
      )}
      <View aria-hidden style={styles.ticks}>
        {day.ticks.map(({ timeMs, label }) => (
          <AppText
            key={label}
            variant="caption"
            isBold
            maxFontSizeMultiplier={1.2}
            style={[styles.tick, { left: getDayOffset(day, timeMs) }]}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { paddingTop: 8, borderBottomWidth: StyleSheet.hairlineWidth },
  cardTop: { paddingTop: 12, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  sunTimes: { paddingHorizontal: CHART_INSET, paddingBottom: 8 },
  sunTime: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  ticks: { height: 22 },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    textAlign: 'center',
  },
});
