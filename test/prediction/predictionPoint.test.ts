import { isUncertaintyLongerThanWindow } from '@/prediction/confidence';
import { getCurrent } from '@/prediction/current';
import {
  createCurrentField,
  sampleCurrentField,
  updateCurrentField,
} from '@/prediction/currentField';
import { isInsideBays, METRES_PER_DEGREE_LON, type Position } from '@/prediction/geometry';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { findSiteById, RIP_SITE, SITES } from '@/prediction/sites';
import type { TidalModel } from '@/prediction/tidalModel';
import { MINUTE_MS } from '@/time/durations';

import {
  createSyntheticPoint,
  createSyntheticTidalModel,
  OPEN_WATER,
  type SyntheticNode,
} from '../support/tidalModels';

/** S2 has zero phase at midnight UTC. */
const MIDNIGHT = Date.UTC(2027, 2, 10);

const moveEast = ({ lat, lon }: Position, eastM: number) => ({
  lat,
  lon: lon + eastM / METRES_PER_DEGREE_LON,
});

/** One cell, from `origin` to 400 m east of it. Land spans `landM` east of `origin`. */
function createCellModel(
  origin: Position,
  west: SyntheticNode | null,
  east: SyntheticNode | null,
  landM = [0, 0],
) {
  const [landWest, landEast] = landM.map((eastM) => moveEast(origin, eastM).lon);
  return createSyntheticTidalModel({
    lons: [origin.lon, moveEast(origin, 400).lon],
    lats: [origin.lat - 0.001, origin.lat + 0.001],
    getNode: ({ lon }) => (lon === origin.lon ? west : east),
    isWaterAt: ({ lon }) => lon <= landWest || lon >= landEast,
  });
}

function getSpeedMps(model: TidalModel, position: Position) {
  return getCurrent(getPredictionPoint(model, position)!, MIDNIGHT).signedSpeedMps;
}

const SLOW: SyntheticNode = { east: { S2: [1, 0] } };
const FAST: SyntheticNode = { east: { S2: [2, 0] } };

describe('a spot', () => {
  it('is interpolated bilinearly', () => {
    const model = createCellModel(OPEN_WATER, SLOW, FAST);
    expect(getSpeedMps(model, moveEast(OPEN_WATER, 100))).toBeCloseTo(1.25, 3);
  });

  it('interpolates complex amplitudes, so phases of 350° and 10° meet at 0°', () => {
    const model = createCellModel(
      OPEN_WATER,
      { east: { S2: [1, 350] } },
      { east: { S2: [1, 10] } },
    );
    expect(getSpeedMps(model, moveEast(OPEN_WATER, 200))).toBeCloseTo(0.985, 3);
  });

  it('ignores a corner without data', () => {
    const model = createCellModel(OPEN_WATER, SLOW, null);
    expect(getSpeedMps(model, moveEast(OPEN_WATER, 300))).toBeCloseTo(1, 3);
  });

  it('ignores a corner across land', () => {
    const model = createCellModel(OPEN_WATER, SLOW, FAST, [300, 350]);
    expect(getSpeedMps(model, moveEast(OPEN_WATER, 250))).toBeCloseTo(1, 3);
  });

  it('has no data when every node is across land', () => {
    const model = createCellModel(OPEN_WATER, SLOW, null, [50, 100]);
    expect(getPredictionPoint(model, moveEast(OPEN_WATER, 150))).toBeNull();
  });

  it('has no data on land between wet nodes', () => {
    const model = createCellModel(OPEN_WATER, SLOW, FAST, [100, 300]);
    expect(getPredictionPoint(model, moveEast(OPEN_WATER, 200))).toBeNull();
  });

  it.each([moveEast(OPEN_WATER, 5000), { lat: 0, lon: 0 }, { lat: NaN, lon: NaN }])(
    'has no data at %j',
    (position) => {
      expect(getPredictionPoint(createCellModel(OPEN_WATER, SLOW, FAST), position)).toBeNull();
    },
  );
});

