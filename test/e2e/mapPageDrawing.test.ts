import { UNKNOWN_WEATHER_CLASS, WIND_AGAINST_CURRENT_CLASS } from '@/map/protocol/legends';
import { getCurrent } from '@/prediction/current';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { RIP_SITE } from '@/prediction/sites';
import { HOUR_MS } from '@/time/durations';
import { PALETTES } from '@/ui/palette';
import { convertKnotsToMps, formatSpeedValue } from '@/units/speed';

import { parseHexColor } from '../../map-page/field/colorRamp';
import { doRectanglesOverlap } from '../../map-page/geometry/rectangles';
import { createLayersMessage, SITE_SPOTS } from '../../scripts/preview/openMapPage';
import { createUniformWeatherGrid } from '../../scripts/preview/uniformWeatherGrid';
import { loadBundledTidalModel } from '../support/tidalModels';
import {
  capturePixels,
  EBB_TIME_MS,
  getColorDistance,
  getScreenPoint,
  HEADS_CAMERA,
  openHeads,
} from './support/mapPage';

const NO_SPOTS = { type: 'setSpots', spots: [] };

const getRipCurrent = (timeMs) =>
  getCurrent(getPredictionPoint(loadBundledTidalModel(), RIP_SITE), timeMs);

function listPixels(left, top, width, height) {
  return Array.from({ length: width * height }, (_, index) => [
    left + (index % width),
    top + Math.floor(index / width),
  ]);
}

function createWeatherMessage(speedKn) {
  // A wind from the direction towards which the ebb runs opposes it.
  const fromDeg = getRipCurrent(EBB_TIME_MS).directionDeg;
  const wind = speedKn === null ? null : { speedMps: convertKnotsToMps(speedKn), fromDeg };
  return { type: 'setWeather', grid: createUniformWeatherGrid(EBB_TIME_MS, wind) };
}

/** The share of the pixels around the Rip that have `color`. */
async function getColorShareAtRip(page, color) {
  const getPixel = await capturePixels(page);
  const { x, y } = getScreenPoint(RIP_SITE);
  const pixels = listPixels(x - 10, y - 10, 20, 20).map((pixel) => getPixel(...pixel));
  return pixels.filter((pixel) => getColorDistance(pixel, parseHexColor(color)) < 40).length / 400;
}

test("a site's pill shows the predicted speed at each instant", async () => {
  const { page, send } = await openHeads();
  for (const timeMs of [EBB_TIME_MS, EBB_TIME_MS + 2 * HOUR_MS]) {
    await send({ type: 'setCurrentField', timeMs });
    const text = await page.getByRole('button', { name: 'The Rip' }).locator('b').textContent();
    expect(text).toBe(formatSpeedValue(getRipCurrent(timeMs).speedMps, 'kn'));
  }
});

test('labels collide with neither each other nor a control, at any zoom', async () => {
  const control = { x: 150, y: 380, width: 90, height: 44 };
  const spots = Array.from({ length: 200 }, (_, index) => ({
    id: `${index}`,
    kind: 'spot',
    name: `Mark ${index}`,
    isFollowed: true,
    lat: -38.33 + 0.003 * (index % 20),
    lon: 144.62 + 0.0004 * index,
  }));
  const { page, send } = await openHeads(
    { type: 'setSpots', spots: [...SITE_SPOTS, ...spots] },
    { type: 'setViewport', viewport: { padding: { top: 0, bottom: 0 }, controlFrames: [control] } },
  );
  for (const zoom of [8, 9.5, 11, 13]) {
    await send({ type: 'setCamera', camera: { ...HEADS_CAMERA, zoom } });
    const frames = await page
      .locator('.label')
      .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().toJSON()));
    const collisions = frames.filter((frame, index) =>
      [control, ...frames.slice(0, index)].some((other) => doRectanglesOverlap(frame, other)),
    );
    expect(frames.length).toBeGreaterThan(3);
    expect(collisions).toEqual([]);
  }
});

