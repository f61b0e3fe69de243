import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { SheetFrameProps, SheetHost } from '@/services/sheetHost';
import { closeSheet } from '@/ui/sheetNavigation';
import { MAX_CONTENT_WIDTH, RADII, usePalette } from '@/ui/theme';

// The router covers the map with the sheet's screen. This lets the map show and take input.
const PASS_THROUGH_CSS = `
  div:has([id^="sheet-frame"]):not(:has(iframe)) {
    pointer-events: none !important;
    background: transparent !important;
  }`;

// react-native-web ignores `thumbColor` while a switch is on.
const SWITCH_THUMB_CSS = `div:has(+ input[role="switch"]) { background: white !important; }`;

/** Draws a form sheet. A press on the grabber moves to the next detent. */
function BrowserSheetFrame({ layout, children }: SheetFrameProps): ReactElement {
  const palette = usePalette();
  const isFocused = useIsFocused();
  const [detentIndex, setDetentIndex] = useState(layout.initialDetentIndex);
  const isDimmed = !layout.isMapInteractive || detentIndex > 0;
  return (
    <View style={[styles.screen, !isFocused && styles.hidden]}>
      <style>{PASS_THROUGH_CSS + SWITCH_THUMB_CSS}</style>
      {isDimmed && (
        <Pressable
          aria-hidden
          onPress={closeSheet}
          style={[styles.scrim, { backgroundColor: palette.scrim }]}
        />
      )}
      <View
        id="sheet-frame"
        style={[
          styles.sheet,
          { height: `${layout.detents[detentIndex] * 96}%`, backgroundColor: palette.sheet },
        ]}
      >
        {children}
        <Pressable
          role="button"
          aria-label="Resize sheet"
          onPress={() => setDetentIndex((detentIndex + 1) % layout.detents.length)}
          style={styles.grabberTarget}
        >
          <View style={[styles.grabber, { backgroundColor: palette.secondaryText }]} />
        </Pressable>
      </View>
    </View>
  );
}

export const browserSheetHost: SheetHost = {
  presentation: 'transparentModal',
  Frame: BrowserSheetFrame,
};

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  hidden: { display: 'none' },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'auto' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    pointerEvents: 'auto',
    borderTopLeftRadius: RADII.floating,
    borderTopRightRadius: RADII.floating,
    boxShadow: '0 -2px 20px rgba(0, 0, 0, 0.2)',
  },
  grabberTarget: {
    position: 'absolute',
    alignSelf: 'center',
    paddingVertical: 7,
    paddingHorizontal: 60,
  },
  grabber: { width: 36, height: 5, borderRadius: 3, opacity: 0.4 },
});
