import { isReminderAlert } from '@/alerts/alertPlan';
import { isSunUp } from '@/time/daylight';
import { MINUTE_MS } from '@/time/durations';

import { OPEN_WATER } from '../support/tidalModels';
import {
  createPlan,
  createReminder,
  createTargets,
  getEventTimes,
  WEEK_SLACKS,
} from './planFixtures';

describe('reminders', () => {
  const lastSlack = WEEK_SLACKS.at(-1);

  test('keep their place when nearer recurring alerts fill the 50', () => {
    const { alerts } = createPlan({
      targets: createTargets(14),
      reminders: [createReminder(lastSlack)],
    });
    expect(alerts.map(isReminderAlert)).toEqual([...Array(49).fill(false), true]);
  });

  test('replace the recurring alert for the same slack', () => {
    const plan = createPlan({ reminders: [createReminder(WEEK_SLACKS[3])] });
    expect(getEventTimes(plan)).toEqual(WEEK_SLACKS.map(({ timeMs }) => timeMs));
  });

  test('need no recurring alerts at the target, and ignore the daylight switch', () => {
    const nightSlack = WEEK_SLACKS.find(({ timeMs }) => !isSunUp(timeMs, OPEN_WATER));
    const plan = createPlan({
      targets: createTargets(1, false),
      settings: { areSlackAlertsDaylightOnly: true },
      reminders: [createReminder(nightSlack)],
    });
    expect(getEventTimes(plan)).toEqual([nightSlack.timeMs]);
  });

  test('follow a slack that has moved', () => {
    const reminders = [createReminder({ timeMs: lastSlack.timeMs + 8 * MINUTE_MS })];
    expect(createPlan({ targets: createTargets(1, false), reminders }).alerts).toMatchObject([
      { eventTimeMs: lastSlack.timeMs, fireAtMs: lastSlack.timeMs - 15 * MINUTE_MS },
    ]);
  });

  test('are dropped with their spot', () => {
    const reminders = [createReminder(lastSlack, 'deleted-spot')];
    expect(createPlan({ targets: createTargets(1, false), reminders }).alerts).toEqual([]);
  });
});
