import { MINUTE_MS } from '@/time/durations';
import { floorToMinute } from '@/time/melbourneTime';

export interface WindowEdges {
  startTimeMs: number | null;
  endTimeMs: number | null;
}

/**
 * Rounds both edges inwards to whole minutes, so that every displayed minute is under the limit.
 * A window that holds no whole minute collapses to its start.
 */
export function roundWindow<Edges extends WindowEdges>(window: Edges): Edges {
  const startTimeMs =
    window.startTimeMs === null ? null : Math.ceil(window.startTimeMs / MINUTE_MS) * MINUTE_MS;
  const endTimeMs =
    window.endTimeMs === null
      ? null
      : Math.max(floorToMinute(window.endTimeMs), startTimeMs ?? -Infinity);
  return { ...window, startTimeMs, endTimeMs };
}

/** The length between the rounded edges. Infinity if an edge is open. */
export function getWindowDurationMs(window: WindowEdges): number {
  const { startTimeMs, endTimeMs } = roundWindow(window);
  return (endTimeMs ?? Infinity) - (startTimeMs ?? -Infinity);
}
