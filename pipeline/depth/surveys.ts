import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { getMeanSeaLevelM } from './chartDatum';
import { DepthQuality, type DepthModel } from './depthModel';
import { computeDistancesM } from './distanceField';
import { resampleGeoTiff } from './geoTiff';
import { createMask, getCellCentre } from './grid';
import { fillGaps } from './smoothing';

/** GeoTIFFs of the data directory that are not surveys. The regional grid is a background only. */
const NON_SURVEY_FILE_PATTERN =
  /^(habitat-|western-port-north-(classes|sentinel2)|depth-regional-)/;
/** The survey whose second band is 1 where its depth saturates at `CEILING_DEPTH_M`. */
const SATURATING_FILE_NAME = 'depth-south-port-phillip-34m.tif';
const CEILING_DEPTH_M = 41;
/** More bands indicate a colour image. */
const MAX_BAND_COUNT = 2;
const MAX_PLAUSIBLE_DEPTH_M = 200;

/** The difference between a survey and the depths beneath it decays to zero over this distance. */
const BLEND_DISTANCE_M = 1500;
/** Gaps this close to a survey, such as the strip along its shoreline, count as surveyed. */
const SURVEYED_MARGIN_M = 75;
/** This gradient reaches the canyon's published 100 m at its widest saturated section. */
const CANYON_WALL_GRADIENT = 0.3;
const CANYON_MAX_DEPTH_M = 100;

export interface Survey {
  /** Depth below chart datum on the model's grid; NaN where the survey has no value. */
  depthM: Float32Array;
  /** 1 where the survey reports only that the depth exceeds its ceiling. */
  isSaturated: Uint8Array;
  resolutionM: number;
}

/** Reads every survey GeoTIFF under `dataDirectory`, coarsest first. */
export async function readSurveys(dataDirectory: string, model: DepthModel): Promise<Survey[]> {
  const paths = readdirSync(dataDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tiff?$/i.test(path) && !NON_SURVEY_FILE_PATTERN.test(basename(path)))
    .sort();
  const surveys: Survey[] = [];
  for (const path of paths) surveys.push(await readSurvey(join(dataDirectory, path), model));
  return surveys.sort((first, second) => second.resolutionM - first.resolutionM);
}

/** A file that is mostly negative over water holds elevations relative to mean sea level. */
async function readSurvey(path: string, { grid, quality }: DepthModel): Promise<Survey> {
  const { bands, resolutionM } = await resampleGeoTiff(path, grid, 'bilinear');
  const values = bands[0].map((value, index) =>
    quality[index] === DepthQuality.Land ? NaN : value,
  );
  validateSurvey(path, bands.length, values);
  const isElevation = values.reduce((sum, value) => sum + (Math.sign(value) || 0), 0) < 0;
  const depthM = isElevation
    ? values.map((elevationM, index) =>
        Number.isNaN(elevationM)
          ? NaN
          : -elevationM - getMeanSeaLevelM(...getCellCentre(grid, index)),
      )
    : values;
  const canSaturate = basename(path) === SATURATING_FILE_NAME;
  const isSaturated = createMask(grid, (index) => canSaturate && bands[1][index] >= 0.5);
  return { depthM, isSaturated, resolutionM };
}

function validateSurvey(path: string, bandCount: number, values: Float32Array): void {
  if (bandCount > MAX_BAND_COUNT) {
    throw new Error(`${path} has ${bandCount} bands; a survey has at most ${MAX_BAND_COUNT}`);
  }
  const outlier = values.find((value) => Math.abs(value) > MAX_PLAUSIBLE_DEPTH_M);
  if (outlier !== undefined) {
    throw new Error(`${path} contains ${outlier}; expected metres and a declared nodata value`);
  }
}

/** Overwrites `model` with `survey`, and adjusts the neighbouring depths so that no step remains. */
export function applySurvey(model: DepthModel, survey: Survey): void {
  const { grid, depthM, quality } = model;
  const isMeasured = createMask(
    grid,
    (index) => !Number.isNaN(survey.depthM[index]) && !survey.isSaturated[index],
  );
  const distancesM = computeDistancesM(grid, isMeasured);
  const residualsM = distancesM.map((distanceM, index) => {
    if (isMeasured[index]) return survey.depthM[index] - depthM[index];
    return distanceM < BLEND_DISTANCE_M ? NaN : 0;
  });
  fillGaps(grid, residualsM);

  for (let index = 0; index < depthM.length; index++) {
    if (quality[index] === DepthQuality.Land) continue;
    const distanceM = distancesM[index];
    // A residual may not turn open water into a drying bank that nothing has mapped.
    const minDepthM = isMeasured[index] ? -Infinity : Math.min(0, depthM[index]);
    const weight = Math.max(0, 1 - (distanceM / BLEND_DISTANCE_M) ** 2);
    depthM[index] = Math.max(minDepthM, depthM[index] + weight * residualsM[index]);

    const isEstimated = quality[index] === DepthQuality.Estimated;
    if (survey.isSaturated[index] && quality[index] !== DepthQuality.Surveyed) {
      quality[index] = DepthQuality.BeyondCeiling;
      depthM[index] = Math.min(
        CANYON_MAX_DEPTH_M,
        CEILING_DEPTH_M + CANYON_WALL_GRADIENT * distanceM,
      );
    } else if (survey.isSaturated[index]) {
      depthM[index] = Math.max(CEILING_DEPTH_M, depthM[index]);
    } else if (isMeasured[index] || (isEstimated && distanceM <= SURVEYED_MARGIN_M)) {
      quality[index] = DepthQuality.Surveyed;
    }
  }
}