describe('a site', () => {
  const pier = findSiteById('rye-pier')!;
  const origin = moveEast(pier, -150);

  it('takes its nearest wet node', () => {
    expect(getSpeedMps(createCellModel(origin, SLOW, FAST), pier)).toBeCloseTo(1, 3);
  });

  it('passes over a node that dries', () => {
    const model = createCellModel(origin, { ...SLOW, depthM: -0.2 }, FAST);
    expect(getSpeedMps(model, pier)).toBeCloseTo(2, 3);
  });

  it.each([
    { spacingM: 150, expectedMps: 2 },
    { spacingM: 250, expectedMps: 1 },
  ])(
    'prefers open water to a shore node only within 200 m (spacing $spacingM m)',
    ({ spacingM, expectedMps }) => {
      const lons = [-1, 0, 1, 2].map((column) => moveEast(pier, column * spacingM).lon);
      const model = createSyntheticTidalModel({
        lons,
        lats: [pier.lat - 0.001, pier.lat, pier.lat + 0.001],
        getNode: ({ lon }) => [null, SLOW, FAST, FAST][lons.indexOf(lon)],
      });
      expect(getSpeedMps(model, pier)).toBeCloseTo(expectedMps, 3);
    },
  );

  it('has data although its position is on the shore', () => {
    expect(getSpeedMps(createCellModel(origin, SLOW, FAST, [50, 250]), pier)).toBeCloseTo(1, 3);
  });

  it('agrees with a spot 50 m away', () => {
    const model = createCellModel(origin, SLOW, FAST);
    expect(getSpeedMps(model, moveEast(pier, 50))).toBe(getSpeedMps(model, pier));
  });

  it('fades into the interpolated field without a step', () => {
    const model = createCellModel(origin, SLOW, FAST);
    const speeds = Array.from({ length: 200 }, (_, eastM) =>
      getSpeedMps(model, moveEast(pier, eastM)),
    );
    const steps = speeds.slice(1).map((speed, index) => Math.abs(speed - speeds[index]));
    expect(Math.max(...steps)).toBeLessThan(0.02);
  });

  it('lies inside the bays', () => {
    expect(SITES.filter(isInsideBays)).toHaveLength(14);
  });
});

describe('confidence', () => {
  const ripModel = createCellModel(moveEast(RIP_SITE, -50), SLOW, SLOW);

  it('is checked against the table at the Rip', () => {
    expect(getPredictionPoint(ripModel, RIP_SITE)!.confidence).toMatchObject({
      isCheckedAgainstTable: true,
      uncertaintyMin: 5,
    });
  });

  it('is unchecked 100 m from the Rip', () => {
    expect(getPredictionPoint(ripModel, moveEast(RIP_SITE, 100))!.confidence).toMatchObject({
      isCheckedAgainstTable: false,
      uncertaintyMin: 30,
    });
  });

  it.each([
    [0, 30],
    [30, 30],
    [31, 45],
    [110, 120],
  ])('states a model spread of %d min as %d min', (slackUncertaintyMin, expected) => {
    expect(createSyntheticPoint({ slackUncertaintyMin }).confidence.uncertaintyMin).toBe(expected);
  });

  it('is estimated if any contributing depth is', () => {
    const model = createCellModel(OPEN_WATER, SLOW, { depthQuality: 'estimated' });
    const point = getPredictionPoint(model, moveEast(OPEN_WATER, 50))!;
    expect(point.confidence.depthQuality).toBe('estimated');
  });

  it.each([
    [29 * MINUTE_MS, true],
    [30 * MINUTE_MS, false],
    [null, false],
  ])('of 30 min exceeds a window from 0 to %s ms: %s', (endTimeMs, expected) => {
    const { confidence } = createSyntheticPoint();
    expect(isUncertaintyLongerThanWindow(confidence, { startTimeMs: 0, endTimeMs })).toBe(expected);
  });
});

describe('the current field', () => {
  function sampleField(model: TidalModel, position: Position) {
    const field = createCurrentField(model);
    updateCurrentField(field, MIDNIGHT);
    const velocity = { eastMps: NaN, northMps: NaN };
    return sampleCurrentField(field, position, velocity) ? velocity : null;
  }
  const position = moveEast(OPEN_WATER, 200);

  it('agrees with a spot', () => {
    const model = createCellModel(OPEN_WATER, SLOW, {});
    expect(sampleField(model, position)!.eastMps).toBeCloseTo(getSpeedMps(model, position), 3);
  });

  it('has no flow on land', () => {
    expect(sampleField(createCellModel(OPEN_WATER, SLOW, FAST, [100, 300]), position)).toBeNull();
  });

  it('has no flow on a dry bank', () => {
    const bank = { depthM: -1, level: { mean: 1, S2: [0.5, 180] } } as SyntheticNode;
    expect(sampleField(createCellModel(OPEN_WATER, bank, bank), position)).toBeNull();
  });
});
