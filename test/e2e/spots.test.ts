import { readFileSync } from 'node:fs';

import { createGpx, createWaypoint, THREE_POINT_GPX } from '../support/gpxFixtures';
import { openApp } from './support/openApp';

const REEF = {
  id: 'reef-a',
  name: 'Reef A',
  lat: -38.285,
  lon: 144.665,
  isHidden: false,
  source: 'map',
  createdAtMs: 0,
};
const MARKUP_NAME = '</script><b>';
/** Open water inside the Heads, in the map's first view at 390 x 844. */
const WATER_POINT = { x: 235, y: 312 };

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getMapLabel(page, name) {
  return page.frameLocator('iframe').getByText(name);
}

async function openMap(options = {}) {
  const { page } = await openApp('/', options);
  await getMapLabel(page, 'The Rip').waitFor();
  await page.getByText('Drawing the bays…').waitFor({ state: 'hidden' });
  return page;
}

async function shareFile(page, text) {
  await getButton(page, 'Open dev panel').click();
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Share a file to the app').click();
  const file = { name: 'marks.gpx', mimeType: 'text/xml', buffer: Buffer.from(text) };
  await (await chooserPromise).setFiles(file);
}

test('acceptance check 4: a spot saved from a long press is on the map and in the slack list', async () => {
  const page = await openMap();
  await page.mouse.move(WATER_POINT.x, WATER_POINT.y);
  await page.mouse.down();
  await page.getByRole('heading', { name: 'New spot' }).waitFor();
  await page.mouse.up();
  await page.getByLabel('Name', { exact: true }).fill('Reef A');
  await getButton(page, 'Save').click();

  await getMapLabel(page, 'Reef A').waitFor();
  await page.getByRole('button', { name: /^Next slack/ }).click();
  const card = page.getByRole('button', { name: /^Reef A\. / });
  expect(await card.getAttribute('aria-label')).toMatch(/Next slack (\w+ )?\d+:\d\d [ap]m/);
});

test('acceptance check 5: a hidden spot leaves the map and stays in Spots', async () => {
  const page = await openMap({ records: { spots: [REEF] } });
  await getMapLabel(page, 'Reef A').waitFor();
  await getButton(page, 'Menu').click();
  await page.getByRole('button', { name: /Spots/ }).click();
  await getButton(page, 'Edit Reef A').click();
  await page.getByLabel('Hidden', { exact: true }).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Reef A, Hidden').waitFor();
  await getMapLabel(page, 'Reef A').waitFor({ state: 'detached' });
  expect(await getMapLabel(page, 'The Rip').count()).toBe(1);
});

test('a dragged pin is saved where it was dropped', async () => {
  const { page } = await openApp('/spot-edit?id=reef-a', { records: { spots: [REEF] } });
  await page.getByText('Drawing the bays…').waitFor({ state: 'hidden' });
  const pin = page.frameLocator('iframe').getByLabel('Spot position');
  await pin.hover();
  const { x, y } = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 90, y - 30, { steps: 4 });
  await page.mouse.up();
  await page.waitForFunction(
    () => document.querySelector<HTMLInputElement>('[aria-label=Longitude]').value > '144° 40',
  );
  await getButton(page, 'Save').click();
  await getMapLabel(page, 'Reef A').waitFor();

  const [spot] = await page.evaluate(() => JSON.parse(localStorage.spots).value);
  expect([spot.lat > REEF.lat, spot.lon > REEF.lon]).toEqual([true, true]);
});

test('a shared file is imported, and exported again through the share sheet', async () => {
  const page = await openMap({ parameters: { panel: 'shown' } });
  await shareFile(page, THREE_POINT_GPX);
  await getButton(page, 'Import 2 spots').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Menu').click();
  await page.getByRole('button', { name: /Spots/ }).click();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Export all').click();
  const text = readFileSync(await (await downloadPromise).path(), 'utf8');
  expect(text.match(/(?<=<name>)[^<]+/g)).toEqual(['Reef A', 'Reef B']);
});

test('an imported name that looks like markup stays text on the map', async () => {
  const page = await openMap({ parameters: { panel: 'shown' } });
  await shareFile(page, createGpx(createWaypoint(`<![CDATA[${MARKUP_NAME}]]>`)));
  await getButton(page, 'Import 1 spot').click();
  await getButton(page, 'Show on the map').click();
  expect(await getMapLabel(page, MARKUP_NAME).textContent()).toContain(MARKUP_NAME);
});

test('the progress state is drawn before a 5 MB file blocks the page', async () => {
  const page = await openMap({ parameters: { panel: 'shown' } });
  const wasDrawnPromise = page.evaluate(
    () =>
      new Promise((resolve) => {
        let frameCount = 0;
        function inspectFrame() {
          const text = document.body.textContent;
          if (text.includes('Reading your file…')) frameCount++;
          if (text.includes('Select all')) resolve(frameCount > 0);
          else requestAnimationFrame(inspectFrame);
        }
        inspectFrame();
      }),
  );
  const track = `<trk><trkseg>${'<trkpt lat="-38.3" lon="144.7"/>'.repeat(160_000)}</trkseg></trk>`;
  await shareFile(page, createGpx(createWaypoint('Reef A') + track));
  expect(await wasDrawnPromise).toBe(true);
});
