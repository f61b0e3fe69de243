import * as fc from 'fast-check';

import { getPredictionPoint } from '@/prediction/predictionPoint';
import { findSlacks } from '@/prediction/slacks';
import { findWindAgainstCurrentSpans } from '@/prediction/weather/windAgainstCurrent';
import { isSunUp } from '@/time/daylight';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';
import { convertKnotsToMps } from '@/units/speed';

import {
  createSyntheticTidalModel,
  createUniformTidalModel,
  OPEN_WATER,
} from '../support/tidalModels';
import { createWeatherGrid } from '../support/weatherGrids';
import {
  createPlan,
  createReminder,
  createTargets,
  EBB_OPPOSING_FROM_DEG,
  getEventTimes,
  MODEL,
  NOW_MS,
  POINT,
  WEEK_SLACKS,
} from './planFixtures';

const GRID = createWeatherGrid({ nowMs: NOW_MS, windFromDeg: EBB_OPPOSING_FROM_DEG });
const SPANS = findWindAgainstCurrentSpans(POINT, GRID, NOW_MS, Infinity);
const EPISODE = SPANS.find(({ startTimeMs }) => startTimeMs > NOW_MS + 6 * HOUR_MS);

const getWindAlerts = ({ alerts }) => alerts.filter(({ kind }) => kind === 'windAgainst');
const getEpisodeAlerts = (plan) =>
  getWindAlerts(plan).filter(({ span }) => span.endTimeMs === EPISODE.endTimeMs);

describe('slack alerts', () => {
  test('cover every slack of the next 7 days, the lead time before it', () => {
    expect(createPlan().alerts.map(({ fireAtMs }) => fireAtMs)).toEqual(
      WEEK_SLACKS.map(({ timeMs }) => timeMs - 15 * MINUTE_MS),
    );
  });

  test.each([
    [1, true],
    [0, false],
  ])('%i ms before its time, an alert is planned: %s', (earlyMs, isPlanned) => {
    const { timeMs } = WEEK_SLACKS[1];
    const plan = createPlan({ nowMs: timeMs - 15 * MINUTE_MS - earlyMs });
    expect(getEventTimes(plan).includes(timeMs)).toBe(isPlanned);
  });

  test('need the Currents tier', () => {
    expect(
      createPlan({ tier: 'free', reminders: [createReminder(WEEK_SLACKS[3])] }).alerts,
    ).toEqual([]);
  });

  test('need the target to be enabled', () => {
    expect(createPlan({ targets: createTargets(1, false) }).alerts).toEqual([]);
  });

  test('skip a spot with no current data', () => {
    const targets = [{ ...createTargets(1)[0], lat: -33.86, lon: 151.2 }];
    expect(createPlan({ targets }).alerts).toEqual([]);
  });

  test('can be limited to daylight', () => {
    const daylightSlacks = WEEK_SLACKS.filter(({ timeMs }) => isSunUp(timeMs, OPEN_WATER));
    expect(daylightSlacks.length).toBeLessThan(WEEK_SLACKS.length);
    expect(getEventTimes(createPlan({ settings: { areSlackAlertsDaylightOnly: true } }))).toEqual(
      daylightSlacks.map(({ timeMs }) => timeMs),
    );
  });

  test('include the lulls of water that eases under the limit without turning', () => {
    const model = createUniformTidalModel({ east: { mean: 0.6, M2: [0.5, 0] } });
    expect(new Set(createPlan({ model }).alerts.map(({ slack }) => slack.type))).toEqual(
      new Set(['lull']),
    );
  });

  test('leave out the lulls of water that is always under the limit', () => {
    const model = createUniformTidalModel({ east: { mean: 0.14, M2: [0.1, 0] } });
    const lulls = findSlacks(
      getPredictionPoint(model, OPEN_WATER),
      NOW_MS,
      NOW_MS + 7 * DAY_MS,
      convertKnotsToMps(0.5),
    );
    expect(lulls).not.toEqual([]);
    expect(createPlan({ model }).alerts).toEqual([]);
  });
});

