import * as fc from 'fast-check';

import { GpxError, MAX_GPX_SIZE_BYTES } from '@/gpx/gpxLimits';
import { readGpxPoints } from '@/gpx/gpxReader';

import {
  createGpx,
  createWaypoint,
  createWaypoints,
  THREE_POINT_GPX,
} from '../support/gpxFixtures';

const UNREADABLE_MESSAGE = 'Not a readable GPX file.';
const POSITION = { lat: -38.29, lon: 144.72 };
const BYTE_ORDER_MARK = '\uFEFF';

const readText = (text: string) => readGpxPoints(Buffer.from(text));
const readName = (xml: string) => readText(createGpx(createWaypoint(xml)))[0].name;
const listNames = (body: string) => readText(createGpx(body)).map(({ name }) => name);

describe('encodings', () => {
  const createText = (encoding) => createGpx(createWaypoint('Récif Müller'), encoding);

  test.each([
    ['UTF-8', Buffer.from(createText('UTF-8'))],
    ['UTF-8 with a byte order mark', Buffer.from(BYTE_ORDER_MARK + createText('UTF-8'))],
    ['UTF-8 with a mark, declared as UTF-16', Buffer.from(BYTE_ORDER_MARK + createText('UTF-16'))],
    ['UTF-8 with no mark, declared as UTF-16', Buffer.from(createText('UTF-16'))],
    ['UTF-16LE', Buffer.from(BYTE_ORDER_MARK + createText('UTF-16'), 'utf16le')],
    ['UTF-16BE', Buffer.from(BYTE_ORDER_MARK + createText('UTF-16'), 'utf16le').swap16()],
    ['declared ISO-8859-1', Buffer.from(createText('ISO-8859-1'), 'latin1')],
  ])('reads %s', (_label, bytes) => {
    expect(readGpxPoints(bytes)).toEqual([{ name: 'Récif Müller', position: POSITION }]);
  });
});

describe('names', () => {
  test.each(['001', '007', '1e3', '0x1F', '12.50', 'true', 'null'])('%s stays text', (name) => {
    expect(readName(name)).toBe(name);
  });

  test.each([
    ['CDATA', '<![CDATA[Wall <north> &amp;]]>', 'Wall <north> &amp;'],
    ['CDATA that holds a GPX field', '<![CDATA[<time>6 am</time>]]>', '<time>6 am</time>'],
    ['CDATA inside text', 'Eye <![CDATA[&]]> Reef', 'Eye & Reef'],
    ['named entities', 'Pope&apos;s &quot;Eye&quot; &amp; &lt;Reef&gt;', 'Pope\'s "Eye" & <Reef>'],
    ['character references', 'Pope&#39;s &#x1F41F;', "Pope's 🐟"],
    ['an escaped entity', '&amp;lt;', '&lt;'],
    ['line breaks and padding', '\n  North\r\n\twall  ', 'North wall'],
    ['a comment', 'North <!-- old -->wall', 'North wall'],
    ['a decomposed accent', 'Re\u0301cif', 'Récif'],
  ])('decodes %s', (_label, xml, expectedName) => {
    expect(readName(xml)).toBe(expectedName);
  });

  test('an ampersand does not drop later waypoints', () => {
    const body = createWaypoint('Eye &amp; Reef') + createWaypoint('Wall');
    expect(listNames(body)).toEqual(['Eye & Reef', 'Wall']);
  });

  test('a missing or blank name is generated from the index', () => {
    const body = '<wpt lat="1" lon="2"/><wpt lat="1" lon="2"><name/></wpt>' + createWaypoint(' ');
    expect(listNames(body)).toEqual(['Waypoint 1', 'Waypoint 2', 'Waypoint 3']);
  });

  test('a long name is cut to 40 characters without splitting an emoji', () => {
    expect(readName(`a${'🐟'.repeat(60)}`)).toBe(`a${'🐟'.repeat(39)}`);
  });
});

describe('dialects', () => {
  const waypoint = createWaypoint('Reef');

  test.each([
    ['GPX 1.0', `<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0">${waypoint}</gpx>`],
    ['no namespace and no declaration', `<gpx>${waypoint}</gpx>`],
    ['blank lines before the declaration', `\n\n\n\n  ${createGpx(waypoint)}`],
    [
      'a stylesheet and a comment',
      `<?xml-stylesheet href="a.xsl"?><!-- a --><gpx>${waypoint}</gpx>`,
    ],
    [
      'single quotes and lon before lat',
      `<gpx xmlns='http://www.topografix.com/GPX/1/1'><wpt lon='144.72' lat='-38.29'><name>Reef</name></wpt></gpx>`,
    ],
    [
      'prefixed elements',
      '<g:gpx xmlns:g="urn:g"><g:wpt lat="-38.29" lon="144.72"><g:name>Reef</g:name></g:wpt></g:gpx>',
    ],
    [
      'the standard fields around the name',
      createGpx(
        `<wpt lat="-38.29" lon="144.72"><ele>-12</ele><time>2026-11-02T21:14:07Z</time><name>Reef</name><desc>Eye &amp; wall</desc><sym>Dive</sym></wpt>`,
      ),
    ],
    ['padded and signed numbers', createGpx(createWaypoint('Reef', ' -38.290 ', '+144.72'))],
    [
      'vendor extensions with names and waypoints of their own',
      createGpx(`<metadata><name>Marks</name></metadata>
        <wpt lat="-38.29" lon="144.72">
          <extensions><v:name>Other</v:name><v:constructor/></extensions><name>Reef</name>
        </wpt>
        <extensions>${createWaypoint('Inner')}</extensions>`),
    ],
  ])('reads %s', (_label, text) => {
    expect(readText(text)).toEqual([{ name: 'Reef', position: POSITION }]);
  });

  test('takes the points of every route when there is no waypoint', () => {
    const body = `<rte><name>Out</name><rtept lat="1" lon="2"/></rte>
      <rte><rtept lat="3" lon="4"><name>Home</name></rtept></rte>`;
    expect(readText(createGpx(body))).toEqual([
      { name: 'Waypoint 1', position: { lat: 1, lon: 2 } },
      { name: 'Home', position: { lat: 3, lon: 4 } },
    ]);
  });

  test('ignores routes when there is a waypoint', () => {
    expect(listNames(`<rte><rtept lat="1" lon="2"/></rte>${waypoint}`)).toEqual(['Reef']);
  });
});

