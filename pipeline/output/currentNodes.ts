import {
  getPlanarDistanceM,
  METRES_PER_DEGREE_LAT,
  METRES_PER_DEGREE_LON,
} from '@/prediction/geometry';
import { getGridPosition } from '@/prediction/gridSearch';
import { RIP_SITE, SITES } from '@/prediction/sites';
import type { GridAxes } from '@/prediction/tidalModel';

import { createAnalysisPlan } from '../harmonics/analysisPlan';
import { CURRENT_CONSTITUENTS } from '../harmonics/constituents';
import { createHarmonicAnalyser } from '../harmonics/harmonicAnalysis';
import type { VectorTerms } from '../harmonics/terms';
import type { TideStations } from '../references/tideStations';
import type { BayRun } from '../solver/loadRun';
import { readSeries } from '../solver/runSolver';
import { measureWaterDistances } from '../solver/waterDistance';
import { createSubgrid, selectLines } from './subgrid';

/** Lines are dropped where that leaves a gap of at most this width. */
const MAX_GAP_M = 470;

/** No line is dropped this close to a site, or this close to the Rip. */
const SITE_DETAIL_RADIUS_M = 250;
const RIP_DETAIL_RADIUS_M = 2500;

export interface CurrentNode {
  terms: VectorTerms;
  /** Below chart datum. */
  depthM: number;
  depthQualityCode: number;
}

export interface CurrentNodes extends GridAxes {
  /** One entry for each grid point; undefined where there is no data. */
  nodes: (CurrentNode | undefined)[];
}

function selectAxis({ bay, grid }: BayRun, coordinate: 'lon' | 'lat'): number[] {
  const [axis, metresPerDegree] =
    coordinate === 'lon' ? [grid.lons, METRES_PER_DEGREE_LON] : [grid.lats, METRES_PER_DEGREE_LAT];
  const sites = SITES.filter((site) => site.bay === bay.id);
  return selectLines(
    axis.length,
    (line) =>
      sites.some(
        (site) =>
          Math.abs(axis[line] - site[coordinate]) * metresPerDegree <
          (site === RIP_SITE ? RIP_DETAIL_RADIUS_M : SITE_DETAIL_RADIUS_M),
      ),
    (firstLine, lastLine) => (axis[lastLine] - axis[firstLine]) * metresPerDegree <= MAX_GAP_M,
  );
}

/** Returns a test for the cells that the open boundary reaches without entering an approach. */
function createOpenSeaTest({ bay, grid }: BayRun): (index: number) => boolean {
  const { distancesM } = measureWaterDistances(grid, grid.boundaryIndexes, (index) =>
    bay.approaches.every(
      (approach) => getPlanarDistanceM(approach, getGridPosition(grid, index)) > approach.radiusM,
    ),
  );
  return (index) => Number.isFinite(distancesM[index]);
}

/** Analyses the run's currents on a grid that is thinned away from the sites. */
export function analyseCurrents(run: BayRun, stations: TideStations): CurrentNodes {
  const { bay, grid, record } = run;
  const plan = createAnalysisPlan(CURRENT_CONSTITUENTS, stations[bay.inferenceStationId]);
  const analyseSeries = createHarmonicAnalyser(plan, record.timesMs);
  const isOpenSea = createOpenSeaTest(run);
  const { lons, lats, cellIndexes } = createSubgrid(
    grid,
    selectAxis(run, 'lon'),
    selectAxis(run, 'lat'),
  );
  const nodes = cellIndexes.map((index) => {
    if (Number.isNaN(grid.depthsM[index]) || isOpenSea(index)) return undefined;
    return {
      terms: {
        east: analyseSeries(readSeries(record, 'east', index)),
        north: analyseSeries(readSeries(record, 'north', index)),
      },
      depthM: grid.chartDepthsM[index],
      depthQualityCode: grid.depthQualityCodes[index],
    };
  });
  return { lons, lats, nodes };
}