describe('wind alerts', () => {
  test('are one for each episode, the lead time before its onset', () => {
    const alerts = getWindAlerts(createPlan({ grid: GRID }));
    expect(alerts.map(({ fireAtMs }) => fireAtMs)).toEqual(
      SPANS.map(({ startTimeMs }) => Math.max(NOW_MS, startTimeMs - HOUR_MS)),
    );
  });

  test.each([
    ['inside the lead time', -20 * MINUTE_MS],
    ['under way', 90 * MINUTE_MS],
  ])('fire at once for an episode first forecast %s', (_name, offsetMs) => {
    const nowMs = EPISODE.startTimeMs + offsetMs;
    expect(getEpisodeAlerts(createPlan({ grid: GRID, nowMs }))).toMatchObject([
      { fireAtMs: nowMs },
    ]);
  });

  test('leave out an episode that has ended', () => {
    expect(getEpisodeAlerts(createPlan({ grid: GRID, nowMs: EPISODE.endTimeMs }))).toEqual([]);
  });

  describe('for an episode that was announced', () => {
    const fireAtMs = EPISODE.startTimeMs - HOUR_MS;
    const announcedEpisodes = [{ targetId: 'spot-0', ...EPISODE, fireAtMs }];

    test('stay planned until they are due', () => {
      const plan = createPlan({ grid: GRID, announcedEpisodes, nowMs: fireAtMs - 1 });
      expect(getEpisodeAlerts(plan)).toMatchObject([{ fireAtMs }]);
    });

    test('do not repeat', () => {
      expect(
        getEpisodeAlerts(createPlan({ grid: GRID, announcedEpisodes, nowMs: fireAtMs })),
      ).toEqual([]);
    });

    test('do not repeat when a newer forecast delays the onset', () => {
      const windKn = (timeMs) => (timeMs < EPISODE.startTimeMs + 2 * HOUR_MS ? 5 : 15);
      const grid = createWeatherGrid({ nowMs: NOW_MS, windKn, windFromDeg: EBB_OPPOSING_FROM_DEG });
      expect(getEpisodeAlerts(createPlan({ grid, nowMs: fireAtMs }))).toHaveLength(1);
      expect(getEpisodeAlerts(createPlan({ grid, announcedEpisodes, nowMs: fireAtMs }))).toEqual(
        [],
      );
    });

    test('still fire at another target', () => {
      const plan = createPlan({
        grid: GRID,
        announcedEpisodes,
        nowMs: fireAtMs,
        targets: createTargets(2),
      });
      expect(getEpisodeAlerts(plan).map(({ target }) => target.id)).toEqual(['spot-1']);
    });
  });

  test.each([
    ['on the Currents tier', { tier: 'currents' }],
    ['when switched off', { settings: { areWindAlertsEnabled: false } }],
    ['when the wind is unknown', { grid: createWeatherGrid({ nowMs: NOW_MS, windKn: null }) }],
  ])('are not planned %s', (_name, overrides) => {
    expect(getWindAlerts(createPlan({ grid: GRID, ...overrides }))).toEqual([]);
  });

  test('beyond 20 at once are merged into the last', () => {
    const nowMs = EPISODE.startTimeMs;
    const alerts = getEpisodeAlerts(createPlan({ grid: GRID, nowMs, targets: createTargets(60) }));
    expect(alerts.map(({ mergedAlerts }) => mergedAlerts.length)).toEqual([
      ...Array(19).fill(0),
      40,
    ]);
  });
});

describe('the cap', () => {
  test('keeps the same 50 alerts as a search of every target for the whole week', () => {
    const { lat, lon } = OPEN_WATER;
    const model = createSyntheticTidalModel({
      lons: [lon - 0.001, lon + 0.003],
      lats: [lat - 0.001, lat + 0.001],
      getNode: (position) => ({ east: { M2: [1.5, position.lon < lon ? 0 : 110] } }),
    });
    const parameters = fc.record({
      targetCount: fc.integer({ min: 1, max: 20 }),
      offsetMs: fc.integer({ min: 0, max: DAY_MS }),
      slackLeadMin: fc.integer({ min: 5, max: 120 }),
      windLeadMin: fc.integer({ min: 30, max: 360 }),
    });
    fc.assert(
      fc.property(parameters, ({ targetCount, offsetMs, ...settings }) => {
        const nowMs = NOW_MS + offsetMs;
        const targets = createTargets(targetCount);
        const allFireTimesMs = targets.flatMap((target) => {
          const point = getPredictionPoint(model, target);
          const slackTimesMs = findSlacks(point, nowMs, nowMs + 7 * DAY_MS, convertKnotsToMps(0.5))
            .map(({ timeMs }) => timeMs - settings.slackLeadMin * MINUTE_MS)
            .filter((fireAtMs) => fireAtMs > nowMs);
          const windTimesMs = findWindAgainstCurrentSpans(point, GRID, nowMs, Infinity).map(
            ({ startTimeMs }) => Math.max(nowMs, startTimeMs - settings.windLeadMin * MINUTE_MS),
          );
          return [...slackTimesMs, ...windTimesMs];
        });
        const { alerts } = createPlan({ model, targets, grid: GRID, nowMs, settings });
        expect(alerts.map(({ fireAtMs }) => fireAtMs)).toEqual(
          allFireTimesMs.sort((first, second) => first - second).slice(0, 50),
        );
      }),
      { seed: 6, numRuns: 12 },
    );
  });

  test('ends the search early', () => {
    const getStepsPerTarget = (count) =>
      createPlan({ model: MODEL, targets: createTargets(count) }).stepCount / count;
    expect(getStepsPerTarget(100)).toBeLessThan(getStepsPerTarget(1) / 10);
  });
});
