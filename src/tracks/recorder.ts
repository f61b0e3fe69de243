import { randomUUID } from 'expo-crypto';

import { addResumeListener } from '@/services/appLifecycle';
import type { LocationFix, LocationSource } from '@/services/locationSource';
import type { Services } from '@/services/services';
import { dismissStorageFault, reportStorageFault } from '@/storage/storageFaultStore';
import { createTaskQueue } from '@/storage/taskQueue';

import { announceRecordedPoint, setRecordedMapTrack } from './mapTrack';
import { type RecordingNotice, recordingStore } from './recordingStore';
import { isUsableFix, shouldRecordFix } from './sampling';
import {
  createTrackFiles,
  deletePointFile,
  deleteRecordingMarker,
  queuePoint,
  writeQueuedPoints,
} from './trackFiles';
import { createTrackPath, extendTrackPath, getLastPoint } from './trackPath';
import {
  readUnfinishedRecording,
  type Recording,
  recoverUnlistedTracks,
  RECOVERY_FAULT_MESSAGE,
} from './trackRecovery';
import { addTracks, summariseTrack } from './trackStore';

const WRITE_FAULT_MESSAGE =
  'Your latest track points could not be saved. Free some space on your phone and keep Bayturn running, so that they are not lost.';

/** Starts, fixes, stops and recovery run one at a time, in the order of their calls. */
const enqueue = createTaskQueue();
let recording: Recording | null = null;

function publishProgress(lastFixReceivedAtMs: number | null): void {
  const lastPoint = recording && getLastPoint(recording.path);
  recordingStore.progress = recording && {
    startTimeMs: recording.startTimeMs,
    distanceM: recording.path.distanceM,
    position: lastPoint ? { lat: lastPoint.lat, lon: lastPoint.lon } : null,
    lastFixReceivedAtMs,
  };
}

function setRecording(newRecording: Recording | null): void {
  recording = newRecording;
  publishProgress(null);
  setRecordedMapTrack(recording?.path ?? null);
}

async function savePoints({ fileStore }: Services): Promise<void> {
  try {
    await writeQueuedPoints(fileStore);
    dismissStorageFault(WRITE_FAULT_MESSAGE);
  } catch {
    reportStorageFault(WRITE_FAULT_MESSAGE);
  }
}

/** If the stop fails, the next fix finds no recording and stops the updates again. */
function stopUpdates({ locationSource }: Services): Promise<void> {
  return locationSource.stopUpdates().catch(() => undefined);
}

/** Resolves to false if the updates did not start. */
async function startUpdates({ locationSource }: Services): Promise<boolean> {
  try {
    const mode = await locationSource.startUpdates();
    recordingStore.notice = mode === 'foregroundOnly' ? 'foregroundOnly' : null;
    return true;
  } catch {
    return false;
  }
}

async function recordFixes(services: Services, fixes: LocationFix[]): Promise<void> {
  // In a launch without screens, nothing has been loaded yet.
  if (!recording) setRecording(await readUnfinishedRecording(services));
  if (!recording) return stopUpdates(services);

  const usableFixes = fixes.filter(isUsableFix);
  for (const fix of usableFixes) {
    if (!shouldRecordFix(getLastPoint(recording.path), fix)) continue;
    queuePoint(recording.trackId, fix);
    announceRecordedPoint(fix, extendTrackPath(recording.path, fix));
  }
  if (usableFixes.length > 0) publishProgress(services.clock.getTimeMs());
  await savePoints(services);
}

/** Ends the recording and lists its track. Resolves to the track's id, or null if it has no point. */
async function finishRecording(
  services: Services,
  { trackId, path }: Recording,
): Promise<string | null> {
  await stopUpdates(services);
  await savePoints(services);
  if (path.pointCount > 0) await addTracks([summariseTrack(trackId, path)]);
  setRecording(null);
  // Recovery at the next launch deletes a file that cannot be deleted now.
  await Promise.allSettled([
    deleteRecordingMarker(services.fileStore, trackId),
    path.pointCount === 0 && deletePointFile(services.fileStore, trackId),
  ]);
  return path.pointCount > 0 ? trackId : null;
}

/** Asks for permission. Resolves to the reason that recording is impossible, or null. */
async function requestLocationAccess(source: LocationSource): Promise<RecordingNotice | null> {
  if ((await source.requestPermission()) === 'denied') return 'permissionDenied';
  const availability = await source.getAvailability();
  if (availability === 'disabled') return 'locationDisabled';
  return availability === 'approximate' ? 'approximateLocation' : null;
}

async function beginRecording(services: Services): Promise<void> {
  recordingStore.notice = await requestLocationAccess(services.locationSource).catch(
    () => 'startFailed' as const,
  );
  if (recordingStore.notice) return;

  const newRecording = {
    trackId: randomUUID(),
    startTimeMs: services.clock.getTimeMs(),
    path: createTrackPath(),
  };
  const isCreated = await createTrackFiles(
    services.fileStore,
    newRecording.trackId,
    newRecording.startTimeMs,
  ).then(
    () => true,
    () => false,
  );
  if (isCreated && (await startUpdates(services))) {
    setRecording(newRecording);
  } else {
    await finishRecording(services, newRecording);
    recordingStore.notice = isCreated ? 'startFailed' : 'storageFull';
  }
}

/** The system may have ended the updates, or withdrawn the permission, while the app was away. */
async function continueRecording(services: Services): Promise<void> {
  if (!recording || (await startUpdates(services))) return;
  const trackId = await finishRecording(services, recording);
  recordingStore.notice = trackId ? 'interrupted' : 'startFailed';
}

async function recoverAtLaunch(services: Services): Promise<void> {
  setRecording(await readUnfinishedRecording(services));
  recordingStore.notice = null;
  await (recording ? continueRecording(services) : stopUpdates(services));
  if ((await recoverUnlistedTracks(services)) > 0) recordingStore.notice ??= 'interrupted';
}

function enqueueWithRecovery(task: () => Promise<void>): Promise<void> {
  return enqueue(task).catch(() => reportStorageFault(RECOVERY_FAULT_MESSAGE));
}

/** Call at module scope of the entry point, so that fixes are recorded in a launch without screens. */
export function registerFixHandler(services: Services): void {
  services.locationSource.setFixHandler((fixes) =>
    enqueueWithRecovery(() => recordFixes(services, fixes)),
  );
}

/** Recovers from a kill or a crash, and keeps a recording running. Returns a stop function. */
export function startRecorderTasks(services: Services): () => void {
  void enqueueWithRecovery(() => recoverAtLaunch(services));
  return addResumeListener(() => {
    void enqueue(async () => {
      await savePoints(services);
      await continueRecording(services);
    });
  });
}

/** A failure is published as `recordingStore.notice`. */
export function startRecording(services: Services): Promise<void> {
  return enqueue(async () => {
    if (!recording) await beginRecording(services);
  });
}

/** Resolves to the saved track's id, or to null if no point was recorded. */
export function stopRecording(services: Services): Promise<string | null> {
  return enqueue(async () => {
    if (!recording) return null;
    const trackId = await finishRecording(services, recording);
    recordingStore.notice = trackId ? null : 'noPoints';
    return trackId;
  });
}
