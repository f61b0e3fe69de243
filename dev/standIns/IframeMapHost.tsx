import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import mapPageModuleId from '@/assets/map/map.html';
import type { MapHostProps } from '@/services/mapHost';

/** Runs the map page in an iframe, because react-native-webview has no browser implementation. */
export function IframeMapHost({ ref, onMessage }: MapHostProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (text: string) => iframeRef.current?.contentWindow?.postMessage(text, '*'),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="Map"
      src={Asset.fromModule(mapPageModuleId).uri}
      style={{ flex: 1, width: '100%', height: '100%', border: 0 }}
    />
  );
}
