import { getPlanarDistanceM } from '@/prediction/geometry';

import type { BayConfiguration } from './bayConfiguration';
import { getRampWeight } from './rampWeight';

/** Manning's n of the reefs, kelp and canyon walls in the Heads, and of sand and mud elsewhere. */
const MANNING_COEFFICIENTS = { reef: 0.0485, sand: 0.0263 };

const HEADS = { lon: 144.63, lat: -38.298 };
const REEF_INNER_RADIUS_M = 2500;
const REEF_OUTER_RADIUS_M = 3500;

function getManningCoefficient(lon: number, lat: number): number {
  const { reef, sand } = MANNING_COEFFICIENTS;
  const distanceM = getPlanarDistanceM(HEADS, { lon, lat });
  const reefWeight = getRampWeight(distanceM, REEF_OUTER_RADIUS_M, REEF_INNER_RADIUS_M);
  return sand + reefWeight * (reef - sand);
}

export const PORT_PHILLIP: BayConfiguration = {
  id: 'PP',
  name: 'Port Phillip',
  lonSpacing: [
    [144.34, 600],
    [144.53, 600],
    [144.595, 140],
    [144.73, 140],
    [144.76, 150],
    [144.89, 150],
    [144.97, 700],
    [145.145, 700],
  ],
  latSpacing: [
    [-38.46, 700],
    [-38.38, 150],
    [-38.33, 140],
    [-38.26, 140],
    [-38.18, 550],
    [-38.08, 600],
    [-38.0, 900],
    [-37.83, 900],
  ],
  seed: { lon: 144.9, lat: -38.1 },
  approaches: [{ lon: 144.626, lat: -38.303, radiusM: 8000 }],
  maxDepthM: 100,
  stepS: 20,
  getManningCoefficient,
  forcingAnchors: [{ lon: 144.6, stationId: 'lorne', amplitudeFactor: 0.97, delayMin: 8 }],
  stationTargets: [
    { stationId: 'point-lonsdale', amplitudeTolerance: 0.1, timeToleranceMin: 10 },
    { stationId: 'queenscliff', amplitudeTolerance: 0.1, timeToleranceMin: 10 },
    { stationId: 'west-channel-pile', amplitudeTolerance: 0.05, timeToleranceMin: 8 },
    { stationId: 'hovell-pile', amplitudeTolerance: 0.05, timeToleranceMin: 8 },
    { stationId: 'point-richards', amplitudeTolerance: 0.05, timeToleranceMin: 8 },
    { stationId: 'geelong', amplitudeTolerance: 0.05, timeToleranceMin: 8 },
    { stationId: 'williamstown', amplitudeTolerance: 0.05, timeToleranceMin: 8 },
  ],
  inferenceStationId: 'williamstown',
};
