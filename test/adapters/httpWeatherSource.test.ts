/** @jest-environment node */
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpWeatherSource } from '@/adapters/forecast/httpWeatherSource';
import { BOTH_BAYS_BOUNDS } from '@/prediction/geometry';
import { RIP_SITE } from '@/prediction/sites';
import { sampleWeather } from '@/prediction/weather/weatherSample';
import { HOUR_MS } from '@/time/durations';

const RUN_TIME_MS = Date.parse('2027-01-08T18:00:00Z');
const NOW_MS = Date.parse('2027-01-09T04:35:00Z');
const TIMES_S = Array.from({ length: 96 }, (_, hour) => Date.UTC(2027, 0, 8, hour) / 1000);
const WIND_PATH = '/v1/forecast';
const SWELL_PATH = '/v1/marine';
const METADATA_PATH = '/data/ecmwf_ifs025/static/meta.json';

const WIND_VALUES = { wind_speed_10m: 8, wind_direction_10m: 270, wind_gusts_10m: 12, cape: 900 };
const SWELL_VALUES = { swell_wave_height: 2, swell_wave_period: 13, swell_wave_direction: 210 };
const UNITS = { wind_speed_10m: 'm/s', wind_gusts_10m: 'm/s', swell_wave_height: 'm' };

function createLocations(url: URL, values: object, overrides = {}) {
  const lons = url.searchParams.get('longitude').split(',');
  const series = Object.entries(values).map(([name, value]) => [name, TIMES_S.map(() => value)]);
  return url.searchParams
    .get('latitude')
    .split(',')
    .map((lat, index) => ({
      latitude: Number(lat),
      longitude: Number(lons[index]),
      hourly_units: UNITS,
      hourly: { time: TIMES_S, ...Object.fromEntries(series) },
      ...overrides,
    }));
}

/** A handler returns a JSON body, text, an HTTP status, or undefined to leave the request open. */
let handlers: Record<string, (url: URL) => unknown>;
let requests: { url: URL; headers: IncomingMessage['headers']; method: string }[];
let baseUrl: string;

const server = createServer((request, response) => {
  const url = new URL(request.url, baseUrl);
  requests.push({ url, headers: request.headers, method: request.method });
  const reply = handlers[url.pathname](url);
  if (reply === undefined) return;
  const isStatus = typeof reply === 'number';
  const body = isStatus ? { error: true, reason: 'Refused' } : reply;
  response.writeHead(isStatus ? reply : 200, { 'Content-Type': 'application/json' });
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

beforeEach(() => {
  requests = [];
  handlers = {
    [METADATA_PATH]: () => ({ last_run_initialisation_time: RUN_TIME_MS / 1000 }),
    [WIND_PATH]: (url) => createLocations(url, WIND_VALUES),
    [SWELL_PATH]: (url) => createLocations(url, SWELL_VALUES),
  };
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function fetchGrid(extra: unknown = { weatherBaseUrl: baseUrl }, bounds = BOTH_BAYS_BOUNDS) {
  return createHttpWeatherSource(extra, { getTimeMs: () => NOW_MS }).fetchGrid(bounds);
}

async function fetchRipWeather() {
  return sampleWeather(await fetchGrid(), RIP_SITE, NOW_MS);
}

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

describe('the requests', () => {
  test('use marineBaseUrl for swell', async () => {
    handlers[`/marine${SWELL_PATH}`] = (url) =>
      createLocations(url, { ...SWELL_VALUES, swell_wave_height: 4 });
    const grid = await fetchGrid({ weatherBaseUrl: baseUrl, marineBaseUrl: `${baseUrl}/marine/` });
    expect(sampleWeather(grid, RIP_SITE, NOW_MS).swell.heightM).toBe(4);
  });

  test('hold only constants, so nothing about the user', async () => {
    await fetchGrid();
    const lons = ['144.25', '144.5', '144.75', '145', '145.25', '145.5', '145.75'];
    const getCommonParameters = (lats: string[]) => ({
      latitude: lats.flatMap((lat) => lons.map(() => lat)).join(),
      longitude: lats.flatMap(() => lons).join(),
      cell_selection: 'nearest',
      timeformat: 'unixtime',
      past_days: '1',
      forecast_days: '3',
    });
    const parametersByPath = Object.fromEntries(
      requests.map(({ url }) => [url.pathname, Object.fromEntries(url.searchParams)]),
    );
    expect(parametersByPath).toEqual({
      [METADATA_PATH]: {},
      [WIND_PATH]: {
        ...getCommonParameters(['-38.75', '-38.5', '-38.25', '-38', '-37.75']),
        models: 'ecmwf_ifs025',
        hourly: 'wind_speed_10m,wind_direction_10m,wind_gusts_10m,cape',
        wind_speed_unit: 'ms',
      },
      [SWELL_PATH]: {
        ...getCommonParameters(['-38.75', '-38.5']),
        models: 'ncep_gfswave025',
        hourly: 'swell_wave_height,swell_wave_period,swell_wave_direction',
        length_unit: 'metric',
      },
    });
  });

  test('are GETs with no identifying header', async () => {
    await fetchGrid();
    const headerNames = ['accept', 'accept-encoding', 'connection', 'host', 'user-agent'];
    expect(requests.map(({ method, headers }) => [method, Object.keys(headers).sort()])).toEqual(
      Array(3).fill(['GET', headerNames]),
    );
  });
});
