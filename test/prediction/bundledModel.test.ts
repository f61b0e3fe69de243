import { getCurrent } from '@/prediction/current';
import { createCurrentField, updateCurrentField } from '@/prediction/currentField';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { SITES } from '@/prediction/sites';
import { findSlacks, getSlackOutlook } from '@/prediction/slacks';
import { DAY_MS } from '@/time/durations';
import { convertKnotsToMps } from '@/units/speed';

import { loadBundledTidalModel } from '../support/tidalModels';
import { findTurnsByStepping } from './plainStepping';

const MODEL = loadBundledTidalModel();
const START_TIME = Date.UTC(2027, 5, 1);
const LIMIT_MPS = convertKnotsToMps(0.5);
const FIELD = createCurrentField(MODEL);
updateCurrentField(FIELD, START_TIME);

describe.each(SITES)('$name', (site) => {
  const point = getPredictionPoint(MODEL, site)!;

  it('has a next slack on every day of a month', () => {
    const days = Array.from({ length: 30 }, (_, day) => START_TIME + day * DAY_MS);
    expect(days.filter((nowMs) => !getSlackOutlook(point, nowMs, LIMIT_MPS).slack)).toEqual([]);
  });

  it('turns at the minutes that 1-minute stepping finds', () => {
    const endTimeMs = START_TIME + 3 * DAY_MS;
    const turns = findSlacks(point, START_TIME, endTimeMs, LIMIT_MPS).filter(
      ({ type }) => type !== 'lull',
    );
    expect(turns).toMatchObject(findTurnsByStepping(point, START_TIME, endTimeMs));
  });

  it('has the same current on the map as in its detail', () => {
    const { bayIndex, nodes } = point.weights;
    const { eastMps, northMps } = FIELD.bays[bayIndex];
    expect(Math.hypot(eastMps[nodes[0]], northMps[nodes[0]])).toBeCloseTo(
      getCurrent(point, START_TIME).speedMps,
      2,
    );
  });
});

it.each([
  ['the Nepean Peninsula', { lat: -38.318, lon: 144.68 }],
  ['Phillip Island', { lat: -38.49, lon: 145.24 }],
  ['French Island', { lat: -38.34, lon: 145.35 }],
])('has no data on %s', (_, position) => {
  expect(getPredictionPoint(MODEL, position)).toBeNull();
});
