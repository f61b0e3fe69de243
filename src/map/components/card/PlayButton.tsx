import { type ReactElement, useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { useIsInForeground } from '@/services/appLifecycle';
import { MINUTE_MS } from '@/time/durations';
import { IconButton } from '@/ui/IconButton';

import { mapTimeStore, setIsPlaying, stepMapTime } from '../../mapTimeStore';

const FRAME_INTERVAL_MS = 66;
const FRAME_STEP_MS = 5 * MINUTE_MS;

export function PlayButton(): ReactElement {
  const { isPlaying } = useSnapshot(mapTimeStore);
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isPlaying || !isInForeground) return undefined;
    const timer = setInterval(() => stepMapTime(FRAME_STEP_MS), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, isInForeground]);

  // The button unmounts when a sheet covers the card.
  useEffect(() => () => setIsPlaying(false), []);

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      background="fill"
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}
