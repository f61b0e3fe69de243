import { router } from 'expo-router';

export function openSiteAtTime(targetId: string, timeMs: number): void {
  router.push({ pathname: '/site/[id]', params: { id: targetId, timeMs } });
}
