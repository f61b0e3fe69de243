import { getTermCount } from '@/prediction/astronomy';

import { correctLevelTerms } from '../../../pipeline/assimilation/levelCorrection';
import { LEVEL_CONSTITUENTS } from '../../../pipeline/harmonics/constituents';
import { createPhasor, readPhasor } from '../../../pipeline/harmonics/phasor';

const solverTerms = new Float64Array(getTermCount(LEVEL_CONSTITUENTS)).fill(0.5);

/** Cells 0 and 2 hold the stations, and cell 1 lies halfway. */
const observations = [
  {
    phasors: { M2: createPhasor(0.6, 0), SA: createPhasor(0.06, 0) },
    solverTerms,
    distancesM: [0, 5000, 10_000],
  },
  { phasors: { M2: createPhasor(0.8, 0) }, solverTerms, distancesM: [10_000, 5000, 0] },
];

function getCorrected(index, name) {
  const terms = correctLevelTerms(solverTerms, index, observations);
  return readPhasor(terms, LEVEL_CONSTITUENTS.indexOf(name)).real;
}

test("a station's cell takes the station's tide", () => {
  expect(getCorrected(0, 'M2')).toBeCloseTo(0.6, 4);
});

test('a cell between two stations takes the mean of their residuals', () => {
  expect(getCorrected(1, 'M2')).toBeCloseTo(0.7, 9);
});

test('a constituent comes only from the stations that have it', () => {
  expect(getCorrected(2, 'SA')).toBeCloseTo(0.06, 9);
  expect(getCorrected(2, 'S2')).toBe(0.5);
});
