import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Target } from '@/spots/targets';
import { clearMapFocus, focusMap, mapFocusStore } from '@/ui/mapFocusStore';

/** Keeps `target` in view on the map while this sheet is the top one. */
export function useTargetFocus({ id, lat, lon }: Target): void {
  useFocusEffect(
    useCallback(() => {
      const focus = { position: { lat, lon }, targetId: id };
      focusMap(focus);
      return () => {
        // The next sheet may have set its own focus already.
        if (mapFocusStore.focus === focus) clearMapFocus();
      };
    }, [id, lat, lon]),
  );
}
