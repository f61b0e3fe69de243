import { getStationPhasor, type TideStation } from '../references/tideStations';
import { RESOLVED_CONSTITUENTS } from './constituents';
import type { AnalysisPlan } from './harmonicAnalysis';
import { dividePhasors } from './phasor';

/** Each unresolved constituent of the forcing, with its resolved neighbour. */
const INFERENCE_REFERENCES = {
  P1: 'K1',
  RHO1: 'Q1',
  K2: 'S2',
  T2: 'S2',
  NU2: 'N2',
  LAMBDA2: 'L2',
  '2N2': 'MU2',
};

/** Returns the plan for the long run, with inference ratios from `station`. */
export function createAnalysisPlan(names: readonly string[], station: TideStation): AnalysisPlan {
  return {
    names,
    resolvedNames: RESOLVED_CONSTITUENTS.filter((name) => names.includes(name)),
    inferences: Object.entries(INFERENCE_REFERENCES).map(([name, referenceName]) => ({
      name,
      referenceName,
      ratio: dividePhasors(
        getStationPhasor(station, name),
        getStationPhasor(station, referenceName),
      ),
    })),
  };
}
