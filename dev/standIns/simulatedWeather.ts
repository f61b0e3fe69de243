import type { Bounds, Position } from '@/prediction/geometry';
import { RIP_SITE } from '@/prediction/sites';
import type { WeatherCell, WeatherGrid } from '@/prediction/weather/weatherGrid';
import { FORECAST_HORIZON_MS } from '@/prediction/weather/weatherSample';
import { ForecastError, type WeatherSource } from '@/services/weatherSource';
import { HOUR_MS, SECOND_MS } from '@/time/durations';
import { convertKnotsToMps } from '@/units/speed';
import { listForecastPositions } from '@/weather/forecastGridLayout';
import { getWindComponents } from '@/weather/windComponents';

import { devOptions } from '../devOptions';
import coldFront from '../fixtures/coldFront.json';
import { offsetClock } from './offsetClock';

type Keyframe = (typeof coldFront.keyframes)[number];

const LATENCY_MS = 300;
const SLOW_LATENCY_MS = 15 * SECOND_MS;
const RUN_INTERVAL_MS = 6 * HOUR_MS;
const STALE_AGE_MS = 13 * HOUR_MS;
const FRONT_DELAY_HOURS_PER_DEGREE_LON = 2;
/** The wind is stronger to the south, and CAPE is higher to the north. */
const GRADIENT_PER_DEGREE_LAT = 0.6;

function interpolateFixture(hour: number, field: keyof Keyframe): number {
  const { keyframes } = coldFront;
  const before = keyframes.findLast((keyframe) => keyframe.hour <= hour) ?? keyframes[0];
  const after = keyframes.find((keyframe) => keyframe.hour > hour) ?? before;
  const fraction = after === before ? 0 : (hour - before.hour) / (after.hour - before.hour);
  return before[field] + fraction * (after[field] - before[field]);
}

function createCell({ lat, lon }: Position, hourAfterRun: number): WeatherCell {
  const hour = hourAfterRun - (lon - RIP_SITE.lon) * FRONT_DELAY_HOURS_PER_DEGREE_LON;
  const northwardChange = (lat - RIP_SITE.lat) * GRADIENT_PER_DEGREE_LAT;
  const getSpeedMps = (field: 'windKn' | 'gustKn'): number =>
    convertKnotsToMps(interpolateFixture(hour, field) * (1 - northwardChange));
  const isOffshore = lat < RIP_SITE.lat;
  return {
    lat,
    lon,
    ...getWindComponents(getSpeedMps('windKn'), interpolateFixture(hour, 'fromDeg')),
    gustMps: getSpeedMps('gustKn'),
    capeJPerKg: interpolateFixture(hour, 'cape') * (1 + northwardChange),
    swellHeightM: isOffshore ? interpolateFixture(hour, 'swellM') : null,
    swellPeriodS: isOffshore ? coldFront.swellPeriodS : null,
    swellFromDeg: isOffshore ? coldFront.swellFromDeg : null,
  };
}

/**
 * The fixture as a run that is 6 to 12 hours old at `fetchedAtMs`. Its south-westerly lasts longer
 * than a tide, so it meets an ebb at the Rip whatever the clock says.
 */
export function createFixtureGrid(bounds: Bounds, fetchedAtMs: number): WeatherGrid {
  const runTimeMs = (Math.floor(fetchedAtMs / RUN_INTERVAL_MS) - 1) * RUN_INTERVAL_MS;
  const positions = listForecastPositions(bounds);
  const hours = Array.from({ length: FORECAST_HORIZON_MS / HOUR_MS + 1 }, (_, hour) => ({
    validTimeMs: runTimeMs + hour * HOUR_MS,
    cells: positions.map((position) => createCell(position, hour)),
  }));
  return { runTimeMs, fetchedAtMs, hours };
}

export const simulatedWeather: WeatherSource = {
  async fetchGrid(bounds) {
    const mode = devOptions.weather;
    const latencyMs = mode === 'slow' ? SLOW_LATENCY_MS : LATENCY_MS;
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (mode === 'slow' || mode === 'fail') {
      throw new ForecastError('unreachable', `The simulated weather source is in mode ${mode}`);
    }
    const ageMs = mode === 'stale' ? STALE_AGE_MS : 0;
    const grid = createFixtureGrid(bounds, offsetClock.getTimeMs() - ageMs);
    return mode === 'empty' ? { ...grid, hours: [] } : grid;
  },
};
