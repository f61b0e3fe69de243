import { getAngleBetweenDeg, RADIANS_PER_DEGREE, wrapDegrees } from '@/prediction/geometry';
import type { SeaArc } from '@/prediction/waves/fetchTable';
import type { Flow } from '@/prediction/weather/hazards';

const GRAVITY_MPS2 = 9.81;
const MAX_CURRENT_FACTOR = 2;

export interface WaveTrain {
  /** Significant height. */
  heightM: number;
  /** Peak period. */
  periodS: number;
}

/** Depth- and fetch-limited growth after Young and Verhagen (1996), Coastal Engineering 29. */
export function growWindSea(windSpeedMps: number, fetchM: number, depthM: number): WaveTrain {
  if (windSpeedMps <= 0 || fetchM <= 0 || depthM <= 0) return { heightM: 0, periodS: 0 };
  const lengthScaleM = (windSpeedMps * windSpeedMps) / GRAVITY_MPS2;
  const depth = depthM / lengthScaleM;
  const fetch = fetchM / lengthScaleM;

  const energyLimit = Math.tanh(0.493 * depth ** 0.75);
  const energyGrowth = Math.tanh((3.13e-3 * fetch ** 0.57) / energyLimit);
  const energy = 3.64e-3 * (energyLimit * energyGrowth) ** 1.74;

  const frequencyLimit = Math.tanh(0.331 * depth ** 1.01);
  const frequencyGrowth = Math.tanh((5.215e-4 * fetch ** 0.73) / frequencyLimit);
  const frequency = 0.133 * (frequencyLimit * frequencyGrowth) ** -0.37;

  return {
    heightM: 4 * Math.sqrt(energy) * lengthScaleM,
    periodS: windSpeedMps / (GRAVITY_MPS2 * frequency),
  };
}

/** Phase speed in still water, by Fenton and McKee's explicit form of the dispersion relation. */
export function getPhaseSpeedMps(periodS: number, depthM: number): number {
  const deepSpeedMps = (GRAVITY_MPS2 * periodS) / (2 * Math.PI);
  const relativeDepth = (2 * Math.PI * depthM) / (deepSpeedMps * periodS);
  return deepSpeedMps * Math.tanh(relativeDepth ** 0.75) ** (2 / 3);
}

/**
 * The factor (1 − U·cos θ / c)⁻¹ by which a current raises and shortens waves, where U·cos θ is
 * the part of the current that opposes them. Under 1 for a following current, and at most 2.
 */
export function getCurrentFactor(
  current: Flow,
  waveFromDeg: number,
  phaseSpeedMps: number,
): number {
  const angleRad = getAngleBetweenDeg(current.directionDeg, waveFromDeg) * RADIANS_PER_DEGREE;
  const opposingMps = current.speedMps * Math.cos(angleRad);
  return 1 / Math.max(1 / MAX_CURRENT_FACTOR, 1 - opposingMps / phaseSpeedMps);
}

/** Share of a cos² directional spectrum that lies before `offsetDeg` from its mean, less ½. */
function integrateSpreading(offsetDeg: number): number {
  const offsetRad = Math.max(-90, Math.min(90, offsetDeg)) * RADIANS_PER_DEGREE;
  return (offsetRad + Math.sin(2 * offsetRad) / 2) / Math.PI;
}

/** Ratio of local to offshore swell height: the root of the energy that enters by `seaArc`. */
export function getSwellTransmission(seaArc: SeaArc, swellFromDeg: number): number {
  const offsetDeg = wrapDegrees(seaArc.centreDeg - swellFromDeg + 180) - 180;
  const halfWidthDeg = seaArc.widthDeg / 2;
  const energyShare =
    integrateSpreading(offsetDeg + halfWidthDeg) - integrateSpreading(offsetDeg - halfWidthDeg);
  return Math.sqrt(Math.max(0, energyShare));
}
