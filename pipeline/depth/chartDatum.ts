import type { LonLat } from './grid';
import { interpolateScatteredValues, type ScatteredValue } from './scatteredValues';

/**
 * Mean sea level above chart datum (lowest astronomical tide), in metres: MSL minus LAT at the
 * TICON-4 gauges, and the mean of the fitted tables at the secondary ports.
 */
const MEAN_SEA_LEVELS: ScatteredValue[] = [
  { position: [143.9888, -38.5472], value: 1.37 }, // Lorne
  { position: [144.4962, -38.2845], value: 0.93 }, // Barwon Heads
  { position: [144.6139, -38.2919], value: 0.95 }, // Point Lonsdale
  { position: [144.6626, -38.2728], value: 0.66 }, // Queenscliff
  { position: [144.707, -38.297], value: 0.6 }, // South Channel
  { position: [144.7552, -38.1944], value: 0.48 }, // West Channel Pile
  { position: [144.8987, -38.3271], value: 0.49 }, // Hovell Pile
  { position: [145.0348, -38.2133], value: 0.55 }, // Mornington
  { position: [144.9958, -37.9447], value: 0.51 }, // Sandringham
  { position: [144.9165, -37.8657], value: 0.49 }, // Williamstown
  { position: [144.65, -38.1], value: 0.54 }, // Point Richards
  { position: [144.3633, -38.1467], value: 0.58 }, // Geelong
  { position: [145.0288, -38.4758], value: 1.56 }, // Flinders
  { position: [145.2397, -38.4462], value: 1.62 }, // Cowes
  { position: [145.2228, -38.3739], value: 1.7 }, // Stony Point
  { position: [145.3667, -38.4167], value: 1.67 }, // Elizabeth Island
  { position: [145.3641, -38.5202], value: 1.78 }, // San Remo
  { position: [145.3767, -38.2174], value: 1.77 }, // Tooradin
  { position: [145.45, -38.25], value: 1.81 }, // Bouchier Channel
];

/** High enough that one bay's stations have little weight across the Mornington Peninsula. */
const DISTANCE_EXPONENT = 6;

/** Height of mean sea level above chart datum. */
export function getMeanSeaLevelM(lon: number, lat: number): number {
  const position: LonLat = [lon, lat];
  return interpolateScatteredValues(MEAN_SEA_LEVELS, position, DISTANCE_EXPONENT);
}
