import { findNearest } from 'geolib';
import { useSnapshot } from 'valtio';

import { RIP_SITE, type Site, SITES } from '@/prediction/sites';
import { useTargets } from '@/spots/targets';
import { useStoredValue } from '@/storage/useStoredValue';

import { mapMarkerStore } from './mapMarkerStore';
import { cameraRecord } from './mapViewStore';

/** The followed site nearest to the user, or to the map's centre. The Rip if none is followed. */
export function useFeaturedSite(): Site {
  const targets = useTargets();
  const { userPosition } = useSnapshot(mapMarkerStore);
  const { camera } = useStoredValue(cameraRecord);
  const followedSites = SITES.filter(
    (site) => targets.find(({ id }) => id === site.id)?.isFollowed,
  );
  if (followedSites.length === 0) return RIP_SITE;
  return findNearest(userPosition ?? camera ?? RIP_SITE, followedSites) as Site;
}
