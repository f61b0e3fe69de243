import type { AppMessage, MapLayers, MapUserPosition, MapViewport } from '@/map/protocol/messages';
import type { Position } from '@/prediction/geometry';
import type { WeatherGrid } from '@/prediction/weather/weatherGrid';

import { convertPositionToWorld, type Point } from './geometry/mercator';
import { prepareSpots, type ProjectedSpot } from './labels/spotDots';

/** What the app has asked the page to show. */
export interface PageState {
  layers: MapLayers;
  /** Null until the app sends an instant. The page never reads the clock. */
  timeMs: number | null;
  weatherGrid: WeatherGrid | null;
  spots: ProjectedSpot[];
  selectedId: string | null;
  draftPin: Position | null;
  tappedPoint: Position | null;
  userPosition: MapUserPosition | null;
  /** In world coordinates. */
  trackSegments: Point[][];
  viewport: MapViewport;
  isActive: boolean;
}

export function createPageState(): PageState {
  return {
    layers: {
      currentMode: 'arrows',
      isSeabedVisible: false,
      areDryingBanksVisible: false,
      weatherLayer: 'none',
      colorScheme: 'light',
      isMotionReduced: false,
      speedUnit: 'kn',
      fontScale: 1,
    },
    timeMs: null,
    weatherGrid: null,
    spots: [],
    selectedId: null,
    draftPin: null,
    tappedPoint: null,
    userPosition: null,
    trackSegments: [],
    viewport: { padding: { top: 0, bottom: 0 }, controlFrames: [] },
    isActive: true,
  };
}

/** Updates `state` in place. Camera commands leave it unchanged. */
export function applyMessage(state: PageState, message: AppMessage): void {
  switch (message.type) {
    case 'setLayers':
      state.layers = message.layers;
      break;
    case 'setCurrentField':
      state.timeMs = message.timeMs;
      break;
    case 'setWeather':
      state.weatherGrid = message.grid;
      break;
    case 'setSpots':
      state.spots = prepareSpots(message.spots);
      break;
    case 'setSelectedSpot':
      state.selectedId = message.id;
      break;
    case 'setDraftPin':
      state.draftPin = message.position;
      break;
    case 'setTappedPoint':
      state.tappedPoint = message.position;
      break;
    case 'setUserPosition':
      state.userPosition = message.position;
      break;
    case 'setTrack':
      state.trackSegments = message.segments.map((segment) => segment.map(convertPositionToWorld));
      break;
    case 'appendTrackPoint': {
      const segments = state.trackSegments;
      if (message.isSegmentStart || segments.length === 0) segments.push([]);
      segments[segments.length - 1].push(convertPositionToWorld(message.position));
      break;
    }
    case 'setViewport':
      state.viewport = message.viewport;
      break;
    case 'setActive':
      state.isActive = message.isActive;
      break;
  }
}
