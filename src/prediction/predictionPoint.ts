import { getSlackConfidence, type SlackConfidence } from '@/prediction/confidence';
import { type IndexedSeries, indexSeries } from '@/prediction/extrema';
import {
  type BayId,
  getVectorDirectionDeg,
  type Position,
  RADIANS_PER_DEGREE,
} from '@/prediction/geometry';
import { interpolateNodeValues, type NodeWeights } from '@/prediction/gridWeights';
import {
  createScalarSeries,
  createVectorSeries,
  type VectorSeries,
} from '@/prediction/harmonicSeries';
import { getOscillationRms, interpolateTerms } from '@/prediction/harmonicTerms';
import { findCoarseGridWeights } from '@/prediction/coarseGridWeights';
import { memoiseByObject, memoiseRecent } from '@/prediction/memoise';
import { findPointWeights, type PointWeights } from '@/prediction/pointWeights';
import { RIP_SITE } from '@/prediction/sites';
import type { TidalModel } from '@/prediction/tidalModel';

export const NO_CURRENT_DATA_MESSAGE = 'No current data here.';

/** The sites and one full GPX import. */
const CACHED_POINT_COUNT = 600;

/** A position with current data. It caches its predictions, so keep it out of proxied state. */
export interface PredictionPoint {
  model: TidalModel;
  position: Position;
  bay: BayId;
  /** Below chart datum; negative on a drying bank. */
  depthM: number;
  floodDirectionDeg: number;
  confidence: SlackConfidence;
  weights: PointWeights;
}

export interface FlowSeries {
  /** In m/s; x is east and y is north. */
  getVelocity: VectorSeries['getVector'];
  squaredSpeed: IndexedSeries;
  oscillationRmsMps: number;
}

export interface LevelSeries {
  /** Metres above chart datum. */
  height: IndexedSeries;
  terms: readonly number[];
}

/** Averages unit vectors, since directions wrap at 360°. */
function interpolateDirectionDeg(directionsDeg: Uint16Array, found: NodeWeights): number {
  let east = 0;
  let north = 0;
  found.nodes.forEach((node, index) => {
    east += found.weights[index] * Math.sin(directionsDeg[node] * RADIANS_PER_DEGREE);
    north += found.weights[index] * Math.cos(directionsDeg[node] * RADIANS_PER_DEGREE);
  });
  return getVectorDirectionDeg(east, north);
}

function createPredictionPoint(model: TidalModel, position: Position): PredictionPoint | null {
  const weights = findPointWeights(model, position);
  if (!weights) return null;
  const { bay, currents } = model.bays[weights.bayIndex];
  const tableError = weights.site === RIP_SITE ? model.ripSlackError : null;
  return {
    model,
    position,
    bay,
    depthM: interpolateNodeValues(currents.depthsM, weights),
    floodDirectionDeg: interpolateDirectionDeg(currents.floodDirectionsDeg, weights),
    confidence: getSlackConfidence(currents, weights, tableError),
    weights,
  };
}

const getPointCache = memoiseByObject((model: TidalModel) =>
  memoiseRecent(CACHED_POINT_COUNT, (key: string) => {
    const [lat, lon] = key.split(',').map(Number);
    return createPredictionPoint(model, { lat, lon });
  }),
);

/** Resolves a site or any other position. Null on land and outside the model. */
export function getPredictionPoint(model: TidalModel, position: Position): PredictionPoint | null {
  return getPointCache(model)(`${position.lat},${position.lon}`);
}

export const getFlowSeries = memoiseByObject(({ model, weights }: PredictionPoint): FlowSeries => {
  const { currents } = model.bays[weights.bayIndex];
  const eastTerms = interpolateTerms(currents.eastTerms, weights);
  const northTerms = interpolateTerms(currents.northTerms, weights);
  const velocity = createVectorSeries(model.currentConstituents, eastTerms, northTerms);
  return {
    getVelocity: velocity.getVector,
    squaredSpeed: indexSeries(velocity.getSquaredLength, Math.sqrt),
    oscillationRmsMps: Math.hypot(getOscillationRms(eastTerms), getOscillationRms(northTerms)),
  };
});

export const getLevelSeries = memoiseByObject((point: PredictionPoint): LevelSeries => {
  const { model, position, weights } = point;
  const { levels } = model.bays[weights.bayIndex];
  const levelWeights = findCoarseGridWeights(levels, model.waterMask, weights.site ?? position);
  const terms = interpolateTerms(levels.levelTerms, levelWeights);
  return { height: indexSeries(createScalarSeries(model.levelConstituents, terms)), terms };
});
