/** @jest-environment node */

import { RIP_SITE } from '@/prediction/sites';
import { sampleWeather } from '@/prediction/weather/weatherSample';

import {
  baseUrl,
  createLocations,
  fetchGrid,
  handlers,
  METADATA_PATH,
  NOW_MS,
  requests,
  SWELL_PATH,
  SWELL_VALUES,
  WIND_PATH,
} from './forecastServer';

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
