import * as fc from 'fast-check';

import { formatPointLine, parsePointLine } from '@/tracks/pointLines';
import { isUsableFix } from '@/tracks/sampling';
import { createThumbnail } from '@/tracks/thumbnail';
import { getDrawnSegments } from '@/tracks/trackPath';
import { formatElapsedTime } from '@/tracks/trackText';

import {
  createBoatFixes,
  createFix,
  recordPath,
  simulateFixes,
  START_TIME_MS,
} from './simulatedFixes';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 100 };
const SEEDS = [11, 222, 3333];

function getPointSeconds(path) {
  return path.segments.map((segment) =>
    segment.map(({ timeMs }) => (timeMs - START_TIME_MS) / 1000),
  );
}

describe('sampling', () => {
  test('a stationary boat gets a point every 5 s', () => {
    const fixes = Array.from({ length: 12 }, (_, second) => createFix(second));
    expect(getPointSeconds(recordPath(fixes))).toEqual([[0, 5, 10]]);
  });

  test('a moving boat gets a point every 10 m', () => {
    expect(getPointSeconds(recordPath(createBoatFixes(0, 6)))).toEqual([[0, 2, 4, 6]]);
  });

  test.each([
    [50, true],
    [50.1, false],
    [Infinity, false],
    [NaN, false],
  ])('a fix with accuracyM %d is usable: %s', (accuracyM, expected) => {
    expect(isUsableFix(createFix(0, 0, 0, accuracyM))).toBe(expected);
  });

  test('a repeated or late fix is dropped', () => {
    const fixes = [createFix(0), createFix(10, 50), createFix(10, 50), createFix(7, 20)];
    expect(getPointSeconds(recordPath(fixes))).toEqual([[0, 10]]);
  });
});

describe('segments', () => {
  test('a gap starts a segment, and its distance is not counted', () => {
    const path = recordPath([...createBoatFixes(0, 100), ...createBoatFixes(400, 500)]);
    expect(path.segments).toHaveLength(2);
    expect(path.distanceM).toBeCloseTo(1200, -1);
    expect(path.durationMs).toBe(500_000);
  });

  test('a fix that jumps 2 km and returns adds no distance', () => {
    const path = recordPath([createFix(0), createFix(5, 2000), createFix(10), createFix(15)]);
    expect(path.distanceM).toBe(0);
  });

  test('recording continues in a new segment after the clock goes back', () => {
    const path = recordPath([createFix(3600), createFix(3605), createFix(10), createFix(15)]);
    expect(getPointSeconds(path)).toEqual([
      [3600, 3605],
      [10, 15],
    ]);
    expect(path.durationMs).toBe(10_000);
  });
});

describe.each([
  { sigmaM: 3, correlationTimeS: 0.01 },
  { sigmaM: 3, correlationTimeS: 60 },
  { sigmaM: 8, correlationTimeS: 0.01 },
  { sigmaM: 8, correlationTimeS: 20 },
])('distance with $sigmaM m of noise correlated over $correlationTimeS s', (noise) => {
  function measureDistancesM(durationS, getOffsetM) {
    return SEEDS.map(
      (seed) => recordPath(simulateFixes({ ...noise, durationS, getOffsetM, seed })).distanceM,
    );
  }

  function getWorstRelativeError(distancesM, expectedM) {
    return Math.max(...distancesM.map((distanceM) => Math.abs(distanceM / expectedM - 1)));
  }

  test('a moored boat logs under 50 m in an hour', () => {
    expect(Math.max(...measureDistancesM(3600, () => [0, 0]))).toBeLessThan(50);
  });

  test('a kayak drifting at 0.3 m/s for an hour is within 6%', () => {
    const distancesM = measureDistancesM(3600, (second) => [0.3 * second, 0]);
    expect(getWorstRelativeError(distancesM, 1080)).toBeLessThan(0.06);
  });

  test('a boat circling at 5 m/s is within 4%', () => {
    const distancesM = measureDistancesM(900, (second) => [
      200 * Math.cos(second / 40),
      200 * Math.sin(second / 40),
    ]);
    expect(getWorstRelativeError(distancesM, 4500)).toBeLessThan(0.04);
  });
});

describe('point lines', () => {
  const fixArbitrary = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    accuracyM: fc.double({ min: 0, max: 50, noNaN: true }),
    timeMs: fc.integer({ min: 0, max: 4e12 }),
  });

  test('a point survives formatting and parsing', () => {
    fc.assert(
      fc.property(fixArbitrary, (fix) => {
        expect(parsePointLine(formatPointLine(fix).trim())).toEqual({
          lat: expect.closeTo(fix.lat, 6),
          lon: expect.closeTo(fix.lon, 6),
          accuracyM: expect.closeTo(fix.accuracyM, 0),
          timeMs: fix.timeMs,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('no proper prefix of a line parses', () => {
    const line = formatPointLine(createFix(0)).trim();
    const prefixes = Array.from(line, (_, length) => line.slice(0, length));
    expect(prefixes.filter(parsePointLine)).toEqual([]);
  });
});

describe('drawing', () => {
  test('a long track is thinned and keeps both ends', () => {
    const path = recordPath(createBoatFixes(0, 2000));
    const [points] = getDrawnSegments(path, 100);
    expect(points.length).toBeLessThanOrEqual(101);
    expect([points[0], points.at(-1)]).toEqual([path.segments[0][0], path.segments[0].at(-1)]);
  });

  test('a stale first fix far from the track is not drawn', () => {
    const path = recordPath([createFix(-900, 50_000), ...createBoatFixes(0, 20)]);
    expect(getDrawnSegments(path, 100)).toEqual([path.segments[1]]);
  });

  test('a thumbnail has north at the top and east at the right', () => {
    const path = recordPath([createFix(0), createFix(50, 500, 500)]);
    expect(createThumbnail(path)).toEqual([0, 99, 99, 0]);
  });

  test('any thumbnail has at most 32 vertices inside its box', () => {
    const offsetArbitrary = fc.integer({ min: -1000, max: 1000 });
    fc.assert(
      fc.property(
        fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), {
          minLength: 1,
          maxLength: 200,
          size: 'max',
        }),
        (offsets) => {
          const thumbnail = createThumbnail(
            recordPath(
              offsets.map(([eastM, northM], index) => createFix(index * 55, eastM, northM)),
            ),
          );
          expect(thumbnail.length).toBeLessThanOrEqual(64);
          expect(thumbnail.filter((value) => !(value >= 0 && value <= 99))).toEqual([]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [-5000, '0:00'],
  [247_900, '4:07'],
  [3_847_000, '1:04:07'],
])('%d ms elapsed reads %s', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});
