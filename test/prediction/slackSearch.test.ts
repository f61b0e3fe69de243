import { createTidePredictor } from '@neaps/tide-predictor';
import * as fc from 'fast-check';

import { createHarmonicBasis } from '@/prediction/astronomy';
import { getCurrent, sampleCurrentCurve } from '@/prediction/current';
import { createScalarSeries } from '@/prediction/harmonicSeries';
import { findSlacks, getSlackOutlook } from '@/prediction/slacks';
import { findWindowSpans } from '@/prediction/slackWindows';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import { createSyntheticPoint, type Harmonics } from '../support/tidalModels';
import { findTurnsByStepping, listMinutes } from './plainStepping';

const OPTIONS = { seed: 20270110, numRuns: 60 };
/** In m/s. The overtides are large enough for double peaks and brief reversals. */
const MAX_AMPLITUDES = {
  ...{ M2: 2, S2: 0.5, N2: 0.4, K1: 0.5, O1: 0.4, L2: 0.2, MSF: 0.1 },
  ...{ MK3: 0.1, M4: 0.4, MS4: 0.15, '2MK5': 0.1, M6: 0.2, M8: 0.05 },
};

const createNumberArbitrary = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((step) => min + ((max - min) * step) / 1e6);
const createHarmonicsArbitrary = (scale: number) =>
  fc.record({
    mean: createNumberArbitrary(-0.6 * scale, 0.6 * scale),
    ...Object.fromEntries(
      Object.entries(MAX_AMPLITUDES).map(([name, max]) => [
        name,
        fc.tuple(createNumberArbitrary(0, max * scale), createNumberArbitrary(0, 360)),
      ]),
    ),
  }) as fc.Arbitrary<Harmonics>;
/** From a straight channel to a rotary current. */
const node = fc
  .constantFrom(0, 0.05, 0.5)
  .chain((crossScale) =>
    fc.record({ east: createHarmonicsArbitrary(1), north: createHarmonicsArbitrary(crossScale) }),
  );
const startTime = createNumberArbitrary(Date.UTC(2020, 0), Date.UTC(2050, 0)).map(
  (timeMs) => Math.floor(timeMs / MINUTE_MS) * MINUTE_MS,
);
const limit = createNumberArbitrary(0.05, 1);

describe('the slack search', () => {
  it('finds the same turns as 1-minute stepping', () => {
    fc.assert(
      fc.property(node, startTime, (tide, startTimeMs) => {
        const point = createSyntheticPoint(tide);
        const turns = findSlacks(point, startTimeMs, startTimeMs + 2 * DAY_MS, 0.25)
          .filter(({ type }) => type !== 'lull')
          .map(({ timeMs, type }) => ({ timeMs, type }));
        expect(turns).toEqual(findTurnsByStepping(point, startTimeMs, startTimeMs + 2 * DAY_MS));
      }),
      OPTIONS,
    );
  });

  it('puts a minute in a window exactly when its speed is at or under the limit', () => {
    fc.assert(
      fc.property(node, startTime, limit, (tide, startTimeMs, limitMps) => {
        const point = createSyntheticPoint(tide);
        const spans = findWindowSpans(point, startTimeMs, startTimeMs + DAY_MS, limitMps);
        const mismatches = listMinutes(startTimeMs, startTimeMs + DAY_MS).filter(
          (timeMs) =>
            spans.some((span) => timeMs >= span.startTimeMs && timeMs <= span.endTimeMs) !==
            getCurrent(point, timeMs).speedMps <= limitMps,
        );
        expect(mismatches).toEqual([]);
      }),
      OPTIONS,
    );
  });

  it('gives a slack the window that is shaded around it', () => {
    fc.assert(
      fc.property(node, startTime, limit, (tide, startTimeMs, limitMps) => {
        const point = createSyntheticPoint(tide);
        const spans = findWindowSpans(point, startTimeMs, startTimeMs + 3 * DAY_MS, limitMps);
        const slacks = findSlacks(point, startTimeMs + DAY_MS, startTimeMs + 2 * DAY_MS, limitMps);
        for (const { window } of slacks) {
          if (!window?.startTimeMs || !window.endTimeMs) continue;
          expect(spans).toContainEqual({
            startTimeMs: window.startTimeMs,
            endTimeMs: window.endTimeMs,
          });
        }
      }),
      OPTIONS,
    );
  });

  it('gives the same slack whatever the start of the query and the order of queries', () => {
    fc.assert(
      fc.property(node, startTime, limit, (tide, nowMs, limitMps) => {
        const { slack } = getSlackOutlook(createSyntheticPoint(tide), nowMs, limitMps);
        fc.pre(slack !== null);
        const point = createSyntheticPoint(tide);
        const week = findSlacks(point, nowMs - 5 * DAY_MS, nowMs + 3 * DAY_MS, limitMps);
        expect(week).toContainEqual(slack);
      }),
      OPTIONS,
    );
  });
});

