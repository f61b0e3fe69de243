import { router } from 'expo-router';
import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { LockedFeatureCard } from '@/billing/components/LockedFeatureCard';
import { ActionButton } from '@/ui/ActionButton';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { usePalette } from '@/ui/theme';

import { STREAM_OPACITY } from './LanePlot';

const STREAM_LENGTH = 92;
const STREAM_INDEXES = [-1, 0, 1, 2, 3];
const ILLUSTRATED_LANES = [
  { offset: 34, bulge: 22, windowWidth: 6 },
  { offset: 42, bulge: 15, windowWidth: 11 },
  { offset: 66, bulge: 10, windowWidth: 18 },
];

/** A schematic of the chart, with no site, date or time. */
function PlannerIllustration(): ReactElement {
  const palette = usePalette();
  return (
    <Svg aria-hidden width="100%" height={140} viewBox="0 0 358 140" preserveAspectRatio="none">
      {ILLUSTRATED_LANES.flatMap(({ offset, bulge, windowWidth }, laneIndex) =>
        STREAM_INDEXES.map((index) => (
          <G
            key={`${laneIndex} ${index}`}
            transform={`translate(${offset + index * STREAM_LENGTH} ${30 + laneIndex * 40})`}
          >
            <Path
              d={`M0 0Q${STREAM_LENGTH / 2} ${-bulge} ${STREAM_LENGTH} 0Q${STREAM_LENGTH / 2} ${bulge} 0 0`}
              fill={index % 2 === 0 ? palette.flood : palette.ebb}
              fillOpacity={STREAM_OPACITY}
            />
            <Rect
              x={-windowWidth / 2}
              y={-12}
              width={windowWidth}
              height={24}
              rx={3}
              fill={palette.slack}
            />
          </G>
        )),
      )}
    </Svg>
  );
}

export function LockedPlanner(): ReactElement {
  return (
    <Sheet title="Planner">
      <LockedFeatureCard
        feature="planner"
        title="Where and when can we go?"
        description="Every window at your sites, side by side, for seven days from any date."
      >
        <PlannerIllustration />
      </LockedFeatureCard>
      <RowGroup>
        <ListRow icon="sunny" title="Filter by daylight, length and turn" />
        <ListRow icon="notifications" title="Get a reminder before the slack" />
        <ListRow icon="calendar" title="Send any window to your crew" />
      </RowGroup>
      <ActionButton
        kind="plain"
        label="See the next slacks for free"
        onPress={() => router.replace('/slack')}
      />
    </Sheet>
  );
}
