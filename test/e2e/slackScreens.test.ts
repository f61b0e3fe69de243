import { getPredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE, SITES } from '@/prediction/sites';
import { findSlacks } from '@/prediction/slacks';
import { HOUR_MS } from '@/time/durations';
import { convertKnotsToMps } from '@/units/speed';

import { loadBundledTidalModel } from '../support/tidalModels';
import { openApp } from './support/openApp';

/** Formats with `Intl`, independently of the app's own conversion. */
function formatMelbourneTime(timeMs) {
  const options = { timeZone: 'Australia/Melbourne', timeStyle: 'short' } as const;
  return new Date(timeMs).toLocaleTimeString('en-AU', options).replace(/\s/, ' ');
}

function getChart(page) {
  return page.getByRole('slider', { name: /^Current through the day/ });
}

test('acceptance check 1: a fresh install without a network shows the map and 14 slacks', async () => {
  const { page, blockedUrls } = await openApp('/', {
    parameters: { disclaimer: '', weather: 'fail' },
  });
  await page.getByRole('button', { name: 'I understand' }).click();
  const map = page.frameLocator('iframe');
  await map.getByRole('button', { name: 'The Rip' }).waitFor();
  await page.getByText('Drawing the bays…').waitFor({ state: 'hidden' });
  await map.locator('.label.depth').first().waitFor();
  const hasArrows = await map
    .locator('canvas.overlay')
    .evaluateAll((canvases: HTMLCanvasElement[]) =>
      canvases.some((canvas) =>
        canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean),
      ),
    );
  expect(hasArrows).toBe(true);

  await page.getByRole('button', { name: /^Next slack/ }).click();
  for (const { name } of SITES) {
    const card = page.getByRole('button', { name: new RegExp(`^${name}\\. `) });
    await card.scrollIntoViewIfNeeded();
    expect(await card.getAttribute('aria-label')).toMatch(/Next slack (\w+ )?\d+:\d\d [ap]m/);
  }
  expect(blockedUrls).toEqual([]);
});

test('acceptance check 3: the drawn curve meets the limit lines at the edges of the shading', async () => {
  const { page } = await openApp('/settings', { parameters: { tier: 'currents' } });
  const siteUrl = page.url().replace('/settings', '/site/popes-eye');
  for (const limitText of ['0.4 kn', '0.3 kn']) {
    await page.getByRole('button', { name: 'Decrease Current limit' }).click();
    await page.getByText(limitText, { exact: true }).waitFor();
  }
  await page.goto(siteUrl);
  await page.getByRole('button', { name: 'Next day' }).click();
  await page.getByText('Tomorrow, Sun 10 Jan').waitFor();
  await page.getByText('Slack windows under 0.3 kn').waitFor();

  const errorsPx = await getChart(page).evaluate((chart) => {
    const getBoxes = (testId) =>
      [...chart.querySelectorAll(`[data-testid="${testId}"]`)].map((element) =>
        element.getBoundingClientRect(),
      );
    const line = chart.querySelector<SVGPathElement>('path[stroke="url(#speedLine)"]');
    const linePoints = Array.from({ length: line.getTotalLength() * 4 }, (_, index) =>
      line.getPointAtLength(index / 4).matrixTransform(line.getScreenCTM()),
    );
    const { left, right } = chart.getBoundingClientRect();
    const limitsY = getBoxes('limit-line').map(({ top, height }) => top + height / 2);
    return getBoxes('window-shade')
      .flatMap((box) => [box.left, box.right])
      .filter((edgeX) => edgeX > left + 1 && edgeX < right - 1)
      .map((edgeX) =>
        Math.min(
          ...linePoints.flatMap(({ x, y }) =>
            limitsY.map((limitY) => Math.hypot(x - edgeX, y - limitY)),
          ),
        ),
      );
  });
  expect(errorsPx.length).toBeGreaterThanOrEqual(6);
  expect(Math.max(...errorsPx)).toBeLessThan(1);
});

test.each([
  { start: '2027-04-04T00:00+11:00', hourCount: 25, timezoneId: 'America/Los_Angeles' },
  { start: '2027-10-03T00:00+10:00', hourCount: 23, timezoneId: 'Europe/London' },
])(
  'acceptance check 11: the day from $start has $hourCount hours on a device in $timezoneId',
  async ({ start, hourCount, timezoneId }) => {
    const startTimeMs = Date.parse(start);
    const { page } = await openApp('/site/the-rip', {
      parameters: { tier: 'currents', now: new Date(startTimeMs + HOUR_MS).toISOString() },
      timezoneId,
      height: 1400,
    });
    await page.getByRole('button', { name: 'Resize sheet' }).click();
    await page.getByText(`${hourCount}-hour day`).waitFor();

    const slacks = findSlacks(
      getPredictionPoint(loadBundledTidalModel(), RIP_SITE),
      startTimeMs,
      startTimeMs + hourCount * HOUR_MS,
      convertKnotsToMps(0.5),
    );
    expect(slacks.length).toBeGreaterThanOrEqual(3);
    const { width } = await getChart(page).boundingBox();
    for (const { timeMs } of slacks) {
      const timeText = formatMelbourneTime(timeMs);
      await page.getByRole('button', { name: new RegExp(`^${timeText}`) }).waitFor();
      const x = ((timeMs - startTimeMs) / (hourCount * HOUR_MS)) * width;
      await getChart(page).click({ position: { x, y: 50 } });
      await page.getByText(new RegExp(`^${timeText}.* · tide`)).waitFor();
    }
  },
);

test('a sideways drag scrubs the curve, and a vertical drag leaves the cursor', async () => {
  const { page } = await openApp('/site/the-rip', { parameters: { tier: 'currents' } });
  await page.getByRole('button', { name: 'Resize sheet' }).click();
  await getChart(page).hover();
  const { x, y, width } = await getChart(page).boundingBox();
  const returnButton = page.getByRole('button', { name: 'Return to now' });

  async function dragTo(endX, endY) {
    await page.mouse.move(x + 50, y + 20);
    await page.mouse.down();
    await page.mouse.move(endX, endY, { steps: 10 });
    await page.mouse.up();
  }

  await dragTo(x + 52, y + 150);
  expect(await returnButton.count()).toBe(0);
  await dragTo(x + width * (13.5 / 24), y + 20);
  await page.getByText(/^1:[23]\d pm · .* · tide/).waitFor();
  expect(await returnButton.count()).toBe(1);
});
