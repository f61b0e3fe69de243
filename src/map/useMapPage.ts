import { type RefObject, useCallback, useRef, useState } from 'react';

import type { MapHostHandle } from '@/services/mapHost';
import { moveDraftPin } from '@/spots/draftPinStore';

import { handleMapLongPress, handleMapTap } from './mapGestures';
import { storeCamera } from './mapViewStore';
import { type AppMessage, type PageMessage, parsePageMessage } from './protocol/messages';

export type SendMessage = (message: AppMessage) => void;
export type MapPageStatus = 'loading' | 'drawn' | 'failed';

interface MapPage {
  hostRef: RefObject<MapHostHandle | null>;
  status: MapPageStatus;
  /** Increases each time the page starts, also after the system has killed it. */
  readyCount: number;
  /** Increases on `restartPage`; a key for the host. */
  restartCount: number;
  sendMessage: SendMessage;
  receiveText(text: string): void;
  restartPage(): void;
}

function parseOrWarn(text: string): PageMessage | null {
  try {
    return parsePageMessage(text);
  } catch (error) {
    console.warn(`Rejected a message from the map page: ${String(error)}`);
    return null;
  }
}

export function useMapPage(): MapPage {
  const hostRef = useRef<MapHostHandle>(null);
  const [status, setStatus] = useState<MapPageStatus>('loading');
  const [readyCount, setReadyCount] = useState(0);
  const [restartCount, setRestartCount] = useState(0);

  const sendMessage = useCallback<SendMessage>((message) => {
    hostRef.current?.postMessage(JSON.stringify(message));
  }, []);

  const receiveText = useCallback((text: string): void => {
    const message = parseOrWarn(text);
    switch (message?.type) {
      case 'ready':
        setStatus('loading');
        return setReadyCount((count) => count + 1);
      case 'drawn':
        return setStatus('drawn');
      case 'tap':
        return handleMapTap(message.position, message.targetId, message.isOnLand);
      case 'longPress':
        return handleMapLongPress(message.position);
      case 'dragSpot':
        return moveDraftPin(message.position);
      case 'cameraChanged':
        return storeCamera(message.camera);
      case 'pageError':
        if (message.isFatal) setStatus('failed');
        return console.warn(`The map page reported an error: ${message.message}`);
    }
  }, []);

  function restartPage(): void {
    setStatus('loading');
    setRestartCount((count) => count + 1);
  }

  return { hostRef, status, readyCount, restartCount, sendMessage, receiveText, restartPage };
}
