import type { ReactElement } from 'react';

import type { SlackWindow } from '@/prediction/slackWindows';
import { Badge } from '@/ui/Badge';

import { formatWindowDuration } from '../slackText';

interface WindowDurationBadgeProps {
  window: SlackWindow;
  hasPassed?: boolean;
}

/** The verb distinguishes the duration from the countdown and the uncertainty beside it. */
export function WindowDurationBadge({ window, hasPassed }: WindowDurationBadgeProps): ReactElement {
  return (
    <Badge
      label={`Lasts ${formatWindowDuration(window).toLowerCase()}`}
      color={hasPassed ? 'secondaryText' : 'slack'}
    />
  );
}
