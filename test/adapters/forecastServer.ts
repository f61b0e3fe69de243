/** A loopback forecast host that serves each test of the importing file. */
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpWeatherSource } from '@/adapters/forecast/httpWeatherSource';
import { BOTH_BAYS_BOUNDS } from '@/prediction/geometry';
import { RIP_SITE } from '@/prediction/sites';
import { sampleWeather } from '@/prediction/weather/weatherSample';

export const RUN_TIME_MS = Date.parse('2027-01-08T18:00:00Z');
export const NOW_MS = Date.parse('2027-01-09T04:35:00Z');
export const TIMES_S = Array.from({ length: 96 }, (_, hour) => Date.UTC(2027, 0, 8, hour) / 1000);
export const WIND_PATH = '/v1/forecast';
export const SWELL_PATH = '/v1/marine';
export const METADATA_PATH = '/data/ecmwf_ifs025/static/meta.json';

export const WIND_VALUES = {
  wind_speed_10m: 8,
  wind_direction_10m: 270,
  wind_gusts_10m: 12,
  cape: 900,
};
export const SWELL_VALUES = {
  swell_wave_height: 2,
  swell_wave_period: 13,
  swell_wave_direction: 210,
};
const UNITS = { wind_speed_10m: 'm/s', wind_gusts_10m: 'm/s', swell_wave_height: 'm' };

export function createLocations(url: URL, values: object, overrides = {}) {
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
export let handlers: Record<string, (url: URL) => unknown>;
export let requests: { url: URL; headers: IncomingMessage['headers']; method: string }[];
export let baseUrl: string;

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

export function fetchGrid(extra: unknown = { weatherBaseUrl: baseUrl }, bounds = BOTH_BAYS_BOUNDS) {
  return createHttpWeatherSource(extra, { getTimeMs: () => NOW_MS }).fetchGrid(bounds);
}

export async function fetchRipWeather() {
  return sampleWeather(await fetchGrid(), RIP_SITE, NOW_MS);
}
