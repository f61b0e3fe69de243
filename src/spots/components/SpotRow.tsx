import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NO_CURRENT_DATA_MESSAGE } from '@/prediction/predictionPoint';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';

import { findBayAt } from '../findBayAt';
import type { Target } from '../targets';
import { CheckboxIcon } from './CheckboxIcon';
import { type PointBadge, PointRow } from './PointRow';

interface SpotRowProps {
  spot: Target;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onSelect(spotId: string, isSelected: boolean): void;
}

function getBadges(spot: Target): PointBadge[] {
  const badges: PointBadge[] = [];
  if (spot.isHidden) badges.push({ label: 'Hidden' });
  if (!spot.isFollowed) badges.push({ label: 'Not followed' });
  if (!findBayAt(spot)) badges.push({ label: NO_CURRENT_DATA_MESSAGE, color: 'warning' });
  return badges;
}

export function SpotRow({
  spot,
  isFirst,
  isLast,
  isSelected,
  onSelect,
}: SpotRowProps): ReactElement {
  const { id, name, isHidden } = spot;
  const rowProps = { name, position: spot, badges: getBadges(spot), isFirst, isLast };
  if (isSelected !== undefined) {
    return (
      <PointRow
        {...rowProps}
        role="checkbox"
        aria-checked={isSelected}
        leading={<CheckboxIcon isChecked={isSelected} />}
        onPress={() => onSelect(id, !isSelected)}
      />
    );
  }
  return (
    <PointRow
      {...rowProps}
      leading={
        <Icon
          name={isHidden ? 'eye-off' : 'location'}
          color={isHidden ? 'secondaryText' : 'accent'}
        />
      }
      trailing={
        <IconButton
          icon="create-outline"
          label={`Edit ${name}`}
          color="accent"
          background={null}
          onPress={() => router.push({ pathname: '/spot-edit', params: { id } })}
        />
      }
      onPress={() => router.push({ pathname: '/site/[id]', params: { id } })}
    />
  );
}
