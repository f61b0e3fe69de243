import { fireEvent, screen } from 'expo-router/testing-library';

import { getPredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE } from '@/prediction/sites';
import { findSlacks, getSlackOutlook } from '@/prediction/slacks';
import { getTidalModel } from '@/services/tidalModelStore';
import { formatTime } from '@/time/formatTime';
import { getDayRange } from '@/time/melbourneTime';
import { convertKnotsToMps } from '@/units/speed';

import { createTestServices, TEST_NOW_MS } from '../support/fakes/createTestServices';
import { advanceTimers, launchApp, renderApp, storeRecord } from '../support/renderApp';
import { createSpot, mockTidalModel } from '../support/screenFixtures';
import { pressButton, pressControl, pressElement } from '../support/userInput';
import { createWeatherGrid } from '../support/weatherGrids';

const LIMIT_MPS = convertKnotsToMps(0.5);

function getRipPoint() {
  return getPredictionPoint(getTidalModel(), RIP_SITE);
}

function findRipSlacks(date) {
  const { startTimeMs, endTimeMs } = getDayRange(date);
  return findSlacks(getRipPoint(), startTimeMs, endTimeMs, LIMIT_MPS);
}

async function openSunday(options = {}) {
  await storeRecord('follows', { 'the-rip': { isFollowed: true } });
  const result = await renderApp('/planner', { tier: 'currents', ...options });
  await pressControl('tab', /Sun 10 Jan/);
  return result;
}

function getListedTimes() {
  return screen
    .queryAllByRole('button', { name: /^Remind or share/ })
    .map((button) => button.props.accessibilityLabel.split(', ')[1]);
}

function formatTimes(slacks) {
  return slacks.map(({ timeMs }) => formatTime(timeMs));
}

function createWindyServices(tier) {
  const services = createTestServices({ tier });
  services.weatherSource.fetchGrid.mockResolvedValue(
    createWeatherGrid({ nowMs: TEST_NOW_MS, windKn: 15, windFromDeg: 270 }),
  );
  return services;
}

// The flood runs east, at up to 3.5 kn.
beforeEach(() => mockTidalModel({}));
afterEach(() => jest.restoreAllMocks());

