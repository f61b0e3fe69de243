import type { Clock } from '@/services/services';

import { launchParameters } from '../devOptions';

const startText = launchParameters.get('now');
let offsetMs = startText ? Date.parse(startText) - Date.now() : 0;
if (Number.isNaN(offsetMs)) throw new Error(`URL parameter now=${startText} is not an ISO time`);

/** Runs at real speed from the URL's `now`. */
export const offsetClock: Clock = { getTimeMs: () => Date.now() + offsetMs };

export function advanceClock(durationMs: number): void {
  offsetMs += durationMs;
}
