import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Position } from '@/prediction/geometry';

import { checkGpxPointCount, checkGpxSize, GpxError } from './gpxLimits';
import { cleanName, truncateName } from './pointName';

export interface GpxPoint {
  name: string;
  /** Null when a coordinate is missing, not a number or out of range. */
  position: Position | null;
}

/** An element with neither attributes nor children is parsed as its text. */
type XmlElement = string | { [key: string]: XmlElement | XmlElement[] | undefined };

const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

// The parser's defaults bound entity expansion and refuse nesting deeper than 100 elements.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  // Trimming would drop the spaces beside a CDATA section.
  trimValues: false,
  jPath: false,
  stopNodes: ['gpx.trk', '*.extensions'],
});

function createUnreadableError(): GpxError {
  return new GpxError(
    'Not a readable GPX file.',
    'It may be another kind of file, or cut short. Export it again as GPX.',
  );
}

function getChildren(element: XmlElement, key: string): XmlElement[] {
  const children = typeof element === 'string' ? undefined : element[key];
  return children === undefined ? [] : Array.isArray(children) ? children : [children];
}

function getChildText(element: XmlElement, key: string): string {
  const [child = ''] = getChildren(element, key);
  return typeof child === 'string' ? child : getChildText(child, '#text');
}

function parseRootElement(text: string): XmlElement | undefined {
  // The parser alone accepts plain text and truncated files.
  if (XMLValidator.validate(text) !== true) return undefined;
  try {
    return getChildren(parser.parse(text) as XmlElement, 'gpx')[0];
  } catch {
    return undefined;
  }
}

function findPointElements(root: XmlElement): XmlElement[] {
  const waypoints = getChildren(root, 'wpt');
  if (waypoints.length > 0) return waypoints;
  return getChildren(root, 'rte').flatMap((route) => getChildren(route, 'rtept'));
}

function readCoordinate(element: XmlElement, key: string, maxDeg: number): number | null {
  const text = getChildText(element, key).trim();
  return NUMBER_PATTERN.test(text) && Math.abs(Number(text)) <= maxDeg ? Number(text) : null;
}

function readPoint(element: XmlElement, index: number): GpxPoint {
  const lat = readCoordinate(element, '@lat', 90);
  const lon = readCoordinate(element, '@lon', 180);
  return {
    name: truncateName(cleanName(getChildText(element, 'name'))) || `Waypoint ${index + 1}`,
    position: lat === null || lon === null ? null : { lat, lon },
  };
}

/**
 * Reads the `wpt` elements of a GPX 1.0 or 1.1 file, or its `rtept` elements when it has none.
 * At least one returned point has a position. Throws a `GpxError` for a refused file.
 */
export function readGpxPoints(bytes: Uint8Array): GpxPoint[] {
  checkGpxSize(bytes.length);
  const text = legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: 'utf-8' }));
  const root = parseRootElement(text.trim());
  if (root === undefined) throw createUnreadableError();

  const elements = findPointElements(root);
  checkGpxPointCount(elements.length);
  const points = elements.map(readPoint);
  if (points.every(({ position }) => position === null)) {
    throw new GpxError(
      'No point in this file has a valid position.',
      'GPX positions are in decimal degrees. Export the file again.',
    );
  }
  return points;
}
