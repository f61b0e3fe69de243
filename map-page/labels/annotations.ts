import type { ScreenRectangle } from '@/map/protocol/messages';
import type { Position } from '@/prediction/geometry';
import { memoiseRecent } from '@/prediction/memoise';
import { PALETTES } from '@/ui/palette';

import type { BaseMapData } from '../base/baseMapData';
import type { WaterLayer } from '../field/waterLayer';
import type { LandTest } from '../geometry/landMask';
import {
  convertToScreen,
  convertToWorld,
  convertPositionToWorld,
  type Point,
  type View,
} from '../geometry/mercator';
import { createCenteredRectangle, doRectanglesOverlap } from '../geometry/rectangles';
import { getUncoveredArea } from '../geometry/uncoveredArea';
import {
  drawLeaderLines,
  drawSpotDots,
  drawTappedPoint,
  drawTrack,
  drawUserPosition,
} from '../overlay/drawMarkers';
import { createOverlayContext, resetOverlay } from '../overlay/overlayCanvas';
import type { PageState } from '../pageState';
import { createContourLabelSource } from './contourLabels';
import { createLabelRenderer } from './labelElements';
import { placeLabels, type LabelSpace, type PlacedLabel } from './labelLayout';
import { createLabelMeasurer } from './labelStyles';
import { listPlaceNameCandidates } from './placeNameLabels';
import { listReadoutCandidates } from './readoutLabels';
import { DOT_RADIUS_PX, selectSpotDots, type SpotDot } from './spotDots';
import { createPillCandidate, findTargetId, hasPill } from './spotLabels';

/** The track, markers, dots and labels above the water layer. */
export interface Annotations {
  /** Returns the frames of the labels other than pills, which arrows must leave clear. */
  draw(state: PageState, view: View, waterLayer: WaterLayer): ScreenRectangle[];
  /** Hit-tests what was drawn last. */
  findTargetId(screen: Point): string | null;
}

/** Bounds a frame's cost with thousands of spots. The remaining dots have no pill. */
const MAX_PILL_COUNT = 30;
/** On the scale of speeds in m/s. */
const WATER_COVER_COST = 0.1;
const EDGE_MARGIN_PX = 4;
const MARKER_SIZE_PX = 20;
const PIN_HEIGHT_PX = 48;

/** Depths would be misread among weather readouts, and contours are faint over a colour field. */
function hasDepthLabels({ hasReadouts, colorFields }: WaterLayer, view: View): boolean {
  return !hasReadouts && view.zoom >= (colorFields.length > 0 ? 12 : 10);
}

function getDotFrame({ screen }: SpotDot): ScreenRectangle {
  return createCenteredRectangle(screen, 2 * DOT_RADIUS_PX, 2 * DOT_RADIUS_PX);
}

function listMarkerFrames(state: PageState, view: View): ScreenRectangle[] {
  const getScreen = (position: Position): Point =>
    convertToScreen(view, convertPositionToWorld(position));
  const frames = [state.tappedPoint, state.userPosition]
    .filter((position) => position !== null)
    .map((position) =>
      createCenteredRectangle(getScreen(position), MARKER_SIZE_PX, MARKER_SIZE_PX),
    );
  if (state.draftPin) {
    const { x, y } = getScreen(state.draftPin);
    frames.push(createCenteredRectangle({ x, y: y - PIN_HEIGHT_PX / 2 }, 32, PIN_HEIGHT_PX));
  }
  return frames;
}

export function createAnnotations(
  parent: HTMLElement,
  baseMap: BaseMapData,
  isOnLand: LandTest,
): Annotations {
  const context = createOverlayContext(parent);
  const renderLabels = createLabelRenderer(parent);
  const listContourCandidates = createContourLabelSource(baseMap.contours, isOnLand);
  const getMeasurer = memoiseRecent(1, createLabelMeasurer);
  let dots: SpotDot[] = [];
  let labels: PlacedLabel[] = [];
  let previousZoomStep = 0;

  function updateLayout(state: PageState, view: View, waterLayer: WaterLayer): void {
    /** A pill goes over land if it can, and otherwise over the slowest water. */
    function getPillCost(screen: Point): number {
      const world = convertToWorld(view, screen);
      if (isOnLand(world)) return 0;
      const velocity = waterLayer.getVelocity(world);
      return WATER_COVER_COST + (velocity ? Math.hypot(velocity.eastMps, velocity.northMps) : 0);
    }

    const measureLabel = getMeasurer(state.layers.fontScale);
    const allDots = selectSpotDots(state.spots, state.selectedId, view);
    const leadingDots = allDots.slice(0, MAX_PILL_COUNT);
    const candidates = [
      ...leadingDots
        .filter((dot) => hasPill(dot, view.zoom))
        .map((dot) =>
          createPillCandidate(
            dot,
            waterLayer.formatValue(dot.spot) ?? undefined,
            measureLabel,
            getPillCost,
          ),
        ),
      ...listPlaceNameCandidates(baseMap.places, view, isOnLand, measureLabel),
      ...listReadoutCandidates(waterLayer, view, isOnLand, measureLabel),
      ...(hasDepthLabels(waterLayer, view) ? listContourCandidates(view, measureLabel) : []),
    ];
    const obstacles = [
      ...state.viewport.controlFrames,
      ...listMarkerFrames(state, view),
      ...leadingDots.map(getDotFrame),
    ];
    const area = getUncoveredArea(view, state.viewport);
    const space: LabelSpace = {
      area: { ...area, x: EDGE_MARGIN_PX, width: area.width - 2 * EDGE_MARGIN_PX },
      obstacles,
    };
    // Labels keep their sides through a pan, and choose again at each half zoom level.
    const zoomStep = Math.round(2 * view.zoom);
    labels = placeLabels(candidates, space, zoomStep === previousZoomStep ? labels : []);
    previousZoomStep = zoomStep;
    dots = allDots.filter(
      (dot) => !labels.some(({ frame }) => doRectanglesOverlap(getDotFrame(dot), frame)),
    );
  }

  return {
    draw(state, view, waterLayer) {
      updateLayout(state, view, waterLayer);
      const palette = PALETTES[state.layers.colorScheme];
      resetOverlay(context, view);
      drawTrack(context, view, state.trackSegments, palette);
      drawLeaderLines(context, dots, labels, palette);
      drawSpotDots(context, dots, view.zoom, palette);
      if (state.userPosition) drawUserPosition(context, view, state.userPosition, palette);
      if (state.tappedPoint) {
        const screen = convertToScreen(view, convertPositionToWorld(state.tappedPoint));
        drawTappedPoint(context, screen, palette);
      }
      renderLabels(labels, state.layers.fontScale);
      return labels.filter(({ targetId }) => targetId === undefined).map(({ frame }) => frame);
    },
    findTargetId: (screen) => findTargetId(screen, dots, labels),
  };
}
