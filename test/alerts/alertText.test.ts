import { getAlertId, isAlertOverdue } from '@/alerts/alertId';
import { toScheduledAlert } from '@/alerts/alertText';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

import { createWeatherGrid } from '../support/weatherGrids';
import {
  createPlan,
  createTargets,
  EBB_OPPOSING_FROM_DEG,
  NOW_MS,
  WEEK_SLACKS,
} from './planFixtures';

const RENEWAL_SENTENCE = 'Open Bayturn to schedule more alerts.';
/** Sunday 10 January, 6:12 pm in Melbourne. */
const SLACK_TIME_MS = Date.parse('2027-01-10T07:12:00Z');

function createNotification({
  timeMs = SLACK_TIME_MS,
  leadMin = 15,
  name = 'Reef A',
  ...slackValues
} = {}) {
  const plan = createPlan();
  const window = { startTimeMs: timeMs - 11 * MINUTE_MS, endTimeMs: timeMs + 12 * MINUTE_MS };
  const alert = {
    ...plan.alerts[0],
    target: { ...plan.alerts[0].target, name },
    slack: { timeMs, type: 'floodToEbb', window, ...slackValues },
    eventTimeMs: timeMs,
    fireAtMs: timeMs - leadMin * MINUTE_MS,
  };
  return toScheduledAlert(alert, plan, 'kn');
}

function listNotifications(overrides, speedUnit = 'kn') {
  const plan = createPlan(overrides);
  return plan.alerts.map((alert) => toScheduledAlert(alert, plan, speedUnit));
}

test('a slack alert names the site, the absolute time, the window and the uncertainty', () => {
  expect(createNotification()).toMatchObject({
    title: 'Reef A · Slack at 6:12 pm',
    body: 'Window 6:01 – 6:24 pm. High → low · ebb begins. Sun 10 Jan, 6:12 pm Melbourne time, ±30 min.',
  });
});

test('a window that opens before the alert is said to be open', () => {
  expect(createNotification({ leadMin: 5 }).body).toContain('Window 6:01 – 6:24 pm, already open.');
});

test('a turn that stays over the limit says that it has no window', () => {
  expect(createNotification({ window: null }).body).toContain('No window · stays over your limit.');
});

test('a lull is not called a slack', () => {
  expect(createNotification({ type: 'lull' }).title).toBe('Reef A · Lull at 6:12 pm');
});

test('a slack after midnight names its day', () => {
  const timeMs = Date.parse('2027-01-10T13:05:00Z');
  expect(createNotification({ timeMs }).title).toBe('Reef A · Slack at Mon 12:05 am');
});

test('a slack in the repeated hour names its offset', () => {
  const timeMs = Date.parse('2027-04-03T16:30:00Z');
  expect(createNotification({ timeMs }).title).toBe('Reef A · Slack at 2:30 am AEST');
});

test("a spot's name is kept as written", () => {
  const name = '<b>Tom & "Jo"</b> $1';
  expect(createNotification({ name }).title).toBe(`${name} · Slack at 6:12 pm`);
});

test.each([
  ['kn', 'W 15 kn'],
  ['m/s', 'W 8 m/s'],
])('a wind alert names the stream, the hours and the wind in %s', (speedUnit, windText) => {
  const grid = createWeatherGrid({ nowMs: NOW_MS, windFromDeg: EBB_OPPOSING_FROM_DEG });
  const { title, body } = listNotifications({ grid }, speedUnit).find(
    ({ kind, fireAtMs }) => kind === 'windAgainst' && fireAtMs > NOW_MS + HOUR_MS,
  );
  expect(title).toMatch(/^Spot 0 · Wind against the ebb from about (\w{3} )?\d+ [ap]m$/);
  expect(body).toMatch(
    new RegExp(`^${windText} forecast.* Jan, \\d+:00 [ap]m to about .* Melbourne time\\.$`),
  );
});

test('only the last alert asks the user to open the app', () => {
  const notifications = listNotifications({ targets: createTargets(3) });
  expect(notifications.map(({ body }) => body.endsWith(RENEWAL_SENTENCE))).toEqual([
    ...Array(49).fill(false),
    true,
  ]);
});

describe('with a reminder at the end of the week', () => {
  const { timeMs } = WEEK_SLACKS.at(-1);
  const reminders = [{ targetId: 'spot-0', slackTimeMs: timeMs, fireAtMs: timeMs - HOUR_MS }];

  test('the last recurring alert also asks the user to open the app', () => {
    expect(listNotifications({ targets: createTargets(14), reminders })[48].body).toContain(
      RENEWAL_SENTENCE,
    );
  });

  test('and no recurring alerts, nothing asks the user to open the app', () => {
    const [{ body }] = listNotifications({ targets: createTargets(1, false), reminders });
    expect(body).not.toContain(RENEWAL_SENTENCE);
  });
});

test('an alert is overdue from its time until its event', () => {
  const [alert] = createPlan().alerts;
  const timesMs = [alert.fireAtMs - 1, alert.fireAtMs, alert.eventTimeMs - 1, alert.eventTimeMs];
  expect(timesMs.map((timeMs) => isAlertOverdue(getAlertId(alert), timeMs))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
