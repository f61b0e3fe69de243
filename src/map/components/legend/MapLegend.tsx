import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GlassSurface } from '@/ui/GlassSurface';
import { GUTTER, MIN_TOUCH_SIZE } from '@/ui/theme';

import { SEABED_CLASSES } from '../../protocol/legends';
import { useVisibleLayers } from '../../useVisibleLayers';
import { ClassLegend } from './ClassLegend';
import { LayerLegend } from './LayerLegend';

export function MapLegend(): ReactElement {
  const { weatherLayer, isSeabedVisible } = useVisibleLayers();
  return (
    <GlassSurface
      style={[styles.legend, (isSeabedVisible || weatherLayer !== 'none') && styles.wide]}
    >
      <LayerLegend weatherLayer={weatherLayer} />
      {isSeabedVisible && weatherLayer === 'none' && (
        <ClassLegend entries={Object.values(SEABED_CLASSES)} />
      )}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  legend: {
    width: 208,
    gap: 7,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: 8,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  wide: { width: 276, flexShrink: 1 },
});