test('every mode draws on the water and none on the land', async () => {
  const { page, send } = await openHeads(
    NO_SPOTS,
    createWeatherMessage(15),
    {
      type: 'setCurrentField',
      // Outside the forecast, so the whole of the water is a flat "unknown" with nothing on it.
      timeMs: EBB_TIME_MS - HOUR_MS,
    },
    createLayersMessage({ weatherLayer: 'storm' }),
  );
  const getPlainPixel = await capturePixels(page);
  const landColor = parseHexColor(PALETTES.light.land);
  const allPixels = listPixels(0, 0, 390, 844);
  const isLand = (x, y) => getColorDistance(getPlainPixel(x, y), landColor) === 0;
  // A pixel's margin allows for the antialiased edge of an arrow that ends at the shore.
  const landPixels = allPixels.filter(([x, y]) =>
    listPixels(x - 1, y - 1, 3, 3).every((pixel) => isLand(...pixel)),
  );
  expect(landPixels.length).toBeGreaterThan(20_000);

  await send({ type: 'setCurrentField', timeMs: EBB_TIME_MS });
  for (const layers of [
    { currentMode: 'arrows' },
    { currentMode: 'color' },
    { currentMode: 'flow', isMotionReduced: true },
    { weatherLayer: 'wind' },
    { weatherLayer: 'waves' },
  ]) {
    await send(createLayersMessage(layers));
    const getPixel = await capturePixels(page);
    const isChanged = (pixel) => getColorDistance(getPixel(...pixel), getPlainPixel(...pixel)) > 8;
    expect(allPixels.some(isChanged)).toBe(true);
    expect({ layers, spilledPixels: landPixels.filter(isChanged) }).toEqual({
      layers,
      spilledPixels: [],
    });
  }
});

test.each([
  ['is paused', { type: 'setActive', isActive: false }],
  ['reduces motion', createLayersMessage({ currentMode: 'flow', isMotionReduced: true })],
])('the flow moves until the app %s', async (_name, message) => {
  const { page, send } = await openHeads();
  const captureNextFrame = async () => {
    await send();
    return page
      .locator('.overlay')
      .first()
      .evaluate((canvas) => canvas.toDataURL());
  };
  await send(createLayersMessage({ currentMode: 'flow' }));
  expect((await captureNextFrame()) === (await captureNextFrame())).toBe(false);
  await send(message);
  expect((await captureNextFrame()) === (await captureNextFrame())).toBe(true);
});

test('acceptance check 10: the map hatches the Rip with 15 kn against the ebb, not with 9 kn', async () => {
  expect(getRipCurrent(EBB_TIME_MS).stream).toBe('ebb');
  const hatchColor = WIND_AGAINST_CURRENT_CLASS.colors.light;
  const { page, send } = await openHeads(
    NO_SPOTS,
    createWeatherMessage(15),
    createLayersMessage({ weatherLayer: 'wind' }),
  );
  const hatchedShare = await getColorShareAtRip(page, hatchColor);
  expect(hatchedShare).toBeGreaterThan(0.1);
  expect(hatchedShare).toBeLessThan(0.6);

  await send(createWeatherMessage(9));
  expect(await getColorShareAtRip(page, hatchColor)).toBe(0);
});

test.each(['wind', 'waves'])(
  'the %s layer shows a missing wind as unknown',
  async (weatherLayer) => {
    const { page } = await openHeads(
      createWeatherMessage(null),
      createLayersMessage({ weatherLayer }),
    );
    expect(await page.getByRole('button', { name: 'The Rip' }).textContent()).toContain('unknown');
    expect(await getColorShareAtRip(page, UNKNOWN_WEATHER_CLASS.colors.light)).toBeGreaterThan(0.6);
  },
);

test('the colour field returns after the WebGL context is lost', async () => {
  const { page } = await openHeads(NO_SPOTS, createLayersMessage({ currentMode: 'color' }));
  const { x, y } = getScreenPoint(RIP_SITE);
  const expectedColor = (await capturePixels(page))(x, y);
  await page.locator('.maplibregl-canvas').evaluate((canvas) => {
    const extension = canvas.getContext('webgl2').getExtension('WEBGL_lose_context');
    canvas.addEventListener('webglcontextlost', () => setTimeout(() => extension.restoreContext()));
    extension.loseContext();
    return new Promise((resolve) => canvas.addEventListener('webglcontextrestored', resolve));
  });
  let color;
  for (let attempt = 0; attempt < 50; attempt++) {
    color = (await capturePixels(page))(x, y);
    if (getColorDistance(color, expectedColor) === 0) break;
  }
  expect(color).toEqual(expectedColor);
});
