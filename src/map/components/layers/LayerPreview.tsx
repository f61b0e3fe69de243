import { type ReactElement, useId } from 'react';
import Svg, { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { ColorScheme } from '@/ui/palette';
import { useAppColorScheme, usePalette } from '@/ui/theme';

import {
  type ColorRamp,
  CURRENT_SPEED_RAMP,
  DRYING_BANK_CLASS,
  SEABED_CLASSES,
  STORM_RISK_CLASSES,
  WAVE_HEIGHT_RAMP,
  WIND_SPEED_RAMP,
} from '../../protocol/legends';
import type { CurrentMode, WeatherLayer } from '../../protocol/messages';

export type PreviewName = CurrentMode | Exclude<WeatherLayer, 'none'> | 'seabed' | 'banks';

const LAND_PATH =
  'M-2-2H52C50 8 41 12 37 24C30 19 14 22-2 34ZM102 66H76C70 56 62 50 57 40C70 41 86 46 102 42Z';
const STREAM_PATH =
  'M22 58l7-7M33 57l6-8M30 43l8-7M43 44l6-9M43 29l9-6M55 31l10-4M58 16l9-5M71 22l9-2M72 33l9 0M74 9l8-3M86 15l7-1M88 28l7 0M11 51l7-5';
const SWELL_PATH =
  'M2 44q14 1 24 16M10 35q20 2 32 24M28 31q16 4 24 20M48 20q10 4 14 14M62 8q10 8 12 22';
const BOLT_PATH = 'M52 18l-9 15h7l-3 13 11-17h-7l4-11z';
const ARROW_PATH = 'M-6-1H1V-3.4L6.5 0L1 3.4V1H-6Z';
/** x, y, rotation in degrees and the index of the ramp's stop. */
const ARROWS = [
  [16, 50, -35, 1],
  [33, 53, -52, 2],
  [33, 37, -42, 3],
  [47, 38, -55, 5],
  [51, 23, -35, 4],
  [66, 29, -12, 3],
  [67, 12, -25, 1],
  [85, 30, 0, 1],
  [85, 14, -12, 0],
];

function getGradientColors(name: PreviewName, colorScheme: ColorScheme): string[] {
  const ramps: Partial<Record<PreviewName, ColorRamp>> = {
    color: CURRENT_SPEED_RAMP,
    flow: CURRENT_SPEED_RAMP,
    wind: WIND_SPEED_RAMP.slice(0, 3),
    waves: WAVE_HEIGHT_RAMP.slice(0, 5),
  };
  return name === 'storm'
    ? Object.values(STORM_RISK_CLASSES).map(({ colors }) => colors[colorScheme])
    : (ramps[name] ?? []).map(({ color }) => color);
}

function renderSymbols(
  name: PreviewName,
  colorScheme: ColorScheme,
): ReactElement | ReactElement[] | null {
  switch (name) {
    case 'arrows':
    case 'wind':
      return ARROWS.map(([x, y, rotationDeg, stopIndex]) => (
        <Path
          key={`${x} ${y}`}
          d={ARROW_PATH}
          fill={name === 'wind' ? '#FFFFFF' : CURRENT_SPEED_RAMP[stopIndex].color}
          transform={`translate(${x} ${y}) rotate(${name === 'wind' ? -20 : rotationDeg})`}
        />
      ));
    case 'flow':
    case 'waves':
      return (
        <Path
          d={name === 'flow' ? STREAM_PATH : SWELL_PATH}
          fill="none"
          stroke="#FFFFFF"
          strokeOpacity={0.85}
          strokeWidth={1.3}
          strokeLinecap="round"
        />
      );
    case 'storm':
      return <Path d={BOLT_PATH} fill="#FFFFFF" />;
    case 'seabed':
      return (
        <G>
          <Path d="M0 0H100V64H0Z" fill={SEABED_CLASSES.sand.colors[colorScheme]} />
          <Path d="M66 0C62 14 78 26 100 22V0Z" fill={SEABED_CLASSES.mud.colors[colorScheme]} />
          <Path
            d="M58 44C62 30 84 28 100 33V50Z"
            fill={SEABED_CLASSES.seagrass.colors[colorScheme]}
          />
          <Path
            d="M0 44C16 34 30 44 42 32C46 22 30 10 0 20Z"
            fill={SEABED_CLASSES.reef.colors[colorScheme]}
          />
        </G>
      );
    case 'banks':
      return (
        <Path
          d="M0 44C14 30 34 36 44 26C50 16 62 12 62 0H0ZM52 40C60 28 80 36 100 30V64H68ZM72 16c6-8 18-7 19-1s-22 9-19 1z"
          fill={DRYING_BANK_CLASS.colors[colorScheme]}
        />
      );
    case 'color':
      return null;
  }
}

/** An illustration of a layer over an imaginary entrance, in the layer's own colours. */
export function LayerPreview({ name }: { name: PreviewName }): ReactElement {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const gradientId = useId().replace(/\W/g, '');
  const colors = getGradientColors(name, colorScheme).reverse();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 64" preserveAspectRatio="xMidYMid slice">
      <Rect width={100} height={64} fill={palette.shallowWater} fillOpacity={0.7} />
      {colors.length > 0 && (
        <>
          <Defs>
            <RadialGradient id={gradientId} cx={46} cy={34} r={50} gradientUnits="userSpaceOnUse">
              {colors.map((color, index) => (
                <Stop key={color} offset={(index / (colors.length - 1)) ** 1.3} stopColor={color} />
              ))}
            </RadialGradient>
          </Defs>
          <Rect width={100} height={64} fill={`url(#${gradientId})`} />
        </>
      )}
      {renderSymbols(name, colorScheme)}
      <Path d={LAND_PATH} fill={palette.land} stroke={palette.shoreline} strokeWidth={0.7} />
    </Svg>
  );
}
