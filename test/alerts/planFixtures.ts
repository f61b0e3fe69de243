import type { AlertPlanInput } from '@/alerts/alertPlan';
import { planAlerts } from '@/alerts/planAlerts';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { findSlacks } from '@/prediction/slacks';
import { isSunUp } from '@/time/daylight';
import { DAY_MS, MINUTE_MS } from '@/time/durations';
import { convertKnotsToMps } from '@/units/speed';

import { createUniformTidalModel, OPEN_WATER } from '../support/tidalModels';

/** Saturday 9 January 2027, 3:35 pm in Melbourne. */
export const NOW_MS = Date.parse('2027-01-09T04:35:00Z');
/** The synthetic ebb runs west, so a wind from the west opposes it. */
export const EBB_OPPOSING_FROM_DEG = 270;
export const MODEL = createUniformTidalModel();
export const POINT = getPredictionPoint(MODEL, OPEN_WATER);
export const WEEK_SLACKS = findSlacks(POINT, NOW_MS, NOW_MS + 7 * DAY_MS, convertKnotsToMps(0.5));

export function createTargets(count: number, isAlertEnabled = true) {
  return Array.from({ length: count }, (_, index) => ({
    id: `spot-${index}`,
    name: `Spot ${index}`,
    lat: OPEN_WATER.lat,
    lon: OPEN_WATER.lon + index * 1e-4,
    isAlertEnabled,
  }));
}

export function createPlan({ settings = {}, ...overrides } = {} as Partial<AlertPlanInput>) {
  const steps = planAlerts({
    model: MODEL,
    targets: createTargets(1),
    tier: 'complete',
    grid: null,
    reminders: [],
    announcedEpisodes: [],
    nowMs: NOW_MS,
    isSunUp,
    settings: {
      limitKn: 0.5,
      slackLeadMin: 15,
      windLeadMin: 60,
      areWindAlertsEnabled: true,
      areSlackAlertsDaylightOnly: false,
      ...settings,
    },
    ...overrides,
  });
  let stepCount = 0;
  for (let step = steps.next(); ; step = steps.next(), stepCount++) {
    if (step.done) return { ...step.value, stepCount };
  }
}

export const getEventTimes = ({ alerts }) => alerts.map(({ eventTimeMs }) => eventTimeMs);

export const createReminder = ({ timeMs }, targetId = 'spot-0') => ({
  targetId,
  slackTimeMs: timeMs,
  fireAtMs: timeMs - 15 * MINUTE_MS,
});
