import { NO_FILTERS } from '@/planner/filterStore';
import { createPlanDay, getSpanFraction } from '@/planner/planDay';
import { advanceWindow, findMatchingWindows, selectPlannedTargets } from '@/planner/plannedWindows';
import { createChartItems, createListItems } from '@/planner/plannerItems';
import { formatDarkness } from '@/planner/windowText';
import { getTargets } from '@/spots/targets';
import { getTimeOfDay } from '@/time/melbourneTime';

// Sunrise is at 6:08 am and sunset at 8:48 pm.
const DAY = createPlanDay('2027-01-09');
const [RIP, LONSDALE] = getTargets();

function getTimeMs(timeOfDay) {
  return Date.parse(`2027-01-09T${timeOfDay}+11:00`);
}

/** `turns` maps each slack's time of day to its type. */
function createSpan(start, end, turns = {}) {
  const span = { startTimeMs: getTimeMs(start), endTimeMs: getTimeMs(end) };
  const slacks = Object.entries(turns).map(([time, type]) => ({
    timeMs: getTimeMs(time),
    type,
    speedMps: 0,
    window: span,
  }));
  return { ...span, edges: span, slacks };
}

const STRONG_PLAN = {
  target: RIP,
  spans: [
    createSpan('02:50', '03:10', { '03:00': 'floodToEbb' }),
    createSpan('09:00', '09:30', { '09:15': 'ebbToFlood' }),
    createSpan('15:00', '15:45', { '15:20': 'floodToEbb' }),
    createSpan('20:45', '21:10', { '21:00': 'ebbToFlood' }),
  ],
};
const WEAK_PLAN = {
  target: LONSDALE,
  spans: [
    createSpan('00:00', '06:30', { '02:00': 'ebbToFlood' }),
    createSpan('07:30', '24:00', {
      '08:00': 'floodToEbb',
      '14:00': 'ebbToFlood',
      '21:00': 'floodToEbb',
    }),
  ],
};

function findTimes(plan, filters = {}) {
  return findMatchingWindows([plan], DAY, { ...NO_FILTERS, ...filters }).map(({ timeMs }) =>
    getTimeOfDay(timeMs),
  );
}

function describeItems(items) {
  return items.map((item) => (item.window ? getTimeOfDay(item.window.timeMs) : item.type));
}

describe('targets', () => {
  const spot = { ...RIP, id: 'spot', kind: 'spot' as const, isFollowed: true };

  test('all 14 sites are planned when nothing is followed', () => {
    expect(selectPlannedTargets([...getTargets(), { ...spot, isFollowed: false }])).toHaveLength(
      14,
    );
  });

  test('only followed, visible targets are planned when there are some', () => {
    const targets = [
      RIP,
      { ...LONSDALE, isFollowed: true },
      spot,
      { ...spot, id: 'hidden', isHidden: true },
    ];
    expect(selectPlannedTargets(targets).map(({ id }) => id)).toEqual([LONSDALE.id, 'spot']);
  });
});

describe('short windows', () => {
  test('without filters, each is listed at its slack', () => {
    expect(findTimes(STRONG_PLAN)).toEqual(['03:00', '09:15', '15:20', '21:00']);
  });

  test('daylight keeps the turns between sunrise and sunset', () => {
    expect(findTimes(STRONG_PLAN, { isDaylightOnly: true })).toEqual(['09:15', '15:20']);
  });

  test('the minimum length is inclusive', () => {
    expect(findTimes(STRONG_PLAN, { minLengthMin: 30 })).toEqual(['09:15', '15:20']);
  });

  test('the turn filter keeps one direction', () => {
    expect(findTimes(STRONG_PLAN, { turn: 'floodToEbb' })).toEqual(['03:00', '15:20']);
  });
});

describe('long windows', () => {
  test('a window with several slacks is listed once', () => {
    expect(findTimes(WEAK_PLAN)).toEqual(['02:00', '08:00']);
  });

  test('the turn filter selects the slack that stands for the window', () => {
    expect(findTimes(WEAK_PLAN, { turn: 'ebbToFlood' })).toEqual(['02:00', '14:00']);
  });

  test('with daylight, the minimum length applies to the part in daylight', () => {
    expect(findTimes(WEAK_PLAN, { isDaylightOnly: true, minLengthMin: 15 })).toHaveLength(2);
    expect(findTimes(WEAK_PLAN, { isDaylightOnly: true, minLengthMin: 30 })).toEqual(['08:00']);
  });

  test('once its slack has passed, the next one stands for the window', () => {
    const [, window] = findMatchingWindows([WEAK_PLAN], DAY, NO_FILTERS);
    expect(getTimeOfDay(advanceWindow(window, getTimeMs('09:00')).timeMs)).toBe('14:00');
  });

  test('a day under the limit with no slack is listed', () => {
    expect(findTimes({ target: RIP, spans: [createSpan('00:00', '24:00')] })).toEqual(['12:00']);
  });
});

describe('list', () => {
  const windows = findMatchingWindows([WEAK_PLAN, STRONG_PLAN], DAY, NO_FILTERS);

  test('long windows follow the short ones', () => {
    expect(describeItems(createListItems(windows, 'time', 0))).toEqual([
      'listHeading',
      '03:00',
      '09:15',
      '15:20',
      '21:00',
      'longHeading',
      '02:00',
      '08:00',
    ]);
  });

  test('ordering by length puts the longest first, whatever the site', () => {
    expect(describeItems(createListItems(windows, 'length', 0))).toEqual([
      'listHeading',
      '08:00',
      '02:00',
      '15:20',
      '09:15',
      '21:00',
      '03:00',
    ]);
  });

  test('ended windows are folded away and an open one stays', () => {
    const items = createListItems(windows, 'time', getTimeMs('15:35'));
    expect(items[1]).toMatchObject({ type: 'passedToggle', passedCount: 3 });
    expect(describeItems(items)[2]).toBe('15:20');
  });

  test('the chart holds 14 of 500 rows until it is expanded', () => {
    const plans = Array(500).fill(STRONG_PLAN);
    const countLanes = (isExpanded) =>
      createChartItems(plans, isExpanded).filter(({ type }) => type === 'lane').length;
    expect([countLanes(false), countLanes(true)]).toEqual([14, 500]);
  });
});

test('noon is 13 hours into the 25-hour day', () => {
  const day = createPlanDay('2027-04-04');
  expect(getSpanFraction(day, day.ticks[1].timeMs)).toBeCloseTo(13 / 25);
});

test.each([
  ['03:00', '04:00', 'Night'],
  ['05:50', '06:30', 'Starts before sunrise'],
  ['09:00', '10:00', null],
  ['20:30', '21:00', 'Ends after sunset'],
  ['05:00', '22:00', 'Day and night'],
])('the darkness of %s to %s is %s', (start, end, expected) => {
  expect(formatDarkness(createSpan(start, end), DAY)).toBe(expected);
});
