import * as fc from 'fast-check';

import { createChartScale, getLabelLeftBesideCursor, PLOT_HEIGHT } from '@/detail/chartScale';
import { createDaySummary } from '@/detail/daySummary';
import { formatDepth, listCaveats } from '@/detail/detailText';
import { isSlackReached, snapCursorTime } from '@/detail/scrub';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { findSiteById } from '@/prediction/sites';
import { findSlacks } from '@/prediction/slacks';
import { DAY_MS, MINUTE_MS } from '@/time/durations';

import { createSyntheticPoint, loadBundledTidalModel } from '../support/tidalModels';

const START_MS = Date.parse('2027-01-08T13:00Z');
const LIMIT_MPS = 0.25;
const point = createSyntheticPoint();

function summariseDay(startTimeMs, dayPoint = point, limitMps = LIMIT_MPS) {
  return createDaySummary(dayPoint, { startTimeMs, endTimeMs: startTimeMs + DAY_MS }, limitMps);
}

const day = summariseDay(START_MS);

describe('createDaySummary', () => {
  test('lists every shaded span, at strong, weak, rotary and drying points', () => {
    const points = [
      point,
      createSyntheticPoint({ east: { M2: [0.2, 0], S2: [0.08, 120] } }),
      createSyntheticPoint({ north: { M2: [0.3, 90] } }),
      createSyntheticPoint({ depthM: -0.9 }),
    ];
    fc.assert(
      fc.property(
        fc.constantFrom(0, 1, 2, 3),
        fc.nat(365),
        fc.integer({ min: 1, max: 20 }),
        (pointIndex, dayIndex, limitStep) => {
          const { windowSpans, events } = summariseDay(
            START_MS + dayIndex * DAY_MS,
            points[pointIndex],
            limitStep * 0.05,
          );
          const unlistedSpans = windowSpans.filter((span) =>
            events.every(
              ({ window }) =>
                !window ||
                (window.startTimeMs ?? -Infinity) > span.endTimeMs ||
                (window.endTimeMs ?? Infinity) < span.startTimeMs,
            ),
          );
          expect(unlistedSpans).toEqual([]);
          expect(new Set(events.map(({ timeMs }) => timeMs)).size).toBe(events.length);
        },
      ),
      { seed: 1, numRuns: 150 },
    );
  });

  test('lists a slack of the day before whose window runs past midnight', () => {
    const [slack] = findSlacks(point, START_MS, START_MS + DAY_MS, LIMIT_MPS);
    expect(summariseDay(slack.timeMs + MINUTE_MS).events[0]).toEqual(slack);
  });

  test('lists a slack of the next day whose window opens before midnight', () => {
    const [slack] = findSlacks(point, START_MS, START_MS + DAY_MS, LIMIT_MPS);
    expect(summariseDay(slack.timeMs - DAY_MS).events.at(-1)).toEqual(slack);
  });
});

test('the chart scale keeps the limit on the plot where the water never reaches it', () => {
  const limitY = createChartScale(day, 5, 360).getY(5);
  expect(limitY).toBeGreaterThan(0);
  expect(limitY).toBeLessThan(PLOT_HEIGHT / 2);
});

describe('scrubbing', () => {
  const slackTimeMs = day.slacks[1].timeMs;

  test('the cursor snaps to a nearby slack', () => {
    expect(snapCursorTime(day, slackTimeMs + 7 * MINUTE_MS)).toBe(slackTimeMs);
  });

  test('the cursor stays within the day', () => {
    expect(snapCursorTime(day, START_MS - DAY_MS)).toBe(START_MS);
    expect(snapCursorTime(day, START_MS + 2 * DAY_MS)).toBe(START_MS + DAY_MS - MINUTE_MS);
  });

  test.each([
    [-30, 30, true],
    [30, -30, true],
    [-30, 0, true],
    [0, 0, false],
    [0, 30, false],
    [20, 30, false],
  ])('a move from %d to %d min reaches the slack: %s', (fromMin, toMin, expected) => {
    const [fromMs, toMs] = [fromMin, toMin].map((minutes) => slackTimeMs + minutes * MINUTE_MS);
    expect(isSlackReached(day.slacks, fromMs, toMs)).toBe(expected);
  });
});

test.each([
  { x: 100, cursorX: 200, expectedLeft: 80 },
  { x: 100, cursorX: 110, expectedLeft: 70 },
  { x: 100, cursorX: 90, expectedLeft: 90 },
  { x: 5, cursorX: 10, expectedLeft: 10 },
  { x: 295, cursorX: 290, expectedLeft: 250 },
])(
  'a label at x = $x with the cursor at $cursorX starts at $expectedLeft',
  ({ x, cursorX, expectedLeft }) => {
    expect(getLabelLeftBesideCursor(x, 40, 300, cursorX)).toBe(expectedLeft);
  },
);

test.each([
  [12.4, 'surveyed', 'About 12 m deep'],
  [1.24, 'surveyed', 'About 1.2 m deep'],
  [8, 'estimated', '8 m deep (estimated)'],
  [-0.6, 'estimated', 'Dries 0.6 m (estimated)'],
  [41, 'deeperThanSurvey', 'Over 40 m deep'],
  [40.8, 'surveyed', 'Over 40 m deep'],
  [31, 'deeperThanSurvey', 'Drops to over 40 m'],
])('a depth of %d m, %s, reads "%s"', (depthM, depthQuality, expected) => {
  expect(formatDepth({ depthM, confidence: { depthQuality } })).toBe(expected);
});

describe('listCaveats', () => {
  function getCaveatText(siteId) {
    return listCaveats(getPredictionPoint(loadBundledTidalModel(), findSiteById(siteId))).join(' ');
  }

  test.each(['the-rip', 'cowes-jetty'])('%s warns of wind and air pressure', (siteId) => {
    expect(getCaveatText(siteId)).toContain('Wind and air pressure shift the turn');
  });

  test('the lag from high or low water is given only at the Heads', () => {
    expect(getCaveatText('the-rip')).toContain('about 3 h from local high or low water');
    expect(getCaveatText('cowes-jetty')).not.toContain('3 h');
  });

  test('faster water nearby is declared at the edge of a channel', () => {
    expect(getCaveatText('lonsdale-wall')).toContain('much faster within 200 m');
    expect(getCaveatText('hurricane-wreck')).not.toContain('much faster');
  });

  test('estimated depths are declared', () => {
    const caveat = 'Depths here are estimated, not surveyed.';
    expect(listCaveats(createSyntheticPoint({ depthQuality: 'estimated' }))).toContain(caveat);
    expect(listCaveats(point)).not.toContain(caveat);
  });
});
