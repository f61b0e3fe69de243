import * as fc from 'fast-check';

import { BOTH_BAYS_BOUNDS } from '@/prediction/geometry';

import { constrainCamera, DEFAULT_CAMERA } from '../../map-page/camera/cameraLimits';
import { getTargetCamera } from '../../map-page/camera/cameraTargets';
import {
  convertToScreen,
  convertToWorld,
  createView,
  convertPositionToWorld,
  convertWorldToPosition,
} from '../../map-page/geometry/mercator';
import { cameraArbitrary, PHONE_VIEW, PROPERTY_OPTIONS } from './fixtures';

const DATA_BOUNDS = [144.2, -39.4, 145.72, -37.2];
const HALF_SHEET = { padding: { top: 50, bottom: 422 }, controlFrames: [] };

function getVisibleBounds(camera, width, height) {
  const view = createView(camera, width, height);
  const { lat: north, lon: west } = convertWorldToPosition(convertToWorld(view, { x: 0, y: 0 }));
  const { lat: south, lon: east } = convertWorldToPosition(
    convertToWorld(view, { x: width, y: height }),
  );
  return { west, south, east, north };
}

const getPositionAt = (x, y) => convertWorldToPosition(convertToWorld(PHONE_VIEW, { x, y }));
const getScreenPoint = (camera, position) =>
  convertToScreen(createView(camera, 390, 844), convertPositionToWorld(position));

describe('constrainCamera', () => {
  test('never shows the edge of the data', () => {
    const lengthArbitrary = fc.integer({ min: 320, max: 1400 });
    fc.assert(
      fc.property(cameraArbitrary, lengthArbitrary, lengthArbitrary, (camera, width, height) => {
        const constrained = constrainCamera(camera, DATA_BOUNDS, width, height);
        const { west, south, east, north } = getVisibleBounds(constrained, width, height);
        const margins = [west - 144.2, south + 39.4, 145.72 - east, -37.2 - north];
        expect(Math.min(...margins)).toBeGreaterThan(-1e-9);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    [320, 568],
    [390, 844],
    [412, 915],
  ])('shows both bays whole when zoomed out at %d × %d', (width, height) => {
    const camera = constrainCamera(
      { ...DEFAULT_CAMERA, lon: 144.96, zoom: 0 },
      DATA_BOUNDS,
      width,
      height,
    );
    const { west, south, east, north } = getVisibleBounds(camera, width, height);
    expect(west).toBeLessThan(BOTH_BAYS_BOUNDS.west);
    expect(south).toBeLessThan(BOTH_BAYS_BOUNDS.south);
    expect(east).toBeGreaterThan(BOTH_BAYS_BOUNDS.east);
    expect(north).toBeGreaterThan(BOTH_BAYS_BOUNDS.north);
  });

  test('stops a close view from drifting inland', () => {
    const camera = constrainCamera({ lat: -37.3, lon: 144.9, zoom: 13 }, DATA_BOUNDS, 390, 844);
    expect(camera.lat).toBeCloseTo(-37.8);
  });
});

describe('getTargetCamera', () => {
  test('moves a position from under the sheet to the middle of the uncovered area', () => {
    const position = getPositionAt(100, 700);
    const camera = getTargetCamera({ type: 'revealPosition', position }, PHONE_VIEW, HALF_SHEET);
    expect(getScreenPoint(camera, position)).toEqual({
      x: expect.closeTo(195),
      y: expect.closeTo(236),
    });
  });

  test('does not move for a position that is already visible', () => {
    const command = { type: 'revealPosition', position: getPositionAt(100, 200) };
    expect(getTargetCamera(command, PHONE_VIEW, HALF_SHEET)).toBeNull();
  });

  test('moves a position from under a control', () => {
    const viewport = { ...HALF_SHEET, controlFrames: [{ x: 80, y: 180, width: 44, height: 44 }] };
    const command = { type: 'revealPosition', position: getPositionAt(100, 200) };
    expect(getTargetCamera(command, PHONE_VIEW, viewport)).not.toBeNull();
  });

  test.each([
    [13, 13],
    [9, 11],
  ])('centres with minZoom %d at zoom %d', (minZoom, expectedZoom) => {
    const command = { type: 'centerOn', position: DEFAULT_CAMERA, minZoom };
    expect(getTargetCamera(command, PHONE_VIEW, HALF_SHEET).zoom).toBe(expectedZoom);
  });

  test('fits bounds between the paddings', () => {
    const bounds = { west: 144.7, east: 144.72, south: -38.35, north: -38.25 };
    const camera = getTargetCamera({ type: 'fitBounds', bounds }, PHONE_VIEW, HALF_SHEET);
    expect(getScreenPoint(camera, { lat: bounds.north, lon: 144.7 }).y).toBeCloseTo(50 + 44);
    expect(getScreenPoint(camera, { lat: bounds.south, lon: 144.7 }).y).toBeCloseTo(422 - 44);
  });

  test('fits a track of one point at a finite zoom', () => {
    const bounds = { west: 144.7, east: 144.7, south: -38.3, north: -38.3 };
    expect(getTargetCamera({ type: 'fitBounds', bounds }, PHONE_VIEW, HALF_SHEET).zoom).toBe(14);
  });
});
