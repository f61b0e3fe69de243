import * as fc from 'fast-check';

import { findSiteById } from '@/prediction/sites';
import {
  decodeFetchTable,
  findWaveExposure,
  getFetch,
  type SeaArc,
} from '@/prediction/waves/fetchTable';
import { getSeaState, type SeaStateInput } from '@/prediction/waves/seaState';
import { getCurrentFactor, getPhaseSpeedMps, growWindSea } from '@/prediction/waves/wavePhysics';

import { createGrid, getCellCentre, getCellCount } from '../../pipeline/depth/grid';
import { buildFetchTable } from '../../pipeline/fetch/buildFetchTable';
import {
  createUniformTidalModel,
  loadBundledFetchTable,
  loadBundledTidalModel,
} from '../support/tidalModels';

const CENTRE = { lat: -38.1, lon: 144.85 };
const { waterMask } = createUniformTidalModel();

/** The exposure at the centre of a 22 km square, given the depth at offsets from that centre. */
function createExposure(getDepthM: (eastKm: number, northKm: number) => number) {
  const { lat, lon } = CENTRE;
  const grid = createGrid([lon - 0.125, lat - 0.1, lon + 0.125, lat + 0.1], 0.001, 0.0008);
  const depthM = Float32Array.from({ length: getCellCount(grid) }, (_, index) => {
    const [cellLon, cellLat] = getCellCentre(grid, index);
    return getDepthM((cellLon - lon) * 87.54, (cellLat - lat) * 111);
  });
  const bounds = { west: lon, south: lat, east: lon + 0.001, north: lat + 0.001 };
  const bytes = buildFetchTable({ grid, depthM, quality: new Uint8Array() }, bounds);
  return findWaveExposure(decodeFetchTable(bytes), waterMask, CENTRE);
}

/** A round lake 8 m deep, whose shore is 8 km to the west and 2 km to the east. */
const LAKE = createExposure((east, north) => (Math.hypot(east + 3, north) < 5 ? 8 : NaN));

describe('the growth law', () => {
  // Worked separately from the published equations.
  it.each([
    [5, 1000, 20, 0.0785, 1.173],
    [10, 10_000, 10, 0.4791, 2.982],
    [15, 30_000, 3, 0.7504, 3.5446],
    [20, 40_000, 15, 1.75, 5.7214],
  ])(
    'gives, for %d m/s over %d m at %d m deep, %d m and %d s',
    (wind, fetch, depth, height, period) => {
      expect(growWindSea(wind, fetch, depth)).toEqual({
        heightM: expect.closeTo(height, 3),
        periodS: expect.closeTo(period, 3),
      });
    },
  );

  it.each([
    [10, 1000, 15.61],
    [10, 10, 9.24],
    [20, 1, 3.13],
  ])('gives a %d s wave in %d m the speed of linear theory within 2%%', (period, depth, speed) => {
    expect(Math.abs(getPhaseSpeedMps(period, depth) / speed - 1)).toBeLessThan(0.02);
  });
});

describe('the current factor', () => {
  it.each([
    ['opposing', 1, 180, 1.25],
    ['following', 1, 0, 1 / 1.2],
    ['crossing', 1, 90, 1],
    ['opposing at half the wave speed', 2.5, 180, 2],
    ['opposing at the wave speed', 5, 180, 2],
    ['opposing faster than the waves', 9, 180, 2],
  ])(
    'for waves from the south at 5 m/s and a current %s',
    (_, speedMps, directionDeg, expected) => {
      expect(getCurrentFactor({ speedMps, directionDeg }, 180, 5)).toBeCloseTo(expected);
    },
  );
});

