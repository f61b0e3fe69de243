import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

const DISCLAIMER_POINTS: ListRowProps[] = [
  {
    icon: 'warning',
    iconColor: 'warning',
    title: 'A planning aid, not for navigation',
    subtitle: 'Official tide tables, forecasts and charts remain the reference.',
  },
  {
    icon: 'time',
    title: 'Times are approximate',
    subtitle:
      'Currents are the astronomical tide only, averaged over the depth, from simplified models. Wind and air pressure shift the turn everywhere, the Rip included.',
  },
  {
    icon: 'swap-vertical',
    title: 'Slack is not high or low water',
    subtitle: 'At the Heads the stream turns about 3 hours from local high or low water.',
  },
  {
    icon: 'cloudy',
    title: 'Forecasts miss local effects',
    subtitle:
      'Wind and swell come from a 25 km global model. Waves are not yet checked against buoys, and storm risk is not a warning.',
  },
  {
    icon: 'eye',
    iconColor: 'slack',
    title: 'Check the water before you go in',
    subtitle: 'Arrive early, watch the stream, and make your own call.',
  },
];

export function DisclaimerText(): ReactElement {
  return (
    <RowGroup>
      {DISCLAIMER_POINTS.map((point) => (
        <ListRow key={point.title} {...point} />
      ))}
    </RowGroup>
  );
}
