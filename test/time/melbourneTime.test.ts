import * as fc from 'fast-check';

import { getDaylight, isSunUp } from '@/time/daylight';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import {
  addCalendarDays,
  getCalendarDate,
  getDayRange,
  getInstantMs,
  getTimeOfDay,
  isInRepeatedHour,
} from '@/time/melbourneTime';

const MELBOURNE = { lat: -37.8136, lon: 144.9631 };
const instants = fc
  .integer({ min: Date.UTC(2020, 0) / MINUTE_MS, max: Date.UTC(2040, 0) / MINUTE_MS })
  .map((minute) => minute * MINUTE_MS);

test.each([
  ['2027-01-09', 24],
  ['2027-04-04', 25],
  ['2027-10-03', 23],
])('%s has %i hours', (date, hourCount) => {
  const { startTimeMs, endTimeMs } = getDayRange(date);
  expect((endTimeMs - startTimeMs) / HOUR_MS).toBe(hourCount);
});

test('the wall clock equals the time zone database at any instant', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Australia/Melbourne',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(instants, (timeMs) => {
      expect(`${getCalendarDate(timeMs)} ${getTimeOfDay(timeMs)}`).toBe(formatter.format(timeMs));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a wall-clock time converts back to its instant', () => {
  fc.assert(
    fc.property(instants, (timeMs) => {
      fc.pre(!isInRepeatedHour(timeMs));
      expect(getInstantMs(getCalendarDate(timeMs), getTimeOfDay(timeMs))).toBe(timeMs);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test.each([
  ['2027-04-03T14:59Z', false],
  ['2027-04-03T15:00Z', true],
  ['2027-04-03T16:59Z', true],
  ['2027-04-03T17:00Z', false],
  ['2027-10-02T16:00Z', false],
])('isInRepeatedHour(%s) is %s', (time, expected) => {
  expect(isInRepeatedHour(Date.parse(time))).toBe(expected);
});

test('calendar days are added across the end of a year', () => {
  expect(addCalendarDays('2027-12-31', 1)).toBe('2028-01-01');
});

test('the sun rises over Melbourne at about 7:35 am at the winter solstice', () => {
  const { sunriseTimeMs } = getDaylight('2027-06-21', MELBOURNE);
  expect(Math.abs(sunriseTimeMs - getInstantMs('2027-06-21', '07:35'))).toBeLessThan(2 * MINUTE_MS);
});

test.each([
  ['12:00', true],
  ['23:00', false],
  ['00:30', false],
])('at %s in January isSunUp is %s', (timeOfDay, expected) => {
  expect(isSunUp(getInstantMs('2027-01-09', timeOfDay), MELBOURNE)).toBe(expected);
});
