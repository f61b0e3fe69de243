import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { recordingStore } from '../recordingStore';
import { RecordingCard } from './RecordingCard';
import { RecordingNoticeCard } from './RecordingNoticeCard';

/** The running recording, and the recorder's latest notice. Null when there is neither. */
export function RecordingOverlay(): ReactElement | null {
  const { progress, notice } = useSnapshot(recordingStore);
  if (!progress && !notice) return null;
  return (
    <View style={styles.overlay}>
      {progress && <RecordingCard progress={progress} />}
      {notice && <RecordingNoticeCard notice={notice} />}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { alignSelf: 'stretch', gap: 8 } });
