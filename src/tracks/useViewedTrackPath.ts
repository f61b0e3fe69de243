import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';
import { clearMapFocus } from '@/ui/mapFocusStore';

import { focusMapOnTrack, setViewedMapTrack } from './mapTrack';
import { readTrackPath } from './trackFiles';
import type { TrackPath } from './trackPath';

export type TrackPathState =
  { status: 'loading' } | { status: 'ready'; path: TrackPath } | { status: 'failed' };

/** Reads a track's points and shows them on the map until unmount. Also returns a retry function. */
export function useViewedTrackPath(trackId: string): [TrackPathState, () => void] {
  const { fileStore } = useServices();
  const [state, setState] = useState<TrackPathState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    readTrackPath(fileStore, trackId).then(
      (path) => {
        if (!isCurrent) return;
        setState(path.pointCount > 0 ? { status: 'ready', path } : { status: 'failed' });
        setViewedMapTrack(path);
        focusMapOnTrack();
      },
      () => isCurrent && setState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
      setViewedMapTrack(null);
      clearMapFocus();
    };
  }, [fileStore, trackId, attemptCount]);

  function retry(): void {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return [state, retry];
}
