import * as fc from 'fast-check';

import { formatCoordinate, parseCoordinate, parsePosition } from '@/units/coordinates';
import { formatCount } from '@/units/count';

const LAT = -(38 + 17.62 / 60);
const LON = 144 + 37.1 / 60;

test.each([
  "38° 17.62' S",
  '38 17.62',
  '-38 17.62',
  '−38 17.62',
  '38°17.62’s',
  'S38 17.62',
  's 38º 17,62',
  '-38 17.62 S',
  '38° 17′ 37.2″ S',
  '38:17:37.2',
  '-38.293667',
  ' 38.293667 ',
])('reads the latitude %s as south', (text) => {
  expect(parseCoordinate('lat', text)).toBeCloseTo(LAT, 5);
});

test.each(['38 17.62 N', '+38 17.62'])('reads the latitude %s as north', (text) => {
  expect(parseCoordinate('lat', text)).toBeCloseTo(-LAT, 5);
});

test.each(['144 37.1', "144° 37.10' E", 'E144 37.1', '144.618333'])(
  'reads the longitude %s as east',
  (text) => {
    expect(parseCoordinate('lon', text)).toBeCloseTo(LON, 5);
  },
);

test('the sign applies to the minutes of a coordinate under one degree', () => {
  expect(parseCoordinate('lon', '-0 30')).toBe(-0.5);
});

test.each([
  '',
  'S',
  'reef',
  '38x',
  '38 60',
  '38 17 60',
  '38 17 620',
  '38.17.62',
  '38.5 17',
  '38 17 10 5',
  '38 -17',
  '90 0.1',
  '-38 N',
  '38 E',
  '144 37.1',
])('refuses the latitude "%s"', (text) => {
  expect(parseCoordinate('lat', text)).toBeNull();
});

test.each([
  '-38.293667, 144.618333',
  '-38.293667,144.618333',
  '38 17.62 144 37.1',
  "38° 17.62' S 144° 37.10' E",
  'S38 17.62 E144 37.1',
  '38°17.62S144°37.1E',
  '38 17.62S / 144 37.1E',
])('reads the pair %s', (text) => {
  expect(parsePosition(text)).toEqual({ lat: expect.closeTo(LAT, 5), lon: expect.closeTo(LON, 5) });
});

test.each(['38 17.62', '38 17,120', '38 17 120', '144.618, -38.293', '144 37.1'])(
  '%s is not a pair',
  (text) => {
    expect(parsePosition(text)).toBeNull();
  },
);

test('minutes that round up carry into the degrees', () => {
  expect(formatCoordinate('lat', -37.9999999)).toBe('38° 0.000′ S');
});

test('a formatted coordinate reads back to within a thousandth of a minute', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('lat', 'lon'),
      fc.integer({ min: -9e8, max: 9e8 }),
      (axis, steps) => {
        const valueDeg = steps / 1e7;
        const parsedDeg = parseCoordinate(axis, formatCoordinate(axis, valueDeg)) ?? NaN;
        expect(Math.abs(parsedDeg - valueDeg) * 60).toBeLessThan(0.001);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  [1, '1 spot'],
  [999, '999 spots'],
  [6000, '6,000 spots'],
])('a count of %d reads "%s"', (count, expectedText) => {
  expect(formatCount(count, 'spot')).toBe(expectedText);
});
