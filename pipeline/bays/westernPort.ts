import type { BayConfiguration } from './bayConfiguration';

export const WESTERN_PORT: BayConfiguration = {
  id: 'WP',
  name: 'Western Port',
  lonSpacing: [
    [144.96, 600],
    [145.1, 300],
    [145.2, 200],
    [145.33, 200],
    [145.356, 75],
    [145.373, 75],
    [145.41, 280],
    [145.57, 350],
  ],
  latSpacing: [
    [-38.62, 700],
    [-38.55, 170],
    [-38.528, 75],
    [-38.512, 75],
    [-38.48, 220],
    [-38.2, 260],
  ],
  seed: { lon: 145.24, lat: -38.43 },
  maxDepthM: 40,
  getManningCoefficient: () => 0.025,
  forcingAnchors: [{ lon: 145.2, stationId: 'flinders', amplitudeFactor: 0.95, delayMin: -5 }],
  stationTargets: [
    { stationId: 'stony-point', amplitudeTolerance: 0.05, timeToleranceMin: 8 },
    { stationId: 'flinders', amplitudeTolerance: 0.1, timeToleranceMin: 15 },
    { stationId: 'cowes', amplitudeTolerance: 0.1, timeToleranceMin: 15 },
    { stationId: 'san-remo', amplitudeTolerance: 0.1, timeToleranceMin: 15 },
    { stationId: 'tooradin', amplitudeTolerance: 0.1, timeToleranceMin: 15 },
  ],
  inferenceStationId: 'stony-point',
};
