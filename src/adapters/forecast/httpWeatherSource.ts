import { create as createHttpClient, isAxiosError } from 'axios';
import { z } from 'zod';

import type { Bounds, Position } from '@/prediction/geometry';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';
import type { Clock } from '@/services/services';
import { ForecastError, type WeatherSource } from '@/services/weatherSource';
import { SECOND_MS } from '@/time/durations';
import { listForecastPositions } from '@/weather/forecastGridLayout';

import {
  createWeatherGrid,
  parseRunTimeMs,
  parseSwellReply,
  parseWindReply,
  type SwellSeries,
  type WindSeries,
} from './forecastReplies';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const WIND_MODEL = 'ecmwf_ifs025';
const SWELL_MODEL = 'ncep_gfswave025';
/** Grid rows north of this lie in the bays or on land, where a global model has no true swell. */
const OFFSHORE_MAX_LAT = -38.5;

const baseUrlSchema = z.url({ protocol: /^https?$/ });
const hostsSchema = z.object({
  weatherBaseUrl: baseUrlSchema,
  marineBaseUrl: baseUrlSchema.optional(),
});

const httpClient = createHttpClient({
  timeout: REQUEST_TIMEOUT_MS,
  // React Native's XMLHttpRequest sends and stores cookies unless this is false.
  withCredentials: false,
});

async function fetchHourlyData(
  url: string,
  baseURL: string,
  positions: Position[],
  parameters: Record<string, string>,
): Promise<unknown> {
  const params = {
    latitude: positions.map(({ lat }) => lat).join(','),
    longitude: positions.map(({ lon }) => lon).join(','),
    cell_selection: 'nearest',
    timeformat: 'unixtime',
    // Days are UTC, and the latest run may have started yesterday.
    past_days: 1,
    forecast_days: 3,
    ...parameters,
  };
  return (await httpClient.get(url, { baseURL, params })).data;
}

async function fetchWinds(baseUrl: string, positions: Position[]): Promise<WindSeries[]> {
  const body = await fetchHourlyData('/v1/forecast', baseUrl, positions, {
    models: WIND_MODEL,
    hourly: 'wind_speed_10m,wind_direction_10m,wind_gusts_10m,cape',
    wind_speed_unit: 'ms',
  });
  return parseWindReply(body, positions);
}

async function fetchSwells(
  baseUrl: string,
  positions: Position[],
): Promise<Map<Position, SwellSeries>> {
  const offshorePositions = positions.filter(({ lat }) => lat <= OFFSHORE_MAX_LAT);
  const body = await fetchHourlyData('/v1/marine', baseUrl, offshorePositions, {
    models: SWELL_MODEL,
    hourly: 'swell_wave_height,swell_wave_period,swell_wave_direction',
    length_unit: 'metric',
  });
  const swells = parseSwellReply(body, offshorePositions);
  return new Map(offshorePositions.map((position, index) => [position, swells[index]]));
}

async function fetchRunTimeMs(baseURL: string): Promise<number> {
  const { data } = await httpClient.get(`/data/${WIND_MODEL}/static/meta.json`, { baseURL });
  return parseRunTimeMs(data);
}

function toForecastError(error: unknown): ForecastError {
  if (!isAxiosError(error)) return new ForecastError('invalid', `Invalid reply: ${String(error)}`);
  const request = `GET ${error.config?.url}`;
  // A status of 0 is XMLHttpRequest's report of a network failure.
  return error.response?.status
    ? new ForecastError('refused', `${request} returned HTTP ${error.response.status}`)
    : new ForecastError('unreachable', `${request} failed: ${error.message}`);
}

/** A client of the Open-Meteo wire format. `extra` is the app configuration's `extra` object. */
export function createHttpWeatherSource(extra: unknown, clock: Clock): WeatherSource {
  async function fetchGrid(bounds: Bounds): Promise<WeatherGrid> {
    const hosts = hostsSchema.safeParse(extra);
    if (!hosts.success) {
      throw new ForecastError('unconfigured', `Invalid extra: ${z.prettifyError(hosts.error)}`);
    }
    const { weatherBaseUrl, marineBaseUrl = weatherBaseUrl } = hosts.data;
    const positions = listForecastPositions(bounds);
    try {
      const [runTimeMs, winds, swells] = await Promise.all([
        fetchRunTimeMs(weatherBaseUrl),
        fetchWinds(weatherBaseUrl, positions),
        // Without swell the wind is still valid, and waves in exposed water read as unknown.
        fetchSwells(marineBaseUrl, positions).catch(() => new Map<Position, SwellSeries>()),
      ]);
      const fetchedAtMs = clock.getTimeMs();
      return createWeatherGrid({ runTimeMs, fetchedAtMs, positions, winds, swells });
    } catch (error) {
      throw toForecastError(error);
    }
  }
  return { fetchGrid };
}
