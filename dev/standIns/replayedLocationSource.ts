import { getPlanarDistanceM, type Position } from '@/prediction/geometry';
import type { FixHandler, LocationFix, LocationSource } from '@/services/locationSource';
import { SECOND_MS } from '@/time/durations';

import { devOptions } from '../devOptions';
import { offsetClock } from './offsetClock';

/** A closed loop inside the Heads: off Queenscliff, Pope's Eye, Point Nepean and Lonsdale Wall. */
const ROUTE: Position[] = [
  { lat: -38.2815, lon: 144.6665 },
  { lat: -38.2745, lon: 144.6835 },
  { lat: -38.2795, lon: 144.6975 },
  { lat: -38.2935, lon: 144.6815 },
  { lat: -38.2925, lon: 144.6505 },
  { lat: -38.2935, lon: 144.6295 },
  { lat: -38.2855, lon: 144.6425 },
  { lat: -38.2815, lon: 144.6665 },
];
const BOAT_SPEED_MPS = 6;
const LEG_LENGTHS_M = ROUTE.slice(1).map((end, index) => getPlanarDistanceM(ROUTE[index], end));
const ROUTE_LENGTH_M = LEG_LENGTHS_M.reduce((sumM, lengthM) => sumM + lengthM);

/** The boat's position depends only on the time, so it is continuous across a reload. */
function getBoatFix(timeMs: number): LocationFix {
  let remainingM = ((timeMs / SECOND_MS) * BOAT_SPEED_MPS) % ROUTE_LENGTH_M;
  let legIndex = 0;
  while (remainingM > LEG_LENGTHS_M[legIndex]) remainingM -= LEG_LENGTHS_M[legIndex++];
  const fraction = remainingM / LEG_LENGTHS_M[legIndex];
  const [start, end] = ROUTE.slice(legIndex);
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
    accuracyM: 5,
    timeMs,
  };
}

function assertPermission(): void {
  if (devOptions.location === 'denied') throw new Error('Location permission is denied');
}

let fixHandler: FixHandler | undefined;
let updateTimer: ReturnType<typeof setInterval> | undefined;

/** Delivers one fix for each second of the clock, so advancing the clock extends the track. */
function startReplay(): ReturnType<typeof setInterval> {
  let nextTimeMs = offsetClock.getTimeMs();
  return setInterval(() => {
    const fixes: LocationFix[] = [];
    for (; nextTimeMs <= offsetClock.getTimeMs(); nextTimeMs += SECOND_MS) {
      fixes.push(getBoatFix(nextTimeMs));
    }
    void fixHandler?.(fixes);
  }, SECOND_MS);
}

export const replayedLocationSource: LocationSource = {
  requestPermission: async () => (devOptions.location === 'denied' ? 'denied' : 'granted'),
  getAvailability: async () => 'available',
  async getCurrentFix() {
    assertPermission();
    return getBoatFix(offsetClock.getTimeMs());
  },
  setFixHandler(handler) {
    fixHandler = handler;
  },
  async startUpdates() {
    assertPermission();
    updateTimer ??= startReplay();
    return devOptions.location === 'foreground' ? 'foregroundOnly' : 'background';
  },
  async stopUpdates() {
    clearInterval(updateTimer);
    updateTimer = undefined;
  },
};