describe('the fetch table', () => {
  it('measures upwind to the shore', () => {
    expect(getFetch(LAKE, 270).lengthM / 1000).toBeCloseTo(7.96, 0.7);
    expect(getFetch(LAKE, 90).lengthM / 1000).toBeCloseTo(2.01, 0.7);
  });

  it('is continuous across north', () => {
    expect(getFetch(LAKE, 359.99).lengthM).toBeCloseTo(getFetch(LAKE, 0).lengthM, -1);
  });

  it('averages the depth along the fetch', () => {
    const shelf = createExposure((east) => (east < -8 ? NaN : east < -4 ? 4 : 12));
    expect(getFetch(shelf, 270).meanDepthM).toBeCloseTo(8, 0);
  });

  it('finds the arc that is open to the ocean', () => {
    const coast = createExposure((east, north) => (east > 0.05 || north > 0.05 ? NaN : 20));
    expect(coast.seaArc).toEqual({
      centreDeg: expect.closeTo(225, -0.5),
      widthDeg: expect.closeTo(90, -1),
    });
  });

  it('admits no swell over a bank', () => {
    expect(
      createExposure((east, north) => (Math.hypot(east, north) > 5 ? 1 : 20)).seaArc,
    ).toBeNull();
  });

  it.each(['the-rip', 'lonsdale-wall', 'western-entrance'])('exposes %s to swell', (siteId) => {
    const { waterMask: mask } = loadBundledTidalModel();
    const { seaArc } = findWaveExposure(loadBundledFetchTable(), mask, findSiteById(siteId)!);
    expect(seaArc).not.toBeNull();
  });

  it.each([
    ...['popes-eye', 'portsea-hole', 'hurricane-wreck', 'portsea-pier', 'queenscliff-pier'],
    ...['blairgowrie-pier', 'rye-pier', 'cowes-jetty', 'stony-point-jetty', 'san-remo-bridge'],
    'san-remo-jetty',
  ])('shelters %s from swell', (siteId) => {
    const { waterMask: mask } = loadBundledTidalModel();
    expect(
      findWaveExposure(loadBundledFetchTable(), mask, findSiteById(siteId)!).seaArc,
    ).toBeNull();
  });
});

describe('the sea state', () => {
  const OPEN_ARC: SeaArc = { centreDeg: 210, widthDeg: 180 };
  const SWELL = { heightM: 2, periodS: 12, fromDeg: 210 };
  const predictSeaState = (input: Partial<SeaStateInput> = {}, seaArc: SeaArc | null = null) =>
    getSeaState(
      { ...LAKE, seaArc },
      {
        wind: { speedMps: 12, fromDeg: 270 },
        swell: null,
        current: { speedMps: 0, directionDeg: 0 },
        depthM: 8,
        tideHeightM: 0,
        ...input,
      },
    )!;

  it('is higher and shorter against a current', () => {
    const opposed = predictSeaState({ current: { speedMps: 1, directionDeg: 270 } });
    expect(opposed.heightM).toBeGreaterThan(predictSeaState().heightM);
    expect(opposed.wavelengthM).toBeLessThan(predictSeaState().wavelengthM);
  });

  it('is lower with a following current', () => {
    const followed = predictSeaState({ current: { speedMps: 1, directionDeg: 90 } });
    expect(followed.heightM).toBeLessThan(predictSeaState().heightM);
  });

  it('adds the tide to the depth along the fetch', () => {
    const { heightM, fetchM } = predictSeaState({ tideHeightM: 2 });
    expect(heightM).toBeCloseTo(growWindSea(12, fetchM, 10).heightM, 5);
  });

  it('is limited by breaking', () => {
    expect(predictSeaState({ depthM: -0.5, tideHeightM: 1 }).heightM).toBeCloseTo(0.3);
  });

  it('is flat in a calm', () => {
    expect(predictSeaState({ wind: { speedMps: 0, fromDeg: 0 } })).toMatchObject({
      heightM: 0,
      periodS: 0,
    });
  });

  it('adds the energy of swell and takes its period', () => {
    expect(predictSeaState({ swell: SWELL }, OPEN_ARC)).toMatchObject({
      heightM: expect.closeTo(Math.hypot(2, predictSeaState().heightM)),
      periodS: 12,
    });
  });

  it('is unknown where swell reaches but is missing', () => {
    expect(predictSeaState({ swell: null }, OPEN_ARC)).toBeNull();
  });

  it('ignores swell in sheltered water', () => {
    expect(predictSeaState({ swell: SWELL })).toEqual(predictSeaState());
  });

  it('is finite and never negative', () => {
    const between = (min: number, max: number) =>
      fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
    const direction = between(0, 360);
    const input = fc.record({
      wind: fc.record({ speedMps: between(0, 60), fromDeg: direction }),
      swell: fc.record({ heightM: between(0, 12), periodS: between(0, 25), fromDeg: direction }),
      current: fc.record({ speedMps: between(0, 5), directionDeg: direction }),
      depthM: between(-3, 100),
      tideHeightM: between(-1, 4),
    });
    fc.assert(
      fc.property(input, (values) =>
        Object.values(predictSeaState(values, OPEN_ARC)).every(
          (value) => value >= 0 && value < Infinity,
        ),
      ),
      { seed: 6, numRuns: 500 },
    );
  });
});
