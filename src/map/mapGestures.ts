import { router } from 'expo-router';

import type { Position } from '@/prediction/geometry';
import { draftPinStore, moveDraftPin } from '@/spots/draftPinStore';
import { playDropHaptic } from '@/ui/haptics';
import { returnToMap } from '@/ui/sheetNavigation';

import { setTappedPosition } from './mapMarkerStore';

/** A sheet opened from the map takes the place of one that is already over it. */
function openSheet(pathname: string, params: Record<string, string>): void {
  if (router.canGoBack()) router.replace({ pathname, params });
  else router.push({ pathname, params });
}

export function openNewSpot({ lat, lon }: Position): void {
  setTappedPosition(null);
  openSheet('/spot-edit', { lat: lat.toFixed(6), lon: lon.toFixed(6) });
}

export function handleMapTap(position: Position, targetId: string | null, isOnLand: boolean): void {
  // Leaving Spot Edit would discard what the user has typed.
  if (draftPinStore.isEditing) return;
  setTappedPosition(targetId || isOnLand ? null : position);
  if (targetId) openSheet('/site/[id]', { id: targetId });
  else if (router.canGoBack()) returnToMap();
}

export function handleMapLongPress(position: Position): void {
  playDropHaptic();
  if (draftPinStore.isEditing) moveDraftPin(position);
  else openNewSpot(position);
}
