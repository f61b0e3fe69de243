import { router } from 'expo-router';
import { proxy, ref } from 'valtio';

import { checkGpxSize, GpxError } from '@/gpx/gpxLimits';
import { readGpxPoints } from '@/gpx/gpxReader';
import type { GpxWaypoint } from '@/gpx/gpxWriter';
import type { ImportedFile } from '@/services/fileImporter';
import type { Services } from '@/services/services';

import { createImportCandidates, type ImportCandidate } from './importCandidates';
import { spotsRecord } from './spotStore';

export type ImportStep = { fileName: string | null } & (
  | { status: 'idle' }
  | { status: 'reading'; file: ImportedFile }
  | { status: 'failed'; message: string; advice: string }
  | { status: 'reviewing'; candidates: ImportCandidate[] }
  | { status: 'imported'; waypoints: GpxWaypoint[]; skippedCount: number }
);

const IDLE_STEP: ImportStep = { status: 'idle', fileName: null };

const ACCESS_FAILURE = {
  message: 'This file could not be opened.',
  advice: 'Save it to your phone first, then choose it here.',
};

/** What the import sheet shows. `step` is immutable and is replaced whole. */
export const importStore = proxy<{ step: ImportStep }>({ step: ref(IDLE_STEP) });

export function setImportStep(step: ImportStep): void {
  importStore.step = ref(step);
}

export function resetImport(): void {
  setImportStep(IDLE_STEP);
}

function openImportSheet(step: ImportStep): void {
  setImportStep(step);
  router.navigate('/import');
}

/** Shows the progress state. The sheet calls `readImportFile` once that is drawn. */
export function openImportFile(file: ImportedFile): void {
  openImportSheet({ status: 'reading', fileName: file.name, file });
}

export async function pickImportFile({ fileImporter }: Services): Promise<void> {
  try {
    const file = await fileImporter.pickFile();
    if (file) openImportFile(file);
  } catch {
    openImportSheet({ status: 'failed', fileName: null, ...ACCESS_FAILURE });
  }
}

/** Resolves to the step that follows "reading". Parsing blocks the JavaScript thread. */
export async function readImportFile(file: ImportedFile): Promise<ImportStep> {
  try {
    checkGpxSize(file.getSizeBytes());
    const points = readGpxPoints(await file.readBytes());
    const candidates = createImportCandidates(points, spotsRecord.state.value);
    return { status: 'reviewing', fileName: file.name, candidates };
  } catch (error) {
    const { message, advice } = error instanceof GpxError ? error : ACCESS_FAILURE;
    return { status: 'failed', fileName: file.name, message, advice };
  } finally {
    file.release();
  }
}
