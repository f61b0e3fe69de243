import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/ui/ActionButton';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingState } from '@/ui/LoadingState';
import { usePalette } from '@/ui/theme';

import type { MapViewport } from '../protocol/messages';
import type { MapPageStatus } from '../useMapPage';

interface MapStatusOverlayProps {
  status: MapPageStatus;
  padding: MapViewport['padding'];
  onRetry(): void;
}

export function MapStatusOverlay({
  status,
  padding,
  onRetry,
}: MapStatusOverlayProps): ReactElement | null {
  const palette = usePalette();
  if (status === 'drawn') return null;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        {
          backgroundColor: palette.deepWater,
          paddingTop: padding.top,
          paddingBottom: padding.bottom,
        },
      ]}
    >
      {status === 'loading' ? (
        <LoadingState message="Drawing the bays…" />
      ) : (
        <EmptyState
          icon="map"
          color="warning"
          title="The map could not be drawn"
          message="Slack times below are not affected."
        >
          <ActionButton label="Try again" onPress={onRetry} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { justifyContent: 'center' } });
