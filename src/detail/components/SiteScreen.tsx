import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NO_CURRENT_DATA_MESSAGE } from '@/prediction/predictionPoint';
import { useSlackOutlook } from '@/slack/useSlackOutlook';
import { BAY_NAMES, type Target, useTarget } from '@/spots/targets';
import { ActionButton } from '@/ui/ActionButton';
import { EmptyState } from '@/ui/EmptyState';
import { Sheet } from '@/ui/Sheet';
import { returnToMap } from '@/ui/sheetNavigation';
import { formatPosition } from '@/units/coordinates';
import { useForecastRefreshControl } from '@/weather/useForecastRefreshControl';

import { useTargetFocus } from '../useTargetFocus';
import { PredictionSections } from './PredictionSections';
import { TargetActions } from './TargetActions';

function NoCurrentData({ target }: { target: Target }): ReactElement {
  return (
    <EmptyState
      icon="water-outline"
      title={NO_CURRENT_DATA_MESSAGE}
      message={`${formatPosition(target)} is on land or outside the two bays.`}
    >
      {target.kind === 'spot' && (
        <ActionButton
          label="Move this spot"
          onPress={() => router.push({ pathname: '/spot-edit', params: { id: target.id } })}
        />
      )}
    </EmptyState>
  );
}

function TargetSheet({ target, timeMs }: { target: Target; timeMs?: string }): ReactElement {
  const outlook = useSlackOutlook(target);
  const refreshControl = useForecastRefreshControl();
  useTargetFocus(target);
  return (
    <Sheet
      title={target.name}
      subtitle={outlook ? BAY_NAMES[outlook.point.bay] : undefined}
      actions={<TargetActions target={target} />}
      refreshControl={refreshControl}
    >
      {outlook ? (
        <PredictionSections
          key={`${target.id} ${timeMs}`}
          target={target}
          outlook={outlook}
          timeParameter={timeMs}
        />
      ) : (
        <NoCurrentData target={target} />
      )}
    </Sheet>
  );
}

export function SiteScreen(): ReactElement {
  const { id, timeMs } = useLocalSearchParams<{ id: string; timeMs?: string }>();
  const target = useTarget(id);
  if (target) return <TargetSheet target={target} timeMs={timeMs} />;
  return (
    <Sheet title="Spot not found">
      <EmptyState
        icon="location-outline"
        title="This spot isn’t on your phone"
        message="It may have been deleted."
      >
        <ActionButton label="Back to the map" onPress={returnToMap} />
      </EmptyState>
    </Sheet>
  );
}