describe('Planner', () => {
  test('Free sees no day or time, and the lock opens the Paywall', async () => {
    const { app } = await renderApp('/planner');
    expect(screen.queryByRole('tab')).toBeNull();
    await pressButton(/Unlock with Currents/);
    expect(app.getPathname()).toBe('/paywall');
  });

  test("lists the engine's slacks for the selected day", async () => {
    await openSunday();
    expect(getListedTimes()).toEqual(formatTimes(findRipSlacks('2027-01-10')));
  });

  test('each of the seven days gets its window count', async () => {
    await openSunday();
    expect(screen.getAllByRole('tab', { name: /, [34] windows$/ })).toHaveLength(7);
  });

  test('the week starts from any date', async () => {
    await openSunday();
    await pressButton('Choose the first day');
    fireEvent.changeText(screen.getByTestId('date-picker'), '2027-04-04');
    await advanceTimers(100);
    expect(screen.getByText(/25-hour day/)).toBeTruthy();
    expect(getListedTimes()).toEqual(formatTimes(findRipSlacks('2027-04-04')));
  });

  test('the turn filter narrows the list and survives a relaunch', async () => {
    const { app, services } = await openSunday();
    await pressButton('Turn');
    await pressControl('radio', 'Flood begins');
    app.unmount();
    await launchApp('/planner', services);
    await pressControl('tab', /Sun 10 Jan/);
    const floodTurns = findRipSlacks('2027-01-10').filter(({ type }) => type === 'ebbToFlood');
    expect(getListedTimes()).toEqual(formatTimes(floodTurns));
  });

  test('filters that exclude every window can be cleared', async () => {
    await storeRecord('plannerFilters', { isDaylightOnly: false, minLengthMin: 60, turn: 'any' });
    await openSunday({ settings: { limitKn: 0.1 } });
    await pressButton('Clear filters');
    expect(getListedTimes().length).toBeGreaterThan(0);
  });

  test("today's ended windows appear on request", async () => {
    await openSunday();
    await pressControl('tab', /Today/);
    await pressButton(/^Show \d earlier window/);
    expect(getListedTimes()).toEqual(formatTimes(findRipSlacks('2027-01-09')));
  });

  test('a press on a window opens Site Detail at its slack', async () => {
    const { app } = await openSunday();
    const [{ timeMs }] = findRipSlacks('2027-01-10');
    await pressElement(screen.getAllByText(formatTime(timeMs)).at(-1));
    expect(app.getPathnameWithParams()).toBe(`/site/the-rip?timeMs=${timeMs}`);
  });

  test('Complete flags each window whose following stream the wind opposes', async () => {
    await openSunday({ services: createWindyServices('complete') });
    const ebbTurns = findRipSlacks('2027-01-10').filter(({ type }) => type === 'floodToEbb');
    expect(screen.getAllByText('Wind against the ebb')).toHaveLength(ebbTurns.length);
  });

  test('Currents shows no weather', async () => {
    await openSunday({ services: createWindyServices('currents') });
    expect(screen.queryByText(/^Wind /)).toBeNull();
  });

  test('a bank that dries says so', async () => {
    mockTidalModel({ depthM: -1 });
    await openSunday();
    expect(screen.getByText(/^Dries · /)).toBeTruthy();
  });

  test('a spot without data says so', async () => {
    await storeRecord('spots', [createSpot({ lat: -37 })]);
    await renderApp('/planner', { tier: 'currents' });
    expect(screen.getByText('No current data here.')).toBeTruthy();
  });

  test('500 spots load behind a progress state and render one page', async () => {
    await storeRecord(
      'spots',
      Array.from({ length: 500 }, (_, index) => createSpot({ id: `${index}` })),
    );
    await renderApp('/planner', { tier: 'currents' });
    expect(screen.getByText('Finding the windows…')).toBeTruthy();
    await advanceTimers(200);
    expect(screen.getByRole('button', { name: 'Show 486 more' })).toBeTruthy();
    expect(screen.getAllByText('Reef A').length).toBeLessThan(60);
  });
});

describe('window sheet', () => {
  function getLaterSlackUrl() {
    return `/window?id=the-rip&timeMs=${findRipSlacks('2027-01-12')[0].timeMs}`;
  }

  test('Free can share the next slack', async () => {
    const { slack } = getSlackOutlook(getRipPoint(), TEST_NOW_MS, LIMIT_MPS);
    const { services } = await renderApp(`/window?id=the-rip&timeMs=${slack.timeMs}`);
    await pressButton('Share as text');
    expect(services.fileSharer.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`${formatTime(slack.timeMs)} Melbourne time`),
    );
  });

  test('a link to a later slack is locked on Free', async () => {
    await renderApp(getLaterSlackUrl());
    expect(screen.getByText('Unlock with Currents')).toBeTruthy();
    expect(screen.queryByText('Share as text')).toBeNull();
  });

  test('shares a calendar file', async () => {
    const { services } = await renderApp(getLaterSlackUrl(), { tier: 'currents' });
    await pressButton('Share as a calendar event');
    expect(services.fileSharer.shareFile).toHaveBeenCalledWith({
      fileName: '2027-01-12-Slack-at-The-Rip.ics',
      mimeType: 'text/calendar',
      text: expect.stringContaining('BEGIN:VEVENT'),
    });
  });

  test('a failed share is reported', async () => {
    const { services } = await renderApp(getLaterSlackUrl(), { tier: 'currents' });
    services.fileSharer.shareText.mockRejectedValue(new Error('No activity'));
    await pressButton('Share as text');
    expect(screen.getByText('This window could not be shared. Please try again.')).toBeTruthy();
  });

  test.each([
    '',
    '?id=deleted&timeMs=1800000000000',
    '?id=the-rip&timeMs=soon',
    '?id=the-rip&timeMs=1e30',
  ])('the link /window%s has a not-found screen', async (query) => {
    await renderApp(`/window${query}`, { tier: 'currents' });
    expect(screen.getByText('Slack not found')).toBeTruthy();
  });
});
