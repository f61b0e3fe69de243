import { join } from 'node:path';

import { DepthQuality, type DepthModel } from './depthModel';
import { computeDistancesM } from './distanceField';
import { estimateEstuaryDepths } from './estimateEstuaryDepths';
import { resampleGeoTiff } from './geoTiff';
import {
  createGrid,
  createMask,
  getCellCentre,
  getCellCount,
  getCellIndex,
  getGridBounds,
  intersectBounds,
  type Bounds,
  type Grid,
  type LonLat,
} from './grid';
import { readLand, readTidalFlats, readTracedLine, readTracedShapes } from './inputs';
import { rasterisePolygons, sampleSpline, type PolygonRings } from './rasterise';
import { blurRaster, fillGaps } from './smoothing';
import { applySurvey, readSurveys } from './surveys';

/** Cells of 35 m. */
const MODEL_GRID = createGrid([144.2, -38.85, 145.72, -37.8], 0.0004, 0.0003125);
const WESTERN_PORT_BOUNDS: Bounds = [145.1, -38.6, 145.6, -38.175];

/** The regional grid's 620 m cells do not resolve the slope this close to the shore. */
const REGIONAL_SHORE_MARGIN_M = 700;
/** Removes the creases that interpolation leaves at traced contours and regional cell edges. */
const BACKGROUND_SMOOTHING_RADIUS_M = 200;

/**
 * Merges every depth source of `dataDirectory` with the estimates of pipeline/inputs. Surveys are
 * applied last, so they override the estimates and the regional grid.
 */
export async function buildDepthModel(
  dataDirectory: string,
  grid: Grid = MODEL_GRID,
): Promise<DepthModel> {
  const land = readLand(dataDirectory, grid.northLat);
  const isLand = rasterisePolygons(grid, land);
  const model: DepthModel = {
    grid,
    depthM: new Float32Array(getCellCount(grid)).map((_, index) => (isLand[index] ? 0 : NaN)),
    quality: isLand.map((value) => (value ? DepthQuality.Land : DepthQuality.Estimated)),
  };
  const shoreDistancesM = computeDistancesM(grid, isLand);

  await addRegionalDepths(model, dataDirectory, shoreDistancesM);
  addTracedContours(model);
  interpolateBackground(model, shoreDistancesM);
  addWesternPort(model, land, readTidalFlats(dataDirectory));
  for (const survey of await readSurveys(dataDirectory, model)) applySurvey(model, survey);

  return { ...model, depthM: model.depthM.map((depthM, index) => (isLand[index] ? NaN : depthM)) };
}

function rasteriseRegion(grid: Grid, name: string): Uint8Array {
  return rasterisePolygons(grid, [[readTracedLine('regions.csv', name)]]);
}

async function addRegionalDepths(
  { grid, depthM, quality }: DepthModel,
  dataDirectory: string,
  shoreDistancesM: Float32Array,
): Promise<void> {
  const path = join(dataDirectory, 'geo', 'depth-regional-620m.tif');
  const [regionalM] = (await resampleGeoTiff(path, grid, 'bilinear')).bands;
  const isBassStrait = rasteriseRegion(grid, 'Bass Strait');
  for (let index = 0; index < depthM.length; index++) {
    if (!isBassStrait[index] || quality[index] === DepthQuality.Land) continue;
    if (shoreDistancesM[index] < REGIONAL_SHORE_MARGIN_M || Number.isNaN(regionalM[index]))
      continue;
    depthM[index] = regionalM[index];
    quality[index] = DepthQuality.Surveyed;
  }
}

function addTracedContours({ grid, depthM, quality }: DepthModel): void {
  for (const contour of readTracedShapes('port-phillip-north-contours.csv').values()) {
    for (const [lon, lat, contourDepthM] of sampleSpline(grid, contour)) {
      const index = getCellIndex(grid, lon, lat);
      if (index >= 0 && quality[index] !== DepthQuality.Land) depthM[index] = contourDepthM;
    }
  }
}

/** Fills the unset cells and smooths the result, except at the shore, which stays at 0 m. */
function interpolateBackground({ grid, depthM }: DepthModel, shoreDistancesM: Float32Array): void {
  fillGaps(grid, depthM);
  const blurredM = blurRaster(grid, depthM, BACKGROUND_SMOOTHING_RADIUS_M);
  for (let index = 0; index < depthM.length; index++) {
    const weight = Math.min(1, shoreDistancesM[index] / (2 * BACKGROUND_SMOOTHING_RADIUS_M));
    depthM[index] += weight * (blurredM[index] - depthM[index]);
  }
}

/** The estimates merge into the background over this distance from the edge of their region. */
const WESTERN_PORT_BLEND_DISTANCE_M = 600;

function addWesternPort(
  model: DepthModel,
  land: PolygonRings[],
  mappedFlats: PolygonRings[],
): void {
  const bounds = intersectBounds(WESTERN_PORT_BOUNDS, getGridBounds(model.grid));
  const grid = createGrid(bounds, model.grid.lonStepDeg, model.grid.latStepDeg);
  const readShapes = (fileName: string): number[][][] => [...readTracedShapes(fileName).values()];
  const tracedFlats = readShapes('western-port-flats.csv').map((outline) => [
    sampleSpline(grid, [...outline, outline[0]]) as LonLat[],
  ]);
  const estimatesM = estimateEstuaryDepths(grid, {
    land,
    flats: [...mappedFlats, ...tracedFlats],
    channels: readShapes('western-port-channels.csv'),
    shoals: readShapes('western-port-shoals.csv'),
    shelfDepths: readShapes('western-port-shelf-depths.csv').map(([[lon, lat, depthM]]) => ({
      position: [lon, lat],
      value: depthM,
    })),
  });

  const isInRegion = rasteriseRegion(grid, 'Western Port');
  const isLand = rasterisePolygons(grid, land);
  const isOutsideWater = createMask(grid, (index) => !isInRegion[index] && !isLand[index]);
  const edgeDistancesM = computeDistancesM(grid, isOutsideWater);
  estimatesM.forEach((estimateM, index) => {
    const modelIndex = getCellIndex(model.grid, ...getCellCentre(grid, index));
    if (!isInRegion[index] || isLand[index]) return;
    const weight = Math.min(1, edgeDistancesM[index] / WESTERN_PORT_BLEND_DISTANCE_M);
    model.depthM[modelIndex] += weight * (estimateM - model.depthM[modelIndex]);
    model.quality[modelIndex] = DepthQuality.Estimated;
  });
}
