import { getTermCount } from '@/prediction/astronomy';
import type { BayId } from '@/prediction/geometry';
import { getGridPosition } from '@/prediction/gridSearch';

import { correctLevelTerms } from '../assimilation/levelCorrection';
import { getMeanSeaLevelM } from '../depth/chartDatum';
import type { LevelGridSource } from '../encoding/tidalModelSource';
import { createAnalysisPlan } from '../harmonics/analysisPlan';
import { LEVEL_CONSTITUENTS } from '../harmonics/constituents';
import { createHarmonicAnalyser } from '../harmonics/harmonicAnalysis';
import { compareM2, type M2Error, readPhasor } from '../harmonics/phasor';
import { getStationPhasor, type TideStations } from '../references/tideStations';
import { findSubtidalIndex } from '../solver/bayGrid';
import type { BayRun } from '../solver/loadRun';
import { readSeries } from '../solver/runSolver';
import { getWetIndexes } from '../solver/solverGrid';
import { measureWaterDistances } from '../solver/waterDistance';
import { createSubgrid, packTerms, selectLines } from './subgrid';

const LINE_STRIDE = 4;

/** A cell that has less water than this at any time is perched above the low tide. */
const MIN_TIDAL_WATER_DEPTH_M = 0.25;

/** Stony Point's official table has its mean at 1.80 m, against 1.70 m in the gauge's record. */
const MEAN_LEVEL_OFFSETS_M: Record<BayId, number> = { PP: 0, WP: 0.1 };

export interface LevelResult {
  levels: LevelGridSource;
  /** The solver's errors before assimilation, by station id. */
  stationErrors: Record<string, M2Error>;
}

/** A drying cell's own level stops at its bed, so it takes the nearest cell that never dries. */
function findTidalSourceIndexes({ grid, record }: BayRun): Int32Array {
  const tidalIndexes = getWetIndexes(grid.depthsM).filter(
    (index) =>
      grid.depthsM[index] + Math.min(...readSeries(record, 'level', index)) >
      MIN_TIDAL_WATER_DEPTH_M,
  );
  return measureWaterDistances(grid, tidalIndexes).nearestStartIndexes;
}

/** Analyses the run's water level on a coarse grid, and assimilates the bay's stations into it. */
export function buildLevelGrid(run: BayRun, stations: TideStations): LevelResult {
  const { bay, grid, record } = run;
  const plan = createAnalysisPlan(LEVEL_CONSTITUENTS, stations[bay.inferenceStationId]);
  const analyseSeries = createHarmonicAnalyser(plan, record.timesMs);
  const analyseCell = (index: number): Float64Array =>
    analyseSeries(readSeries(record, 'level', index));

  const observations = bay.stationTargets.map(({ stationId }) => {
    const index = findSubtidalIndex(grid, stations[stationId]);
    const { distancesM } = measureWaterDistances(grid, [index]);
    return { ...stations[stationId], index, distancesM, solverTerms: analyseCell(index) };
  });

  const columnCount = grid.lons.length;
  const selectAxis = (lineCount: number, getLine: (index: number) => number): number[] =>
    selectLines(
      lineCount,
      (line) => observations.some(({ index }) => getLine(index) === line),
      (firstLine, lastLine) => lastLine - firstLine <= LINE_STRIDE,
    );
  const { lons, lats, cellIndexes } = createSubgrid(
    grid,
    selectAxis(columnCount, (index) => index % columnCount),
    selectAxis(grid.lats.length, (index) => Math.floor(index / columnCount)),
  );

  const sourceIndexes = findTidalSourceIndexes(run);
  const nodeTerms = cellIndexes.map((index) => {
    if (sourceIndexes[index] < 0) return undefined;
    const terms = correctLevelTerms(analyseCell(sourceIndexes[index]), index, observations);
    const { lon, lat } = getGridPosition(grid, index);
    terms[0] = getMeanSeaLevelM(lon, lat) + MEAN_LEVEL_OFFSETS_M[bay.id];
    return terms;
  });

  const m2Index = LEVEL_CONSTITUENTS.indexOf('M2');
  return {
    levels: {
      lons,
      lats,
      isWet: nodeTerms.map((terms) => (terms ? 1 : 0)),
      levelTerms: packTerms(nodeTerms, getTermCount(LEVEL_CONSTITUENTS)),
    },
    stationErrors: Object.fromEntries(
      observations.map((station) => [
        station.id,
        compareM2(readPhasor(station.solverTerms, m2Index), getStationPhasor(station, 'M2')),
      ]),
    ),
  };
}
