import type { ReactElement } from 'react';

import type { PredictionPoint } from '@/prediction/predictionPoint';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { formatPosition } from '@/units/coordinates';

import { formatDepth } from '../detailText';

export function PositionSection({ point }: { point: PredictionPoint }): ReactElement {
  return (
    <RowGroup
      title="Position predicted"
      footnote="Depth is the model’s average for the water nearby, at chart datum. A planning aid, not for navigation: check the water before you go in."
    >
      <ListRow
        icon="location"
        title={formatPosition(point.position)}
        subtitle={formatDepth(point)}
      />
    </RowGroup>
  );
}
