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

/** A node in the parser's ordered format: `{ [localName]: children, ':@': attributes }`, or text. */
type XmlNode = Partial<Record<'gpx' | 'wpt' | 'rte' | 'rtept' | 'name', XmlNode[]>> & {
  ':@'?: { lat?: string; lon?: string };
  '#text'?: string;
};

/** Hermes throws on a replacement with millions of matches, which cleaning a huge name would be. */
const MAX_RAW_NAME_LENGTH = 1000;
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const INDENTATION_PATTERN = />[\r\n]\s*</g;
/** Group 1 is a CDATA section, which is kept. The alternative is an unread, well-formed field. */
const UNREAD_FIELD_PATTERN =
  /(<!\[CDATA\[[^]*?(?:\]\]>|$))|<(ele|time|cmt|desc|sym|type)>[^<&]*<\/\2>/g;

// The parser's defaults bound entity expansion and refuse nesting deeper than 100 elements.
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  // Trimming would drop the spaces beside a CDATA section.
  trimValues: false,
  jPath: false,
  stopNodes: ['gpx.trk', '*.extensions'],
});

/** Removes about half the nodes of a typical file, as both passes cost time for each node. */
function removeUnreadNodes(text: string): string {
  return text.trim().replace(INDENTATION_PATTERN, '><').replace(UNREAD_FIELD_PATTERN, '$1');
}

/** Returns the children of the root `gpx` element, or undefined when `text` is not GPX. */
function parseGpxChildren(text: string): XmlNode[] | undefined {
  try {
    const compactText = removeUnreadNodes(text);
    const children = (parser.parse(compactText) as XmlNode[]).find((node) => node.gpx)?.gpx;
    // The parser accepts truncated files. The validator has no depth limit, so it runs second.
    return children && XMLValidator.validate(compactText) === true ? children : undefined;
  } catch {
    return undefined;
  }
}

function findPointNodes(gpxChildren: XmlNode[]): XmlNode[] {
  const waypoints = gpxChildren.filter((node) => node.wpt);
  if (waypoints.length > 0) return waypoints;
  return gpxChildren.flatMap((node) => node.rte ?? []).filter((node) => node.rtept);
}

function readCoordinate(attribute: string | undefined, maxDeg: number): number | null {
  const text = attribute?.trim() ?? '';
  return NUMBER_PATTERN.test(text) && Math.abs(Number(text)) <= maxDeg ? Number(text) : null;
}

function readName(pointNode: XmlNode): string {
  const nameChildren = (pointNode.wpt ?? pointNode.rtept)?.find((node) => node.name)?.name ?? [];
  const text = nameChildren.map((node) => node['#text'] ?? '').join('');
  return truncateName(cleanName(text.trim().slice(0, MAX_RAW_NAME_LENGTH)));
}

function readPoint(node: XmlNode, index: number): GpxPoint {
  const lat = readCoordinate(node[':@']?.lat, 90);
  const lon = readCoordinate(node[':@']?.lon, 180);
  return {
    name: readName(node) || `Waypoint ${index + 1}`,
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
  const gpxChildren = parseGpxChildren(text);
  if (!gpxChildren) {
    throw new GpxError(
      'Not a readable GPX file.',
      'It may be another kind of file, or cut short. Export it again as GPX.',
    );
  }

  const pointNodes = findPointNodes(gpxChildren);
  checkGpxPointCount(pointNodes.length);
  const points = pointNodes.map(readPoint);
  if (points.every(({ position }) => position === null)) {
    throw new GpxError(
      'No point in this file has a valid position.',
      'GPX positions are in decimal degrees. Export the file again.',
    );
  }
  return points;
}
