import { proxy } from 'valtio';

import type { Position } from '@/prediction/geometry';

/**
 * The draggable pin that the map shows while Spot Edit is open. `spotId` is the stored spot that
 * the pin stands for, and is null for a new spot.
 */
export const draftPinStore = proxy<{ position: Position | null; spotId: string | null }>({
  position: null,
  spotId: null,
});

export function moveDraftPin({ lat, lon }: Position): void {
  draftPinStore.position = { lat, lon };
}

export function clearDraftPin(): void {
  draftPinStore.position = null;
  draftPinStore.spotId = null;
}
