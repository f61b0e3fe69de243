import type { Page } from 'playwright-core';

import type { Scene } from './scene';

const SPOTS = [
  { name: 'Reef A', lat: -38.2811, lon: 144.7042 },
  { name: 'William Salthouse wreck, western mooring', lat: -38.2728, lon: 144.7051 },
  { name: 'Whiting patch 2', lat: -38.2403, lon: 144.7418, isHidden: true },
  { name: 'Whiting patch 10', lat: -38.2311, lon: 144.7523 },
  { name: 'Boat ramp car park', lat: -38.3702, lon: 144.9504 },
  { name: 'Tortoise Head', lat: -38.4212, lon: 145.2581 },
].map((spot, index) => ({
  id: `spot-${index}`,
  isHidden: false,
  source: 'map',
  createdAtMs: 0,
  ...spot,
}));

const RECORDS = { spots: SPOTS, follows: { 'spot-4': { isFollowed: false } } };

const MANY_SPOTS = Array.from({ length: 6000 }, (_, index) => ({
  ...SPOTS[0],
  id: `mark-${index}`,
  name: `Mark ${index + 1}`,
  lat: -38.2 + (index % 77) * 0.003,
  lon: 144.75 + Math.floor(index / 77) * 0.003,
}));

const MIXED_GPX = `<gpx version="1.1">
  <wpt lat="-38.2790" lon="144.6590"><name>Boarfish Reef</name></wpt>
  <wpt lat="-38.2950" lon="144.6700"><name>Quarantine drift, start of the ebb run 2</name></wpt>
  <wpt lat="-33.8568" lon="151.2153"><name>Sydney Harbour</name></wpt>
  <wpt lat="-38.2728" lon="144.7051"><name>007</name></wpt>
  <wpt lat="-38.2790" lon="144.6590"><name>Boarfish again</name></wpt>
  <wpt lat="" lon="144.7"><name>Old mark</name></wpt>
  <wpt lat="-38.3500" lon="145.0200"><name>Tackle shop</name></wpt>
</gpx>`;

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function chooseFile(page: Page, text: string, expectedText: string): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const file = { name: 'Bay marks.gpx', mimeType: 'text/xml', buffer: Buffer.from(text) };
  await (await chooserPromise).setFiles(file);
  await page.getByText(expectedText).waitFor();
}

function createImportScene(name: string, text: string, expectedText: string): Scene {
  return {
    name,
    route: '/import',
    records: RECORDS,
    prepare: (page) => chooseFile(page, text, expectedText),
  };
}

export const SPOTS_SCENES: Scene[] = [
  { name: 'spots-empty', route: '/spots' },
  { name: 'spots', route: '/spots', records: RECORDS },
  {
    name: 'spots-selection',
    route: '/spots',
    records: RECORDS,
    prepare: async (page) => {
      await pressButton(page, 'Select');
      await page.getByRole('checkbox', { name: 'Reef A' }).click();
    },
  },
  {
    name: 'spots-no-match',
    route: '/spots',
    records: RECORDS,
    prepare: (page) => page.getByRole('searchbox').fill('squid'),
  },
  {
    name: 'spots-large-export',
    route: '/spots',
    records: { spots: MANY_SPOTS },
    prepare: (page) => pressButton(page, 'Export all'),
  },
  { name: 'spot-new', route: '/spot-edit?lat=-38.2811&lon=144.7042' },
  { name: 'spot-on-land', route: '/spot-edit?id=spot-4', records: RECORDS },
  {
    name: 'spot-edit-from-list',
    route: '/spots',
    records: RECORDS,
    prepare: async (page) => {
      await pressButton(page, `Edit ${SPOTS[1].name}`);
      await pressButton(page, 'Resize sheet');
    },
  },
  {
    name: 'spot-invalid',
    route: '/spot-edit',
    prepare: async (page) => {
      await page.getByLabel('Latitude').fill('38 71.62');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'spot-location-denied',
    route: '/spot-edit',
    parameters: { location: 'denied' },
    prepare: (page) => pressButton(page, 'Use my position'),
  },
  {
    name: 'spot-limit',
    route: '/spot-edit?lat=-38.2811&lon=144.7042',
    records: { spots: MANY_SPOTS },
    prepare: async (page) => {
      await page.getByLabel('Name', { exact: true }).fill('Reef A');
      await pressButton(page, 'Save');
    },
  },
  { name: 'spot-deleted', route: '/spot-edit?id=deleted' },
  { name: 'import', route: '/import' },
  createImportScene('import-review', MIXED_GPX, 'Select all'),
  {
    name: 'import-done',
    route: '/import',
    records: RECORDS,
    prepare: async (page) => {
      await chooseFile(page, MIXED_GPX, 'Select all');
      await pressButton(page, 'Import 3 spots');
    },
  },
  createImportScene('import-unreadable', 'Bait, ice, fuel', 'Not a readable GPX file.'),
  createImportScene('import-no-points', '<gpx><trk/></gpx>', 'no waypoints'),
  createImportScene('import-too-large', ' '.repeat(7_000_000), 'The limit is'),
];
