import type { Current } from '@/prediction/current';
import type { ColorRole } from '@/ui/palette';

/** The colour of a stream, at a contrast that suits text. */
export function getStreamColor({ isDry, stream }: Current): ColorRole {
  if (isDry) return 'secondaryText';
  return stream === 'flood' ? 'accent' : 'ebbText';
}
