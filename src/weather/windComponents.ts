import { RADIANS_PER_DEGREE } from '@/prediction/geometry';
import type { WeatherCell } from '@/prediction/weather/weatherGrid';

/** Converts a speed and the direction that it blows from. Either null gives null components. */
export function getWindComponents(
  speedMps: number | null,
  fromDeg: number | null,
): Pick<WeatherCell, 'u10Mps' | 'v10Mps'> {
  if (speedMps === null || fromDeg === null) return { u10Mps: null, v10Mps: null };
  const fromRad = fromDeg * RADIANS_PER_DEGREE;
  return { u10Mps: -speedMps * Math.sin(fromRad), v10Mps: -speedMps * Math.cos(fromRad) };
}
