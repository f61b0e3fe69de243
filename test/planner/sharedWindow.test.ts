import { createCalendarFile } from '@/planner/calendarFile';
import { formatSharedWindow } from '@/planner/windowText';
import { getTargets } from '@/spots/targets';
import { convertKnotsToMps } from '@/units/speed';

import { createSyntheticPoint } from '../support/tidalModels';

jest.mock('expo-crypto', () => ({ getRandomValues: (array) => array }));

const SLACK = {
  timeMs: Date.parse('2027-01-09T17:58+11:00'),
  type: 'ebbToFlood' as const,
  speedMps: 0,
  window: {
    startTimeMs: Date.parse('2027-01-09T17:32:20+11:00'),
    endTimeMs: Date.parse('2027-01-09T18:22:40+11:00'),
  },
};
const DETAILS = {
  target: getTargets().find(({ id }) => id === 'popes-eye'),
  point: createSyntheticPoint(),
  slack: SLACK,
  limitMps: convertKnotsToMps(0.5),
  speedUnit: 'kn' as const,
};

/** The file's content lines, unfolded as RFC 5545 describes. */
function getCalendarLines(changes = {}) {
  return createCalendarFile({ ...DETAILS, ...changes })
    .text.replace(/\r\n[ \t]/g, '')
    .split('\r\n');
}

test('the text gives the site, position, date, window, turn, peak, confidence and disclaimer', () => {
  expect(formatSharedWindow(DETAILS).split('\n')).toEqual([
    "Slack at Pope's Eye",
    expect.stringMatching(/^38°\s16\.551.\sS\s+144°\s41\.913.\sE$/),
    'Sat 9 Jan 2027, 5:58 pm Melbourne time',
    'Slow period 5:33 – 6:22 pm (49 min)',
    'Current limit: 0.5 kn',
    'Low → high · flood begins',
    expect.stringMatching(/^Next peak: (Flood|Ebb) \d\.\d kn at (Sun )?\d+:\d\d [ap]m$/),
    'Modelled, not measured · may be 30 min out',
    'From Bayturn: a planning aid, not for navigation.',
  ]);
});

test('the text says when a turn has no window', () => {
  const text = formatSharedWindow({ ...DETAILS, slack: { ...SLACK, window: null } });
  expect(text).toContain('No window · stays over your limit\n');
});

test('the calendar event spans the rounded window in UTC', () => {
  expect(getCalendarLines()).toEqual(
    expect.arrayContaining([
      'DTSTART:20270109T063300Z',
      'DTEND:20270109T072200Z',
      "SUMMARY:Slack at Pope's Eye\\, 5:58 pm",
      'GEO:-38.275849;144.698548',
      expect.stringMatching(/^DESCRIPTION:.*not for navigation\.$/),
    ]),
  );
});

test.each([null, { ...SLACK.window, endTimeMs: null }])(
  'with the window %j, the event marks the turn',
  (window) => {
    expect(getCalendarLines({ slack: { ...SLACK, window } })).toEqual(
      expect.arrayContaining(['DTSTART:20270109T065800Z', 'DTEND:20270109T065900Z']),
    );
  },
);

test('a name with iCalendar syntax stays text', () => {
  const lines = getCalendarLines({ target: { ...DETAILS.target, name: 'A;B\\C\nEND:VEVENT' } });
  expect(lines).toContain('SUMMARY:Slack at A\\;B\\\\C\\nEND:VEVENT\\, 5:58 pm');
  expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
});

test('the calendar file is written where there is no global crypto, as on Hermes', () => {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  delete globalThis.crypto;
  try {
    expect(createCalendarFile(DETAILS).fileName).toBe('2027-01-09-Slack-at-Popes-Eye.ics');
    expect(globalThis.crypto.getRandomValues).toBeDefined();
  } finally {
    if (descriptor) Object.defineProperty(globalThis, 'crypto', descriptor);
  }
});
