import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import { formatDuration } from '@/time/formatTime';

/** "4:07" or "1:04:07". */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** "40 s", "37 min" or "2 h 37 min". */
export function formatTrackDuration(durationMs: number): string {
  return durationMs < MINUTE_MS
    ? `${Math.floor(durationMs / SECOND_MS)} s`
    : formatDuration(durationMs);
}
