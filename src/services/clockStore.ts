import { proxy, useSnapshot } from 'valtio';

import { SECOND_MS } from '@/time/durations';
import { floorToMinute } from '@/time/melbourneTime';

import { addResumeListener } from './appLifecycle';
import type { Clock } from './services';

/** `nowMs` is floored to the minute, so its subscribers update once a minute. */
export const clockStore = proxy({ nowMs: 0 });

/** Keeps `clockStore` current, also after a resume or a clock change. Returns a stop function. */
export function startClock(clock: Clock): () => void {
  function updateNow(): void {
    clockStore.nowMs = floorToMinute(clock.getTimeMs());
  }
  updateNow();
  const timer = setInterval(updateNow, SECOND_MS);
  const stopResumeListener = addResumeListener(updateNow);
  return () => {
    clearInterval(timer);
    stopResumeListener();
  };
}

export function useNowMs(): number {
  return useSnapshot(clockStore).nowMs;
}
