import { router } from 'expo-router';

import type { Slack } from '@/prediction/slacks';

/** Opens the sheet that shares one slack or sets its reminder. */
export function openSlackWindow(targetId: string, { timeMs }: Slack): void {
  router.push({ pathname: '/window', params: { id: targetId, timeMs } });
}
