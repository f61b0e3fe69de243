import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';

import { getPredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE } from '@/prediction/sites';
import { getSlackOutlook } from '@/prediction/slacks';
import { convertKnotsToMps } from '@/units/speed';

import { TEST_NOW_MS } from '../support/fakes/createTestServices';
import { advanceTimers, launchApp } from '../support/renderApp';
import { installStoredData, storedData } from '../support/storedData';
import { loadBundledTidalModel } from '../support/tidalModels';

// The Android preset's stub of ExpoUI lacks `getMaterialColors`, which a slider's host calls.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name) =>
    name === 'ExpoUI'
      ? { ...expo.requireNativeModule(name), getMaterialColors: () => ({}) }
      : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});

const ripPoint = getPredictionPoint(loadBundledTidalModel(), RIP_SITE);
const limitMps = convertKnotsToMps(storedData.records.settings.value.limitKn);
const nextRipSlack = getSlackOutlook(ripPoint, TEST_NOW_MS, limitMps).slack;
const [spot] = storedData.records.spots.value;
const [track] = storedData.records.tracks.value;

/** For each route file, a URL that opens it and text that it then shows. */
const ROUTES = {
  index: ['/', /^Next slack/],
  about: ['/about', 'Not endorsed by the Bureau'],
  alerts: ['/alerts', 'Alerts'],
  disclaimer: ['/disclaimer', 'Disclaimer'],
  import: ['/import', 'Bring your marks'],
  layers: ['/layers', 'Map layers'],
  'map-time': ['/map-time', 'Map time'],
  menu: ['/menu', 'Subscription'],
  paywall: ['/paywall', 'Plan further ahead'],
  planner: ['/planner', 'Planner'],
  privacy: ['/privacy', 'Privacy'],
  settings: ['/settings', 'Settings'],
  'site/[id]': ['/site/the-rip', 'The Rip'],
  slack: ['/slack', 'Slack water'],
  'spot-edit': [`/spot-edit?id=${spot.id}`, 'Edit spot'],
  spots: ['/spots', spot.name],
  'track/[id]': [`/track/${track.id}`, track.name],
  tracks: ['/tracks', track.name],
  window: [`/window?id=the-rip&timeMs=${nextRipSlack.timeMs}`, 'The peak that follows'],
  '+not-found': ['/no-such-page', 'Page not found'],
};

test('the table lists every route file', () => {
  const routeNames = readdirSync('src/app', { recursive: true })
    .filter((fileName) => fileName.endsWith('.tsx') && fileName !== '_layout.tsx')
    .map((fileName) => fileName.replace('.tsx', '').replace('\\', '/'));
  expect(Object.keys(ROUTES).sort()).toEqual(routeNames.sort());
});

describe.each(['free', 'complete'])('on the %s tier', (tier) => {
  test.each(Object.values(ROUTES))('%s renders from a cold start', async (url, expectedText) => {
    const services = await installStoredData();
    services.billing.getEntitlement.mockResolvedValue({ tier, expiresAtMs: null });
    await launchApp(url, services);
    await advanceTimers(1000);
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });
});

test.each([
  '/site/deleted',
  '/spot-edit?id=deleted',
  '/window?id=deleted&timeMs=0',
  '/track/deleted',
])('%s says that its subject is gone', async (url) => {
  await launchApp(url, await installStoredData());
  expect(screen.getAllByText(/not found|deleted|no longer/i)[0]).toBeOnTheScreen();
});
