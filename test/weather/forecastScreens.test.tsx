import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { BOTH_BAYS_BOUNDS } from '@/prediction/geometry';
import { ForecastError } from '@/services/weatherSource';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';
import { getForecastGrid } from '@/weather/forecastStore';
import { packForecast } from '@/weather/packedForecast';

import { createTestServices, TEST_NOW_MS } from '../support/fakes/createTestServices';
import { launchApp, renderApp, setClock, storeRecord } from '../support/renderApp';
import { resumeApp } from '../support/resumeApp';
import { createSpot } from '../support/screenFixtures';
import { pressButton } from '../support/userInput';
import { createWeatherGrid } from '../support/weatherGrids';

const RIP_URL = '/site/the-rip';
const UNAVAILABLE_MESSAGE = 'Forecast unavailable offline.';

const createGrid = (options = {}) => createWeatherGrid({ nowMs: TEST_NOW_MS, ...options });
const storeForecast = (grid) => storeRecord('forecast', { forecast: packForecast(grid) });

/** With a null `grid`, every request fails. */
function renderForecast(grid, { url = RIP_URL, tier = 'complete', nowMs = TEST_NOW_MS } = {}) {
  const services = createTestServices({ tier, nowMs });
  if (grid) services.weatherSource.fetchGrid.mockResolvedValue(grid);
  return renderApp(url, { services });
}

