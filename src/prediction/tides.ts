import { createHarmonicBasis } from '@/prediction/astronomy';
import { isProminent, collectExtrema } from '@/prediction/extrema';
import { RADIANS_PER_DEGREE, wrapDegrees } from '@/prediction/geometry';
import { getLevelSeries, type PredictionPoint } from '@/prediction/predictionPoint';
import { MINUTE_MS } from '@/time/durations';

/** A smaller reversal of the level is a stand, not a high or a low water. */
const MIN_TIDE_PROMINENCE_M = 0.02;

export interface TideLevel {
  /** Above chart datum. */
  heightM: number;
  trend: 'rising' | 'falling';
}

export interface TideEvent {
  timeMs: number;
  type: 'high' | 'low';
  heightM: number;
}

const SPRING_NEAP_PHASES = ['springs', 'towardsNeaps', 'neaps', 'towardsSprings'] as const;
export type SpringNeapPhase = (typeof SPRING_NEAP_PHASES)[number];

export function getTideLevel(point: PredictionPoint, timeMs: number): TideLevel {
  const { getValue } = getLevelSeries(point).height;
  const minute = timeMs / MINUTE_MS;
  const isRising = getValue(Math.floor(minute) + 1) >= getValue(Math.floor(minute));
  return { heightM: getValue(minute), trend: isRising ? 'rising' : 'falling' };
}

/** High and low waters with `startTimeMs <= timeMs < endTimeMs`. */
export function findTideEvents(
  point: PredictionPoint,
  startTimeMs: number,
  endTimeMs: number,
): TideEvent[] {
  const { height } = getLevelSeries(point);
  return collectExtrema(height, startTimeMs / MINUTE_MS, endTimeMs / MINUTE_MS, (extremum) => {
    if (!isProminent(height, extremum, MIN_TIDE_PROMINENCE_M)) return null;
    const { minute, value, isMaximum } = extremum;
    return { timeMs: minute * MINUTE_MS, type: isMaximum ? 'high' : 'low', heightM: value };
  });
}

const SPRING_NEAP_CONSTITUENTS = ['M2', 'S2'];
const getSpringNeapBasis = createHarmonicBasis(SPRING_NEAP_CONSTITUENTS);

/**
 * The quarter of the 14.8-day cycle, from the local phase of S2 against M2. Springs are the 3.7
 * days centred on the instant at which the two are in phase.
 */
export function getSpringNeapPhase(point: PredictionPoint, timeMs: number): SpringNeapPhase {
  const { terms } = getLevelSeries(point);
  const basis = getSpringNeapBasis(timeMs);
  const [lunarRad, solarRad] = SPRING_NEAP_CONSTITUENTS.map((name, index) => {
    const term = 2 * point.model.levelConstituents.indexOf(name) + 1;
    const argumentRad = Math.atan2(basis[2 * index + 2], basis[2 * index + 1]);
    return argumentRad - Math.atan2(terms[term + 1], terms[term]);
  });
  const cycleDeg = wrapDegrees((solarRad - lunarRad) / RADIANS_PER_DEGREE + 45);
  return SPRING_NEAP_PHASES[Math.floor(cycleDeg / 90)];
}
