import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClockChange } from '@/detail/detailText';
import { useNowMs } from '@/services/clockStore';
import { ActionButton } from '@/ui/ActionButton';
import { AppText } from '@/ui/AppText';
import { applyOpacity } from '@/ui/palette';
import { SwatchLegend } from '@/ui/SwatchLegend';
import { RADII, usePalette } from '@/ui/theme';
import { formatInteger } from '@/units/count';

import { isWithinDay, type PlanDay } from '../planDay';
import { STREAM_OPACITY, UNMATCHED_OPACITY } from './LanePlot';

interface ChartLegendProps {
  day: PlanDay;
  isFiltered: boolean;
  hiddenLaneCount: number;
  onExpand(): void;
}

/** The bottom of the chart's card. */
export function ChartLegend({
  day,
  isFiltered,
  hiddenLaneCount,
  onExpand,
}: ChartLegendProps): ReactElement {
  const palette = usePalette();
  const isToday = isWithinDay(day, useNowMs());
  const clockChangeText = formatClockChange(day);
  const filteredColor = applyOpacity(palette.secondaryText, UNMATCHED_OPACITY);
  return (
    <View style={[styles.legend, { backgroundColor: palette.card }]}>
      <SwatchLegend
        items={[
          { label: 'Window', color: palette.slack },
          { label: 'Flood', color: applyOpacity(palette.flood, STREAM_OPACITY) },
          { label: 'Ebb', color: applyOpacity(palette.ebb, STREAM_OPACITY) },
          { label: 'Night', color: palette.night },
          ...(isToday ? [{ label: 'Now', color: palette.text }] : []),
          ...(isFiltered ? [{ label: 'Filtered out', color: filteredColor }] : []),
        ]}
      />
      {clockChangeText && (
        <AppText variant="caption" color="warning" isBold style={styles.clockChange}>
          {clockChangeText}
        </AppText>
      )}
      {hiddenLaneCount > 0 && (
        <ActionButton
          kind="plain"
          label={`Show ${formatInteger(hiddenLaneCount)} more`}
          onPress={onExpand}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    gap: 4,
    paddingVertical: 12,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  clockChange: { textAlign: 'center' },
  button: { marginBottom: -12 },
});