describe('the harmonic sum', () => {
  it('is interpolated to within 0.5 mm/s of the direct sum, at any instant and in any order', () => {
    const names = Object.keys(MAX_AMPLITUDES);
    const terms = [0.1, ...Object.values(MAX_AMPLITUDES).flatMap((max) => [0.6 * max, -0.8 * max])];
    const getBasis = createHarmonicBasis(names);
    const getValue = createScalarSeries(names, terms);
    fc.assert(
      fc.property(
        startTime,
        fc.array(createNumberArbitrary(-5000, 5000)),
        (startTimeMs, offsetsMin) => {
          for (const minute of offsetsMin.map((offset) => startTimeMs / MINUTE_MS + offset)) {
            const basis = getBasis(minute * MINUTE_MS);
            const expected = terms.reduce((sum, term, index) => sum + term * basis[index], 0);
            expect(Math.abs(getValue(minute) - expected)).toBeLessThan(5e-4);
          }
        },
      ),
      OPTIONS,
    );
  });

  it('agrees with @neaps/tide-predictor to within 5 mm/s, quantisation included', () => {
    fc.assert(
      fc.property(createHarmonicsArbitrary(1), startTime, (east, timeMs) => {
        const { mean, ...pairs } = east as { mean: number } & Record<string, [number, number]>;
        const peer = createTidePredictor(
          Object.entries(pairs).map(([name, [amplitude, phase]]) => ({ name, amplitude, phase })),
        );
        const timeline = peer.getTimelinePrediction({
          start: new Date(timeMs),
          end: new Date(timeMs + 6 * HOUR_MS),
        });
        const point = createSyntheticPoint({ east });
        for (const { time, level } of timeline) {
          const { signedSpeedMps } = getCurrent(point, time.getTime());
          expect(Math.abs(signedSpeedMps - mean - level)).toBeLessThan(5e-3);
        }
      }),
      OPTIONS,
    );
  });

  it('rejects an unknown constituent by name', () => {
    expect(() => createHarmonicBasis(['M2', 'Z9'])).toThrow('Unknown tidal constituent "Z9".');
  });
});

describe('the current', () => {
  const midnight = Date.UTC(2027, 2, 10);
  const point = createSyntheticPoint({ east: { S2: [1, 0] } });

  it.each([
    [2, { stream: 'flood', trend: 'easing', directionDeg: 90, signedSpeedMps: 0.5 }],
    [4, { stream: 'ebb', trend: 'building', directionDeg: 270, signedSpeedMps: -0.5 }],
  ])('at hour %d is %j', (hour, { signedSpeedMps, ...expected }) => {
    expect(getCurrent(point, midnight + hour * HOUR_MS)).toMatchObject({
      ...expected,
      signedSpeedMps: expect.closeTo(signedSpeedMps, 3),
    });
  });

  it('is sampled at both ends of a range that is not a whole number of steps', () => {
    const curve = sampleCurrentCurve(point, midnight, midnight + 25 * MINUTE_MS, 10 * MINUTE_MS);
    expect(curve.map(({ timeMs }) => (timeMs - midnight) / MINUTE_MS)).toEqual([0, 10, 20, 25]);
  });
});
