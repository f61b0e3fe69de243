import { z } from 'zod';

import { getPlanarDistanceM, type Position } from '@/prediction/geometry';
import { SITES } from '@/prediction/sites';
import type { FileStore } from '@/services/fileStore';
import { reportStorageFault } from '@/storage/storageFaultStore';
import { createStoredRecord } from '@/storage/storedRecord';

import { createThumbnail } from './thumbnail';
import { deletePointFile } from './trackFiles';
import { getDrawnSegments, type TrackPath } from './trackPath';

const trackSchema = z.object({
  id: z.string(),
  name: z.string(),
  startTimeMs: z.number(),
  durationMs: z.number(),
  distanceM: z.number(),
  thumbnail: z.array(z.number()),
});

export type Track = z.infer<typeof trackSchema>;

/** Finished tracks, newest first. All but the names can be rebuilt from the point files. */
export const tracksRecord = createStoredRecord<Track[]>({
  key: 'tracks',
  version: 1,
  schema: z.array(trackSchema),
  defaultValue: [],
  label: 'track details',
});

const NEARBY_SITE_DISTANCE_M = 4000;

function createDefaultName(start: Position): string {
  const [nearestSite] = [...SITES].sort(
    (first, second) => getPlanarDistanceM(start, first) - getPlanarDistanceM(start, second),
  );
  return getPlanarDistanceM(start, nearestSite) <= NEARBY_SITE_DISTANCE_M
    ? `Track near ${nearestSite.name}`
    : 'Track';
}

/** `path` must have a point. */
export function summariseTrack(id: string, path: TrackPath): Track {
  const [[start]] = getDrawnSegments(path, 1);
  return {
    id,
    name: createDefaultName(start),
    startTimeMs: path.segments[0][0].timeMs,
    durationMs: path.durationMs,
    distanceM: Math.round(path.distanceM),
    thumbnail: createThumbnail(path),
  };
}

/** Lists `newTracks` even if the write fails, since the next launch recovers them from their files. */
export async function addTracks(newTracks: Track[]): Promise<void> {
  await tracksRecord.apply((tracks) => {
    const listedIds = new Set(tracks.map(({ id }) => id));
    return [...tracks, ...newTracks.filter(({ id }) => !listedIds.has(id))].sort(
      (first, second) => second.startTimeMs - first.startTimeMs,
    );
  });
}

export function saveTrackName(trackId: string, name: string): Promise<boolean> {
  return tracksRecord.save((tracks) =>
    tracks.map((track) => (track.id === trackId ? { ...track, name } : track)),
  );
}

/** Deletes the points first: that frees space on a full disk, and recovery cannot restore the track. */
export async function removeTrack(fileStore: FileStore, trackId: string): Promise<boolean> {
  try {
    await deletePointFile(fileStore, trackId);
  } catch {
    reportStorageFault('That track could not be deleted. Please try again.');
    return false;
  }
  await tracksRecord.apply((tracks) => tracks.filter(({ id }) => id !== trackId));
  return true;
}
