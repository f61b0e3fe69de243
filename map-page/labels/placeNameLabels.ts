import { SITES } from '@/prediction/sites';

import type { BaseMapData, PlaceKind } from '../base/baseMapData';
import type { LandTest } from '../geometry/landMask';
import {
  convertToScreen,
  convertToWorld,
  isOnScreen,
  convertPositionToWorld,
  type Point,
  type View,
} from '../geometry/mercator';
import { createCenteredRectangle } from '../geometry/rectangles';
import type { LabelCandidate } from './labelLayout';
import type { LabelMeasurer, LabelStyle } from './labelStyles';
import { listFramesAround } from './spotLabels';

const MIN_ZOOM_BY_RANK: Record<number, number> = { 1: 0, 2: 9.2, 3: 10.4, 4: 11.7 };

const STYLE_BY_KIND: Record<PlaceKind, LabelStyle> = {
  town: 'town',
  point: 'landform',
  island: 'landform',
  landmark: 'landform',
  bay: 'water',
  channel: 'water',
  sea: 'sea',
};

/** Lists the place names on the screen at this zoom, the most prominent first. Sites have pills. */
export function listPlaceNameCandidates(
  places: BaseMapData['places'],
  view: View,
  isOnLand: LandTest,
  measureLabel: LabelMeasurer,
): LabelCandidate[] {
  return places.features
    .filter(({ properties }) => view.zoom >= MIN_ZOOM_BY_RANK[properties.rank])
    .filter(({ properties }) => !SITES.some((site) => site.name === properties.name))
    .sort((a, b) => a.properties.rank - b.properties.rank)
    .flatMap(({ geometry, properties: { name, kind } }) => {
      const [lon, lat] = geometry.coordinates;
      const screen = convertToScreen(view, convertPositionToWorld({ lat, lon }));
      if (!isOnScreen(view, screen)) return [];
      const content = { style: STYLE_BY_KIND[kind], text: name };
      const size = measureLabel(content);
      const frames = [
        createCenteredRectangle(screen, size.width, size.height),
        ...listFramesAround(screen, size, 2),
      ];
      const isWaterName = content.style === 'water' || content.style === 'sea';
      const getCoverCost = (point: Point): number =>
        Number(isOnLand(convertToWorld(view, point)) === isWaterName);
      return { ...content, key: `place:${name}:${lon}`, frames, getCoverCost, gapPx: 4 };
    });
}
