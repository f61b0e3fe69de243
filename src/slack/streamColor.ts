import type { Current } from '@/prediction/current';
import type { ColorRole } from '@/ui/palette';

import { hasDirection } from './slackText';

/** The colour of a stream, at a contrast that suits text. */
export function getStreamColor(current: Current): ColorRole {
  if (!hasDirection(current)) return 'secondaryText';
  return current.stream === 'flood' ? 'accent' : 'ebbText';
}
