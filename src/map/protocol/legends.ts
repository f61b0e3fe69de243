/** Colours of the map's layers. The page and the native legends both read these values. */
import type { ColorScheme } from '@/ui/palette';
import { convertKnotsToMps } from '@/units/speed';

interface ColorStop {
  /** In the SI unit of the ramp's quantity. */
  value: number;
  color: string;
}

/** Stops in ascending order of `value`, starting at 0. Greater values take the last colour. */
export type ColorRamp = readonly ColorStop[];

export interface LegendClass {
  label: string;
  colors: Record<ColorScheme, string>;
}

function createRamp(step: number, colors: string[]): ColorRamp {
  return colors.map((color, index) => ({ value: index * step, color }));
}

/** Current speed in m/s, one stop per knot from 0 to 5 kn. */
export const CURRENT_SPEED_RAMP = createRamp(convertKnotsToMps(1), [
  '#4F86A8',
  '#2BB5A8',
  '#F2D04B',
  '#F58A3C',
  '#E0434F',
  '#9C2A8C',
]);

/** Wind speed in m/s, one stop per 10 kn from 0 to 40 kn. */
export const WIND_SPEED_RAMP = createRamp(convertKnotsToMps(10), [
  '#7FA8D9',
  '#4FBF9F',
  '#EBD25A',
  '#EE7F45',
  '#B5367F',
]);

/** Significant wave height in metres, one stop per 0.5 m from 0 to 3 m. */
export const WAVE_HEIGHT_RAMP = createRamp(0.5, [
  '#8FD3DE',
  '#4BA6DB',
  '#5A72D6',
  '#8F5BC9',
  '#C850AE',
  '#EE5F79',
  '#FA9A55',
]);

export const STORM_RISK_CLASSES = {
  low: { label: 'Low', colors: { light: '#A9D8C2', dark: '#2C5F52' } },
  moderate: { label: 'Moderate', colors: { light: '#F3C653', dark: '#B98A22' } },
  high: { label: 'High', colors: { light: '#D9607F', dark: '#C23F68' } },
} satisfies Record<string, LegendClass>;

/** Drawn as diagonal hatching in this colour over any weather layer. */
export const WIND_AGAINST_CURRENT_CLASS: LegendClass = {
  label: 'Wind against current',
  colors: { light: '#8C0F23', dark: '#FFE1DE' },
};

/** Drawn as a flat fill where a weather value is missing. */
export const UNKNOWN_WEATHER_CLASS: LegendClass = {
  label: 'Unknown',
  colors: { light: '#B4B9C0', dark: '#50565E' },
};

export const SEABED_CLASSES = {
  sand: { label: 'Sand', colors: { light: '#F2D782', dark: '#85733A' } },
  mud: { label: 'Mud', colors: { light: '#B7A79C', dark: '#55463F' } },
  seagrass: { label: 'Seagrass', colors: { light: '#6FBA86', dark: '#2F6E45' } },
  reef: { label: 'Reef', colors: { light: '#CE8496', dark: '#8E4660' } },
  mixed: { label: 'Mixed', colors: { light: '#C5D3DA', dark: '#34454F' } },
  /** Not filled on the map: the depth shading shows, so the swatch is a water colour. */
  unmapped: { label: 'Unmapped', colors: { light: '#D0E8F5', dark: '#132D44' } },
} satisfies Record<string, LegendClass>;

export const DRYING_BANK_CLASS: LegendClass = {
  label: 'Dries at low tide',
  colors: { light: '#C3D4A4', dark: '#3D5546' },
};

/** Depth contours: solid where surveyed, dashed over a faint stipple where estimated. */
export const CONTOUR_COLORS: Record<ColorScheme, string> = { light: '#5E96B8', dark: '#5A8CB0' };
