import { router } from 'expo-router';

/** Closes the top sheet. A sheet opened by a link may have no screen below it. */
export function closeSheet(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every sheet. */
export function returnToMap(): void {
  router.dismissTo('/');
}
