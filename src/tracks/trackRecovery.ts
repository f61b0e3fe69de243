import type { Services } from '@/services/services';
import { reportStorageFault } from '@/storage/storageFaultStore';
import { HOUR_MS } from '@/time/durations';

import {
  deletePointFile,
  deleteRecordingMarker,
  listTrackFiles,
  readRecordingStartMs,
  readTrackPath,
} from './trackFiles';
import { getLastPoint, type TrackPath } from './trackPath';
import { addTracks, summariseTrack, type Track, tracksRecord } from './trackStore';

export interface Recording {
  trackId: string;
  startTimeMs: number;
  path: TrackPath;
}

/** After a longer interruption the trip is taken to be over, and recording does not restart. */
const MAX_INTERRUPTION_MS = 2 * HOUR_MS;

export const RECOVERY_FAULT_MESSAGE =
  'A recorded track could not be read. It has been kept, and Bayturn will try again next time.';

/**
 * Reads the recording that an earlier process left unfinished. One that is too old to continue is
 * ended, and `recoverUnlistedTracks` then finds it. Rejects if a file cannot be read.
 */
export async function readUnfinishedRecording({
  fileStore,
  clock,
}: Services): Promise<Recording | null> {
  const { trackIds, recordingIds } = await listTrackFiles(fileStore);
  const listedIds = new Set(tracksRecord.state.value.map(({ id }) => id));
  let recording: Recording | null = null;
  for (const trackId of recordingIds) {
    if (!recording && trackIds.includes(trackId) && !listedIds.has(trackId)) {
      const startTimeMs = await readRecordingStartMs(fileStore, trackId);
      const path = await readTrackPath(fileStore, trackId);
      const interruptionMs = clock.getTimeMs() - (getLastPoint(path)?.timeMs ?? startTimeMs);
      if (startTimeMs > 0 && Math.abs(interruptionMs) <= MAX_INTERRUPTION_MS) {
        recording = { trackId, startTimeMs, path };
        continue;
      }
    }
    await deleteRecordingMarker(fileStore, trackId);
  }
  return recording;
}

/** Adds every ended track whose points are on disk but which the list lacks. Resolves to the count. */
export async function recoverUnlistedTracks({ fileStore }: Services): Promise<number> {
  const { trackIds, recordingIds } = await listTrackFiles(fileStore);
  const knownIds = new Set([...recordingIds, ...tracksRecord.state.value.map(({ id }) => id)]);
  const tracks: Track[] = [];
  for (const trackId of trackIds.filter((id) => !knownIds.has(id))) {
    try {
      const path = await readTrackPath(fileStore, trackId);
      if (path.pointCount > 0) tracks.push(summariseTrack(trackId, path));
      else await deletePointFile(fileStore, trackId);
    } catch {
      reportStorageFault(RECOVERY_FAULT_MESSAGE);
    }
  }
  if (tracks.length > 0) await addTracks(tracks);
  return tracks.length;
}
