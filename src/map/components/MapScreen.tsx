import { useSegments } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsInForeground } from '@/services/appLifecycle';
import { useServices } from '@/services/services';
import { getSheetLayout } from '@/ui/sheetLayouts';
import { GUTTER, usePalette } from '@/ui/theme';

import { useLocate } from '../useLocate';
import { useMapPage } from '../useMapPage';
import { useMapViewport } from '../useMapViewport';
import { BottomButtons } from './BottomButtons';
import { MapCard } from './card/MapCard';
import { LocateNotice } from './LocateNotice';
import { MapPageSync } from './MapPageSync';
import { MapStatusOverlay } from './MapStatusOverlay';
import { TopControls } from './TopControls';

const MAX_CARD_WIDTH = 480;

export function MapScreen(): ReactElement {
  const { MapHost } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isInForeground = useIsInForeground();
  const topStackIndex = useNavigationState(({ index }) => index);
  const sheetLayout = getSheetLayout(useSegments().join('/') || 'index', topStackIndex);
  const { viewport, handleTopLayout, handleCardLayout } = useMapViewport(sheetLayout);
  const { hostRef, status, readyCount, restartCount, sendMessage, receiveText, restartPage } =
    useMapPage();
  const { isLocating, failure, locateUser, dismissFailure } = useLocate(sendMessage);
  const isMapInteractive = sheetLayout?.isMapInteractive ?? true;

  return (
    <View style={[styles.screen, { backgroundColor: palette.deepWater }]}>
      <MapHost key={restartCount} ref={hostRef} onMessage={receiveText} />
      {readyCount > 0 && (
        <MapPageSync
          key={`sync-${readyCount}`}
          send={sendMessage}
          viewport={viewport}
          isActive={isInForeground && isMapInteractive}
        />
      )}
      <MapStatusOverlay status={status} padding={viewport.padding} onRetry={restartPage} />
      {isMapInteractive && (
        <View
          onLayout={handleTopLayout}
          style={[styles.top, { paddingTop: Math.max(insets.top + 4, GUTTER) }]}
        >
          <TopControls isSheetOpen={sheetLayout !== null}>
            {failure && <LocateNotice failure={failure} onDismiss={dismissFailure} />}
          </TopControls>
        </View>
      )}
      {!sheetLayout && (
        <View style={styles.bottom}>
          <BottomButtons isLocating={isLocating} onLocate={locateUser} />
          <View
            onLayout={handleCardLayout}
            style={[styles.card, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}
          >
            <MapCard />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: {
    position: 'absolute',
    top: 0,
    width: '100%',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  bottom: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'box-none' },
  card: {
    width: '100%',
    maxWidth: MAX_CARD_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
});
