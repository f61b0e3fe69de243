import type { ReactElement } from 'react';

import type { GpxWaypoint } from '@/gpx/gpxWriter';
import { isInsideBays, type Position } from '@/prediction/geometry';
import { ActionButton } from '@/ui/ActionButton';
import { EmptyState } from '@/ui/EmptyState';
import { focusMap } from '@/ui/mapFocusStore';
import { closeSheet, returnToMap } from '@/ui/sheetNavigation';
import { formatCount } from '@/units/count';

interface ImportOutcomeProps {
  waypoints: GpxWaypoint[];
  skippedCount: number;
}

function showOnMap(positions: Position[]): void {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  returnToMap();
  focusMap({
    bounds: {
      west: Math.min(...lons),
      south: Math.min(...lats),
      east: Math.max(...lons),
      north: Math.max(...lats),
    },
  });
}

export function ImportOutcome({ waypoints, skippedCount }: ImportOutcomeProps): ReactElement {
  const mappedWaypoints = waypoints.filter(isInsideBays);
  return (
    <EmptyState
      icon="checkmark"
      color="slack"
      title={`${formatCount(waypoints.length, 'spot')} imported`}
      message={skippedCount > 0 ? `${formatCount(skippedCount, 'point')} left out.` : undefined}
    >
      {mappedWaypoints.length > 0 && (
        <ActionButton
          icon="map"
          label="Show on the map"
          onPress={() => showOnMap(mappedWaypoints)}
        />
      )}
      <ActionButton kind="secondary" label="Done" onPress={closeSheet} />
    </EmptyState>
  );
}
