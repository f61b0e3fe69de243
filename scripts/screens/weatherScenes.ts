import type { Page } from 'playwright-core';

import { DAY_MS, HOUR_MS } from '@/time/durations';
import { packForecast } from '@/weather/packedForecast';

import { createUniformWeatherGrid } from '../preview/uniformWeatherGrid';
import type { Scene } from './scene';

const NOW_MS = Date.parse('2027-01-09T04:35:00Z');
const RUN_TIME_MS = Date.parse('2027-01-09T00:00:00Z');
const REMINDER_SLACK_MS = Date.parse('2027-01-12T07:23:00Z');
const RIP_ROUTE = '/site/the-rip';
const FOLLOWS = {
  'the-rip': { isAlertEnabled: true },
  'popes-eye': { isAlertEnabled: true },
  'san-remo-bridge': { isAlertEnabled: true },
};

async function revealText(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

/** Site Detail, expanded and scrolled to its weather section once `expectedText` is there. */
function createForecastScene(
  name: string,
  expectedText: string,
  { route = RIP_ROUTE, parameters, records }: Partial<Scene> = {},
): Scene {
  return {
    name,
    route,
    parameters: { tier: 'complete', ...parameters },
    records,
    prepare: async (page) => {
      await page.getByRole('button', { name: 'Resize sheet' }).click();
      await page.getByText(expectedText).first().waitFor();
      await revealText(page, /^Wind and waves$/);
    },
  };
}

function createAlertsScene(name: string, expectedText: string, scene: Partial<Scene>): Scene {
  return {
    name,
    route: '/alerts',
    prepare: (page) => page.getByText(expectedText).first().waitFor(),
    ...scene,
  };
}

export const WEATHER_SCENES: Scene[] = [
  createForecastScene('forecast', 'Forecast updated'),
  createForecastScene('forecast-tomorrow', 'Wind against the ebb', {
    route: `${RIP_ROUTE}?timeMs=${NOW_MS + 20 * HOUR_MS}`,
  }),
  {
    name: 'forecast-table',
    route: RIP_ROUTE,
    parameters: { tier: 'complete' },
    prepare: async (page) => {
      await page.getByRole('button', { name: 'Resize sheet' }).click();
      await revealText(page, 'Forecast by the hour');
    },
  },
  createForecastScene('forecast-sheltered', 'Forecast updated', { route: '/site/rye-pier' }),
  createForecastScene('forecast-stale', 'Stale', { parameters: { weather: 'stale' } }),
  createForecastScene('forecast-unknown', 'cannot be ruled out', {
    parameters: { weather: 'empty' },
    records: { forecast: { forecast: packForecast(createUniformWeatherGrid(RUN_TIME_MS, null)) } },
  }),
  createForecastScene('forecast-beyond-range', 'No forecast for this day', {
    route: `${RIP_ROUTE}?timeMs=${NOW_MS + 4 * DAY_MS}`,
  }),
  createForecastScene('forecast-loading', 'Wind and waves', { parameters: { weather: 'slow' } }),
  createForecastScene('forecast-offline', 'Forecast unavailable offline.', {
    parameters: { weather: 'fail' },
  }),
  createForecastScene('forecast-locked', 'Unlock with Complete', {
    parameters: { tier: 'currents' },
  }),
  createAlertsScene('alerts', 'Alerts are scheduled until', {
    parameters: { tier: 'complete' },
    records: { follows: FOLLOWS },
  }),
  createAlertsScene('alerts-settings', '', {
    parameters: { tier: 'complete' },
    prepare: (page) => revealText(page, /^Slack$/),
  }),
  createAlertsScene('alerts-empty', 'None has alerts yet', { parameters: { tier: 'currents' } }),
  createAlertsScene('alerts-choosing', '', {
    parameters: { tier: 'currents' },
    prepare: (page) => page.getByText('Choose sites and spots').click(),
  }),
  createAlertsScene('alerts-denied', 'Notifications off in system settings.', {
    parameters: { tier: 'complete', notifications: 'denied' },
    records: { follows: FOLLOWS },
  }),
  createAlertsScene('alerts-reminder', 'Reminder at', {
    parameters: { tier: 'currents' },
    records: {
      reminders: [
        {
          targetId: 'the-rip',
          slackTimeMs: REMINDER_SLACK_MS,
          fireAtMs: REMINDER_SLACK_MS - HOUR_MS,
        },
      ],
    },
  }),
  createAlertsScene('alerts-locked', 'Unlock with Currents', {}),
  createAlertsScene('alerts-lapsed', 'Your alerts are paused', {
    parameters: { tier: 'lapsed' },
    records: { follows: FOLLOWS },
  }),
  {
    name: 'site-alerts-denied',
    route: RIP_ROUTE,
    parameters: { tier: 'currents', notifications: 'denied' },
    prepare: async (page) => {
      await page.getByRole('button', { name: 'Resize sheet' }).click();
      await page.getByText('Notifications off in system settings.').scrollIntoViewIfNeeded();
    },
  },
];
