import { getSlackOutlook } from '@/prediction/slacks';
import { createCardCurve, getCardCurveRange } from '@/slack/cardCurve';
import { HOUR_MS } from '@/time/durations';

import { createSyntheticPoint } from '../support/tidalModels';

const NOW_MS = Date.parse('2027-01-09T04:35Z');
const LIMIT_MPS = 0.25;
const point = createSyntheticPoint();
const { slack } = getSlackOutlook(point, NOW_MS, LIMIT_MPS);

test('without the day curve, the range ends with the next window', () => {
  expect(getCardCurveRange(NOW_MS, slack, false).endTimeMs).toBe(slack.window.endTimeMs);
});

test('without the day curve, the range ends at a slack whose window has no end', () => {
  const openEndedSlack = { ...slack, timeMs: NOW_MS + 3 * HOUR_MS, window: { endTimeMs: null } };
  expect(getCardCurveRange(NOW_MS, openEndedSlack, false).endTimeMs).toBe(openEndedSlack.timeMs);
});

test('without the day curve or a slack, the range ends within the hour', () => {
  expect(getCardCurveRange(NOW_MS, null, false).endTimeMs).toBe(Date.parse('2027-01-09T05:30Z'));
});

test('with the day curve, the curve has two windows ahead', () => {
  const { windows } = createCardCurve(point, getCardCurveRange(NOW_MS, slack, true), LIMIT_MPS);
  expect(windows.filter(({ endTimeMs }) => endTimeMs > NOW_MS).length).toBeGreaterThanOrEqual(2);
});

test.each([true, false])('the next minute keeps the range (day curve %s)', (isAllowed) => {
  expect(getCardCurveRange(NOW_MS + 60_000, slack, isAllowed)).toEqual(
    getCardCurveRange(NOW_MS, slack, isAllowed),
  );
});
