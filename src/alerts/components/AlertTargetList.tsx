import { type ReactElement, useState } from 'react';

import { useServices } from '@/services/services';
import { NO_CURRENT_DATA_MESSAGE } from '@/prediction/predictionPoint';
import { NO_SLACK_MESSAGE } from '@/slack/slackText';
import { useSlackOutlook } from '@/slack/useSlackOutlook';
import { BAY_NAMES, type Target, useTargets } from '@/spots/targets';
import { ActionButton } from '@/ui/ActionButton';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

import { setAlertEnabled } from '../setAlertEnabled';

const PAGE_SIZE = 20;

function AlertTargetRow({ target }: { target: Target }): ReactElement {
  const services = useServices();
  const outlook = useSlackOutlook(target);
  const locationText = target.bay ? BAY_NAMES[target.bay] : 'Your spot';
  const absenceText = outlook ? NO_SLACK_MESSAGE : NO_CURRENT_DATA_MESSAGE;
  return (
    <SwitchRow
      title={target.name}
      subtitle={outlook?.slack ? locationText : absenceText}
      isOn={target.isAlertEnabled}
      onChange={(isOn) => void setAlertEnabled(services, target.id, isOn)}
    />
  );
}

/**
 * The sites and spots with alerts, or all of them once the user asks to choose. One that is
 * switched off stays listed until the sheet closes.
 */
export function AlertTargetList(): ReactElement {
  const targets = useTargets();
  const [listedIds, setListedIds] = useState<ReadonlySet<string>>(new Set());
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const [isChoosing, setIsChoosing] = useState(false);
  const listedTargets = targets.filter(
    ({ id, isAlertEnabled, isHidden }) =>
      isAlertEnabled || listedIds.has(id) || (isChoosing && !isHidden),
  );
  if (listedTargets.some(({ id }) => !listedIds.has(id))) {
    setListedIds(new Set(listedTargets.map(({ id }) => id)));
  }

  return (
    <RowGroup title="Sites and spots">
      {listedTargets.slice(0, rowLimit).map((target) => (
        <AlertTargetRow key={target.id} target={target} />
      ))}
      {listedTargets.length > rowLimit && (
        <ActionButton
          kind="plain"
          label="Show more sites and spots"
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
      {!isChoosing && (
        <ListRow
          icon="add"
          title="Choose sites and spots"
          subtitle={listedTargets.length === 0 ? 'None has alerts yet' : undefined}
          trailing={<Icon name="chevron-down" size={18} color="secondaryText" />}
          onPress={() => setIsChoosing(true)}
        />
      )}
    </RowGroup>
  );
}
