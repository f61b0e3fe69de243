import { readFileSync } from 'node:fs';

import { XMLParser } from 'fast-xml-parser';

import { openApp } from './support/openApp';

/** Moves the page's clock forwards. The location stand-in then delivers a fix for each second. */
async function advancePageClock(page, durationMs) {
  await page.evaluate((offsetMs) => {
    const getTimeMs = Date.now;
    Date.now = () => getTimeMs() + offsetMs;
  }, durationMs);
}

test('acceptance check 8: two minutes under way export as GPX with timed track points', async () => {
  const { page } = await openApp('/');
  await page.getByRole('button', { name: 'Record a track' }).click();
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
  await advancePageClock(page, 125_000);
  await page.getByLabel(/^Distance, ([7-9]\d\d m|\d\.\d km)$/).waitFor();
  await page.getByRole('button', { name: 'Stop recording' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export GPX' }).click(),
  ]);

  const text = readFileSync(await download.path(), 'utf8');
  const { gpx } = new XMLParser({ ignoreAttributes: false }).parse(text, true);
  const timesMs = gpx.trk.trkseg.trkpt.map(({ time }) => Date.parse(time));
  expect(download.suggestedFilename()).toMatch(/^2027-01-09-Track[\w-]*\.gpx$/);
  expect(gpx['@_version']).toBe('1.1');
  expect(timesMs.length).toBeGreaterThanOrEqual(60);
  expect(timesMs.at(-1) - timesMs[0]).toBeGreaterThanOrEqual(120_000);
});

test('a recording continues after a reload, with its distance', async () => {
  const { page } = await openApp('/');
  await page.getByRole('button', { name: 'Record a track' }).click();
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
  await advancePageClock(page, 1_800_000);
  await page.getByLabel(/^Distance, 1\d\.\d km$/).waitFor();

  const url = new URL(page.url());
  url.search = '?panel=hidden&now=2027-01-09T05:15:00Z';
  await page.goto(url.href);

  expect(await page.getByLabel(/^Distance/).textContent()).toMatch(/1\d\.\d km/);
});
