import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useServices } from '@/services/services';
import { GlassSurface } from '@/ui/GlassSurface';
import { playDropHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { MIN_TOUCH_SIZE, RADII, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { focusMapOnTrack } from '../mapTrack';
import { startRecording } from '../recorder';
import { recordingStore } from '../recordingStore';

/** Starts a recording. During one, it brings the track into view. */
export function RecordButton(): ReactElement {
  const services = useServices();
  const palette = usePalette();
  const isRecording = useSnapshot(recordingStore).progress !== null;

  function handleStart(): void {
    playDropHaptic();
    void startRecording(services);
  }

  return (
    <GlassSurface style={styles.surface}>
      {isRecording ? (
        <Touchable aria-label="Show my track" onPress={focusMapOnTrack} style={styles.button}>
          <Icon name="scan-outline" size={26} />
          <View style={[styles.dot, styles.overlaidDot, { backgroundColor: palette.track }]} />
        </Touchable>
      ) : (
        <Touchable aria-label="Record a track" onPress={handleStart} style={styles.button}>
          <View style={[styles.ring, { borderColor: palette.text }]}>
            <View style={[styles.dot, { backgroundColor: palette.track }]} />
          </View>
        </Touchable>
      )}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'flex-start', borderRadius: MIN_TOUCH_SIZE / 2 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 3, borderWidth: 2, borderRadius: RADII.pill },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  overlaidDot: { position: 'absolute' },
});
