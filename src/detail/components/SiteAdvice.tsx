import type { ReactElement } from 'react';

import type { PredictionPoint } from '@/prediction/predictionPoint';
import { Callout } from '@/ui/Callout';

/** Published advice that disagrees with the model, by site id. */
const SITE_ADVICE: Partial<Record<string, string>> = {
  'hurricane-wreck':
    'Published advice for the Hurricane conflicts: slack is put at 5–15 minutes after the Heads, or at 2.5 hours after.',
  'lonsdale-wall':
    'Divers report only 15–45 minutes of slack at Lonsdale Wall, less than the model gives. Plan on the shorter time.',
};

export function SiteAdvice({ point }: { point: PredictionPoint }): ReactElement | null {
  const advice = point.weights.site && SITE_ADVICE[point.weights.site.id];
  return advice ? <Callout tone="warning" message={advice} /> : null;
}
