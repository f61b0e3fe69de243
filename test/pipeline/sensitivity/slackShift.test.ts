import { MINUTE_MS } from '@/time/durations';

import { MAX_SHIFT_MIN, measureSlackShiftMin } from '../../../pipeline/sensitivity/slackShift';

const INTERVAL_MIN = 10;

function sampleFlow(getEastMps) {
  const east = Float64Array.from({ length: 149 }, (_, sample) => getEastMps(sample * INTERVAL_MIN));
  return { east, north: east.map(() => 0) };
}

const createTide = (delayMin) =>
  sampleFlow((minute) => Math.cos((2 * Math.PI * (minute - delayMin)) / 745));
const measureShift = (variant) =>
  measureSlackShiftMin(createTide(0), variant, INTERVAL_MIN * MINUTE_MS);

test('measures a delay that is not a multiple of the sample interval', () => {
  expect(measureShift(createTide(23))).toBeCloseTo(23, 1);
});

test('a flow that no longer turns has the largest shift', () => {
  expect(measureShift(sampleFlow(() => 0.5))).toBeCloseTo(MAX_SHIFT_MIN);
});
