import type { ReactElement } from 'react';

import type { PredictionPoint } from '@/prediction/predictionPoint';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { formatPosition } from '@/units/coordinates';

import { formatDepth } from '../detailText';

export function PositionSection({ point }: { point: PredictionPoint }): ReactElement {
  return (
    <RowGroup
      title="Position and depth"
      footnote="The depth is the model’s, at chart datum. A hole, wall or reef can be much deeper or shallower. A planning aid, not for navigation: check the water before you go in."
    >
      <ListRow title="Predicted for" subtitle={formatPosition(point.position)} />
      <ListRow title="Water nearby, on average" subtitle={formatDepth(point)} />
    </RowGroup>
  );
}
