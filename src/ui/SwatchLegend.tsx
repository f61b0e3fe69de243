import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { usePalette } from './theme';

/** A chart's colour key. It is hidden from screen readers, which get the chart's own summary. */
export function SwatchLegend({
  items,
}: {
  items: { label: string; color: string }[];
}): ReactElement {
  const borderColor = usePalette().separator;
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color, borderColor }]} />
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    paddingHorizontal: 8,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 10, height: 10, borderRadius: 3, borderWidth: StyleSheet.hairlineWidth },
});
