import type { ReactElement } from 'react';

import { useSettings } from '@/settings/settingsStore';
import { AppText } from '@/ui/AppText';
import { convertSpeed } from '@/units/speed';

import {
  CURRENT_SPEED_RAMP,
  STORM_RISK_CLASSES,
  UNKNOWN_WEATHER_CLASS,
  WAVE_HEIGHT_RAMP,
  WIND_AGAINST_CURRENT_CLASS,
  WIND_SPEED_RAMP,
} from '../../protocol/legends';
import type { WeatherLayer } from '../../protocol/messages';
import { ClassLegend, type LegendEntry } from './ClassLegend';
import { RampLegend } from './RampLegend';

const WEATHER_CAPTIONS: Record<Exclude<WeatherLayer, 'none'>, string> = {
  wind: 'Wind · G is gusts',
  waves: 'Waves · estimated',
  storm: 'Storm risk · not a warning',
};

const WEATHER_ENTRIES: LegendEntry[] = [
  { ...WIND_AGAINST_CURRENT_CLASS, kind: 'hatch' },
  UNKNOWN_WEATHER_CLASS,
];

/** The legend of whatever colours the water: the current, or the weather layer over it. */
export function LayerLegend({ weatherLayer }: { weatherLayer: WeatherLayer }): ReactElement {
  const { speedUnit } = useSettings();
  const speedProps = {
    unit: speedUnit,
    convertValue: (speedMps: number) => convertSpeed(speedMps, speedUnit),
  };
  if (weatherLayer === 'none')
    return <RampLegend label="Current speed" ramp={CURRENT_SPEED_RAMP} {...speedProps} />;
  return (
    <>
      <AppText variant="caption" isBold maxFontSizeMultiplier={1.4}>
        {WEATHER_CAPTIONS[weatherLayer]}
      </AppText>
      {weatherLayer === 'wind' && (
        <RampLegend label="Wind speed" ramp={WIND_SPEED_RAMP} {...speedProps} />
      )}
      {weatherLayer === 'waves' && (
        <RampLegend
          label="Wave height"
          ramp={WAVE_HEIGHT_RAMP}
          unit="m"
          convertValue={(heightM) => heightM}
        />
      )}
      <ClassLegend
        entries={[
          ...(weatherLayer === 'storm' ? Object.values(STORM_RISK_CLASSES) : []),
          ...WEATHER_ENTRIES,
        ]}
      />
    </>
  );
}
