import type { Services } from '@/services/services';
import { updateFollowState } from '@/spots/followStore';

import { requestAlertPermission } from './alertStore';

/** The choice is kept when permission is refused, so that it takes effect once that is granted. */
export async function setAlertEnabled(
  services: Services,
  targetId: string,
  isAlertEnabled: boolean,
): Promise<void> {
  if (isAlertEnabled) await requestAlertPermission(services);
  await updateFollowState(targetId, { isAlertEnabled });
}
