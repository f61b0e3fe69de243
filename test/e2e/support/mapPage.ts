import { PNG } from 'pngjs';

import {
  convertToScreen,
  createView,
  convertPositionToWorld,
} from '../../../map-page/geometry/mercator';
import { createLayersMessage, openMapPage, SITE_SPOTS } from '../../../scripts/preview/openMapPage';
import { getBrowser } from './openApp';

export const HEADS_CAMERA = { lat: -38.3, lon: 144.66, zoom: 11 };

/** Near the peak of an ebb at the Rip. */
export const EBB_TIME_MS = Date.parse('2027-01-09T08:13:00Z');

/** Opens the map page on the Heads with the 14 sites, then applies `messages`. */
export function openHeads(...messages) {
  return openMapPage(getBrowser(), [
    createLayersMessage(),
    { type: 'setCamera', camera: HEADS_CAMERA },
    { type: 'setSpots', spots: SITE_SPOTS },
    { type: 'setCurrentField', timeMs: EBB_TIME_MS },
    ...messages,
  ]);
}

export function getScreenPoint(position) {
  return convertToScreen(createView(HEADS_CAMERA, 390, 844), convertPositionToWorld(position));
}

/** Returns a function that gives the RGB colour of a pixel of the page, without its labels. */
export async function capturePixels(page) {
  const { data, width } = PNG.sync.read(
    await page.screenshot({ style: '.labels { display: none }' }),
  );
  return (x, y) => {
    const offset = 4 * (Math.floor(y) * width + Math.floor(x));
    return [...data.subarray(offset, offset + 3)];
  };
}

export function getColorDistance(first, second) {
  return Math.max(...first.map((channel, index) => Math.abs(channel - second[index])));
}
