import * as fc from 'fast-check';

import { findDaySpans } from '@/planner/daySpans';
import { getCurrent } from '@/prediction/current';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { SITES } from '@/prediction/sites';
import { findSlacks } from '@/prediction/slacks';
import { roundWindow } from '@/slack/roundWindow';
import { DAY_MS, MINUTE_MS } from '@/time/durations';

import { createUniformTidalModel, loadBundledTidalModel, OPEN_WATER } from '../support/tidalModels';

const START_TIME_MS = Date.parse('2027-01-09T00:00+11:00');

function createDay(startTimeMs) {
  return { startTimeMs, endTimeMs: startTimeMs + DAY_MS };
}

test('a window that crosses midnight keeps its whole edges and its slack on the other day', () => {
  const model = createUniformTidalModel();
  const [slack] = findSlacks(
    getPredictionPoint(model, OPEN_WATER),
    START_TIME_MS,
    START_TIME_MS + DAY_MS,
    0.25,
  );
  const [span] = findDaySpans(model, OPEN_WATER, createDay(slack.timeMs + 5 * MINUTE_MS), 0.25);
  expect(span.slacks).toEqual([slack]);
  expect(slack.window).toMatchObject(span.edges);
});

test('a position without data has no spans', () => {
  expect(
    findDaySpans(createUniformTidalModel(), { lat: 0, lon: 0 }, createDay(START_TIME_MS), 0.25),
  ).toBeNull();
});

test('at any site, day and limit, the water is under the limit wherever the edges claim it', () => {
  const model = loadBundledTidalModel();
  fc.assert(
    fc.property(
      fc.constantFrom(...SITES),
      fc.nat(365),
      fc.integer({ min: 1, max: 10 }),
      (site, dayIndex, limitStep) => {
        const day = createDay(START_TIME_MS + dayIndex * DAY_MS);
        const limitMps = limitStep * 0.05;
        const point = getPredictionPoint(model, site);
        for (const { edges } of findDaySpans(model, site, day, limitMps)) {
          const { startTimeMs, endTimeMs } = roundWindow(edges);
          for (
            let timeMs = startTimeMs ?? day.startTimeMs;
            timeMs < (endTimeMs ?? day.endTimeMs);
            timeMs += 10 * MINUTE_MS
          ) {
            expect(getCurrent(point, timeMs).speedMps).toBeLessThanOrEqual(limitMps + 1e-6);
          }
        }
      },
    ),
    { seed: 7, numRuns: 60 },
  );
});
