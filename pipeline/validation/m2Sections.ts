import { RADIANS_PER_DEGREE } from '@/prediction/geometry';
import { interpolateTerms } from '@/prediction/harmonicTerms';
import type { TidalModel } from '@/prediction/tidalModel';
import { convertMpsToKnots } from '@/units/speed';

import type { StationTarget } from '../bays/bayConfiguration';
import { compareM2, type M2Error, type Phasor, readPhasor } from '../harmonics/phasor';
import { projectPhasors } from '../harmonics/principalAxis';
import type { ConstituentTableEntry } from '../references/referenceTables';
import { type Check, requirePoint, type ValidationSection } from './checks';
import type { ChartPoint } from './drawCharts';

type M2Tolerance = Omit<StationTarget, 'stationId'>;

const COMPAS_TOLERANCE: M2Tolerance = { amplitudeTolerance: 0.25, timeToleranceMin: 20 };

function formatSigned(value: number): string {
  return `${value < 0 ? '-' : '+'}${Math.abs(value).toFixed(1)}`;
}

function createM2Check(name: string, error: M2Error, tolerance: M2Tolerance): Check {
  const { amplitudeTolerance, timeToleranceMin } = tolerance;
  return {
    name,
    figure: `${formatSigned(100 * error.amplitudeError)}%, ${formatSigned(error.timeErrorMin)} min`,
    target: {
      description: `${100 * amplitudeTolerance}%, ${timeToleranceMin} min`,
      isMet:
        Math.abs(error.amplitudeError) <= amplitudeTolerance &&
        Math.abs(error.timeErrorMin) <= timeToleranceMin,
    },
  };
}

/** `stationErrors` is keyed by station id. */
export function validateStations(
  targets: readonly StationTarget[],
  stationErrors: Record<string, M2Error>,
): ValidationSection {
  return {
    title: 'Water level M2, solver alone (+ is high or late)',
    isRequired: true,
    checks: targets.map((target) =>
      createM2Check(target.stationId, stationErrors[target.stationId], target),
    ),
    charts: [],
  };
}

function sampleCycle({ real, imaginary }: Phasor, stepDeg: number): ChartPoint[] {
  return Array.from({ length: 360 / stepDeg + 1 }, (_, step) => {
    const angleRad = step * stepDeg * RADIANS_PER_DEGREE;
    return [step * stepDeg, real * Math.cos(angleRad) + imaginary * Math.sin(angleRad)];
  });
}

/** Returns the bundled M2 current along the entry's axis, in knots. */
function getAlongAxisM2(model: TidalModel, entry: ConstituentTableEntry): Phasor {
  const { weights } = requirePoint(model, entry);
  const { eastTerms, northTerms } = model.bays[weights.bayIndex].currents;
  const [east, north] = [eastTerms, northTerms].map((terms) =>
    readPhasor(
      interpolateTerms(terms, weights).map(convertMpsToKnots),
      model.currentConstituents.indexOf('M2'),
    ),
  );
  return projectPhasors(east, north, entry.axisDeg);
}

export function validateCompas(
  model: TidalModel,
  entries: readonly ConstituentTableEntry[],
): ValidationSection {
  const comparisons = entries.map((entry) => ({
    name: entry.name,
    modelled: getAlongAxisM2(model, entry),
    reference: entry.phasors.M2,
  }));
  return {
    title: "Current M2 against CSIRO's COMPAS model (not fitted)",
    isRequired: false,
    checks: comparisons.map(({ name, modelled, reference }) =>
      createM2Check(name, compareM2(modelled, reference), COMPAS_TOLERANCE),
    ),
    charts: comparisons.map(({ name, modelled, reference }) => ({
      title: `${name}: M2 of the model (line) and COMPAS (dots), kn, by degree of the cycle`,
      line: sampleCycle(modelled, 5),
      dots: sampleCycle(reference, 15),
    })),
  };
}
