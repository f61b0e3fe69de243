import { router } from 'expo-router';

import { redirectIncomingUrl } from '@/spots/incomingFiles';

let isNavigatorMounted = false;
let pendingUrl: string | null = null;

/**
 * The router drops a link that arrives after launch but before the navigator is mounted, so that
 * link is held. Returns the path for the router to open, or null to stay on the current screen.
 */
export function redirectIncomingLink(event: { path: string; initial: boolean }): string | null {
  const url = redirectIncomingUrl(event);
  if (url === null || event.initial || isNavigatorMounted) return url;
  pendingUrl = url;
  return null;
}

/** Opens a held link, and lets later ones through. Returns a stop function. */
export function startIncomingLinkHandling(): () => void {
  isNavigatorMounted = true;
  // The router would hand a URL with a scheme back to the system.
  if (pendingUrl !== null) router.navigate(pendingUrl.replace(/^[\w+.-]+:\/*/, '/'));
  pendingUrl = null;
  return () => {
    isNavigatorMounted = false;
  };
}
