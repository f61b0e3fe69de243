import type { Page } from 'playwright-core';

import type { Scene } from './scene';

const WESTERN_PORT_CAMERA = { camera: { lat: -38.42, lon: 145.33, zoom: 9.4 } };

function createLayerRecords(changes: object): Record<string, unknown> {
  const defaults = {
    currentMode: 'arrows',
    weatherLayer: 'none',
    isSeabedVisible: false,
    areDryingBanksVisible: true,
  };
  return { mapLayers: { ...defaults, ...changes } };
}

async function scrubSlider(page: Page): Promise<void> {
  await page.getByRole('slider').click({ position: { x: 16, y: 20 } });
}

async function tapWater(page: Page): Promise<void> {
  await page.frameLocator('iframe').getByText('The Rip').waitFor();
  await page.getByText('Drawing the bays').waitFor({ state: 'detached' });
  const { width, height } = page.viewportSize()!;
  await page.mouse.click(width / 2 + 110, height * 0.27);
  await page.getByRole('button', { name: 'Close readout' }).waitFor();
}

const SCENES: Scene[] = [
  { name: 'map', route: '/' },
  {
    name: 'map-flow',
    route: '/',
    parameters: { tier: 'currents' },
    records: createLayerRecords({ currentMode: 'flow' }),
  },
  {
    name: 'map-other-time',
    route: '/',
    parameters: { tier: 'currents' },
    records: createLayerRecords({ currentMode: 'color' }),
    prepare: (page) => page.getByRole('slider').click(),
  },
  { name: 'map-tapped-point', route: '/', prepare: tapWater },
  {
    name: 'map-seabed',
    route: '/',
    records: { ...createLayerRecords({ isSeabedVisible: true }), mapCamera: WESTERN_PORT_CAMERA },
  },
  ...['wind', 'waves', 'storm'].map((weatherLayer) => ({
    name: `map-${weatherLayer}`,
    route: '/',
    parameters: { tier: 'complete' },
    records: createLayerRecords({ weatherLayer }),
    prepare: scrubSlider,
  })),
  {
    name: 'map-stale-forecast',
    route: '/',
    parameters: { tier: 'complete', weather: 'stale' },
    records: createLayerRecords({ weatherLayer: 'wind' }),
  },
  {
    name: 'map-location-denied',
    route: '/',
    parameters: { location: 'denied' },
    prepare: (page) => page.getByRole('button', { name: 'Show my position' }).click(),
  },
  { name: 'map-storage-fault', route: '/', records: { spots: 'unreadable' } },
  { name: 'layers', route: '/layers' },
  {
    name: 'layers-offline',
    route: '/layers',
    parameters: { tier: 'complete', weather: 'fail' },
    prepare: (page) => page.getByRole('button', { name: 'Resize sheet' }).click(),
  },
  { name: 'map-time', route: '/map-time', parameters: { tier: 'currents' } },
];

/** The ebb runs strongly through the Heads at this time. */
const EBB_TIME = '2027-01-09T07:30:00Z';

export const MAP_SCENES: Scene[] = SCENES.map((scene) => ({
  ...scene,
  parameters: { now: EBB_TIME, ...scene.parameters },
}));
