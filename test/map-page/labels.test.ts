import * as fc from 'fast-check';

import { SITES } from '@/prediction/sites';

import { convertToWorld, convertWorldToPosition } from '../../map-page/geometry/mercator';
import { doRectanglesOverlap, isRectangleInside } from '../../map-page/geometry/rectangles';
import { findLineAnchors } from '../../map-page/labels/contourLabels';
import { placeLabels } from '../../map-page/labels/labelLayout';
import { prepareSpots, selectSpotDots } from '../../map-page/labels/spotDots';
import { createPillCandidate, findTargetId } from '../../map-page/labels/spotLabels';
import { PHONE_VIEW, PROPERTY_OPTIONS } from './fixtures';

const AREA = { x: 0, y: 0, width: 390, height: 844 };
const SPACE = { area: AREA, obstacles: [] };

const createDot = (id, x, y) => ({ spot: { id, name: id }, screen: { x, y }, isSelected: false });
const createPill = (dot) => createPillCandidate(dot, '1.0', () => ({ width: 100, height: 24 }));

function createSpot(id, x, y, overrides = {}) {
  const position = convertWorldToPosition(convertToWorld(PHONE_VIEW, { x, y }));
  return { id, name: id, kind: 'spot', isFollowed: false, ...position, ...overrides };
}

const selectIds = (spots, selectedId = null) =>
  selectSpotDots(prepareSpots(spots), selectedId, PHONE_VIEW).map(({ spot }) => spot.id);

describe('placeLabels', () => {
  test('keeps labels apart, off obstacles and inside the area', () => {
    const obstacle = { x: 150, y: 100, width: 100, height: 50 };
    const pointArbitrary = fc.tuple(fc.nat(390), fc.nat(300));
    fc.assert(
      fc.property(fc.array(pointArbitrary, { minLength: 10, maxLength: 40 }), (points) => {
        const pills = points.map(([x, y], index) => createPill(createDot(`${index}`, x, y)));
        const frames = placeLabels(pills, { ...SPACE, obstacles: [obstacle] }, []).map(
          ({ frame }) => frame,
        );
        expect(frames.length).toBeGreaterThan(0);
        frames.forEach((frame, index) => {
          const otherFrames = [obstacle, ...frames.slice(0, index)];
          expect(otherFrames.filter((other) => doRectanglesOverlap(frame, other))).toEqual([]);
          expect(isRectangleInside(frame, AREA)).toBe(true);
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('puts a pill to the left of a dot near the right edge', () => {
    const [{ frame }] = placeLabels([createPill(createDot('a', 380, 100))], SPACE, []);
    expect(frame.x + frame.width).toBeLessThan(380);
  });

  test('takes the frame that costs least to cover', () => {
    const pill = { ...createPill(createDot('a', 200, 100)), getCoverCost: ({ y }) => 200 - y };
    const [{ frame }] = placeLabels([pill], SPACE, []);
    expect(frame.y).toBeGreaterThan(105);
  });

  test('keeps a pill on its side during a pan', () => {
    const previousLabels = placeLabels([createPill(createDot('a', 380, 100))], SPACE, []);
    const pill = createPill(createDot('a', 200, 100));
    expect(placeLabels([pill], SPACE, previousLabels)[0].frame.x).toBeLessThan(200);
  });
});

describe('selectSpotDots', () => {
  const site = createSpot(SITES[0].id, 102, 100, { kind: 'site' });

  test('prefers a site to a spot that crowds it', () => {
    expect(selectIds([createSpot('a', 100, 100), site])).toEqual([site.id]);
  });

  test('prefers the selected spot to a site', () => {
    expect(selectIds([createSpot('a', 100, 100), site], 'a')).toEqual(['a']);
  });

  test('lists followed spots before the others', () => {
    const followedSpot = createSpot('b', 200, 100, { isFollowed: true });
    expect(selectIds([createSpot('a', 100, 100), followedSpot])).toEqual(['b', 'a']);
  });

  test('thins 5,000 spots to a few hundred dots', () => {
    const spots = Array.from({ length: 5000 }, (_, index) =>
      createSpot(`${index}`, (index * 37) % 390, (index * 101) % 844),
    );
    expect(selectIds(spots).length).toBeGreaterThan(100);
    expect(selectIds(spots).length).toBeLessThan(450);
  });
});

describe('findTargetId', () => {
  const dots = [createDot('a', 100, 100), createDot('b', 100, 130)];
  const labels = placeLabels([createPill(dots[0])], SPACE, []);

  test.each([
    ['22 px from a dot', 78, 100, 'a'],
    ['23 px from a dot', 77, 100, null],
    ['nearer to the second of two dots', 95, 118, 'b'],
    ['on a pill', 190, 100, 'a'],
    ['just above a pill', 190, 79, 'a'],
    ['well above a pill', 190, 70, null],
  ])('resolves a tap %s', (_name, x, y, expectedId) => {
    expect(findTargetId({ x, y }, dots, labels)).toBe(expectedId);
  });
});

describe('findLineAnchors', () => {
  test('spaces upright anchors evenly along a line drawn right to left', () => {
    const line = [
      { x: 300, y: 0 },
      { x: 0, y: 0 },
    ];
    const anchors = findLineAnchors(line, 100, 10);
    expect(anchors.map(({ world }) => Math.round(world.x))).toEqual([270, 170, 70]);
    expect(anchors[0].angleRad).toBeCloseTo(0);
  });

  test('finds none on a zigzag', () => {
    const line = Array.from({ length: 100 }, (_, index) => ({ x: index, y: 3 * (index % 2) }));
    expect(findLineAnchors(line, 100, 10)).toEqual([]);
  });
});
