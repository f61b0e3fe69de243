import {
  BOTH_BAYS_BOUNDS,
  type Bounds,
  METRES_PER_DEGREE_LAT,
  METRES_PER_DEGREE_LON,
  type Position,
} from '@/prediction/geometry';
import { getGridPosition } from '@/prediction/gridSearch';
import {
  DEPTH_UNIT_M,
  FETCH_DIRECTION_COUNT,
  FETCH_TABLE_FORMAT,
  FETCH_UNIT_M,
  type FetchTable,
  MIN_MEAN_DEPTH_M,
  type SeaArc,
} from '@/prediction/waves/fetchTable';

import type { DepthModel } from '../depth/depthModel';
import { getCellIndex } from '../depth/grid';
import { encodeContainer } from '../encoding/encodeContainer';
import { castRay, type Ray } from './castRay';

const NODE_SPACING_M = 600;
/** The Shore Protection Manual (1984) averages nine radials about the wind's direction. */
const RAYS_PER_DIRECTION = 9;
const RAY_COUNT = FETCH_DIRECTION_COUNT * RAYS_PER_DIRECTION;
const RAY_SPACING_DEG = 360 / RAY_COUNT;
const UINT8_MAX = 255;

function createAxis(start: number, end: number, step: number): Float64Array {
  const length = Math.ceil((end - start) / step) + 1;
  return Float64Array.from({ length }, (_, index) => start + index * step);
}

/** Each direction's rays are consecutive and centred on it. */
function getRayBearingDeg(rayIndex: number): number {
  return (rayIndex - (RAYS_PER_DIRECTION - 1) / 2) * RAY_SPACING_DEG;
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function findSeaArc(rays: Ray[]): SeaArc {
  const meanShare = getMean(rays.map((ray) => ray.swellShare));
  const meanMoment = getMean(rays.map((ray, index) => ray.swellShare * getRayBearingDeg(index)));
  return { centreDeg: meanShare > 0 ? meanMoment / meanShare : 0, widthDeg: 360 * meanShare };
}

/** Returns the content of `assets/data/fetch.bin`. */
export function buildFetchTable(model: DepthModel, bounds: Bounds = BOTH_BAYS_BOUNDS): Uint8Array {
  const axes = {
    lons: createAxis(bounds.west, bounds.east, NODE_SPACING_M / METRES_PER_DEGREE_LON),
    lats: createAxis(bounds.south, bounds.north, NODE_SPACING_M / METRES_PER_DEGREE_LAT),
  };
  const positions: Position[] = [];
  const nodeIndexes = Int32Array.from(
    { length: axes.lons.length * axes.lats.length },
    (_, index) => {
      const position = getGridPosition(axes, index);
      const depthM = model.depthM[getCellIndex(model.grid, position.lon, position.lat)];
      return Number.isFinite(depthM) ? positions.push(position) - 1 : -1;
    },
  );

  const table: FetchTable = {
    ...axes,
    nodeIndexes,
    fetchCodes: new Uint16Array(positions.length * FETCH_DIRECTION_COUNT),
    meanDepthCodes: new Uint8Array(positions.length * FETCH_DIRECTION_COUNT),
    seaArcCentresDeg: new Uint16Array(positions.length),
    seaArcWidthsDeg: new Uint8Array(positions.length),
  };
  positions.forEach((position, node) => {
    const rays = Array.from({ length: RAY_COUNT }, (_, index) =>
      castRay(model, position, getRayBearingDeg(index)),
    );
    for (let direction = 0; direction < FETCH_DIRECTION_COUNT; direction++) {
      const fan = rays.slice(direction * RAYS_PER_DIRECTION, (direction + 1) * RAYS_PER_DIRECTION);
      const lengthM = getMean(fan.map((ray) => ray.lengthM));
      const meanDepthM = getMean(fan.map((ray) => ray.meanDepthM));
      const depthCode = Math.round((meanDepthM - MIN_MEAN_DEPTH_M) / DEPTH_UNIT_M);
      const index = node * FETCH_DIRECTION_COUNT + direction;
      table.fetchCodes[index] = Math.round(lengthM / FETCH_UNIT_M);
      table.meanDepthCodes[index] = Math.max(0, Math.min(UINT8_MAX, depthCode));
    }
    const seaArc = findSeaArc(rays);
    table.seaArcCentresDeg[node] = Math.round(seaArc.centreDeg);
    table.seaArcWidthsDeg[node] = Math.min(UINT8_MAX, Math.round(seaArc.widthDeg));
  });
  return encodeContainer(table, FETCH_TABLE_FORMAT);
}
