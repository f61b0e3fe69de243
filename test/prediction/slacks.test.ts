import { getCurrent } from '@/prediction/current';
import { findDrySpans } from '@/prediction/drying';
import { findNextPeak, findPeaks } from '@/prediction/peaks';
import { findSlacks, getSlackOutlook } from '@/prediction/slacks';
import { findWindowSpans } from '@/prediction/slackWindows';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';

import { createSyntheticPoint, type SyntheticNode } from '../support/tidalModels';

// S2 has zero phase at midnight UTC and a period of exactly 12 hours, so times can be worked by hand.
const MIDNIGHT = Date.UTC(2027, 2, 10);
const LIMIT_MPS = 0.25;
const getHourTimeMs = (hour: number) => MIDNIGHT + hour * HOUR_MS;
const createPoint = (node: SyntheticNode = {}) =>
  createSyntheticPoint({ east: { S2: [1, 0] }, ...node });
const findDaySlacks = (node?: SyntheticNode, limitMps = LIMIT_MPS) =>
  findSlacks(createPoint(node), MIDNIGHT, MIDNIGHT + DAY_MS, limitMps);
const summariseSlacks = (slacks: ReturnType<typeof findSlacks>) =>
  slacks.map(({ timeMs, type }) => [(timeMs - MIDNIGHT) / HOUR_MS, type]);

describe('findSlacks', () => {
  it('labels each turn by the change of sign along the flood axis', () => {
    expect(summariseSlacks(findDaySlacks())).toEqual([
      [3, 'floodToEbb'],
      [9, 'ebbToFlood'],
      [15, 'floodToEbb'],
      [21, 'ebbToFlood'],
    ]);
  });

  it('swaps the labels where the flood runs the other way', () => {
    expect(findDaySlacks({ floodDirectionDeg: 270 })[0].type).toBe('ebbToFlood');
  });

  it('includes the start of the range and excludes its end', () => {
    const slacks = findSlacks(createPoint(), getHourTimeMs(3), getHourTimeMs(9), LIMIT_MPS);
    expect(summariseSlacks(slacks)).toEqual([[3, 'floodToEbb']]);
  });

  it('puts the edges of a window on the limit', () => {
    const { window } = findDaySlacks()[0];
    for (const edgeMs of [window!.startTimeMs!, window!.endTimeMs!]) {
      expect(getCurrent(createPoint(), edgeMs).speedMps).toBeCloseTo(LIMIT_MPS, 3);
    }
  });

  it('keeps a window whole when it spans the end of the range', () => {
    const [slack] = findSlacks(createPoint(), MIDNIGHT, getHourTimeMs(3.1), LIMIT_MPS);
    expect(slack.window!.endTimeMs).toBeGreaterThan(getHourTimeMs(3.4));
  });

  it('reports a rotary turn whose minimum is over the limit with no window', () => {
    const [slack] = findDaySlacks({ north: { S2: [0.4, 90] } });
    expect(slack).toMatchObject({ timeMs: getHourTimeMs(3), type: 'floodToEbb', window: null });
    expect(slack.speedMps).toBeCloseTo(0.4, 3);
  });

  it('gives open edges where the water stays under the limit all day', () => {
    const slacks = findDaySlacks({ east: { S2: [0.1, 0] } });
    expect(slacks.map((slack) => slack.window)).toEqual(
      Array(4).fill({ startTimeMs: null, endTimeMs: null }),
    );
  });

  it('labels a minimum that does not reverse as a lull', () => {
    expect(summariseSlacks(findDaySlacks({ east: { mean: 0.6, S2: [0.5, 0] } }))).toEqual([
      [6, 'lull'],
      [18, 'lull'],
    ]);
  });

  it('omits a dip in a stream that stays over the limit', () => {
    const slacks = findDaySlacks({ east: { S2: [1, 0], S6: [0.25, 180] } });
    expect(slacks.map((slack) => slack.type)).not.toContain('lull');
  });

  it('omits a lull whose window already holds a turn', () => {
    const slacks = findDaySlacks({ east: { S2: [0.1, 0], S6: [0.025, 180] } });
    expect(slacks.map((slack) => slack.type)).not.toContain('lull');
  });

  it('does not call a barely perceptible reversal two turns', () => {
    const slacks = findDaySlacks({ east: { mean: 0.495, S2: [0.5, 0] } });
    expect(slacks.map((slack) => slack.type)).toEqual(['lull', 'lull']);
  });

  it('rejects a range that is not finite', () => {
    expect(() => findSlacks(createPoint(), MIDNIGHT, NaN, LIMIT_MPS)).toThrow(RangeError);
  });
});

