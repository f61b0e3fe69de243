import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import { openPaywall } from '@/billing/openPaywall';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { GUTTER } from '@/ui/theme';
import { ForecastStatus } from '@/weather/components/ForecastStatus';
import { useForecast } from '@/weather/useForecast';

import { updateLayerChoices } from '../../mapViewStore';
import { CONTOUR_COLORS, DRYING_BANK_CLASS, SEABED_CLASSES } from '../../protocol/legends';
import type { WeatherLayer } from '../../protocol/messages';
import { useVisibleLayers } from '../../useVisibleLayers';
import { ClassLegend, type LegendEntry } from '../legend/ClassLegend';
import { LayerTile } from './LayerTile';

const CURRENT_MODES = [
  ['arrows', 'Arrows'],
  ['color', 'Colour'],
  ['flow', 'Flow'],
] as const;

const WEATHER_LAYERS = [
  ['wind', 'Wind'],
  ['waves', 'Waves'],
  ['storm', 'Storm risk'],
] as const;

const DEPTH_ENTRIES: LegendEntry[] = [
  { label: 'Surveyed depth', colors: CONTOUR_COLORS, kind: 'line' },
  { label: 'Estimated depth', colors: CONTOUR_COLORS, kind: 'dashes' },
];

function TileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

export function LayersScreen(): ReactElement {
  const { currentMode, weatherLayer, isSeabedVisible, areDryingBanksVisible } = useVisibleLayers();
  const isWeatherAllowed = useIsAllowed('weather');
  const { grid } = useForecast();

  function toggleWeatherLayer(layer: WeatherLayer): void {
    if (isWeatherAllowed)
      updateLayerChoices({ weatherLayer: layer === weatherLayer ? 'none' : layer });
    else openPaywall('weather');
  }

  return (
    <Sheet title="Map layers">
      <RowGroup title="Current">
        <TileRow>
          {CURRENT_MODES.map(([mode, label]) => (
            <LayerTile
              key={mode}
              name={mode}
              label={label}
              role="radio"
              isSelected={mode === currentMode && weatherLayer === 'none'}
              onPress={() => updateLayerChoices({ currentMode: mode, weatherLayer: 'none' })}
            />
          ))}
        </TileRow>
      </RowGroup>
      <RowGroup title="Weather, 48 hours">
        <TileRow>
          {WEATHER_LAYERS.map(([layer, label]) => (
            <LayerTile
              key={layer}
              name={layer}
              label={label}
              role="radio"
              isSelected={layer === weatherLayer}
              isLocked={!isWeatherAllowed}
              isDisabled={isWeatherAllowed && !grid}
              onPress={() => toggleWeatherLayer(layer)}
            />
          ))}
        </TileRow>
        {isWeatherAllowed && (
          <View style={styles.legend}>
            <ForecastStatus />
          </View>
        )}
      </RowGroup>
      <RowGroup
        title="Chart"
        footnote="Contours are 5 m apart, below chart datum. Depths and banks in most of Western Port, and depths in the north of Port Phillip, are estimated. Not for navigation."
      >
        <TileRow>
          <LayerTile
            name="seabed"
            label="Seabed"
            role="checkbox"
            isSelected={isSeabedVisible}
            onPress={() => updateLayerChoices({ isSeabedVisible: !isSeabedVisible })}
          />
          <LayerTile
            name="banks"
            label="Drying banks"
            role="checkbox"
            isSelected={areDryingBanksVisible}
            onPress={() => updateLayerChoices({ areDryingBanksVisible: !areDryingBanksVisible })}
          />
        </TileRow>
        <View style={styles.legend}>
          <ClassLegend entries={Object.values(SEABED_CLASSES)} />
        </View>
        <View style={styles.legend}>
          <ClassLegend entries={[DRYING_BANK_CLASS, ...DEPTH_ENTRIES]} />
        </View>
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 4, padding: 8 },
  legend: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});
