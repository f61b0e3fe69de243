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
  return (
    <GlassSurface style={styles.card}>
      {point && !tappedPosition ? (
        <NextSlackSummary siteName={site.name} point={point} />
      ) : (
        <TappedPointSummary position={tappedPosition ?? site} point={point} />
      )}
      {point && <Divider inset={0} />}
      {point &&
        (isTimeAllowed ? <TimeControls point={point} /> : <LockedTimeControls point={point} />)}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 10 },
});
