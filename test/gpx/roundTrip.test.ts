import * as fc from 'fast-check';

import { readGpxPoints } from '@/gpx/gpxReader';
import { formatWaypointsGpx } from '@/gpx/gpxWriter';
import { cleanName, truncateName } from '@/gpx/pointName';

const POSITION = { lat: -38.29, lon: 144.72 };
const MARKUP_FRAGMENTS = ['<', '>', '&', '"', "'", ']]>', '<![CDATA[', '<!--', '&amp;', '&#39;'];
const EDGE_FRAGMENTS = ['$&', ' ', '\n', '0', '\0', '\uD83D', '\uFFFF', '\uFEFF', '\u0301', '\x85'];

function exportAndImport(waypoints) {
  return readGpxPoints(Buffer.from(formatWaypointsGpx(waypoints)));
}

test.each(["Pope's Eye & Reef", '</script><b>', '007', ']]>', '&amp;', '鯛 🐟'])(
  '%s survives export and import',
  (name) => {
    expect(exportAndImport([{ name, ...POSITION }])).toEqual([{ name, position: POSITION }]);
  },
);

test('any name that can be saved survives export and import', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...MARKUP_FRAGMENTS, ...EDGE_FRAGMENTS),
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.string({ maxLength: 3 }),
  );
  const savedName = fc
    .string({ unit: fragment, minLength: 1 })
    .map((text) => truncateName(cleanName(text)))
    .filter((name) => name !== '');
  fc.assert(
    fc.property(fc.array(savedName, { minLength: 1, maxLength: 4 }), (names) => {
      const points = exportAndImport(names.map((name) => ({ name, ...POSITION })));
      expect(points.map(({ name }) => name)).toEqual(names);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any position survives export and import to 1e-7 degrees', () => {
  const createCoordinate = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(createCoordinate(90), createCoordinate(179.999), (lat, lon) => {
      const [{ position }] = exportAndImport([{ name: 'Reef', lat, lon }]);
      expect(Math.hypot(position.lat - lat, position.lon - lon)).toBeLessThan(1e-7);
    }),
    { seed: 1 },
  );
});

test('characters that XML forbids are left out of an export', () => {
  const text = formatWaypointsGpx([{ name: 'A\0\x1B\uD83D\uFFFEB', ...POSITION }]);
  expect(text).toContain('<name>AB</name>');
});

test('coordinates are written in the range and notation of the schema', () => {
  const text = formatWaypointsGpx([{ name: 'Date line', lat: 1e-7, lon: 180 }]);
  expect(text).toContain('<wpt lat="0.0000001" lon="-180">');
});
