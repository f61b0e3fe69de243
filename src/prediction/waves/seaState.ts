import { DRY_DEPTH_M } from '@/prediction/drying';
import { getFetch, type WaveExposure } from '@/prediction/waves/fetchTable';
import {
  getCurrentFactor,
  getPhaseSpeedMps,
  getSwellTransmission,
  growWindSea,
  type WaveTrain,
} from '@/prediction/waves/wavePhysics';
import type { Flow } from '@/prediction/weather/hazards';
import type { Swell, Wind } from '@/prediction/weather/weatherSample';

/** Significant height cannot exceed this share of the depth, because the waves break. */
const BREAKING_RATIO = 0.6;

export interface SeaStateInput {
  wind: Wind | null;
  /** Offshore. Null is unknown; a calm ocean has height 0. */
  swell: Swell | null;
  current: Flow;
  /** Below chart datum. */
  depthM: number;
  /** Above chart datum. */
  tideHeightM: number;
}

/** The period and wavelength are those of the higher of wind sea and swell. */
export interface SeaState extends WaveTrain {
  wavelengthM: number;
  fetchM: number;
}

type LocalTrain = Omit<SeaState, 'fetchM'>;

const FLAT_WATER: LocalTrain = { heightM: 0, periodS: 0, wavelengthM: 0 };

function applyCurrent(
  { heightM, periodS }: WaveTrain,
  fromDeg: number,
  current: Flow,
  waterDepthM: number,
): LocalTrain {
  if (heightM <= 0 || periodS <= 0 || waterDepthM <= DRY_DEPTH_M) return FLAT_WATER;
  const phaseSpeedMps = getPhaseSpeedMps(periodS, waterDepthM);
  const factor = getCurrentFactor(current, fromDeg, phaseSpeedMps);
  return { heightM: heightM * factor, periodS, wavelengthM: (phaseSpeedMps * periodS) / factor };
}

/** Null if the wind is unknown, or if swell reaches the position and is unknown. */
export function getSeaState(exposure: WaveExposure, input: SeaStateInput): SeaState | null {
  const { wind, swell, current, depthM, tideHeightM } = input;
  const { seaArc } = exposure;
  if (!wind || (seaArc && !swell)) return null;

  const waterDepthM = Math.max(0, depthM + tideHeightM);
  const fetch = getFetch(exposure, wind.fromDeg);
  const grown = growWindSea(wind.speedMps, fetch.lengthM, fetch.meanDepthM + tideHeightM);
  const windSea = applyCurrent(grown, wind.fromDeg, current, waterDepthM);

  let localSwell = FLAT_WATER;
  if (seaArc && swell) {
    const heightM = swell.heightM * getSwellTransmission(seaArc, swell.fromDeg);
    const train = { heightM, periodS: swell.periodS };
    localSwell = applyCurrent(train, swell.fromDeg, current, waterDepthM);
  }

  const combinedHeightM = Math.sqrt(windSea.heightM ** 2 + localSwell.heightM ** 2);
  const { periodS, wavelengthM } = localSwell.heightM > windSea.heightM ? localSwell : windSea;
  return {
    heightM: Math.min(combinedHeightM, BREAKING_RATIO * waterDepthM),
    periodS,
    wavelengthM,
    fetchM: fetch.lengthM,
  };
}
