import * as fc from 'fast-check';

import { createLandTest } from '../../map-page/geometry/landMask';
import { listLatticePoints } from '../../map-page/geometry/lattice';
import {
  convertToScreen,
  createView,
  isOnScreen,
  convertPositionToWorld,
  convertWorldToPosition,
} from '../../map-page/geometry/mercator';
import { cameraArbitrary, createBoxRing, PROPERTY_OPTIONS } from './fixtures';

const formatPoint = ({ x, y }) => `${x},${y}`;

describe('Mercator projection', () => {
  test('matches the published Web Mercator coordinate of 45° N', () => {
    const halfWorldM = 20_037_508.34;
    const { y } = convertPositionToWorld({ lat: 45, lon: 0 });
    expect((0.5 - y) * 2 * halfWorldM).toBeCloseTo(5_621_521.49, 1);
  });

  test('unprojects to the original position', () => {
    fc.assert(
      fc.property(cameraArbitrary, (position) => {
        const { lat, lon } = convertWorldToPosition(convertPositionToWorld(position));
        expect(lat).toBeCloseTo(position.lat, 9);
        expect(lon).toBeCloseTo(position.lon, 9);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('land test', () => {
  const isOnLand = createLandTest([
    createBoxRing(144.5, -38.4, 144.8, -38.2),
    createBoxRing(144.6, -38.35, 144.7, -38.25),
    [
      [145, -38.4],
      [145.2, -38.4],
      [145.2, -38.2],
      [145, -38.4],
    ],
  ]);

  test.each([
    ['an island', 144.55, -38.3, true],
    ['a lagoon in the island', 144.65, -38.3, false],
    ['the strait between islands', 144.9, -38.3, false],
    ['water north of all land', 144.55, -38.1, false],
    ['a metre inside the shore', 144.50001, -38.3, true],
    ['a metre outside the shore', 144.49999, -38.3, false],
    ['the land side of a diagonal shore', 145.101, -38.3, true],
    ['the water side of a diagonal shore', 145.099, -38.3, false],
  ])('classifies %s', (_name, lon, lat, expected) => {
    expect(isOnLand(convertPositionToWorld({ lat, lon }))).toBe(expected);
  });
});

describe('lattice', () => {
  test('has about the same screen density at every zoom', () => {
    fc.assert(
      fc.property(cameraArbitrary, (camera) => {
        const view = createView(camera, 800, 800);
        const points = listLatticePoints(view, 20);
        const count = points.filter((point) =>
          isOnScreen(view, convertToScreen(view, point)),
        ).length;
        const spacingPx = 800 / Math.sqrt(count);
        expect(spacingPx).toBeGreaterThan(20 / 1.25);
        expect(spacingPx).toBeLessThan(20 * 1.25);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps its points through a pan and a zoom in', () => {
    fc.assert(
      fc.property(cameraArbitrary, fc.double({ min: 0, max: 1, noNaN: true }), (camera, step) => {
        const view = createView(camera, 300, 300);
        const nextCamera = { ...camera, lon: camera.lon + 0.0003, zoom: camera.zoom + step };
        const nextView = createView(nextCamera, 300, 300);
        const nextPoints = new Set(listLatticePoints(nextView, 30).map(formatPoint));
        const lostPoints = listLatticePoints(view, 30)
          .filter((point) => isOnScreen(nextView, convertToScreen(nextView, point)))
          .filter((point) => !nextPoints.has(formatPoint(point)));
        expect(lostPoints).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