describe('invalid coordinates', () => {
  test.each([
    'lat="" lon=""',
    'lat=" " lon="144.7"',
    'lon="144.7"',
    '',
    'lat="NaN" lon="144.7"',
    'lat="0x10" lon="144.7"',
    'lat="38.2S" lon="144.7"',
    'lat="-38,2" lon="144,7"',
    'lat="144.7" lon="-38.2"',
    'lat="-38.2" lon="180.1"',
  ])('<wpt %s> is listed without a position', (attributes) => {
    const body = `<wpt ${attributes}><name>Bad</name></wpt>${createWaypoint('Good')}`;
    expect(readText(createGpx(body))).toEqual([
      { name: 'Bad', position: null },
      { name: 'Good', position: POSITION },
    ]);
  });

  test('a file with no valid position is refused', () => {
    expect(() => listNames('<wpt/>')).toThrow('No point in this file has a valid position.');
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', ''],
    ['plain text', 'Bait, ice, fuel'],
    ['another XML format', '<kml><wpt lat="1" lon="2"/></kml>'],
    ['an unclosed waypoint', createGpx(`<wpt lat="1" lon="2">${createWaypoint('Lost')}`)],
    ['mismatched tags', createGpx('<wpt lat="1" lon="2"><ele>3</time></wpt>')],
    ['100,000 unclosed CDATA sections', createGpx('<![CDATA['.repeat(100_000))],
    ['100,000 nested elements', createGpx('<a>'.repeat(100_000) + '</a>'.repeat(100_000))],
    [
      'an entity that expands to 90 MB',
      `<!DOCTYPE gpx [<!ENTITY a "${'a'.repeat(9000)}">]><gpx>${createWaypoint('&a;'.repeat(10_000))}</gpx>`,
    ],
    [
      'an external entity',
      `<!DOCTYPE gpx [<!ENTITY a SYSTEM "other.txt">]><gpx>${createWaypoint('&a;')}</gpx>`,
    ],
  ])('%s is not readable', (_label, text) => {
    expect(() => readText(text)).toThrow(UNREADABLE_MESSAGE);
  });

  test('nested entities are not expanded', () => {
    const entities = Array.from(
      { length: 12 },
      (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
    );
    const text = `<!DOCTYPE gpx [<!ENTITY e0 "a">${entities.join('')}]><gpx>${createWaypoint('&e12;')}</gpx>`;
    expect(readText(text)[0].name).toBe('&e12;');
  });

  test('a file truncated at any index is not readable', () => {
    const text = THREE_POINT_GPX.trim();
    for (let length = 0; length < text.length; length++) {
      expect(() => readText(text.slice(0, length))).toThrow(UNREADABLE_MESSAGE);
    }
  });

  test.each([
    '<gpx/>',
    createGpx(''),
    createGpx('<trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>'),
  ])('a valid file without points says so (%#)', (text) => {
    expect(() => readText(text)).toThrow('This GPX file has no waypoints or route points.');
  });

  test('500 points are read', () => {
    expect(listNames(createWaypoints(500))).toHaveLength(500);
  });

  test('501 points are refused with the count and the limit', () => {
    expect(() => listNames(createWaypoints(501))).toThrow('has 501 points. The limit is 500.');
  });

  test('exactly 5 MB is read', () => {
    expect(readText(THREE_POINT_GPX.padEnd(MAX_GPX_SIZE_BYTES))).toHaveLength(3);
  });

  test('one byte more is refused with the size and the limit', () => {
    expect(() => readText(THREE_POINT_GPX.padEnd(MAX_GPX_SIZE_BYTES + 1))).toThrow(
      'This file is 5.1 MB. The limit is 5 MB.',
    );
  });

  test('corrupt bytes give points or a GpxError, never another exception', () => {
    const original = Buffer.from(THREE_POINT_GPX);
    const edits = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 4 });
    const property = fc.property(edits, (replacements) => {
      const bytes = Uint8Array.from(original);
      for (const [index, value] of replacements) bytes[index] = value;
      try {
        return readGpxPoints(bytes).length > 0;
      } catch (error) {
        return error instanceof GpxError;
      }
    });
    expect(fc.check(property, { seed: 1, numRuns: 500 }).counterexample).toBeNull();
  });
});