describe('getSlackOutlook', () => {
  const getOutlook = (timeMs: number, node?: SyntheticNode) =>
    getSlackOutlook(createPoint(node), timeMs, LIMIT_MPS);

  it('gives the next slack and no open window while the stream runs', () => {
    expect(getOutlook(getHourTimeMs(1))).toMatchObject({
      slack: { timeMs: getHourTimeMs(3) },
      openWindow: null,
    });
  });

  it('keeps a slack that has passed while its window is open', () => {
    const { slack, openWindow } = getOutlook(getHourTimeMs(3.25));
    expect(slack!.timeMs).toBe(getHourTimeMs(3));
    expect(openWindow).toEqual(slack!.window);
  });

  it('moves on in the second after the window closes', () => {
    const closeTimeMs = findDaySlacks()[0].window!.endTimeMs!;
    expect(getOutlook(closeTimeMs).slack!.timeMs).toBe(getHourTimeMs(3));
    expect(getOutlook(closeTimeMs + 1000)).toMatchObject({
      slack: { timeMs: getHourTimeMs(9) },
      openWindow: null,
    });
  });

  it('opens the window in the second that it starts', () => {
    const openTimeMs = findDaySlacks()[0].window!.startTimeMs!;
    expect(getOutlook(openTimeMs - 1000).openWindow).toBeNull();
    expect(getOutlook(openTimeMs).openWindow).not.toBeNull();
  });

  it('moves on after 30 minutes in a long window, which stays open', () => {
    const outlook = getOutlook(getHourTimeMs(3) + 31 * MINUTE_MS, { east: { S2: [0.3, 0] } });
    expect(outlook.slack!.timeMs).toBe(getHourTimeMs(9));
    expect(outlook.openWindow!.endTimeMs).toBeLessThan(getHourTimeMs(6));
  });

  it('has no slack in an eddy that never reverses or eases to the limit', () => {
    const outlook = getOutlook(MIDNIGHT, { east: { mean: 0.9, S2: [0.3, 0] } });
    expect(outlook).toEqual({ slack: null, openWindow: null });
  });

  it('has an open window and no slack in still water', () => {
    expect(getOutlook(MIDNIGHT, { east: {} })).toEqual({
      slack: null,
      openWindow: { startTimeMs: null, endTimeMs: null },
    });
  });
});

describe('findWindowSpans', () => {
  it('clips a window to the range', () => {
    const { window } = findDaySlacks()[0];
    expect(findWindowSpans(createPoint(), getHourTimeMs(3), getHourTimeMs(6), LIMIT_MPS)).toEqual([
      { startTimeMs: getHourTimeMs(3), endTimeMs: window!.endTimeMs },
    ]);
  });

  it('covers the range where the water stays under the limit', () => {
    expect(findWindowSpans(createPoint(), MIDNIGHT, getHourTimeMs(24), 2)).toEqual([
      { startTimeMs: MIDNIGHT, endTimeMs: getHourTimeMs(24) },
    ]);
  });
});

describe('peaks', () => {
  it('gives one peak for each stream, with the flood positive', () => {
    expect(findPeaks(createPoint(), getHourTimeMs(1), getHourTimeMs(13))).toEqual([
      { timeMs: getHourTimeMs(6), signedSpeedMps: expect.closeTo(-1, 3) },
      { timeMs: getHourTimeMs(12), signedSpeedMps: expect.closeTo(1, 3) },
    ]);
  });

  it('takes the faster maximum of a stream that has two', () => {
    const point = createPoint({ east: { S2: [1, 0], S6: [0.3, 170] } });
    const peaks = findPeaks(point, getHourTimeMs(3.5), getHourTimeMs(8.5));
    expect(peaks).toHaveLength(1);
    expect(peaks[0].timeMs).toBeGreaterThan(getHourTimeMs(6));
  });

  it('finds the peak that follows a slack', () => {
    expect(findNextPeak(createPoint(), getHourTimeMs(3))!.timeMs).toBe(getHourTimeMs(6));
  });
});

describe('a bank that dries', () => {
  // High water is at 03:00. The bank is dry while the tide is under its mean: 06:00 to 12:00.
  const bank: SyntheticNode = { depthM: -0.9, level: { mean: 1, S2: [0.8, 90] } };
  const isNearHour = (timeMs: number, hour: number) =>
    Math.abs(timeMs - getHourTimeMs(hour)) < 5000;

  it('reports when it is dry', () => {
    const [span] = findDrySpans(createPoint(bank), getHourTimeMs(1), getHourTimeMs(13));
    expect(isNearHour(span.startTimeMs, 6) && isNearHour(span.endTimeMs, 12)).toBe(true);
  });

  it('has no current while dry', () => {
    expect(getCurrent(createPoint(bank), getHourTimeMs(7))).toMatchObject({
      isDry: true,
      speedMps: 0,
    });
  });

  it('has no slack while dry', () => {
    expect(summariseSlacks(findDaySlacks(bank))).toEqual([
      [3, 'floodToEbb'],
      [15, 'floodToEbb'],
    ]);
  });

  it('ends a window when the water leaves', () => {
    const { window } = findDaySlacks(bank, 2)[0];
    expect(isNearHour(window!.startTimeMs!, 0) && isNearHour(window!.endTimeMs!, 6)).toBe(true);
  });

  it('shades no window while dry', () => {
    expect(findWindowSpans(createPoint(bank), getHourTimeMs(6.5), getHourTimeMs(11.5), 2)).toEqual(
      [],
    );
  });
});
