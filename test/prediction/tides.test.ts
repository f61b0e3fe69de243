import { findTideEvents, getSpringNeapPhase, getTideLevel } from '@/prediction/tides';
import { DAY_MS, HOUR_MS } from '@/time/durations';

import { createSyntheticPoint } from '../support/tidalModels';

const MIDNIGHT = Date.UTC(2027, 2, 10);
const solarTidePoint = createSyntheticPoint({ level: { mean: 1.8, S2: [1, 90] } });

it('gives high and low water above chart datum', () => {
  expect(findTideEvents(solarTidePoint, MIDNIGHT, MIDNIGHT + 12 * HOUR_MS)).toEqual([
    { timeMs: MIDNIGHT + 3 * HOUR_MS, type: 'high', heightM: expect.closeTo(2.8, 3) },
    { timeMs: MIDNIGHT + 9 * HOUR_MS, type: 'low', heightM: expect.closeTo(0.8, 3) },
  ]);
});

it.each([
  [1, 'rising'],
  [5, 'falling'],
])('at hour %d the tide is %s', (hour, trend) => {
  expect(getTideLevel(solarTidePoint, MIDNIGHT + hour * HOUR_MS)).toEqual({
    heightM: expect.closeTo(2.3, 3),
    trend,
  });
});

it('counts a stand with a 1 cm dip as one high water', () => {
  const point = createSyntheticPoint({ level: { mean: 1, S2: [0.5, 90], S4: [0.15, 10] } });
  const events = findTideEvents(point, MIDNIGHT, MIDNIGHT + 12 * HOUR_MS);
  expect(events.map(({ type }) => type)).toEqual(['high', 'low']);
});

describe('springs and neaps', () => {
  const point = createSyntheticPoint({ level: { mean: 1, M2: [0.6, 40], S2: [0.2, 170] } });
  const highWaters = findTideEvents(point, MIDNIGHT, MIDNIGHT + 15 * DAY_MS)
    .filter(({ type }) => type === 'high')
    .sort((first, second) => second.heightM - first.heightM);

  it('calls the highest tide of a fortnight springs, and the lowest neaps', () => {
    expect(getSpringNeapPhase(point, highWaters[0].timeMs)).toBe('springs');
    expect(getSpringNeapPhase(point, highWaters.at(-1)!.timeMs)).toBe('neaps');
  });

  it('tends towards neaps after springs, and towards springs before', () => {
    const { timeMs } = highWaters[0];
    expect(getSpringNeapPhase(point, timeMs + 3.7 * DAY_MS)).toBe('towardsNeaps');
    expect(getSpringNeapPhase(point, timeMs - 3.7 * DAY_MS)).toBe('towardsSprings');
  });
});
