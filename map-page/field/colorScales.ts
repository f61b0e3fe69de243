import {
  CURRENT_SPEED_RAMP,
  STORM_RISK_CLASSES,
  WAVE_HEIGHT_RAMP,
  WIND_AGAINST_CURRENT_CLASS,
  WIND_SPEED_RAMP,
  type ColorRamp,
} from '@/map/protocol/legends';
import { getStormRisk } from '@/prediction/weather/hazards';
import type { ColorScheme } from '@/ui/palette';
import { convertMpsToKnots } from '@/units/speed';

import type { ColorScale } from './colorField';
import { getRampMaximum, parseHexColor, sampleRamp } from './colorRamp';

const MAX_OPACITY = 0.9;
/** Wind and CAPE vary little over a view, so the chart shows through to give them shape. */
const WEATHER_OPACITY = 0.55;

/** With this maximum, 500 and 1500 J/kg fall exactly on entries of the colour table. */
const MAX_CAPE_J_PER_KG = 2550;

function createRampScale(ramp: ColorRamp, getOpacity: ColorScale['getOpacity']): ColorScale {
  const getColor: ColorScale['getColor'] = (value) => sampleRamp(ramp, value);
  return { maxValue: getRampMaximum(ramp), getColor, getOpacity };
}

/** Fades out towards slack water, so that the chart shows where little is running. */
export const CURRENT_SCALE = createRampScale(
  CURRENT_SPEED_RAMP,
  (speedMps) => MAX_OPACITY * (1 - Math.exp(-((convertMpsToKnots(speedMps) / 0.55) ** 2))),
);

export const WIND_SCALE = createRampScale(WIND_SPEED_RAMP, () => WEATHER_OPACITY);

export const WAVE_SCALE = createRampScale(WAVE_HEIGHT_RAMP, () => MAX_OPACITY);

export function createStormScale(colorScheme: ColorScheme): ColorScale {
  return {
    maxValue: MAX_CAPE_J_PER_KG,
    getColor: (capeJPerKg) =>
      parseHexColor(STORM_RISK_CLASSES[getStormRisk(capeJPerKg)].colors[colorScheme]),
    getOpacity: () => WEATHER_OPACITY,
  };
}

export function createWindAgainstCurrentScale(colorScheme: ColorScheme): ColorScale {
  const color = parseHexColor(WIND_AGAINST_CURRENT_CLASS.colors[colorScheme]);
  return { maxValue: 1, getColor: () => color, getOpacity: () => 1, isHatched: true };
}
