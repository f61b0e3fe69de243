import { getTermCount } from '@/prediction/astronomy';
import { getCurrent } from '@/prediction/current';
import { findPeaks } from '@/prediction/peaks';
import { findSlacks } from '@/prediction/slacks';
import { DAY_MS } from '@/time/durations';

import { createRipCorrection } from '../../../pipeline/assimilation/ripCorrection';
import { fitRipTable } from '../../../pipeline/assimilation/ripFit';
import { CURRENT_CONSTITUENTS } from '../../../pipeline/harmonics/constituents';
import {
  addPhasor,
  createPhasor,
  getAmplitude,
  getPhaseDeg,
  readPhasor,
} from '../../../pipeline/harmonics/phasor';
import { createRipPoint, scoreRip } from '../../../pipeline/validation/ripScore';
import { summariseErrors } from '../../../pipeline/validation/statistics';

function createTerms({ mean = 0, ...harmonics }) {
  const terms = new Float64Array(getTermCount(CURRENT_CONSTITUENTS));
  terms[0] = mean;
  for (const [name, [amplitude, phaseDeg]] of Object.entries(harmonics)) {
    addPhasor(terms, CURRENT_CONSTITUENTS.indexOf(name), createPhasor(amplitude, phaseDeg));
  }
  return terms;
}

const createNorthFlow = (harmonics) => ({ east: createTerms({}), north: createTerms(harmonics) });
const readConstituent = (terms, name) => readPhasor(terms, CURRENT_CONSTITUENTS.indexOf(name));

describe('the fit to a table of slacks and peaks', () => {
  const truth = createRipPoint(
    createNorthFlow({ mean: -0.2, M2: [2, 45], S2: [0.5, 170], K1: [0.4, 255], M4: [0.1, 10] }),
  );
  const listEvents = (startTimeMs) => {
    const endTimeMs = startTimeMs + 30 * DAY_MS;
    return [
      ...findSlacks(truth, startTimeMs, endTimeMs, 0.25).map((slack) => ({
        ...slack,
        signedSpeedMps: 0,
      })),
      ...findPeaks(truth, startTimeMs, endTimeMs).map((peak) => ({ ...peak, type: 'peak' })),
    ].sort((first, second) => first.timeMs - second.timeMs);
  };
  const table = [0, 2, 4].flatMap((month) => listEvents(Date.UTC(2026, month, 1)));
  const solverTerms = createTerms({ M2: [1.5, 52], S2: [0.35, 180], K1: [0.3, 260] });
  const point = createRipPoint(fitRipTable(table, solverTerms).terms);

  test('predicts the slacks of a later year', () => {
    const score = scoreRip(point, listEvents(Date.UTC(2028, 7, 1)));

    expect(score.missedCount + score.extraCount).toBe(0);
    expect(summariseErrors(score.slackErrorsMin).percentile95).toBeLessThanOrEqual(3);
  });

  test("runs in the table's flood and ebb directions", () => {
    for (const peak of table.filter(({ type }) => type === 'peak').slice(0, 4)) {
      const expectedDeg = peak.signedSpeedMps > 0 ? 38 : 200;
      expect(Math.abs(getCurrent(point, peak.timeMs).directionDeg - expectedDeg)).toBeLessThan(2);
    }
  });
});

describe('the correction of the field', () => {
  const solver = createNorthFlow({ M2: [1, 50], K1: [0.2, 260] });
  const fitted = createNorthFlow({ mean: -0.2, M2: [1.4, 44], K1: [0.3, 255], M4: [0.1, 0] });
  const correctTerms = createRipCorrection(
    { gain: 1.4, alongTerms: fitted.north, terms: fitted },
    solver,
    solver.north,
  );
  const farNode = correctTerms(createNorthFlow({ M2: [0.3, 80] }), 20_000).north;

  test("gives the fit at the Rip's node", () => {
    correctTerms(solver, 0).north.forEach((value, term) =>
      expect(value).toBeCloseTo(fitted.north[term], 9),
    );
  });

  test("shifts a distant node's phase by as much as the Rip's", () => {
    expect(getPhaseDeg(readConstituent(farNode, 'M2'))).toBeCloseTo(74, 6);
  });

  test("keeps the jet's gain, mean and M4 out of a distant node", () => {
    expect(getAmplitude(readConstituent(farNode, 'M2'))).toBeCloseTo(0.3, 6);
    expect(farNode[0]).toBeCloseTo(0, 6);
    expect(getAmplitude(readConstituent(farNode, 'M4'))).toBeCloseTo(0, 6);
  });

  test('changes little from the Rip to the next node', () => {
    correctTerms(solver, 150).north.forEach((value, term) =>
      expect(value).toBeCloseTo(fitted.north[term], 1),
    );
  });
});
