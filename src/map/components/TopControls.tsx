import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from '@/tracks/components/RecordButton';
import { RecordingOverlay } from '@/tracks/components/RecordingOverlay';
import { StorageFaultNotice } from '@/ui/StorageFaultNotice';
import { MAX_CONTENT_WIDTH } from '@/ui/theme';

import { ForecastNotice } from './ForecastNotice';
import { MapLegend } from './legend/MapLegend';
import { OtherTimeBanner } from './OtherTimeBanner';

interface TopControlsProps {
  /** A sheet shows storage faults in its own header. */
  isSheetOpen: boolean;
  children: ReactNode;
}

export function TopControls({ isSheetOpen, children }: TopControlsProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <RecordButton />
        <MapLegend />
      </View>
      <View style={styles.notices}>
        <OtherTimeBanner />
        <RecordingOverlay />
        <ForecastNotice />
        {!isSheetOpen && <StorageFaultNotice />}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  notices: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 8,
    paddingTop: 8,
    pointerEvents: 'box-none',
  },
});
