import type { Feature } from 'geojson';

import { DepthQuality, type DepthModel } from '../depth/depthModel';
import { computeDistancesM } from '../depth/distanceField';
import { createMask, getCellIndex, getGridBounds, type LonLat } from '../depth/grid';
import type { PolygonRings } from '../depth/rasterise';
import { blurRaster, fillGaps } from '../depth/smoothing';
import { createFeature, createPolygonFeatures } from './features';
import { isEdgeSegment, roundPosition, splitLine, subdivideLine, traceOutlines } from './outlines';

const BAND_DEPTHS_M = [1, 2, 3.5, 5, 7.5, 10, 12.5, 15, 17.5, 20, 22.5, 25, 30, 35, 40, 50, 60, 70];
const CONTOUR_INTERVAL_M = 5;
/** About 400 m: the precision with which a contour changes from surveyed to estimated. */
const MAX_CONTOUR_SEGMENT_DEG = 0.004;
/** Depths beyond the survey's ceiling are estimates for the solver, so the map draws them flat. */
const BEYOND_CEILING_DEPTH_M = 44;

const DETAIL_RADIUS_M = 35;
const GENERALISATION_RADIUS_M = 210;
/** Relief smaller than this is quantisation noise of the survey, which makes contours ragged. */
const NOISE_AMPLITUDE_M = 0.7;

const CONTOUR_OPTIONS = { minAreaM2: 20_000, toleranceM: 4 };
/** A band without a contour line has a faint edge, which needs fewer vertices. */
const UNLINED_BAND_OPTIONS = { minAreaM2: 60_000, toleranceM: 9 };
const DRYING_BANK_OPTIONS = { minAreaM2: 30_000, toleranceM: 5 };
const ESTIMATED_AREA_OPTIONS = { minAreaM2: 2_000_000, toleranceM: 20 };
const BEYOND_CEILING_OPTIONS = { minAreaM2: 20_000, toleranceM: 3 };

/** Above zero, so that the 0 m of inland cells and of a beach is not a bank. */
const MIN_DRYING_HEIGHT_M = 0.03;
/** Areas that reach the shore continue this far under the land, so that no sliver shows. */
const LAND_OVERLAP_M = 250;

export interface DepthLayers {
  depthBands: Feature[];
  contours: Feature[];
  estimatedAreas: Feature[];
  beyondCeilingAreas: Feature[];
  dryingBanks: Feature[];
}

/** Bands that reach the model's southern edge are extended to `southLat`. */
export function buildDepthLayers(model: DepthModel, southLat: number): DepthLayers {
  const { grid, depthM, quality } = model;
  const displayDepthM = generaliseDepths(model);
  const bands = BAND_DEPTHS_M.map((minDepthM) => {
    const hasContour = minDepthM % CONTOUR_INTERVAL_M === 0;
    const options = hasContour ? CONTOUR_OPTIONS : UNLINED_BAND_OPTIONS;
    return {
      minDepthM,
      hasContour,
      polygons: traceOutlines(grid, displayDepthM, minDepthM, options),
    };
  });

  const isWater = createMask(grid, (index) => quality[index] !== DepthQuality.Land);
  const inlandDistancesM = computeDistancesM(grid, isWater);
  const smoothAcrossShore = (
    getValue: (index: number) => number,
    radiusM: number,
  ): Float32Array => {
    const values = inlandDistancesM.map((distanceM, index) => {
      if (distanceM === 0) return getValue(index);
      return distanceM < LAND_OVERLAP_M ? NaN : 0;
    });
    fillGaps(grid, values);
    return blurRaster(grid, values, radiusM);
  };
  const traceQuality = (
    value: number,
    radiusM: number,
    options: typeof CONTOUR_OPTIONS,
  ): Feature[] => {
    const fractions = smoothAcrossShore((index) => Number(quality[index] === value), radiusM);
    return createPolygonFeatures(traceOutlines(grid, fractions, 0.5, options));
  };
  const heightsM = smoothAcrossShore((index) => -depthM[index], DETAIL_RADIUS_M);

  return {
    depthBands: bands.flatMap(({ minDepthM, polygons }) =>
      createPolygonFeatures(extendSouth(model, polygons, southLat), { minDepthM }),
    ),
    contours: bands
      .filter(({ hasContour }) => hasContour)
      .flatMap(({ minDepthM, polygons }) => createContours(model, polygons.flat(), minDepthM)),
    estimatedAreas: traceQuality(
      DepthQuality.Estimated,
      3 * DETAIL_RADIUS_M,
      ESTIMATED_AREA_OPTIONS,
    ),
    beyondCeilingAreas: traceQuality(
      DepthQuality.BeyondCeiling,
      DETAIL_RADIUS_M,
      BEYOND_CEILING_OPTIONS,
    ),
    dryingBanks: createPolygonFeatures(
      traceOutlines(grid, heightsM, MIN_DRYING_HEIGHT_M, DRYING_BANK_OPTIONS),
    ),
  };
}

/** Smooths flat seabed strongly and keeps the relief of channels and banks. */
function generaliseDepths({ grid, depthM, quality }: DepthModel): Float32Array {
  const valuesM = depthM.map((valueM, index) => {
    if (quality[index] === DepthQuality.Land) return 0;
    return quality[index] === DepthQuality.BeyondCeiling ? BEYOND_CEILING_DEPTH_M : valueM;
  });
  const detailedM = blurRaster(grid, valuesM, DETAIL_RADIUS_M);
  const denoisedM = blurRaster(grid, valuesM, GENERALISATION_RADIUS_M).map((generalM, index) => {
    const reliefM = detailedM[index] - generalM;
    // Shallow water keeps smaller relief: a 1 m creek in a flat is not noise.
    const noiseM = NOISE_AMPLITUDE_M * Math.min(1, Math.max(0.2, generalM / 10));
    return generalM + reliefM * (1 - Math.exp(-((reliefM / noiseM) ** 2)));
  });
  return blurRaster(grid, denoisedM, DETAIL_RADIUS_M);
}

function createContours(
  { grid, quality }: DepthModel,
  rings: LonLat[][],
  depthM: number,
): Feature[] {
  const classifySegment = (start: LonLat, end: LonLat): 'edge' | 'estimated' | 'surveyed' => {
    if (isEdgeSegment(grid, start, end)) return 'edge';
    const index = getCellIndex(grid, (start[0] + end[0]) / 2, (start[1] + end[1]) / 2);
    return quality[index] === DepthQuality.Estimated ? 'estimated' : 'surveyed';
  };
  return rings
    .flatMap((ring) => splitLine(subdivideLine(ring, MAX_CONTOUR_SEGMENT_DEG), classifySegment))
    .filter(({ value }) => value !== 'edge')
    .map(({ value, line }) =>
      createFeature(
        { type: 'LineString', coordinates: line },
        { depthM, isEstimated: value === 'estimated' },
      ),
    );
}

function extendSouth(
  { grid }: DepthModel,
  polygons: PolygonRings[],
  southLat: number,
): PolygonRings[] {
  const [, edgeLat] = roundPosition(getGridBounds(grid));
  return polygons.map((rings) =>
    rings.map((ring) => ring.map(([lon, lat]): LonLat => [lon, lat === edgeLat ? southLat : lat])),
  );
}
