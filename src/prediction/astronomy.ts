import { astro, constituents, type Constituent } from '@neaps/tide-predictor';

import { RADIANS_PER_DEGREE, wrapDegrees } from '@/prediction/geometry';
import { memoiseRecent } from '@/prediction/memoise';
import { DAY_MS, HOUR_MS } from '@/time/durations';

/**
 * V0 + u and f are evaluated at fixed multiples of this interval and interpolated linearly, so
 * the basis is continuous in time and independent of where a query starts.
 */
const EPOCH_INTERVAL_MS = 16 * DAY_MS;
const CACHED_EPOCH_COUNT = 8;

/** Writes the basis at `timeMs` into a new array. */
export type BasisFunction = (timeMs: number) => Float64Array;

interface EpochArguments {
  /** V0 + u. */
  phasesDeg: number[];
  nodalFactors: number[];
}

function getConstituent(name: string): Constituent {
  const constituent: Constituent | undefined = constituents[name];
  if (!constituent) throw new Error(`Unknown tidal constituent "${name}".`);
  return constituent;
}

export function getConstituentSpeedDegPerHour(name: string): number {
  return getConstituent(name).speed;
}

/** One mean term, and a cosine and a sine term for each constituent. */
export function getTermCount(constituentNames: readonly string[]): number {
  return 1 + 2 * constituentNames.length;
}

/**
 * The basis is `[1, f₁·cos θ₁, f₁·sin θ₁, f₂·cos θ₂, …]` with θ = ωt + V0 + u. Its dot product
 * with the terms `[mean, A₁·cos g₁, A₁·sin g₁, …]` is mean + Σ A·f·cos(θ − g), where g is the
 * Greenwich phase.
 */
export function createHarmonicBasis(constituentNames: readonly string[]): BasisFunction {
  const members = constituentNames.map(getConstituent);

  const getEpochArguments = memoiseRecent(CACHED_EPOCH_COUNT, (epoch: number): EpochArguments => {
    const astronomy = astro(new Date(epoch * EPOCH_INTERVAL_MS));
    const corrections = members.map((member) => member.correction(astronomy));
    return {
      phasesDeg: members.map((member, index) => member.value(astronomy) + corrections[index].u),
      nodalFactors: corrections.map((correction) => correction.f),
    };
  });

  const getInterval = memoiseRecent(CACHED_EPOCH_COUNT, (epoch: number) => {
    const start = getEpochArguments(epoch);
    const end = getEpochArguments(epoch + 1);
    return {
      phasesRad: start.phasesDeg.map((phaseDeg) => wrapDegrees(phaseDeg) * RADIANS_PER_DEGREE),
      phaseChangesRad: members.map((member, index) => {
        const nominalDeg = (member.speed * EPOCH_INTERVAL_MS) / HOUR_MS;
        const driftDeg = end.phasesDeg[index] - start.phasesDeg[index] - nominalDeg;
        return (nominalDeg + wrapDegrees(driftDeg + 180) - 180) * RADIANS_PER_DEGREE;
      }),
      factors: start.nodalFactors,
      factorChanges: end.nodalFactors.map((factor, index) => factor - start.nodalFactors[index]),
    };
  });

  const { cos, sin } = Math;
  return (timeMs) => {
    const epoch = Math.floor(timeMs / EPOCH_INTERVAL_MS);
    const fraction = (timeMs - epoch * EPOCH_INTERVAL_MS) / EPOCH_INTERVAL_MS;
    const { phasesRad, phaseChangesRad, factors, factorChanges } = getInterval(epoch);
    const basis = new Float64Array(getTermCount(constituentNames));
    basis[0] = 1;
    for (let index = 0; index < members.length; index++) {
      const phaseRad = phasesRad[index] + phaseChangesRad[index] * fraction;
      const factor = factors[index] + factorChanges[index] * fraction;
      basis[2 * index + 1] = factor * cos(phaseRad);
      basis[2 * index + 2] = factor * sin(phaseRad);
    }
    return basis;
  };
}
