import { CURRENT_SPEED_RAMP } from '@/map/protocol/legends';

import { createColorField } from '../../map-page/field/colorField';
import { parseHexColor, sampleRamp } from '../../map-page/field/colorRamp';
import { createEdgeFade } from '../../map-page/field/edgeFade';
import {
  createGridCoordinates,
  getAxisCoordinate,
  isGridInView,
} from '../../map-page/field/gridCoordinates';
import { PHONE_VIEW } from './fixtures';

describe('sampleRamp', () => {
  test.each(CURRENT_SPEED_RAMP)('returns the legend colour $color at its stop', (stop) => {
    expect(sampleRamp(CURRENT_SPEED_RAMP, stop.value)).toEqual(parseHexColor(stop.color));
  });

  test('holds the last colour above the last stop', () => {
    expect(sampleRamp(CURRENT_SPEED_RAMP, 9)).toEqual([0x9c, 0x2a, 0x8c]);
  });
});

test('a colour field tells zero, unknown and land apart, and clamps at the maximum', () => {
  const axes = { lons: Float64Array.of(0, 1), lats: Float64Array.of(0, 1) };
  const scale = { maxValue: 2, getColor: () => [0, 0, 0], getOpacity: () => 1 };
  const { texels } = createColorField(
    axes,
    Uint8Array.of(7, 7, 7, 7),
    scale,
    (index) => [0, NaN, null, 5][index],
  );
  expect([...texels]).toEqual([0, 255, 7, 255, 0, 0, 7, 255, 0, 0, 0, 0, 255, 255, 7, 255]);
});

test('a field fades towards the open sea and not towards the shore or a creek without data', () => {
  // The middle row of three, from the west: open sea, nodes, a creek without data, land.
  const cells = '~~~nnnnnnnnn~#';
  const axes = {
    lons: Float64Array.from(cells, (_, index) => index),
    lats: Float64Array.of(0, 1, 2),
  };
  const getCell = (index) => cells[index - cells.length] ?? '#';
  const fade = createEdgeFade(
    axes,
    (index) => getCell(index) !== '#',
    (index) => getCell(index) === 'n',
  );
  const nodeOpacities = [...fade].filter((_, index) => getCell(index) === 'n');
  expect(nodeOpacities).toEqual([42, 85, 127, 170, 212, 255, 255, 255, 255]);
});

test.each([
  [-5, 0],
  [0.5, 0.5],
  [3, 1.5],
  [9, 2],
])('value %d on an uneven axis has coordinate %d', (value, expected) => {
  expect(getAxisCoordinate(Float64Array.of(0, 1, 5), value)).toBe(expected);
});

test.each([
  ['around the view', 144, 145, true],
  ['partly in the view', 144.7, 145, true],
  ['in the other bay', 145, 145.6, false],
])('isGridInView classifies a grid %s', (_name, west, east, expected) => {
  const axes = { lons: Float64Array.of(west, east), lats: Float64Array.of(-39, -38) };
  expect(isGridInView(axes, PHONE_VIEW)).toBe(expected);
});

test('grid coordinates put the camera at the middle pixel and increase northwards', () => {
  const axes = { lons: Float64Array.of(144, 145), lats: Float64Array.of(-39, -38) };
  const coordinates = createGridCoordinates(axes, PHONE_VIEW, 3, 3);
  expect(coordinates[1]).toBeCloseTo(0.68, 5);
  expect(coordinates[4]).toBeCloseTo(0.7, 5);
  expect(coordinates[5]).toBeGreaterThan(coordinates[3]);
});
