import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services';
import { ActionButton } from '@/ui/ActionButton';
import { Callout } from '@/ui/Callout';

import { shareTrack } from '../shareTrack';
import { removeTrack, type Track } from '../trackStore';
import type { TrackPathState } from '../useViewedTrackPath';

interface TrackActionsProps {
  track: Track;
  pathState: TrackPathState;
  onRename(): void;
}

export function TrackActions({ track, pathState, onRename }: TrackActionsProps): ReactElement {
  const { fileSharer, fileStore, systemUi } = useServices();
  const [exportStatus, setExportStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  function handleExport(): void {
    if (pathState.status !== 'ready') return;
    setExportStatus('busy');
    shareTrack(fileSharer, track, pathState.path).then(
      () => setExportStatus('idle'),
      () => setExportStatus('failed'),
    );
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await systemUi.requestConfirmation({
      title: 'Delete this track?',
      message: `“${track.name}” will be deleted from this phone. This cannot be undone.`,
      confirmLabel: 'Delete track',
    });
    if (isConfirmed && (await removeTrack(fileStore, track.id))) router.replace('/tracks');
  }

  return (
    <View style={styles.actions}>
      {exportStatus === 'failed' && (
        <Callout
          tone="error"
          message="The track could not be exported. Check that your phone has free space, then try again."
        />
      )}
      <ActionButton
        icon="share-outline"
        label={pathState.status === 'loading' ? 'Loading track' : 'Export GPX'}
        isBusy={pathState.status === 'loading' || exportStatus === 'busy'}
        isDisabled={pathState.status === 'failed'}
        onPress={handleExport}
      />
      <View style={styles.row}>
        <ActionButton
          kind="secondary"
          icon="create-outline"
          label="Rename"
          onPress={onRename}
          style={styles.button}
        />
        <ActionButton
          kind="destructive"
          icon="trash-outline"
          label="Delete"
          onPress={() => void handleDelete()}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1 },
});
