import { type ReactElement, useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { MAX_GPX_MEGABYTES, MAX_GPX_POINT_COUNT } from '@/gpx/gpxLimits';
import type { GpxWaypoint } from '@/gpx/gpxWriter';
import type { ImportedFile } from '@/services/fileImporter';
import { useServices } from '@/services/services';
import { ActionButton } from '@/ui/ActionButton';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingState } from '@/ui/LoadingState';

import type { ImportCandidate } from '../importCandidates';
import {
  type ImportStep,
  importStore,
  pickImportFile,
  readImportFile,
  resetImport,
  setImportStep,
} from '../importStore';
import { ImportOutcome } from './ImportOutcome';
import { ImportReview } from './ImportReview';

const NO_CANDIDATES: ImportCandidate[] = [];

/** The second callback runs after the frame that follows the current commit has been drawn. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}

function ReadingState({ file }: { file: ImportedFile }): ReactElement {
  useEffect(() => {
    let isCurrent = true;
    void waitForPaint()
      .then(() => readImportFile(file))
      .then((step) => isCurrent && setImportStep(step));
    return () => {
      isCurrent = false;
    };
  }, [file]);
  return <LoadingState message="Reading your file…" />;
}

export function ImportSheet(): ReactElement {
  const services = useServices();
  // The step is held by `ref`, so the snapshot contains the original object.
  const step = useSnapshot(importStore).step as ImportStep;
  useEffect(() => resetImport, []);

  const { fileName } = step;
  const candidates = step.status === 'reviewing' ? step.candidates : NO_CANDIDATES;

  function showOutcome(waypoints: GpxWaypoint[]): void {
    // The sheet may have closed, or received another file, during the write.
    if (importStore.step !== step) return;
    const skippedCount = candidates.length - waypoints.length;
    setImportStep({ status: 'imported', fileName, waypoints, skippedCount });
  }

  return (
    <ImportReview
      title="Import GPX"
      subtitle={fileName ?? undefined}
      candidates={candidates}
      onImported={showOutcome}
    >
      {step.status === 'idle' && (
        <EmptyState
          icon="download-outline"
          title="Bring your marks"
          message={`Choose a GPX file from your chartplotter or another app, with up to ${MAX_GPX_POINT_COUNT} points and ${MAX_GPX_MEGABYTES} MB. You pick which to keep.`}
        >
          <ActionButton label="Choose a file" onPress={() => pickImportFile(services)} />
        </EmptyState>
      )}
      {step.status === 'reading' && <ReadingState file={step.file} />}
      {step.status === 'failed' && (
        <EmptyState
          icon="alert"
          color="danger"
          title={step.message.replace('. ', '.\n')}
          message={step.advice}
        >
          <ActionButton label="Choose another file" onPress={() => pickImportFile(services)} />
        </EmptyState>
      )}
      {step.status === 'imported' && (
        <ImportOutcome waypoints={step.waypoints} skippedCount={step.skippedCount} />
      )}
    </ImportReview>
  );
}
