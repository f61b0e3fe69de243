import { proxy } from 'valtio';

import type { Position } from '@/prediction/geometry';

interface DraftPin {
  /** True while Spot Edit is open, even before it has a position. */
  isEditing: boolean;
  position: Position | null;
  /** The stored spot that the pin stands for. Null for a new spot. */
  spotId: string | null;
}

/** The draggable pin that the map shows while Spot Edit is open. */
export const draftPinStore = proxy<DraftPin>({ isEditing: false, position: null, spotId: null });

export function startDraftPin(spotId: string | null): void {
  Object.assign(draftPinStore, { isEditing: true, position: null, spotId });
}

export function moveDraftPin({ lat, lon }: Position): void {
  draftPinStore.position = { lat, lon };
}

export function clearDraftPin(): void {
  Object.assign(draftPinStore, { isEditing: false, position: null, spotId: null });
}