describe('age', () => {
  test('acceptance check 12: weather fetched 13 h ago shows the stale badge', async () => {
    await storeForecast(createGrid({ nowMs: TEST_NOW_MS - 13 * HOUR_MS }));
    await renderForecast(null);
    expect(screen.getByText('Forecast updated 13 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  test('the stale badge appears in the minute after 12 h', async () => {
    await storeForecast(createGrid({ nowMs: TEST_NOW_MS - 12 * HOUR_MS }));
    const { services } = await renderForecast(null);
    expect(screen.queryByText('Stale')).toBeNull();
    await setClock(services, TEST_NOW_MS + MINUTE_MS);
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  test('the forecast is hidden in the minute after 48 h from its run', async () => {
    const grid = createGrid();
    await storeForecast(grid);
    const { services } = await renderForecast(null, { nowMs: grid.runTimeMs + 48 * HOUR_MS });
    expect(screen.getAllByLabelText(/Wind SW 15 knots/)).not.toEqual([]);
    await setClock(services, services.clock.timeMs + MINUTE_MS);
    expect(screen.queryAllByLabelText(/Wind SW 15 knots/)).toEqual([]);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  test('the request is for both bays, whatever spots the user has', async () => {
    await storeRecord('spots', [createSpot()]);
    const { services } = await renderForecast(createGrid(), { url: '/site/reef-a' });
    expect(services.weatherSource.fetchGrid.mock.calls).toEqual([[BOTH_BAYS_BOUNDS]]);
  });

  test('a pending request does not block the screen', async () => {
    const services = createTestServices({ tier: 'complete' });
    services.weatherSource.fetchGrid.mockReturnValue(new Promise(() => {}));
    await renderApp(RIP_URL, { services });
    expect(screen.getByRole('adjustable', { name: /slack/i })).toBeOnTheScreen();
    expect(screen.getByText('Getting the forecast…')).toBeOnTheScreen();
  });

  test('a forecast is there at the next launch without a network', async () => {
    const { app } = await renderForecast(createGrid());
    app.unmount();
    await launchApp(RIP_URL, createTestServices({ tier: 'complete' }));
    expect(getForecastGrid()).toEqual(createGrid());
  });

  test.each([
    ['a refusal', () => Promise.reject(new ForecastError('refused', 'HTTP 429')), /not answering/],
    ['no hours', async () => ({ ...createGrid(), hours: [] }), /nothing usable/],
    ['no wind', async () => createGrid({ windKn: null }), /nothing usable/],
    [
      'an expired run',
      async () => createGrid({ nowMs: TEST_NOW_MS - 3 * DAY_MS }),
      /nothing usable/,
    ],
  ])('%s keeps the stored forecast and is reported', async (_name, fetchGrid, message) => {
    const { services } = await renderForecast(createGrid());
    const storedText = await AsyncStorage.getItem('forecast');
    services.weatherSource.fetchGrid.mockImplementation(fetchGrid);
    await pressButton('Refresh forecast');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('forecast')).toBe(storedText);
  });

  test('pull-to-refresh replaces the offline message with the forecast', async () => {
    const { services } = await renderForecast(null);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    services.weatherSource.fetchGrid.mockResolvedValue(createGrid());
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(screen.getByText('Forecast updated just now')).toBeOnTheScreen();
  });

  test.each([
    ['complete', 2, 1],
    ['complete', 3, 2],
    ['complete', -3, 2],
    ['currents', 3, 1],
  ])('on tier %s, a resume after %i h brings the requests to %i', async (tier, ageHours, count) => {
    const { services } = await renderForecast(createGrid(), { url: '/', tier });
    services.clock.timeMs += ageHours * HOUR_MS;
    await resumeApp();
    expect(services.weatherSource.fetchGrid).toHaveBeenCalledTimes(count);
  });
});

describe('the hourly forecast', () => {
  test('is locked below Complete', async () => {
    const { app } = await renderForecast(createGrid(), { tier: 'currents' });
    expect(screen.queryAllByLabelText(/Wind SW/)).toEqual([]);
    await pressButton(/^Wind and waves/);
    expect(app.getPathnameWithParams()).toBe('/paywall?feature=weather');
  });

  test('gives wind, gust, waves, period and storm risk for the present hour', async () => {
    await renderForecast(createGrid({ capeJPerKg: 1600 }));
    expect(
      screen.getByLabelText(
        /^3 pm: Wind SW 15 knots, gusts 21, waves \d\.\d m every \d+ seconds\. High storm risk \(not a warning\)/,
      ),
    ).toBeOnTheScreen();
  });

  test('summarises wind against the ebb', async () => {
    await renderForecast(createGrid());
    expect(screen.getAllByLabelText(/^Wind against the ebb, .* SW 15 knots$/)).not.toEqual([]);
  });

  test('does not rule out wind against current in hours of unknown wind', async () => {
    await renderForecast(createGrid({ windKn: (timeMs) => (timeMs < TEST_NOW_MS ? null : 5) }));
    expect(screen.getByLabelText(/^3 pm: Wind unknown, waves unknown/)).toBeOnTheScreen();
    expect(screen.getByText(/cannot be ruled out/)).toBeOnTheScreen();
  });

  test('limits its all-clear to the hours that the forecast covers', async () => {
    await renderForecast(createGrid({ windKn: 5 }));
    expect(screen.getByText('No wind against current is forecast from 9 am.')).toBeOnTheScreen();
  });

  test('gives unknown waves at the Rip without swell', async () => {
    await renderForecast(createGrid({ swellHeightM: null }));
    expect(
      screen.getByLabelText(/^3 pm: Wind SW 15 knots, gusts 21, waves unknown/),
    ).toBeOnTheScreen();
  });

  test('has 25 hours on the day that daylight saving ends', async () => {
    const nowMs = Date.parse('2027-04-03T14:00:00Z');
    await renderForecast(createGrid({ nowMs }), { nowMs });
    await pressButton('Show all 25 hours');
    expect(screen.getAllByLabelText(/^2 am AE[DS]T: Wind/)).toHaveLength(2);
  });

  test('says where the forecast ends on a later day', async () => {
    await renderForecast(createGrid(), { url: `${RIP_URL}?timeMs=${TEST_NOW_MS + 4 * DAY_MS}` });
    expect(screen.getByText('The forecast runs until Mon 11 Jan, 9:00 am.')).toBeOnTheScreen();
  });

  test("states the model's limits", async () => {
    await renderForecast(createGrid());
    expect(
      screen.getByText(/25 km.*miss local effects.*not yet checked against buoys/),
    ).toBeOnTheScreen();
  });
});
