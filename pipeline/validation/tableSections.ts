import { getCurrent } from '@/prediction/current';
import { RIP_SITE } from '@/prediction/sites';
import type { TidalModel } from '@/prediction/tidalModel';
import { findTideEvents, getTideLevel } from '@/prediction/tides';
import { DAY_MS, MINUTE_MS } from '@/time/durations';
import { convertMpsToKnots } from '@/units/speed';

import type { StreamEvent, TableTide } from '../references/referenceTables';
import {
  type Check,
  createLimitCheck,
  requirePoint,
  requireSitePoint,
  type ValidationSection,
} from './checks';
import type { Chart } from './drawCharts';
import { matchEvents } from './eventMatching';
import { crossValidateRip, type RipScore, scoreRip } from './ripScore';
import { summariseErrors } from './statistics';

const CHART_DURATION_MS = 10 * DAY_MS;
const CHART_STEP_MS = 10 * MINUTE_MS;

/** Charts the first days of a table against the model's curve. */
function createTableChart<Event extends { timeMs: number }>(
  title: string,
  events: readonly Event[],
  getTableValue: (event: Event) => number,
  getModelValue: (timeMs: number) => number,
): Chart {
  const startTimeMs = events[0].timeMs;
  return {
    title: `${title}, by day from ${new Date(startTimeMs).toISOString().slice(0, 16)}Z`,
    line: Array.from({ length: CHART_DURATION_MS / CHART_STEP_MS }, (_, step) => [
      (step * CHART_STEP_MS) / DAY_MS,
      getModelValue(startTimeMs + step * CHART_STEP_MS),
    ]),
    dots: events
      .filter(({ timeMs }) => timeMs < startTimeMs + CHART_DURATION_MS)
      .map((event) => [(event.timeMs - startTimeMs) / DAY_MS, getTableValue(event)]),
  };
}

function listRipChecks(score: RipScore): Check[] {
  const slack = summariseErrors(score.slackErrorsMin);
  const peak = summariseErrors(score.peakErrorsKn);
  return [
    { name: 'Slacks scored', figure: String(score.slackErrorsMin.length) },
    createLimitCheck('Slack error, median', slack.median, 3, 'min', 0),
    createLimitCheck('Slack error, 95th percentile', slack.percentile95, 9, 'min', 0),
    createLimitCheck('Slack error, worst', slack.worst, 20, 'min', 0),
    createLimitCheck('Missed or extra', score.missedCount + score.extraCount, 0, 'events', 0),
    createLimitCheck('Peak speed error, median', peak.median, 0.2, 'kn', 2),
    createLimitCheck('Peak speed error, 95th percentile', peak.percentile95, 0.5, 'kn', 2),
  ];
}

export function validateHeldOutRip(
  events: readonly StreamEvent[],
  solverAlongTerms: Float64Array,
): ValidationSection {
  const score = crossValidateRip(events, solverAlongTerms);
  const title = 'The Rip: slack error (min) on held-out months, by slack';
  return {
    title: 'The Rip, each month held out of the fit in turn',
    isRequired: true,
    checks: listRipChecks(score),
    charts: [{ title, line: [], dots: score.slackErrorsMin.map((error, index) => [index, error]) }],
  };
}

export function validateBundledRip(
  model: TidalModel,
  events: readonly StreamEvent[],
): ValidationSection {
  const point = requirePoint(model, RIP_SITE);
  return {
    title: 'The Rip, bundled data on the months that it was fitted to',
    isRequired: true,
    checks: listRipChecks(scoreRip(point, events)),
    charts: [
      createTableChart(
        'The Rip: model (line) and official table (dots), kn',
        events,
        (event) => convertMpsToKnots(event.signedSpeedMps),
        (timeMs) => convertMpsToKnots(getCurrent(point, timeMs).signedSpeedMps),
      ),
    ],
  };
}

export function validateStonyPoint(
  model: TidalModel,
  tides: readonly TableTide[],
): ValidationSection {
  const point = requireSitePoint(model, 'stony-point-jetty');
  const { pairs, missedCount, extraCount } = matchEvents(tides, (startTimeMs, endTimeMs) =>
    findTideEvents(point, startTimeMs, endTimeMs),
  );
  const time = summariseErrors(
    pairs.map(({ expected, actual }) => (actual.timeMs - expected.timeMs) / MINUTE_MS),
  );
  const height = summariseErrors(
    pairs.map(({ expected, actual }) => actual.heightM - expected.heightM),
  );
  return {
    title: 'Stony Point, bundled high and low waters against the official table',
    isRequired: true,
    checks: [
      { name: 'Tides scored', figure: String(pairs.length) },
      createLimitCheck('Time error, median', time.median, 6, 'min', 0),
      { name: 'Time error, 95th percentile', figure: `${time.percentile95.toFixed(0)} min` },
      createLimitCheck('Height error, median', height.median, 0.1, 'm', 2),
      { name: 'Height error, 95th percentile', figure: `${height.percentile95.toFixed(2)} m` },
      createLimitCheck('Missed or extra', missedCount + extraCount, 0, 'events', 0),
    ],
    charts: [
      createTableChart(
        'Stony Point: model (line) and official table (dots), m',
        tides,
        (tide) => tide.heightM,
        (timeMs) => getTideLevel(point, timeMs).heightM,
      ),
    ],
  };
}
