import type { LocationFix } from '@/services/locationSource';

// A point file holds one line for each point: "timeMs,lat,lon,accuracyM;". The line break precedes
// the line and the semicolon ends it, so a write that is cut short damages no other line and
// cannot be mistaken for a whole one.
const POINT_LINE_PATTERN = /^(\d{1,15}),(-?\d+\.\d+),(-?\d+\.\d+),(\d+\.\d+);$/;

export function formatPointLine({ timeMs, lat, lon, accuracyM }: LocationFix): string {
  return `\n${Math.round(timeMs)},${lat.toFixed(7)},${lon.toFixed(7)},${accuracyM.toFixed(1)};`;
}

/** Returns null for an incomplete or damaged line. `line` excludes its line break. */
export function parsePointLine(line: string): LocationFix | null {
  const match = POINT_LINE_PATTERN.exec(line);
  if (!match) return null;
  return {
    lat: Number(match[2]),
    lon: Number(match[3]),
    accuracyM: Number(match[4]),
    timeMs: Number(match[1]),
  };
}
