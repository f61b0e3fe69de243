import { getCurrent } from '@/prediction/current';
import { createCurrentField } from '@/prediction/currentField';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { getConditions, getHourlyConditions } from '@/prediction/weather/conditions';
import { createConditionsField, updateConditionsField } from '@/prediction/weather/conditionsField';
import { getStormRisk, isWindAgainstCurrent } from '@/prediction/weather/hazards';
import type { WeatherCell, WeatherGrid } from '@/prediction/weather/weatherGrid';
import { sampleWeather } from '@/prediction/weather/weatherSample';
import { findWindAgainstCurrentSpans } from '@/prediction/weather/windAgainstCurrent';
import { HOUR_MS } from '@/time/durations';
import { convertKnotsToMps } from '@/units/speed';

import { createSyntheticPoint, loadBundledFetchTable, OPEN_WATER } from '../support/tidalModels';

const RUN_TIME = Date.UTC(2027, 2, 10);
const getHourTimeMs = (hour: number) => RUN_TIME + hour * HOUR_MS;

type CellValues = (cell: { lat: number; lon: number; hour: number }) => Partial<WeatherCell>;

/** A westerly of 8 m/s unless `getValues` says otherwise. */
function createGrid(getValues: CellValues = () => ({})): WeatherGrid {
  const hours = Array.from({ length: 55 }, (_, hour) => ({
    validTimeMs: getHourTimeMs(hour),
    cells: [-38, -38.25, -38.5].flatMap((lat) =>
      [144.75, 145].map((lon) => ({
        ...{ lat, lon, u10Mps: 8, v10Mps: 0, gustMps: 11, capeJPerKg: 100 },
        ...{ swellHeightM: null, swellPeriodS: null, swellFromDeg: null },
        ...getValues({ lat, lon, hour }),
      })),
    ),
  }));
  return { runTimeMs: RUN_TIME, fetchedAtMs: RUN_TIME, hours };
}

describe('sampleWeather', () => {
  it('gives the direction that the wind comes from', () => {
    expect(sampleWeather(createGrid(), OPEN_WATER, RUN_TIME)!.wind).toEqual({
      speedMps: expect.closeTo(8),
      fromDeg: 270,
    });
  });

  it('interpolates in space and time', () => {
    const grid = createGrid(({ lat, lon, hour }) => ({
      capeJPerKg: 4 * lat + 8 * lon + 100 * hour,
    }));
    expect(sampleWeather(grid, OPEN_WATER, getHourTimeMs(1.25))!.capeJPerKg).toBeCloseTo(
      4 * OPEN_WATER.lat + 8 * OPEN_WATER.lon + 125,
    );
  });

  it('keeps the wind speed across a front', () => {
    const grid = createGrid(({ lon }) => ({ u10Mps: lon < 145 ? 8 : -8 }));
    expect(sampleWeather(grid, OPEN_WATER, RUN_TIME)!.wind!.speedMps).toBeCloseTo(8);
  });

  it('does not count a missing cell as calm', () => {
    const grid = createGrid(({ lon }) => (lon === 145 ? { u10Mps: null } : {}));
    expect(sampleWeather(grid, OPEN_WATER, RUN_TIME)!.wind!.speedMps).toBeCloseTo(8);
  });

  it('reports a value as unknown when the nearer cells lack it, and keeps the others', () => {
    const grid = createGrid(({ lon }) => (lon < 145 ? { gustMps: null } : {}));
    expect(sampleWeather(grid, OPEN_WATER, RUN_TIME)).toMatchObject({
      gustMps: null,
      capeJPerKg: expect.closeTo(100),
    });
  });

  it('takes swell from offshore, not from a cell inside the bay', () => {
    const grid = createGrid(({ lat }) => ({
      swellHeightM: lat === -38.5 ? 2.5 : 0.05,
      swellPeriodS: 12,
      swellFromDeg: 220,
    }));
    expect(sampleWeather(grid, { lat: -38.3, lon: 144.8 }, RUN_TIME)!.swell!.heightM).toBe(2.5);
  });

  it.each([
    [-1, false],
    [0, true],
    [48 * HOUR_MS, true],
    [48 * HOUR_MS + 1, false],
  ])('has data %d ms after the run: %s', (offsetMs, expected) => {
    expect(sampleWeather(createGrid(), OPEN_WATER, RUN_TIME + offsetMs) !== null).toBe(expected);
  });

  it('has no data in a grid without hours', () => {
    expect(sampleWeather({ ...createGrid(), hours: [] }, OPEN_WATER, RUN_TIME)).toBeNull();
  });
});

