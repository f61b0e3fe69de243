import { MINUTE_MS } from '@/time/durations';
import {
  formatDateTime,
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatTimeRange,
  formatTimeWithDay,
} from '@/time/formatTime';

const NOW_MS = Date.parse('2027-01-09T15:35+11:00');

test.each([
  ['2027-01-09T18:12+11:00', '6:12 pm'],
  ['2027-01-09T00:05+11:00', '12:05 am'],
  ['2027-07-09T12:00+10:00', '12:00 pm'],
  ['2027-04-04T02:30+11:00', '2:30 am AEDT'],
  ['2027-04-04T02:30+10:00', '2:30 am AEST'],
])('formatTime(%s) is %s', (time, expected) => {
  expect(formatTime(Date.parse(time))).toBe(expected);
});

test.each([
  ['2027-01-09T18:01+11:00', '2027-01-09T18:24+11:00', '6:01 – 6:24 pm'],
  ['2027-01-09T11:18+11:00', '2027-01-09T12:14+11:00', '11:18 am – 12:14 pm'],
  ['2027-04-04T02:50+11:00', '2027-04-04T02:10+10:00', '2:50 am AEDT – 2:10 am AEST'],
])('formatTimeRange(%s, %s) is %s', (start, end, expected) => {
  expect(formatTimeRange(Date.parse(start), Date.parse(end))).toBe(expected);
});

test.each([
  ['2027-01-09T23:59+11:00', '11:59 pm'],
  ['2027-01-10T00:40+11:00', 'Sun 12:40 am'],
  ['2027-01-16T09:00+11:00', 'Sat 16 Jan, 9:00 am'],
])('formatTimeWithDay(%s) is %s', (time, expected) => {
  expect(formatTimeWithDay(Date.parse(time), NOW_MS)).toBe(expected);
});

test('a date in another year names the year', () => {
  expect(formatDateTime(Date.parse('2028-02-01T09:00+11:00'), NOW_MS)).toBe(
    'Tue 1 Feb 2028, 9:00 am',
  );
});

test('the next date is "Tomorrow"', () => {
  expect(formatRelativeDate('2027-01-10', '2027-01-09')).toBe('Tomorrow, Sun 10 Jan');
});

test.each([
  [37, '37 min'],
  [120, '2 h'],
  [157, '2 h 37 min'],
])('formatDuration of %i minutes is %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expected);
});
