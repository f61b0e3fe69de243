import type { Position } from '@/prediction/geometry';
import { forEachYielding } from '@/time/forEachYielding';

import { escapeXmlText } from './xmlText';

export interface GpxWaypoint extends Position {
  name: string;
}

interface GpxTrackPoint extends Position {
  timeMs: number;
}

export interface GpxTrack {
  name: string;
  segments: readonly (readonly GpxTrackPoint[])[];
}

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** About 1 cm. A fixed count also avoids exponents, which the schema's decimal type forbids. */
const COORDINATE_DECIMAL_COUNT = 7;
const POINT_BATCH_SIZE = 1000;

function formatPositionAttributes({ lat, lon }: Position): string {
  const latText = lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lonText = lon.toFixed(COORDINATE_DECIMAL_COUNT);
  // The schema's longitude range is [-180, 180).
  return `lat="${latText}" lon="${Number(lonText) === 180 ? '-180' : lonText}"`;
}

function formatDocument(bodyLines: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Bayturn" xmlns="http://www.topografix.com/GPX/1/1">',
    ...bodyLines,
    '</gpx>\n',
  ].join('\n');
}

function formatWaypoint(waypoint: GpxWaypoint): string {
  const name = escapeXmlText(waypoint.name);
  return `  <wpt ${formatPositionAttributes(waypoint)}><name>${name}</name></wpt>`;
}

function formatTrackPoint(point: GpxTrackPoint): string {
  const time = new Date(point.timeMs).toISOString();
  return `      <trkpt ${formatPositionAttributes(point)}><time>${time}</time></trkpt>`;
}

/** A GPX 1.1 document with one `wpt` for each waypoint. */
export function formatWaypointsGpx(waypoints: readonly GpxWaypoint[]): string {
  return formatDocument(waypoints.map(formatWaypoint));
}

/** A GPX 1.1 document with one `trk`. Empty segments are omitted. Yields during a long track. */
export async function formatTrackGpx({ name, segments }: GpxTrack): Promise<string> {
  const lines = ['  <trk>', `    <name>${escapeXmlText(name)}</name>`];
  for (const points of segments.filter(({ length }) => length > 0)) {
    lines.push('    <trkseg>');
    await forEachYielding(points, POINT_BATCH_SIZE, (point) => lines.push(formatTrackPoint(point)));
    lines.push('    </trkseg>');
  }
  lines.push('  </trk>');
  return formatDocument(lines);
}
