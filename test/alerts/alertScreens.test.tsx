import { act, screen } from 'expo-router/testing-library';

import { addReminder } from '@/alerts/reminderStore';
import { RIP_SITE, SITES } from '@/prediction/sites';
import { MINUTE_MS } from '@/time/durations';
import { formatDateTime } from '@/time/formatTime';

import { advanceTimers } from '../support/renderApp';
import { pressButton, pressText, setSwitch } from '../support/userInput';
import { RIP_SLACKS, createSquallGrid, renderAlerts, getLeadsMin } from './renderAlerts';

const DENIED_MESSAGE = 'Notifications off in system settings.';

describe('permission', () => {
  const options = { url: '/site/the-rip', targetIds: [], permission: 'undetermined' };

  test('is asked for by the first alert, not at launch', async () => {
    const { scheduler } = await renderAlerts(options);
    expect(scheduler.requestPermission).not.toHaveBeenCalled();
    await setSwitch('Alerts', true);
    expect(scheduler.getPending()).not.toEqual([]);
  });

  test('when refused, the toggle says so and links to the system settings', async () => {
    const { services, scheduler } = await renderAlerts(options);
    scheduler.promptAnswer = 'denied';
    await setSwitch('Alerts', true);
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(services.systemUi.openSettings).toHaveBeenCalledTimes(1);
  });

  test('when denied, the Alerts screen says so and lists no next alert', async () => {
    await renderAlerts({ permission: 'denied' });
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('Next alerts')).toBeNull();
  });
});

describe('the Alerts screen', () => {
  test('says until when alerts are scheduled', async () => {
    await renderAlerts({ targetIds: SITES.map(({ id }) => id) });
    expect(
      screen.getByText(/^Alerts are scheduled until \w+ \d+ Jan, .* holds 50 at a time/),
    ).toBeOnTheScreen();
  });

  test('turns wind alerts off with one switch', async () => {
    const { scheduler } = await renderAlerts({ grid: createSquallGrid(15) });
    await setSwitch('Wind alerts', false);
    expect(new Set(scheduler.getPending().map(({ kind }) => kind))).toEqual(new Set(['slack']));
  });

  test('turns on alerts for a site chosen from the full list', async () => {
    const { scheduler } = await renderAlerts({ targetIds: [] });
    await pressText('Choose sites and spots');
    await setSwitch('The Rip', true);
    expect(scheduler.getPending()).not.toEqual([]);
  });

  test('keeps a site that is switched off in the list', async () => {
    const { scheduler } = await renderAlerts();
    await setSwitch('The Rip', false);
    expect(scheduler.getPending()).toEqual([]);
    expect(screen.getByRole('switch', { name: 'The Rip' })).not.toBeChecked();
  });
});

describe('a reminder', () => {
  const { timeMs } = RIP_SLACKS[8];
  const windowOptions = { url: `/window?id=the-rip&timeMs=${timeMs}`, targetIds: [] };

  async function renderStoredReminder(slackTimeMs = timeMs) {
    const rendered = await renderAlerts({ targetIds: [] });
    await act(() =>
      addReminder({
        targetId: RIP_SITE.id,
        slackTimeMs,
        fireAtMs: slackTimeMs - 30 * MINUTE_MS,
      }),
    );
    await advanceTimers(1000);
    return rendered;
  }

  test('is set from its window', async () => {
    const { scheduler } = await renderAlerts(windowOptions);
    await pressButton('Remind me');
    expect(scheduler.getPending()).toMatchObject([
      { eventTimeMs: timeMs, fireAtMs: timeMs - 30 * MINUTE_MS },
    ]);
  });

  test('inside the lead time fires 5 min before the slack', async () => {
    const { scheduler } = await renderAlerts({ ...windowOptions, nowMs: timeMs - 20 * MINUTE_MS });
    await pressButton('Remind me');
    expect(getLeadsMin(scheduler.getPending())).toEqual(new Set([5]));
  });

  test('cannot be set in the last 5 min', async () => {
    await renderAlerts({ ...windowOptions, nowMs: timeMs - 5 * MINUTE_MS });
    expect(screen.getByRole('button', { name: 'Remind me' })).toBeDisabled();
  });

  test('follows a change of the lead time', async () => {
    const { scheduler } = await renderStoredReminder();
    await pressButton('Increase Time before slack');
    expect(getLeadsMin(scheduler.getPending())).toEqual(new Set([35]));
  });

  test('is listed at the new time of a slack that has moved', async () => {
    await renderStoredReminder(timeMs + 20 * MINUTE_MS);
    expect(
      screen.getByText(`Slack ${formatDateTime(timeMs)} ±`, { exact: false }),
    ).toBeOnTheScreen();
  });

  test('whose slack no longer exists is listed as not scheduled', async () => {
    await renderStoredReminder(timeMs + 120 * MINUTE_MS);
    expect(screen.getByText(/^Not scheduled: no slack near/)).toBeOnTheScreen();
  });

  test('is cancelled from the Alerts screen', async () => {
    const { scheduler } = await renderStoredReminder();
    await pressButton(/^Cancel reminder for The Rip/);
    expect(scheduler.getPending()).toEqual([]);
  });
});
