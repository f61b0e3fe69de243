import { HOUR_MS } from '@/time/durations';

/** Events further apart than this are different events. */
const MATCH_TOLERANCE_MS = 2.5 * HOUR_MS;

/** A longer interval between a table's events is a gap in the table. */
const MAX_EVENT_INTERVAL_MS = 10 * HOUR_MS;

interface TimedEvent {
  timeMs: number;
  type: string;
}

export interface EventMatches<Event> {
  pairs: { expected: Event; actual: Event }[];
  missedCount: number;
  extraCount: number;
}

/** Splits events, in time order, wherever two are more than `minGapMs` apart. */
export function splitAtGaps<Event extends TimedEvent>(
  events: readonly Event[],
  minGapMs: number,
): Event[][] {
  const groups: Event[][] = [];
  events.forEach((event, index) => {
    if (index === 0 || event.timeMs - events[index - 1].timeMs > minGapMs) {
      groups.push([]);
    }
    groups[groups.length - 1].push(event);
  });
  return groups;
}

/** Pairs a table's events, in time order, with the predicted ones of the same type. */
export function matchEvents<Event extends TimedEvent>(
  expectedEvents: readonly Event[],
  predictEvents: (startTimeMs: number, endTimeMs: number) => Event[],
): EventMatches<Event> {
  const matches: EventMatches<Event> = { pairs: [], missedCount: 0, extraCount: 0 };
  for (const group of splitAtGaps(expectedEvents, MAX_EVENT_INTERVAL_MS)) {
    const startTimeMs = group[0].timeMs;
    const endTimeMs = group[group.length - 1].timeMs;
    const unmatched = predictEvents(
      startTimeMs - MATCH_TOLERANCE_MS,
      endTimeMs + MATCH_TOLERANCE_MS,
    );
    for (const expected of group) {
      const index = unmatched.findIndex(
        ({ type, timeMs }) =>
          type === expected.type && Math.abs(timeMs - expected.timeMs) <= MATCH_TOLERANCE_MS,
      );
      if (index < 0) matches.missedCount++;
      else matches.pairs.push({ expected, actual: unmatched.splice(index, 1)[0] });
    }
    matches.extraCount += unmatched.filter(
      ({ timeMs }) => timeMs >= startTimeMs && timeMs <= endTimeMs,
    ).length;
  }
  return matches;
}
