import { useAssets } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import mapPageModuleId from '@/assets/map/map.html';
import type { PageMessage } from '@/map/protocol/messages';
import type { MapHostProps } from '@/services/mapHost';

function formatLoadError(message: string): string {
  return JSON.stringify({ type: 'pageError', message, isFatal: true } satisfies PageMessage);
}

/** Runs the bundled map page in a WebView that can load no other URL. */
export function WebViewMapHost({ ref, onMessage }: MapHostProps): ReactElement | null {
  const [assets, assetError] = useAssets(mapPageModuleId);
  const webViewRef = useRef<WebView>(null);
  // Android cannot reuse a WebView whose render process is gone, so a new key replaces it.
  const [restartCount, setRestartCount] = useState(0);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (text: string) => webViewRef.current?.postMessage(text) }),
    [],
  );

  useEffect(() => {
    if (assetError) onMessage(formatLoadError(assetError.message));
  }, [assetError, onMessage]);

  const pageUri = assets?.[0].localUri;
  if (!pageUri) return null;

  const restartWebView = (): void => setRestartCount((count) => count + 1);

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      source={{ uri: pageUri }}
      style={styles.webView}
      allowFileAccess
      // The library opens a URL outside the whitelist in the system browser. Admitting every
      // origin sends all requests to `onShouldStartLoadWithRequest` instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => isSameFile(url, pageUri)}
      setSupportMultipleWindows={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={({ nativeEvent }) => onMessage(formatLoadError(nativeEvent.description))}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      // The page scales its labels by `fontScale` and measures them itself.
      textZoom={100}
    />
  );
}

/** Compares file URLs by file name, since iOS reports `/var` and `/private/var` for one directory. */
function isSameFile(url: string, pageUri: string): boolean {
  return url.startsWith('file:///') && url.endsWith(pageUri.slice(pageUri.lastIndexOf('/')));
}

const styles = StyleSheet.create({ webView: { flex: 1, backgroundColor: 'transparent' } });
