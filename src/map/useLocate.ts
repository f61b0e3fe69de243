import { useState } from 'react';

import { isInsideBays } from '@/prediction/geometry';
import { useServices } from '@/services/services';

import { setUserPosition } from './mapMarkerStore';
import type { SendMessage } from './useMapPage';

export type LocateFailure = 'denied' | 'unavailable' | 'outside';

interface Locate {
  isLocating: boolean;
  failure: LocateFailure | null;
  locateUser(): void;
  dismissFailure(): void;
}

const LOCATE_MIN_ZOOM = 12;

export function useLocate(send: SendMessage): Locate {
  const { locationSource } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocateFailure | null>(null);

  async function centerOnUser(): Promise<LocateFailure | null> {
    if ((await locationSource.requestPermission()) === 'denied') return 'denied';
    const { lat, lon, accuracyM } = await locationSource.getCurrentFix();
    setUserPosition({ lat, lon }, Number.isFinite(accuracyM) ? accuracyM : null);
    if (!isInsideBays({ lat, lon })) return 'outside';
    send({ type: 'centerOn', position: { lat, lon }, minZoom: LOCATE_MIN_ZOOM });
    return null;
  }

  function locateUser(): void {
    setFailure(null);
    setIsLocating(true);
    centerOnUser()
      .then(setFailure, () => setFailure('unavailable'))
      .finally(() => setIsLocating(false));
  }

  return { isLocating, failure, locateUser, dismissFailure: () => setFailure(null) };
}
