import type { BayConfiguration } from './bayConfiguration';
import { getRampWeight } from './rampWeight';

/** Manning's n of sand and reef, of northern mud, and of the tide-scoured Eastern Entrance. */
const MANNING_COEFFICIENTS = { general: 0.026, northernMud: 0.02, easternEntrance: 0.019 };

function getManningCoefficient(lon: number, lat: number): number {
  const { general, northernMud, easternEntrance } = MANNING_COEFFICIENTS;
  const eastWeight = getRampWeight(lon, 145.28, 145.33);
  const mudWeight = eastWeight * getRampWeight(lat, -38.42, -38.36);
  const entranceWeight = eastWeight * getRampWeight(lat, -38.47, -38.5);
  return (
    general + mudWeight * (northernMud - general) + entranceWeight * (easternEntrance - general)
  );
}

export const WESTERN_PORT: BayConfiguration = {
  id: 'WP',
  name: 'Western Port',
  lonSpacing: [
    [144.96, 600],
    [145.1, 300],
    [145.18, 260],
    [145.223, 170],
    [145.28, 240],
    [145.33, 200],
    // The Narrows at San Remo.
    [145.356, 75],
    [145.373, 75],
    [145.41, 280],
    [145.57, 350],
  ],
  latSpacing: [
    [-38.61, 700],
    [-38.55, 170],
    [-38.528, 75],
    [-38.512, 75],
    [-38.48, 240],
    [-38.446, 170],
    [-38.41, 280],
    [-38.3, 280],
    [-38.26, 220],
    [-38.2, 220],
  ],
  seed: { lon: 145.24, lat: -38.43 },
  approaches: [
    { lon: 145.075, lat: -38.49, radiusM: 7000 },
    { lon: 145.385, lat: -38.547, radiusM: 3200 },
  ],
  maxDepthM: 40,
  stepS: 12,
  getManningCoefficient,
  // The tide in Bass Strait grows and comes later towards the east.
  forcingAnchors: [
    { lon: 145.05, stationId: 'flinders', amplitudeFactor: 0.985, delayMin: 3.5 },
    { lon: 145.4, stationId: 'flinders', amplitudeFactor: 1.14, delayMin: 9 },
  ],
  stationTargets: [
    { stationId: 'stony-point', amplitudeTolerance: 0.05, timeToleranceMin: 8 },
    { stationId: 'flinders', amplitudeTolerance: 0.1, timeToleranceMin: 15 },
    { stationId: 'cowes', amplitudeTolerance: 0.1, timeToleranceMin: 15 },
    { stationId: 'san-remo', amplitudeTolerance: 0.1, timeToleranceMin: 15 },
    { stationId: 'tooradin', amplitudeTolerance: 0.1, timeToleranceMin: 15 },
  ],
  inferenceStationId: 'stony-point',
};
