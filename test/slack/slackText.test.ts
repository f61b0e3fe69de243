import * as fc from 'fast-check';

import { getWindowDurationMs, roundWindow } from '@/slack/roundWindow';
import {
  formatConfidence,
  formatCountdown,
  formatForSpeech,
  formatSlackType,
  formatSlackWindow,
  formatStream,
  formatStreamSpeed,
  formatUncertainty,
  formatWindowDuration,
} from '@/slack/slackText';

const MINUTE_MS = 60_000;

/** A Melbourne time on Saturday 9 January 2027, or on another `day` of that month. */
function parseTime(time, day = '09') {
  return Date.parse(`2027-01-${day}T${time}+11:00`);
}

function createSlack(timeMs, startTimeMs, endTimeMs) {
  const window = { startTimeMs, endTimeMs };
  return { timeMs, type: 'ebbToFlood' as const, speedMps: 0, window };
}

const SLACK = createSlack(parseTime('18:12'), parseTime('18:00:10'), parseTime('18:24:50'));

describe('roundWindow', () => {
  test('keeps exactly the whole minutes inside the window', () => {
    fc.assert(
      fc.property(fc.nat(1e9), fc.integer({ min: MINUTE_MS, max: 1e8 }), (startTimeMs, length) => {
        const rounded = roundWindow({ startTimeMs, endTimeMs: startTimeMs + length });
        for (const insetMs of [
          rounded.startTimeMs - startTimeMs,
          startTimeMs + length - rounded.endTimeMs,
        ]) {
          expect(insetMs).toBeGreaterThanOrEqual(0);
          expect(insetMs).toBeLessThan(MINUTE_MS);
        }
        expect([rounded.startTimeMs % MINUTE_MS, rounded.endTimeMs % MINUTE_MS]).toEqual([0, 0]);
      }),
      { seed: 1 },
    );
  });

  test('gives a window within one minute no negative length', () => {
    expect(getWindowDurationMs({ startTimeMs: 10_000, endTimeMs: 50_000 })).toBe(0);
  });
});

test.each([
  ['floodToEbb', 'High → low · ebb begins'],
  ['ebbToFlood', 'Low → high · flood begins'],
  ['lull', 'Lull · eases, does not turn'],
] as const)('the slack type %s names what the stream does next', (type, expected) => {
  expect(formatSlackType(type)).toBe(expected);
});

test.each([
  ['Window 6:01 – 6:24 pm', SLACK],
  [
    'Window 6:00 – 6:30 pm',
    createSlack(SLACK.timeMs, parseTime('17:59:10'), parseTime('18:30:50')),
  ],
  ['Slow period 6:00 – 6:31 pm', createSlack(SLACK.timeMs, parseTime('18:00'), parseTime('18:31'))],
  [
    'Slow period 11:18 am – 12:14 pm',
    createSlack(parseTime('11:46'), parseTime('11:18'), parseTime('12:14')),
  ],
  [
    'Window 11:45 pm – Sun 12:05 am',
    createSlack(parseTime('23:55'), parseTime('23:45'), parseTime('00:05', '10')),
  ],
  [
    'Window Sat 11:55 pm – 12:15 am',
    createSlack(parseTime('00:05', '10'), parseTime('23:55'), parseTime('00:15', '10')),
  ],
  ['Slow period from 5:42 pm', createSlack(parseTime('18:12'), parseTime('17:42'), null)],
  ['Slow period until 7:00 pm', createSlack(parseTime('18:12'), null, parseTime('19:00'))],
  ['Under your limit 12 h either side', createSlack(parseTime('18:12'), null, null)],
  ['No window · stays over your limit', { ...SLACK, window: null }],
])('formatSlackWindow gives "%s"', (expected, slack) => {
  expect(formatSlackWindow(slack)).toBe(expected);
});

test('a window across the repeated hour names both offsets', () => {
  const timeMs = Date.parse('2027-04-03T16:00Z');
  const slack = createSlack(timeMs, timeMs - 10 * MINUTE_MS, timeMs + 10 * MINUTE_MS);
  expect(formatSlackWindow(slack)).toBe('Window 2:50 am AEDT – 2:10 am AEST');
});

test.each([
  ['23 min', SLACK.window],
  ['Under 1 min', { startTimeMs: parseTime('18:11:40'), endTimeMs: parseTime('18:12:20') }],
  ['Over 12 h', { startTimeMs: parseTime('18:00'), endTimeMs: null }],
])('formatWindowDuration gives "%s"', (expected, window) => {
  expect(formatWindowDuration(window)).toBe(expected);
});

test.each([
  ['15:35', 'in 2 h 37 min'],
  ['18:00', 'in 12 min'],
  ['18:01', 'Window open · 23 min left'],
  ['18:20', 'Window open · 4 min left'],
  ['18:24', 'Window closing'],
  ['18:25', '13 min ago'],
])('the countdown at %s is "%s"', (time, expected) => {
  expect(formatCountdown(SLACK, parseTime(time))).toBe(expected);
});

test('the countdown in a window without an end runs to the slack', () => {
  expect(formatCountdown(createSlack(SLACK.timeMs, null, null), parseTime('18:00'))).toBe(
    'in 12 min',
  );
});

test('the countdown of a slack without a window ends with "now"', () => {
  expect(formatCountdown({ ...SLACK, window: null }, SLACK.timeMs)).toBe('now');
});

test.each([
  [true, 5, '±5 min', 'Usually within 5 min of the official table'],
  [false, 30, '±30 min', 'Modelled, not measured · may be 30 min out'],
  [false, 120, '±2 h', 'Modelled, not measured · may be 2 h out'],
])('confidence, checked %s, %d min', (isCheckedAgainstTable, uncertaintyMin, short, long) => {
  const confidence = { isCheckedAgainstTable, uncertaintyMin, depthQuality: 'surveyed' as const };
  expect([formatUncertainty(confidence), formatConfidence(confidence)]).toEqual([short, long]);
});

test.each([
  [{ speedMps: 1 }, 'Ebbing west, easing', 'Ebbing 1.9 kn'],
  [{ speedMps: 0.02 }, 'Almost still', 'Almost still'],
  [{ speedMps: 0, isDry: true }, 'Dry at this tide', 'Dry at this tide'],
])('a current with %j reads "%s"', (values, expectedStream, expectedSpeed) => {
  const current = { stream: 'ebb', directionDeg: 265, trend: 'easing', ...values };
  expect(formatStream(current)).toBe(expectedStream);
  expect(formatStreamSpeed(current, 'kn')).toBe(expectedSpeed);
});

test('spoken text has words in place of symbols', () => {
  expect(formatForSpeech('High → low · 6:01 – 6:24 pm ±5 min, 2.0 kn')).toBe(
    'High to low, 6:01 to 6:24 pm plus or minus 5 min, 2.0 knots',
  );
});
