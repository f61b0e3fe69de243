import { act, screen } from 'expo-router/testing-library';

import { rescheduleAlerts } from '@/alerts/rescheduleAlerts';
import { createCurrentField } from '@/prediction/currentField';
import { RIP_SITE, SITES } from '@/prediction/sites';
import { createConditionsField, updateConditionsField } from '@/prediction/weather/conditionsField';
import { updateSettings } from '@/settings/settingsStore';
import { spotsRecord } from '@/spots/spotStore';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';
import { getFetchTable } from '@/weather/fetchTableStore';
import { getForecastGrid, refreshForecast } from '@/weather/forecastStore';

import { createTestServices, TEST_NOW_MS } from '../support/fakes/createTestServices';
import { advanceTimers, launchApp, renderApp, setClock, storeRecord } from '../support/renderApp';
import { resumeApp } from '../support/resumeApp';
import { createSpot } from '../support/screenFixtures';
import { pressButton, setSwitch } from '../support/userInput';
import {
  RIP_POINT,
  RIP_SLACKS,
  MID_EBB_HOUR_MS,
  createSquallGrid,
  renderAlerts,
  filterWindAlerts,
  getLeadsMin,
} from './renderAlerts';

function isRipFlaggedOnMap() {
  const field = createConditionsField(createCurrentField(RIP_POINT.model), getFetchTable());
  updateConditionsField(field, getForecastGrid(), MID_EBB_HOUR_MS);
  const { bayIndex, nodes } = RIP_POINT.weights;
  return field.bays[bayIndex].windAgainstCurrentFlags[nodes[0]] === 1;
}

test('acceptance check 9: a slack alert arrives 15 min before the slack, in Melbourne time', async () => {
  const { timeMs } = RIP_SLACKS[0];
  const { services, scheduler } = await renderAlerts({
    url: '/site/the-rip',
    tier: 'currents',
    targetIds: [],
    settings: { slackLeadMin: 15 },
    nowMs: timeMs - HOUR_MS,
  });
  await setSwitch('Alerts', true);
  await setClock(services, timeMs - 15 * MINUTE_MS - 1);
  expect(scheduler.getDelivered()).toEqual([]);

  await setClock(services, timeMs - 15 * MINUTE_MS);
  const timeText = new Date(timeMs)
    .toLocaleTimeString('en-AU', { timeZone: 'Australia/Melbourne', timeStyle: 'short' })
    .replace(/\s/, ' ');
  expect(scheduler.getDelivered()).toMatchObject([
    {
      title: expect.stringMatching(/^The Rip/),
      body: expect.stringContaining(`${timeText} Melbourne time`),
    },
  ]);
});

test('acceptance check 10: 15 kn against the ebb at the Rip is flagged and scheduled', async () => {
  const { scheduler } = await renderAlerts({ grid: createSquallGrid(15) });
  expect(isRipFlaggedOnMap()).toBe(true);
  expect(filterWindAlerts(scheduler.getPending())).toMatchObject([
    {
      title: expect.stringContaining('The Rip · Wind against the ebb'),
      eventTimeMs: MID_EBB_HOUR_MS,
      fireAtMs: MID_EBB_HOUR_MS - 2 * HOUR_MS,
    },
  ]);
});

test('acceptance check 10: 9 kn against the ebb is neither flagged nor scheduled', async () => {
  const { scheduler } = await renderAlerts({ grid: createSquallGrid(9) });
  expect(isRipFlaggedOnMap()).toBe(false);
  expect(filterWindAlerts(scheduler.getPending())).toEqual([]);
});

describe('a wind episode alerts once', () => {
  const options = { grid: createSquallGrid(15), nowMs: MID_EBB_HOUR_MS - HOUR_MS };

  test('across forecast refreshes', async () => {
    const { services, scheduler } = await renderAlerts(options);
    services.weatherSource.fetchGrid.mockResolvedValue(createSquallGrid(20));
    await act(() => refreshForecast(services));
    await setClock(services, options.nowMs + 5 * MINUTE_MS);
    expect(filterWindAlerts(scheduler.getDelivered())).toHaveLength(1);
  });

  test('across a relaunch', async () => {
    const { app, services, scheduler } = await renderAlerts(options);
    app.unmount();
    services.clock.timeMs += 5 * MINUTE_MS;
    await launchApp('/', services);
    expect(filterWindAlerts(scheduler.getDelivered())).toHaveLength(1);
  });

  test('when it fired while the app was closed', async () => {
    const { app, services, scheduler } = await renderAlerts({ grid: options.grid });
    app.unmount();
    services.clock.timeMs = options.nowMs;
    await launchApp('/', services);
    expect(filterWindAlerts(scheduler.getDelivered())).toHaveLength(1);
  });

  test('after notifications are allowed, if they were off when it was due', async () => {
    const { scheduler } = await renderAlerts({ ...options, permission: 'denied' });
    scheduler.permission = 'granted';
    await resumeApp();
    expect(filterWindAlerts(scheduler.getDelivered())).toHaveLength(1);
  });
});