describe('thresholds', () => {
  it.each([
    [499.9, 'low'],
    [500, 'moderate'],
    [1500, 'moderate'],
    [1500.1, 'high'],
  ])('%d J/kg is %s storm risk', (capeJPerKg, expected) => {
    expect(getStormRisk(capeJPerKg)).toBe(expected);
  });

  it.each([
    [10, 180, 0.5, true],
    [9.99, 180, 0.5, false],
    [10, 180, 0.499, false],
    [10, 120, 0.5, false],
    [10, 120.1, 0.5, true],
    [10, -120, 0.5, false],
    [10, -120.1, 0.5, true],
    [30, 0, 3, false],
  ])(
    '%d kn of wind at %d° to %d kn of current opposes it: %s',
    (windKn, angle, currentKn, expected) => {
      const current = { speedMps: convertKnotsToMps(currentKn), directionDeg: 200 };
      const wind = { speedMps: convertKnotsToMps(windKn), fromDeg: (200 + angle + 180) % 360 };
      expect(isWindAgainstCurrent(wind, current)).toBe(expected);
    },
  );
});

describe('conditions', () => {
  // The ebb runs west, into the westerly, from 03:00 to 09:00 and from 15:00 to 21:00.
  const point = createSyntheticPoint({ east: { S2: [1, 0] } });
  const fetchTable = loadBundledFetchTable();

  it('joins consecutive flagged hours into one episode', () => {
    expect(findWindAgainstCurrentSpans(point, createGrid(), RUN_TIME, getHourTimeMs(24))).toEqual([
      { startTimeMs: getHourTimeMs(4), endTimeMs: getHourTimeMs(9) },
      { startTimeMs: getHourTimeMs(16), endTimeMs: getHourTimeMs(21) },
    ]);
  });

  it('keeps the onset of an episode that began before the range', () => {
    expect(
      findWindAgainstCurrentSpans(point, createGrid(), getHourTimeMs(6.5), getHourTimeMs(7)),
    ).toEqual([{ startTimeMs: getHourTimeMs(4), endTimeMs: getHourTimeMs(9) }]);
  });

  it.each([
    [10, 1],
    [9, 0],
  ])('finds, in a uniform wind of %d kn, %d episode in 12 hours', (windKn, expected) => {
    const grid = createGrid(() => ({ u10Mps: convertKnotsToMps(windKn) }));
    expect(findWindAgainstCurrentSpans(point, grid, RUN_TIME, getHourTimeMs(12))).toHaveLength(
      expected,
    );
  });

  it('lists no hour past 48 hours from the run', () => {
    const hours = getHourlyConditions(
      point,
      fetchTable,
      createGrid(),
      getHourTimeMs(47),
      getHourTimeMs(60),
    );
    expect(hours.map(({ timeMs }) => timeMs)).toEqual([getHourTimeMs(47), getHourTimeMs(48)]);
  });

  it('has unknown waves and no flag when the wind is unknown', () => {
    const grid = createGrid(() => ({ u10Mps: null }));
    expect(getConditions(point, fetchTable, grid, getHourTimeMs(6))).toMatchObject({
      wind: null,
      waves: null,
      isWindAgainstCurrent: false,
      current: getCurrent(point, getHourTimeMs(6)),
    });
  });

  it('draws on the map what a spot at the same position reports', () => {
    const field = createConditionsField(createCurrentField(point.model), fetchTable);
    updateConditionsField(field, createGrid(), getHourTimeMs(6));
    const spot = getPredictionPoint(point.model, field.currentField.bays[0].nodePositions[0])!;
    const { waves } = getConditions(spot, fetchTable, createGrid(), getHourTimeMs(6))!;
    expect(field.bays[0].waveHeightsM[0]).toBeCloseTo(waves!.heightM, 3);
    expect(field.bays[0].windAgainstCurrentFlags[0]).toBe(1);
  });
});
