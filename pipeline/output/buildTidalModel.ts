import { BAY_BOUNDS } from '@/prediction/geometry';
import { RIP_SITE } from '@/prediction/sites';

import { assimilateRip } from '../assimilation/assimilateRip';
import { logProgress } from '../commandLine';
import type { DepthModel } from '../depth/depthModel';
import { getCellIndex } from '../depth/grid';
import type { BaySource, TidalModelSource } from '../encoding/tidalModelSource';
import { CURRENT_CONSTITUENTS, LEVEL_CONSTITUENTS } from '../harmonics/constituents';
import type { StreamEvent } from '../references/referenceTables';
import { getStationPhasor, type TideStations } from '../references/tideStations';
import { readSlackSpread } from '../sensitivity/slackSpreadFile';
import type { BayRun } from '../solver/loadRun';
import { measureDryingAreaKm2 } from '../validation/dryingArea';
import { crossValidateRip } from '../validation/ripScore';
import type { SolverReport } from '../validation/solverReport';
import { summariseErrors } from '../validation/statistics';
import { packCurrentGrid } from './currentGrid';
import { analyseCurrents } from './currentNodes';
import { buildLevelGrid } from './levelGrid';

/** Analyses the long runs and assimilates the Rip's table and the stations. */
export function buildTidalModel(
  runs: readonly BayRun[],
  depthModel: DepthModel,
  stations: TideStations,
  ripEvents: readonly StreamEvent[],
): { source: TidalModelSource; report: SolverReport } {
  const report: SolverReport = {
    stationErrors: {},
    ripAlongTerms: [],
    westernPortDryingAreaKm2: measureDryingAreaKm2(depthModel, BAY_BOUNDS.WP),
  };
  const bays = runs.map((run): BaySource => {
    const { id, name, inferenceStationId } = run.bay;
    logProgress(`${name}: harmonic analysis and assimilation`);
    const { levels, stationErrors } = buildLevelGrid(run, stations);
    Object.assign(report.stationErrors, stationErrors);

    let currentNodes = analyseCurrents(run, stations);
    if (id === RIP_SITE.bay) {
      const assimilation = assimilateRip(currentNodes, ripEvents);
      currentNodes = assimilation.currentNodes;
      report.ripAlongTerms = [...assimilation.solverAlongTerms];
    }
    const bayM2 = getStationPhasor(stations[inferenceStationId], 'M2');
    return { bay: id, levels, currents: packCurrentGrid(currentNodes, bayM2, readSlackSpread(id)) };
  });

  const { slackErrorsMin } = crossValidateRip(ripEvents, Float64Array.from(report.ripAlongTerms));
  const { median, percentile80, percentile95 } = summariseErrors(slackErrorsMin);
  const source: TidalModelSource = {
    currentConstituents: CURRENT_CONSTITUENTS,
    levelConstituents: LEVEL_CONSTITUENTS,
    ripSlackError: {
      medianMin: median,
      percentile80Min: percentile80,
      percentile95Min: percentile95,
    },
    isWaterAt: ({ lon, lat }) =>
      Number.isFinite(depthModel.depthM[getCellIndex(depthModel.grid, lon, lat)]),
    bays,
  };
  return { source, report };
}
