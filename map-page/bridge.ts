import * as z from 'zod';

import { parseAppMessage, type AppMessage, type PageMessage } from '@/map/protocol/messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

// The page's Content Security Policy forbids the `new Function` call of zod's compiled parsers.
z.config({ jitless: true });

export function postToApp(message: PageMessage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else if (window.parent !== window) window.parent.postMessage(text, '*');
}

export function reportError(error: unknown, isFatal: boolean): void {
  const message = error instanceof Error ? error.message : String(error);
  postToApp({ type: 'pageError', message, isFatal });
}

/** Calls `onMessage` with each valid message from the app, and reports each invalid one. */
export function listenToApp(onMessage: (message: AppMessage) => void): void {
  function handleEvent(event: Event): void {
    try {
      onMessage(parseAppMessage((event as MessageEvent<string>).data));
    } catch (error) {
      reportError(error, false);
    }
  }
  // react-native-webview dispatches on `window` on iOS and on `document` on Android.
  window.addEventListener('message', handleEvent);
  document.addEventListener('message', handleEvent);
}
