import { proxy, ref } from 'valtio';

import type { Position } from '@/prediction/geometry';
import { clockStore } from '@/services/clockStore';

import type { MapUserPosition } from './protocol/messages';

interface MapMarkerState {
  tappedPosition: Position | null;
  userPosition: MapUserPosition | null;
  userPositionTimeMs: number;
}

export const mapMarkerStore = proxy<MapMarkerState>({
  tappedPosition: null,
  userPosition: null,
  userPositionTimeMs: 0,
});

export function setTappedPosition(position: Position | null): void {
  mapMarkerStore.tappedPosition = position && ref(position);
}

export function setUserPosition({ lat, lon }: Position, accuracyM: number | null): void {
  mapMarkerStore.userPosition = ref({ lat, lon, accuracyM });
  mapMarkerStore.userPositionTimeMs = clockStore.nowMs;
}
