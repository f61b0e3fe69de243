import { createHarmonicBasis } from '@/prediction/astronomy';
import { findSiteGridIndex } from '@/prediction/gridSearch';
import { SITES } from '@/prediction/sites';
import { convertMpsToKnots } from '@/units/speed';

import type { BayConfiguration } from '../bays/bayConfiguration';
import { logProgress } from '../commandLine';
import type { DepthModel } from '../depth/depthModel';
import { FORCING_CONSTITUENTS } from '../harmonics/constituents';
import { createHarmonicAnalyser } from '../harmonics/harmonicAnalysis';
import { compareM2, getAmplitude, type Phasor, readPhasor } from '../harmonics/phasor';
import { findFloodDirectionDeg, getRisePhasor, projectPhasors } from '../harmonics/principalAxis';
import { evaluateTerms } from '../harmonics/terms';
import type { TideStation, TideStations } from '../references/tideStations';
import { createBayGrid, findSubtidalIndex } from '../solver/bayGrid';
import { createBoundaryForcing, createForcingTerms } from '../solver/boundaryForcing';
import { readSeries, type RunQuantity, runSolver } from '../solver/runSolver';
import { SHORT_SCHEDULE } from '../solver/schedules';
import { getWetIndexes } from '../solver/solverGrid';
import { formatSection } from '../validation/checks';
import { drawField } from '../validation/drawField';
import { validateStations } from '../validation/m2Sections';

/** One constituent for each species, which is all that one day resolves. */
const SPECIES = ['M2', 'K1', 'M4', 'M6'];
const MAP_MAX_SPEED_MPS = 2.5;
const MAP_LAG_RANGE_MIN = 120;

/**
 * Runs one average day, prints the semidiurnal tide's errors at the bay's stations and the flow at
 * its sites, and draws the fields into `outputDirectory`. Each station's prediction for that day
 * gets the same analysis as the model, so the errors approximate the long run's M2 errors.
 */
export function calibrateBay(
  bay: BayConfiguration,
  depthModel: DepthModel,
  stations: TideStations,
  outputDirectory: string,
): void {
  const grid = createBayGrid(bay, depthModel);
  logProgress(`${bay.name}: running ${getWetIndexes(grid.depthsM).length} wet cells`);
  const forcing = createBoundaryForcing(bay.forcingAnchors, grid, stations);
  const record = runSolver(grid, forcing, SHORT_SCHEDULE);

  const plan = { names: SPECIES, resolvedNames: SPECIES, inferences: [] };
  const analyseSeries = createHarmonicAnalyser(plan, record.timesMs);
  const analyseCell = (quantity: RunQuantity, index: number): Phasor =>
    readPhasor(analyseSeries(readSeries(record, quantity, index)), 0);
  const bases = record.timesMs.map(createHarmonicBasis(FORCING_CONSTITUENTS));
  const analyseStation = (station: TideStation): Phasor => {
    const terms = createForcingTerms(station);
    return readPhasor(analyseSeries(bases.map((basis) => evaluateTerms(terms, basis))), 0);
  };

  const stationErrors = bay.stationTargets.map(({ stationId }) => {
    const level = analyseCell('level', findSubtidalIndex(grid, stations[stationId]));
    return [stationId, compareM2(level, analyseStation(stations[stationId]))];
  });
  console.log(
    formatSection(validateStations(bay.stationTargets, Object.fromEntries(stationErrors))),
  );

  const bayLevel = analyseStation(stations[bay.inferenceStationId]);
  const getPeakSpeedMps = (index: number): number => {
    const northMps = readSeries(record, 'north', index);
    return Math.max(
      ...readSeries(record, 'east', index).map((east, sample) =>
        Math.hypot(east, northMps[sample]),
      ),
    );
  };
  for (const site of SITES.filter((candidate) => candidate.bay === bay.id)) {
    const index = findSiteGridIndex(grid, site, (candidate) => grid.chartDepthsM[candidate]);
    if (index < 0) throw new Error(`Site "${site.id}" has no subtidal cell nearby.`);
    const [east, north] = [analyseCell('east', index), analyseCell('north', index)];
    const floodDirectionDeg = findFloodDirectionDeg(east, north, bayLevel);
    const along = projectPhasors(east, north, floodDirectionDeg);
    const slackLagMin = compareM2(along, getRisePhasor(bayLevel)).timeErrorMin;
    console.log(
      `${site.id.padEnd(20)}depth ${grid.chartDepthsM[index].toFixed(1)} m, ` +
        `peak ${convertMpsToKnots(getPeakSpeedMps(index)).toFixed(2)} kn, ` +
        `semidiurnal ${convertMpsToKnots(getAmplitude(along)).toFixed(2)} kn ` +
        `towards ${floodDirectionDeg.toFixed(0)}°, ` +
        `slack ${slackLagMin.toFixed(0)} min after high water at ${bay.inferenceStationId}`,
    );
  }

  const drawWetCells = (name: string, getFraction: (index: number) => number): void =>
    drawField(`${outputDirectory}/${bay.id}-${name}.png`, grid, (index) =>
      record.offsets[index] < 0 ? NaN : getFraction(index),
    );
  drawWetCells('peak-speed', (index) => Math.sqrt(getPeakSpeedMps(index) / MAP_MAX_SPEED_MPS));
  drawWetCells(
    'high-water-lag',
    (index) =>
      0.5 + compareM2(analyseCell('level', index), bayLevel).timeErrorMin / (2 * MAP_LAG_RANGE_MIN),
  );
  logProgress(`${bay.name}: maps written to ${outputDirectory}`);
}
