import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { useIsAllowed } from '@/billing/entitlementStore';
import { getPredictionPoint } from '@/prediction/predictionPoint';
import { getTidalModel } from '@/services/tidalModelStore';
import { Divider } from '@/ui/Divider';
import { GlassSurface } from '@/ui/GlassSurface';
import { GUTTER } from '@/ui/theme';

import { mapMarkerStore } from '../../mapMarkerStore';
import { useFeaturedSite } from '../../useFeaturedSite';
import { useIsShortScreen } from '../../useIsShortScreen';
import { useVisibleLayers } from '../../useVisibleLayers';
import { LockedTimeControls } from './LockedTimeControls';
import { NextSlackSummary } from './NextSlackSummary';
import { TappedPointSummary } from './TappedPointSummary';
import { TimeControls } from './TimeControls';

/** The bottom card: the featured site's next slack or the tapped point's current, and the slider. */
export function MapCard(): ReactElement {
  const site = useFeaturedSite();
  const { tappedPosition } = useSnapshot(mapMarkerStore);
  const isTimeAllowed = useIsAllowed('mapTime');
  const point = getPredictionPoint(getTidalModel(), tappedPosition ?? site);
  const isShortScreen = useIsShortScreen();
  const { weatherLayer } = useVisibleLayers();
  // A weather legend is tall, and on a short screen the summary gives way to the map.
  const hasSummary = tappedPosition !== null || !isShortScreen || weatherLayer === 'none';
  return (
    <GlassSurface style={[styles.card, hasSummary && styles.summaryPadding]}>
      {tappedPosition && <TappedPointSummary position={tappedPosition} point={point} />}
      {point && hasSummary && !tappedPosition && (
        <NextSlackSummary siteName={site.name} point={point} />
      )}
      {point && hasSummary && <Divider inset={0} />}
      {point &&
        (isTimeAllowed ? <TimeControls point={point} /> : <LockedTimeControls point={point} />)}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  summaryPadding: { paddingTop: 14 },
});