describe('rescheduling', () => {
  test('overlapping changes leave exactly the alerts of the last', async () => {
    const { scheduler } = await renderAlerts({ targetIds: SITES.map(({ id }) => id) });
    const scheduleAlert = scheduler.scheduleAlert.getMockImplementation();
    scheduler.scheduleAlert.mockImplementation(async (alert) => {
      await new Promise((resolve) => setTimeout(resolve, 1));
      await scheduleAlert(alert);
    });
    for (const slackLeadMin of [5, 120, 45]) {
      act(() => updateSettings({ slackLeadMin }));
      await advanceTimers(20);
    }
    await advanceTimers(1000);
    expect(scheduler.getPending()).toHaveLength(50);
    expect(getLeadsMin(scheduler.getPending())).toEqual(new Set([45]));
  });

  test('a plan that the system suspended sends no alert for a slack that has passed', async () => {
    const { services, scheduler } = await renderAlerts();
    jest.spyOn(services.clock, 'getTimeMs').mockReturnValueOnce(TEST_NOW_MS - DAY_MS);
    await act(() => rescheduleAlerts(services));
    expect(scheduler.getDelivered()).toEqual([]);
  });

  test('a resume extends the schedule', async () => {
    const { services, scheduler } = await renderAlerts();
    services.clock.timeMs += 10 * DAY_MS;
    await resumeApp();
    expect(scheduler.getPending().at(-1).fireAtMs).toBeGreaterThan(TEST_NOW_MS + 16 * DAY_MS);
  });

  test('a newer forecast without the episode cancels its alert', async () => {
    const { services, scheduler } = await renderAlerts({ grid: createSquallGrid(15) });
    services.weatherSource.fetchGrid.mockResolvedValue(createSquallGrid(4));
    await act(() => refreshForecast(services));
    await advanceTimers(1000);
    expect(filterWindAlerts(scheduler.getPending())).toEqual([]);
  });

  test('a lapsed tier cancels its alerts', async () => {
    const { services, scheduler } = await renderAlerts();
    services.billing.getEntitlement.mockResolvedValue({
      tier: 'complete',
      expiresAtMs: TEST_NOW_MS - 1,
    });
    await resumeApp();
    expect(scheduler.getPending()).toEqual([]);
    expect(screen.getByText('Your alerts are paused')).toBeOnTheScreen();
  });

  test('deleting a spot cancels its alerts', async () => {
    await storeRecord('spots', [createSpot({ lat: RIP_SITE.lat, lon: RIP_SITE.lon })]);
    const { scheduler } = await renderAlerts({ targetIds: ['reef-a'] });
    expect(scheduler.getPending()).not.toEqual([]);
    await act(() => spotsRecord.save(() => []));
    await advanceTimers(1000);
    expect(scheduler.getPending()).toEqual([]);
  });

  test("the system's refusal is shown, and retried in the next minute", async () => {
    const { services, scheduler } = await renderAlerts();
    scheduler.scheduleAlert.mockRejectedValueOnce(new Error('Failed to schedule'));
    await pressButton('Increase Time before slack');
    expect(screen.getByText(/did not accept the alerts/)).toBeOnTheScreen();
    await setClock(services, TEST_NOW_MS + MINUTE_MS);
    expect(getLeadsMin(scheduler.getPending())).toEqual(new Set([35]));
  });
});

describe('a tap', () => {
  const tap = { targetId: 'popes-eye', eventTimeMs: TEST_NOW_MS + HOUR_MS };
  const expectedUrl = `/site/popes-eye?timeMs=${tap.eventTimeMs}`;

  test('opens its site at its time', async () => {
    const { app, scheduler } = await renderAlerts({ url: '/' });
    act(() => scheduler.tapAlert(tap));
    await advanceTimers();
    expect(app.getPathnameWithParams()).toBe(expectedUrl);
  });

  test('opens its site from a cold start', async () => {
    const services = createTestServices({ tier: 'currents' });
    services.alertScheduler.tapAlert(tap);
    const { app } = await renderApp('/', { services });
    expect(app.getPathnameWithParams()).toBe(expectedUrl);
  });
});
