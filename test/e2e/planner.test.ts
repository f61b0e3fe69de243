import { getPredictionPoint } from '@/prediction/predictionPoint';
import { findSiteById } from '@/prediction/sites';
import { findSlacks } from '@/prediction/slacks';
import { getWindowDurationMs } from '@/slack/roundWindow';
import { isSunUp } from '@/time/daylight';
import { MINUTE_MS } from '@/time/durations';
import { formatTime } from '@/time/formatTime';
import { getDayRange } from '@/time/melbourneTime';
import { convertKnotsToMps } from '@/units/speed';

import { loadBundledTidalModel } from '../support/tidalModels';
import { openApp } from './support/openApp';

const SITES = ['the-rip', 'lonsdale-wall', 'popes-eye'].map(findSiteById);
const WEDNESDAY = '2027-01-12T23:00:00Z';

/** Found with the engine alone, independently of the Planner's filters and ordering. */
function findLongestDaylightSlack(date) {
  const { startTimeMs, endTimeMs } = getDayRange(date);
  return SITES.flatMap((site) => {
    const point = getPredictionPoint(loadBundledTidalModel(), site);
    return findSlacks(point, startTimeMs, endTimeMs, convertKnotsToMps(0.5))
      .filter(({ timeMs, window }) => window && isSunUp(timeMs, site))
      .map(({ timeMs, window }) => ({ site, timeMs, durationMs: getWindowDurationMs(window) }));
  }).sort(
    (first, second) => second.durationMs - first.durationMs || first.timeMs - second.timeMs,
  )[0];
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getSlackCard(page, { name }) {
  return page.getByRole('button', { name: new RegExp(`^${name}[.,] `) });
}

test("Saturday's longest daylight window has the same minute on every screen and in its reminder", async () => {
  const { site, timeMs } = findLongestDaylightSlack('2027-01-16');
  const timeText = formatTime(timeMs);
  const { page } = await openApp('/slack', { parameters: { tier: 'currents', now: WEDNESDAY } });
  const { origin } = new URL(page.url());

  for (const followedSite of SITES) {
    await getSlackCard(page, followedSite).click();
    await getButton(page, 'Follow').click();
    await getButton(page, 'Unfollow').waitFor();
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'Close').click();
  await getButton(page, 'Menu').click();
  await page.getByRole('button', { name: 'Planner' }).click();

  await page.getByRole('tab', { name: /^Sat 16 Jan, \d+ windows/ }).click();
  await page.getByRole('switch', { name: 'Daylight' }).click();
  await page.getByRole('button', { name: /^Change the order/ }).click();
  await page.getByText('Longest first').waitFor();
  const firstWindowButton = page.getByRole('button', { name: /^Remind or share/ }).first();
  expect(await firstWindowButton.getAttribute('aria-label')).toBe(
    `Remind or share: ${site.name}, ${timeText}`,
  );

  await page.getByRole('button', { name: new RegExp(`^${site.name} ${timeText}`) }).click();
  const detailCard = page.getByRole('button', { name: /^Slack on Sat 16 Jan/ });
  expect(await detailCard.textContent()).toContain(timeText);

  await detailCard.click();
  await getButton(page, 'Remind me').click();
  await getButton(page, 'Cancel reminder').waitFor();
  await page.getByRole('button', { name: 'Share as text' }).click();
  expect(
    await page
      .getByText(/not for navigation\.$/)
      .last()
      .textContent(),
  ).toContain(`Sat 16 Jan 2027, ${timeText} Melbourne time`);

  const shortlyBeforeReminder = new Date(timeMs - 40 * MINUTE_MS).toISOString();
  await page.goto(`${origin}/slack?tier=currents&now=${shortlyBeforeReminder}`);
  expect(await getSlackCard(page, site).getAttribute('aria-label')).toContain(timeText);

  await getButton(page, 'Open dev panel').click();
  await getButton(page, 'Advance to the next alert').click();
  expect(await page.getByText(`${site.name} · Slack at`).textContent()).toBe(
    `${site.name} · Slack at ${timeText}`,
  );
});
