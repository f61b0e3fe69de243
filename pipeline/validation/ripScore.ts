import { findPeaks } from '@/prediction/peaks';
import { getPredictionPoint, type PredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE } from '@/prediction/sites';
import { findSlacks } from '@/prediction/slacks';
import { decodeTidalModel } from '@/prediction/tidalModel';
import { DAY_MS, MINUTE_MS } from '@/time/durations';
import { convertKnotsToMps, convertMpsToKnots } from '@/units/speed';

import { fitRipTable, RIP_AXIS_DEG } from '../assimilation/ripFit';
import { encodeTidalModel } from '../encoding/encodeTidalModel';
import { CURRENT_CONSTITUENTS } from '../harmonics/constituents';
import type { VectorTerms } from '../harmonics/terms';
import type { StreamEvent } from '../references/referenceTables';
import { matchEvents, splitAtGaps } from './eventMatching';

export const LIMIT_MPS = convertKnotsToMps(0.5);

/** The table's months are separated by gaps much longer than this. */
const MIN_FOLD_GAP_MS = 10 * DAY_MS;

/** Signed errors of the prediction against the table. */
export interface RipScore {
  slackErrorsMin: number[];
  peakErrorsKn: number[];
  missedCount: number;
  extraCount: number;
}

/** Scores the app's own slacks and peaks at `point`. A lull counts as an extra event. */
export function scoreRip(point: PredictionPoint, events: readonly StreamEvent[]): RipScore {
  const { pairs, missedCount, extraCount } = matchEvents<{
    timeMs: number;
    type: string;
    signedSpeedMps: number;
  }>(events, (startTimeMs, endTimeMs) => [
    ...findSlacks(point, startTimeMs, endTimeMs, LIMIT_MPS).map((slack) => ({
      ...slack,
      signedSpeedMps: 0,
    })),
    ...findPeaks(point, startTimeMs, endTimeMs).map((peak) => ({ ...peak, type: 'peak' })),
  ]);
  return {
    slackErrorsMin: pairs
      .filter(({ expected }) => expected.type !== 'peak')
      .map(({ expected, actual }) => (actual.timeMs - expected.timeMs) / MINUTE_MS),
    peakErrorsKn: pairs
      .filter(({ expected }) => expected.type === 'peak')
      .map(({ expected, actual }) =>
        convertMpsToKnots(actual.signedSpeedMps - expected.signedSpeedMps),
      ),
    missedCount,
    extraCount,
  };
}

/** Encodes a model of one node, so that a fit is quantised and predicted exactly as in the app. */
export function createRipPoint({ east, north }: VectorTerms): PredictionPoint {
  const grid = {
    lons: Float64Array.of(RIP_SITE.lon),
    lats: Float64Array.of(RIP_SITE.lat),
    isWet: [1],
  };
  const currents = {
    ...grid,
    depthsM: [20],
    depthQualityCodes: [0],
    floodDirectionsDeg: [RIP_AXIS_DEG],
    slackUncertaintiesMin: [0],
    eastTerms: east,
    northTerms: north,
  };
  const bytes = encodeTidalModel({
    currentConstituents: CURRENT_CONSTITUENTS,
    levelConstituents: [],
    ripSlackError: { medianMin: 0, percentile80Min: 0, percentile95Min: 0 },
    isWaterAt: () => true,
    bays: [{ bay: RIP_SITE.bay, currents, levels: { ...grid, levelTerms: [0] } }],
  });
  const point = getPredictionPoint(decodeTidalModel(bytes), RIP_SITE);
  if (!point) throw new Error('The one-node model has no data at the Rip.');
  return point;
}

/** Scores each month of the table with a fit to the other months. */
export function crossValidateRip(
  events: readonly StreamEvent[],
  solverAlongTerms: Float64Array,
): RipScore {
  const months = splitAtGaps(events, MIN_FOLD_GAP_MS);
  const scores = months.map((heldOut) => {
    const training = months.filter((month) => month !== heldOut).flat();
    return scoreRip(createRipPoint(fitRipTable(training, solverAlongTerms).terms), heldOut);
  });
  return {
    slackErrorsMin: scores.flatMap((score) => score.slackErrorsMin),
    peakErrorsKn: scores.flatMap((score) => score.peakErrorsKn),
    missedCount: scores.reduce((sum, score) => sum + score.missedCount, 0),
    extraCount: scores.reduce((sum, score) => sum + score.extraCount, 0),
  };
}
