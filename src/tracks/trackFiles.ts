import type { FileStore } from '@/services/fileStore';
import type { LocationFix } from '@/services/locationSource';
import { forEachYielding } from '@/time/forEachYielding';

import { formatPointLine, parsePointLine } from './pointLines';
import { isUsableFix } from './sampling';
import { createTrackPath, extendTrackPath, type TrackPath } from './trackPath';

// Each track has an append-only point file. While it is being recorded it also has a marker file
// that holds its start time. Ending a recording only deletes the marker, which a full disk allows.
const POINTS_EXTENSION = '.points';
const MARKER_EXTENSION = '.recording';
const PARSE_BATCH_SIZE = 500;

/** Lines that are not on disk yet, by track id. They remain here while writes fail. */
const pendingLinesByTrackId = new Map<string, string[]>();

export async function listTrackFiles(
  fileStore: FileStore,
): Promise<{ trackIds: string[]; recordingIds: string[] }> {
  const fileNames = await fileStore.listFileNames();
  const getIds = (extension: string): string[] =>
    fileNames
      .filter((name) => name.endsWith(extension))
      .map((name) => name.slice(0, -extension.length));
  return { trackIds: getIds(POINTS_EXTENSION), recordingIds: getIds(MARKER_EXTENSION) };
}

export async function createTrackFiles(
  fileStore: FileStore,
  trackId: string,
  startTimeMs: number,
): Promise<void> {
  await fileStore.appendText(trackId + POINTS_EXTENSION, '');
  await fileStore.appendText(trackId + MARKER_EXTENSION, String(startTimeMs));
}

/** Resolves to NaN, or to a time long past, if the marker is damaged. */
export async function readRecordingStartMs(fileStore: FileStore, trackId: string): Promise<number> {
  return Number(await fileStore.readText(trackId + MARKER_EXTENSION));
}

export function deleteRecordingMarker(fileStore: FileStore, trackId: string): Promise<void> {
  return fileStore.deleteFile(trackId + MARKER_EXTENSION);
}

export async function deletePointFile(fileStore: FileStore, trackId: string): Promise<void> {
  await fileStore.deleteFile(trackId + POINTS_EXTENSION);
  pendingLinesByTrackId.delete(trackId);
}

export function queuePoint(trackId: string, point: LocationFix): void {
  const lines = pendingLinesByTrackId.get(trackId) ?? [];
  lines.push(formatPointLine(point));
  pendingLinesByTrackId.set(trackId, lines);
}

/** Rejects at the first failed write, and keeps that point and the later ones for the next call. */
export async function writeQueuedPoints(fileStore: FileStore): Promise<void> {
  for (const [trackId, lines] of pendingLinesByTrackId) {
    // One line for each write, so that a retry after a partial write repeats no whole line.
    while (lines.length > 0) {
      await fileStore.appendText(trackId + POINTS_EXTENSION, lines[0]);
      lines.shift();
    }
    pendingLinesByTrackId.delete(trackId);
  }
}

/** Includes queued points, and skips damaged lines. Rejects if the file cannot be read. */
export async function readTrackPath(fileStore: FileStore, trackId: string): Promise<TrackPath> {
  const pendingText = pendingLinesByTrackId.get(trackId)?.join('') ?? '';
  const text = (await fileStore.readText(trackId + POINTS_EXTENSION)) + pendingText;
  const path = createTrackPath();
  await forEachYielding(text.split('\n'), PARSE_BATCH_SIZE, (line) => {
    const point = parsePointLine(line);
    if (point && isUsableFix(point)) extendTrackPath(path, point);
  });
  return path;
}
