import {
  createCurrentField,
  sampleCurrentField,
  updateCurrentField,
} from '@/prediction/currentField';
import {
  METRES_PER_DEGREE_LAT,
  METRES_PER_DEGREE_LON,
  RADIANS_PER_DEGREE,
} from '@/prediction/geometry';
import { findCurrentWeights, interpolateNodeValues } from '@/prediction/gridWeights';
import type { TidalModel } from '@/prediction/tidalModel';
import { findTideEvents } from '@/prediction/tides';
import { DAY_MS, HOUR_MS } from '@/time/durations';

import { createRangeCheck, requireSitePoint, type ValidationSection } from './checks';
import type { ChartPoint } from './drawCharts';
import { measurePeakSpeedsKn, SAMPLE_START_TIME_MS } from './siteSection';

const SAMPLE_SPACING_M = 100;
const FRENCH_ISLAND = { lat: -38.35, lon: 145.35 };
const RAY_LENGTH_M = 20_000;
const BEARING_STEP_DEG = 5;
const FLOOD_HOURS_BEFORE_HIGH_WATER = [4, 3, 2, 1, 0];

/** Returns the mean clockwise flow round French Island during one flood, in m³/s, by bearing. */
function measureFloodCirculation(model: TidalModel): ChartPoint[] {
  const stonyPoint = requireSitePoint(model, 'stony-point-jetty');
  const [highWater] = findTideEvents(
    stonyPoint,
    SAMPLE_START_TIME_MS,
    SAMPLE_START_TIME_MS + DAY_MS,
  ).filter(({ type }) => type === 'high');
  const field = createCurrentField(model);
  const velocity = { eastMps: 0, northMps: 0 };
  const circulation = Array.from({ length: 180 / BEARING_STEP_DEG }, (_, step): ChartPoint => [
    step * BEARING_STEP_DEG - 45,
    0,
  ]);
  for (const hours of FLOOD_HOURS_BEFORE_HIGH_WATER) {
    updateCurrentField(field, highWater.timeMs - hours * HOUR_MS);
    for (const ray of circulation) {
      const [east, north] = [Math.sin, Math.cos].map((get) => get(ray[0] * RADIANS_PER_DEGREE));
      for (let distanceM = 0; distanceM < RAY_LENGTH_M; distanceM += SAMPLE_SPACING_M) {
        const position = {
          lat: FRENCH_ISLAND.lat + (north * distanceM) / METRES_PER_DEGREE_LAT,
          lon: FRENCH_ISLAND.lon + (east * distanceM) / METRES_PER_DEGREE_LON,
        };
        const weights = findCurrentWeights(model, position);
        if (!weights || !sampleCurrentField(field, position, velocity)) continue;
        const depthM = interpolateNodeValues(field.bays[weights.bayIndex].waterDepthsM, weights);
        const clockwiseMps = velocity.eastMps * north - velocity.northMps * east;
        ray[1] += (clockwiseMps * depthM * SAMPLE_SPACING_M) / FLOOD_HOURS_BEFORE_HIGH_WATER.length;
      }
    }
  }
  return circulation;
}

/** Interpolates the bearing at which the flood stops running clockwise; NaN if there is none. */
function findDivideBearingDeg(circulation: ChartPoint[]): number {
  const index = circulation.findIndex(([, flow]) => flow < 0);
  if (index < 1) return NaN;
  const [[bearingDeg, flow], [, nextFlow]] = circulation.slice(index - 1);
  return bearingDeg + (BEARING_STEP_DEG * flow) / (flow - nextFlow);
}

/** Compares Western Port with the published facts that constrain its estimated depths. */
export function validateWesternPort(model: TidalModel, dryingAreaKm2: number): ValidationSection {
  const circulation = measureFloodCirculation(model);
  const divideBearingDeg = findDivideBearingDeg(circulation);
  const sanRemo = measurePeakSpeedsKn(requireSitePoint(model, 'san-remo-bridge'));
  const entrance = measurePeakSpeedsKn(requireSitePoint(model, 'western-entrance'));
  return {
    title: 'Western Port against published descriptions',
    isRequired: false,
    checks: [
      createRangeCheck('Area that dries, in the depth model', dryingAreaKm2, [240, 300], 'km²', 0),
      createRangeCheck('Tidal divide, from French Island', divideBearingDeg, [23, 68], '°', 0),
      createRangeCheck('San Remo Bridge, spring peak', sanRemo.percentile95, [5, 6], 'kn', 1),
      createRangeCheck('Western Entrance, median peak', entrance.median, [1.5, 2.5], 'kn', 1),
    ],
    charts: [
      {
        title: 'Clockwise flood flow round French Island, m³/s, by bearing; zero is the divide',
        line: circulation,
        dots: [],
      },
    ],
  };
}
