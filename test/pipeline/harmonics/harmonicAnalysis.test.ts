import * as fc from 'fast-check';

import { createHarmonicBasis } from '@/prediction/astronomy';
import { HOUR_MS } from '@/time/durations';

import { createHarmonicAnalyser } from '../../../pipeline/harmonics/harmonicAnalysis';
import {
  createPhasor,
  getAmplitude,
  getPhaseDeg,
  readPhasor,
} from '../../../pipeline/harmonics/phasor';
import { evaluateTerms } from '../../../pipeline/harmonics/terms';

const TIMES_MS = Array.from({ length: 360 }, (_, hour) => Date.UTC(2026, 0, 1) + hour * HOUR_MS);

function createSeries(names, terms) {
  return TIMES_MS.map(createHarmonicBasis(names)).map((basis) => evaluateTerms(terms, basis));
}

test('recovers the mean, tides and overtides of any series', () => {
  const names = ['M2', 'S2', 'K1', 'M4'];
  const analyseSeries = createHarmonicAnalyser(
    { names, resolvedNames: names, inferences: [] },
    TIMES_MS,
  );
  const term = fc.double({ min: -2, max: 2, noNaN: true });

  fc.assert(
    fc.property(fc.array(term, { minLength: 9, maxLength: 9 }), (expected) => {
      const actual = analyseSeries(createSeries(names, expected));

      expected.forEach((value, index) => expect(actual[index]).toBeCloseTo(value, 8));
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('separates K2 from S2 in 15 days, given their ratio', () => {
  const names = ['S2', 'K2'];
  const terms = [0, createPhasor(1, 40), createPhasor(0.25, 30)].flatMap((phasor) =>
    phasor === 0 ? [0] : [phasor.real, phasor.imaginary],
  );
  const inferences = [{ name: 'K2', referenceName: 'S2', ratio: createPhasor(0.25, -10) }];

  const actual = createHarmonicAnalyser(
    { names, resolvedNames: ['S2'], inferences },
    TIMES_MS,
  )(createSeries(names, terms));

  expect(getAmplitude(readPhasor(actual, 0))).toBeCloseTo(1, 8);
  expect(getPhaseDeg(readPhasor(actual, 1))).toBeCloseTo(30, 6);
});
