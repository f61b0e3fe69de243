import { proxy, ref } from 'valtio';

import type { Bounds, Position } from '@/prediction/geometry';

export type MapFocus = { position: Position; targetId?: string } | { bounds: Bounds };

/** Lets any feature move the map without importing it. The map screen subscribes. */
export const mapFocusStore = proxy<{ focus: MapFocus | null }>({ focus: null });

/** Brings `focus` into the part of the map that no sheet covers, and highlights `targetId`. */
export function focusMap(focus: MapFocus): void {
  mapFocusStore.focus = ref(focus);
}

export function clearMapFocus(): void {
  mapFocusStore.focus = null;
}
