/** @jest-environment node */

import { HOUR_MS } from '@/time/durations';

import {
  createLocations,
  fetchGrid,
  fetchRipWeather,
  handlers,
  METADATA_PATH,
  NOW_MS,
  RUN_TIME_MS,
  SWELL_PATH,
  SWELL_VALUES,
  TIMES_S,
  WIND_PATH,
  WIND_VALUES,
} from './forecastServer';

describe('a valid reply', () => {
  test('gives the hours from the run to 48 h after it', async () => {
    const { runTimeMs, fetchedAtMs, hours } = await fetchGrid();
    expect({ runTimeMs, fetchedAtMs }).toEqual({ runTimeMs: RUN_TIME_MS, fetchedAtMs: NOW_MS });
    expect(hours.map(({ validTimeMs }) => (validTimeMs - RUN_TIME_MS) / HOUR_MS)).toEqual([
      ...Array(49).keys(),
    ]);
  });

  test('turns a wind from the west into an eastward component', async () => {
    const [cell] = (await fetchGrid()).hours[0].cells;
    expect(cell.u10Mps).toBeCloseTo(8);
    expect(cell.v10Mps).toBeCloseTo(0);
  });

  test('gives the Rip its gusts, CAPE and offshore swell', async () => {
    expect(await fetchRipWeather()).toMatchObject({
      gustMps: expect.closeTo(12),
      capeJPerKg: expect.closeTo(900),
      swell: { heightM: 2, periodS: 13, fromDeg: 210 },
    });
  });

  test('may be one object when one position is requested', async () => {
    handlers[WIND_PATH] = (url) => createLocations(url, WIND_VALUES)[0];
    const bounds = { west: 144.5, east: 144.5, south: -38.5, north: -38.5 };
    expect((await fetchGrid(undefined, bounds)).hours[0].cells).toHaveLength(1);
  });

  test('joins swell to wind by time, not by index', async () => {
    const time = TIMES_S.slice(20, 22);
    const hourly = {
      time,
      swell_wave_height: [1, 3],
      swell_wave_period: [9, 9],
      swell_wave_direction: [200, 200],
    };
    handlers[SWELL_PATH] = (url) => createLocations(url, {}, { hourly });
    const { hours } = await fetchGrid();
    expect(hours.slice(1, 5).map(({ cells }) => cells[0].swellHeightM)).toEqual([null, 1, 3, null]);
  });

  test.each([
    ['a null speed', { wind_speed_10m: null }],
    ['a null direction', { wind_direction_10m: null }],
    ['a fill value', { wind_speed_10m: -999 }],
  ])('with %s has an unknown wind, not a calm', async (_name, values) => {
    handlers[WIND_PATH] = (url) => createLocations(url, { ...WIND_VALUES, ...values });
    expect((await fetchRipWeather()).wind).toBeNull();
  });

  test('without gusts or CAPE keeps the wind', async () => {
    handlers[WIND_PATH] = (url) =>
      createLocations(url, { wind_speed_10m: 8, wind_direction_10m: 270 });
    expect(await fetchRipWeather()).toMatchObject({
      wind: { speedMps: expect.closeTo(8) },
      gustMps: null,
      capeJPerKg: null,
    });
  });
});

test.each([
  ['is refused', () => 400],
  ['is malformed', () => 'not json'],
  ['is null', (url) => createLocations(url, { ...SWELL_VALUES, swell_wave_height: null })],
  [
    'is in feet',
    (url) => createLocations(url, SWELL_VALUES, { hourly_units: { swell_wave_height: 'ft' } }),
  ],
])('swell that %s is unknown and keeps the wind', async (_name, handler) => {
  handlers[SWELL_PATH] = handler;
  expect(await fetchRipWeather()).toMatchObject({
    wind: { speedMps: expect.closeTo(8) },
    swell: null,
  });
});

describe('a failure', () => {
  test.each([400, 429, 503])('HTTP %i is a refusal', async (status) => {
    handlers[WIND_PATH] = () => status;
    await expect(fetchGrid()).rejects.toMatchObject({ failure: 'refused' });
  });

  test.each([
    ['an empty body', () => ''],
    ['an empty array', () => []],
    ["a captive portal's page", () => '<html>Sign in to Wi-Fi</html>'],
    ['a missing location', (url) => createLocations(url, WIND_VALUES).slice(1)],
    ['locations in another order', (url) => createLocations(url, WIND_VALUES).reverse()],
    [
      'speeds in km/h',
      (url) => createLocations(url, WIND_VALUES, { hourly_units: { wind_speed_10m: 'km/h' } }),
    ],
    ['speeds as text', (url) => createLocations(url, { ...WIND_VALUES, wind_speed_10m: '8' })],
    [
      'arrays of unequal length',
      (url) =>
        createLocations(
          url,
          {},
          { hourly: { time: TIMES_S, wind_speed_10m: [8], wind_direction_10m: [0] } },
        ),
    ],
    [
      'steps that are not hourly',
      (url) =>
        createLocations(
          url,
          {},
          { hourly: { time: [0, 10_800], wind_speed_10m: [8, 8], wind_direction_10m: [0, 0] } },
        ),
    ],
  ])('%s is invalid', async (_name, handler) => {
    handlers[WIND_PATH] = handler;
    await expect(fetchGrid()).rejects.toMatchObject({ failure: 'invalid' });
  });

  test('metadata without a run time is invalid', async () => {
    handlers[METADATA_PATH] = () => ({});
    await expect(fetchGrid()).rejects.toMatchObject({ failure: 'invalid' });
  });

  test('a silent host is unreachable after 15 s', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const isRequested = new Promise<void>((resolve) => {
      handlers[WIND_PATH] = () => resolve();
    });
    const result = fetchGrid().catch((error) => error);
    await isRequested;
    jest.advanceTimersByTime(15_000);
    jest.useRealTimers();
    expect(await result).toMatchObject({
      failure: 'unreachable',
      message: expect.stringContaining('timeout of 15000ms'),
    });
  });

  test.each([[null], [{}], [{ weatherBaseUrl: '' }], [{ weatherBaseUrl: 'forecast-host' }]])(
    'extra %j is unconfigured, since no host is built in',
    async (extra) => {
      await expect(fetchGrid(extra)).rejects.toMatchObject({ failure: 'unconfigured' });
    },
  );
});
