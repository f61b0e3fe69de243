import type { AppMessage } from '@/map/protocol/messages';

import { createBaseMap, createLayerUpdater } from './base/baseMap';
import { listenToApp, postToApp, reportError } from './bridge';
import { DEFAULT_CAMERA } from './camera/cameraLimits';
import { getTargetCamera } from './camera/cameraTargets';
import { confineCamera, getCamera, getView, moveCamera } from './camera/mapCamera';
import { loadEmbeddedData } from './embeddedData';
import { createLandTest } from './geometry/landMask';
import { listenToGestures } from './gestures';
import { createDraftPin } from './overlay/draftPin';
import { applyMessage, createPageState } from './pageState';
import { createScene } from './scene';
import { applyTheme } from './theme';

/** Builds the map, then tells the app that the page accepts messages. */
export function startPage(): void {
  const container = document.getElementById('map')!;
  const data = loadEmbeddedData();
  const state = createPageState();
  const map = createBaseMap(container, data.tileSet, state.layers);
  confineCamera(map, data.baseMap.bounds);
  moveCamera(map, DEFAULT_CAMERA, false);

  const isOnLand = createLandTest(
    data.baseMap.land.features.flatMap(({ geometry }) => geometry.coordinates),
  );
  const scene = createScene(map, data, isOnLand, state);
  const updateBaseLayers = createLayerUpdater(map);
  const setDraftPin = createDraftPin(map);
  let hasLayers = false;

  function revealMap(): void {
    container.dataset.drawn = '';
    postToApp({ type: 'drawn' });
  }

  function handleMessage(message: AppMessage): void {
    applyMessage(state, message);
    switch (message.type) {
      case 'setLayers':
        applyTheme(container, message.layers.colorScheme);
        updateBaseLayers(message.layers);
        if (!hasLayers) map.once('idle', revealMap);
        hasLayers = true;
        map.triggerRepaint();
        break;
      case 'setDraftPin':
        setDraftPin(message.position);
        break;
      case 'setCamera':
        moveCamera(map, message.camera ?? DEFAULT_CAMERA, false);
        break;
      case 'centerOn':
      case 'revealPosition':
      case 'fitBounds': {
        const camera = getTargetCamera(message, getView(map), state.viewport);
        if (camera) moveCamera(map, camera, !state.layers.isMotionReduced);
        break;
      }
    }
    scene.requestDraw();
  }

  // A resize also ends a move. Before the app has sent its state that would report the default.
  map.on(
    'moveend',
    () => hasLayers && postToApp({ type: 'cameraChanged', camera: getCamera(map) }),
  );
  map.on('error', ({ error }) => reportError(error, false));
  listenToGestures(map, isOnLand, scene.findTargetId);
  listenToApp(handleMessage);
  postToApp({ type: 'ready' });
}
