import { HOUR_MS } from '@/time/durations';

import { matchEvents } from '../../../pipeline/validation/eventMatching';

const createEvents = (hours) => hours.map((hour) => ({ timeMs: hour * HOUR_MS, type: 'high' }));

function matchHours(expectedHours, actualHours) {
  return matchEvents(createEvents(expectedHours), (startTimeMs, endTimeMs) =>
    createEvents(actualHours).filter(({ timeMs }) => timeMs >= startTimeMs && timeMs < endTimeMs),
  );
}

test('counts an event without a prediction as missed', () => {
  expect(matchHours([0, 6, 12], [0.1, 12.1])).toMatchObject({ missedCount: 1, extraCount: 0 });
});

test('counts a second prediction of one event as extra', () => {
  expect(matchHours([0, 6, 12], [0, 6, 7, 12])).toMatchObject({ missedCount: 0, extraCount: 1 });
});

test('ignores predictions in a gap of the table', () => {
  expect(matchHours([0, 6, 48], [0, 6, 12, 24, 48])).toMatchObject({
    missedCount: 0,
    extraCount: 0,
  });
});
