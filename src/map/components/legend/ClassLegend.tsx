import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '@/ui/AppText';
import { useAppColorScheme, usePalette } from '@/ui/theme';

import type { LegendClass } from '../../protocol/legends';

type SwatchKind = 'fill' | 'hatch' | 'line' | 'dashes';

export interface LegendEntry extends LegendClass {
  kind?: SwatchKind;
}

const STROKE_PATHS: Record<SwatchKind, string | null> = {
  fill: null,
  hatch: 'M0 6L6 0M0 12L12 0M4 14L18 0M10 14L18 6',
  line: 'M0 7H18',
  dashes: 'M0 7h4m3 0h4m3 0h4',
};

export function ClassLegend({ entries }: { entries: LegendEntry[] }): ReactElement {
  const colorScheme = useAppColorScheme();
  const palette = usePalette();
  return (
    <View style={styles.legend}>
      {entries.map(({ label, colors, kind = 'fill' }) => {
        const strokePath = STROKE_PATHS[kind];
        return (
          <View key={label} style={styles.entry}>
            <Svg width={18} height={14}>
              {strokePath ? (
                <Path d={strokePath} stroke={colors[colorScheme]} strokeWidth={1.75} />
              ) : (
                <Rect
                  x={0.5}
                  y={0.5}
                  width={17}
                  height={13}
                  rx={4}
                  fill={colors[colorScheme]}
                  stroke={palette.separator}
                />
              )}
            </Svg>
            <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.label}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 5 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
