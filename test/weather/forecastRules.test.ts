import { BOTH_BAYS_BOUNDS } from '@/prediction/geometry';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE } from '@/prediction/sites';
import { findSlacks } from '@/prediction/slacks';
import { getHourlyConditions } from '@/prediction/weather/conditions';
import { findWindAgainstCurrentSpans } from '@/prediction/weather/windAgainstCurrent';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import { convertMpsToKnots } from '@/units/speed';
import { formatConditions, formatStormRisk, preventFigureBreaks } from '@/weather/conditionsText';
import { getFetchTable, loadFetchTable } from '@/weather/fetchTableStore';
import { isForecastExpired, isForecastStale } from '@/weather/forecastAge';
import { packedForecastSchema, packForecast, unpackForecast } from '@/weather/packedForecast';
import { describeWindEpisode } from '@/weather/windEpisodes';
import { getWindowConditions } from '@/weather/windowConditions';

import { createFixtureGrid } from '../../dev/standIns/simulatedWeather';
import { createTestServices, TEST_NOW_MS } from '../support/fakes/createTestServices';
import { createSyntheticPoint, loadBundledTidalModel } from '../support/tidalModels';
import { createWeatherGrid } from '../support/weatherGrids';

const GRID = createWeatherGrid({ nowMs: TEST_NOW_MS, windFromDeg: 270 });

beforeAll(() => loadFetchTable(createTestServices()));

describe('age', () => {
  test('a forecast is stale only past 12 h from its fetch', () => {
    const boundaryMs = GRID.fetchedAtMs + 12 * HOUR_MS;
    expect([isForecastStale(GRID, boundaryMs), isForecastStale(GRID, boundaryMs + 1)]).toEqual([
      false,
      true,
    ]);
  });

  test('a new fetch is stale if its run is over 24 h old', () => {
    const boundaryMs = GRID.runTimeMs + DAY_MS;
    const grid = { ...GRID, fetchedAtMs: boundaryMs };
    expect([isForecastStale(grid, boundaryMs), isForecastStale(grid, boundaryMs + 1)]).toEqual([
      false,
      true,
    ]);
  });

  test('a forecast expires only past 48 h from its run', () => {
    const boundaryMs = GRID.runTimeMs + 48 * HOUR_MS;
    expect([isForecastExpired(GRID, boundaryMs), isForecastExpired(GRID, boundaryMs + 1)]).toEqual([
      false,
      true,
    ]);
  });
});

describe('the stored form', () => {
  const grid = createFixtureGrid(BOTH_BAYS_BOUNDS, TEST_NOW_MS);
  const text = JSON.stringify(packForecast(grid));

  test('keeps every value, unknown ones included', () => {
    expect(unpackForecast(packedForecastSchema.parse(JSON.parse(text)))).toEqual(grid);
  });

  test("takes under a tenth of Android's 2 MB for one entry", () => {
    expect(text.length).toBeLessThan(200_000);
  });

  test('is invalid when a row is missing', () => {
    const packed = JSON.parse(text);
    packed.hours[3].rows.pop();
    expect(packedForecastSchema.safeParse(packed).success).toBe(false);
  });
});

describe("a window's conditions", () => {
  const point = createSyntheticPoint();
  const slacks = findSlacks(point, TEST_NOW_MS, TEST_NOW_MS + 3 * DAY_MS, 0.25);
  const findSlack = (type) => slacks.find((slack) => slack.type === type);

  test('flag a wind that opposes the stream that follows', () => {
    expect(getWindowConditions(point, GRID, findSlack('floodToEbb')).opposedStream).toBe('ebb');
  });

  test('do not flag a wind that opposed the stream before', () => {
    expect(getWindowConditions(point, GRID, findSlack('ebbToFlood')).opposedStream).toBeNull();
  });

  test('are absent beyond the forecast', () => {
    expect(getWindowConditions(point, GRID, slacks.at(-1))).toBeNull();
  });
});

describe('an episode', () => {
  const point = createSyntheticPoint();
  const [span] = findWindAgainstCurrentSpans(point, GRID, TEST_NOW_MS, Infinity);

  test('names the stream that the wind opposes', () => {
    expect(describeWindEpisode(point, GRID, span).stream).toBe('ebb');
  });

  test('names no stream when it spans a turn', () => {
    const longSpan = { ...span, endTimeMs: span.endTimeMs + 4 * HOUR_MS };
    expect(describeWindEpisode(point, GRID, longSpan).stream).toBeNull();
  });
});

describe('wording', () => {
  test('gives wind, gusts and waves', () => {
    const conditions = {
      wind: { speedMps: 7.7, fromDeg: 225 },
      gustMps: 10.8,
      waves: { heightM: 0.84 },
    };
    expect(formatConditions(conditions, 'kn')).toBe('Wind SW 15 kn, gusts 21 · waves 0.8 m');
  });

  test('keeps a figure on the line of its unit', () => {
    expect(preventFigureBreaks('gusts 21 · waves 0.8 m').split(' ')).toEqual([
      'gusts\u00A021',
      '·',
      'waves\u00A00.8\u00A0m',
    ]);
  });

  test('says that a missing value is unknown', () => {
    expect(formatConditions({ wind: null, gustMps: null, waves: null }, 'kn')).toBe(
      'Wind unknown · waves unknown',
    );
  });

  test.each(['low', 'moderate', 'high', null])(
    'says that storm risk %s is not a warning',
    (risk) => {
      expect(formatStormRisk(risk)).toContain('not a warning');
    },
  );
});

describe.each([0, 1.4, 50, 2000])('the development fixture, %d hours later,', (offsetHours) => {
  function getRipHours() {
    const nowMs = TEST_NOW_MS + offsetHours * HOUR_MS;
    const point = getPredictionPoint(loadBundledTidalModel(), RIP_SITE);
    const grid = createFixtureGrid(BOTH_BAYS_BOUNDS, nowMs);
    return getHourlyConditions(point, getFetchTable(), grid, nowMs, Infinity);
  }

  test('has 15 kn against an ebb at the Rip', () => {
    const speedsKn = getRipHours()
      .filter(
        ({ isWindAgainstCurrent, current }) => isWindAgainstCurrent && current.stream === 'ebb',
      )
      .map(({ wind }) => Math.round(convertMpsToKnots(wind.speedMps)));
    expect(speedsKn).toContain(15);
  });

  test('has a spell of high storm risk', () => {
    expect(getRipHours().map(({ stormRisk }) => stormRisk)).toContain('high');
  });
});
